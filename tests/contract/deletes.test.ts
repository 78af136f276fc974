import { create, perTable, placeOf, remove, update } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aGarden, aMix, aPhoto, aRecord, aTodo, aTree, EVER } from '../support/rows';
import { onEveryBackend } from './keeper';

const NO_ROWS = perTable(() => []);

onEveryBackend((newKeeper) => {
  test('a tree takes its rows along, and stands for them in a sync', async () => {
    const { api, send, tree, bonsaiId } = await newKeeper();
    const [record, earlier, todo, photo] = [
      aRecord({ bonsaiId }),
      aRecord({ bonsaiId }),
      aTodo({ bonsaiId }),
      aPhoto({ bonsaiId }),
    ];
    await send(
      create('records', record),
      create('records', earlier),
      create('todos', todo),
      create('photos', photo),
    );
    await send(remove('records', earlier));
    await send(remove('bonsai', tree));
    // They count as deleted, not as unknown, so a late edit is skipped and not refused.
    await send(
      update('records', record, { notes: 'x' }),
      update('todos', todo, { title: 'x' }),
      update('photos', photo, { width: 1 }),
    );
    const page = await api.sync({ since: EVER });
    expect(page).toMatchObject(NO_ROWS);
    expect(page.deleted).toEqual([{ table: 'bonsai', id: bonsaiId }]);
  });

  test.each([2, 300])('%i trees take along the records of many batches', async (count) => {
    const { send, all, bonsaiId } = await newKeeper();
    const trees = Array.from({ length: count }, () => aTree());
    const kept = aRecord({ bonsaiId });
    await send(create('records', kept), ...trees.map((tree) => create('bonsai', tree)));
    for (let batch = 0; batch < 3; batch++) {
      const records = Array.from({ length: 300 }, (_, n) =>
        aRecord({ bonsaiId: trees[n % count]!.id }),
      );
      await send(...records.map((record) => create('records', record)));
    }
    await send(...trees.map((tree) => remove('bonsai', tree)));
    expect((await all()).records).toEqual([kept]);
  });

  test('a row that leaves a tree before the tree is deleted is kept', async () => {
    const { send, all, tree, bonsaiId } = await newKeeper();
    const [other, record] = [aTree(), aRecord({ bonsaiId })];
    await send(create('bonsai', other), create('records', record));
    await send(update('records', record, { bonsaiId: other.id }), remove('bonsai', tree));
    expect((await all()).records).toEqual([{ ...record, bonsaiId: other.id }]);
  });

  test('the photos that go with a tree leave the rows of other trees that name them', async () => {
    const { send, all, tree, bonsaiId } = await newKeeper();
    const other = aTree();
    const [own, movedIn, kept] = [
      aPhoto({ bonsaiId }),
      aPhoto({ bonsaiId: other.id }),
      aPhoto({ bonsaiId: other.id }),
    ];
    const record = aRecord({ bonsaiId: other.id, photoIds: [kept.id, movedIn.id] });
    await send(
      create('bonsai', { ...other, coverPhotoId: own.id }),
      ...[own, movedIn, kept].map((photo) => create('photos', photo)),
      create('records', record),
    );
    await send(update('photos', movedIn, { bonsaiId }), remove('bonsai', tree));
    expect(await all()).toMatchObject({
      bonsai: [{ id: other.id, coverPhotoId: null }],
      records: [{ id: record.id, photoIds: [kept.id] }],
      photos: [kept],
    });
  });

  test('a garden or a mix leaves its trees, unassigned', async () => {
    const { send, changesOf } = await newKeeper();
    const [garden, mix] = [aGarden(), aMix()];
    const tree = aTree({ gardenId: garden.id, substrateId: mix.id, story: 'Kept' });
    const moves = [expect.objectContaining({ gardenId: garden.id })];
    await send(create('gardens', garden), create('substrates', mix), create('bonsai', tree));
    expect(
      await changesOf(remove('gardens', garden), create('records', aRecord({ bonsaiId: tree.id }))),
    ).toMatchObject({
      bonsai: [{ ...tree, gardenId: null, moves }],
      deleted: [{ table: 'gardens', id: garden.id }],
    });
    expect((await changesOf(remove('substrates', mix))).bonsai).toEqual([
      { ...tree, gardenId: null, substrateId: null, moves },
    ]);
    const late = aTree({ gardenId: garden.id, substrateId: mix.id });
    expect((await changesOf(create('bonsai', late))).bonsai).toEqual([
      { ...late, gardenId: null, substrateId: null },
    ]);
  });

  test('a record goes alone', async () => {
    const { send, changesOf, all, bonsaiId } = await newKeeper();
    const photo = aPhoto({ bonsaiId });
    const record = aRecord({ bonsaiId, photoIds: [photo.id] });
    const todo = aTodo({ bonsaiId, status: 'done', doneRecordId: record.id });
    await send(create('photos', photo), create('records', record), create('todos', todo));
    expect(await changesOf(remove('records', record))).toMatchObject({
      ...NO_ROWS,
      deleted: [placeOf('records', record)],
    });
    expect(await all()).toMatchObject({ photos: [photo], todos: [todo], records: [] });
  });

  test('a photo leaves the lists and covers that held it', async () => {
    const { send, changesOf, tree, bonsaiId } = await newKeeper();
    const [photo, kept] = [aPhoto({ bonsaiId }), aPhoto({ bonsaiId })];
    const [record, former] = [aRecord({ bonsaiId }), aRecord({ bonsaiId, photoIds: [photo.id] })];
    await send(
      create('photos', photo),
      create('photos', kept),
      create('records', record),
      create('records', former),
    );
    await send(
      update('records', record, { photoIds: [photo.id, kept.id] }),
      update('records', former, { photoIds: [] }),
      update('bonsai', tree, { coverPhotoId: photo.id }),
    );
    expect(await changesOf(remove('photos', photo))).toMatchObject({
      bonsai: [tree],
      records: [{ ...record, photoIds: [kept.id] }],
      deleted: [placeOf('photos', photo)],
    });
  });

  test('writes to what is gone are skipped, and the rest of the batch applies', async () => {
    const { send, changesOf, tree, bonsaiId } = await newKeeper();
    const [garden, mix, other] = [aGarden(), aMix(), aTree()];
    await send(create('gardens', garden), create('substrates', mix), create('bonsai', other));
    await send(remove('gardens', garden), remove('substrates', mix), remove('bonsai', tree));
    const note = aRecord({ bonsaiId: other.id });
    const page = await changesOf(
      update('bonsai', tree, { name: 'Late' }),
      remove('bonsai', tree),
      remove('todos', aTodo()),
      create('records', aRecord({ bonsaiId })),
      create('todos', aTodo({ bonsaiId })),
      create('photos', aPhoto({ bonsaiId })),
      create('gardens', garden),
      create('substrates', mix),
      create('bonsai', tree),
      create('records', note),
    );
    expect(page).toMatchObject({ ...NO_ROWS, deleted: [], records: [note] });
  });

  test('a deleted record, to-do or photo can come back', async () => {
    const { api, send, bonsaiId } = await newKeeper();
    const [record, todo, photo] = [
      aRecord({ bonsaiId }),
      aTodo({ bonsaiId }),
      aPhoto({ bonsaiId }),
    ];
    const creates = [create('records', record), create('todos', todo), create('photos', photo)];
    await send(...creates);
    await send(remove('records', record), remove('todos', todo), remove('photos', photo));
    expect(new Set((await api.sync({ since: EVER })).deleted)).toEqual(
      new Set([
        { table: 'records', id: record.id, bonsaiId, date: record.date },
        { table: 'todos', id: todo.id, bonsaiId, date: todo.dueOn },
        { table: 'photos', id: photo.id, bonsaiId, date: photo.takenOn },
      ]),
    );
    await send(...creates);
    expect(await api.sync({ since: EVER })).toMatchObject({
      records: [record],
      todos: [todo],
      photos: [photo],
      deleted: [],
      moved: [],
    });
  });
});
