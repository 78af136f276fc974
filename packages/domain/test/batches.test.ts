import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  batchKey,
  deleteBatchPhoto,
  deletePhoto,
  editRecords,
  picturesOf,
  recordGroup,
  recordsOfBatch,
  recordWork,
  repeatToday,
  setBatchTrees,
  update,
  workSchema,
  type Some,
  type TreeRecord,
  type Work,
} from '../src';
import { batchesOf, World } from './world';

function bench(work: Partial<Work> = {}, recordedTrees = 1, pictures = 0) {
  const world = new World();
  const ids = ['Ash', 'Beech', 'Cedar'].map((name) => world.addTree(name));
  const done: Work = {
    type: 'water',
    date: world.today,
    notes: '',
    pictures: Array.from({ length: pictures }, () => world.picture()),
    ...work,
  };
  world.act((all, moment) => recordWork(ids.slice(0, recordedTrees), done, all, moment));
  const recordOf = (tree: number) =>
    world.rows('records').find(({ bonsaiId }) => bonsaiId === ids[tree])!;
  const groupOf = (records: TreeRecord[]) =>
    recordGroup(records as Some<TreeRecord>, world.rows('photos'), []);
  const batchOf = (tree: number) =>
    groupOf(recordsOfBatch(batchKey(recordOf(tree)), world.rows('records')));
  const setTrees = (tree: number, treeIds: string[]) =>
    setBatchTrees(batchOf(tree), treeIds, world.collection, world.moment, world.rows('records'));
  const noteApart = (tree: number) =>
    world.act((all, moment) =>
      editRecords(groupOf([recordOf(tree)]), { ...done, notes: 'Dry' }, true, all, moment),
    );
  const sizes = () =>
    batchesOf(world.history())
      .map(({ length }) => length)
      .sort();
  return { world, ids, done, recordOf, batchOf, setTrees, noteApart, sizes };
}

test('two devices that each attach a photo to one record keep both', () => {
  const { world, done, batchOf } = bench();
  const opened = batchOf(0);
  const attach = () =>
    editRecords(
      opened,
      { ...done, pictures: [world.picture()] },
      false,
      world.collection,
      world.moment,
    );
  for (const writes of [attach(), attach()]) world.apply(writes);
  expect(picturesOf(batchOf(0))).toHaveLength(2);
});

test.each([1, 2])('two devices that add one tree to a record on %d give it one', (trees) => {
  const { world, ids, setTrees, sizes } = bench({}, trees, 1);
  const [first, second] = [setTrees(0, ids), setTrees(0, ids)];
  world.apply(first);
  world.apply(second);
  expect([sizes(), world.rows('photos').length]).toEqual([[3], 3]);
});

test('a tree whose record left the batch can be added to it again', () => {
  const { world, ids, setTrees, noteApart, sizes } = bench({}, 2);
  world.apply(setTrees(0, ids));
  noteApart(2);
  world.apply(setTrees(0, ids));
  expect(sizes()).toEqual([1, 3]);
});

test('the record that a batch grew from leaves it with a note of its own', () => {
  const { world, ids, done, recordOf, batchOf, setTrees, noteApart, sizes } = bench();
  const address = batchKey(recordOf(0));
  world.apply(setTrees(0, ids));
  expect(recordsOfBatch(address, world.rows('records'))).toHaveLength(3);
  noteApart(0);
  world.apply(setTrees(0, ids.slice(0, 2)));
  expect(sizes()).toEqual([2, 2]);
  world.act((all, moment) =>
    editRecords(batchOf(2), { ...done, date: '2026-06-01' }, false, all, moment),
  );
  expect(recordOf(0)).toMatchObject({ notes: 'Dry', date: world.today });
  expect(recordOf(2)).toMatchObject({ notes: '', date: '2026-06-01' });
});

test('a record that lent its id to a batch, and then left it, stands alone', () => {
  const { world, recordOf, sizes } = bench({}, 3);
  const lent = recordOf(0).id;
  world.apply(
    [0, 1, 2].map((tree) => update('records', recordOf(tree), { batchId: tree ? lent : null })),
  );
  expect(sizes()).toEqual([1, 2]);
});

test('redating a batch leaves a note that another device wrote on one tree', () => {
  const { world, done, recordOf, batchOf } = bench({}, 2);
  world.apply([update('records', recordOf(1), { notes: 'Dry' })]);
  world.act((all, moment) =>
    editRecords(batchOf(0), { ...done, date: '2026-06-01' }, false, all, moment),
  );
  expect(recordOf(1)).toMatchObject({ notes: 'Dry', date: '2026-06-01' });
});

test('a batch’s photo is deleted on one tree, which leaves the batch, or on all', () => {
  const { world, recordOf, batchOf, sizes } = bench({}, 3, 1);
  const photoOf = (tree: number) => picturesOf(batchOf(tree))[0]!;
  const undo = world.apply(deletePhoto(photoOf(0), [recordOf(0)]));
  expect([sizes(), world.rows('photos').length]).toEqual([[1, 2], 2]);
  world.apply(undo);
  world.apply(deleteBatchPhoto(photoOf(1), batchOf(1)));
  expect([sizes(), world.rows('photos')]).toEqual([[3], []]);
});

test('a Note needs its text and a Photo record its photo, also when repeated', () => {
  expect(() => bench({ type: 'note' })).toThrow('A note needs some text');
  expect(() => bench({ type: 'photo' })).toThrow('needs a photo');
  const { world, batchOf } = bench({ type: 'photo' }, 2, 1);
  expect(() => repeatToday(batchOf(0), world.collection, world.moment)).toThrow('needs a photo');

  const faultIn = (type: string, opened?: Work) => {
    const texts = { type, date: world.today, notes: ' ', pictures: [], details: {}, potting: {} };
    const { issues } = v.safeParse(workSchema(world.today, opened), texts);
    return issues && v.getDotPath(issues[0]);
  };
  const madeByAction = { type: 'photo', date: world.today } as const;
  expect([faultIn('note'), faultIn('photo'), faultIn('photo', madeByAction)]).toEqual([
    'notes',
    'pictures',
    undefined,
  ]);
});
