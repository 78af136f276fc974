import type { Collection, Moment } from '../model/collection';
import { existingTrees } from '../model/covered-trees';
import type { Write } from '../wire/writes';
import { updateTree } from './update-tree';

/** `treeIds` are in the order in which the keeper walks past them. */
export function setWalkOrder(
  treeIds: readonly string[],
  collection: Collection,
  moment: Moment,
): Write[] {
  return existingTrees(treeIds, collection).flatMap((tree, walkIndex) =>
    updateTree(tree, { walkIndex }, moment),
  );
}
