import { expect, test } from 'vitest';
import {
  changeSettings,
  cloneTree,
  deleteGarden,
  historyRows,
  moveTrees,
  passagesOf,
  recordWork,
  setDeparture,
  treesEverIn,
  update,
  wayBack,
  workDoneIn,
  type WorkType,
} from '../src';
import { entriesOf, World } from './world';

/** An olive that is added to a bench on 1 May. */
function scene() {
  const world = new World();
  world.today = '2026-05-01';
  const [bench, greenhouse, porch] = ['Bench', 'Greenhouse', 'Porch'].map((name) =>
    world.addGarden(name),
  ) as [string, string, string];
  const olive = world.addTree('Olive', { gardenId: bench });
  return {
    world,
    bench,
    greenhouse,
    porch,
    olive,
    move(day: string, gardenId: string | null) {
      world.today = day;
      return world.act((all, moment) => moveTrees([olive], gardenId, all, moment));
    },
    /** A move that is written up late, or that another device sends late. */
    moveAsOf: (asOf: string, gardenId: string) =>
      world.act((_, { now }) => [
        { ...update('bonsai', world.tree(olive), { gardenId, updatedAt: now }), asOf },
      ]),
    record: (type: WorkType, date: string) =>
      world.act((all, moment) => recordWork([olive], { type, date }, all, moment)),
    history(gardenId: string) {
      const { trees } = world.collection;
      const scope = workDoneIn(gardenId, trees);
      const records = world.history().filter((record) => scope?.holds(record) ?? true);
      const passages = passagesOf(gardenId, treesEverIn(gardenId, trees));
      return historyRows({ entries: entriesOf(records) }, { gardenId, passages }).map(
        (row) => `${row.day.slice(5)} ${row.kind === 'work' ? row.records[0].type : row.kind}`,
      );
    },
  };
}

test.each([true, false])('work stays where it was done, with logging %s', (logPropertyChanges) => {
  const { world, bench, greenhouse, move, record, history } = scene();
  world.apply(changeSettings({ logPropertyChanges }));
  record('prune', '2026-11-01');
  move('2026-11-01', greenhouse);
  record('water', '2026-11-01');
  move('2027-04-01', bench);
  record('fertilise', '2026-07-01');
  record('pest', '2026-12-24');
  expect(history(greenhouse)).toEqual(['04-01 left', '12-24 pest', '11-01 water', '11-01 arrived']);
  expect(history(bench)).toEqual(['04-01 arrived', '11-01 left', '11-01 prune', '07-01 fertilise']);
});

test('Undo takes a move out, Redo puts it back, and moving back by hand is a second move', () => {
  const { world, bench, greenhouse, porch, olive, move } = scene();
  move('2026-06-01', porch);
  const before = world.tree(olive).moves;
  const undo = move('2026-06-01', greenhouse);
  const after = world.tree(olive).moves;
  const redo = world.apply(undo);
  expect(world.tree(olive)).toMatchObject({ gardenId: porch, moves: before });
  world.apply(redo);
  expect(world.tree(olive)).toMatchObject({ gardenId: greenhouse, moves: after });
  move('2026-06-01', porch);
  expect(world.tree(olive).moves.map(({ gardenId }) => gardenId)).toEqual([
    bench,
    porch,
    greenhouse,
  ]);
});

test('a move that is written up after a later one becomes a past stay, and has Undo', () => {
  const { world, bench, greenhouse, porch, olive, move, moveAsOf, record, history } = scene();
  move('2026-11-01', greenhouse);
  record('water', '2026-10-15');
  const before = world.tree(olive).moves;
  const undo = moveAsOf('2026-10-01', porch);
  expect(world.tree(olive).gardenId).toBe(greenhouse);
  expect(history(porch)).toEqual(['11-01 left', '10-15 water', '10-01 arrived']);
  expect(history(bench)).toEqual(['10-01 left']);
  world.apply(undo);
  expect(world.tree(olive).moves).toEqual(before);
});

test('a stay from before the tree was added ends on the day that it was added', () => {
  const { porch, moveAsOf, history } = scene();
  moveAsOf('2026-01-01', porch);
  expect(history(porch)).toEqual(['05-01 left', '01-01 arrived']);
});

test('a write that names no day is a move, and so is deleting the garden', () => {
  const { world, bench, porch, olive, history } = scene();
  world.today = '2026-08-01';
  world.apply([update('bonsai', world.tree(olive), { gardenId: porch })]);
  world.today = '2026-09-01';
  world.act(({ gardens }, moment) => deleteGarden(gardens.get(porch)!, [], moment));
  expect(history(bench)).toEqual(['08-01 left']);
  expect(history('unassigned')).toEqual(['09-01 arrived']);
});

test('a garden that is deleted offline is left on the keeper’s day, between that day’s work', () => {
  const { world, bench, record, history } = scene();
  world.today = '2026-06-14';
  record('prune', '2026-06-14');
  const deletion = deleteGarden(world.collection.gardens.get(bench)!, [], world.moment);
  record('water', '2026-06-14');
  world.today = '2026-06-17';
  world.apply(deletion);
  expect(history('unassigned')).toEqual(['06-14 water', '06-14 arrived']);
});

test('a tree that came to a garden after it was deleted elsewhere leaves no earlier than it came', () => {
  const { world, bench, porch, move, history } = scene();
  const deletion = deleteGarden(world.collection.gardens.get(porch)!, [], world.moment);
  move('2026-06-14', porch);
  world.apply(deletion);
  expect(history(bench)).toEqual(['06-14 left']);
  expect(history('unassigned')).toEqual(['06-14 arrived']);
});

test('a tree dies where it stood that day, and arrives nowhere afterwards', () => {
  const { world, bench, porch, olive, move, history } = scene();
  move('2026-11-15', porch);
  const departure = { reason: 'died', day: '2026-11-01', note: '' } as const;
  world.act((all, moment) => setDeparture([olive], departure, all, moment));
  expect(history(porch)).toEqual([]);
  world.act(({ gardens }, moment) => deleteGarden(gardens.get(porch)!, [], moment));
  expect(history('unassigned')).toEqual([]);
  expect(history(bench)).toEqual(['11-01 died']);
});

test('a former tree stays in its garden’s past', () => {
  const { world, bench, porch, olive, record, history } = scene();
  record('water', '2026-05-01');
  const departure = { reason: 'died', day: '2026-05-01', note: '' } as const;
  world.act((all, moment) => setDeparture([olive], departure, all, moment));
  for (const id of [bench, 'all', 'former'])
    expect(history(id)).toEqual(['05-01 died', '05-01 water']);
  expect(history(porch)).toEqual([]);
});

test('a clone has former places only with its records, and never a way back', () => {
  const { world, greenhouse, olive, move } = scene();
  move('2026-11-01', greenhouse);
  const clones = [world.history(), []].map((records) => {
    const writes = cloneTree(
      world.tree(olive),
      'Copy',
      { records, photos: [], todos: [] },
      world.moment,
    );
    world.apply(writes);
    return world.tree(writes[0].row.id);
  });
  expect(clones.map(({ moves }) => moves)).toEqual([world.tree(olive).moves, []]);
  expect(wayBack(clones, world.collection.gardens)).toEqual({
    edits: [],
    stranded: [],
    unmoved: clones,
  });
});

test('a read of a garden skips the days on which a tree stood elsewhere', () => {
  const { world, bench, greenhouse, olive, move } = scene();
  move('2026-11-01', greenhouse);
  move('2027-04-01', bench);
  const scope = workDoneIn(greenhouse, world.collection.trees);
  expect(scope?.lastDayWithin(olive, '2027-03-01', '2027-05-01')).toBe('2027-04-01');
  expect(scope?.lastDayWithin(olive, '2027-04-02', '2027-09-01')).toBeUndefined();
  expect(scope?.lastDayWithin(olive, '', '2026-10-31')).toBeUndefined();
});
