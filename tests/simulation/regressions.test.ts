import {
  addGarden,
  addTree,
  completeTodos,
  deleteGarden,
  deleteTodos,
  deleteTree,
  editTodos,
  moveTrees,
  planWork,
  recordWork,
  remove,
} from '@bonsai/domain';
import { afterAll, beforeAll, test } from 'vitest';
import { startEmbedded, type Stack } from '../support/stacks';
import type { Action } from './actions';
import type { Step } from './script';
import { play } from './world';

let stack: Stack;
beforeAll(async () => void (stack = await startEmbedded()));
afterAll(() => stack.close());

const plant: Action = (s) => addTree({ name: 'Elm' }, s.moment);
const plan: Action = (s) => planWork(s.treeIds(), { ...s.plan(), repeatDays: 7 }, s.view, s.moment);
const water: Action = (s) =>
  recordWork(s.treeIds(), { type: 'water', date: s.moment.today }, s.view, s.moment);
const action: Action = (s) =>
  completeTodos(s.openTodos, s.view, s.moment, { madeToday: s.records });
const removeTree: Action = (s) => deleteTree(s.one(s.bonsai));
const undo = { name: 'undo', seed: 0 } as const;

/** Each case starts with one tree, which has a record and a weekly to-do. */
const run = (...steps: Step[]) =>
  play(stack, {
    seed: 1,
    sizes: { chunkRows: 1 },
    yearsWrong: [0, 0, 0, 0],
    opening: [plant, water, plan],
    steps,
  });

test('an unsent Action whose record another device has made is counted once', () =>
  run(
    { app: 0, deed: action },
    { app: 0, sync: [] },
    { app: 1, sync: [{ app: 1, meanwhile: action }] },
  ));

test('an Undo reopens no to-do of a tree whose delete is unsent', () =>
  run(
    { app: 0, deed: (s) => editTodos(s.todos, { ...s.plan(), repeatDays: null }) },
    { app: 0, sync: [] },
    { app: 2, sync: [] },
    { app: 2, deed: action },
    { app: 2, sync: [] },
    { app: 3, deed: removeTree },
    { app: 2, deed: undo },
  ));

test('a kill at any key of dropping a tree is no damage', async () => {
  for (let killAfter = 0; killAfter < 16; killAfter++) {
    await run(
      { app: 0, deed: (s) => s.records.map((record) => remove('records', record)) },
      { app: 0, deed: removeTree },
      { app: 0, deed: plant },
      { app: 0, sync: [], mishap: { killAfter } },
    );
  }
});

test('Actions on other days outlive each other and their to-do', () =>
  run(
    { app: 0, deed: action },
    { app: 0, deed: (s) => deleteTodos(s.openTodos) },
    { app: 0, nextDay: true },
    { app: 1, deed: action },
    { app: 1, nextDay: true },
    { app: 1, deed: action },
  ));

test('a kill while a moved tree is rescued from its deleted garden leaves the devices agreed', async () => {
  for (let killAfter = 0; killAfter < 8; killAfter++) {
    await run(
      { app: 0, deed: (s) => addGarden('Bench', s.view.gardens, s.moment) },
      { app: 0, deed: (s) => moveTrees(s.treeIds(), s.one(s.gardens).id, s.view, s.moment) },
      { app: 0, sync: [] },
      { app: 1, sync: [] },
      { app: 1, deed: (s) => moveTrees(s.treeIds(), null, s.view, s.moment) },
      { app: 0, deed: (s) => deleteGarden(s.one(s.gardens), s.bonsai, s.moment) },
      { app: 0, sync: [] },
      { app: 1, sync: [], mishap: { killAfter } },
    );
  }
});
