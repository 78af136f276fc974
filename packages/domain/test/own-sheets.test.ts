import { expect, test, vi } from 'vitest';
import {
  addKind,
  addOwnProperty,
  addSubstrate,
  changeTrees,
  deleteTree,
  guardText,
  headerCells,
  recordColumns,
  recordWork,
  rowCells,
  setDeparture,
  tagTrees,
  treeColumns,
  unguardText,
  writeStory,
  type Create,
  type SheetColumn,
  type TreeValues,
} from '../src';
import { ImportingWorld } from './sheets';

test.for(['=1+1', '+49', '-5 leaves', '@home', ' =1', '\tx', '＝1', "'=1", "''-"])(
  '%j cannot run as a formula, and comes back as it was',
  (text) => {
    expect(guardText(text)).toBe(`'${text}`);
    expect(unguardText(guardText(text))).toBe(text);
  },
);

test.for([
  '007',
  '3/4',
  '1-2',
  '1.10',
  '1,200',
  '2E5',
  '50%',
  '10:30',
  'Jun 1',
  'May 5, 2020',
  '10 AM',
  '1234567890123456',
  "'007",
])('%j cannot be taken for a number or a date, and comes back as it was', (text) => {
  expect(guardText(text)).toBe(`'${text}`);
  expect(unguardText(guardText(text))).toBe(text);
});

test.for(['7', '32.5', '2020-03-01', 'Juniper 1', '20×15×5', "'19"])(
  '%j needs no guard',
  (text) => {
    expect([guardText(text), unguardText(text)]).toEqual([text, text]);
  },
);

test('a cultivar’s apostrophes are left alone', () => {
  expect([guardText("'Deshojo'"), unguardText("'Deshojo'")]).toEqual(["'Deshojo'", "'Deshojo'"]);
});

function richWorld() {
  const world = new ImportingWorld();
  const add = ([write]: [Create]) => (world.apply([write]), write.row.id);
  const property = (name: string, kind: 'text' | 'number' | 'choice', unit = '') =>
    add(
      addOwnProperty(
        { name, kind, unit, choices: kind === 'choice' ? ['Raw', 'Show'] : [] },
        world.collection,
        world.moment,
      ),
    );
  world.today = '2024-03-01';
  const [bench, twin, sold] = ['Bench', 'Bench', 'Sold'].map((name) => world.addGarden(name));
  const mix = add(
    addSubstrate({ name: '=Mix', components: [{ type: 'Lava', parts: 1.5 }] }, world.moment),
  );
  const [story, cold, stage] = [
    property('Story', 'text'),
    property('Cold', 'number', '°C'),
    property('Stage', 'choice'),
  ];
  const own = { [story]: '007', [cold]: '-1.125', [stage]: 'Raw' };
  const first = world.addTree('=SUM(A1)', { gardenId: bench!, heightCm: 1.125, ...own });
  const second = world.addTree('もみじ', {
    gardenId: twin!,
    acquiredOn: '1999-02-03',
    estGermYear: 1980,
  });
  const third = world.addTree('もみじ', { gardenId: sold!, species: '?', potDepthCm: 4 });
  const ids = [first, second, third];
  world.act((view, moment) => tagTrees([first], { add: ['a, b', '#1'] }, view, moment));
  world.act((_, moment) => writeStory(world.tree(first), '- one\r\n\n two ', '', moment));

  world.today = '2025-05-01';
  const change = (values: TreeValues, day: string) =>
    world.act((view, moment) => changeTrees([{ treeId: first, values }], view, moment, { day }));
  change({ heightCm: 30, gardenId: sold!, [cold]: '4' }, world.today);
  change({ heightCm: 12 }, '2020-01-01');
  const kindId = add(
    addKind({ name: 'Water', icon: 'candle', type: 'pinch' }, world.collection, world.moment),
  );
  const date = world.today;
  for (const work of [
    { type: 'water', date },
    { type: 'water', date },
    { type: 'pinch', kindId, date, notes: ' +2 shoots\n' },
    { type: 'fertilise', date: '2024-04-03', details: { product: '@Biogold', newer: 'kept' } },
    { type: 'repot', date, potting: { potLengthCm: 20, potWidthCm: 15, substrateId: mix } },
  ] as const) {
    world.act((view, moment) => recordWork(ids, work, view, moment));
  }
  const departure = { reason: 'died', day: '2025-04-01', note: '-frost' } as const;
  world.act((view, moment) => setDeparture([third], departure, view, moment));
  return world;
}

function sheetsOf(world: ImportingWorld) {
  const sheet = <Item>(columns: SheetColumn<Item>[], items: Item[]) => [
    headerCells(columns),
    ...items.map((item) => rowCells(columns, item)),
  ];
  return {
    trees: sheet(treeColumns(world.collection), world.rows('bonsai')),
    records: sheet(recordColumns(world.collection), world.history()),
  };
}

/** Every row, with each id cut to the end that an import keeps. */
function contentsOf(world: ImportingWorld) {
  const tables = [
    'gardens',
    'substrates',
    'tags',
    'properties',
    'kinds',
    'bonsai',
    'records',
  ] as const;
  return tables.map((table) => {
    const text = JSON.stringify(world.rows(table)).replace(/[\da-f]{8}-[\da-f]{4}-[\da-f]/g, '');
    return (JSON.parse(text) as { id: string }[]).sort((a, b) => a.id.localeCompare(b.id));
  });
}

test('our own sheets give the same trees and history in another account, with no choices', async () => {
  const [source, target] = [richWorld(), new ImportingWorld()];
  const { trees, records } = sheetsOf(source);
  expect((await target.plan(records)).problems[0]?.cause).toContain('Import trees.csv first');
  for (const sheet of [trees, records]) {
    await target.import(sheet, {}, 11);
    expect(await target.import(sheet)).toMatchObject({ problems: [], dayQuestion: undefined });
  }
  expect(contentsOf(target)).toEqual(contentsOf(source));
  const ids = new Set(target.history().map(({ id }) => id));
  const linked = target.history().flatMap(({ potting }) => potting.map(({ entryId }) => entryId));
  expect(linked.filter((id) => ids.has(id!))).toHaveLength(6);

  const back = sheetsOf(target);
  for (const sheet of [trees, records, back.trees, back.records]) {
    for (const world of [source, target]) expect((await world.plan(sheet)).steps).toEqual([]);
  }
  const before = target.rows('bonsai');
  await target.undoImport(...target.imports.slice(2));
  expect([target.history(), target.rows('bonsai')]).toEqual([[], before]);
});

const edited = (header: string[], row: string[], edits: Record<string, string>) =>
  row.map((cell, at) => edits[header[at]!] ?? cell);

test('a cell that was edited in our own sheet stands over its data', async () => {
  const [header, row] = sheetsOf(richWorld()).trees as [string[], string[]];
  const edits: Record<string, string> = { Garden: 'Porch', Tags: 'new', 'Height (cm)': '31' };
  const target = new ImportingWorld();
  const damaged = [...row.slice(0, -2), '', '{"fields'];
  const plan = await target.import([header, edited(header, row, edits), damaged]);
  const [tree] = target.rows('bonsai');
  expect(target.collection.gardens.get(tree!.gardenId!)?.name).toBe('Porch');
  expect([tree!.heightCm, target.names('tags')]).toEqual([31, ['new']]);
  expect(plan.problems).toEqual([{ row: 3, cause: expect.stringContaining('damaged') }]);
});

test('a record’s work can be edited, and a row that is added by hand keeps its pot', async () => {
  const { trees, records } = sheetsOf(richWorld());
  const [header, ...rows] = records as [string[], ...string[][]];
  const ofOwnKind = rows.find((row) => row[1] === "'=SUM(A1)" && row[3]!.includes('shoots'))!;
  const byHand = { Date: '2025-06-01', Tree: "'=SUM(A1)", Work: 'Repot', 'Pot size (cm)': '9x8x3' };
  const target = new ImportingWorld();
  await target.import(trees);
  const { made, problems } = await target.plan([
    header,
    edited(header, ofOwnKind, { Work: 'Prune' }),
    edited(
      header,
      header.map(() => ''),
      byHand,
    ),
  ]);
  expect([problems, made.kinds]).toEqual([[], []]);
  expect(made.records).toMatchObject([
    { type: 'prune', kindId: null },
    { type: 'repot', potting: [{ to: '9×8×3' }] },
  ]);
});

test('a row whose ids disagree with the sheet is left out, and goes on no other tree', async () => {
  const world = new ImportingWorld();
  const [ash, twin] = ['Ash', 'Ash', 'Elm'].map((name) => world.addTree(name));
  const work = { type: 'prune', date: world.today } as const;
  world.act((view, moment) => recordWork([ash!], work, view, moment));
  const { trees, records } = sheetsOf(world);
  const [header, row] = records as [string[], string[]];
  const causesOf = async (...sheet: string[][]) => {
    const { steps, problems } = await world.plan(sheet);
    expect(steps).toEqual([]);
    return problems.map(({ cause }) => cause.split('. ')[0]);
  };

  const copy = edited(trees[0]!, trees[1]!, { Name: 'Acer' });
  expect(await causesOf(trees[0]!, copy, trees[1]!)).toEqual(
    Array(2).fill('Another row has the same Tree ID'),
  );
  expect(await causesOf(header, edited(header, row, { Date: '2020-01-01' }), row)).toEqual(
    Array(2).fill('Another row has the same Record ID'),
  );
  expect(await causesOf(header, edited(header, row, { Tree: 'Elm', 'Record ID': '' }))).toEqual([
    'It names “Elm”, but its Tree ID is that of “Ash”',
  ]);
  world.apply(deleteTree(world.tree(ash!)));
  expect(world.named('Ash').id).toBe(twin);
  expect(await causesOf(header, row)).toEqual(['No tree has the Tree ID of “Ash”']);
});

test('a tree’s row costs by its own tags, however many the account has', () => {
  const world = new ImportingWorld();
  const treeId = world.addTree('Pine');
  world.act((all, moment) => tagTrees([treeId], { add: ['Show', 'Conifer'] }, all, moment));
  const tags = new Map(world.collection.tags);
  const columns = treeColumns({ ...world.collection, tags });
  const listAllTags = vi.spyOn(tags, 'values');
  expect(rowCells(columns, world.tree(treeId))).toContain('Show, Conifer');
  expect(listAllTags).not.toHaveBeenCalled();
});
