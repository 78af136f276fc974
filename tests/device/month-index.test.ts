import {
  addDays,
  batchKey,
  create,
  historyRows,
  isRoutineWatering,
  remove,
  update,
  type TreeRecord,
  type Write,
} from '@bonsai/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { MonthsQuery } from '@/services/cache/read-months';
import { seal, unseal } from '@/services/storage/seal';
import { aRecord, aTodo, newId } from '../support/rows';
import { App, Disk } from './app';
import { expectIndexed } from './indexed';
import { dailyWaterings, syncAll, withServer } from './keeper';
import { useSizes } from './sizes';

const newKeeper = withServer();

const day = fc.nat(14).map((step) => addDays('2026-02-10', -4 * step));
const work = fc.record({
  date: day,
  type: fc.constantFrom('water', 'water', 'water', 'water', 'prune'),
  notes: fc.constantFrom('', '', '', '', '', 'Dry', 'Root rot'),
});
const edit = fc.record({ op: fc.constantFrom('add', 'change', 'delete'), at: fc.nat(), work });

test('the index agrees with the chunks, under unsent and crossing edits and syncs of several pages', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(work, fc.subarray([0, 1, 2], { minLength: 1 })), { minLength: 8 }),
      fc.array(edit, { maxLength: 8 }),
      fc.array(edit, { maxLength: 8 }),
      async (batches, elsewhere, unsent) => {
        useSizes({ chunkRows: 3, listedChunks: 2, pageRows: 7 });
        const { phone, trees, treeIds, another } = await newKeeper(3);
        const records = batches.flatMap(([values, owners]) => {
          const shared = { ...values, batchId: owners.length > 1 ? newId() : null };
          return owners.map((at) => aRecord({ ...shared, bonsaiId: treeIds[at]! }));
        });
        const writeOf = ({ op, at, work: values }: (typeof unsent)[0]): Write =>
          ({
            add: create('records', aRecord({ ...values, bonsaiId: treeIds[at % 3]! })),
            change: update('records', records[at % 8]!, values),
            delete: remove('records', records[at % 8]!),
          })[op];
        // An edit of a record that is gone is refused.
        const apply = (app: App, edits: typeof unsent) =>
          app.save(edits.map(writeOf)).catch(() => undefined);
        await phone.save(records.map((row) => create('records', row)));
        await syncAll(phone);
        const tablet = await another();
        await apply(tablet, elsewhere);
        await apply(phone, unsent);
        await expectIndexed(phone);
        await syncAll(tablet, phone, tablet);
        const rows = await expectIndexed(await phone.restart());

        // Counting a month gives what reading it does.
        const some = treeIds.slice(1);
        const query = { treeIds: some, limit: Infinity, mayCount: () => true };
        const { entries, counted = [] } = await tablet.replica.readMonths(query);
        const batchCount = (all: TreeRecord[]) =>
          new Set(all.filter(isRoutineWatering).map(batchKey)).size;
        expect(
          counted.reduce((sum, { count }) => sum + count, batchCount(entries.map((e) => e.record))),
        ).toBe(batchCount(rows.filter(({ bonsaiId }) => some.includes(bonsaiId))));

        await tablet.save([remove('bonsai', trees[0]!)]);
        await syncAll(tablet);
        await expectIndexed(tablet);
      },
    ),
    { numRuns: 12, seed: 1, endOnFailure: true },
  ));

async function withNotes() {
  useSizes({ chunkRows: 3, listedChunks: 2 });
  const keeper = await newKeeper(2);
  const { phone, treeIds } = keeper;
  const note = (bonsaiId: string, date: string) =>
    aRecord({ bonsaiId, date, notes: `Of ${bonsaiId}` });
  const notes = treeIds.flatMap((id) => [note(id, '2025-12-30'), note(id, '2026-05-02')]);
  await phone.save([
    ...notes.map((row) => create('records', row)),
    ...dailyWaterings(treeIds[0]!, 3),
  ]);
  await syncAll(phone);
  return { ...keeper, notes };
}

test('a kill at any write of a sync leaves an index that the next sync completes', async () => {
  const { phone, another, notes, trees } = await withNotes();
  const tablet = await another();
  await tablet.save([
    update('records', notes[0]!, { date: '2024-03-01' }),
    remove('records', notes[1]!),
    remove('bonsai', trees[1]!),
  ]);
  await syncAll(tablet);
  for (let writes = 0; ; writes++) {
    const app = await new App(new Disk(new Map(phone.disk.values)), phone.api).open();
    app.writesLeft = writes;
    await app.sync().catch(() => undefined);
    const wasKilled = app.killed;
    const next = await app.restart();
    await syncAll(next);
    expect(await expectIndexed(next)).toHaveLength(4);
    const index = next.disk.keys('/months/').map((key) => next.disk.values.get(key));
    expect(index.join()).not.toContain(`Of ${trees[1]!.id}`);
    if (!wasKilled) break;
  }
});

/** An earlier release gives the state a new revision, and knows nothing of the index. */
function leaveIndexBehind(values: Map<string, string>) {
  const key = 'account/cache/state';
  values.set(key, seal({ ...(unseal(values.get(key)!) as object), revision: newId() }));
}

test('a cache with no index, or one that an earlier release wrote to, is indexed offline', async () => {
  const { phone } = await withNotes();
  const values = new Map(phone.disk.values);
  leaveIndexBehind(values);
  for (const key of phone.disk.keys('/months/2026')) values.delete(key);
  for (let writes = 0; ; writes++) {
    const killed = new App(new Disk(new Map(values)), phone.api);
    killed.writesLeft = writes;
    await killed.open().catch(() => undefined);
    const wasKilled = killed.killed;
    const next = await killed.restart();
    expect(await expectIndexed(next)).toHaveLength(7);
    if (wasKilled) continue;
    expect(next.traffic.characters).toBe(0);
    break;
  }
});

test('the index is made again when an open tab of an earlier release has synced', async () => {
  const { phone, tree } = await withNotes();
  const indexBefore = [...phone.disk.values].filter(([key]) => key.includes('/months/'));
  const earlier = await new App(phone.disk, phone.api).open();
  await earlier.save([create('records', aRecord({ bonsaiId: tree.id, date: '2026-05-03' }))]);
  await syncAll(earlier);
  for (const [key, value] of indexBefore) phone.disk.values.set(key, value);
  leaveIndexBehind(phone.disk.values);
  await phone.hearOtherTabs();
  expect(await expectIndexed(phone)).toHaveLength(8);
});

test('a device with no room for the index opens, says so in a history, and recovers', async () => {
  const { phone, tree, treeIds } = await withNotes();
  const { disk } = phone;
  for (const key of disk.keys('/months/')) disk.values.delete(key);
  leaveIndexBehind(disk.values);
  disk.room = disk.used;
  const full = await phone.restart();
  expect(full.view.trees.size).toBe(2);
  await expect(full.replica.readMonths({ treeIds, limit: 9 })).rejects.toThrow('Free some space');
  disk.room = Infinity;
  await full.save([create('records', aRecord({ bonsaiId: tree.id }))]);
  await syncAll(full);
  expect(await expectIndexed(full)).toHaveLength(8);
});

test('indexing a long history tells how far it is', async () => {
  useSizes({ chunkRows: 1 });
  const { phone, tree } = await newKeeper();
  await phone.save(dailyWaterings(tree.id, 500));
  await syncAll(phone);
  leaveIndexBehind(phone.disk.values);
  const shares: number[] = [];
  await new App(phone.disk, phone.api).replica.open((share) => shares.push(share));
  expect(shares).toEqual([0.4, 0.8]);
});

test('a damaged index is noticed and fetched again', async () => {
  const { phone, treeIds } = await withNotes();
  for (const key of phone.disk.keys('/months/')) {
    const values = new Map(phone.disk.values);
    values.delete(key);
    const app = await new App(new Disk(values), phone.api).open();
    await expect(app.replica.readMonths({ treeIds, limit: 99 }), key).rejects.toThrow('damaged');
    await syncAll(app);
    expect(await expectIndexed(app)).toHaveLength(7);
  }
});

test('a done to-do is found by its title, until it is deleted', async () => {
  const { phone, tree, treeIds } = await newKeeper();
  const done = (title: string) => aTodo({ bonsaiId: tree.id, status: 'done', title });
  const todos = [done('Check the graft'), done('')];
  const titles = async () =>
    (await phone.replica.readMonths({ table: 'todos', treeIds, limit: 9 })).entries.map(
      ({ record }) => record.notes,
    );
  await phone.save(todos.map((todo) => create('todos', todo)));
  expect(await titles()).toEqual(['Check the graft']);
  await syncAll(phone);
  expect(await titles()).toEqual(['Check the graft']);
  await phone.save([remove('todos', todos[0]!)]);
  expect(await titles()).toEqual([]);
});

describe('what a read costs', () => {
  /** Every tree is watered on each day, with a note on each tenth. */
  async function collection(treeCount: number, days: number, noteEvery = 10) {
    const { phone, treeIds } = await newKeeper(treeCount);
    const rounds = Array.from({ length: days }, (_, ago) => {
      const notes = (ago + 1) % noteEvery ? '' : 'Root rot';
      const shared = { date: addDays('2026-06-01', -ago), batchId: newId(), notes };
      return treeIds.map((bonsaiId) => create('records', aRecord({ ...shared, bonsaiId })));
    });
    await phone.save(rounds.flat());
    await syncAll(phone);
    return async (query: Partial<MonthsQuery>) => {
      const { replica, traffic, disk } = await phone.restart();
      traffic.read.length = 0;
      const page = await replica.readMonths({ treeIds, limit: 12, mayCount: () => true, ...query });
      const bytes = traffic.read.reduce((sum, key) => sum + disk.values.get(key)!.length, 0);
      return { page, bytes, keys: traffic.read };
    };
  }

  test('a history or a month hardly grows with ten times the years or the trees', async () => {
    const reads = [await collection(2, 365), await collection(2, 3650), await collection(20, 365)];
    for (const lastMonth of [undefined, '2026-02']) {
      const [usual, long, large] = await Promise.all(
        reads.map((read) => read({ lastMonth, limit: 3 })),
      );
      expect(usual!.page.entries.length).toBeGreaterThan(27);
      expect(long!.bytes / usual!.bytes).toBeLessThan(1.05);
      expect(large!.bytes / usual!.bytes).toBeLessThan(1.2);
    }
    const { page, keys } = await reads[1]!({ parts: ['text'], limit: Infinity });
    expect(page.entries).toHaveLength(365);
    expect(keys.filter((key) => !/months\/(\d+|years|tree-ids|.*\/text)$/.test(key))).toEqual([]);
  });

  test('ten years of watering are counted, and one month of them is read', async () => {
    const { page, keys } = await (await collection(1, 3650, Infinity))({});
    expect(historyRows(page, { unfolded: [] })).toMatchObject([
      { kind: 'work', day: '2026-06-01' },
      { kind: 'run', count: 3649, first: addDays('2026-06-01', -3649), day: '2026-05-31' },
    ]);
    expect(keys.filter((key) => /\/trees\/|routine/.test(key))).toHaveLength(1);
  });
});
