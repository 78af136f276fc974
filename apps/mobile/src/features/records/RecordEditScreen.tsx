import {
  detailFormTexts,
  editRecords,
  kindKeyOf,
  picturesOf,
  treeIdsOf,
  workSchema,
  type Work,
  type WorkTexts,
  type WorkType,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { Gone } from '@/components/Gone';
import { Reading } from '@/components/Reading';
import { closeScreens } from '@/components/Screen';
import { useToday } from '@/core/use-today';
import { useFirstRead } from '@/stores/history';
import { readCorrection, type Correction } from '@/stores/record-groups';
import { commit, onTrees } from '../saving/commit';
import type { RecordEditAddress } from '../navigation/destinations';
import { useListedIds } from '../navigation/listed-ids';
import { useTreeCount } from '../tree-names/name-trees';
import { usePottingForm } from './use-potting-form';
import { WorkFields } from './WorkFields';

function RecordEdit({
  group,
  leaveBatch,
  from,
}: Correction & Pick<RecordEditAddress, 'from'>): ReactNode {
  const today = useToday();
  const [first] = group.records;
  const { type, kindId, date, notes, details } = first;
  const potting = usePottingForm(group.records);
  const treeIds = treeIdsOf(group.records);
  const trees = useTreeCount(treeIds);
  const opened = {
    type: type as WorkType,
    kindId,
    date,
    notes,
    details,
    pictures: picturesOf(group),
  };
  const form = useForm<WorkTexts, unknown, Work>({
    // A record made east of here can be dated tomorrow, and may keep that date.
    resolver: valibotResolver(workSchema(date > today ? date : today, opened, potting)),
    defaultValues: {
      type: kindKeyOf(first),
      date,
      notes,
      pictures: opened.pictures,
      details: detailFormTexts(details),
      potting: potting.opened,
    },
  });
  return (
    <FormScreen
      title="Edit record"
      form={form}
      button={`Save on ${trees}`}
      save={async (work) => {
        await commit(onTrees('Record changed'), (view, moment) =>
          editRecords(group, work, leaveBatch, view, moment),
        );
        // The edit may change the batch's address, so the batch's own page closes too.
        return () => closeScreens(from === 'batch' ? 2 : 1);
      }}
    >
      <WorkFields
        treeIds={treeIds}
        potting={potting}
        notesFirst={from === 'bar'}
        recordedOn={date}
      />
    </FormScreen>
  );
}

export function RecordEditScreen(): ReactNode {
  const address = useLocalSearchParams<RecordEditAddress>();
  const treeIds = useListedIds();
  const { value: correction, problem } = useFirstRead(() => readCorrection(address, treeIds));
  if (correction === null) return <Gone what="record" />;
  if (!correction) return <Reading title="Edit record" problem={problem} />;
  return <RecordEdit {...correction} {...(address.from && { from: address.from })} />;
}
