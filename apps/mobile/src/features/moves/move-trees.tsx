import {
  moveEach,
  gardenName,
  groupBy,
  moveTrees,
  UNASSIGNED,
  wayBack,
  type WayBack,
} from '@bonsai/domain';
import { ChoiceRow } from '@/components/ChoiceRow';
import { closeSheet } from '@/components/overlay/overlays';
import { attempt, showToast } from '@/components/overlay/toast';
import { count, dotted } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { commit } from '../saving/commit';
import type { Chosen } from '../navigation/destinations';
import { whoOf } from '../tree-names/name-trees';
import { pickGarden } from '../garden-picker/pick-garden';

const nameOf = (gardenId: string | null | undefined): string =>
  gardenName(gardenId ?? UNASSIGNED, currentCollection().gardens) ?? '';

function strandedNote({ stranded }: WayBack): string | false {
  const who = whoOf(stranded.map(({ id }) => id));
  return (
    stranded.length > 0 &&
    (stranded.length === 1
      ? `${who} stays, as its old garden is gone`
      : `${who} stay, as their old garden is gone`)
  );
}

function destinations({ edits }: WayBack): string[] {
  const byGarden = groupBy(edits, ({ values }) => nameOf(values.gardenId));
  return [...byGarden].map(([name, trees]) => `${count(trees.length, 'tree')} to ${name}`);
}

async function sendBack(way: WayBack): Promise<void> {
  const note = strandedNote(way);
  if (note && way.edits.length === 0) return showToast({ message: note });
  await commit(
    ({ treeIds }) => dotted(`Moved back ${whoOf(treeIds)}`, note),
    (view, moment) => moveEach(way.edits, view, moment),
  );
}

export function askWhereToMove({ treeIds, onSaved }: Chosen): void {
  const { trees: all, gardens } = currentCollection();
  const trees = treeIds.flatMap((id) => all.get(id) ?? []);
  const way = wayBack(trees, gardens);
  const homes = [...new Set(trees.map((tree) => tree.gardenId ?? ''))];
  const run = (move: () => Promise<unknown>): void => attempt(() => move().then(onSaved));

  const back = way.edits.length + way.stranded.length > 0 && (
    <ChoiceRow
      icon="move"
      label={trees.length === 1 ? 'Back to where it was' : 'Back to where they were'}
      detail={[strandedNote(way), dotted(...destinations(way))].filter(Boolean).join('\n')}
      onPress={() => closeSheet() && run(() => sendBack(way))}
    />
  );
  const moveTo = (gardenId: string | null): void =>
    run(() =>
      commit(
        (moved) => `Moved ${whoOf(moved.treeIds)} to ${nameOf(gardenId)}`,
        (view, moment) => moveTrees(treeIds, gardenId, view, moment),
      ),
    );
  pickGarden(`Move ${whoOf(treeIds)}`, homes.length === 1 ? homes[0] : undefined, moveTo, back);
}
