import { expect, test } from 'vitest';
import {
  addPhotos,
  byName,
  changeTrees,
  gardenOverviews,
  moveTrees,
  nextDueByTree,
  orderedGardens,
  orderTrees,
  planWork,
  searchTrees,
  shiftGarden,
  suggestionsFor,
  update,
  wayBack,
} from '../src';
import { World } from './world';

const names = (rows: { name: string }[]) => rows.map(({ name }) => name);

test.each([
  ['erable', 'Érable'],
  ['  ÉRA ', 'Érable'],
  ['acer japan', 'Érable'],
  ['weissdorn', 'Weißdorn'],
  ['rodgran', 'Rødgran'],
  ['真柏', '糸魚川真柏'],
  ['.*', undefined],
])('the search %s finds %s', (query, found) => {
  const world = new World();
  world.addTree('Érable', { species: 'Acer palmatum', commonName: 'Japanese maple' });
  for (const name of ['Weißdorn', 'Rødgran', '糸魚川真柏']) world.addTree(name);
  expect(names(searchTrees(world.rows('bonsai'), query))).toEqual(found ? [found] : []);
});

test('trees sort by name with numbers, by next due, and by longest since watered', () => {
  const world = new World();
  const [ten, two] = ['Juniper 10', 'juniper 2', 'Juniper 1'].map((name) =>
    world.addTree(name),
  ) as [string, string];
  const plan = (id: string, dueOn: string) =>
    world.act((all, moment) =>
      planWork([id], { type: 'wire', title: '', dueOn, repeatDays: null }, all, moment),
    );
  plan(two, '2026-07-01');
  plan(ten, '2026-08-01');
  plan(ten, '2026-06-01');
  const watered = (day: string) => ({
    records: { water: [1, day] as [number, string] },
    cover: null,
  });
  const summaries = new Map([
    [ten, watered('2026-06-01')],
    [two, watered('2026-06-19')],
  ]);
  const sorted = (order: 'name' | 'due' | 'thirst') =>
    names(
      orderTrees(
        world.rows('bonsai').sort(byName),
        order,
        nextDueByTree(world.rows('todos')),
        summaries,
      ),
    );
  expect(sorted('name')).toEqual(['Juniper 1', 'juniper 2', 'Juniper 10']);
  expect(sorted('due')).toEqual(['Juniper 10', 'juniper 2', 'Juniper 1']);
  expect(sorted('thirst')).toEqual(['Juniper 1', 'Juniper 10', 'juniper 2']);
});

test('home lists All My Bonsai first and Unassigned last, with what is open and due', () => {
  const world = new World();
  const ids = [
    world.addTree('Ash', { gardenId: world.addGarden('Bench') }),
    world.addTree('Stray'),
  ];
  for (const dueOn of ['2026-06-20', '2026-06-21']) {
    world.act((all, moment) =>
      planWork(ids, { type: 'wire', title: '', dueOn, repeatDays: null }, all, moment),
    );
  }
  const rows = gardenOverviews(world.collection, new Map(), world.rows('todos'), world.today);
  expect(
    rows.map(({ name, trees, openTodos, dueTodos }) => [name, trees.length, openTodos, dueTodos]),
  ).toEqual([
    ['All My Bonsai', 2, 4, 2],
    ['Bench', 1, 2, 1],
    ['Unassigned', 1, 2, 1],
  ]);
});

test('a garden moves even when two devices gave gardens one index', () => {
  const world = new World();
  for (const name of ['A', 'B', 'C']) world.addGarden(name);
  world.apply(world.rows('gardens').map((garden) => update('gardens', garden, { sortIndex: 0 })));
  world.act(({ gardens }) => shiftGarden(world.rows('gardens')[2]!, -1, gardens));
  expect(names(orderedGardens(world.collection.gardens))).toEqual(['A', 'C', 'B']);
});

test('trees go back to where they were, no garden included, and one that never moved stays', () => {
  const world = new World();
  const [bench, greenhouse] = [world.addGarden('Bench'), world.addGarden('Greenhouse')];
  const ids = [bench, null, greenhouse].map((gardenId) => world.addTree('Tree', { gardenId }));
  world.act((all, moment) => moveTrees(ids, greenhouse, all, moment));
  world.act((all, moment) => moveTrees(ids, greenhouse, all, moment));
  world.act((all, moment) =>
    changeTrees(wayBack(world.rows('bonsai'), all.gardens).edits, all, moment),
  );
  expect(ids.map((id) => world.tree(id).gardenId)).toEqual([bench, null, greenhouse]);
});

test('suggestions follow what is typed, once each', () => {
  expect(suggestionsFor('ac', ['Acer', 'Pinus', 'Acer', 'Ácacia'])).toEqual(['Acer', 'Ácacia']);
});

test('a garden’s picture does not depend on the order in which its trees were read', () => {
  const world = new World();
  const ids = ['Ash', 'Elm', 'Fir'].map((name) => world.addTree(name));
  for (const id of ids.slice(1)) {
    world.act((_, moment) => addPhotos(world.tree(id), [world.picture()], moment));
  }
  const summaries = new Map(
    world.rows('photos').map((cover) => [cover.bonsaiId, { records: {}, cover }]),
  );
  const { collection } = world;
  for (const trees of [collection.trees, new Map([...collection.trees].reverse())]) {
    const [all] = gardenOverviews({ ...collection, trees }, summaries, [], world.today);
    expect(all?.cover?.bonsaiId).toBe(ids[1]);
  }
});
