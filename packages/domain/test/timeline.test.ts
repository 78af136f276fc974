import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  addKind,
  addSubstrate,
  changeSettings,
  changeTrees,
  correctEntry,
  create,
  deleteEntries,
  editRecords,
  editSubstrate,
  findProperty,
  forgetPoint,
  growthOf,
  isChangeEntry,
  isHardPruning,
  newRecord,
  PROPERTIES,
  propertyFormSchema,
  propertyTexts,
  recordGroup,
  recordWork,
  renameGarden,
  restoreOldValue,
  showChange,
  shownChanges,
  timelineOf,
  treeValues,
  update,
  yearTicks,
  type TreeValues,
} from '../src';
import { World } from './world';

const formats = { units: 'cm' as const, number: String, day: String };

/** One tree, added on a day of the test's choosing. Today is then 20 June 2026. */
function keeperOf(values: TreeValues, addedOn?: string) {
  const world = new World();
  const { today } = world;
  world.today = addedOn ?? today;
  const id = world.addTree('Ash', values);
  world.today = today;
  const shown = () => {
    const changes = shownChanges(world.history(), world.collection);
    const entries = world.history().filter(isChangeEntry).reverse();
    return entries.map((entry) => ({ ...entry, change: changes.get(entry.id)! }));
  };
  const entry = (to: string) =>
    world
      .history()
      .filter(isChangeEntry)
      .find(({ change }) => change.to === to)!;
  const writesFor = (entered: TreeValues, day = today) =>
    changeTrees([{ treeId: id, values: entered }], world.collection, world.moment, { day });
  const timeline = (key = 'heightCm') =>
    timelineOf(world.tree(id), key, world.history(), world.collection);
  return {
    world,
    id,
    shown,
    entry,
    writesFor,
    timeline,
    tree: () => world.tree(id),
    put: (entered: TreeValues, day?: string) => world.apply(writesFor(entered, day)),
    remove: (to: string) => world.apply(deleteEntries([entry(to)], [])),
    redate: (to: string, day: string) => world.act((all) => correctEntry(entry(to), { day }, all)),
    log: () => shown().map(({ change }) => showChange(change, formats)),
    chart: () =>
      growthOf(
        findProperty('heightCm')!,
        timeline(),
        world.tree(id).propertyDays.heightCm,
        'cm',
      ).map(({ value }) => value),
  };
}

const pot = (potLengthCm: number, potWidthCm: number, potDepthCm: number) => ({
  potLengthCm,
  potWidthCm,
  potDepthCm,
});

test('an old notebook and an old repot leave the present alone', () => {
  const { world, id, put, tree, log, chart } = keeperOf({ heightCm: 52, ...pot(35, 25, 8) });
  put({ heightCm: 45 }, '2021-05-01');
  put({ heightCm: 38 }, '2016-05-01');
  const repot = { type: 'repot', date: '2018-03-01', potting: pot(20, 15, 5) } as const;
  world.act((all, moment) => recordWork([id], repot, all, moment));
  expect(tree()).toMatchObject({ heightCm: 52, ...pot(35, 25, 8) });
  expect(log()).toEqual(['height 38 cm', 'pot size 20 × 15 × 5 cm', 'height 38 → 45 cm']);
  expect(chart()).toEqual([38, 45, 52]);
});

test('a value put between two others becomes the old value of the next', () => {
  const { put, log } = keeperOf({ heightCm: 30 }, '2024-06-20');
  put({ heightCm: 32 });
  put({ heightCm: 31 }, '2025-06-01');
  expect(log()).toEqual(['height 30 → 31 cm', 'height 31 → 32 cm']);
});

test('a slip that was restored and deleted leaves no trace', () => {
  const { world, put, shown, remove, chart, log } = keeperOf({ heightCm: 30 });
  put({ heightCm: 320 });
  world.act((all, moment) => restoreOldValue(shown()[0]!, all, moment));
  expect(log()).toEqual(['height 30 → 320 cm', 'height 320 → 30 cm']);
  remove('320');
  expect(chart()).toEqual([30, 30]);
  expect(world.history().map(({ change }) => [change?.from, change?.to])).toEqual([['30', '30']]);
});

test('deleting the newest entry puts back the value before it, and Undo brings it again', () => {
  const { world, put, remove, tree, chart } = keeperOf({ heightCm: 30 });
  put({ heightCm: 32 });
  put({ heightCm: 340 });
  const undo = remove('340');
  expect([tree().heightCm, chart()]).toEqual([32, [30, 32]]);
  world.apply(undo);
  expect([tree().heightCm, chart()]).toEqual([340, [30, 32, 340]]);
});

test('redating today’s repot to before last year’s gives the tree last year’s pot', () => {
  const { world, id, tree, log } = keeperOf({}, '2020-01-01');
  const repot = (date: string, potting: TreeValues) =>
    world.act((all, moment) => recordWork([id], { type: 'repot', date, potting }, all, moment));
  repot('2025-03-01', pot(30, 20, 8));
  repot(world.today, pot(20, 15, 5));
  const group = recordGroup([world.history()[0]!], [], world.history());
  world.act((all, moment) =>
    editRecords(group, { type: 'repot', date: '2024-03-01' }, false, all, moment),
  );
  expect(tree()).toMatchObject(pot(30, 20, 8));
  expect(log()).toEqual(['pot size 20 × 15 × 5 cm', 'pot size 20 × 15 × 5 → 30 × 20 × 8 cm']);
});

test('the later day stands whichever arrives last, and within a day the later arrival', () => {
  const { world, writesFor, tree, chart } = keeperOf({ heightCm: 30 }, '2025-01-01');
  const [early, late, sameDay] = [
    writesFor({ heightCm: 31 }, '2026-01-05'),
    writesFor({ heightCm: 34 }, '2026-01-30'),
    writesFor({ heightCm: 33 }, '2026-01-30'),
  ];
  for (const writes of [sameDay, late, early]) world.apply(writes);
  expect([tree().heightCm, chart()]).toEqual([34, [30, 31, 33, 34]]);
});

/** Opens the edit form, types over some fields, and gives what it would save. */
function typed(values: TreeValues, texts: object, typedIn: string[] = []) {
  const opened = propertyTexts(PROPERTIES, values, formats);
  const reader = { units: formats.units, today: '2026-06-20' };
  return v.parse(propertyFormSchema(PROPERTIES, opened, reader, new Set(typedIn)), {
    ...opened,
    ...texts,
  });
}

test('of two phones’ pots, one stands whole', () => {
  const { world, writesFor, tree } = keeperOf(pot(30, 20, 10));
  const first = writesFor(typed(treeValues(tree()), { potLengthCm: '45' }));
  const second = writesFor(typed(treeValues(tree()), { potWidthCm: '25' }));
  world.apply(first);
  world.apply(second);
  expect(tree()).toMatchObject(pot(30, 25, 10));
});

test('a past edit logs what was typed in, a pot whole, and nothing else', () => {
  const { put, tree, log } = keeperOf(
    { heightCm: 30, species: 'Ulmus', ...pot(20, 15, 5) },
    '2020-01-01',
  );
  put(pot(40, 30, 8));
  put(
    typed(treeValues(tree()), { potLengthCm: '35', potWidthCm: '25' }, ['heightCm']),
    '2025-05-01',
  );
  expect(log().sort()).toEqual([
    'height 30 cm',
    'pot size 20 × 15 × 5 → 35 × 25 × 8 cm',
    'pot size 35 × 25 × 8 → 40 × 30 × 8 cm',
  ]);
});

test('the shown inches are no change, and confirm the value as of today', () => {
  const { world, put, tree, log } = keeperOf({ heightCm: 30, ...pot(30, 20, 10) }, '2020-01-01');
  world.act(() => changeSettings({ units: 'in' }));
  put({ heightCm: 29.9974, potLengthCm: 29.9974 });
  expect([tree().heightCm, tree().potLengthCm, log()]).toEqual([30, 30, []]);
  put({ heightCm: 25 }, '2024-01-01');
  expect(tree().heightCm).toBe(30);
});

test('Restore finds a renamed garden and a renamed mix, and no other of a like name', () => {
  const { world, put, shown, tree } = keeperOf({});
  const gardenId = world.addGarden('North');
  const components = [{ type: 'lava', parts: 1 }];
  for (const name of ['Oak', 'Oak (copy)'])
    world.act((_, moment) => addSubstrate({ name, components }, moment));
  const copy = world.rows('substrates')[1]!;
  put({ gardenId, substrateId: copy.id });
  put({ gardenId: null, substrateId: null });
  world.act(() => renameGarden(world.rows('gardens')[0]!, 'Shade'));
  world.act(() => editSubstrate(copy, { name: 'Beech', components }));
  for (const entry of shown().slice(2))
    world.act((all, moment) => restoreOldValue(entry, all, moment));
  expect(tree()).toMatchObject({ gardenId, substrateId: copy.id });

  const change = { field: 'substrate', from: 'Oak (copy) (lava 1)', to: '' };
  const withoutId = { ...shown()[0]!, change };
  expect(() => restoreOldValue(withoutId, world.collection, world.moment)).toThrow(
    'no longer there',
  );
});

test('a change with logging off stays as a point, and can be deleted once it is past', () => {
  const { world, put, tree, timeline, chart, log } = keeperOf({ heightCm: 30 }, '2020-01-01');
  world.act(() => changeSettings({ logPropertyChanges: false }));
  put({ heightCm: 350 }, '2025-01-01');
  expect(put({ heightCm: 33 }, '2022-01-01')).toEqual([]);
  world.act(() => changeSettings({ logPropertyChanges: true }));
  put({ heightCm: 33 }, '2022-01-01');
  put({ heightCm: 40 });
  expect([chart(), log()]).toEqual([
    [33, 350, 40],
    ['height 33 cm', 'height 350 → 40 cm'],
  ]);
  const undo = world.apply(forgetPoint(tree(), timeline()[1]!, timeline()));
  expect([chart(), log()]).toEqual([
    [33, 40],
    ['height 33 cm', 'height 33 → 40 cm'],
  ]);
  world.apply(undo);
  expect(chart()).toEqual([33, 350, 40]);
});

test('a wrong clock’s day holds back an old value, but no edit of today', () => {
  const { world, id, put, writesFor, tree, chart } = keeperOf({ heightCm: 30 }, '2020-01-01');
  const unaware = changeTrees([{ treeId: id, values: { heightCm: 41 } }], world.collection, {
    ...world.moment,
    now: `${world.today}T11:00:00.000Z`,
  });
  const old = writesFor({ heightCm: 35 }, '2024-01-01');
  put({ heightCm: 40 }, '2031-01-01');
  world.apply(
    old.map((write) =>
      write.op === 'update' ? { ...write, set: { heightCm: 35 } } : write,
    ) as typeof old,
  );
  expect(tree().heightCm).toBe(40);
  world.apply(unaware);
  expect(tree().heightCm).toBe(41);
  // Tomorrow has begun somewhere, so only the device can tell that it is wrong.
  put({ heightCm: 42 }, '2026-06-21');
  put({ heightCm: 43 });
  expect([tree().heightCm, chart()]).toEqual([43, [30, 35, 41, 43]]);
});

test('redating and deleting garden entries carries the tree’s former places along', () => {
  const { world, put, redate, remove, tree } = keeperOf({}, '2020-01-01');
  const [a, b, c] = ['A', 'B', 'C'].map((name) => world.addGarden(name)) as [
    string,
    string,
    string,
  ];
  const names = world.collection.gardens;
  const stays = () =>
    [
      ...tree().moves.flatMap(({ gardenId, day }) => [
        names.get(gardenId ?? '')?.name ?? '–',
        day.slice(0, 4),
      ]),
      names.get(tree().gardenId ?? '')?.name,
    ].join(' ');
  put({ gardenId: a }, '2021-01-01');
  put({ gardenId: c }, '2025-01-01');
  put({ gardenId: b }, '2023-01-01');
  expect(stays()).toBe('– 2021 A 2023 B 2025 C');
  const undo = redate('C', '2022-01-01');
  expect(stays()).toBe('– 2021 A 2022 C 2023 B');
  world.apply(undo);
  expect(stays()).toBe('– 2021 A 2023 B 2025 C');
  const undoDelete = remove('B');
  expect(stays()).toBe('– 2021 A 2025 C');
  world.apply(undoDelete);
  expect(stays()).toBe('– 2021 A 2023 B 2025 C');
  remove('C');
  expect(stays()).toBe('– 2021 A 2023 B');
});

describe('a log that the first release stored', () => {
  /** 30 → 32, then 35 with logging off, then 35 → 40 → 400. */
  function released() {
    const keeper = keeperOf({ heightCm: 30 }, '1970-01-01');
    const { world, id: bonsaiId } = keeper;
    for (const [date, from, to] of [
      ['2021-01-01', '30', '32'],
      ['2023-01-01', '35', '40'],
      ['2024-01-01', '40', '400'],
    ] as const) {
      const change = { field: 'heightCm', from, to };
      const entry = newRecord({ bonsaiId, type: 'propertyChange', date, change }, world.moment);
      const set = { heightCm: Number(to), updatedAt: entry.createdAt };
      world.apply([
        create('records', entry),
        { ...update('bonsai', keeper.tree(), set), asOf: date },
      ]);
    }
    return keeper;
  }

  test('reads as it was stored, and takes new values between its entries', () => {
    const { log, chart, put } = released();
    expect(log()).toEqual(['height 30 → 32 cm', 'height 35 → 40 cm', 'height 40 → 400 cm']);
    put({ heightCm: 31 }, '2020-01-01');
    expect(log().slice(0, 3)).toEqual([
      'height 30 → 31 cm',
      'height 31 → 32 cm',
      'height 35 → 40 cm',
    ]);
    expect(chart()).toEqual([30, 31, 32, 40, 400]);
  });

  test('gives back each old value as its entries are deleted', () => {
    const { remove, tree, log } = released();
    remove('400');
    expect([tree().heightCm, log()]).toEqual([40, ['height 30 → 32 cm', 'height 35 → 40 cm']]);
    remove('40');
    expect(tree().heightCm).toBe(35);
  });

  test('follows an entry that is redated', () => {
    const { redate, tree, log } = released();
    redate('400', '2022-01-01');
    expect([tree().heightCm, log()]).toEqual([
      40,
      ['height 30 → 32 cm', 'height 32 → 400 cm', 'height 400 → 40 cm'],
    ]);
  });
});

test('a chart marks round years, and never more than fit', () => {
  expect(yearTicks('2016-05-01', '2019-01-01', 5)).toEqual([
    '2017-01-01',
    '2018-01-01',
    '2019-01-01',
  ]);
  expect(yearTicks('1998-05-01', '2026-06-20', 5)).toEqual([
    '2000-01-01',
    '2010-01-01',
    '2020-01-01',
  ]);
  expect(yearTicks('2026-02-01', '2026-06-20', 5)).toEqual([]);
});

test('a pruning is hard by its extent or by the name of its kind', () => {
  const { world, id } = keeperOf({});
  const plan = { name: 'Hard cutback', type: 'prune', icon: 'prune' } as const;
  world.act((all, moment) => addKind(plan, all, moment));
  const [kindId] = world.collection.kinds.keys();
  for (const [notes, work] of Object.entries({
    plain: {},
    light: { details: { extent: 'Hardly any' } },
    hard: { details: { extent: 'very hard' } },
    own: { kindId: kindId! },
  })) {
    const pruning = { type: 'prune', date: world.today, notes, ...work } as const;
    world.act((all, moment) => recordWork([id], pruning, all, moment));
  }
  const hard = world.history().filter((record) => isHardPruning(record, world.collection.kinds));
  expect(hard.map(({ notes }) => notes).sort()).toEqual(['hard', 'own']);
});
