import { addDays, create, remove, update } from '@bonsai/domain';
import { expect, test } from 'vitest';
import type { Chunk } from '@/services/cache/chunks';
import { aRecord, newId } from '../support/rows';
import { App, Disk } from './app';
import { expectIndexed } from './indexed';
import { dailyWaterings, syncAll, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy } from './snapshot';

const newKeeper = withServer();

const isChunk = (key: string) => /\/trees\/.*\/\d+$/.test(key);
const chunksOn = ({ values }: Disk) => [...values].filter(([key]) => isChunk(key)).join();
const wateringOn = (day: number, bonsaiId: string) =>
  create('records', aRecord({ bonsaiId, date: addDays('2026-06-01', day) }));

/** A tree with five records in its chunk, and the two after them in its list. */
async function withTwoWaiting() {
  const keeper = await newKeeper();
  const { phone, tree } = keeper;
  await phone.save(dailyWaterings(tree.id, 5));
  await syncAll(phone);
  const before = chunksOn(phone.disk);
  await phone.save([wateringOn(1, tree.id), wateringOn(2, tree.id)]);
  await syncAll(phone);
  expect(chunksOn(phone.disk)).toBe(before);
  return keeper;
}

test('of a day’s watering after another’s, one sync in eight reads and writes the chunks', async () => {
  const keeper = await newKeeper(3);
  let { phone } = keeper;
  await phone.save(keeper.treeIds.flatMap((id) => dailyWaterings(id, 55)));
  await syncAll(phone);
  const readOn = [];
  const writtenOn = [];
  for (let day = 1; day <= 17; day++) {
    phone = await phone.restart();
    const before = chunksOn(phone.disk);
    await phone.save(keeper.treeIds.map((id) => wateringOn(day, id)));
    await syncAll(phone);
    if (phone.traffic.read.some(isChunk)) readOn.push(day);
    if (chunksOn(phone.disk) !== before) writtenOn.push(day);
    expect((await keeper.agreed(phone)).records).toHaveLength(3 * (55 + day));
  }
  expect({ readOn, writtenOn }).toEqual({ readOn: [8, 16], writtenOn: [8, 16] });
  await expectIndexed(await phone.restart());
});

test('a kill at any write of changing the waiting rows doubles none and loses none', async () => {
  useSizes({ waitingRows: 2 });
  const { phone, tree, another, agreed } = await withTwoWaiting();
  const tablet = await another();
  const waiting = (await shownBy(phone)).records.filter(({ date }) => date > '2026-06-01');
  await tablet.save([
    remove('records', waiting[0]!),
    update('records', waiting[1]!, { notes: 'Dry' }),
    wateringOn(3, tree.id),
  ]);
  await syncAll(tablet);

  for (let writes = 0, killed = true; killed; writes++) {
    const app = await new App(new Disk(new Map(phone.disk.values)), phone.api).open();
    app.writesLeft = writes;
    await app.sync();
    ({ killed } = app);
    const restarted = await app.restart();
    const ids = (await shownBy(restarted)).records.map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids).toContain(waiting[1]!.id);
    expect((await agreed(restarted)).records).toHaveLength(7);
    await expectIndexed(restarted);
  }
});

test('what an open tab of the first release drops from the cache is fetched again, each time', async () => {
  const { phone, tree, agreed } = await withTwoWaiting();
  const cache = phone.replica.store.within('cache');
  // That release lists a chunk afresh when it writes it, and keeps the rest of the state.
  async function syncAsFirstRelease() {
    const [list, state] = (await cache.get([`trees/${tree.id}`, 'state'])) as [Chunk[], object];
    expect(list.some(({ waiting }) => waiting)).toBe(true);
    await cache.set([
      [`trees/${tree.id}`, list.map((chunk) => ({ ...chunk, waiting: undefined }))],
      ['state', { ...state, revision: newId() }],
    ]);
  }

  await syncAsFirstRelease();
  expect((await agreed(phone)).records).toHaveLength(7);

  // No history has been opened meanwhile, so the month index is yet to be made again.
  await phone.save([wateringOn(3, tree.id)]);
  await syncAll(phone);
  await syncAsFirstRelease();
  const restarted = await phone.restart();
  expect((await agreed(restarted)).records).toHaveLength(8);
  await expectIndexed(restarted);
});
