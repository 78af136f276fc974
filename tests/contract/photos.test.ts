import { create, remove, update } from '@bonsai/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { aPhoto, aPicture, aTree, newId } from '../support/rows';
import { onEveryBackend, refusal } from './keeper';

const jpeg = async (width?: number) => new Blob([await aPicture(width).jpeg().toBuffer()]);
const widthOf = async (bytes: Promise<Uint8Array>) => (await sharp(await bytes).metadata()).width;
const NOT_FOUND = { status: 404 };

onEveryBackend((newKeeper) => {
  test('the server owns `uploadState`, and one upload serves every row with that path', async () => {
    const { api, all, changesOf, bonsaiId } = await newKeeper();
    const photo = aPhoto({ bonsaiId, uploadState: 'uploaded' });
    const twin = { ...photo, id: newId() };
    const before = await changesOf(create('photos', photo), create('photos', twin));
    expect(before.photos.map((row) => row.uploadState)).toEqual(['pending', 'pending']);
    await expect(api.fetchPhoto(photo.storagePath, 'full')).rejects.toMatchObject(NOT_FOUND);

    await api.uploadPhoto(twin.id, await jpeg());
    expect(new Set((await api.sync({ since: before.cursor })).photos)).toEqual(
      new Set([photo, twin]),
    );
    const clone = { ...photo, id: newId() };
    const after = await changesOf(
      create('photos', { ...clone, uploadState: 'pending' }),
      update('photos', photo, { uploadState: 'pending' }),
    );
    expect(new Set(after.photos)).toEqual(new Set([clone, photo]));

    await api.uploadPhoto(photo.id, await jpeg(100));
    expect(await widthOf(api.fetchPhoto(photo.storagePath, 'full'))).toBe(900);
    expect((await all()).cursor).toBe(after.cursor);
  });

  test('a file is there while a row points at it, and again after an Undo', async () => {
    const { api, send, changesOf, bonsaiId } = await newKeeper();
    const [photo, clone] = [aPhoto({ bonsaiId }), aTree()];
    await send(
      create('photos', photo),
      create('bonsai', clone),
      create('photos', { ...photo, id: newId(), bonsaiId: clone.id }),
    );
    await api.uploadPhoto(photo.id, await jpeg());
    await send(remove('photos', photo));
    expect(await widthOf(api.fetchPhoto(photo.storagePath, 'full'))).toBe(900);
    await send(remove('bonsai', clone));
    await expect(api.fetchPhoto(photo.storagePath, 'thumb')).rejects.toMatchObject(NOT_FOUND);
    expect((await changesOf(create('photos', photo))).photos[0]?.uploadState).toBe('uploaded');
    expect(await widthOf(api.fetchPhoto(photo.storagePath, 'full'))).toBe(900);
  });

  test('an unknown or deleted photo takes no file', async () => {
    const { api, send, bonsaiId } = await newKeeper();
    const photo = aPhoto({ bonsaiId });
    await expect(api.uploadPhoto(photo.id, await jpeg())).rejects.toMatchObject(refusal(404, null));
    await send(create('photos', photo), remove('photos', photo));
    await expect(api.uploadPhoto(photo.id, await jpeg())).rejects.toMatchObject(refusal(404, null));
  });

  test("naming another account's path gives no way to its file", async () => {
    const [mine, theirs] = [await newKeeper(), await newKeeper()];
    const photo = aPhoto({ bonsaiId: mine.bonsaiId });
    await mine.send(create('photos', photo));
    await mine.api.uploadPhoto(photo.id, await jpeg());
    const page = await theirs.changesOf(create('photos', { ...photo, bonsaiId: theirs.bonsaiId }));
    expect(page.photos[0]?.uploadState).toBe('pending');
    await expect(theirs.api.fetchPhoto(photo.storagePath, 'full')).rejects.toMatchObject(NOT_FOUND);
    await theirs.api.uploadPhoto(photo.id, await jpeg(100));
    await theirs.api.deleteAccount();
    expect(await widthOf(mine.api.fetchPhoto(photo.storagePath, 'full'))).toBe(900);
  });
});
