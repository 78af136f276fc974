import { spawnSync } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { create, deletePhoto, remove } from '@bonsai/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { aPhoto, aRecord, aTree, batchOf, newCredentials } from '../../../tests/support/rows';
import { STACKS, startEmbedded } from '../../../tests/support/stacks';
import { refusal } from './allowance/case';
import { noise } from './allowance/pictures';
import { call, clientOf, forThisTest, scratchFolder, signUp, times } from './client';

/** A new tree with about this many megabytes of notes. */
function treeOf(megabytes: number) {
  const tree = aTree();
  const notes = 'x'.repeat(10_000);
  const records = times(megabytes * 100, () => aRecord({ bonsaiId: tree.id, notes }));
  return {
    tree,
    writes: [create('bonsai', tree), ...records.map((row) => create('records', row))],
  };
}

describe.each(STACKS)('$name', ({ start }) => {
  test('an account that is full of rows is refused until it deletes some, and no other is', async () => {
    const stack = await forThisTest(start({ ACCOUNT_RECORDS_MB: '1' }));
    const [keeper, other] = [await signUp(stack), await signUp(stack)];
    // What is overwritten takes no room.
    for (let count = 0; count < 25; count++) {
      const set = { story: `${count}`.repeat(50_000) };
      await keeper.send([{ op: 'update', table: 'bonsai', id: keeper.bonsaiId, set }]);
    }
    const { tree, writes } = treeOf(1);
    const filling = { body: batchOf(...writes) };
    expect((await keeper.request('POST /batch', filling)).status).toBe(200);

    const record = aRecord({ bonsaiId: keeper.bonsaiId });
    const watering = [create('records', record)];
    expect(await keeper.post(watering)).toMatchObject(refusal(413, '1 MB of trees and records'));
    expect((await keeper.request('POST /batch', filling)).status).toBe(200);
    await other.send(treeOf(0.5).writes);
    await keeper.send([remove('bonsai', tree)]);
    await keeper.send(watering);
    expect((await keeper.sync()).records).toEqual([record]);
  });

  test('an account that is full of photos takes the waiting one once another is deleted', async () => {
    const stack = await forThisTest(start({ ACCOUNT_PHOTOS_MB: '1' }));
    const [keeper, other] = [await signUp(stack), await signUp(stack)];
    const file = await noise(500, 500).png().toBuffer();
    const [first, second] = [await keeper.addPhoto(file), await keeper.addPhoto(file)];
    const third = await keeper.addPhoto(file);
    expect(third.answer).toMatchObject(refusal(413, '1 MB of photos'));
    expect((await keeper.upload(second.photo.id, file)).status).toBe(200);
    expect((await other.addPhoto(file)).answer.status).toBe(200);
    await keeper.send(deletePhoto(first.photo, []));
    expect((await keeper.upload(third.photo.id, file)).status).toBe(200);
    expect((await keeper.request(`GET ${second.photo.storagePath}`)).status).toBe(200);
  });
});

const DISK_MIB = 96;
/** More than the spare room, so that giving that up leaves the disk full. */
const DISK_RESERVE_MB = '40';

/** A small file system, where this user may mount one. */
async function smallDisk(): Promise<string | undefined> {
  const folder = await scratchFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_MIB}m`, 'tmpfs', folder]);
  if (mounted.status !== 0) return undefined;
  onTestFinished(() => void spawnSync('umount', [folder]));
  return folder;
}

async function fillUp(folder: string) {
  const filler = join(folder, 'filler');
  await expect(writeFile(filler, Buffer.alloc(DISK_MIB * 2 ** 20))).rejects.toThrow('ENOSPC');
  return filler;
}

async function expectReadingSigningInAndDeleting(
  stack: Awaited<ReturnType<typeof startEmbedded>>,
  keeper: Awaited<ReturnType<typeof signUp>>,
) {
  expect(await keeper.post(treeOf(0).writes)).toMatchObject(refusal(507, 'disk'));
  expect((await call(stack, 'POST /auth/signup', { body: newCredentials() })).status).toBe(507);
  expect(await call(stack, 'GET /health')).toMatchObject({ status: 200, json: { status: 'full' } });
  const { json } = await call(stack, 'POST /auth/login', { body: keeper.credentials });
  const refreshed = await call(stack, 'POST /auth/refresh', { body: json });
  const { send, sync, request } = clientOf(stack, refreshed.json.accessToken);
  expect((await sync()).bonsai).toContainEqual(keeper.tree);
  await send([remove('bonsai', keeper.tree)]);
  expect((await request('DELETE /account')).status).toBe(204);
}

test('with less than the reserve free, only reading, signing in and deleting work', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  stack.env.DISK_RESERVE_MB = '999999999';
  await stack.restart();
  await expectReadingSigningInAndDeleting(stack, keeper);
});

test('they work on a disk that an account has filled, and then another program', async ({
  skip,
}) => {
  const DATA_DIR = (await smallDisk()) ?? skip('This user cannot mount a small file system');
  const stack = await forThisTest(startEmbedded({ DATA_DIR, DISK_RESERVE_MB }));
  const [greedy, first, second] = [await signUp(stack), await signUp(stack), await signUp(stack)];
  const file = await noise(1000, 1000).png().toBuffer();
  const photos = times(30, () => aPhoto({ bonsaiId: greedy.bonsaiId }));
  await greedy.send(photos.map((photo) => create('photos', photo)));
  const statuses = [];
  for (const { id } of photos) statuses.push((await greedy.upload(id, file)).status);
  expect([...new Set(statuses)]).toEqual([200, 507]);
  await expectReadingSigningInAndDeleting(stack, first);

  const filler = await fillUp(DATA_DIR);
  await expectReadingSigningInAndDeleting(stack, second);
  expect((await greedy.request('DELETE /account')).status).toBe(204);
  await rm(filler);
  await (await signUp(stack)).addPhoto(file);
  expect((await call(stack, 'GET /health')).json).toEqual({ status: 'ok' });
});

test.for([1000, 25_000])(
  'deletes go on for as long as needed on a full disk, with %i records in the journal',
  async (count, { skip }) => {
    const DATA_DIR = (await smallDisk()) ?? skip('This user cannot mount a small file system');
    const stack = await forThisTest(startEmbedded({ DATA_DIR, DISK_RESERVE_MB }));
    const keeper = await signUp(stack);
    const records = times(count, () => aRecord({ bonsaiId: keeper.bonsaiId }));
    await keeper.send(records.map((record) => create('records', record)));
    await fillUp(DATA_DIR);
    for (const record of records.slice(0, 1000)) await keeper.send([remove('records', record)]);
    await stack.restart();
    await expectReadingSigningInAndDeleting(stack, keeper);
  },
);
