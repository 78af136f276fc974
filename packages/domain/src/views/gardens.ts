import { orderedGardens } from '../actions/gardens';
import type { Collection } from '../model/collection';
import type { Day } from '../model/day';
import { groupBy } from '../model/group-by';
import type { Garden, Photo, Todo, Tree } from '../model/rows';
import { lastDone, type Summaries } from './summary';

/** The two gardens that are never stored. They stand where a garden's id would. */
export const ALL_TREES = 'all';
export const UNASSIGNED = 'unassigned';

const VIRTUAL_NAMES = new Map([
  [ALL_TREES, 'All My Bonsai'],
  [UNASSIGNED, 'Unassigned'],
]);

export function gardenName(id: string, gardens: Collection['gardens']): string | undefined {
  return VIRTUAL_NAMES.get(id) ?? gardens.get(id)?.name;
}

// In the middle of a sync, a tree can name a garden that has not arrived or has just gone.
export function homeOf({ gardenId }: Tree, gardens: Collection['gardens']): string {
  return gardenId !== null && gardens.has(gardenId) ? gardenId : UNASSIGNED;
}

export function treesIn(
  id: string,
  { trees, gardens }: Pick<Collection, 'trees' | 'gardens'>,
): Tree[] {
  return [...trees.values()].filter((tree) => id === ALL_TREES || homeOf(tree, gardens) === id);
}

export interface GardenOverview {
  id: string;
  name: string;
  /** Absent for the virtual ones, which cannot be renamed, moved or deleted. */
  garden: Garden | undefined;
  trees: Tree[];
  openTodos: number;
  dueTodos: number;
  lastWatered: Day | undefined;
  covers: Photo[];
}

const COVERS_SHOWN = 4;

/** The rows of the home screen. */
export function gardenOverviews(
  { gardens, trees: allTrees, settings }: Pick<Collection, 'gardens' | 'trees' | 'settings'>,
  summaries: Summaries,
  openTodos: Iterable<Todo>,
  today: Day,
): GardenOverview[] {
  const treesOf = groupBy(allTrees.values(), (tree) => homeOf(tree, gardens));
  const todosOf = groupBy(openTodos, (todo) => todo.bonsaiId);
  const ids = [
    ...(settings.showAllGarden ? [ALL_TREES] : []),
    ...orderedGardens(gardens).map((garden) => garden.id),
    ...(treesOf.has(UNASSIGNED) ? [UNASSIGNED] : []),
  ];
  return ids.map((id) => {
    const trees = id === ALL_TREES ? [...allTrees.values()] : (treesOf.get(id) ?? []);
    const overview: GardenOverview = {
      id,
      name: gardenName(id, gardens) ?? '',
      garden: gardens.get(id),
      trees,
      openTodos: 0,
      dueTodos: 0,
      lastWatered: undefined,
      covers: [],
    };
    for (const tree of trees) {
      const summary = summaries.get(tree.id);
      const watered = lastDone(summary, 'water');
      if (watered && watered > (overview.lastWatered ?? '')) overview.lastWatered = watered;
      if (summary?.cover && overview.covers.length < COVERS_SHOWN)
        overview.covers.push(summary.cover);
      for (const todo of todosOf.get(tree.id) ?? []) {
        overview.openTodos++;
        if (todo.dueOn <= today) overview.dueTodos++;
      }
    }
    return overview;
  });
}
