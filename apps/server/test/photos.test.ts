import { create, LIMITS, remove, update } from '@bonsai/domain';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { aGarden, aMix, aPhoto, aPicture, aRecord, aTodo } from '../../../tests/support/rows';
import { STACKS, startEmbedded, type Stack } from '../../../tests/support/stacks';
import { readConfig } from '../src/config';
import { thumbKey } from '../src/photos/file-keys';
import { closeServices, openServices } from '../src/services';
import { DAY } from '../src/time';
import { call, clientOf, formOf, forThisTest, signUp, times } from './client';

/** Looks behind the API, at the same database and store. */
async function storageOf(stack: Stack) {
  const services = await openServices(readConfig(stack.env), { now: Date.now, log: console.log });
  onTestFinished(() => closeServices(services));
  const { queries } = services.database;
  const keys = (await queries.selectFrom('files').select('key').execute()).flatMap(({ key }) => [
    key,
    thumbKey(key),
  ]);
  return {
    queries,
    async filesLeft() {
      const found = await Promise.all(keys.map((key) => services.files.get(key)));
      return found.filter((file) => file?.destroy()).length;
    },
    async tablesInUse() {
      const used = [];
      for (const { name } of await queries.introspection.getTables()) {
        if (
          await queries
            .selectFrom(name as 'files')
            .selectAll()
            .executeTakeFirst()
        )
          used.push(name);
      }
      return used.sort();
    },
  };
}

describe.each(STACKS)('$name', ({ start }) => {
  test('a file is erased a week after its last row, counted afresh after an Undo', async () => {
    const stack = await forThisTest(start());
    const { addPhoto, send, credentials } = await signUp(stack);
    const [{ photo }] = [await addPhoto(), await addPhoto()];
    const storage = await storageOf(stack);
    async function filesAfter(days: number) {
      await stack.restart();
      await stack.restart();
      stack.passTime(days * DAY);
      // The second restart waits for the clean-up that the first began.
      await stack.restart();
      await stack.restart();
      return storage.filesLeft();
    }
    await send([remove('photos', photo)]);
    expect(await filesAfter(6)).toBe(4);
    const later = clientOf(
      stack,
      (await call(stack, 'POST /auth/login', { body: credentials })).json.accessToken,
    );
    await later.send([create('photos', photo)]);
    await later.send([remove('photos', photo)]);
    expect(await filesAfter(6)).toBe(4);
    expect(await filesAfter(1.1)).toBe(2);
  });

  test('deleting an account leaves no row and no file', async () => {
    const stack = await forThisTest(start());
    const keeper = await signUp(stack);
    const [{ photo }] = [await keeper.addPhoto(), await keeper.addPhoto()];
    const record = aRecord({ bonsaiId: keeper.bonsaiId, photoIds: [photo.id] });
    await keeper.send([
      create('records', record),
      create('gardens', aGarden()),
      create('substrates', aMix()),
    ]);
    await keeper.send([
      update('records', record, { date: '2020-01-01' }),
      remove('photos', photo),
      create('todos', aTodo({ bonsaiId: keeper.bonsaiId })),
    ]);
    await call(stack, 'POST /auth/reset', { body: keeper.credentials });
    const storage = await storageOf(stack);
    expect(await storage.tablesInUse()).toHaveLength(18);
    expect(
      (await keeper.request('DELETE /account', { headers: { 'Content-Type': 'application/json' } }))
        .status,
    ).toBe(204);
    expect(await storage.filesLeft()).toBe(0);
    expect(await storage.tablesInUse()).toEqual(['quotas', 'server']);
  });

  test('the clean-up finishes a deletion that was cut short, and spares the other accounts', async () => {
    const stack = await forThisTest(start());
    const [before, gone, after] = [await signUp(stack), await signUp(stack), await signUp(stack)];
    await gone.send(times(5001, () => create('records', aRecord({ bonsaiId: gone.bonsaiId }))));
    const { queries, tablesInUse } = await storageOf(stack);
    await queries.deleteFrom('accounts').where('email', '=', gone.credentials.email).execute();
    await stack.restart();
    await stack.restart();
    expect(await tablesInUse()).not.toContain('records');
    expect(await queries.selectFrom('batches').select('id').execute()).toHaveLength(2);
    for (const { sync, tree } of [before, after]) expect((await sync()).bonsai).toEqual([tree]);
  });
});

test.each([
  ['jpeg', 'jpeg'],
  ['png', 'png'],
  ['webp', 'jpeg'],
] as const)(
  'a %s comes back upright and without its location, as does its thumbnail',
  async (format, stored) => {
    const keeper = await signUp(await forThisTest(startEmbedded()));
    const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } };
    const file = await aPicture(1500, 1000)
      .withExif(gps)
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();
    expect((await sharp(file).metadata()).exif).toBeDefined();
    const { photo, answer } = await keeper.addPhoto(file);
    expect(answer.json).toEqual({ storagePath: photo.storagePath });
    for (const [query, width, height, type] of [
      ['', 1000, 1500, stored],
      ['?size=thumb', 480, 720, 'jpeg'],
    ]) {
      const { bytes, headers } = await keeper.request(`GET ${photo.storagePath}${query}`);
      const found = await sharp(bytes).metadata();
      expect([found.width, found.height, found.format, found.exif, found.orientation]).toEqual([
        width,
        height,
        type,
        undefined,
        undefined,
      ]);
      expect(headers.get('Content-Type')).toBe(`image/${type}`);
    }
  },
);

test('a very large progressive JPEG is stored at half its size', async () => {
  const keeper = await signUp(await forThisTest(startEmbedded()));
  const picture = aPicture(6000, 4200).withMetadata({ orientation: 6 });
  const { photo } = await keeper.addPhoto(await picture.jpeg({ progressive: true }).toBuffer());
  const { bytes } = await keeper.request(`GET ${photo.storagePath}`);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 2100, height: 3000 });
});

test('what is not a whole photo within the limits is refused, and the row stays pending', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  const photo = aPhoto({ bonsaiId: keeper.bonsaiId });
  await keeper.send([create('photos', photo)]);
  const jpeg = await aPicture().jpeg().toBuffer();
  const padded = (length: number) => Buffer.concat([jpeg], length);
  const cases: [Buffer, number, string][] = [
    [Buffer.from('Not a picture'), 415, 'JPEG'],
    [Buffer.alloc(0), 415, 'JPEG'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'JPEG'],
    [await aPicture(9, 9).gif().toBuffer(), 415, 'JPEG'],
    [jpeg.subarray(0, jpeg.length / 2), 415, 'whole'],
    [await aPicture(10_000, 5001).jpeg().toBuffer(), 413, '50 megapixels'],
    [padded(LIMITS.photoBytes + 1), 413, '30 MB'],
    [padded(LIMITS.photoBytes * 1.5), 413, '30 MB'],
  ];
  for (const [file, status, limit] of cases) {
    const { json, ...answer } = await keeper.upload(photo.id, file);
    expect([answer.status, json]).toEqual([
      status,
      { field: 'file', message: expect.stringContaining(limit) },
    ]);
  }
  const cutShort = {
    headers: { 'Content-Type': 'multipart/form-data; boundary=b' },
    body: Buffer.from(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    ),
  };
  for (const options of [{ body: formOf(jpeg, 'picture') }, { body: {} }, cutShort]) {
    expect((await keeper.request(`POST /photos/${photo.id}/file`, options)).status).toBe(400);
  }
  expect((await keeper.sync()).photos).toEqual([photo]);
  expect((await keeper.upload(photo.id, padded(LIMITS.photoBytes))).status).toBe(200);
  expect(stack.log).toEqual([]);
});
