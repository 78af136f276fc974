import { editRecords, picturesOf, treeIdsOf } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { count, dotted } from '@/core/format';
import { useToday } from '@/core/use-today';
import { commit } from '../saving/commit';
import { recordEditor, type Correction } from '../navigation/destinations';
import { whoOf } from '../tree-names/name-trees';
import { WorkFields, workSchema } from './WorkFields';

function RecordEdit({ group, leaveBatch, leave }: Correction): ReactNode {
  const today = useToday();
  const [{ type, date, notes }] = group.records;
  const treeIds = treeIdsOf(group.records);
  const form = useForm({
    // A record made east of here can be dated tomorrow, and may keep that date.
    resolver: valibotResolver(workSchema(date > today ? date : today)),
    defaultValues: { type, date, notes, pictures: picturesOf(group) },
  });
  return (
    <FormScreen
      title="Edit record"
      form={form}
      button={`Save on ${count(treeIds.length, 'tree')}`}
      save={async (work) => {
        await commit(dotted('Record changed', whoOf(treeIds)), (view, moment) =>
          editRecords(group, work, leaveBatch, view, moment),
        );
        return leave;
      }}
    >
      <WorkFields treeIds={treeIds} />
    </FormScreen>
  );
}

export const RecordEditScreen = recordEditor.receive(RecordEdit);
