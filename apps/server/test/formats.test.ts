import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { compareText, placesOf, TABLES, type SyncPage } from '@bonsai/domain';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { startEmbedded } from '../../../tests/support/stacks';
import { restore } from '../src/backup/restore';
import { readConfig } from '../src/config';
import { startServer } from '../src/server';
import { databaseIn } from '../src/services';
import { call, clientOf, forThisTest, scratchFolder } from './client';

// Each folder was stored by the product, with the account's `GET /sync` beside it.
const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

async function copyOf(name: string) {
  const folder = await scratchFolder();
  await cp(join(FIXTURES, name), folder, { recursive: true });
  return folder;
}

async function signIn(DATA_DIR: string) {
  const { credentials, sync } = JSON.parse(await readFile(join(DATA_DIR, 'expected.json'), 'utf8'));
  const stack = await forThisTest(startEmbedded({ DATA_DIR }));
  const { json } = await call(stack, 'POST /auth/login', { body: credentials });
  return { keeper: clientOf(stack, json.accessToken), sync };
}

function withRowsById(page: SyncPage) {
  const lists = TABLES.filter((table) => table in page).map((table) => [
    table,
    page[table].toSorted((a, b) => compareText(a.id, b.id)),
  ]);
  return { ...page, ...Object.fromEntries(lists) };
}

test.each(await readdir(FIXTURES))('%s opens whole', async (name) => {
  const { keeper, sync } = await signIn(await copyOf(name));
  const page = await keeper.sync({ since: '1970-01-01T00:00:00.000Z' });
  // A migration gives the rows that it changes new stamps, and so a new order.
  expect(withRowsById(page)).toMatchObject({ ...withRowsById(sync), cursor: page.cursor });
  expect(page.cursor >= sync.cursor).toBe(true);
  expect((await keeper.request(`GET ${sync.photos[0].storagePath}`)).status).toBe(200);
});

test.each([
  ['as it was stored', '', ['Bench', 'Greenhouse', 'Bench']],
  [
    'whose gardens were renamed since',
    `update gardens set name = 'New ' || name`,
    ['New Bench', 'New Greenhouse', 'New Bench'],
  ],
  [
    'that went on with logging off, and whose entries name no garden for certain',
    `update gardens set name = 'Bench';
     update bonsai set "gardenId" = null, "previousGardenId" = null where name = 'Olive'`,
    [undefined, undefined, undefined, undefined],
  ],
])('a released tree %s gets its former places from its log', async (_, change, places) => {
  const DATA_DIR = await copyOf('first-release');
  new Sqlite(databaseIn(DATA_DIR)).exec(change).close();
  const { keeper, sync } = await signIn(DATA_DIR);
  const { gardens } = await keeper.sync({});
  const { bonsai } = await keeper.sync({ since: sync.cursor });
  const olive = bonsai.find(({ name }) => name === 'Olive')!;
  expect(placesOf(olive).map((place) => gardens.find(({ id }) => id === place)?.name)).toEqual(
    places,
  );
  expect(olive.moves.slice(0, 2).map(({ day }) => day)).toEqual(['2026-04-10', '2026-05-15']);
});

test('a released repot names its entries and says what the tree went into', async () => {
  const { keeper, sync } = await signIn(await copyOf('first-release'));
  const { records } = await keeper.sync({});
  const repot = (await keeper.sync({ since: sync.cursor })).records.find(
    ({ type }) => type === 'repot',
  )!;
  expect(repot.potting.map(({ field }) => field)).toEqual([
    'potSize',
    'potDescription',
    'substrate',
  ]);
  for (const { entryId, ...change } of repot.potting) {
    expect(records.find(({ id }) => id === entryId)).toMatchObject({ date: repot.date, change });
  }
  expect(repot.potting[2]?.toId).toBe(sync.substrates[0].id);
});

test('an older format is migrated at the start, with its rows', async () => {
  const DATA_DIR = await copyOf('format-2');
  new Sqlite(databaseIn(DATA_DIR))
    .exec('alter table bonsai drop "trunkWidthCm"; update server set format = 1')
    .close();
  const { keeper, sync } = await signIn(DATA_DIR);
  expect((await keeper.sync({})).bonsai).toMatchObject([{ ...sync.bonsai[0], trunkWidthCm: null }]);
});

test('a newer format is refused untouched, at a start and at a restore', async () => {
  const newer = await copyOf('format-2');
  new Sqlite(databaseIn(newer)).exec('update server set format = 999').close();
  const before = await readFile(databaseIn(newer));
  const config = readConfig({ DATA_DIR: newer, PORT: '0' });
  await expect(startServer(config)).rejects.toThrow(/DATA_DIR.*format 999/);
  await expect(restore(config, await copyOf('format-2'))).rejects.toThrow(/DATA_DIR.*format 999/);
  await expect(restore(readConfig({ DATA_DIR: await scratchFolder() }), newer)).rejects.toThrow(
    /backup.*format 999/,
  );
  expect((await readFile(databaseIn(newer))).equals(before)).toBe(true);
});

test('a released value is dated by its newest entry if they agree, and else by the tree’s last change', async () => {
  const DATA_DIR = await copyOf('first-release');
  new Sqlite(databaseIn(DATA_DIR))
    .exec(`update bonsai set "potDepthCm" = 99, "updatedAt" = '2026-12-24T08:00:00.000Z'`)
    .close();
  const { keeper } = await signIn(DATA_DIR);
  const { bonsai, records, gardens, substrates } = await keeper.sync({});
  const juniper = bonsai.find(({ name }) => name.startsWith('Juniper'));
  expect(juniper?.propertyDays).toMatchObject({
    heightCm: expect.stringMatching(/-09-01$/),
    substrate: expect.stringMatching(/-03-15$/),
    potSize: '2026-12-24',
    name: '2026-12-24',
  });
  const names = new Map([...gardens, ...substrates].map(({ id, name }) => [id, name]));
  const links = records.flatMap(({ change }) =>
    change && /^(garden|substrate)$/.test(change.field) ? change : [],
  );
  expect(links.length).toBeGreaterThan(2);
  for (const { to, toId = '' } of links) expect(to).toContain(names.get(toId));
});
