import {
  byName,
  filterTrees,
  inWalkOrder,
  nextDueByTree,
  orderTrees,
  treesIn,
  type Todo,
  type Tree,
  type TreeFilter,
} from '@bonsai/domain';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { usePreferences } from '@/stores/preferences';

export interface GardenTrees {
  /** Every tree that stands in the garden. */
  all: Tree[];
  /** Those that the filter lets through, in the order that the keeper chose. */
  shown: Tree[];
  filtered: (filter: TreeFilter) => Tree[];
  nextDue: ReadonlyMap<string, Todo>;
}

export function useGardenTrees(gardenId: string, filter: TreeFilter): GardenTrees {
  const trees = useCollection((view) => view.trees);
  const gardens = useCollection((view) => view.gardens);
  const tags = useCollection((view) => view.tags);
  const openTodos = useCollection((view) => view.openTodos);
  const summaries = useCollection((view) => view.summaries);
  const order = usePreferences((preferences) => preferences.treeOrder);
  const today = useToday();
  const here = treesIn(gardenId, { trees, gardens });
  const all = order === 'walk' ? inWalkOrder(here, gardens) : [...here].sort(byName);
  const nextDue = nextDueByTree(openTodos.values(), today);
  const ordered = orderTrees(all, order, nextDue, summaries);
  const filtered = (by: TreeFilter): Tree[] => filterTrees(ordered, by, { tags, summaries });
  return { all, shown: filtered(filter), filtered, nextDue };
}
