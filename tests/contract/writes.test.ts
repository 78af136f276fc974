import { create, LIMITS, onlyWhile, remove, update, type Write } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aGarden, aMix, aRecord, aTodo, aTree, batchOf, EVER, newId } from '../support/rows';
import { onEveryBackend, refusal } from './keeper';

onEveryBackend((newKeeper) => {
  test('a committed batch that is sent again changes nothing', async () => {
    const { api, send, all, tree } = await newKeeper();
    const batch = batchOf(update('bonsai', tree, { heightCm: 30 }));
    await Promise.all([api.sendBatch(batch), api.sendBatch(batch)]);
    await send(update('bonsai', tree, { heightCm: 32 }));
    const before = await all();
    await api.sendBatch(batch);
    expect(await all()).toEqual(before);
    expect(before.bonsai[0]?.heightCm).toBe(32);
  });

  test('a value that rows repeat is cleaned in each, and refused each time that it is wrong', async () => {
    const { api, send, all, tree } = await newKeeper();
    await send(...[1, 2].map(() => create('bonsai', aTree({ name: ' Elm ' }))));
    expect((await all()).bonsai.slice(1).map(({ name }) => name)).toEqual(['Elm', 'Elm']);
    const on = (date: string) => create('records', aRecord({ bonsaiId: tree.id, date }));
    for (const good of [[on('2026-02-28'), on('2026-02-28')], []]) {
      await expect(api.sendBatch(batchOf(...good, on('2026-02-30')))).rejects.toMatchObject(
        refusal(400, `writes.${good.length}.row.date`),
      );
    }
  });

  test('a failure in the middle writes nothing, and does not use up the batch id', async () => {
    const { api, tree } = await newKeeper();
    const before = await api.sync({ since: EVER });
    const good: Write[] = [
      create('gardens', aGarden()),
      { op: 'update', table: 'settings', set: { units: 'in' } },
      remove('bonsai', tree),
    ];
    const id = newId();
    const failures: [Write, string][] = [
      [create('bonsai', aTree({ name: ' ' })), 'row.name'],
      [update('bonsai', aTree(), { name: 'Never here' }), 'id'],
      [create('records', aRecord({ bonsaiId: newId() })), 'row.bonsaiId'],
      [create('bonsai', aTree({ gardenId: newId() })), 'row.gardenId'],
      [create('bonsai', aTree({ substrateId: newId() })), 'row.substrateId'],
    ];
    for (const [bad, field] of failures) {
      const writes = [...good, bad, create('gardens', aGarden())];
      await expect(api.sendBatch({ id, writes })).rejects.toMatchObject(
        refusal(400, `writes.3.${field}`),
      );
    }
    expect(await api.sync({ since: EVER })).toEqual(before);
    await api.sendBatch({ id, writes: good });
    expect((await api.sync({})).gardens).toHaveLength(1);
  });

  test('among batches that arrive together, a refused one harms no other', async () => {
    const { send, all, bonsaiId } = await newKeeper();
    const results = await Promise.allSettled(
      Array.from({ length: 30 }, (_, n) =>
        send(
          create('records', aRecord({ bonsaiId, notes: String(n % 3) })),
          create('todos', aTodo({ bonsaiId: n % 3 ? bonsaiId : newId() })),
        ),
      ),
    );
    expect(results.map(({ status }) => status)).toEqual(
      results.map((_, n) => (n % 3 ? 'fulfilled' : 'rejected')),
    );
    const { records, todos } = await all();
    expect(
      records
        .map(({ notes }) => notes)
        .sort()
        .join(''),
    ).toBe('1'.repeat(10) + '2'.repeat(10));
    expect(todos).toHaveLength(20);
  });

  test('other ids may point ahead or nowhere', async () => {
    const { changesOf, bonsaiId } = await newKeeper();
    const record = aRecord({ bonsaiId, fromTodoId: newId(), photoIds: [newId()] });
    const todo = aTodo({ bonsaiId, doneRecordId: record.id });
    expect(await changesOf(create('todos', todo), create('records', record))).toMatchObject({
      records: [record],
      todos: [todo],
    });
  });

  test('a write with `when` applies only while the row matches, at that point of the batch', async () => {
    const { send, all, bonsaiId, tree } = await newKeeper();
    const todo = aTodo({ bonsaiId });
    await send(create('todos', todo));
    const whileOpen = onlyWhile('todos', todo.id, { status: 'open' });
    const note = (notes: string, when: object): Write => ({
      ...create('records', aRecord({ bonsaiId, notes })),
      ...when,
    });
    const action = (name: string) => [
      note(name, whileOpen),
      { ...update('todos', todo, { status: 'done' }), ...whileOpen },
      note('late', whileOpen),
    ];
    await send(...action('first'));
    await send(...action('second'));
    await send(
      note('no row', onlyWhile('todos', newId(), {})),
      note('named', onlyWhile('bonsai', bonsaiId, { name: tree.name, species: null })),
    );
    expect((await all()).records.map(({ notes }) => notes)).toEqual(['first', 'named']);
  });

  test('the first create stands, and an update changes only its fields', async () => {
    const { send, all, tree } = await newKeeper();
    await send(create('bonsai', { ...tree, name: 'Second' }));
    await send(update('bonsai', tree, { heightCm: 30, species: 'Juniperus', source: 'Club' }));
    await send(update('bonsai', tree, { heightCm: 32, potDepthCm: 5, source: null }));
    expect((await all()).bonsai).toEqual([
      {
        ...tree,
        heightCm: 32,
        species: 'Juniperus',
        potDepthCm: 5,
        propertyDays: expect.any(Object),
        propertyTimes: expect.any(Object),
      },
    ]);
  });

  test('stories are merged, and both versions of a passage are kept past the limit', async () => {
    const { changesOf, send, tree } = await newKeeper();
    const edit = async (story: string, base: string) =>
      (await changesOf({ ...update('bonsai', tree, { story }), base: { story: base } })).bonsai[0]
        ?.story;
    await edit('One\nTwo\nThree', '');
    await edit('One!\nTwo\nThree', 'One\nTwo\nThree');
    expect(await edit('One\nTwo\nThree!', 'One\nTwo\nThree')).toBe('One!\nTwo\nThree!');
    const [theirs, mine] = ['a'.repeat(LIMITS.story), 'b'.repeat(LIMITS.story)];
    await send({ ...update('bonsai', tree, { story: theirs }), base: {} });
    expect(await edit(mine, 'old')).toBe(`${theirs}\n${mine}`);
  });

  test('a NUL and half a surrogate pair are dropped', async () => {
    const { changesOf } = await newKeeper();
    const page = await changesOf(
      create('bonsai', aTree({ name: 'Pi\0ne\ud83c 🌲' })),
      create('substrates', aMix({ components: [{ type: '\udf32la\0va', parts: 0.5 }] })),
    );
    expect(page.bonsai[0]?.name).toBe('Pine 🌲');
    expect(page.substrates[0]?.components).toEqual([{ type: 'lava', parts: 0.5 }]);
  });

  test('a value past its limit is refused at its field', async () => {
    const { send, bonsaiId } = await newKeeper();
    const cases: [Write, string][] = [
      [create('gardens', aGarden({ name: 'x'.repeat(61) })), 'name'],
      [create('bonsai', aTree({ name: '🌲'.repeat(81) })), 'name'],
      [create('bonsai', aTree({ species: 'x'.repeat(201) })), 'species'],
      [create('bonsai', aTree({ story: 'x'.repeat(100_001) })), 'story'],
      [create('bonsai', aTree({ heightCm: 0 })), 'heightCm'],
      [create('bonsai', aTree({ trunkWidthCm: 1000.1 })), 'trunkWidthCm'],
      [create('bonsai', aTree({ potDepthCm: 0.4 })), 'potDepthCm'],
      [create('bonsai', aTree({ estGermYear: 10_000 })), 'estGermYear'],
      [create('records', aRecord({ bonsaiId, notes: 'x'.repeat(10_001) })), 'notes'],
      [create('records', aRecord({ bonsaiId, date: '2026-02-30' })), 'date'],
      [create('todos', aTodo({ bonsaiId, repeatDays: 3651 })), 'repeatDays'],
      [create('substrates', aMix({ components: [] })), 'components'],
    ];
    for (const [write, field] of cases) {
      await expect(send(write)).rejects.toMatchObject(refusal(400, `writes.0.row.${field}`));
    }
    await send(
      create('bonsai', aTree({ name: '🌲'.repeat(80), heightCm: 1000, acquiredOn: '9999-12-31' })),
    );
  });

  test('a batch holds 50,000 writes and no more', async () => {
    const { api, tree } = await newKeeper();
    const writes = Array<Write>(LIMITS.batchWrites).fill(update('bonsai', tree, { heightCm: 1 }));
    await api.sendBatch({ id: newId(), writes });
    await expect(
      api.sendBatch({ id: newId(), writes: [...writes, ...writes.slice(-1)] }),
    ).rejects.toMatchObject({ status: 400, message: expect.stringContaining('50,000') });
  });

  test('a batch from another epoch is refused, even one that was committed', async () => {
    const { api, all } = await newKeeper();
    const batch = batchOf(create('gardens', aGarden()));
    await api.sendBatch({ ...batch, epoch: (await all()).epoch });
    await expect(api.sendBatch({ ...batch, epoch: newId() })).rejects.toMatchObject(
      refusal(409, 'epoch'),
    );
    expect((await all()).gardens).toHaveLength(1);
  });
});
