import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import {
  addPhotos,
  changeSettings,
  changeTrees,
  create,
  recordWork,
  remove,
  type Tree,
} from '@bonsai/domain';
import { expect, test } from 'vitest';
import { MemoryServer } from '@/services/api/memory-api';
import { seal, unseal } from '@/services/storage/seal';
import { tokenKeeper } from '../support/backends';
import { aGarden, aMix, aRecord, aTodo, aTree, newId } from '../support/rows';
import { App, Disk } from './app';
import { dailyWaterings, syncAll, WATERING, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy } from './snapshot';

const newKeeper = withServer();
const FIXTURES = new URL('fixtures/', import.meta.url);
const FORMAT_KEY = 'account/format';

const offlineOn = (values: Map<string, string>) =>
  new App(new Disk(values), new MemoryServer(newId).connect(tokenKeeper()));

const contentsOf = async (app: App) => ({ ...(await shownBy(app)), unsent: app.view.unsent });

/** A cache with split chunks, waiting rows and pieces, and a queue with a refused batch. */
async function makeFixture() {
  useSizes({ chunkRows: 3, pieceLength: 600 });
  const { phone, tree } = await newKeeper();
  const picture = await phone.takePicture();
  await phone.save((_, moment) => addPhotos(tree, [picture], moment));
  await phone.save([
    create('gardens', aGarden()),
    create('substrates', aMix()),
    create('todos', aTodo({ bonsaiId: tree.id })),
    ...dailyWaterings(tree.id, 4),
    ...changeSettings({ units: 'in' }),
  ]);
  await phone.save([create('bonsai', aTree({ name: '真柏 🌲', gardenId: newId() }))], 'Refused');
  await syncAll(phone);
  const waterings = (await shownBy(phone)).records.filter(({ type }) => type === 'water');
  await phone.save([create('records', aRecord({ bonsaiId: tree.id, date: '2026-06-21' }))]);
  await syncAll(phone);
  expect([...phone.disk.values.values()].join()).toContain('waiting');
  await phone.save([remove('records', waterings[0]!)], 'Record deleted');
  await phone.save((view, moment) => recordWork([tree.id], WATERING, view, moment), 'Watered');
  return { stored: Object.fromEntries(phone.disk.values), contents: await contentsOf(phone) };
}

test('the present format has a fixture', async () => {
  const fixture = await makeFixture();
  const file = new URL(`format-${fixture.stored[FORMAT_KEY]}.json`, FIXTURES);
  const existed = existsSync(file);
  if (!existed) writeFileSync(file, `${JSON.stringify(fixture, null, 1)}\n`);
  expect(existed, 'It had none. One was made just now: commit it').toBe(true);
});

test.each(readdirSync(FIXTURES))('%s opens whole', async (name) => {
  const { stored, contents } = JSON.parse(readFileSync(new URL(name, FIXTURES), 'utf8'));
  const app = await offlineOn(new Map(Object.entries(stored))).open();
  expect(contents.unsent).toHaveLength(3);
  // The contents of the first format were noted with tallies that end at their day.
  const untimed = (value: unknown) =>
    JSON.parse(JSON.stringify(value).replace(/(\[\d+,"[\d-]{10}"),\d+\]/g, '$1]'));
  expect(untimed(await contentsOf(app))).toMatchObject(untimed(contents));
  // Without its time, a wiring and an unwiring of one day could not be told apart.
  const tallies = [...app.view.summaries.values()].flatMap(({ records }) => Object.values(records));
  expect(new Set(tallies.map((tally) => typeof tally?.[2]))).toEqual(new Set(['number']));
});

test('a tree of the first format is dated by its last change, so an older value leaves it alone offline', async () => {
  const { stored } = JSON.parse(readFileSync(new URL('format-1.json', FIXTURES), 'utf8'));
  const values = new Map<string, string>(Object.entries(stored));
  const key = 'account/cache/bonsai/4';
  const [[id, tree]] = unseal(values.get(key)!) as [[string, Tree]];
  const measured = { heightCm: 52, potDepthCm: 8, updatedAt: '2026-06-10T08:00:00.000Z' };
  values.set(key, seal([[id, { ...tree, ...measured }]]));
  const app = await offlineOn(values).open();
  const shown = () => app.view.trees.get(tree.id)!;
  const day = '2026-06-10';
  expect(shown().propertyDays).toEqual({ name: day, heightCm: day, potSize: day });

  const put = (heightCm: number, day: string) =>
    app.save((view, moment) =>
      changeTrees([{ treeId: tree.id, values: { heightCm } }], view, moment, { day }),
    );
  await put(45, '2026-06-01');
  expect(shown().heightCm).toBe(52);
  await put(54, '2026-06-15');
  expect(shown().heightCm).toBe(54);
});

test('a newer format is refused untouched', async () => {
  const { values } = (await newKeeper()).phone.disk;
  values.set(FORMAT_KEY, String(Number(values.get(FORMAT_KEY)) + 1));
  const app = offlineOn(new Map(values));
  await expect(app.open()).rejects.toThrow('A newer version of the app stored this collection');
  expect(app.disk.values).toEqual(values);
});
