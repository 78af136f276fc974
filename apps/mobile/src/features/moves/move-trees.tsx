import {
  byName,
  moveEach,
  gardenName,
  groupBy,
  moveTrees,
  UNASSIGNED,
  wayBack,
  type Tree,
  type WayBack,
} from '@bonsai/domain';
import { ChoiceRow } from '@/components/ChoiceRow';
import { closeSheet } from '@/components/overlay/overlays';
import { attempt, showToast } from '@/components/overlay/toast';
import { count, dotted, nameList } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { commit } from '../saving/commit';
import type { Chosen } from '../navigation/destinations';
import { whoOf } from '../tree-names/name-trees';
import { pickGarden } from '../garden-picker/pick-garden';

const nameOf = (gardenId: string | null | undefined): string =>
  gardenName(gardenId ?? UNASSIGNED, currentCollection().gardens) ?? '';

const NAMES_IN_SHEET = 12;

function whoStays(trees: readonly Tree[], atMost: number): string {
  const names = [...trees].sort(byName).map(({ name }) => name);
  const who = names.length > atMost ? count(names.length, 'tree') : nameList(names);
  return `${who} ${trees.length === 1 ? 'stays' : 'stay'}`;
}

function strandedNote({ stranded }: WayBack, namesAtMost: number): string | false {
  const whose = stranded.length === 1 ? 'its' : 'their';
  return (
    stranded.length > 0 && `${whoStays(stranded, namesAtMost)}, as ${whose} old garden is gone`
  );
}

function unmovedNote({ unmoved }: WayBack): string | false {
  return unmoved.length > 0 && `${whoStays(unmoved, NAMES_IN_SHEET)}, with nowhere to go back to`;
}

function destinations({ edits }: WayBack): string[] {
  const byGarden = groupBy(edits, ({ values }) => nameOf(values.gardenId));
  return [...byGarden].map(([name, trees]) => `${count(trees.length, 'tree')} to ${name}`);
}

async function sendBack(way: WayBack): Promise<void> {
  const note = strandedNote(way, 1);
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
      detail={[dotted(...destinations(way)), strandedNote(way, NAMES_IN_SHEET), unmovedNote(way)]
        .filter(Boolean)
        .join('\n')}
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
