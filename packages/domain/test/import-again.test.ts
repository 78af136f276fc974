import { expect, test } from 'vitest';
import { addOwnProperty, addSubstrate, changeSettings, remove, update } from '../src';
import { ImportingWorld } from './sheets';

const LOG = `Date|Tree|Work|Height|Pot size|Soil|Weight|Spread
  03/04/2024|Elm|Pruned|30|||3|
  05/06/2024|Elm|Repotted||20x15x5|Mix A||
  07/08/2024|Elm||||Mix A||
  09/10/2024|Elm|Watered|||||40`;

const addNumber = (world: ImportingWorld, name: string) =>
  world.act((view, at) =>
    addOwnProperty({ name, kind: 'number', unit: '', choices: [] }, view, at),
  );

async function afterImport() {
  const world = new ImportingWorld();
  world.addTree('Elm');
  addNumber(world, 'Weight');
  const mix = { name: 'Mix A', components: [{ type: 'Akadama', parts: 1 }] };
  world.act((_, moment) => addSubstrate(mix, moment));
  await world.import(LOG, { dayOrder: 'month-first' });
  expect(world.history()).toHaveLength(8);
  return world;
}

const MEANWHILE: Record<string, (world: ImportingWorld) => unknown> = {
  'the units are changed': (world) => world.act(() => changeSettings({ units: 'in' })),
  'a mix is renamed': (world) =>
    world.apply([update('substrates', world.rows('substrates')[0]!, { name: 'Conifers' })]),
  'a mix is deleted': (world) => world.apply([remove('substrates', world.rows('substrates')[0]!)]),
  'a property is renamed': (world) =>
    world.apply([update('properties', world.rows('properties')[0]!, { name: 'Mass' })]),
  'a property is deleted': (world) =>
    world.apply([remove('properties', world.rows('properties')[0]!)]),
};

test.for(Object.keys(MEANWHILE))('the same log adds nothing after %s', async (change) => {
  const world = await afterImport();
  MEANWHILE[change]!(world);
  expect(await world.plan(LOG, { dayOrder: 'month-first' })).toMatchObject({
    steps: [],
    problems: [],
  });
});

test('a column that has become a property adds its values, and no work', async () => {
  const world = await afterImport();
  addNumber(world, 'Spread');
  const { made } = await world.plan(LOG, { dayOrder: 'month-first' });
  expect(made.records).toMatchObject([{ change: { to: '40' } }]);
});

test('the same log adds nothing when its days are spelled in another way', async () => {
  const world = await afterImport();
  const work = world.history().find(({ type }) => type === 'prune')!;
  world.apply([update('records', work, { notes: 'Apex' })]);
  const rows = LOG.replace(/(\d\d)\/(\d\d)\/2024/g, '2024-$1-$2');
  expect((await world.plan(rows)).steps).toEqual([]);
});

test('like work on a day that has the same numbers the other way round is new', async () => {
  const world = await afterImport();
  const rows = LOG.replace('09/10/2024', '10/09/2024');
  const { made } = await world.plan(rows, { dayOrder: 'month-first' });
  expect(made.records).toMatchObject([{ date: '2024-10-09' }]);
});

test('a value that is corrected in the sheet adds no work', async () => {
  const world = await afterImport();
  const rows = LOG.replace('|40', '|45');
  expect((await world.plan(rows, { dayOrder: 'month-first' })).steps).toEqual([]);
});
