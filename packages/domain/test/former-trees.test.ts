import { expect, test } from 'vitest';
import {
  completeTodos,
  deleteGarden,
  enterValues,
  gardenOverviews,
  measureTrees,
  planWork,
  recordWork,
  setDeparture,
  treesIn,
} from '../src';
import { World } from './world';

const PLAN = { type: 'wire', title: '', dueOn: '2026-06-01', repeatDays: null } as const;

/** An ash that is kept, and an elm that died on 10 June. Both have a to-do due. */
function scene() {
  const world = new World();
  const gardenId = world.addGarden('Bench');
  const [ash, elm] = [world.addTree('Ash', { gardenId }), world.addTree('Elm', { gardenId })];
  world.act((all, moment) => planWork([ash, elm], PLAN, all, moment));
  const seenAlive = treesIn(gardenId, world.collection);
  const departure = { reason: 'died', day: '2026-06-10', note: 'Frost' } as const;
  const undo = world.act((all, moment) => setDeparture([elm], departure, all, moment));
  const home = () =>
    gardenOverviews(world.collection, new Map(), world.rows('todos'), world.today).map(
      ({ name, trees, dueTodos }) => [name, trees.length, dueTodos],
    );
  const recorded = () => world.rows('records').map(({ bonsaiId }) => world.tree(bonsaiId).name);
  return { world, gardenId, ash, elm, seenAlive, undo, home, recorded };
}

test('a former tree counts only in its own row, and comes back with its to-dos', () => {
  const { world, undo, home } = scene();
  expect(home()).toEqual([
    ['All My Bonsai', 1, 1],
    ['Bench', 1, 1],
    ['Former trees', 1, 0],
  ]);
  world.apply(undo);
  expect(home()).toEqual([
    ['All My Bonsai', 2, 2],
    ['Bench', 2, 2],
  ]);
});

test.each([
  ['2026-06-09', ['Ash', 'Elm']],
  ['2026-06-10', ['Ash']],
  ['2026-06-20', ['Ash']],
])('a batch dated %s covers %s', (date, names) => {
  const { world, ash, elm, recorded } = scene();
  world.act((all, moment) => recordWork([ash, elm], { type: 'water', date }, all, moment));
  expect(recorded()).toEqual(names);
});

test('by itself it takes a record on its last day, and later work and plans are refused', () => {
  const { world, elm, recorded } = scene();
  const note = (date: string) => () =>
    world.act((all, moment) =>
      recordWork([elm], { type: 'note', date, notes: 'Last look' }, all, moment),
    );
  note('2026-06-10')();
  expect(note('2026-06-11')).toThrow('Elm is no longer kept');
  expect(() => world.act((all, moment) => planWork([elm], PLAN, all, moment))).toThrow(
    'no longer kept',
  );
  expect(recorded()).toEqual(['Elm']);
});

test('a measuring round leaves it out, and its own form still corrects it', () => {
  const { world, ash, elm } = scene();
  const edits = (heightCm: number) =>
    [ash, elm].map((treeId) => ({ treeId, values: { heightCm } }));
  const heights = () => [ash, elm].map((id) => world.tree(id).heightCm);
  world.act((all, moment) => measureTrees(edits(41), all, moment, {}));
  expect(heights()).toEqual([41, null]);
  world.act((all, moment) => enterValues(edits(42), all, moment, {}));
  expect(heights()).toEqual([42, 42]);
  const ofDeleted = [{ treeId: 'deleted', values: { heightCm: 1 } }];
  expect(() => enterValues(ofDeleted, world.collection, world.moment, {})).toThrow('deleted');
});

test('an Action on every tree leaves it out', () => {
  const { world, ash, elm, recorded } = scene();
  world.act((all, moment) =>
    completeTodos(world.rows('todos'), all, moment, { alsoOn: [ash, elm] }),
  );
  expect(recorded()).toEqual(['Ash']);
});

test('deleting its garden spares it, even from a device that saw it alive', () => {
  const { world, gardenId, seenAlive, home } = scene();
  world.act(({ gardens }) => deleteGarden(gardens.get(gardenId)!, seenAlive, world.moment));
  expect(home()).toEqual([
    ['All My Bonsai', 0, 0],
    ['Former trees', 1, 0],
  ]);
});
