import {
  detailFormTexts,
  editRecords,
  kindByKey,
  picturesOf,
  recordWork,
  remarksSchema,
  treeIdsOf,
  type Day,
  type RecordGroup,
  type TreeEdit,
  type Work,
} from '@bonsai/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '@/components/form/TextField';
import { Gone } from '@/components/Gone';
import { Reading } from '@/components/Reading';
import { Meta } from '@/components/Text';
import { useKinds } from '@/stores/collection';
import { useFirstRead } from '@/stores/history';
import { readCorrection } from '@/stores/record-groups';
import { useWalkedTrees } from '@/stores/walked-trees';
import { chosenTreesRoute } from '../navigation/chosen-trees-route';
import type { BatchAddress, Chosen } from '../navigation/destinations';
import { useListedIds } from '../navigation/listed-ids';
import { Round } from '../properties/Round';
import { commit, onTrees } from '../saving/commit';
import { useTreeCount } from '../tree-names/name-trees';
import { DetailFields } from './DetailFields';
import { commitWork } from './record-work';
import { usePottingForm } from './use-potting-form';

interface Props extends Pick<ComponentProps<typeof Round>, 'remarks'> {
  title: string;
  button: string;
  treeIds: readonly string[];
  /** The day of a repot that is recorded already. */
  fixedDay?: Day;
  save: (repot: Pick<Work, 'type' | 'date' | 'pots' | 'details' | 'notes'>) => Promise<unknown>;
}

const potsOf = (edits: readonly TreeEdit[]): NonNullable<Work['pots']> =>
  Object.fromEntries(edits.map(({ treeId, values }) => [treeId, values]));

/** A pot for each tree, beside the one that it is in, and one mix for all. */
function PotsRound({ treeIds, save, ...round }: Props): ReactNode {
  const { properties } = usePottingForm();
  const trees = useWalkedTrees(treeIds);
  return (
    <Round
      {...round}
      isRecorded
      trees={trees}
      properties={properties.filter(({ key }) => key !== 'substrate')}
      shared={properties.filter(({ key }) => key === 'substrate')}
      save={(edits, { day }, remarks) =>
        save({ type: 'repot', date: day, pots: potsOf(edits), ...remarks })
      }
    >
      <Meta>What you leave empty stays as it is.</Meta>
    </Round>
  );
}

function RepottingRound({ treeIds, onSaved }: Chosen): ReactNode {
  const kind = kindByKey('repot', useKinds());
  const trees = useTreeCount(treeIds);
  const remarks = {
    schema: remarksSchema(kind.type),
    opened: { details: detailFormTexts(), notes: '' },
    fields: (
      <>
        <DetailFields kind={kind} treeIds={treeIds} path="remarks.details" />
        <TextField name="remarks.notes" label="Notes" multiline placeholder={kind.notesExample} />
      </>
    ),
  };
  return (
    <PotsRound
      title="Repotting round"
      button={`Repot ${trees}`}
      treeIds={treeIds}
      remarks={remarks}
      save={async (repot) => {
        await commitWork((view, moment) => recordWork(treeIds, repot, view, moment));
        onSaved?.();
      }}
    />
  );
}

export const RepottingRoundScreen = chosenTreesRoute(RepottingRound);

function NewPots({ group }: { group: RecordGroup }): ReactNode {
  const [{ kindId, date }] = group.records;
  const treeIds = treeIdsOf(group.records);
  const trees = useTreeCount(treeIds);
  return (
    <PotsRound
      title={treeIds.length > 1 ? 'New pots' : 'New pot'}
      button={`Save on ${trees}`}
      treeIds={treeIds}
      fixedDay={date}
      save={(repot) =>
        commit(onTrees('Repot changed'), (view, moment) =>
          editRecords(
            group,
            { ...repot, kindId, pictures: picturesOf(group) },
            false,
            view,
            moment,
          ),
        )
      }
    />
  );
}

/** The same round for a repot that is recorded already. */
export function NewPotsScreen(): ReactNode {
  const address = useLocalSearchParams<BatchAddress>();
  const treeIds = useListedIds();
  const { value, problem } = useFirstRead(() => readCorrection(address, treeIds));
  if (value === undefined) return <Reading title="New pots" problem={problem} />;
  if (value?.group.records[0].type !== 'repot') return <Gone what="repot" />;
  return <NewPots group={value.group} />;
}
