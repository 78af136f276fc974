import { expect, test } from 'vitest';
import { addTree, cloneTree, dayInId, freshId, recordWork, type Moment } from '../src';
import { World } from './world';

test('records get ids in order of time, and trees get ids that spread over first digits', () => {
  const world = new World();
  let clock = Date.parse('2026-06-20');
  const moment: Moment = {
    ...world.moment,
    newId: (table) => freshId(crypto.getRandomValues(new Uint8Array(16)), clock++, table),
  };
  for (let n = 0; n < 50; n++) world.apply(addTree({ name: `Tree ${n}` }, moment));
  const trees = world.rows('bonsai');
  const work = { type: 'water', date: world.today, notes: '' } as const;
  const treeIds = trees.map(({ id }) => id);
  world.apply(recordWork(treeIds, work, world.collection, moment));
  const records = world.rows('records').slice(0, 1);
  world.apply(cloneTree(trees[0]!, 'Copy', { records, photos: [], todos: [] }, moment));

  const recordIds = world.rows('records').map(({ id }) => id);
  expect(recordIds).toHaveLength(51);
  expect(recordIds).toEqual(recordIds.toSorted());
  expect(recordIds.filter(dayInId)).toEqual([]);
  expect(new Set(treeIds.map((id) => id[0])).size).toBeGreaterThan(4);
});
