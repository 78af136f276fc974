import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { addPhotos, changeSettings, create, deleteRecords, recordWork } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { MemoryServer } from '@/services/api/memory-api';
import { tokenKeeper } from '../support/backends';
import { aGarden, aMix, aTodo, aTree, newId } from '../support/rows';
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

/** A cache with split chunks and pieces, and a queue with a refused batch, as the app stores them. */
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
  await phone.save(deleteRecords(waterings.slice(0, 1), []), 'Record deleted');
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

test('a newer format is refused untouched', async () => {
  const { values } = (await newKeeper()).phone.disk;
  values.set(FORMAT_KEY, String(Number(values.get(FORMAT_KEY)) + 1));
  const app = offlineOn(new Map(values));
  await expect(app.open()).rejects.toThrow('A newer version of the app stored this collection');
  expect(app.disk.values).toEqual(values);
});
