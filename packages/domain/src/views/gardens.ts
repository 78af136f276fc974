import { nameKey } from '../forms/typed-text';
import type { Collection } from '../model/collection';
import { isKept } from '../model/covered-trees';
import type { Day } from '../model/day';
import { groupBy } from '../model/group-by';
import { dueDayOf } from '../model/next-due';
import { oldestFirst, orderedGardens } from '../model/row-order';
import type { Garden, Photo, Todo, Tree } from '../model/rows';
import { lastDone, type Summaries } from './summary';

/** The three gardens that are never stored. They stand where a garden's id would. */
export const ALL_TREES = 'all';
export const UNASSIGNED = 'unassigned';
export const FORMER_TREES = 'former';

const VIRTUAL_NAMES = new Map([
  [ALL_TREES, 'All My Bonsai'],
  [UNASSIGNED, 'Unassigned'],
  [FORMER_TREES, 'Former trees'],
]);

export function gardenName(id: string, gardens: Collection['gardens']): string | undefined {
  return VIRTUAL_NAMES.get(id) ?? gardens.get(id)?.name;
}

/** Why a garden cannot have this name, if it cannot. `ownId` is that of a garden being renamed. */
export function gardenNameProblem(
  name: string,
  gardens: Collection['gardens'],
  ownId?: string,
): string | undefined {
  const builtIn = [...VIRTUAL_NAMES.values()].find((taken) => nameKey(taken) === nameKey(name));
  if (builtIn) return `“${builtIn}” is built in. Choose another name`;
  const namesake = [...gardens.values()].find(
    (garden) => garden.id !== ownId && nameKey(garden.name) === nameKey(name),
  );
  return namesake && `You already have a garden called “${namesake.name}”`;
}

/** The row of home that lists a tree. */
export function homeOf({ gardenId, departure }: Tree, gardens: Collection['gardens']): string {
  if (departure) return FORMER_TREES;
  // In the middle of a sync, a tree can name a garden that has not arrived or has just gone.
  return gardenId !== null && gardens.has(gardenId) ? gardenId : UNASSIGNED;
}

/** The trees that stand in a garden now. Former trees are in none but their own row. */
export function treesIn(
  id: string,
  { trees, gardens }: Pick<Collection, 'trees' | 'gardens'>,
): Tree[] {
  return [...trees.values()].filter((tree) =>
    id === ALL_TREES ? isKept(tree) : homeOf(tree, gardens) === id,
  );
}

export interface GardenOverview {
  id: string;
  name: string;
  /** Absent for the virtual ones, which cannot be renamed, moved or deleted. */
  garden: Garden | undefined;
  trees: Tree[];
  openTodos: number;
  dueTodos: number;
  /** The last day of watering, and how many of the trees it reached. */
  watered: { day: Day; trees: number } | undefined;
  cover: Photo | null;
}

/** That of the oldest tree with a photo, so that it is the same at each start, and stored for offline. */
function gardenCover(trees: readonly Tree[], summaries: Summaries): Photo | null {
  let oldest: Tree | undefined;
  for (const tree of trees) {
    if (summaries.get(tree.id)?.cover && (!oldest || oldestFirst(tree, oldest) < 0)) oldest = tree;
  }
  return (oldest && summaries.get(oldest.id)?.cover) ?? null;
}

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
    ...[UNASSIGNED, FORMER_TREES].filter((id) => treesOf.has(id)),
  ];
  return ids.map((id) => {
    const trees =
      id === ALL_TREES ? [...allTrees.values()].filter(isKept) : (treesOf.get(id) ?? []);
    const overview: GardenOverview = {
      id,
      name: gardenName(id, gardens) ?? '',
      garden: gardens.get(id),
      trees,
      openTodos: 0,
      dueTodos: 0,
      watered: undefined,
      cover: gardenCover(trees, summaries),
    };
    for (const tree of trees) {
      if (!isKept(tree)) continue;
      const day = lastDone(summaries.get(tree.id), 'water');
      if (day && day > (overview.watered?.day ?? '')) overview.watered = { day, trees: 0 };
      if (day && day === overview.watered?.day) overview.watered.trees++;
      for (const todo of todosOf.get(tree.id) ?? []) {
        overview.openTodos++;
        if (dueDayOf(todo, today) <= today) overview.dueTodos++;
      }
    }
    return overview;
  });
}
