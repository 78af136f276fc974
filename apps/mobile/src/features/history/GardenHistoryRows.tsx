import {
  batchTitle,
  byName,
  DEPARTURE_LABELS,
  gardenName,
  kindOfWork,
  showChange,
  treeIdsOf,
  type Collection,
  type Day,
  type Passage,
  type Some,
  type TreeRecord,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EntryRow } from '@/components/EntryRow';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { Meta } from '@/components/Text';
import { capitalise, count, dotted, nearDay } from '@/core/format';
import { currentCollection, useCollection, useKinds } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { useOldValues } from '@/stores/old-values';
import { iconOf } from '../kinds/kind-icons';
import { WorkChips } from '../kinds/WorkChips';
import { openBatch, openTree } from '../navigation/destinations';
import { useWho } from '../tree-names/name-trees';

interface BatchProps {
  records: Some<TreeRecord>;
  today: Day;
  /** False where the list may hold only a part of a batch, which is then all that the row opens. */
  isWhole: boolean;
}

export function BatchHistoryRow({ records, today, isWhole }: BatchProps): ReactNode {
  const formats = useFormats();
  const kinds = useKinds();
  const treeIds = treeIdsOf(records);
  const who = useWho(treeIds);
  const [record] = records;
  const { change, notes, photoIds } = useOldValues(records.length === 1 ? records : [])(record);
  const detail = dotted(
    records.length === 1 && change && showChange(change, formats),
    notes,
    photoIds.length > 0 && count(photoIds.length, 'photo'),
  );
  return (
    <EntryRow
      icon={iconOf(kindOfWork(record, kinds))}
      title={dotted(batchTitle(records, { ...formats, kinds }), who)}
      hint="forward"
      onPress={() => openBatch(record, isWhole ? undefined : treeIds)}
    >
      <Meta numberOfLines={4}>{dotted(capitalise(nearDay(record.date, today)), detail)}</Meta>
      <WorkChips records={records} />
    </EntryRow>
  );
}

const PASSAGE_TITLES = { arrived: 'Arrived', left: 'Left', ...DEPARTURE_LABELS };

/** "From Bench A", or "To 3 gardens". Empty for trees that are no longer kept. */
function otherEnd(
  kind: Passage['kind'],
  trees: Passage['trees'],
  gardens: Collection['gardens'],
): string {
  const [only, ...others] = new Set(trees.flatMap(({ otherGardenId }) => otherGardenId ?? []));
  if (only === undefined) return '';
  const place = others.length > 0 ? count(others.length + 1, 'garden') : gardenName(only, gardens);
  return `${kind === 'arrived' ? 'From' : 'To'} ${place ?? 'a former garden'}`;
}

function listTrees(title: string, { kind, trees }: Passage): void {
  const view = currentCollection();
  const content = trees
    .map((each) => ({ each, id: each.treeId, name: view.trees.get(each.treeId)?.name ?? '' }))
    .sort(byName)
    .map(({ each, id, name }) => (
      <ChoiceRow
        key={id}
        label={name}
        detail={otherEnd(kind, [each], view.gardens)}
        onPress={() => closeSheet() && openTree(id)}
      />
    ));
  openSheet({ title, content });
}

export function PassageRow({ passage, today }: { passage: Passage; today: Day }): ReactNode {
  const gardens = useCollection((view) => view.gardens);
  const { kind, day, trees, note } = passage;
  const who = useWho(trees.map(({ treeId }) => treeId));
  const title = dotted(PASSAGE_TITLES[kind], who);
  return (
    <EntryRow
      icon={kind === 'arrived' || kind === 'left' ? kind : 'fallenLeaf'}
      title={title}
      hint="forward"
      onPress={() => (trees.length > 1 ? listTrees(title, passage) : openTree(trees[0].treeId))}
    >
      <Meta numberOfLines={4}>
        {dotted(capitalise(nearDay(day, today)), otherEnd(kind, trees, gardens), note)}
      </Meta>
    </EntryRow>
  );
}
