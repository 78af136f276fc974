import { byName, nextDueByTree, orderTrees, treesIn, type Todo, type Tree } from '@bonsai/domain';
import { useMemo } from 'react';
import { useCollection } from '@/stores/collection';
import { usePreferences } from '@/stores/preferences';

export interface TreeList {
  trees: Tree[];
  treeIds: string[];
  nextDue: ReadonlyMap<string, Todo>;
}

/** A garden's trees, in the order that the keeper chose. */
export function useTreeList(gardenId: string): TreeList {
  const all = useCollection((view) => view.trees);
  const gardens = useCollection((view) => view.gardens);
  const openTodos = useCollection((view) => view.openTodos);
  const summaries = useCollection((view) => view.summaries);
  const order = usePreferences((preferences) => preferences.treeOrder);
  const named = useMemo(
    () => treesIn(gardenId, { trees: all, gardens }).sort(byName),
    [gardenId, all, gardens],
  );
  const nextDue = useMemo(() => nextDueByTree(openTodos.values()), [openTodos]);
  const trees = useMemo(
    () => orderTrees(named, order, nextDue, summaries),
    [named, order, nextDue, summaries],
  );
  const treeIds = useMemo(() => trees.map(({ id }) => id), [trees]);
  return { trees, treeIds, nextDue };
}
