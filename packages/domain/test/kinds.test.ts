import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  addKind,
  allKinds,
  completeTodos,
  detailFormTexts,
  editKind,
  kindOfWork,
  kindSchema,
  lastDone,
  lastPartOf,
  planWork,
  recordWork,
  shiftKind,
  showKind,
  shownKinds,
  titleOf,
  todosMetBy,
  wiredSince,
  workSchema,
  type Summary,
  type Tallies,
} from '../src';
import { World } from './world';

const DEFOLIATE = { name: 'Defoliate', icon: 'fallenLeaf', type: 'prune' } as const;

function withOwnKind() {
  const world = new World();
  world.act((all, moment) => addKind(DEFOLIATE, all, moment));
  return { world, treeId: world.addTree('Maple'), own: allKinds(world.collection.kinds).at(-1)! };
}

test('any tile is renamed, moved and hidden, and two devices’ first changes of one both stand', () => {
  const { world, own } = withOwnKind();
  const feeding = { type: 'fertilise' } as const;
  const elsewhere = shiftKind(feeding, -1, world.collection);
  world.act((all) => editKind(feeding, { name: 'Feed', icon: 'sun' }, all));
  world.apply(elsewhere);
  world.act((all, moment) => showKind({ type: 'note' }, false, all, moment));
  world.act((all) => shiftKind(own, -1, all));
  const names = shownKinds(world.collection.kinds).map(({ name }) => name);
  expect([names.slice(0, 2), names.slice(-2)]).toEqual([
    ['Feed', 'Water'],
    ['Photo', 'Defoliate'],
  ]);
  world.act((all) => editKind(feeding, { name: 'Fertilise', icon: 'sun' }, all));
  expect(kindOfWork(feeding, world.collection.kinds)).toMatchObject({
    done: 'Fertilised',
    icon: 'sun',
  });
  const named = (name: string, editing?: string) =>
    v.is(kindSchema(world.collection.kinds, editing), { ...DEFOLIATE, name });
  expect([named(' defoliate'), named('Note'), named('Defoliate', own.key)]).toEqual([
    false,
    false,
    true,
  ]);
});

test('a to-do of an own kind is met only by that work, and its Action records it', () => {
  const { world, treeId, own } = withOwnKind();
  const plan = {
    type: own.type,
    kindId: own.kindId,
    title: '',
    dueOn: world.today,
    repeatDays: null,
  };
  world.act((all, moment) => planWork([treeId], plan, all, moment));
  world.act((all, moment) =>
    recordWork([treeId], { type: 'prune', date: world.today }, all, moment),
  );
  const todos = world.rows('todos');
  expect([titleOf(todos[0]!, world.collection.kinds), todosMetBy(world.history(), todos)]).toEqual([
    'Defoliate',
    [],
  ]);
  world.act((all, moment) => completeTodos(todos, all, moment));
  expect(world.history()[0]).toMatchObject({ type: 'prune', kindId: own.kindId, notes: '' });
});

test('the first change of a built-in tile and a reordering are undone, and can be made again', () => {
  const { world, own } = withOwnKind();
  const tiles = () => allKinds(world.collection.kinds);
  const before = tiles();
  const rename = () =>
    world.act((all) => editKind({ type: 'water' }, { name: 'Soak', icon: 'sun' }, all));
  world.apply(rename());
  expect(tiles()).toEqual(before);
  const undo = world.act((all) => shiftKind(own, -10, all));
  expect(tiles()[0]).toEqual(own);
  rename();
  world.apply(undo);
  expect(tiles().map(({ key }) => key)).toEqual(before.map(({ key }) => key));
  expect(tiles()[0]?.name).toBe('Soak');
});

test('a record that an older app retyped, or whose kind is missing, goes by its type', () => {
  const { world, own } = withOwnKind();
  expect(kindOfWork({ type: 'water', kindId: own.kindId }, world.collection.kinds).done).toBe(
    'Watered',
  );
  expect(kindOfWork(own, new Map()).done).toBe('Pruned');
});

const summaryOf = (records: Tallies): Summary => ({ records, cover: null });

test('an own kind, and work with details, count as their type', () => {
  const summary = summaryOf({
    prune: [1, '2026-01-01'],
    'prune/own+': [1, '2026-02-01'],
    'wire+': [1, '2026-03-01'],
    pinch: [1, '2026-04-01'],
  });
  expect(['prune', 'prune/own', 'prune/other'].map((kind) => lastDone(summary, kind))).toEqual([
    '2026-02-01',
    '2026-02-01',
    undefined,
  ]);
  expect(wiredSince(summary)).toBe('2026-03-01');
});

test('the form keeps only the details that fit the work, and those of a newer release', () => {
  const opened = {
    type: 'pest',
    date: '2026-06-01',
    details: { pest: 'Scale', weather: 'Dry' },
  } as const;
  const details = { ...detailFormTexts(), product: ' Neem ', gauge: '2 mm' };
  const read = (type: string, typed = details) =>
    v.parse(workSchema('2026-06-20', opened), {
      ...opened,
      type,
      details: typed,
      notes: '',
      pictures: [],
      potting: {},
    }).details;
  expect(read('pest')).toEqual({ product: 'Neem', weather: 'Dry' });
  expect(read('wire/own')).toEqual({ gauge: '2 mm' });
  expect(() => read('pest', { ...details, product: 'x'.repeat(201) })).toThrow(
    'Product can be at most 200',
  );
});

test('“last time” is the newest save on several trees but not all, and never the rest of an older one', () => {
  const ids = ['a', 'b', 'c', 'd'];
  const watered = (...times: number[]) =>
    new Map(ids.map((id, at) => [id, summaryOf({ water: [1, '2026-06-01', times[at]!] })]));
  expect(lastPartOf(ids, watered(1, 2, 2, 2), [])).toEqual(['b', 'c', 'd']);
  expect(lastPartOf(ids, watered(1, 1, 1, 2), [])).toBeUndefined();
  const picked = [{ treeIds: ['a', 'b', 'elsewhere'], savedAtMs: 3 }];
  expect(lastPartOf(ids, watered(4, 4, 4, 4), picked)).toEqual(['a', 'b']);
  expect(lastPartOf(ids, watered(1, 1, 5, 5), picked)).toEqual(['c', 'd']);
});
