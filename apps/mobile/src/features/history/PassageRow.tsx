import {
  byName,
  DEPARTURE_LABELS,
  gardenName,
  type Collection,
  type Day,
  type Passage,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EntryRow } from '@/components/EntryRow';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { Meta } from '@/components/Text';
import { capitalise, count, dotted, nearDay } from '@/core/format';
import { currentCollection, useCollection } from '@/stores/collection';
import { openTree } from '../navigation/destinations';
import { useWho } from '../tree-names/name-trees';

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
  const detail = dotted(otherEnd(kind, trees, gardens), note);
  return (
    <EntryRow
      icon={kind === 'arrived' || kind === 'left' ? kind : 'fallenLeaf'}
      title={title}
      when={capitalise(nearDay(day, today))}
      hint="forward"
      onPress={() => (trees.length > 1 ? listTrees(title, passage) : openTree(trees[0].treeId))}
    >
      {detail !== '' && <Meta numberOfLines={4}>{detail}</Meta>}
    </EntryRow>
  );
}
