import { expect, test } from 'vitest';
import {
  addTree,
  cloneTree,
  deleteTree,
  mergeFields,
  recordWork,
  remove,
  rescuedId,
  rescueTree,
  showProperty,
  update,
} from '../src';
import { World } from './world';

function withRecord() {
  const world = new World();
  const treeId = world.addTree('Elm');
  world.act((all, moment) =>
    recordWork([treeId], { type: 'water', date: world.today }, all, moment),
  );
  const ids = (count: number) => Array.from({ length: count }, () => world.moment.newId());
  return { world, treeId, ids, record: () => world.rows('records')[0]! };
}

test('two edits of one list both stand, and Undo takes back only its own', () => {
  const { world, ids, record } = withRecord();
  const [old, mine, theirs] = [ids(1), ids(1), ids(1)];
  world.apply([update('records', record(), { photoIds: old })]);
  const seen = record();
  const undo = world.apply([update('records', seen, { photoIds: mine })]);
  world.apply([update('records', seen, { photoIds: [...old, ...theirs] })]);
  expect(record().photoIds).toEqual([...mine, ...theirs]);
  world.apply(undo);
  expect(record().photoIds).toEqual([...theirs, ...old]);
});

test('two devices hide two properties, and both are hidden', () => {
  const world = new World();
  const { settings } = world.collection;
  const [first, second, ...rest] = settings.visibleProperties;
  world.apply(showProperty(first!, false, settings));
  world.apply(showProperty(second!, false, settings));
  expect(world.collection.settings.visibleProperties).toEqual(rest);
});

test('a map takes only the keys that the writer added, changed or removed', () => {
  const base = { details: { kept: 1, changed: 1, removed: 1 } };
  const stored = { details: { kept: 2, changed: 2, removed: 1, theirs: 1 } };
  const set = { details: { kept: 1, changed: 3, mine: 1 } };
  expect(mergeFields(stored, set, base)).toEqual({
    details: { kept: 2, changed: 3, theirs: 1, mine: 1 },
  });
});

test('a record merged past six photos is still edited, put back and cloned', () => {
  const { world, treeId, ids, record } = withRecord();
  const seen = record();
  const all = ids(15);
  for (const from of [0, 5, 10]) {
    world.apply([update('records', seen, { photoIds: all.slice(from, from + 5) })]);
  }
  world.apply([update('records', record(), { photoIds: all.slice(1) })]);
  expect(record().photoIds).toEqual(all.slice(1));
  world.apply(world.apply([remove('records', record())]));
  expect(record().photoIds).toEqual(all.slice(1));

  const photos = all.map((id) => ({
    ...world.picture(),
    id,
    bonsaiId: treeId,
    takenOn: world.today,
    uploadState: 'pending' as const,
    createdAt: null,
  }));
  const belongings = { photos, records: [record()], todos: [] };
  world.apply(cloneTree(world.tree(treeId), 'Copy', belongings, world.moment));
  expect(world.rows('records').map(({ photoIds }) => photoIds.length)).toEqual([14, 14]);
});

test('a tree whose ids a client wrote in capitals is made again under new ones', () => {
  const world = new World();
  const inCapitals = { ...world.moment, newId: () => world.moment.newId().replace('00', 'AB') };
  const [added] = addTree({ name: 'Pine' }, inCapitals);
  world.apply([added]);
  world.apply(
    recordWork([added.row.id], { type: 'water', date: world.today }, world.collection, inCapitals),
  );
  const owned = { records: world.rows('records'), todos: [], photos: [] };
  world.apply([...deleteTree(added.row), ...rescueTree(added.row, owned)]);
  const id = rescuedId(added.row.id);
  expect(world.rows('bonsai')).toMatchObject([{ id, name: 'Pine' }]);
  expect(world.rows('records')).toMatchObject([{ bonsaiId: id, type: 'water' }]);
});

test('a key of a base that names no property gives the tree no day', () => {
  const { world, treeId } = withRecord();
  const tree = { ...world.tree(treeId), ownValues: { stray: 'text' } };
  world.apply([{ ...update('bonsai', tree, { ownValues: {} }), asOf: world.today }]);
  expect(world.tree(treeId).propertyDays).toEqual({ name: world.today });
});
