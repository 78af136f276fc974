import type { Day } from '../model/day';
import { groupBy, type Some } from '../model/group-by';
import type { Tree } from '../model/rows';
import type { DepartureReason } from '../model/tree-places';
import { isPlace, placesOf } from './garden-past';
import { UNASSIGNED } from './gardens';

export interface Dated {
  key: string;
  day: Day;
  /** Orders the rows of one day. */
  savedAt: string;
}

/** Trees that came to a garden, left it, or left the collection on one day. */
export interface Passage extends Dated {
  kind: 'arrived' | 'left' | DepartureReason;
  /** Each tree with the garden that it came from or went to. A tree that is no longer kept has none. */
  trees: Some<{ treeId: string; otherGardenId?: string }>;
  note: string;
}

// A tree's leaving has no time of its own, and nothing follows it on its day.
const END_OF_DAY = '9999';

/** The tree as it stood when it left. A later move, as from a deleted garden, was no real one. */
function untilDeparture(tree: Tree): Tree {
  const { moves, departure } = tree;
  const next = departure && moves.find(({ day }) => day > departure.day);
  if (!next) return tree;
  return { ...tree, gardenId: next.gardenId, moves: moves.slice(0, moves.indexOf(next)) };
}

function movesOf(tree: Tree, gardenId: string): Passage[] {
  const places = placesOf(tree);
  return tree.moves.flatMap(({ day, savedAt }, index): Passage[] => {
    const [from, to] = places.slice(index, index + 2) as [string, string];
    if ((from === gardenId) === (to === gardenId)) return [];
    const [kind, otherGardenId] =
      to === gardenId ? ['arrived' as const, from] : ['left' as const, to];
    const trees: Passage['trees'] = [{ treeId: tree.id, otherGardenId }];
    return [{ key: `${kind}/${day}`, kind, day, savedAt, trees, note: '' }];
  });
}

function departureOf({ id, departure, gardenId: last }: Tree, gardenId: string): Passage[] {
  if (!departure || (isPlace(gardenId) && (last ?? UNASSIGNED) !== gardenId)) return [];
  const { reason: kind, day, note } = departure;
  const key = `${kind}/${day}/${note}`;
  return [{ key, kind, day, savedAt: END_OF_DAY, trees: [{ treeId: id }], note }];
}

/** A garden's arrivals and departures, from its trees alone. `trees` are those that ever stood there. */
export function passagesOf(gardenId: string, trees: readonly Tree[]): Passage[] {
  const single = trees
    .map(untilDeparture)
    .flatMap((tree) => [...movesOf(tree, gardenId), ...departureOf(tree, gardenId)]);
  return [...groupBy(single, ({ key }) => key).values()].map((same) => ({
    ...same[0],
    trees: same.flatMap((passage) => passage.trees) as Passage['trees'],
  }));
}
