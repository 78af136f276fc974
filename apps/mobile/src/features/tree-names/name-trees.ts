import { byName, type Collection } from '@bonsai/domain';
import { count, firstNames } from '@/core/format';
import { currentCollection, useCollection } from '@/stores/collection';

const NAMES_SHOWN = 3;

/** "Ash, Beech, Cedar and 9 more". */
export function firstTreeNames(treeIds: readonly string[], { trees }: Collection): string {
  const sorted = treeIds.flatMap((id) => trees.get(id) ?? []).sort(byName);
  return firstNames(
    sorted.map(({ name }) => name),
    NAMES_SHOWN,
  );
}

function nameTrees(treeIds: readonly string[], { trees }: Collection): string {
  const only = treeIds.length === 1 ? trees.get(treeIds[0] ?? '') : undefined;
  return only?.name ?? count(treeIds.length, 'tree');
}

/** "Juniper 1", or "12 trees", for what a tap starts. A component calls `useWho`. */
export function whoOf(treeIds: readonly string[]): string {
  return nameTrees(treeIds, currentCollection());
}

/** As `whoOf`, and it follows a change of name. */
export function useWho(treeIds: readonly string[]): string {
  return useCollection((view) => nameTrees(treeIds, view));
}

/** "12 trees", for a form's button. It leaves out those that are deleted while the form is open. */
export function useTreeCount(treeIds: readonly string[]): string {
  return useCollection(({ trees }) => count(treeIds.filter((id) => trees.has(id)).length, 'tree'));
}
