import type { Collection, Moment } from '../model/collection';
import { coveredTrees, existingTrees } from '../model/covered-trees';
import type { Write } from '../wire/writes';
import { changeTrees, type EditOptions, type TreeEdit } from './change-trees';

const idsIn = (edits: readonly TreeEdit[]): string[] => edits.map(({ treeId }) => treeId);

/** Saves the values that were entered in a form. It refuses if all of their trees were deleted. */
export function enterValues(
  edits: readonly TreeEdit[],
  collection: Collection,
  moment: Moment,
  options: EditOptions,
): Write[] {
  if (edits.length > 0) existingTrees(idsIn(edits), collection);
  return changeTrees(edits, collection, moment, options);
}

/** A measuring round is work, so it leaves out the trees that were no longer kept on its day. */
export function measureTrees(
  edits: readonly TreeEdit[],
  collection: Collection,
  moment: Moment,
  options: EditOptions,
): Write[] {
  if (edits.length === 0) return [];
  const covered = coveredTrees(idsIn(edits), collection, options.day ?? moment.today);
  const ids = new Set(covered.map(({ id }) => id));
  return changeTrees(
    edits.filter(({ treeId }) => ids.has(treeId)),
    collection,
    moment,
    options,
  );
}
