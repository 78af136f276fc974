import { NotPossible, type Collection } from './collection';
import type { Day } from './day';
import type { Tree } from './rows';

type Trees = Pick<Collection, 'trees'>;

/** False for a tree that has died, or was sold or given away. */
export const isKept = (tree: Tree): boolean => tree.departure === null;

/** Those of the chosen trees that are not deleted, former ones included. Work uses `coveredTrees`. */
export function existingTrees(treeIds: readonly string[], { trees }: Trees): Tree[] {
  const existing = [...new Set(treeIds)].flatMap((id) => trees.get(id) ?? []);
  if (existing.length > 0) return existing;
  throw new NotPossible(
    treeIds.length === 0 ? 'Choose at least one tree.' : 'What you chose was deleted meanwhile.',
  );
}

/**
 * The one rule for which of the chosen trees a piece of work covers. A former tree takes work that is
 * dated before it left, and on its last day only work for it alone. A plan has no day, and covers none.
 */
export function treesOpenToWork(treeIds: readonly string[], { trees }: Trees, day?: Day): Tree[] {
  const chosen = [...new Set(treeIds)];
  return chosen
    .flatMap((id) => trees.get(id) ?? [])
    .filter(({ departure }) => {
      if (!departure) return true;
      if (day === undefined) return false;
      return day < departure.day || (day === departure.day && chosen.length === 1);
    });
}

/** As `treesOpenToWork`, for a save: when no tree is left, it says why. */
export function coveredTrees(treeIds: readonly string[], collection: Trees, day?: Day): Tree[] {
  const covered = treesOpenToWork(treeIds, collection, day);
  if (covered.length > 0) return covered;
  const [first, another] = existingTrees(treeIds, collection);
  const who = another ? 'These trees are' : `${first?.name} is`;
  const advice = day === undefined ? '' : ' Only work from before then can be added.';
  throw new NotPossible(`${who} no longer kept.${advice}`);
}
