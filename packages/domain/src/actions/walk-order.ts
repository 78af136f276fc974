import type { Collection, Moment } from '../model/collection';
import { existingTrees } from '../model/covered-trees';
import { walkKeyOf } from '../model/tree-places';
import type { Write } from '../wire/writes';
import { updateTree } from './update-tree';

/**
 * `treeIds` are in the order in which the keeper walks past them. A tree keeps its places in other
 * gardens, so that it has them again when it goes back.
 */
export function setWalkOrder(
  treeIds: readonly string[],
  collection: Collection,
  moment: Moment,
): Write[] {
  return existingTrees(treeIds, collection).flatMap((tree, index) =>
    updateTree(tree, { walkIndexes: { ...tree.walkIndexes, [walkKeyOf(tree)]: index } }, moment),
  );
}
