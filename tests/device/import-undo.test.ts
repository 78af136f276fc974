import {
  changeSettings,
  changeTrees,
  deleteTag,
  editSubstrate,
  recordWork,
  update,
  writeStory,
} from '@bonsai/domain';
import { expect, test, vi } from 'vitest';
import { Unreachable } from '@/services/api/api';
import type { PastImport } from '@/services/sheets/past-imports';
import type { App } from './app';
import { importerOf, importInto, logOf, ticking } from './importing';
import { syncAll, WATERING, withServer } from './keeper';

const newKeeper = withServer();

const TREES = 'Name,Garden,Tags\nAsh,Bench,old\nElm,Bench,old\nYew,Bench,old';
const LOG = `Date,Tree,Work,Height,Soil
2024-03-01,Ash,Repotted,20,Akadama
2024-03-01,Elm,Pruned,30,
2024-03-01,Yew,Repotted,40,Pumice`;

const undo = (app: App, past: PastImport) => importerOf(app).undo(past, () => undefined);
const treeOf = (app: App, name: string) =>
  [...app.view.trees.values()].find((tree) => tree.name === name)!;
const water = (app: App, name: string) =>
  app.save((view, moment) => recordWork([treeOf(app, name).id], WATERING, view, moment));

function goOffline(app: App) {
  for (const call of ['sendBatch', 'sync'] as const) {
    vi.spyOn(app.api, call).mockRejectedValue(new Unreachable());
  }
}

test('Undo spares the tree that another device worked on, and the file can be imported again', async () => {
  const { phone, another, agreed } = await newKeeper(0, ticking);
  const past = await importInto(phone, logOf(40));
  await syncAll(phone);
  const tablet = await another();
  const [treeId = ''] = tablet.view.trees.keys();
  const work = { type: 'prune', date: '2026-06-20' } as const;
  await tablet.save((view, moment) => recordWork([treeId], work, view, moment));
  await syncAll(tablet);

  await undo(phone, past);
  expect(await agreed(phone, tablet)).toMatchObject({ bonsai: [{ id: treeId }], records: [work] });

  await importInto(phone, logOf(40));
  expect(await agreed(phone, tablet)).toMatchObject({
    bonsai: { length: 4 },
    records: { length: 41 },
  });
});

test('work that comes in while the keeper is asked spares its tree', async () => {
  const { phone, another, agreed } = await newKeeper(0, ticking);
  const past = await importInto(phone, TREES);
  expect(await importerOf(phone).planUndo(past)).toMatchObject({ trees: 3 });
  const tablet = await another();
  await water(tablet, 'Elm');
  await syncAll(tablet);
  await undo(phone, past);
  expect(await agreed(phone, tablet)).toMatchObject({
    bonsai: [{ name: 'Elm' }],
    records: [WATERING],
  });
});

test('offline, only an import that has not left the device is undone', async () => {
  const { phone, agreed } = await newKeeper(0, ticking);
  const sent = await importInto(phone, TREES);
  await syncAll(phone);
  goOffline(phone);
  const unsent = await importInto(phone, 'Name,Garden\nOak,Shed', 'more.csv');
  await expect(undo(phone, sent)).rejects.toThrow('Undo needs the server');
  expect(await undo(phone, unsent)).toMatchObject({ trees: 1 });
  vi.restoreAllMocks();
  expect(await agreed(phone)).toMatchObject({
    bonsai: { length: 3 },
    gardens: [{ name: 'Bench' }],
  });
});

test.for(['synced', 'unsent'])(
  'a log that came after the keeper’s edits does not hide them: %s',
  async (state) => {
    const { phone, agreed } = await newKeeper(0, ticking);
    if (state === 'unsent') goOffline(phone);
    const trees = await importInto(phone, TREES, 'trees.csv');
    await phone.save(changeSettings({ logPropertyChanges: false }));
    await phone.save((_, moment) => writeStory(treeOf(phone, 'Ash'), 'From Grandpa', '', moment));
    const edit = { treeId: treeOf(phone, 'Elm').id, values: { trunkWidthCm: 4 } };
    await phone.save((view, moment) => changeTrees([edit], view, moment));
    await undo(phone, await importInto(phone, LOG));
    await undo(phone, trees);
    vi.restoreAllMocks();
    const { bonsai, records } = await agreed(phone);
    expect([bonsai.map(({ name }) => name).sort(), records]).toEqual([['Ash', 'Elm'], []]);
  },
);

test('a record or a mix that was edited since stays, and a repot keeps its entry', async () => {
  const { phone, agreed } = await newKeeper(0, ticking);
  await importInto(phone, TREES, 'trees.csv');
  const log = await importInto(phone, LOG);
  const { records, substrates } = await agreed(phone);
  const repot = records.find(
    ({ type, bonsaiId }) => type === 'repot' && bonsaiId === treeOf(phone, 'Ash').id,
  )!;
  const pumice = substrates.find(({ name }) => name === 'Pumice')!;
  await phone.save([update('records', repot, { notes: 'Half the roots' })]);
  await phone.save(
    editSubstrate(pumice, { name: 'Pumice', components: [{ type: 'Lava', parts: 2 }] }),
  );
  expect(await undo(phone, log)).toMatchObject({ records: 6, sparedRecords: 1 });
  const after = await agreed(phone);
  expect(after.records.map(({ id }) => id).sort()).toEqual(
    [repot.id, repot.potting[0]!.entryId].sort(),
  );
  expect(after.substrates).toHaveLength(2);
});

test('two logs are undone without a trace, and then their list', async () => {
  const { phone, agreed } = await newKeeper(0, ticking);
  const trees = await importInto(phone, TREES, 'trees.csv');
  const before = treeOf(phone, 'Ash');
  const later = await importInto(phone, LOG);
  const earlier = await importInto(phone, LOG.replaceAll('2024', '2020'), 'older.csv');
  for (const past of [earlier, later]) await undo(phone, past);
  expect(treeOf(phone, 'Ash')).toEqual({ ...before, updatedAt: expect.any(String) });
  await undo(phone, trees);
  expect(await agreed(phone)).toMatchObject({
    bonsai: [],
    records: [],
    gardens: [],
    substrates: [],
  });
});

test('deleting a tag of the import spares no tree', async () => {
  const { phone } = await newKeeper(0, ticking);
  const trees = await importInto(phone, TREES);
  await phone.save((view) => deleteTag([...view.tags.values()][0]!, view.tags));
  expect(await undo(phone, trees)).toMatchObject({ trees: 3 });
});
