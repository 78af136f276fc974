import { expect, test } from 'vitest';
import {
  addDays,
  addPhotos,
  cloneTree,
  completeTodos,
  copyName,
  daysBetween,
  deleteTree,
  deleteWork,
  editRecords,
  exifDay,
  isDay,
  picturesOf,
  planWork,
  recordWork,
  repeatToday,
  setBatchTrees,
  type RecordGroup,
  type Work,
} from '../src';
import { batchesOf, World } from './world';

function benchOf(count: number) {
  const world = new World();
  const ids = Array.from({ length: count }, (_, index) => world.addTree(`Tree ${index}`));
  const record = (work: Partial<Work>, treeIds = ids) =>
    world.act((all, moment) =>
      recordWork(treeIds, { type: 'water', date: world.today, ...work }, all, moment),
    );
  const group = () =>
    ({
      records: world.rows('records').filter(({ change }) => !change),
      photos: world.rows('photos'),
      entries: world.rows('records').filter(({ change }) => change),
    }) as RecordGroup;
  return { world, ids, record, group };
}

test('days are counted on the calendar, across leap days and daylight saving', () => {
  expect([
    addDays('2028-02-28', 2),
    addDays('2026-03-07', 2),
    addDays('2026-11-01', 1),
    addDays('0099-12-31', 1),
  ]).toEqual(['2028-03-01', '2026-03-09', '2026-11-02', '0100-01-01']);
  expect(daysBetween('2026-03-07', '2026-03-09')).toBe(2);
  expect(['2026-02-29', '0000-01-01', '2026-13-01', '2026-1-1', '2024-02-29'].map(isDay)).toEqual([
    false,
    false,
    false,
    false,
    true,
  ]);
});

test('an EXIF day is taken as written, unless it is blank or yet to come', () => {
  const read = (written: unknown) => exifDay({ DateTimeOriginal: written }, '2026-06-20');
  expect(
    ['2019:04:07 23:30:00', '0000:00:00 00:00:00', '2030:01:01 00:00:00', undefined].map(read),
  ).toEqual(['2019-04-07', null, null, null]);
  const scanned = {
    DateTimeOriginal: '2019:00:07 00:00:00',
    DateTimeDigitized: '2003/05/06 10:00:00',
    DateTime: '2020:01:01 00:00:00',
  };
  expect(exifDay(scanned, '2026-06-20')).toBe('2003-05-06');
});

test('a batch has one batchId and one file, with a Photo row for each tree', () => {
  const { world, record } = benchOf(3);
  const undo = record({ pictures: [world.picture()] });
  expect(batchesOf(world.history()).map((batch) => batch.length)).toEqual([3]);
  expect(new Set(world.rows('photos').map(({ storagePath }) => storagePath)).size).toBe(1);
  expect(world.rows('bonsai').map(({ coverPhotoId }) => coverPhotoId)).toEqual(
    world.rows('photos').map(({ id }) => id),
  );
  world.apply(undo);
  expect([
    world.rows('records'),
    world.rows('photos'),
    world.rows('bonsai')[0]?.coverPhotoId,
  ]).toEqual([[], [], null]);
});

test('a batch needs a tree that is still there', () => {
  const { world, ids, record } = benchOf(1);
  expect(() => record({}, [])).toThrow('Choose at least one tree');
  world.act(() => deleteTree(world.tree(ids[0]!)));
  expect(() => record({})).toThrow('deleted meanwhile');
});

test('editing a batch swaps its photos on every tree, and Undo brings back the old ones', () => {
  const { world, record, group } = benchOf(2);
  record({ pictures: [world.picture(), world.picture()] });
  const before = world.history();
  const pictures = [picturesOf(group())[1]!, world.picture()];
  const undo = world.act((all, moment) =>
    editRecords(
      group(),
      { type: 'pest', date: '2026-06-01', notes: 'Scale', pictures },
      false,
      all,
      moment,
    ),
  );
  const pathsOf = (ids: string[]) =>
    ids.map((id) => world.rows('photos').find((photo) => photo.id === id)?.storagePath);
  expect(world.rows('records').map(({ photoIds }) => pathsOf(photoIds))).toEqual(
    Array(2).fill(pictures.map(({ storagePath }) => storagePath)),
  );
  expect(world.rows('photos')).toHaveLength(4);
  world.apply(undo);
  expect(world.history()).toEqual(before);
  expect(world.rows('photos')).toHaveLength(4);
});

test('a single record grows into a batch, and a dropped tree loses its photo too', () => {
  const { world, ids, record, group } = benchOf(3);
  record({ notes: 'Rain water', pictures: [world.picture()] }, [ids[0]!]);
  world.act((all, moment) => setBatchTrees(group(), ids, all, moment));
  world.act((all, moment) => setBatchTrees(group(), ids.slice(1), all, moment));
  expect(batchesOf(world.history())).toMatchObject([
    [{ notes: 'Rain water' }, { notes: 'Rain water' }],
  ]);
  expect(world.rows('photos').map(({ bonsaiId }) => bonsaiId)).toEqual(ids.slice(1));
});

test('repeating is a new batch for today, and a deleted batch comes back whole', () => {
  const { world, record, group } = benchOf(2);
  record({ type: 'fertilise', date: '2026-06-06', pictures: [world.picture()] });
  const old = group();
  world.act((all, moment) => repeatToday(old, all, moment));
  const both = world.history();
  expect(batchesOf(both).map(([{ date, photoIds }]) => [date, photoIds.length])).toEqual([
    ['2026-06-20', 0],
    ['2026-06-06', 1],
  ]);
  const undo = world.act((all, moment) => deleteWork(old, all, moment));
  expect([world.history().length, world.rows('photos').length]).toEqual([2, 0]);
  world.apply(undo);
  expect([world.history(), world.rows('photos').length]).toEqual([both, 2]);
});

test('a repot’s entries follow when its date is corrected', () => {
  const { world, ids, group } = benchOf(2);
  const work = { type: 'repot', date: '2026-03-01' } as const;
  world.act((all, moment) => recordWork(ids, { ...work, potting: { potDepthCm: 6 } }, all, moment));
  world.act((all, moment) =>
    editRecords(group(), { ...work, date: '2026-03-08' }, false, all, moment),
  );
  expect(world.history().map(({ date }) => date)).toEqual(Array(4).fill('2026-03-08'));
  expect(world.history().map(({ type }) => type)).toEqual([
    'repot',
    'repot',
    'propertyChange',
    'propertyChange',
  ]);
});

test('gallery photos make a record for each day, of at most six', () => {
  const { world, ids } = benchOf(1);
  const pictures = [
    world.picture(),
    ...Array.from({ length: 7 }, () => world.picture('2019-04-07')),
  ];
  world.act((_, moment) => addPhotos(world.tree(ids[0]!), pictures, moment));
  expect(world.rows('records').map(({ date, photoIds }) => `${date} ${photoIds.length}`)).toEqual([
    '2026-06-20 1',
    '2019-04-07 6',
    '2019-04-07 1',
  ]);
});

test('a clone’s rows point at each other, share their files and belong to no old batch', () => {
  const { world, ids, record } = benchOf(2);
  record({ pictures: [world.picture()] });
  world.act((all, moment) =>
    planWork(ids, { type: 'wire', title: 'Wire', dueOn: world.today, repeatDays: 7 }, all, moment),
  );
  world.act((all, moment) => completeTodos(world.rows('todos'), all, moment));
  const of = (id: string) => {
    const own = <Owned extends { bonsaiId: string }>(rows: Owned[]) =>
      rows.filter(({ bonsaiId }) => bonsaiId === id);
    return {
      photos: own(world.rows('photos')),
      records: own(world.rows('records')),
      todos: own(world.rows('todos')),
    };
  };
  const original = { ...world.tree(ids[0]!), story: 'Long ago', trunkWidthCm: 4 };
  const writes = cloneTree(original, 'Copy', of(original.id), world.moment);
  world.apply(writes);

  const { id } = writes[0].row;
  const { photos, records, todos } = of(id);
  const done = todos.find(({ status }) => status === 'done')!;
  expect(world.tree(id)).toMatchObject({
    name: 'Copy',
    story: 'Long ago',
    trunkWidthCm: 4,
    coverPhotoId: photos[0]!.id,
  });
  expect(photos).toMatchObject([{ storagePath: of(original.id).photos[0]!.storagePath }]);
  expect(records).toMatchObject([
    { photoIds: [photos[0]!.id], batchId: null },
    { id: done.doneRecordId, fromTodoId: done.id, batchId: null },
  ]);
  expect(todos.map(({ batchId }) => batchId)).toEqual([null, null]);
});

test('a copy’s name fits the limit', () => {
  expect(copyName('Ash', 80)).toBe('Ash (copy)');
  expect(copyName('🌳'.repeat(80), 80)).toBe(`${'🌳'.repeat(73)} (copy)`);
});
