import { describe, expect, test } from 'vitest';
import {
  addSubstrate,
  changeSettings,
  changeTrees,
  cloneTree,
  deleteEntries,
  deleteWork,
  editRecords,
  entryIdsOf,
  pottingTexts,
  recordGroup,
  recordWork,
  remove,
  setBatchTrees,
  type Some,
  type TreeRecord,
  type Work,
} from '../src';
import { batchesOf, World } from './world';

const pot = (side: number) => ({ potLengthCm: side, potWidthCm: side, potDepthCm: 5 });
const FORMATS = { units: 'cm', number: String, day: String } as const;
const MARCH = { type: 'repot', date: '2026-03-01' } as const;

describe.each([true, false])('with logging %s', (logPropertyChanges) => {
  /** Three trees in 10 cm pots since 2020. The first two went into 20 cm pots and a mix in March. */
  function repotted() {
    const world = new World();
    world.apply(changeSettings({ logPropertyChanges }, world.collection.settings));
    world.today = '2020-01-01';
    const ids = ['Ash', 'Elm', 'Fir'].map((name) => world.addTree(name, pot(10)));
    world.today = '2026-06-20';
    const components = [{ type: 'akadama', parts: 1 }];
    world.act((_, moment) => addSubstrate({ name: 'Mix', components }, moment));
    const mix = world.rows('substrates')[0]!;
    const record = (treeIds: string[], work: Work) =>
      world.act((all, moment) => recordWork(treeIds, work, all, moment));
    record(ids.slice(0, 2), { ...MARCH, potting: { ...pot(20), substrateId: mix.id } });
    const [{ batchId }] = world.history() as Some<TreeRecord>;
    const repots = () => world.rows('records').filter((each) => each.batchId === batchId);
    const group = (records = repots()) =>
      recordGroup(records as Some<TreeRecord>, [], world.history());
    return {
      ...{ world, ids, mix, record, repots, group },
      edit: (work: Work) =>
        world.act((all, moment) => editRecords(group(), work, false, all, moment)),
      /** Each tree's pot, whether it has the mix, and since when it is in that pot. */
      state: () =>
        ids
          .map((id) => world.tree(id))
          .map(
            (tree) =>
              `${tree.potLengthCm}${tree.substrateId ? '+mix' : ''} ${tree.propertyDays.potSize}`,
          ),
      entries: () => world.rows('records').filter(({ change }) => change),
    };
  }
  const BEFORE = '10 2020-01-01';
  const AFTER = '20+mix 2026-03-01';

  test('a repot is one row that says what the trees went into', () => {
    const { world, state, entries } = repotted();
    const [row, ...others] = batchesOf(world.history());
    expect([pottingTexts(row!, FORMATS), others]).toEqual([
      ['20 × 20 × 5 cm', 'Mix (akadama 1)'],
      [],
    ]);
    expect(state()).toEqual([AFTER, AFTER, BEFORE]);
    expect(entries()).toHaveLength(logPropertyChanges ? 4 : 0);
  });

  test('deleting or retyping it takes the pot back, and Undo gives it again', () => {
    const { world, group, edit, state, entries, repots } = repotted();
    const stored = world.history();
    const deleting = () => world.act((all, moment) => deleteWork(group(), all, moment));
    for (const change of [deleting, () => edit({ ...MARCH, type: 'prune' })]) {
      const undo = change();
      expect([state(), entries()]).toEqual([[BEFORE, BEFORE, BEFORE], []]);
      expect(repots().flatMap(({ potting }) => potting)).toEqual([]);
      world.apply(undo);
      expect([state(), world.history()]).toEqual([[AFTER, AFTER, BEFORE], stored]);
    }
  });

  test('redating it moves the pot’s day, and a later pot stands', () => {
    const { world, ids, group, edit, state } = repotted();
    edit({ ...MARCH, date: '2026-02-01' });
    expect(state()[0]).toBe('20+mix 2026-02-01');
    world.act((all, moment) =>
      changeTrees([{ treeId: ids[0]!, values: pot(30) }], all, moment, { day: '2026-05-01' }),
    );
    edit({ ...MARCH, date: '2026-04-01' });
    expect(state().slice(0, 2)).toEqual(['30+mix 2026-05-01', '20+mix 2026-04-01']);
    edit({ ...MARCH, date: '2019-01-01' });
    expect(state().slice(0, 2)).toEqual(['30+mix 2026-05-01', '10+mix 2020-01-01']);
    world.act((all, moment) => deleteWork(group(), all, moment));
    expect(state().slice(0, 2)).toEqual(['30 2026-05-01', BEFORE]);
  });

  test('its pot is corrected for all or for each, and its mix can be taken off', () => {
    const { ids, edit, state, entries, repots } = repotted();
    edit({
      ...MARCH,
      potting: pot(22),
      pots: { [ids[1]!]: { ...pot(24), potDescription: 'Oval' } },
    });
    edit({ ...MARCH, potting: { substrateId: null } });
    expect(state()).toEqual(['22 2026-03-01', '24 2026-03-01', BEFORE]);
    expect(repots().map((record) => pottingTexts([record], FORMATS))).toEqual([
      ['22 × 22 × 5 cm'],
      ['24 × 24 × 5 cm', 'Oval'],
    ]);
    expect(entryIdsOf(repots())).toEqual(new Set(entries().map(({ id }) => id)));
  });

  test('a dropped tree gets its old pot back, and an added one the new', () => {
    const { world, ids, group, state } = repotted();
    const cover = (treeIds: string[]) =>
      world.act((all, moment) => setBatchTrees(group(), treeIds, all, moment, world.history()));
    cover(ids.slice(1));
    expect(state()).toEqual([BEFORE, AFTER, AFTER]);
    cover(ids.slice(0, 2));
    expect(state()).toEqual([AFTER, AFTER, BEFORE]);
  });

  test('going back into the same pot is said too, and a deleted mix keeps its name', () => {
    const { world, ids, mix, record, edit, repots } = repotted();
    record([ids[2]!], { type: 'repot', date: world.today, potting: pot(10) });
    expect(pottingTexts(world.history().slice(0, 1), FORMATS)).toEqual(['10 × 10 × 5 cm']);
    world.apply([remove('substrates', mix)]);
    edit({ ...MARCH, date: '2026-03-02' });
    expect(pottingTexts(repots(), FORMATS)).toContain('Mix (akadama 1)');
  });

  test.runIf(logPropertyChanges)(
    'deleting one of its entries takes that value off the repot',
    () => {
      const { world, state, entries, repots } = repotted();
      const mixes = entries().filter(({ change }) => change?.field === 'substrate');
      world.apply(deleteEntries(mixes, world.history()));
      expect([state()[0], pottingTexts(repots(), FORMATS)]).toEqual([
        '20 2026-03-01',
        ['20 × 20 × 5 cm'],
      ]);
    },
  );

  test('a clone’s repot names the clone’s own entries', () => {
    const { world, ids } = repotted();
    const of = (treeId: string) => world.history().filter(({ bonsaiId }) => bonsaiId === treeId);
    const belongings = { records: of(ids[0]!), photos: [], todos: [] };
    const writes = cloneTree(world.tree(ids[0]!), 'Copy', belongings, world.moment);
    world.apply(writes);
    const copied = of(writes[0].row.id);
    expect(batchesOf(copied).map((row) => pottingTexts(row, FORMATS).length)).toEqual([2]);
  });
});
