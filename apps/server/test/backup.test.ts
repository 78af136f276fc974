import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { create } from '@bonsai/domain';
import { describe, expect, test } from 'vitest';
import { runCommand } from '../../../tests/support/command';
import { aGarden, batchOf } from '../../../tests/support/rows';
import { STACKS, startEmbedded } from '../../../tests/support/stacks';
import { backup } from '../src/backup/backup';
import { restore } from '../src/backup/restore';
import { readConfig } from '../src/config';
import { databaseIn } from '../src/services';
import { clientOf, forThisTest, scratchFolder, signUp } from './client';

test('a running server is backed up and restored, and devices can send back what is newer', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  const folder = join(await scratchFolder(), 'monday');
  await keeper.addPhoto();
  const backedUp = await keeper.sync();
  expect((await runCommand(['backup', folder], stack.env)).code).toBe(0);
  const { photo } = await keeper.addPhoto();
  const late = batchOf(create('gardens', aGarden()), create('photos', photo));
  await keeper.request('POST /batch', { body: late });

  const { code, output } = await runCommand(['restore', folder], stack.env);
  expect(code).toBe(0);
  const restored = await keeper.sync();
  expect(restored).toEqual({ ...backedUp, epoch: restored.epoch, restoredCursor: backedUp.cursor });
  expect(
    await keeper.request('POST /batch', { body: { ...late, epoch: backedUp.epoch } }),
  ).toMatchObject({ status: 409 });
  await keeper.request('POST /batch', { body: { ...late, epoch: restored.epoch } });
  // The photo's file is newer than the backup, and was not thrown away.
  expect(await keeper.sync({ since: backedUp.cursor })).toMatchObject({
    gardens: { length: 1 },
    photos: [{ uploadState: 'uploaded' }],
  });
  expect((await keeper.request(`GET ${photo.storagePath}`)).status).toBe(200);

  const replaced = await forThisTest(
    startEmbedded({ DATA_DIR: output.trim().split(' is in ')[1]! }),
  );
  expect(await clientOf(replaced, keeper.accessToken).sync()).toMatchObject({
    epoch: backedUp.epoch,
    gardens: { length: 1 },
  });
});

test('a backup is enough to set up a new machine', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  const { photo } = await keeper.addPhoto();
  const [folder, DATA_DIR] = [await scratchFolder(), join(await scratchFolder(), 'data')];
  await backup(readConfig(stack.env), folder);
  await restore(readConfig({ DATA_DIR }), folder);
  const moved = clientOf(await forThisTest(startEmbedded({ DATA_DIR })), keeper.accessToken);
  expect((await moved.sync()).bonsai).toEqual([keeper.tree]);
  for (const route of [`GET ${photo.storagePath}`, `GET ${photo.storagePath}?size=thumb`]) {
    expect((await moved.request(route)).bytes).toEqual((await keeper.request(route)).bytes);
  }
});

test('a backup overwrites nothing, and a bad one is not restored', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  const [config, folder, before] = [
    readConfig(stack.env),
    await scratchFolder(),
    await keeper.sync(),
  ];
  await writeFile(databaseIn(folder), 'Not a database');
  await expect(backup(config, folder)).rejects.toThrow('not empty');
  await expect(restore(config, folder)).rejects.toThrow('The backup cannot be used');
  await rm(databaseIn(folder));
  await expect(restore(config, folder)).rejects.toThrow('no finished backup');
  await expect(backup({ ...config, databaseUrl: 'postgres://' }, folder)).rejects.toThrow(
    'DATABASE_URL',
  );
  expect(await keeper.sync()).toEqual(before);
  expect(await readdir(folder)).toEqual([]);
});

describe.each(STACKS)('$name', ({ start }) => {
  test('`new-epoch` tells devices of a restore made by other means', async () => {
    const stack = await forThisTest(start());
    const keeper = await signUp(stack);
    const before = await keeper.sync();
    expect((await runCommand(['new-epoch'], stack.env)).code).toBe(0);
    const after = await keeper.sync();
    expect(after.epoch).not.toBe(before.epoch);
    expect(after.restoredCursor).toBe(before.cursor);
  });
});
