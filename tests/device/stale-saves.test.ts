import {
  addGarden,
  addPhotos,
  changeTrees,
  create,
  deleteGarden,
  deleteTree,
  editRecords,
  moveEach,
  moveTrees,
  recordGroup,
  recordWork,
  remove,
  SubjectGone,
  treesIn,
  update,
  wayBack,
  type Write,
} from '@bonsai/domain';
import { describe, expect, test } from 'vitest';
import { aMix, aRecord } from '../support/rows';
import { syncAll, WATERING, withServer } from './keeper';

const newKeeper = withServer();

async function withTwoTreesOnABench() {
  const keeper = await newKeeper(2);
  const { phone, treeIds } = keeper;
  for (const name of ['Bench', 'Shelf']) {
    await phone.save((view, moment) => addGarden(name, view.gardens, moment));
  }
  const [bench, shelf] = [...phone.view.gardens.values()];
  await phone.save((view, moment) => moveTrees(treeIds, bench!.id, view, moment));
  await phone.save((view, moment) => recordWork(treeIds, WATERING, view, moment));
  await syncAll(phone);
  return { ...keeper, bench: bench!, shelf: shelf!, tablet: await keeper.another() };
}

test.each(['before it has synced', 'from a menu that was open'])(
  'a tree that was moved out survives when a phone deletes its old garden %s',
  async (when) => {
    const { phone, tablet, tree, bench, shelf, agreed } = await withTwoTreesOnABench();
    const doomed = treesIn(bench.id, phone.view);
    await tablet.save((view, moment) => moveTrees([tree.id], shelf.id, view, moment));
    await syncAll(tablet, ...(when.includes('menu') ? [phone] : []));
    await phone.save(deleteGarden(bench, doomed, phone.moment()));
    const { bonsai, records } = await agreed(phone, tablet);
    expect(bonsai).toMatchObject([{ id: tree.id, gardenId: shelf.id }]);
    expect(records.filter(({ type }) => type === 'water')).toHaveLength(1);
  },
);

describe('when the deletion of its old garden arrives before the move', () => {
  test.each([0, 1, 2, 3, 4, 6, 9, Infinity])(
    'the tree survives with its records and photos (killed after %d writes)',
    async (writes) => {
      const { phone, tablet, tree, bench, shelf, agreed } = await withTwoTreesOnABench();
      const picture = await phone.takePicture();
      await phone.save((view, moment) => addPhotos(view.trees.get(tree.id)!, [picture], moment));
      await agreed(phone, tablet);
      await tablet.save((view, moment) => moveTrees([tree.id], shelf.id, view, moment));
      await tablet.save((view, moment) => recordWork([tree.id], WATERING, view, moment));
      await phone.save(deleteGarden(bench, treesIn(bench.id, phone.view), phone.moment()));
      await syncAll(phone);
      tablet.writesLeft = writes;
      await tablet.sync();
      const { bonsai, records, photos } = await agreed(await tablet.restart(), phone);
      const [photo] = photos;
      expect(bonsai).toMatchObject([
        { name: tree.name, gardenId: shelf.id, coverPhotoId: photo?.id },
      ]);
      expect(photos).toMatchObject([{ storagePath: picture.storagePath, uploadState: 'uploaded' }]);
      expect(records.filter(({ type }) => type === 'water')).toHaveLength(2);
      expect(records.flatMap(({ photoIds }) => photoIds)).toEqual([photo?.id]);
    },
  );

  test('a tree that was deleted by itself stays deleted, though its garden went later', async () => {
    const { phone, tablet, tree, bench, shelf, agreed } = await withTwoTreesOnABench();
    await tablet.save((view, moment) => moveTrees([tree.id], shelf.id, view, moment));
    await phone.save(deleteTree(tree));
    await phone.save(deleteGarden(bench, [], phone.moment()));
    expect((await agreed(phone, tablet)).bonsai.map(({ name }) => name)).toEqual(['Juniper 2']);
  });
});

test('trees that are sent back to a bench that was deleted stay, and log nothing', async () => {
  const { phone, tablet, treeIds, bench, shelf, agreed } = await withTwoTreesOnABench();
  await phone.save((view, moment) => moveTrees(treeIds, shelf.id, view, moment));
  const before = await agreed(phone, tablet);
  await tablet.save(deleteGarden(bench, [], tablet.moment()));
  await syncAll(tablet);
  await phone.save((view, moment) =>
    moveEach(wayBack([...view.trees.values()], view.gardens).edits, view, moment),
  );
  const { bonsai, records } = await agreed(phone, tablet);
  expect(bonsai.map(({ gardenId }) => gardenId)).toEqual([shelf.id, shelf.id]);
  expect(records).toEqual(before.records);
});

describe('what a save reports', () => {
  test('it counts only the trees that changed', async () => {
    const { phone, treeIds } = await newKeeper(3);
    await phone.save(deleteTree(phone.view.trees.get(treeIds[0]!)!));
    const edits = treeIds.map((treeId, at) => ({ treeId, values: at < 2 ? { heightCm: 30 } : {} }));
    const saved = await phone.replica.save(
      (changes) => `Measured ${changes.treeIds.length}`,
      changeTrees(edits, phone.view, phone.moment()),
    );
    expect([saved.changes.treeIds, phone.view.unsent.at(-1)?.label]).toEqual([
      [treeIds[1]],
      'Measured 1',
    ]);
  });

  test('an Undo tells whether all, part or none of it applied', async () => {
    const { phone, tree } = await newKeeper();
    const record = aRecord({ bonsaiId: tree.id });
    await phone.save([create('records', record)]);
    const undoAfter = async (...between: Write[]) => {
      await phone.save([update('records', record, { notes: '', type: 'water' })]);
      const undo = await phone.save([update('records', record, { notes: 'Mine', type: 'pest' })]);
      await phone.save(between);
      const { isEmpty, isPartial } = (await phone.replica.save('Undo', undo)).changes;
      return isEmpty ? 'none' : isPartial ? 'part' : 'all';
    };
    expect([
      await undoAfter(),
      await undoAfter(update('records', record, { notes: 'Theirs' })),
      await undoAfter(update('records', record, { notes: 'Theirs', type: 'wire' })),
    ]).toEqual(['all', 'part', 'none']);
  });

  test('an edit of something that is gone is refused, and nothing is queued', async () => {
    const { phone, tree } = await newKeeper();
    const [mix, record] = [aMix(), aRecord({ bonsaiId: tree.id })];
    await phone.save([create('substrates', mix), create('records', record)]);
    await phone.save([remove('substrates', mix), remove('records', record)]);
    await syncAll(phone);
    const work = { ...WATERING, pictures: [await phone.takePicture()] };
    for (const writes of [
      [update('substrates', mix, { name: 'Coarse' })],
      editRecords(recordGroup([record], [], []), work, false, phone.view, phone.moment()),
    ]) {
      await expect(phone.save(writes)).rejects.toThrow(SubjectGone);
    }
    expect(phone.view.unsent).toEqual([]);
  });
});
