import { create, type Write } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { MIGRATIONS } from '@/services/migrations';
import { migrate } from '@/services/migrations/migrate';
import type { MigrationStep } from '@/services/migrations/step';
import { StorageFailed } from '@/services/storage/storage';
import { aRecord } from '../support/rows';
import { App, Disk } from './app';
import { dailyWaterings, syncAll, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy } from './snapshot';

const newKeeper = withServer();
const FORMAT_KEY = 'account/format';

/** Applied twice, it would show. */
const marking = (mark: string): MigrationStep => ({
  outboxEntry: (batch) => ({ ...batch, label: batch.label + mark }),
  cachedRows: {
    bonsai: (tree) => ({ ...tree, name: `${tree.name}${mark}` }),
    records: (record) => ({ ...record, notes: `${record.notes ?? ''}${mark}` }),
  },
});
const LATER = [...MIGRATIONS, [marking('a'), marking('b')], [marking('c')]];

async function withHistoryAndQueue() {
  useSizes({ chunkRows: 3, waitingRows: 1, listedChunks: 2, pieceLength: 600 });
  const { phone, tree } = await newKeeper();
  // A row that comes alone waits in its tree's list, and goes with its chunk to the list of older ones.
  const oldestFirst = dailyWaterings(tree.id, 9).reverse();
  for (const count of [1, 1, 6, 1]) {
    await phone.save(oldestFirst.splice(0, count));
    await syncAll(phone);
  }
  const note = (notes: string): Write[] => [
    create('records', aRecord({ bonsaiId: tree.id, notes })),
  ];
  await phone.save(note('short'), 'First ');
  await phone.save(note('long'.repeat(200)), 'Second ');
  const copy = () => new App(new Disk(new Map(phone.disk.values)), phone.api);
  return { phone, copy };
}

const migrateLater = ({ replica }: App) => migrate(replica.device, 'account', LATER);

async function expectMarkedOnce({ disk, api }: App) {
  expect(disk.values.get(FORMAT_KEY)).toBe(String(LATER.length + 1));
  // These steps change no shape, so today's app can show what they stored.
  disk.values.set(FORMAT_KEY, String(MIGRATIONS.length + 1));
  const app = await new App(disk, api).open();
  const { bonsai, records } = await shownBy(app);
  expect(app.view.unsent.map(({ label }) => label)).toEqual(['First abc', 'Second abc']);
  expect(bonsai.map(({ name }) => name)).toEqual(['Juniper 1abc']);
  expect(records.map(({ notes }) => notes).sort()).toEqual([
    ...Array(9).fill('abc'),
    'long'.repeat(200),
    'short',
  ]);
}

test('a kill at any write of a migration loses nothing, and each step still acts once', async () => {
  const { copy } = await withHistoryAndQueue();
  let writes = 0;
  for (; ; writes++) {
    const killed = Object.assign(copy(), { writesLeft: writes });
    await migrateLater(killed).catch(() => undefined);
    const next = new App(killed.disk, killed.api);
    await migrateLater(next);
    await expectMarkedOnce(next);
    if (!killed.killed) break;
  }
  expect(writes).toBeGreaterThan(30);
});

test('two tabs that start at once migrate once', async () => {
  const first = (await withHistoryAndQueue()).copy();
  await Promise.all([first, new App(first.disk, first.api)].map(migrateLater));
  await expectMarkedOnce(first);
  expect(first.disk.keys('to-format')).toEqual([]);
});

test('a full device says so, and migrates once there is room', async () => {
  const app = (await withHistoryAndQueue()).copy();
  app.disk.room = app.disk.used + 700;
  await expect(migrateLater(app)).rejects.toThrow(StorageFailed);
  app.disk.room = Infinity;
  await migrateLater(app);
  await expectMarkedOnce(app);
});
