import { beforeEach, expect, test, vi } from 'vitest';
import { changeSettings, changeTrees, kindOfWork, recordWork, timelineOf, update } from '../src';
import { isSameOutcome } from '../src/sheets/importing';
import { ImportingWorld } from './sheets';

let world: ImportingWorld;
beforeEach(async () => {
  world = new ImportingWorld();
  await world.import(`No|Name|Height|Pot size|Status|Left on
    1|Juniper|45|30x20x8||
    2|Maple||||
    3|Elm||||
    4|Elm||||
    5|Larch|||Dead|2021-01-01`);
});

const lines = () =>
  world
    .history()
    .reverse()
    .map((record) => {
      const { date, bonsaiId, change, notes, details } = record;
      const what = change?.to ?? kindOfWork(record, world.collection.kinds).name;
      const parts = [date, world.tree(bonsaiId).name, what, notes, ...Object.values(details)];
      return parts.filter(Boolean).join(' · ');
    });

const timeline = (name: string, key: string) =>
  timelineOf(world.named(name), key, world.history(), world.collection).map(
    ({ day, text }) => `${day} ${text}`,
  );

test('a log becomes records, by name or number and in any language', async () => {
  const plan = await world.import(`Datum|Baum|Arbeit|Dünger|Wetter|Bemerkung
    13.03.2020|juniper|gedüngt|Biogold|Regen|Viel
    14.03.2020|#3|Wired, pruned|Neem
    15.03.2020|Juniper, Maple|Moos entfernt
    16.03.2020|2|defoliated
    17.03.2020|Maple|Pruned hard after the first flush
    18.03.2020|Elm|Gießen
    19.03.2020|Mapel|Gießen
    20.03.2022|Larch|Gießen
    |Maple|Gießen
    21.03.2020|Maple
    01.01.2030|Maple|Gießen`);
  expect(lines().sort()).toEqual([
    '2020-03-13 · Juniper · Fertilise · Wetter: Regen\nViel · Biogold',
    '2020-03-14 · Elm · Prune · Product: Neem',
    '2020-03-14 · Elm · Wire · Product: Neem',
    '2020-03-15 · Juniper · Moos entfernt',
    '2020-03-15 · Maple · Moos entfernt',
    '2020-03-16 · Maple · Defoliate',
    '2020-03-17 · Maple · Prune · Pruned hard after the first flush',
  ]);
  expect(world.rows('kinds')).toMatchObject([{ type: 'note' }, { type: 'prune' }]);
  expect(plan.problems.map(({ row, cause }) => `${row} ${cause}`)).toEqual([
    '7 More than one tree is called “Elm”. Give each its own name or number',
    '8 No tree is called “Mapel”',
    '9 “Larch” was no longer kept by then',
    '10 It has no date',
    '11 It says nothing about the tree',
    '12 Date cannot be in the future (the cell says “01.01.2030”)',
  ]);
  expect(plan.unknownTrees).toEqual({ names: ['Mapel'], areAdded: false });
});

test('a log with no header is told by its cells, and makes its trees in an empty account', async () => {
  world = new ImportingWorld();
  await world.import('Oak|2020-05-01|Watered\nOAK|2020-05-02|Note|Buds\nYew|2020-05-03|Fed');
  expect(lines()).toEqual([
    '2020-05-01 · Oak · Water',
    '2020-05-02 · Oak · Note · Buds',
    '2020-05-03 · Yew · Fertilise',
  ]);
});

test('a log that also gives species is a log, and a height that cannot be read goes into the notes', async () => {
  const plan = await world.import(`Date|Tree|Species|Work|Height
    2020-05-01|Maple|Acer|Ausgeizen|30-35
    2020-05-02|Maple|Acer|Moos|`);
  expect(lines()).toEqual([
    '2020-05-01 · Maple · Ausgeizen · Species: Acer\nHeight: 30-35',
    '2020-05-02 · Maple · Moos · Species: Acer',
  ]);
  expect(plan).toMatchObject({ problems: [], keptAsText: [{ row: 2 }] });
});

test('the preview names the trees whose latest known value will be the log’s', async () => {
  const plan = await world.import('Date|Tree|Height\n2020-05-01|1 & 2|30');
  expect(plan.treesGivenValues).toEqual(['Maple']);
  expect(['Juniper', 'Maple'].map((name) => world.named(name).heightCm)).toEqual([45, 30]);
});

const MEASURED = `Date|Tree|Work|Height (mm)|Pot|Soil
  2022-04-01|Juniper||400||
  2020-04-01|Juniper|Repot|300|20x15x5|Akadama`;

test('dated heights and pots go into the timeline with logging off too, and leave the present alone', async () => {
  world.act(() => changeSettings({ logPropertyChanges: false }));
  const before = world.named('Juniper');
  const { importedAt } = await world.import(MEASURED);
  expect(timeline('Juniper', 'heightCm')).toEqual([
    '2020-04-01 30',
    '2022-04-01 40',
    '2026-06-20 45',
  ]);
  expect(timeline('Juniper', 'potSize')).toEqual(['2020-04-01 20×15×5', '2026-06-20 30×20×8']);
  expect(world.named('Juniper')).toMatchObject({ heightCm: 45, potLengthCm: 30 });
  const repot = world.history().find(({ type }) => type === 'repot')!;
  const entries = repot.potting.map(({ entryId }) =>
    world.history().find(({ id }) => id === entryId),
  );
  expect(entries.map((entry) => entry?.change?.to)).toEqual(['20×15×5', 'Akadama (Akadama 1)']);
  expect(await world.plan(MEASURED)).toMatchObject({ steps: [], alreadyHere: 3 });

  await world.undoImport(importedAt);
  expect([world.history(), world.rows('substrates')]).toEqual([[], []]);
  expect(world.named('Juniper')).toEqual({ ...before, updatedAt: expect.any(String) });
  expect(await world.undoImport(world.imports[0]!)).toMatchObject({ trees: 5, spared: [] });
});

test('a log that is planned again for the same time gives the same rows', async () => {
  const { moment } = world;
  vi.spyOn(world, 'moment', 'get').mockReturnValue(moment);
  const rows = `${MEASURED}\n2020-04-01|1 & 2|Moss|250||`;
  expect(isSameOutcome(await world.plan(rows), await world.plan(rows))).toBe(true);
});

test('like rows are separate records, like work on one day is a batch, and none comes twice', async () => {
  const work = { type: 'water', date: '2020-06-02' } as const;
  world.act((view, moment) => recordWork([world.named('Maple').id], work, view, moment));
  const rows = `Date|Tree|Action
    2020-06-01|Juniper|Water
    2020-06-01|Maple|Water
    2020-06-01|Juniper|Water
    2020-06-02|Maple|Water`;
  await world.import(rows, {}, 1);
  expect(await world.import(rows)).toMatchObject({ alreadyHere: 2 });
  const [, again, maple, juniper] = world.history();
  expect(world.history()).toHaveLength(4);
  expect([again!.batchId, maple!.batchId]).toEqual([null, juniper!.batchId]);
  expect(juniper!.batchId).not.toBeNull();

  world.apply([update('records', maple!, { notes: 'Edited since' })]);
  expect(await world.plan(rows)).toMatchObject({ steps: [], alreadyHere: 4 });
});

test('a batch is saved at one time, unless that would change the order of a tree’s work', async () => {
  await world.import(`Date|Tree|Action
    2020-06-01|Juniper|Water
    2020-06-01|Maple|Water
    2020-06-01|Juniper|Wire
    2020-06-01|Maple|Unwire
    2020-06-01|Juniper|Unwire
    2020-06-01|Maple|Wire`);
  const of = (name: string) => world.history().filter((r) => r.bonsaiId === world.named(name).id);
  const [juniper, maple] = [of('Juniper'), of('Maple')];
  expect(juniper.map(({ type }) => type)).toEqual(['unwire', 'wire', 'water']);
  expect(maple.map(({ type }) => type)).toEqual(['wire', 'unwire', 'water']);
  expect(maple[2]!.createdAt).toBe(juniper[2]!.createdAt);
});

test('a day’s measurements come in as one round, with no kind of work made for them', async () => {
  const rows = `Date|Tree|Work|Height|Notes
    2020-10-28|Juniper|Measured|40
    2020-10-28|Maple|Measured|25|From the rim
    2021-10-28|Maple|Measured|28`;
  await world.import(rows);
  expect(lines().sort()).toEqual([
    '2020-10-28 · Juniper · 40',
    '2020-10-28 · Maple · 25',
    '2020-10-28 · Maple · Note · From the rim',
    '2021-10-28 · Maple · 28',
  ]);
  expect(world.rows('kinds')).toEqual([]);
  const batchOf = (height: string) =>
    world.history().find(({ change }) => change?.to === height)!.batchId;
  expect(batchOf('40')).not.toBeNull();
  expect([batchOf('25'), batchOf('28')]).toEqual([batchOf('40'), null]);
  expect(await world.plan(rows)).toMatchObject({ steps: [] });
});

test('a log that lacks its tree or date column says which to choose', async () => {
  const rows = 'Date|Tree|Work\n2020-01-01|Maple|Water';
  await expect(world.plan(rows, { roles: ['date', 'notes', 'kind'] })).rejects.toThrow('the tree');
  await expect(world.plan(rows, { roles: ['skip', 'tree', 'kind'] })).rejects.toThrow('the date');
});

test.for([
  ['Timestamp|Date|Tree|Work', '2024-01-01 10:00|2020-05-01|Maple|Water'],
  ['Timestamp|Datum|Baum|Arbeit', '2024-01-01 10:00|2020-05-01|Maple|Gießen'],
  ['Day|Date|Tree|Work', 'Friday|2020-05-01|Maple|Water'],
  ['Date|Tree|Type|Work', '2020-05-01|Maple|Deciduous|Water'],
  ['Date|Tree|Name|Work', '2020-05-01|77|Maple|Water'],
  ['Date|Tag #|Work', '2020-05-01|2|Water'],
])('the columns %s mean the same in either order', async (rows) => {
  const cells = rows.map((row) => row.split('|'));
  for (const sheet of [cells, cells.map((row) => [...row].reverse())]) {
    expect((await world.plan(sheet)).made.records).toMatchObject([
      { date: '2020-05-01', bonsaiId: world.named('Maple').id, type: 'water' },
    ]);
  }
});

test('a “?” in a log is no tree’s name', async () => {
  world = new ImportingWorld();
  const plan = await world.plan('Date|Tree|Work\n2020-05-01|?|Water\n2020-05-01|Oak|Water');
  expect(plan.made.bonsai).toMatchObject([{ name: 'Oak' }]);
  expect(plan.problems).toEqual([{ row: 2, cause: 'It names no tree' }]);
});

function rename(from: string, name: string) {
  const edit = { treeId: world.named(from).id, values: { name } };
  world.act((view, moment) => changeTrees([edit], view, moment));
}

test('a log does not bring back a tree that was renamed since', async () => {
  const rows = 'Date|Tree|Work\n2020-05-01|Maple|Water';
  await world.import(rows);
  rename('Maple', 'Deshojo');
  const unknownTrees = { names: ['Maple'], areAdded: false };
  expect(await world.plan(rows)).toMatchObject({ steps: [], unknownTrees });
});

test('a tree that a log made is still found once it is renamed, and a list is told of it', async () => {
  world = new ImportingWorld();
  const rows = 'Date|Tree|Work\n2020-05-01|Oak|Water';
  await world.import(rows);
  expect(await world.plan('Name|Species\nOak|Quercus')).toMatchObject({ areFromLog: true });
  rename('Oak', 'Old oak');
  world.addTree('Yew');
  expect(await world.plan(rows)).toMatchObject({ steps: [], alreadyHere: 1, problems: [] });
});

test('the same rows are here already, whatever their columns are taken for', async () => {
  const rows = `Date|Tree|Work|Weather|Height
    2020-05-01|Maple|Water|Sun|20
    2020-05-01|Maple|Water|Rain|
    2020-05-01|Juniper|Water|Sun|`;
  await world.import(rows, { roles: ['date', 'tree', 'kind', 'skip', 'skip'] });
  expect(world.history().filter(({ batchId }) => batchId)).toHaveLength(2);
  const { made, alreadyHere } = await world.plan(rows);
  expect([made.records, alreadyHere]).toMatchObject([[{ change: { to: '20' } }], 3]);
});

test('a record that was edited here is still its row’s, however that row’s day is written', async () => {
  await world.import('Date|Tree|Work|Notes\n25/03/2024|Maple|Pruned|Apex');
  world.apply([update('records', world.history()[0]!, { notes: 'Apex and back' })]);
  const plan = await world.plan('Notes|Date|Tree|Work|Height\nApex|2024-03-25|Maple|Pruned|30');
  expect(plan.made.records).toMatchObject([{ type: 'propertyChange' }]);
});

test('a row of groups above a log’s header changes none of its columns', () => {
  const rows = 'Details||Values|\nDate|Tree|Work|Notes\n2020-05-01|Maple|Water|Dry';
  expect(world.guess(rows).roles).toEqual(['date', 'tree', 'kind', 'notes']);
});
