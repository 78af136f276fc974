import { changeTrees, create, remove, update, type TreeRecord, type Write } from '@bonsai/domain';
import { expect, test, vi } from 'vitest';
import { Unreachable } from '@/services/api/api';
import { CacheDamaged } from '@/services/cache/damage';
import { Overlay } from '@/services/outbox/overlay';
import { aRecord, aTodo } from '../support/rows';
import { App, Disk } from './app';
import { backUp } from './backups';
import { expectIndexed } from './indexed';
import { dailyWaterings, syncAll, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy, snapshotOf, type Snapshot } from './snapshot';

const newKeeper = withServer();

/** An account with a round a day, oldest first, and a device that has yet to fetch it. */
async function beforeFirstSync(days: number) {
  const keeper = await newKeeper(4);
  const ofTrees = keeper.treeIds.map((id) => dailyWaterings(id, days).reverse());
  await keeper.phone.save(ofTrees[0]!.flatMap((_, day) => ofTrees.map((writes) => writes[day]!)));
  await syncAll(keeper.phone);
  return { ...keeper, tablet: await new App(new Disk(), keeper.phone.api).open() };
}

test('a first sync shows the trees after one page, and writes little more than it keeps', async () => {
  const { tablet, agreed } = await beforeFirstSync(500);
  useSizes({ pageRows: 80 });
  const shares: number[] = [];
  tablet.replica.view.subscribe(({ trees, progress }) => trees.size && shares.push(progress ?? 1));

  await syncAll(tablet);
  expect(shares[0]).toBeLessThan(0.05);
  expect(tablet.traffic.characters).toBeLessThan(1.3 * tablet.disk.used);
  await agreed(tablet);
  await expectIndexed(tablet);
});

test('a watering’s sync writes no more after ten times the years', async () => {
  const written: number[] = [];
  for (const days of [640, 6400]) {
    const { phone, tree, agreed } = await newKeeper();
    await phone.save(dailyWaterings(tree.id, days + 10));
    await syncAll(phone);
    const restarted = await phone.restart();
    await restarted.save([create('records', aRecord({ bonsaiId: tree.id, date: '2026-06-02' }))]);
    await syncAll(restarted);
    written.push(restarted.traffic.characters);
    await agreed(restarted);
  }
  expect(written[1]).toBeLessThan(1.1 * written[0]!);
});

test('the pages that came before a break are kept', async () => {
  const { tablet, agreed } = await beforeFirstSync(20);
  useSizes({ pageRows: 10 });
  const { sync } = tablet.api;
  let pages = 0;
  vi.spyOn(tablet.api, 'sync').mockImplementation((query) =>
    ++pages === 4 ? Promise.reject(new Unreachable()) : sync(query),
  );

  expect(await tablet.sync()).toEqual({ kind: 'offline' });
  expect([pages, tablet.replica.cache.state.fetched]).toEqual([4, 29]);
  await agreed(tablet);
});

test('a long queue is not laid over the cache again for each round, and shows once throughout', async () => {
  const { phone, tree, agreed } = await newKeeper();
  for (const write of dailyWaterings(tree.id, 160)) await phone.save([write]);
  const laid = vi.spyOn(Overlay.prototype, 'add');
  await syncAll(phone);
  expect(laid).not.toHaveBeenCalled();

  for (const write of dailyWaterings(tree.id, 110)) await phone.save([write]);
  const { sync } = phone.api;
  const shown = new Set<number>();
  vi.spyOn(phone.api, 'sync').mockImplementation(async (query) => {
    shown
      .add((await expectIndexed(phone)).length)
      .add(await phone.replica.count('records', tree.id));
    return sync(query);
  });
  await agreed(phone);
  expect([...shown]).toEqual([270]);
});

const CORRECTIONS: [string, (record: TreeRecord) => Write, string[]][] = [
  ['deleted', (record) => remove('records', record), []],
  ['redated', (record) => update('records', record, { date: '2026-06-05' }), ['2026-06-05']],
];

test.each(CORRECTIONS)(
  'a record %s while a long queue goes out is counted once',
  async (_, correct, days) => {
    const { phone, tree, agreed } = await newKeeper();
    const record = aRecord({ bonsaiId: tree.id, date: '2026-06-10' });
    for (const write of [create('records', record), ...dailyWaterings(tree.id, 60)])
      await phone.save([write]);
    const { sync } = phone.api;
    const shown: Snapshot[] = [];
    vi.spyOn(phone.api, 'sync')
      .mockImplementationOnce(sync)
      .mockImplementationOnce(async (query) => {
        expect(phone.view.unsent.length).toBeLessThan(60);
        await phone.save([correct(record)]);
        shown.push(await shownBy(phone));
        return sync(query);
      });

    await agreed(phone);
    const { records, summaries } = shown[0]!;
    expect(records.filter(({ id }) => id === record.id).map(({ date }) => date)).toEqual(days);
    expect(summaries).toEqual(snapshotOf(shown[0]!).summaries);
  },
);

test('a restore between two gathered pages loses none of the pages before it', async () => {
  const { stack, phone, tree, another, agreed } = await newKeeper();
  const tablet = await another();
  const goBack = await backUp(stack);
  await phone.save(dailyWaterings(tree.id, 80));
  await syncAll(phone);
  useSizes({ pageRows: 10 });
  const { sync } = tablet.api;
  let pages = 0;
  vi.spyOn(tablet.api, 'sync').mockImplementation(async (query) => {
    if (++pages === 4) await goBack();
    return sync(query);
  });

  expect((await agreed(tablet)).records).toHaveLength(30);
  expect((await agreed(phone, tablet)).records).toHaveLength(80);
});

test('a kill at any write of shortening a tree’s list of chunks does no harm', async () => {
  // The first release lists every chunk one by one.
  useSizes({ chunkRows: 3, listedChunks: Infinity });
  const { phone, tree, another, agreed } = await newKeeper();
  await phone.save(dailyWaterings(tree.id, 20));
  await syncAll(phone);
  const tablet = await another();
  const { records } = await shownBy(phone);
  await phone.save([
    remove('records', records[0]!),
    update('records', records[1]!, { date: '2026-05-01' }),
    ...dailyWaterings(tree.id, 2),
  ]);
  await syncAll(phone);

  for (let writes = 0, killed = true; killed; writes++) {
    useSizes({ chunkRows: 3, listedChunks: 2 });
    const app = await new App(new Disk(new Map(tablet.disk.values)), tablet.api).open();
    app.writesLeft = writes;
    await app.sync();
    ({ killed } = app);
    const restarted = await app.restart();
    expect((await shownBy(restarted)).records.length).toBeGreaterThan(17);
    // The second try gets its rows in other pages.
    useSizes({ chunkRows: 3, listedChunks: 2, pageRows: 1 + (writes % 4), pagesAtOnce: 2 });
    await agreed(restarted);
    await expectIndexed(restarted);
    expect(restarted.disk.keys('/older-')).not.toEqual([]);
  }
});

test('a shortened list that an open tab of the first release adds an old day to is fetched again', async () => {
  useSizes({ chunkRows: 3, listedChunks: 2 });
  const { phone, tree, agreed } = await newKeeper();
  await phone.save(dailyWaterings(tree.id, 20));
  await syncAll(phone);
  // That release does not see the older chunks, so it starts another first one.
  const lists = phone.replica.store.within('cache/trees');
  const [list] = (await lists.get([tree.id])) as [object[]];
  await lists.set([
    [`${tree.id}/99`, []],
    [tree.id, [{ table: 'records', number: 99, from: '', tallies: {} }, ...list]],
  ]);

  const restarted = await phone.restart();
  await expect(shownBy(restarted)).rejects.toThrow(CacheDamaged);
  expect((await agreed(restarted)).records).toHaveLength(20);
});

test('the sync of a save replaces nothing that the screens hold', async () => {
  const { phone, treeIds } = await newKeeper(3);
  await phone.save((view, moment) => [
    ...treeIds.map((bonsaiId) => create('records', aRecord({ bonsaiId }))),
    create('todos', aTodo({ bonsaiId: treeIds[0]! })),
    ...changeTrees([{ treeId: treeIds[1]!, values: { heightCm: 31 } }], view, moment),
  ]);
  const before = new Map(Object.entries(phone.view));
  await syncAll(phone);
  const replaced = Object.entries(phone.view).filter(([name, part]) => part !== before.get(name));
  expect(replaced).toEqual([['unsent', []]]);
});

test('a tree’s to-dos are counted unread, with the unsent changes', async () => {
  const { phone, tree } = await newKeeper();
  const done = () => aTodo({ bonsaiId: tree.id, status: 'done' });
  const stored = [done(), done(), done()];
  await phone.save(stored.map((todo) => create('todos', todo)));
  await syncAll(phone);
  const restarted = await phone.restart();
  expect(await restarted.replica.count('todos', tree.id)).toBe(3);
  expect(restarted.traffic.read.filter((key) => key.includes(`${tree.id}/`))).toEqual([]);

  await restarted.save([
    remove('todos', stored[0]!),
    create('todos', done()),
    create('todos', done()),
  ]);
  expect(await restarted.replica.count('todos', tree.id)).toBe(4);
});
