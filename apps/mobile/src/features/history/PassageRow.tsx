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
import { capitalise, count, dotted, nameList, nearDay } from '@/core/format';
import { currentCollection, useCollection } from '@/stores/collection';
import { openTree } from '../navigation/destinations';
import { useWho } from '../tree-names/name-trees';

const PASSAGE_TITLES = { arrived: 'Arrived', left: 'Left', ...DEPARTURE_LABELS };

const GARDENS_NAMED = 2;

/** "From Bench A and Patio", or "To 3 gardens". Empty for trees that are no longer kept. */
function otherEnd(
  kind: Passage['kind'],
  trees: Passage['trees'],
  gardens: Collection['gardens'],
): string {
  const ids = new Set(trees.flatMap(({ otherGardenId }) => otherGardenId ?? []));
  if (ids.size === 0) return '';
  const names = [...ids].map((id) => gardenName(id, gardens) ?? 'a former garden').sort();
  const places = ids.size > GARDENS_NAMED ? count(ids.size, 'garden') : nameList(names);
  return `${kind === 'arrived' ? 'From' : 'To'} ${places}`;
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
