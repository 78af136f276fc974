import type { Collection, Moment } from '../model/collection';
import { orderedGardens } from '../model/row-order';
import type { Garden, Tree } from '../model/rows';
import { create, onlyWhile, remove, type Create, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { nextSortIndex, shiftInOrder } from './sort-index';

type Gardens = Collection['gardens'];

export function addGarden(name: string, gardens: Gardens, moment: Moment): [Create<'gardens'>] {
  const sortIndex = nextSortIndex(orderedGardens(gardens));
  return [create('gardens', { id: moment.newId(), name, sortIndex, createdAt: moment.now })];
}

export function renameGarden(garden: Garden, name: string): Write[] {
  return updateChanged('gardens', garden, { name });
}

export function shiftGarden(garden: Garden, step: -1 | 1, gardens: Gardens): Write[] {
  return shiftInOrder('gardens', orderedGardens(gardens), garden.id, step);
}

/**
 * Only the trees named go with it, and only those that still stand there and are kept. One that
 * another device added meanwhile becomes unassigned.
 */
export function deleteGarden(garden: Garden, withTrees: readonly Tree[], moment: Moment): Write[] {
  const trees = withTrees.map((tree) => ({
    ...remove('bonsai', tree),
    ...onlyWhile('bonsai', tree.id, { gardenId: garden.id, departure: null }),
  }));
  const made = { day: moment.today, savedAt: moment.now };
  return [...trees, { ...remove('gardens', garden), made }];
}
