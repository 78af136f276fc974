import { addGarden, addPhotos, create, recordWork } from '@bonsai/domain';
import { expect, test, vi } from 'vitest';
import { Unreachable } from '@/services/api/api';
import { CacheDamaged } from '@/services/cache/damage';
import { aTodo, aTree } from '../support/rows';
import { App, Disk } from './app';
import { dailyWaterings, syncAll, WATERING, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy } from './snapshot';

const newKeeper = withServer();

async function withUnsentGarden() {
  useSizes({ chunkRows: 3, listedChunks: 2, pieceLength: 600 });
  const keeper = await newKeeper();
  const { phone, tree } = keeper;
  const picture = await phone.takePicture();
  await phone.save((_, moment) => addPhotos(tree, [picture], moment));
  await phone.save([...dailyWaterings(tree.id, 5), create('todos', aTodo({ bonsaiId: tree.id }))]);
  await syncAll(phone);
  await phone.save((view, moment) => addGarden('Bench A', view.gardens, moment));
  return keeper;
}

const DAMAGE: Record<string, (text: string) => string | undefined> = {
  'is missing': () => undefined,
  'is garbage': () => '\0\ufffd{#',
  'is cut short': (text) => text.slice(0, -2),
  'has its end zeroed': (text) => `${text.slice(0, -2)}\0\0`,
  'is an empty list': () => '[]',
  'is null': () => 'null',
  'is JSON of another shape': (text) => `${parseInt(text)}:[{"shelves":[1],"id":2},null]`,
};

test.each(Object.entries(DAMAGE))(
  'the cache is fetched again and the outbox kept when any one value %s',
  async (_, spoil) => {
    const { phone } = await withUnsentGarden();
    const whole = await shownBy(phone);
    const keys = phone.disk.keys('/cache/');
    expect(keys.filter((key) => key.includes('#'))).not.toEqual([]);
    for (const key of keys) {
      const values = new Map(phone.disk.values);
      const spoilt = spoil(values.get(key)!);
      if (spoilt === undefined) values.delete(key);
      else values.set(key, spoilt);

      const app = await new App(new Disk(values), phone.api).open();
      expect(app.view.unsent, key).toHaveLength(1);
      await shownBy(app).catch((error) => expect(error).toBeInstanceOf(CacheDamaged));
      await syncAll(app);
      expect(await shownBy(app), key).toEqual(whole);
    }
  },
);

test('a value that the device cannot read counts as damage', async () => {
  const { phone, agreed } = await withUnsentGarden();
  const app = new App(phone.disk, phone.api);
  const read = phone.disk.values.get.bind(phone.disk.values);
  const reading = vi.spyOn(phone.disk.values, 'get').mockImplementation((key) => {
    if (key.includes('/cache/bonsai/')) throw new Error('Row too big to fit into CursorWindow');
    return read(key);
  });
  await app.open();
  reading.mockRestore();
  expect((await agreed(app)).gardens).toHaveLength(1);
});

test('offline, what is whole stays on show and work can still be saved', async () => {
  const { phone, tree, agreed } = await withUnsentGarden();
  for (const key of phone.disk.keys('/trees/')) phone.disk.values.set(key, '');
  const app = await phone.restart();
  await expect(shownBy(app)).rejects.toThrow('The copy on this device is damaged');
  vi.spyOn(app.api, 'isHealthy').mockResolvedValue(false);
  vi.spyOn(app.api, 'sendBatch').mockRejectedValue(new Unreachable());
  expect(await app.sync()).toEqual({ kind: 'offline' });
  await app.save((view, moment) => recordWork([tree.id], WATERING, view, moment));
  expect(app.view.summaries.get(tree.id)?.records.water).toEqual([
    6,
    WATERING.date,
    expect.any(Number),
  ]);
  vi.restoreAllMocks();
  expect((await agreed(app)).records).toHaveLength(7);
});

test('a damaged unsent batch is listed and left as it is, and the others go out', async () => {
  const { phone, onServer } = await withUnsentGarden();
  const [key = ''] = phone.disk.keys('/outbox/');
  await phone.save([create('bonsai', aTree())]);
  phone.disk.values.set(key, '{"writes":[1]}');
  const app = await phone.restart();
  await app.syncer.retry(app.view.unsent[0]!.id);
  await syncAll(app);
  expect(app.view.unsent).toMatchObject([{ refusal: expect.stringContaining('damaged') }]);
  expect(phone.disk.values.get(key)).toBe('{"writes":[1]}');
  expect((await onServer()).bonsai).toHaveLength(2);
  await app.syncer.discard(app.view.unsent[0]!.id);
  expect(phone.disk.keys('/outbox/')).toEqual([]);
});
