import type { Collection, Moment } from '../model/collection';
import { existingTrees } from '../model/covered-trees';
import type { Departure } from '../model/tree-places';
import type { Write } from '../wire/writes';
import { updateTree } from './update-tree';

/**
 * Marks trees as no longer kept, or with `null` brings them back. Nothing else of theirs changes, so
 * they return to their garden with their to-dos.
 */
export function setDeparture(
  treeIds: readonly string[],
  departure: Departure | null,
  collection: Collection,
  moment: Moment,
): Write[] {
  return existingTrees(treeIds, collection).flatMap((tree) =>
    updateTree(tree, { departure }, moment),
  );
}
