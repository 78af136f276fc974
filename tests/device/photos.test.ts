import {
  addPhotos,
  create,
  deletePhoto,
  fileIdOf,
  recordWork,
  remove,
  type Picture,
  type Tree,
} from '@bonsai/domain';
import { describe, expect, test, vi } from 'vitest';
import { ProxyRefusal, Unreachable } from '@/services/api/api';
import { wordsForStatus } from '@/services/api/refusal-words';
import { PhotoSource } from '@/services/photos/photo-source';
import { freeSpaceWeekly } from '@/services/free-space';
import { aPhoto } from '../support/rows';
import { JPEG, type App } from './app';
import { dailyWaterings, syncAll, WATERING, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy } from './snapshot';

const newKeeper = withServer();

async function photograph(app: App, tree: Tree, ...files: Uint8Array[]) {
  const pictures = await Promise.all(files.map((bytes) => app.takePicture(bytes)));
  await app.save((_, moment) => addPhotos(tree, pictures, moment));
  return pictures as [Picture, ...Picture[]];
}

describe('an upload', () => {
  test('stays pending offline and across a restart, and holds up no other write', async () => {
    const { phone, tree, onServer, agreed } = await newKeeper();
    await photograph(phone, tree, JPEG);
    const offline = vi.spyOn(phone.api, 'uploadPhoto').mockRejectedValue(new Unreachable());
    await phone.save(dailyWaterings(tree.id, 1));
    await syncAll(phone);
    expect(await onServer()).toMatchObject({
      photos: [{ uploadState: 'pending' }],
      records: { length: 2 },
    });
    const restarted = await phone.restart();
    expect(await restarted.uploader.waitingPhotos()).toHaveLength(1);
    offline.mockRestore();
    expect((await agreed(restarted)).photos).toMatchObject([{ uploadState: 'uploaded' }]);
    expect(await restarted.uploader.waitingPhotos()).toEqual([]);
  });

  test('that is refused says why, lets the others go, and waits for Retry', async () => {
    const { phone, tree, agreed } = await newKeeper();
    const [{ storagePath }] = await photograph(phone, tree, Buffer.from('no picture'), JPEG, JPEG);
    await syncAll(phone);
    const restarted = await phone.restart();
    expect(restarted.uploader.failures.getState()).toEqual({
      [storagePath]: expect.stringContaining('JPEG'),
    });
    await restarted.replica.device.files.write(fileIdOf(storagePath), JPEG);
    await syncAll(restarted);
    expect(restarted.replica.pendingPhotos()).toMatchObject([{ storagePath }]);
    await restarted.uploader.forgetFailure(storagePath);
    await agreed(restarted);
    expect(restarted.replica.pendingPhotos()).toEqual([]);
  });

  test('that cannot get through does not keep the others waiting for ever', async () => {
    const { phone, tree } = await newKeeper();
    await photograph(phone, tree, JPEG, JPEG, JPEG);
    const { uploadPhoto } = phone.api;
    let stuck: string | undefined;
    vi.spyOn(phone.api, 'uploadPhoto').mockImplementation((id, file) =>
      id === (stuck ??= id) ? Promise.reject(new Unreachable()) : uploadPhoto(id, file),
    );
    await syncAll(phone, phone);
    expect(phone.replica.pendingPhotos()).toMatchObject([{ id: stuck }]);
  });

  test.each([502, 507, 429])(
    'that meets a %d is marked, and goes by itself later',
    async (status) => {
      let seconds = 0;
      const now = () => new Date(Date.UTC(2026, 5, 20, 8, 0, seconds)).toISOString();
      const { phone, tree, agreed } = await newKeeper(1, { now });
      await photograph(phone, tree, JPEG);
      const busy = vi.spyOn(phone.api, 'uploadPhoto').mockRejectedValue(new ProxyRefusal(status));
      const triedAt: number[] = [];
      for (; seconds <= 40; seconds += 5) {
        await syncAll(phone);
        if (busy.mock.calls.length > triedAt.length) triedAt.push(seconds);
      }
      expect(triedAt).toEqual([0, 5, 15, 35]);
      expect(Object.values(phone.uploader.failures.getState())).toEqual([wordsForStatus(status)]);

      for (let record = 0; record < 8; record++)
        await photograph(phone, tree, JPEG, JPEG, JPEG, JPEG, JPEG);
      const restarted = await phone.restart();
      await syncAll(restarted);
      expect(busy, 'A busy server is not sent all forty').toHaveBeenCalledTimes(5);
      busy.mockRestore();
      seconds += 5;
      const listings = vi.spyOn(restarted.replica.device.files, 'names');
      const { photos } = await agreed(restarted);
      expect(photos.map(({ uploadState }) => uploadState)).toEqual(Array(41).fill('uploaded'));
      expect(restarted.uploader.failures.getState()).toEqual({});
      expect(listings).not.toHaveBeenCalled();
    },
  );

  test('goes once for all the trees of a batch', async () => {
    const { phone, treeIds, agreed } = await newKeeper(5);
    const work = { ...WATERING, pictures: [await phone.takePicture()] };
    await phone.save((view, moment) => recordWork(treeIds, work, view, moment));
    const uploads = vi.spyOn(phone.api, 'uploadPhoto');
    const { photos } = await agreed(phone);
    expect(photos.map(({ uploadState }) => uploadState)).toEqual(Array(5).fill('uploaded'));
    expect(uploads).toHaveBeenCalledOnce();
  });

  test('goes through another row when its own was deleted meanwhile', async () => {
    const { phone, tree, another, agreed } = await newKeeper();
    const { storagePath } = await phone.takePicture();
    const rows = [1, 2].map(() => aPhoto({ bonsaiId: tree.id, storagePath }));
    await phone.save(rows.map((row) => create('photos', row)));
    await phone.syncer.sync();
    const tablet = await another();
    await tablet.save([remove('photos', rows[0]!)]);
    await syncAll(tablet);
    await phone.uploader.uploadAll();
    expect(phone.uploader.failures.getState()).toEqual({});
    expect((await agreed(phone)).photos).toEqual([{ ...rows[1], uploadState: 'uploaded' }]);
  });
});

test('a screen of thumbnails is fetched three at a time', async () => {
  const { phone, tree } = await newKeeper();
  let [running, most] = [0, 0];
  vi.spyOn(phone.api, 'fetchPhoto').mockImplementation(async () => {
    most = Math.max(most, ++running);
    await new Promise(setImmediate);
    running--;
    return JPEG;
  });
  const source = new PhotoSource(phone.replica.device.files, phone.api);
  const photos = Array.from({ length: 20 }, () =>
    aPhoto({ bonsaiId: tree.id, uploadState: 'uploaded' }),
  );
  expect(await Promise.all(photos.map((photo) => source.uri(photo, 'thumb')))).not.toContain(
    undefined,
  );
  expect(most).toBe(3);
});

test('a picture that was seen once shows offline, in either size', async () => {
  const { phone, tree, another, agreed } = await newKeeper();
  await photograph(phone, tree, JPEG);
  const [photo] = (await agreed(phone)).photos;
  const tablet = await another();
  const source = new PhotoSource(tablet.replica.device.files, tablet.api);
  const fetches = vi.spyOn(tablet.api, 'fetchPhoto');
  const [thumb] = await Promise.all([source.uri(photo!, 'thumb'), source.uri(photo!, 'thumb')]);
  expect(thumb).toContain(fileIdOf(photo!.storagePath));
  expect(fetches).toHaveBeenCalledOnce();
  fetches.mockRejectedValue(new Unreachable());
  expect([await source.uri(photo!, 'thumb'), await source.uri(photo!, 'full')]).toEqual([
    thumb,
    thumb,
  ]);
});

describe('the sweep', () => {
  async function withCalendar() {
    let today = '2026-06-01';
    const keeper = await newKeeper(1, { now: () => `${today}T08:00:00.000Z` });
    const sweepOn = (day: string, app = keeper.phone) => (
      (today = day),
      freeSpaceWeekly(app.replica)
    );
    return { ...keeper, sweepOn };
  }

  test('erases a file that no photo has used for a week, and no other', async () => {
    const { phone, tree, sweepOn } = await withCalendar();
    const [kept] = await photograph(phone, tree, JPEG, JPEG, JPEG);
    await syncAll(phone);
    const { photos } = await shownBy(phone);
    const [gone, undone] = photos.filter(({ storagePath }) => storagePath !== kept.storagePath);
    await phone.save(deletePhoto(gone!, []));
    const undo = await phone.save(deletePhoto(undone!, []));
    await syncAll(phone);
    await sweepOn('2026-06-01');
    await phone.save(undo);
    await syncAll(phone);
    await sweepOn('2026-06-07');
    expect(phone.disk.files.size).toBe(3);
    await sweepOn('2026-06-08');
    expect((await phone.replica.device.files.names()).sort()).toEqual(
      [kept, undone!].map(({ storagePath }) => fileIdOf(storagePath)).sort(),
    );
  });

  test('erases the pieces that a crash left, and no others', async () => {
    useSizes({ pieceLength: 500 });
    const { phone, tree, sweepOn, agreed } = await withCalendar();
    await phone.save(dailyWaterings(tree.id, 9));
    await syncAll(phone);
    const pieces = phone.disk.keys('#');
    phone.writesLeft = 3;
    await expect(phone.save(dailyWaterings(tree.id, 9))).rejects.toThrow();
    expect(phone.disk.keys('#')).toHaveLength(pieces.length + 3);
    const restarted = await phone.restart();
    for (const day of ['2026-06-01', '2026-06-08']) await sweepOn(day, restarted);
    expect(phone.disk.keys('#').filter((key) => !key.includes('sweep'))).toEqual(pieces);
    expect((await agreed(restarted)).records).toHaveLength(9);
  });
});
