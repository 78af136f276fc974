import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { create, remove, update } from '@bonsai/domain';
import { CompiledQuery, sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { aGarden, aPicture, aRecord, aTree } from '../../../tests/support/rows';
import { startEmbedded } from '../../../tests/support/stacks';
import { readConfig } from '../src/config';
import { buildApp } from '../src/http/app';
import { closeServices, openServices } from '../src/services';
import { call, forThisTest, scratchFolder, signUp, times } from './client';

async function openedUp() {
  const log: string[] = [];
  const config = readConfig({ DATA_DIR: await scratchFolder() });
  const services = await openServices(config, { now: Date.now, log: (line) => log.push(line) });
  const app = buildApp(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close().then(() => closeServices(services)));
  const target = { url: () => url };
  const run = async (text: string) => (await sql.raw(text).execute(services.database.queries)).rows;
  async function onDisk(folder = config.dataDir) {
    const names = (await readdir(folder)).filter((name) => name.includes('sqlite'));
    const read = (name: string) => readFile(join(folder, name), 'latin1');
    return (await Promise.all(names.map(read))).join();
  }
  return { services, log, run, onDisk, target, keeper: await signUp(target) };
}

const DISK_FULL = { status: 507, json: { message: expect.stringContaining('disk') } };

test('the database flushes at every commit', async () => {
  const { run } = await openedUp();
  expect(await run('pragma synchronous')).toEqual([{ synchronous: 2 }]);
});

test('a full database refuses the batch whole, and takes it once there is room', async () => {
  const { keeper, run } = await openedUp();
  const before = await keeper.sync();
  const writes = times(2000, () => create('records', aRecord({ bonsaiId: keeper.bonsaiId })));
  await run('pragma max_page_count = 100');
  expect(await keeper.post(writes)).toMatchObject(DISK_FULL);
  expect(await keeper.sync()).toEqual(before);
  await run('pragma max_page_count = 100000');
  await keeper.send(writes);
  expect((await keeper.sync()).records).toHaveLength(2000);
});

test('a full photo store leaves the photo pending, to be sent again', async () => {
  const { keeper, services } = await openedUp();
  vi.spyOn(services.files, 'put').mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ENOSPC' }),
  );
  const { photo, answer } = await keeper.addPhoto();
  expect(answer).toMatchObject(DISK_FULL);
  expect((await keeper.sync()).photos).toEqual([photo]);
  expect((await keeper.upload(photo.id, await aPicture().png().toBuffer())).status).toBe(200);
});

test('a database error part-way writes nothing, and its words reach neither log nor reply', async () => {
  const { keeper, run, log } = await openedUp();
  await run(
    'create trigger fail before insert on records begin select raise(abort, new.notes); end',
  );
  const answer = await keeper.post([
    create('gardens', aGarden()),
    create('records', aRecord({ bonsaiId: keeper.bonsaiId, notes: 'Private' })),
  ]);
  expect(answer.status).toBe(500);
  expect((await keeper.sync()).gardens).toEqual([]);
  expect(log).toEqual([
    expect.stringContaining('POST /batch answered 500: SqliteError SQLITE_CONSTRAINT'),
  ]);
  expect(`${log} ${answer.bytes}`).not.toContain('Private');
});

test('a short batch that would load more than memory holds is refused', async () => {
  const { keeper, run } = await openedUp();
  const garden = aGarden();
  const trees = times(1100, () => aTree({ gardenId: garden.id }));
  await keeper.send([create('gardens', garden), ...trees.map((tree) => create('bonsai', tree))]);
  await run('update bonsai set story = hex(zeroblob(50000))');
  const renames = trees.map((tree) => update('bonsai', tree, { name: 'Renamed' }));
  expect(await keeper.post(renames)).toMatchObject({
    status: 413,
    json: { message: expect.stringContaining('100 MiB') },
  });
});

test('a tree can be deleted with its cover, however long an earlier release let its story grow', async () => {
  const { keeper, run } = await openedUp();
  const { photo } = await keeper.addPhoto();
  const spared = aTree({ story: 'Kept' });
  await keeper.send([
    create('bonsai', spared),
    update('bonsai', keeper.tree, { coverPhotoId: photo.id }),
  ]);
  await run("update bonsai set story = hex(zeroblob(53000000)) where story = ''");
  await keeper.send([
    remove('bonsai', keeper.tree),
    update('bonsai', spared, { name: 'Renamed' }),
    {
      ...remove('bonsai', spared),
      when: { table: 'bonsai', id: spared.id, equals: { name: 'No' } },
    },
  ]);
  expect((await keeper.sync()).bonsai).toMatchObject([{ name: 'Renamed', story: 'Kept' }]);
});

test('each step of deleting an account reads a range of an index', async () => {
  const { keeper, services } = await openedUp();
  const records = times(5001, () => aRecord({ bonsaiId: keeper.bonsaiId }));
  await keeper.send(records.map((record) => create('records', record)));
  await keeper.send([remove('bonsai', keeper.tree)]);
  const executor = services.database.queries.getExecutor();
  const compiling = vi.spyOn(Object.getPrototypeOf(executor) as typeof executor, 'compileQuery');
  expect((await keeper.request('DELETE /account')).status).toBe(204);
  const steps = compiling.mock.results
    .map(({ value }) => value as CompiledQuery)
    .filter((query) => query.sql.startsWith('delete from "deleted"'));
  compiling.mockRestore();
  expect(steps).toHaveLength(2);
  for (const step of steps) {
    const explained = CompiledQuery.raw(`explain query plan ${step.sql}`, [...step.parameters]);
    expect((await services.database.queries.executeQuery(explained)).rows).toMatchObject([
      { detail: expect.stringMatching(/\(account=\? AND \(table,id\)[<>]/) },
    ]);
  }
});

test('a deleted account’s words leave the disk at once, or else after an export or a kill', async () => {
  const { services, onDisk, target } = await openedUp();
  async function deleteAccountWith(notes: string) {
    const { send, request, bonsaiId } = await signUp(target);
    await send(times(100, () => create('records', aRecord({ bonsaiId, notes }))));
    expect((await request('DELETE /account')).status).toBe(204);
  }
  const isOnDisk = async (words: string, folder?: string) => (await onDisk(folder)).includes(words);
  await deleteAccountWith('Root rot');
  expect(await isOnDisk('Root rot')).toBe(false);

  const asIfKilled = await scratchFolder();
  await services.database.readLong(async (reader) => {
    await reader.selectFrom('accounts').select('id').execute();
    await deleteAccountWith('Spider mites');
    await cp(services.config.dataDir, asIfKilled, { recursive: true });
  });
  await expect.poll(() => isOnDisk('Spider mites'), { timeout: 30_000 }).toBe(false);

  expect(await isOnDisk('Spider mites', asIfKilled)).toBe(true);
  await forThisTest(startEmbedded({ DATA_DIR: asIfKilled }));
  expect(await isOnDisk('Spider mites', asIfKilled)).toBe(false);
});

test('passwords, tokens and codes are stored only as hashes', async () => {
  const { keeper, onDisk, target, log } = await openedUp();
  await call(target, 'POST /auth/reset', { body: keeper.credentials });
  const stored = await onDisk();
  expect(stored).toContain('$argon2id$');
  const secrets = [
    keeper.credentials.password,
    keeper.accessToken,
    keeper.refreshToken,
    log[0]!.slice(-10),
  ];
  expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
});
