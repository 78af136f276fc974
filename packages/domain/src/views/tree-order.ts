import type { Collection } from '../model/collection';
import { LAST_DAY, type Day } from '../model/day';
import { dueDayOf } from '../model/next-due';
import { compareText, orderedGardens } from '../model/row-order';
import type { Todo, Tree } from '../model/rows';
import { walkKeyOf } from '../model/tree-places';
import { lastDone, type Summaries } from './summary';

export const TREE_ORDERS = {
  name: 'Name',
  walk: 'My own order',
  due: 'Next due',
  thirst: 'Longest since watered',
} as const;

export type TreeOrder = keyof typeof TREE_ORDERS;

let collator: Intl.Collator | undefined;

/** "Juniper 2" comes before "Juniper 10". */
export function byName(a: { id: string; name: string }, b: { id: string; name: string }): number {
  collator ??= new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
  return collator.compare(a.name, b.name) || compareText(a.id, b.id);
}

/** A tree's place in the keeper's order of the garden where it stands, if it was given one. */
export const walkIndexOf = (tree: Tree): number | undefined => tree.walkIndexes[walkKeyOf(tree)];

/** Garden by garden, as the keeper walks each. Trees without a place in that order follow by name. */
export function inWalkOrder(trees: readonly Tree[], gardens: Collection['gardens']): Tree[] {
  const ranks = new Map(orderedGardens(gardens).map(({ id }, rank) => [id, rank]));
  const gardenRank = (tree: Tree): number => ranks.get(tree.gardenId ?? '') ?? ranks.size;
  const place = (tree: Tree): number => walkIndexOf(tree) ?? Number.MAX_SAFE_INTEGER;
  return [...trees].sort(
    (a, b) => gardenRank(a) - gardenRank(b) || place(a) - place(b) || byName(a, b),
  );
}

/** For showing and sorting: each to-do has the day that it is due as seen today. */
export function nextDueByTree(openTodos: Iterable<Todo>, today: Day): Map<string, Todo> {
  const next = new Map<string, Todo>();
  for (const todo of openTodos) {
    const [earliest, dueOn] = [next.get(todo.bonsaiId), dueDayOf(todo, today)];
    if (earliest && earliest.dueOn <= dueOn) continue;
    next.set(todo.bonsaiId, dueOn === todo.dueOn ? todo : { ...todo, dueOn });
  }
  return next;
}

/** Trees that have no day come first, and the order given settles ties. */
export function earliestFirst(trees: Tree[], dayOf: (tree: Tree) => Day | undefined): Tree[] {
  return [...trees].sort((a, b) => compareText(dayOf(a) ?? '', dayOf(b) ?? ''));
}

/** Reorders trees that are already in order of name or of the walk, which then settles ties. */
export function orderTrees(
  trees: Tree[],
  order: TreeOrder,
  nextDue: ReadonlyMap<string, Todo>,
  summaries: Summaries,
): Tree[] {
  if (order === 'due') return earliestFirst(trees, ({ id }) => nextDue.get(id)?.dueOn ?? LAST_DAY);
  if (order !== 'thirst') return trees;
  return earliestFirst(trees, ({ id }) => lastDone(summaries.get(id), 'water'));
}
