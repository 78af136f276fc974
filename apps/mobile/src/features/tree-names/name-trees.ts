import { count } from '@/core/format';
import { useCollection } from '@/stores/collection';

/** "Juniper 1", or "12 trees". */
export function whoOf(treeIds: readonly string[]): string {
  const only =
    treeIds.length === 1 ? useCollection.getState().trees.get(treeIds[0] ?? '') : undefined;
  return only?.name ?? count(treeIds.length, 'tree');
}

/** "Juniper 1", or "All 30 trees". */
export function allOf(treeIds: readonly string[]): string {
  return treeIds.length === 1 ? whoOf(treeIds) : `All ${whoOf(treeIds)}`;
}
