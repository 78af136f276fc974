import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  allTags,
  deleteTag,
  filterTrees,
  gardenNameSchema,
  gardenOverviews,
  inWalkOrder,
  lastWork,
  moveTrees,
  newTagsSchema,
  NO_FILTER,
  renameTag,
  setWalkOrder,
  tagsOn,
  tagTrees,
  type Summary,
  type Tagging,
  type TreeFilter,
} from '../src';
import { World } from './world';

function scene(records: Record<string, Summary['records']> = {}) {
  const world = new World();
  const ids = Object.fromEntries(
    ['Ash', 'Elm', 'Fir', 'Oak'].map((name) => [name, world.addTree(name)]),
  );
  const idsOf = (...names: string[]) => names.map((name) => ids[name]!);
  const summaries = new Map(
    Object.entries(records).map(([name, own]) => [ids[name]!, { records: own, cover: null }]),
  );
  return {
    world,
    idsOf,
    summaries,
    tag: (names: string[], tagging: Tagging) =>
      world.act((all, moment) => tagTrees(idsOf(...names), tagging, all, moment)),
    tagNamed: (name: string) => world.rows('tags').find((tag) => tag.name === name)!,
    tagsOf: (name: string) =>
      tagsOn([world.tree(ids[name]!)], world.collection.tags).map((tag) => tag.name),
    shown: (filter: Partial<TreeFilter>) =>
      filterTrees(
        world.rows('bonsai'),
        { ...NO_FILTER, ...filter },
        { ...world.collection, summaries },
      ).map(({ name }) => name),
  };
}

test('a tag is made once whatever its case, and every chosen tag narrows the list', () => {
  const { world, tag, tagNamed, shown } = scene();
  tag(['Ash', 'Elm'], { add: ['Show', 'show'] });
  tag(['Elm', 'Fir'], { add: ['SHOW', 'Tender'] });
  tag(['Fir'], { removeIds: [tagNamed('Show').id] });
  expect(world.rows('tags')).toHaveLength(2);
  const [show, tender] = [tagNamed('Show').id, tagNamed('Tender').id];
  expect(shown({ tagIds: [show] })).toEqual(['Ash', 'Elm']);
  expect(shown({ tagIds: [show, tender] })).toEqual(['Elm']);
  expect(shown({ tagIds: [tender], text: 'fi' })).toEqual(['Fir']);
});

test('two devices’ tags on one tree both stand, and a deleted tag leaves every tree', () => {
  const { world, idsOf, tag, tagNamed, tagsOf, shown } = scene();
  const elsewhere = tagTrees(idsOf('Ash'), { add: ['Tender'] }, world.collection, world.moment);
  tag(['Ash'], { add: ['Show'] });
  world.apply(elsewhere);
  expect(tagsOf('Ash')).toEqual(['Show', 'Tender']);
  const show = tagNamed('Show');
  const stale = tagTrees(idsOf('Elm'), { add: ['Show'] }, world.collection, world.moment);
  world.apply([...deleteTag(show, world.collection.tags), ...stale]);
  expect(world.rows('bonsai').flatMap(({ tagIds }) => tagIds)).toEqual([tagNamed('Tender').id]);
  expect(shown({ tagIds: [show.id] })).toHaveLength(4);
});

test('renaming a tag to another’s name joins them', () => {
  const { world, tag, tagNamed, tagsOf } = scene();
  tag(['Ash', 'Elm'], { add: ['Pine'] });
  tag(['Elm'], { add: ['Pines'] });
  const undo = world.act(({ tags }) => renameTag(tagNamed('Pine'), 'pines', tags));
  expect(['Ash', 'Elm'].map(tagsOf)).toEqual([['Pines'], ['Pines']]);
  world.apply(undo);
  expect(['Ash', 'Elm'].map(tagsOf)).toEqual([['Pine'], ['Pine', 'Pines']]);
});

test('a tag that two offline devices have each made is one tag', () => {
  const { world, idsOf, tag, tagNamed, tagsOf, shown } = scene();
  const names = () => allTags(world.collection.tags).map(({ name }) => name);
  const elsewhere = tagTrees(
    idsOf('Elm', 'Fir'),
    { add: ['pines'] },
    world.collection,
    world.moment,
  );
  tag(['Ash', 'Elm'], { add: ['Pines'] });
  world.apply(elsewhere);
  expect(names()).toEqual(['pines']);
  expect(tagsOf('Elm')).toEqual(['pines']);
  expect(shown({ tagIds: [tagNamed('Pines').id] })).toEqual(['Ash', 'Elm', 'Fir']);
  tag(['Elm'], { removeIds: [tagNamed('pines').id] });
  world.act(({ tags }) => renameTag(tagNamed('pines'), 'Conifers', tags));
  expect(['Ash', 'Elm', 'Fir'].map(tagsOf)).toEqual([['Conifers'], [], ['Conifers']]);
  world.act(({ tags }) => deleteTag(tagNamed('Conifers'), tags));
  expect(names()).toEqual([]);
});

test('new tags are typed with commas', () => {
  const read = (names: string) => v.safeParse(newTagsSchema, { names });
  expect(read(' pines,, 松、show ').output).toEqual({ names: ['pines', '松', 'show'] });
  expect(read(`a, ${'x'.repeat(41)}`).issues?.[0].message).toBe(
    'A tag can be at most 40 characters',
  );
});

test('wire is on until a later unwiring, and within one day the order of saving decides', () => {
  const { shown } = scene({
    Ash: { wire: [2, '2026-06-01', 20], unwire: [1, '2026-06-01', 10] },
    Elm: { wire: [1, '2026-06-01', 10], unwire: [1, '2026-06-01', 20] },
    Fir: { wire: [2, '2026-03-01', 10], unwire: [1, '2026-02-01', 99] },
    Oak: { unwire: [1, '2026-02-01', 10] },
  });
  expect(shown({ wireOn: true })).toEqual(['Fir', 'Ash']);
});

test('home counts the trees that the last watering reached, and the filter gives the others', () => {
  const { world, summaries, idsOf, shown } = scene({
    Ash: { water: [9, '2026-06-19', 1] },
    Elm: {
      water: [9, '2026-06-20', 1],
      prune: [1, '2026-06-20', 2],
      propertyChange: [1, '2026-06-20', 3],
    },
    Fir: { water: [9, '2026-06-10', 1] },
  });
  const [all] = gardenOverviews(world.collection, summaries, [], world.today);
  expect(all?.watered).toEqual({ day: '2026-06-20', trees: 1 });
  expect(shown({ lastDone: { kind: 'water', before: '2026-06-20' } })).toEqual([
    'Oak',
    'Fir',
    'Ash',
  ]);
  expect(shown({ lastDone: { kind: 'prune' } })).toEqual(['Ash', 'Fir', 'Oak', 'Elm']);
  expect(lastWork(summaries.get(idsOf('Elm')[0]!))).toEqual({ kind: 'prune', day: '2026-06-20' });
});

test('the walk goes garden by garden, and trees without a place in it come last', () => {
  const { world, idsOf } = scene();
  world.addTree('Yew', { gardenId: world.addGarden('Bench') });
  world.act((all, moment) => setWalkOrder(idsOf('Oak', 'Elm'), all, moment));
  const walked = inWalkOrder(world.rows('bonsai'), world.collection.gardens);
  expect(walked.map(({ name }) => name)).toEqual(['Yew', 'Oak', 'Elm', 'Ash', 'Fir']);
});

test('a bench has its own order again after a winter in a greenhouse with another', () => {
  const { world, idsOf } = scene();
  const [bench, greenhouse] = [world.addGarden('Bench'), world.addGarden('Greenhouse')];
  const everyTree = idsOf('Ash', 'Elm', 'Fir', 'Oak');
  const moveTo = (id: string) => world.act((all, moment) => moveTrees(everyTree, id, all, moment));
  const order = (...names: string[]) =>
    world.act((all, moment) => setWalkOrder(idsOf(...names), all, moment));
  const walked = () =>
    inWalkOrder(world.rows('bonsai'), world.collection.gardens)
      .map(({ name }) => name)
      .join();
  moveTo(bench);
  order('Oak', 'Ash', 'Fir', 'Elm');
  moveTo(greenhouse);
  expect(walked()).toBe('Ash,Elm,Fir,Oak');
  order('Elm', 'Oak', 'Ash', 'Fir');
  moveTo(bench);
  expect(walked()).toBe('Oak,Ash,Fir,Elm');
  world.apply(order('Fir', 'Elm', 'Ash', 'Oak'));
  expect(walked()).toBe('Oak,Ash,Fir,Elm');
  moveTo(greenhouse);
  expect(walked()).toBe('Elm,Oak,Ash,Fir');
});

test('a garden’s name is refused when it is taken or built in, but it may keep its own', () => {
  const world = new World();
  const id = world.addGarden('Dad’s bench');
  const problem = (name: string, ownId?: string) =>
    v.safeParse(gardenNameSchema(world.collection.gardens, ownId), { name }).issues?.[0].message;
  expect(problem(" dad's  BENCH")).toBe('You already have a garden called “Dad’s bench”');
  expect(problem('former trees')).toBe('“Former trees” is built in. Choose another name');
  expect(problem('DAD’S BENCH', id)).toBeUndefined();
});
