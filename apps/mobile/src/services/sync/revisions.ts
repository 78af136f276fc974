import { OWNED_TABLES, type Draft } from '@bonsai/domain';

/** Says when each tree's history last changed, so that a screen reads again only for its own trees. */
export interface Revisions {
  /** The number of the last change to any tree. */
  latest: number;
  /** The number that holds for a tree that has none of its own. */
  others: number;
  byTree: ReadonlyMap<string, number>;
}

export const FIRST_REVISIONS: Revisions = { latest: 0, others: 0, byTree: new Map() };

export function revised(before: Revisions, treeIds: readonly string[] | 'all'): Revisions {
  const latest = before.latest + 1;
  if (treeIds === 'all') return { latest, others: latest, byTree: new Map() };
  if (treeIds.length === 0) return before;
  const byTree = new Map(before.byTree);
  for (const id of treeIds) byTree.set(id, latest);
  return { ...before, latest, byTree };
}

/** Rises whenever the history of one of these trees changes. Without `treeIds`, of any tree. */
export function revisionOf(revisions: Revisions, treeIds?: readonly string[]): number {
  const { latest, others, byTree } = revisions;
  return treeIds?.reduce((last, id) => Math.max(last, byTree.get(id) ?? 0), others) ?? latest;
}

/** The trees that a draft writes or removes, or has a record, to-do or photo of. */
export function treesTouchedBy({ written, removed }: Draft): string[] {
  return [written, removed].flatMap((rows) => [
    ...rows.of('bonsai').keys(),
    ...OWNED_TABLES.flatMap((table) => [...rows.of(table).values()].map((row) => row.bonsaiId)),
  ]);
}
