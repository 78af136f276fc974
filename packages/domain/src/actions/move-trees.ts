import { NIL } from 'uuid';
import type { Collection, Moment } from '../model/collection';
import { fieldValue, type Tree } from '../model/rows';
import { onlyWhile, type Write } from '../wire/writes';
import { changeTrees, type TreeEdit } from './change-trees';

/** Each edit names a garden. A tree stays where it is if another device has deleted that garden. */
export function moveEach(
  edits: readonly TreeEdit[],
  collection: Collection,
  moment: Moment,
): Write[] {
  const targets = new Map(edits.map(({ treeId, values }) => [treeId, values.gardenId]));
  return changeTrees(edits, collection, moment).map((write) => {
    const treeId =
      write.op === 'create' ? fieldValue(write.row, 'bonsaiId') : fieldValue(write, 'id');
    const gardenId = targets.get(treeId as string);
    return gardenId ? { ...write, ...onlyWhile('gardens', gardenId, {}) } : write;
  });
}

export function moveTrees(
  treeIds: readonly string[],
  gardenId: string | null,
  collection: Collection,
  moment: Moment,
): Write[] {
  const edits = treeIds.map((treeId) => ({ treeId, values: { gardenId } }));
  return moveEach(edits, collection, moment);
}

export interface WayBack {
  /** For `moveEach`. */
  edits: TreeEdit[];
  /** Trees that stay, because the garden they came from is gone. */
  stranded: Tree[];
  /** Trees that stay, because they came from no other garden. */
  unmoved: Tree[];
}

/** Where each tree stood before its last move. */
export function wayBack(trees: readonly Tree[], gardens: Collection['gardens']): WayBack {
  const way: WayBack = { edits: [], stranded: [], unmoved: [] };
  for (const tree of trees) {
    const gardenId = tree.previousGardenId === NIL ? null : tree.previousGardenId;
    if (tree.previousGardenId === null || gardenId === tree.gardenId) way.unmoved.push(tree);
    else if (gardenId !== null && !gardens.has(gardenId)) way.stranded.push(tree);
    else way.edits.push({ treeId: tree.id, values: { gardenId } });
  }
  return way;
}
