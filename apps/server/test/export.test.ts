import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays, create, nameKey, remove, TABLES, unguardText } from '@bonsai/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { openExport } from '../../../tests/support/exports';
import {
  aGarden,
  aMix,
  anOwnProperty,
  aPhoto,
  aRecord,
  aTodo,
  aTree,
} from '../../../tests/support/rows';
import { STACKS, startEmbedded, type Stack } from '../../../tests/support/stacks';
import { refusal } from './allowance/case';
import { stalledRequest } from './allowance/stalled';
import { forThisTest, scratchFolder, signUp, times } from './client';

type Keeper = Awaited<ReturnType<typeof signUp>>;

async function exportOf(keeper: Keeper) {
  const { status, bytes } = await keeper.request('GET /export');
  expect(status).toBe(200);
  return openExport(bytes);
}

const TEXTS = [
  '五葉松 🌲',
  'عرعر',
  'Dad’s "old" pine, left',
  '=1+1',
  '@SUM(A1)',
  '-2+3',
  'a;=1+1',
  '007',
  '3/4',
];

const AWKWARD_NAMES = [
  ...[
    '../../evil',
    '..',
    '/etc/passwd',
    'C:\\pine',
    'a/b',
    'a b',
    '.hidden',
    'end.',
    '???',
    'Tree',
  ],
  ...['Pine', 'pine', 'Pine (2)', 'PINE', 'CON', 'nul.txt', 'gpj\u202e.exe', '松'.repeat(80)],
  ...['🌲'.repeat(80), 'Ahorn\u00e9', 'Ahorne\u0301'],
];

describe.each(STACKS)('$name', ({ start }) => {
  let stack: Stack;
  beforeAll(async () => void (stack = await start()));
  afterAll(() => stack.close());

  test('an export has a sheet for each table, with names, and the photos under their tree and day', async () => {
    const keeper = await signUp(stack);
    const [garden, mix] = [aGarden(), aMix()];
    const tree = aTree({ name: 'Elm', gardenId: garden.id, substrateId: mix.id, heightCm: 32.5 });
    const [{ photo }] = [await keeper.addPhoto(), await keeper.addPhoto()];
    await keeper.send([
      ...[create('gardens', garden), create('substrates', mix), create('bonsai', tree)],
      create(
        'records',
        aRecord({ bonsaiId: keeper.bonsaiId, notes: 'a\nb', photoIds: [photo.id] }),
      ),
      create('todos', aTodo({ bonsaiId: tree.id, repeatDays: 14 })),
      create('photos', aPhoto({ bonsaiId: tree.id })),
    ]);

    const { headers, bytes } = await keeper.request('GET /export');
    expect(headers.get('Content-Length')).toBe(String(bytes.length));
    expect(headers.get('Content-Disposition')).toMatch(/^attachment; filename=".+\.zip"$/);
    const { files, sheet, photoPaths } = openExport(bytes);
    const sheets = Object.keys(files).filter((path) => path.endsWith('.csv'));
    expect(sheets).toHaveLength([...TABLES, 'settings'].length);
    for (const name of sheets) expect([...files[name]!.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);

    const path = 'photos/Juniper 1/2026-04-07.jpeg';
    expect(photoPaths).toEqual([path, 'photos/Juniper 1/2026-04-07 (2).jpeg']);
    expect(Buffer.from(files[path]!)).toEqual(
      (await keeper.request(`GET ${photo.storagePath}`)).bytes,
    );
    expect(sheet('trees.csv')).toMatchObject([
      { Name: 'Elm', Garden: 'Bench A', Substrate: 'Conifer mix', 'Height (cm)': '32.5' },
      { Name: 'Juniper 1', Garden: '' },
    ]);
    expect(sheet('records.csv')).toMatchObject([
      { Date: '2026-05-01', Tree: 'Juniper 1', Work: 'Water', Notes: 'a\nb', Photos: path },
    ]);
    expect(sheet('todos.csv')).toMatchObject([{ Tree: 'Elm', Work: 'Wire', Due: '2026-06-01' }]);
    expect(sheet('substrates.csv')).toMatchObject([{ 'Components (parts)': 'akadama (2)' }]);
    expect(sheet('photos.csv').map(({ File }) => File)).toEqual([
      ...photoPaths,
      'Not on the server',
    ]);
  });

  test('text in any script comes back, and no cell begins as a formula', async () => {
    const keeper = await signUp(stack);
    const { bonsaiId } = keeper;
    await keeper.send(
      TEXTS.flatMap((text) => [
        create('bonsai', aTree({ name: text })),
        create('gardens', aGarden({ name: text })),
        create('substrates', aMix({ name: text, components: [{ type: text, parts: 1 }] })),
        create('records', aRecord({ bonsaiId, notes: text })),
        create('todos', aTodo({ bonsaiId, title: text })),
      ]),
    );
    const { files, sheet } = await exportOf(keeper);
    const columns = {
      trees: 'Name',
      gardens: 'Name',
      substrates: 'Name',
      records: 'Notes',
      todos: 'Title',
    };
    for (const [name, header] of Object.entries(columns)) {
      const texts = sheet(`${name}.csv`).map((row) => unguardText(row[header]!));
      expect(texts).toEqual(expect.arrayContaining(TEXTS));
    }
    const cells = Object.keys(files).flatMap(sheet).flatMap(Object.values);
    expect(cells.filter((cell) => /^(?:[=+\-@]|007$|3\/4$)/.test(cell))).toEqual([]);
    expect(String(Buffer.from(files['todos.csv']!))).toContain('"a;=1+1"');
  });

  test('records are in order of date, however they were saved', async () => {
    const keeper = await signUp(stack);
    const { bonsaiId } = keeper;
    const dates = times(2100, (index) => addDays('2020-01-01', (index * 37) % 300));
    await keeper.send(dates.map((date) => create('records', aRecord({ bonsaiId, date }))));
    const { sheet } = await exportOf(keeper);
    expect(sheet('records.csv').map((row) => row.Date)).toEqual(dates.sort());
  });

  test('no name becomes a path, or meets another on any file system', async () => {
    const keeper = await signUp(stack);
    const { storagePath } = (await keeper.addPhoto()).photo;
    const trees = AWKWARD_NAMES.map((name) => aTree({ name }));
    await keeper.send(
      trees.flatMap((tree) => [
        create('bonsai', tree),
        create('photos', aPhoto({ bonsaiId: tree.id, storagePath })),
      ]),
    );
    const { photoPaths } = await exportOf(keeper);
    const folders = photoPaths.map((path) => /^photos\/([^/]+)\/2026-04-07\.jpeg$/.exec(path)![1]!);
    expect(new Set(folders.map(nameKey)).size).toBe(trees.length + 1);
    for (const folder of folders) {
      expect(folder).not.toMatch(/^[. ]|[. ]$|[<>:"\\|?*\u202e]|^(con|nul)(\.|$)/i);
      expect(Buffer.byteLength(folder)).toBeLessThan(256);
    }
  });

  test('an export is of one moment, though the account goes on changing', async () => {
    const keeper = await signUp(stack);
    const { bonsaiId } = keeper;
    await keeper.send(times(6000, () => create('records', aRecord({ bonsaiId }))));
    // Each save replaces one tree, its record and its to-do, so every moment has one of each.
    let tree = aTree();
    async function replaceTree() {
      const last = tree;
      tree = aTree({ name: 'Passing' });
      await keeper.send([
        remove('bonsai', last),
        create('bonsai', tree),
        create('records', aRecord({ bonsaiId: tree.id, notes: 'Passing' })),
        create('todos', aTodo({ bonsaiId: tree.id })),
      ]);
    }
    await replaceTree();
    const exporting = exportOf(keeper);
    const progress = { isDone: false };
    const stop = () => (progress.isDone = true);
    exporting.then(stop, stop);
    while (!progress.isDone) await replaceTree();

    const { sheet } = await exporting;
    const [, passing, ...others] = sheet('trees.csv');
    const ofPassing = [{ Tree: 'Passing', 'Tree ID': passing!['Tree ID'] }];
    expect(others).toEqual([]);
    expect(sheet('todos.csv')).toMatchObject(ofPassing);
    expect(sheet('records.csv').slice(6000)).toMatchObject(ofPassing);
    expect(passing!['Tree ID']).not.toBe(tree.id);
  });

  test('a download that stalls holds nobody up, and leaves nothing behind when it is dropped', async () => {
    const [keeper, neighbour] = [await signUp(stack), await signUp(stack)];
    const notes = 'long '.repeat(2000);
    await keeper.send(
      times(2000, () => create('records', aRecord({ bonsaiId: keeper.bonsaiId, notes }))),
    );
    const temporary = await scratchFolder();
    vi.stubEnv('TMPDIR', temporary);
    onTestFinished(() => void vi.unstubAllEnvs());

    const headers = { Authorization: `Bearer ${keeper.accessToken}` };
    const socket = await stalledRequest(stack, 'GET /export', headers);
    await once(socket, 'readable');
    await keeper.send([create('gardens', aGarden())]);
    expect((await exportOf(neighbour)).sheet('trees.csv')).toHaveLength(1);
    expect(await readdir(temporary)).not.toEqual([]);

    socket.destroy();
    // This one is dropped while its sheets are written.
    (await stalledRequest(stack, 'GET /export', headers)).end();
    expect((await exportOf(keeper)).sheet('gardens.csv')).toHaveLength(1);
    await expect.poll(() => readdir(temporary), { timeout: 10_000 }).toEqual([]);
    expect(stack.log).toEqual([]);
  });
});

test('a photo whose file the server has lost is named as such, and the rest is exported', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  await keeper.addPhoto();
  const folder = join(stack.env.DATA_DIR, 'photos');
  for (const name of await readdir(folder)) await rm(join(folder, name));
  await keeper.addPhoto();
  const { sheet, photoPaths } = await exportOf(keeper);
  expect(sheet('photos.csv').map(({ File }) => File)).toEqual(['Not on the server', ...photoPaths]);
  expect(photoPaths).toHaveLength(1);
});

test('lists that are too large to hold in memory are refused, with the limit', async () => {
  const keeper = await signUp(await forThisTest(startEmbedded()));
  const choices = times(100, (index) => String(index).padEnd(200, 'x'));
  await keeper.send(
    times(510, () => create('properties', anOwnProperty({ kind: 'choice', choices }))),
  );
  expect(await keeper.request('GET /export')).toMatchObject(refusal(413, '10 MB'));
  await keeper.send(times(491, () => create('properties', anOwnProperty())));
  expect(await keeper.request('GET /export')).toMatchObject(refusal(413, '1,000 properties'));
});
