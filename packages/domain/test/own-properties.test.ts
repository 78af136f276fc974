import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  addOwnProperty,
  changeTrees,
  cloneTree,
  compareDays,
  deleteEntries,
  editOwnProperty,
  knownSpan,
  nearestPhoto,
  ownPropertySchema,
  propertyFormSchema,
  propertyTexts,
  searchTrees,
  shiftOwnProperty,
  showChange,
  shownProperties,
  showOwnProperty,
  timelineOf,
  treeValues,
  type OwnKey,
  type OwnPropertyTexts,
  type Photo,
} from '../src';
import { World } from './world';

function readPlan(world: World, texts: Partial<OwnPropertyTexts>) {
  const blank = { name: '', kind: 'text', unit: '', choices: '' };
  return v.safeParse(ownPropertySchema(world.collection), { ...blank, ...texts });
}

function withOwnProperties() {
  const world = new World();
  const [price, stage] = [
    { name: 'Price', kind: 'number', unit: '€' } as const,
    { name: 'Stage', kind: 'choice', choices: ' Raw\n\nRefined\nraw' } as const,
  ].map((texts) => {
    const plan = readPlan(world, texts);
    if (!plan.success) throw new Error(plan.issues[0].message);
    const writes = addOwnProperty(plan.output, world.collection, world.moment);
    world.apply(writes);
    return writes[0].row.id as OwnKey;
  }) as [OwnKey, OwnKey];
  const id = world.addTree('Ash', { [price]: '100' });
  const formats = () => ({
    units: 'cm' as const,
    number: String,
    day: String,
    properties: world.collection.properties,
  });
  const edit = (typed: object, day = world.today) => {
    const shown = shownProperties(world.collection);
    const opened = propertyTexts(shown, treeValues(world.tree(id)), formats());
    const schema = propertyFormSchema(shown, opened, { units: 'cm', today: world.today });
    const values = v.parse(schema, { ...opened, ...typed });
    return changeTrees([{ treeId: id, values }], world.collection, world.moment, { day });
  };
  const log = () =>
    world
      .history()
      .map(({ change }) => showChange(change!, formats()))
      .sort();
  return {
    world,
    id,
    price,
    stage,
    edit,
    log,
    row: (key: string) => world.collection.properties.get(key)!,
  };
}

test('two devices edit two own properties of one tree, and both are kept, logged, found and cloned', () => {
  const { world, id, price, stage, edit, log, row } = withOwnProperties();
  expect(row(stage).choices).toEqual(['Raw', 'Refined']);
  const [first, second] = [edit({ [price]: '120,50 €' }), edit({ [stage]: 'Refined' })];
  world.apply(first);
  world.apply(second);
  expect(world.tree(id).ownValues).toEqual({ [price]: '120.5', [stage]: 'Refined' });
  world.act(() => editOwnProperty(row(price), { ...row(price), name: 'Value' }));
  expect(log()).toEqual(['Stage Refined', 'Value 100 → 120.5 €']);
  expect(searchTrees(world.rows('bonsai'), 'refined')).toHaveLength(1);
  const clone = cloneTree(
    world.tree(id),
    'Ash 2',
    { photos: [], records: [], todos: [] },
    world.moment,
  );
  world.apply(clone);
  expect(world.tree(clone[0].row.id).ownValues).toEqual(world.tree(id).ownValues);
  expect(() => edit({ [price]: 'dear' })).toThrow('Value must be a number');
});

test('an own value follows the timeline’s rules, and clearing it has Undo', () => {
  const { world, id, price, edit } = withOwnProperties();
  world.apply(edit({ [price]: '40' }, '2016-01-01'));
  expect(world.tree(id).ownValues).toEqual({ [price]: '100' });
  const undo = world.apply(edit({ [price]: '' }));
  expect(world.tree(id).ownValues).toEqual({});
  world.apply(undo);
  world.apply(edit({ [price]: '900' }));
  world.apply(deleteEntries(world.history().slice(0, 1), []));
  expect(world.tree(id).ownValues).toEqual({ [price]: '100' });
});

test('own properties are ordered and hidden, and a hidden one keeps its values', () => {
  const { world, id, price, stage, edit, row } = withOwnProperties();
  const shown = () =>
    shownProperties(world.collection)
      .slice(-2)
      .map(({ label }) => label);
  world.act((all) => shiftOwnProperty(stage, -1, all));
  expect(shown()).toEqual(['Stage', 'Price']);
  world.act((_, moment) => showOwnProperty(row(price), false, moment));
  expect(shown()).toEqual(['Substrate', 'Stage']);
  world.apply(edit({ [stage]: 'Raw' }));
  expect(world.tree(id).ownValues).toEqual({ [price]: '100', [stage]: 'Raw' });
});

test.each([
  [{ name: ' height ' }, 'There is already a property called “Height”'],
  [{ name: 'PRICE' }, 'There is already a property called “Price”'],
  [{ name: ' ' }, 'Name is required'],
  [{ name: 'Potter', kind: 'choice' }, 'Add at least one choice'],
] as const)('the form refuses %j', (texts, message) => {
  expect(readPlan(withOwnProperties().world, texts).issues?.[0].message).toBe(message);
});

test('Then and now opens on the first and the latest day, with the nearest photos', () => {
  const { world, id, price, edit } = withOwnProperties();
  world.apply(edit({ [price]: '40' }, '2016-01-01'));
  const property = shownProperties(world.collection).find(({ key }) => key === price)!;
  const points = timelineOf(world.tree(id), price, world.history(), world.collection);
  const photos = ['2025-01-01', '2020-01-01', '2015-01-01'].map(
    (takenOn) => ({ takenOn }) as Photo,
  );
  expect(knownSpan([{ property, points }], photos, world.today)).toEqual([
    '2015-01-01',
    world.today,
  ]);
  const compared = (then: string, now: string) => compareDays([{ property, points }], then, now);
  expect(compared('2014-01-01', '2015-12-31')).toEqual([]);
  expect(compared('2015-12-31', '2016-01-01')).toMatchObject([
    { was: '', is: '40', hasChanged: false },
  ]);
  expect(compared('2016-01-01', world.today)).toMatchObject([
    { was: '40', is: '100', hasChanged: true },
  ]);
  expect(nearestPhoto(photos, '2018-06-01', 'oldest')).toBe(photos[1]);
});
