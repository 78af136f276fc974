import {
  create,
  DEFAULT_SETTINGS,
  placeOf,
  remove,
  ROW_FIELDS,
  TABLES,
  update,
  type Settings,
} from '@bonsai/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  aGarden,
  aKind,
  aMix,
  anOwnProperty,
  aPhoto,
  aRecord,
  aTag,
  aTodo,
  aTree,
  EVER,
  newId,
} from '../support/rows';
import { onEveryBackend, refusal } from './keeper';

const TEXT = `"Érable" \\ 'もみじ' 🍁\n\t<b>; drop table bonsai; -- $1 ? \u0001\u2028.`;

function fullRows() {
  const gardens = aGarden({ name: '007', sortIndex: -1.5 });
  const substrates = aMix({ name: 'null', components: [{ type: TEXT, parts: 1 / 3 }] });
  const tags = aTag({ name: '[]' });
  const properties = anOwnProperty({
    unit: '€',
    choices: ['1e3'],
    hiddenAt: '2026-05-02T08:00:00.000Z',
  });
  const kinds = aKind({ icon: 'flower', hiddenAt: '2026-05-02T08:00:00.000Z' });
  const bonsai = aTree({
    name: '["a"]',
    gardenId: gardens.id,
    substrateId: substrates.id,
    species: TEXT,
    commonName: '1e3',
    style: '',
    source: '{}',
    acquiredOn: '0001-01-01',
    estGermYear: 1850,
    heightCm: 0.1 + 0.2,
    trunkWidthCm: 2.54 * 1.1,
    potLengthCm: 20,
    potWidthCm: 15,
    potDepthCm: 0.5,
    potDescription: 'Oval',
    ownValues: { [properties.id]: TEXT },
    propertyDays: { heightCm: '2026-05-02' },
    propertyTimes: { heightCm: '2026-05-02T08:00:00+09:00' },
    previousGardenId: newId(),
    moves: [{ gardenId: null, day: '2026-05-02', savedAt: '2026-05-02T08:00:00+09:00' }],
    tagIds: [tags.id],
    departure: { reason: 'sold', day: '2026-05-03', note: TEXT },
    walkIndexes: { [gardens.id]: 2.5 },
    story: ` ${TEXT}\r\n`,
    coverPhotoId: newId(),
    updatedAt: '2026-05-02T08:00:00+09:00',
  });
  const bonsaiId = bonsai.id;
  const photos = aPhoto({ bonsaiId, datedBy: 'keeper' });
  const todos = aTodo({
    bonsaiId,
    kindId: kinds.id,
    title: TEXT,
    repeatDays: 7,
    repeatMonths: [3, 12],
    repeatYearlyOn: '02-29',
    countedFrom: '2026-06-01',
    checkDays: 42,
    outcome: 'stillFine',
    occurrenceOf: newId(),
    status: 'done',
    doneRecordId: newId(),
    batchId: newId(),
    completionId: newId(),
  });
  const records = aRecord({
    bonsaiId,
    type: 'propertyChange',
    kindId: kinds.id,
    details: { product: TEXT, amount: '6' },
    potting: [{ field: 'substrate', from: '', to: TEXT, toId: newId(), entryId: newId() }],
    notes: TEXT,
    completionId: newId(),
    photoIds: [newId(), photos.id],
    change: {
      field: 'heightCm',
      from: TEXT,
      to: '32',
      fromId: newId(),
      toId: newId(),
      fromKnown: { day: '2026-05-01', savedAt: '2026-05-01T08:00:00.000Z' },
    },
    fromTodoId: todos.id,
    batchId: newId(),
  });
  return { gardens, substrates, tags, properties, kinds, bonsai, photos, todos, records };
}

onEveryBackend((newKeeper) => {
  test('every field of every table comes back as it was sent', async () => {
    const { changesOf } = await newKeeper();
    const rows = fullRows();
    const page = await changesOf(...TABLES.map((table) => create(table, rows[table])));
    for (const table of TABLES) {
      const filled = Object.entries(rows[table]).filter(([, value]) => value !== null);
      expect(filled.map(([name]) => name).sort()).toEqual(Object.keys(ROW_FIELDS[table]).sort());
      expect(page[table]).toEqual([rows[table]]);
    }
  });

  test('an optional field that is left out is answered as null', async () => {
    const { changesOf } = await newKeeper();
    const tree = aTree();
    const { id, name, createdAt, updatedAt } = tree;
    expect(
      (await changesOf(create('bonsai', { id, name, createdAt, updatedAt } as never))).bonsai,
    ).toEqual([tree]);
  });

  test('a field that is edited back to its default comes back as that default', async () => {
    const { send, changesOf, bonsaiId } = await newKeeper();
    const defaults = { notes: '', details: {}, potting: [], kindId: null };
    const { id, notes, details, potting, kindId } = fullRows().records;
    const record = aRecord({ id, bonsaiId, notes, details, potting, kindId });
    await send(create('records', record));
    const { records } = await changesOf(update('records', record, defaults));
    expect(records).toEqual([{ ...record, ...defaults }]);
  });

  test('numbers are stored unrounded', async () => {
    const { changesOf } = await newKeeper();
    const finite = fc.double({ noNaN: true, noDefaultInfinity: true }).map((number) => number + 0);
    const sizes = fc.noBias(fc.double({ min: 0.5, max: 300, noNaN: true }));
    const gardens = fc
      .sample(fc.oneof(finite, sizes), { seed: 1, numRuns: 3000 })
      .map((sortIndex) => aGarden({ sortIndex }));
    expect(
      (await changesOf(...gardens.map((garden) => create('gardens', garden)))).gardens,
    ).toEqual(gardens);
  });

  test('settings come with a first sync, and later only when changed', async () => {
    const { api, all, changesOf } = await newKeeper();
    expect(await all()).toMatchObject({
      settings: DEFAULT_SETTINGS,
      next: null,
      total: null,
      restoredCursor: null,
    });
    expect((await api.sync({ since: EVER })).settings).toEqual(DEFAULT_SETTINGS);
    const set: Partial<Settings> = {
      visibleProperties: ['species'],
      logPropertyChanges: false,
      showAllGarden: false,
    };
    await changesOf({ op: 'update', table: 'settings', set });
    expect(
      (await changesOf({ op: 'update', table: 'settings', set: { units: 'in' } })).settings,
    ).toEqual({ ...set, units: 'in' });
    expect((await changesOf(create('gardens', aGarden()))).settings).toBeNull();
  });

  test('the cursor rises with each write, and a reader beside many writers misses nothing', async () => {
    const { api, send, all, bonsaiId } = await newKeeper();
    const records = Array.from({ length: 60 }, () => aRecord({ bonsaiId }));
    let { cursor } = await all();
    let done = false;
    const writing = Promise.all(records.map((record) => send(create('records', record)))).finally(
      () => (done = true),
    );
    const seen: string[] = [];
    for (let last = false; !last;) {
      last = done;
      const page = await api.sync({ since: cursor });
      expect(page.cursor > cursor).toBe(page.records.length > 0);
      seen.push(...page.records.map(({ id }) => id));
      cursor = page.cursor;
    }
    await writing;
    expect(seen.sort()).toEqual(records.map(({ id }) => id).sort());
  });

  test('a first sync lists no deletions or moves', async () => {
    const { send, all, bonsaiId } = await newKeeper();
    const record = aRecord({ bonsaiId });
    await send(create('records', record));
    await send(update('records', record, { date: '2020-01-01' }), remove('records', record));
    expect(await all()).toMatchObject({ records: [], deleted: [], moved: [] });
  });

  test('`moved` lists each place that a row has left, and never where it is', async () => {
    const { api, send, all, changesOf, bonsaiId } = await newKeeper();
    const record = aRecord({ bonsaiId, date: '2026-05-01' });
    const on = (date: string) => placeOf('records', { ...record, date });
    await send(create('records', record));
    const { cursor: since } = await all();
    expect((await changesOf(update('records', record, { notes: 'Stays' }))).moved).toEqual([]);
    await send(update('records', record, { date: '2026-05-02' }));
    expect((await changesOf(update('records', record, { date: '2026-05-03' }))).moved).toEqual([
      on('2026-05-02'),
    ]);
    await send(update('records', record, { date: '2026-05-01' }));
    expect((await api.sync({ since })).moved).toEqual([on('2026-05-02'), on('2026-05-03')]);
    expect(
      await changesOf(update('records', record, { date: '2026-05-04' }), remove('records', record)),
    ).toMatchObject({
      moved: [on('2026-05-01')],
      deleted: [on('2026-05-04')],
    });
    expect(await changesOf(create('records', record))).toMatchObject({
      moved: [on('2026-05-04')],
      deleted: [],
    });
  });

  test('`moved` still tells of a row whose new tree was then deleted', async () => {
    const { api, send, all, bonsaiId } = await newKeeper();
    const [other, todo] = [aTree(), aTodo({ bonsaiId })];
    await send(create('bonsai', other), create('todos', todo));
    const { cursor: since } = await all();
    await send(update('todos', todo, { bonsaiId: other.id }));
    await send(remove('bonsai', other));
    expect((await api.sync({ since })).moved).toEqual([placeOf('todos', todo)]);
  });

  test('a malformed `since` or `page` is refused', async () => {
    const { api } = await newKeeper();
    await expect(api.sync({ since: 'yesterday' })).rejects.toMatchObject(refusal(400, 'since'));
    await expect(api.sync({ page: 'two' })).rejects.toMatchObject(refusal(400, 'page'));
  });
});
