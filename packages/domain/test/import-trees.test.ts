import { beforeEach, expect, test, vi } from 'vitest';
import { changeSettings, changeTrees, recordWork, writeStory } from '../src';
import {
  findTable,
  isSameOutcome,
  sheetsToImport,
  toPastChoices,
  withPastChoices,
  withRole,
} from '../src/sheets/importing';
import { ImportingWorld, sheetOf } from './sheets';

let world: ImportingWorld;
beforeEach(() => void (world = new ImportingWorld()));

const TREES = `My collection

  No.|Tree name|Species|Location|Bought|Height|Pot|Labels|Price (€)|Notes
  007|Juniper|Juniperus chinensis|Front bench|17/04/2019|45cm|20 x 15 x 5|shohin, Show|80|From the auction
  8|Juniper|Juniperus chinensis|front  BENCH|04/03/2020 10:30|32,5?||SHOW|1250,5
  9||Acer palmatum|Gave away|2015|?
  10|Pine||Greenhouse||tall
  Total||||||||1330,5`;

test('a keeper’s sheet becomes trees, and nothing is dropped without a word', async () => {
  const bench = world.addGarden('FRONT BENCH');
  const plan = await world.import(TREES);
  const [number, price] = world.rows('properties');
  expect([number, price]).toMatchObject([
    { name: 'No.', kind: 'text' },
    { name: 'Price', kind: 'number', unit: '€' },
  ]);
  const [shohin, show] = world.rows('tags').map(({ id }) => id);
  expect(world.rows('bonsai')).toMatchObject([
    {
      ...{ name: 'Juniper', gardenId: bench, acquiredOn: '2019-04-17', heightCm: 45 },
      ...{ potLengthCm: 20, potWidthCm: 15, potDepthCm: 5, story: 'From the auction' },
      tagIds: [shohin, show],
      ownValues: { [number!.id]: '007', [price!.id]: '80' },
    },
    { name: 'Juniper', gardenId: bench, acquiredOn: '2020-03-04', heightCm: 32.5, tagIds: [show] },
    { name: 'Acer palmatum 9', gardenId: null, heightCm: null, departure: { reason: 'given' } },
    { name: 'Pine', heightCm: null, story: 'Height: tall' },
  ]);
  expect(world.names('gardens')).toEqual(['FRONT BENCH', 'Greenhouse']);
  expect(plan.roughDays).toBe(1);
  expect(plan.problems).toEqual([
    { row: 1, cause: 'It stands above the table' },
    { row: 8, cause: 'It is a total' },
  ]);
  expect(plan.keptAsText).toEqual([
    { row: 7, cause: 'Height must be a number, such as 12 or 12.5 (the cell says “tall”)' },
  ]);
  expect(await world.plan(TREES)).toMatchObject({
    keptAsText: [],
    namesHere: ['Juniper', 'Juniper', 'Acer palmatum 9', 'Pine'],
  });
});

test('a place may tell how a tree left, a “?” names nothing, and a sentence is no tag', async () => {
  const sentence = 'Recovering '.repeat(9).trim();
  await world.import(`Name|Where|Soil|Status
    A|Gave away to Tom|?|?
    B|Dead 2021
    C|Dead wood corner||${sentence}
    D|Dead?
    E|Dead wood corner?`);
  expect(world.rows('bonsai')).toMatchObject([
    { departure: { reason: 'given' }, story: 'Where: Gave away to Tom' },
    { departure: { reason: 'died' }, story: 'Where: Dead 2021' },
    { departure: null, story: `Status: ${sentence}` },
    { departure: null, gardenId: null, story: 'Where: Dead?' },
    { gardenId: world.named('C').gardenId, story: 'Where: Dead wood corner?' },
  ]);
  const made = (['gardens', 'substrates', 'tags'] as const).flatMap((table) => world.names(table));
  expect(made).toEqual(['Dead wood corner']);
});

test.for(['Pine|Pinus|Bench\nElm|Ulmus|Bench', 'Pine|Pinus|\nElm|Ulmus|30'])(
  'the first tree of %j is not taken for a header',
  async (rows) => {
    await world.import(rows);
    expect(world.names('bonsai')).toEqual(['Pine', 'Elm']);
  },
);

test('a length takes its unit from the cell, then the header, then the setting', async () => {
  world.act(() => changeSettings({ units: 'in' }));
  await world.import([
    ['Name', 'Height', 'Trunk (mm)'],
    ['A', 10, 25],
    ['B', '30 cm', '1"'],
    ['C', '1.25E+01', 1.125],
  ]);
  expect(world.rows('bonsai').map((tree) => [tree.heightCm, tree.trunkWidthCm])).toEqual([
    [25.4, 2.5],
    [30, 2.54],
    [31.75, 0.1125],
  ]);
});

test.for([
  ['its column', 'A||2,400\nB||1,250.5', ['2400', '1250.5']],
  ['its column, with commas', 'A||2.400\nB||35,99\nC||2,000', ['2400', '35.99', '2']],
  ['the lengths beside it', 'A|32,5|1.200\nB|20|850', ['1200', '850']],
] as const)('grouped digits are settled by %s', async ([, rows, prices]) => {
  await world.import(`Name|Height|Price\n${rows}`);
  expect(world.rows('properties')).toMatchObject([{ kind: 'number' }]);
  expect(world.rows('bonsai').flatMap(({ ownValues }) => Object.values(ownValues))).toEqual(prices);
});

test('grouped digits that nothing settles are kept as they were written', async () => {
  const plan = await world.import('Name|Height (mm)|Price\nA|1.200|1.300\nB|850|80');
  expect(plan.keptAsText).toEqual([{ row: 2, cause: expect.stringContaining('1.2 or 1200') }]);
  expect(world.rows('properties')).toMatchObject([{ kind: 'text' }]);
  expect(Object.values(world.named('A').ownValues)).toEqual(['1.300']);
});

test('a column in another unit than its own property is kept as text, and says so', async () => {
  await world.import('Name|Weight (g)|Spread (in)\nElm|800|12');
  const plan = await world.import('Name|Weight (kg)|Spread (inches)\nAsh|2|14');
  expect(plan.keptAsText).toEqual([{ row: 2, cause: expect.stringContaining('is kept in g') }]);
  expect(world.named('Ash').story).toBe('Weight (kg): 2');
  expect(Object.values(world.named('Ash').ownValues)).toEqual(['14']);
});

test('a range or a score with a slash is no fraction', async () => {
  await world.import('Name|Grain|Vigour\nElm|2/5 mm|3/5');
  expect(Object.values(world.named('Elm').ownValues)).toEqual(['2/5 mm', '3/5']);
});

test('a column of numbers may hold an “N/A”, and fractions of an inch', async () => {
  await world.import('Name|Weight (lbs)|Nebari (in)\nElm|4|2 1/2\nAsh|N/A|3/4');
  await world.import('Name|Weight (lb)|Nebari (widest)\nYew|5|3');
  const values = world.rows('bonsai').map(({ ownValues }) => Object.values(ownValues));
  expect(values).toEqual([['4', '2.5'], ['0.75'], ['5', '3']]);
});

test('a comment is left out with its column, and kept where a column has no values', async () => {
  const { name, rows } = sheetOf('Name|Price|Style\nElm||\nAsh|5|');
  const remarks = ['Secret', 'Undecided', 'Aside'].map((text, at) => ({ column: at + 1, text }));
  const sheet = { name, rows: rows.map((row, at) => (at === 1 ? { ...row, remarks } : row)) };
  await world.import(sheet, { roles: ['name', 'skip', 'skip'] });
  expect(world.named('Elm').story).toBe('Undecided\n\nAside');
});

test('a unit that every cell has becomes the unit of its own property', async () => {
  await world.import('Name|Health|Spread|Bed\nA|80%|12 cm|1A\nB|7,5%|4|2A');
  expect(world.rows('properties')).toMatchObject([
    { kind: 'number', unit: '%' },
    { kind: 'text' },
    { kind: 'text' },
  ]);
});

test('a workbook opens at its trees, then its log, and passes over a cover sheet', () => {
  const [cover, log, trees] = ['Read me', 'Date|Tree\n2020-01-01|A', TREES].map(sheetOf);
  const order = sheetsToImport([cover!, log!, trees!], world.collection, world.today);
  expect(order).toEqual([trees, log]);
});

test('a column that loses its role to another is kept as an own property', async () => {
  const rows = 'Name|Nickname\nJ-1|Dragon';
  await world.import(rows, withRole(world.guess(rows), 1, 'name'));
  expect(world.names('properties')).toEqual(['Name 2']);
  expect(Object.values(world.named('Dragon').ownValues)).toEqual(['J-1']);
});

test('earlier choices are taken up again, and a column that was empty then is guessed', () => {
  const [before, now] = ['Name|Price|Height\nA|5|', 'Name|Price|Height\nA|5|\nB|6|30'];
  const past = toPastChoices(findTable(sheetOf(before)), withRole(world.guess(before), 1, 'skip'));
  const { roles } = withPastChoices(world.guess(now), past, world.collection);
  expect(roles).toEqual(['name', 'skip', 'heightCm']);
});

test('a plan is the same after a change that leaves its rows alone, and not after one that alters them', async () => {
  const { moment } = world;
  vi.spyOn(world, 'moment', 'get').mockReturnValue(moment);
  const previewed = await world.plan(TREES);
  world.addTree('Larch');
  expect(isSameOutcome(await world.plan(TREES), previewed)).toBe(true);
  world.act(() => changeSettings({ units: 'in' }));
  expect(isSameOutcome(await world.plan(TREES), previewed)).toBe(false);
});

test('where the column cannot tell day from month, it asks', async () => {
  const rows = 'Name|Acquired\nA|01/01/2020\nB|03/04/2020';
  expect(await world.plan(rows)).toMatchObject({
    dayQuestion: {
      meanings: [
        { order: 'day-first', day: '2020-04-03' },
        { order: 'month-first', day: '2020-03-04' },
      ],
    },
    keptAsText: [{ row: 3 }],
  });
  await world.import(rows, { dayOrder: 'month-first' });
  expect(world.named('B').acquiredOn).toBe('2020-03-04');
});

test('a short year may come first, so it asks that too, and only where it matters', async () => {
  const rows = 'Name|Acquired\nA|22/03/22\nB|22/03/14';
  expect((await world.plan(rows)).dayQuestion).toMatchObject({
    cell: '22/03/14',
    meanings: [{ day: '2014-03-22' }, { day: '2022-03-14' }],
  });
  await world.import(rows, { dayOrder: 'year-first' });
  expect(world.named('B').acquiredOn).toBe('2022-03-14');
  const same = await world.plan('Name|Acquired\nC|4/4/2020\nD|2020-03-04\nE|2015');
  expect(same).toMatchObject({ dayQuestion: undefined, keptAsText: [] });
});

test('in a column that mixes orders, the answer moves no day that has one meaning', async () => {
  const rows = 'Name|Acquired\nA|25/4/2020\nB|4/26/2020\nC|3/4/2020';
  await world.import(rows, { dayOrder: 'day-first' });
  const days = world.rows('bonsai').map(({ acquiredOn }) => acquiredOn);
  expect(days).toEqual(['2020-04-25', '2020-04-26', '2020-04-03']);
});

test('the same sheet again adds only its new rows, however the trees or the sheet were edited', async () => {
  const rows = 'Name|Species|Height|Garden\nElm||30|Bench\nElm||30|Bench\nPine|Pinus|50|';
  await world.import(rows);
  const edit = { treeId: world.named('Pine').id, values: { name: 'Old pine' } };
  world.act((view, moment) => changeTrees([edit], view, moment));
  expect(await world.plan(rows)).toMatchObject({ steps: [], alreadyHere: 3 });

  await world.import(
    `${rows.replace('Elm||30', 'elm|Ulmus|35')}\nYew||30|Bench\nOld pine|Larix|9|`,
  );
  expect(world.names('bonsai')).toEqual(['Elm', 'Elm', 'Old pine', 'Yew', 'Old pine']);
});

test('an import that was cut off is finished, undone as a whole, and made again', async () => {
  const first = await world.import(TREES, {}, 7);
  expect(world.rows('bonsai')).toHaveLength(1);
  const second = await world.import(TREES);
  const ids = world.rows('bonsai').map(({ id }) => id);
  expect(ids).toHaveLength(4);

  await world.undoImport(first.importedAt, second.importedAt);
  for (const table of ['bonsai', 'gardens', 'tags', 'properties'] as const) {
    expect(world.rows(table)).toEqual([]);
  }
  await world.import(TREES);
  expect(world.rows('bonsai').filter(({ id }) => !ids.includes(id))).toHaveLength(4);
});

test('Undo spares a tree with work or a story added since, and what that tree needs', async () => {
  const { importedAt } = await world.import('Name|Garden\nA|One\nB|Two\nC|Three');
  const work = { type: 'water', date: world.today } as const;
  world.act((view, moment) => recordWork([world.named('A').id], work, view, moment));
  world.act((_, moment) => writeStory(world.named('B'), 'Mine', '', moment));
  expect(await world.undoImport(importedAt)).toMatchObject({ trees: 1, spared: { length: 2 } });
  expect([world.names('bonsai'), world.names('gardens')]).toEqual([
    ['A', 'B'],
    ['One', 'Two'],
  ]);
});

test('Undo spares a tree that a device with a slow clock has measured', async () => {
  const { importedAt } = await world.import('Name|Height\nA|30');
  world.act(() => changeSettings({ logPropertyChanges: false }));
  const edit = { treeId: world.named('A').id, values: { heightCm: 31 } };
  const now = `${world.today}T11:55:00.000Z`;
  world.act((view, moment) => changeTrees([edit], view, { ...moment, now }));
  expect(await world.undoImport(importedAt)).toMatchObject({ trees: 0 });
});
