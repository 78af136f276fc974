import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  addDays,
  addSubstrate,
  changeSettings,
  changeTrees,
  deleteGarden,
  deleteSubstrate,
  editSubstrate,
  loggedText,
  moveTrees,
  PROPERTIES,
  propertyFormSchema,
  propertyTexts,
  restoreOldValue,
  showChange,
  shownChanges,
  type PropertyTexts,
  type Units,
} from '../src';
import { World } from './world';

const formats = (units: Units) => ({ units, number: String, day: String });

/** Opens the edit form, types over some of its fields, and saves. */
function saveForm(
  world: World,
  treeId: string,
  units: Units,
  typed: PropertyTexts,
  date = world.today,
) {
  const opened = propertyTexts(PROPERTIES, world.tree(treeId), formats(units));
  const values = v.parse(propertyFormSchema(PROPERTIES, opened, { units, today: world.today }), {
    ...opened,
    ...typed,
  });
  const writes = changeTrees([{ treeId, values }], world.collection, world.moment, { day: date });
  return { writes, undo: world.apply(writes) };
}

const log = (world: World, units: Units = 'cm') =>
  world.history().map(({ change }) => showChange(change!, formats(units)));

test('for any run of edits in either unit, the log replays to the tree, and an idle save writes nothing', () => {
  const text = fc.constantFrom('', ' ', 'Pinus', ' Pinus ', '真柏', '20×15');
  const length = fc.oneof(
    fc.constant(''),
    fc.integer({ min: 50, max: 9999 }).map((hundredths) => `${hundredths / 100}`.replace('.', ',')),
  );
  const typing = fc.record(
    {
      name: fc.constantFrom('Ash', ' Ash', 'Beech'),
      species: text,
      potDescription: text,
      acquiredOn: fc.constantFrom('', '2020-03-01', '1999-12-31'),
      estGermYear: fc.constantFrom('', '1998', '2005'),
      heightCm: length,
      trunkWidthCm: length,
      potLengthCm: length,
      potDepthCm: length,
    },
    { requiredKeys: [] },
  );
  const edit = fc.record({
    typing,
    units: fc.constantFrom<Units>('cm', 'in'),
    garden: fc.nat(2),
    daysAgo: fc.constantFrom(0, 0, 0, 2, 9),
  });

  fc.assert(
    fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
      const world = new World();
      const gardens = ['', world.addGarden('North'), world.addGarden('South')];
      const id = world.addTree('Ash', { heightCm: 30, potLengthCm: 20, potWidthCm: 15 });
      const texts = () =>
        Object.fromEntries(
          PROPERTIES.map((property) => [
            property.key,
            loggedText(property, world.tree(id), world.collection),
          ]),
        );
      const replayed = texts();
      // A value from before the tree was added would leave the present alone.
      world.today = addDays(world.today, 9);
      for (const { typing, units, garden, daysAgo } of edits) {
        world.today = addDays(world.today, 1);
        saveForm(
          world,
          id,
          units,
          { ...typing, gardenId: gardens[garden]! },
          addDays(world.today, -daysAgo),
        );
        expect([
          saveForm(world, id, 'cm', {}).writes,
          saveForm(world, id, 'in', {}).writes,
        ]).toEqual([[], []]);
      }
      const shown = shownChanges(world.history(), world.collection);
      for (const { id: entryId } of world.history().reverse()) {
        const { field, from, to } = shown.get(entryId)!;
        expect(from).toBe(replayed[field]);
        replayed[field] = to;
      }
      expect(replayed).toEqual(texts());
    }),
    { seed: 20260620, numRuns: 150 },
  );
});

test('stray spaces and a retyped number are no change', () => {
  const world = new World();
  const id = world.addTree('Ash', { heightCm: 30, species: 'Fraxinus', potLengthCm: 20 });
  expect(
    saveForm(world, id, 'cm', { heightCm: '30,0', species: ' Fraxinus ', source: '  ' }).writes,
  ).toEqual([]);
  expect(saveForm(world, id, 'in', { potLengthCm: '7,8700' }).writes).toEqual([]);
});

test('a pot is one property, a first value and a cleared one count, and entries read in either unit', () => {
  const world = new World();
  const id = world.addTree('Ash', { heightCm: 25.4 });
  saveForm(world, id, 'in', { heightCm: '', potLengthCm: '8', potWidthCm: '6' });
  expect(log(world).sort()).toEqual(['height 25.4 cm → –', 'pot size 20.32 × 15.24 × – cm']);
  expect(log(world, 'in').sort()).toEqual(['height 10 in → –', 'pot size 8 × 6 × – in']);
});

test('with logging off, the tree changes and nothing is logged', () => {
  const world = new World();
  const id = world.addTree('Ash');
  world.act(() => changeSettings({ logPropertyChanges: false }));
  saveForm(world, id, 'cm', { heightCm: '32' });
  expect([world.tree(id).heightCm, log(world)]).toEqual([32, []]);
});

test('entries keep names and recipes as they were, and a cascade logs nothing', () => {
  const world = new World();
  const id = world.addTree('Ash', { gardenId: world.addGarden('Old') });
  world.act((_, moment) =>
    addSubstrate({ name: 'Mix', components: [{ type: 'lava', parts: 2 }] }, moment),
  );
  const [mix] = world.rows('substrates');
  saveForm(world, id, 'cm', { substrateId: mix!.id });
  const next = world.addGarden('New');
  world.act((all, moment) => moveTrees([id], next, all, moment));
  world.act(() => editSubstrate(mix!, { name: 'Other', components: [{ type: 'grit', parts: 1 }] }));
  world.act(() => [
    ...world.rows('gardens').flatMap((garden) => deleteGarden(garden, [], world.moment)),
    ...deleteSubstrate(mix!),
  ]);
  expect(log(world)).toEqual(['garden Old → New', 'substrate Mix (lava 2)']);
  expect(world.tree(id)).toMatchObject({ gardenId: null, substrateId: null });
});

test('an entry of the first release restores its old value by name, unless that name is ambiguous', () => {
  const world = new World();
  const north = world.addGarden('North');
  const id = world.addTree('Ash', { gardenId: north });
  saveForm(world, id, 'cm', { gardenId: '' });
  const entry = { ...world.history()[0]!, change: { field: 'garden', from: 'North', to: '' } };
  world.act((all, moment) => restoreOldValue(entry, all, moment));
  expect(world.tree(id).gardenId).toBe(north);
  world.addGarden('North');
  expect(() => restoreOldValue(entry, world.collection, world.moment)).toThrow(
    'More than one garden',
  );
});

test('Undo takes back the change and its entries, but not what another device has changed since', () => {
  const world = new World();
  const id = world.addTree('Ash', { heightCm: 30 });
  const { undo } = saveForm(world, id, 'cm', { heightCm: '32', species: 'Fraxinus' });
  saveForm(world, id, 'cm', { heightCm: '40' });
  world.apply(undo);
  expect(world.tree(id)).toMatchObject({ heightCm: 40, species: null });
  expect(log(world)).toEqual(['height 30 → 40 cm']);
});
