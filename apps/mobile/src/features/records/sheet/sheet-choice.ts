import { filterTrees, NO_FILTER, type Tree, type TreeFilter } from '@bonsai/domain';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useCollection } from '@/stores/collection';
import type { Chosen } from '../../navigation/destinations';

interface Choice {
  filter: TreeFilter;
  unticked: ReadonlySet<string>;
  /** How many ticks are drawn. */
  drawn: number;
}

/** One opening of the record sheet. Its ticks scroll and its tiles do not, so they share a store. */
export interface OpenSheet extends Chosen {
  choice: StoreApi<Choice>;
}

export const ALL_TICKED = { filter: NO_FILTER, unticked: new Set<string>() };

/** A little more than fill the sheet, so that a large garden's opens as quickly as a small one's. */
const FIRST_DRAWN = 32;

export const newChoice = (): OpenSheet['choice'] =>
  createStore<Choice>(() => ({ ...ALL_TICKED, drawn: FIRST_DRAWN }));

export function drawMoreTicks({ choice }: OpenSheet): void {
  choice.setState(({ drawn }) => ({ drawn: 2 * drawn }));
}

interface SheetTrees extends Choice {
  all: Tree[];
  /** Those that the tags have left. */
  shown: Tree[];
  tickedIds: string[];
}

export function useSheetTrees({ treeIds, choice }: OpenSheet): SheetTrees {
  const { filter, unticked, drawn } = useStore(choice);
  const trees = useCollection((view) => view.trees);
  const all = treeIds.flatMap((id) => trees.get(id) ?? []);
  const shown = useCollection(useShallow((view) => filterTrees(all, filter, view)));
  const tickedIds = shown.map(({ id }) => id).filter((id) => !unticked.has(id));
  return { filter, unticked, drawn, all, shown, tickedIds };
}
