import {
  create,
  remove,
  TABLES,
  update,
  type SyncPage,
  type Table,
  type Write,
} from '@bonsai/domain';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import type { Api } from '../../apps/mobile/src/services/api/api';
import { BACKENDS, tokenKeeper } from '../support/backends';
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
  newCredentials,
  newId,
} from '../support/rows';

// Few ids, shared by all tables, so that writes keep meeting each other's rows.
const IDS = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
const id = fc.constantFrom(...IDS);
const link = fc.option(id);
const day = fc.constantFrom('2026-05-01', '2026-05-02');

const FIELDS = {
  gardens: [aGarden, { sortIndex: fc.nat(3) }],
  substrates: [aMix, { name: fc.constantFrom('A', 'B') }],
  tags: [aTag, { name: fc.constantFrom('A', 'B') }],
  properties: [anOwnProperty, { choices: fc.subarray(['A', 'B']) }],
  kinds: [aKind, { sortIndex: fc.nat(3) }],
  bonsai: [
    aTree,
    { tagIds: fc.subarray(IDS), gardenId: link, substrateId: link, coverPhotoId: link },
  ],
  photos: [aPhoto, { bonsaiId: id, takenOn: day }],
  todos: [aTodo, { bonsaiId: id, dueOn: day }],
  records: [aRecord, { bonsaiId: id, date: day, photoIds: fc.subarray(IDS) }],
} as Record<Table, [(values: object) => never, Record<string, fc.Arbitrary<unknown>>]>;

function writeTo(table: Table): fc.Arbitrary<Write> {
  const [make, fields] = FIELDS[table];
  const row = fc.record({ id, ...fields }).map(make);
  return fc.oneof(
    row.map((values) => create(table, values)),
    fc
      .tuple(row, fc.record(fields, { requiredKeys: [] }))
      .map(([values, set]) => update(table, values, set)),
    row.map((values) => remove(table, values)),
  );
}

const planted = TABLES.flatMap((table) =>
  IDS.map((id) =>
    create(table, FIELDS[table][0]({ id, ...(FIELDS[table][1].bonsaiId && { bonsaiId: id }) })),
  ),
);
const write = fc.oneof(
  ...TABLES.map((table) => ({
    arbitrary: writeTo(table),
    weight: FIELDS[table][1].bonsaiId ? 4 : 1,
  })),
);

function comparable({ cursor: _, epoch: _epoch, ...page }: SyncPage) {
  const sorted = (rows: object[]) =>
    [...new Set(rows.map((row) => JSON.stringify(Object.entries(row).sort())))].sort();
  return Object.entries(page)
    .sort()
    .map(([name, value]) => [name, Array.isArray(value) ? sorted(value) : value]);
}

/** What a device sees after each batch, and what one that slept through them all sees. */
async function play(api: Api, batches: Write[][]) {
  await api.sendBatch({ id: newId(), writes: planted });
  const first = await api.sync({});
  const pages = [first];
  for (const writes of batches) {
    await api.sendBatch({ id: newId(), writes });
    pages.push(await api.sync({ since: pages.at(-1)!.cursor }));
  }
  return [...pages, await api.sync({ since: first.cursor })].map(comparable);
}

test('every backend answers random batches as the stand-in does', async () => {
  const backends = await Promise.all(BACKENDS.map(({ start }) => start()));
  onTestFinished(async () => void (await Promise.all(backends.map((backend) => backend.close()))));
  const batches = fc.array(fc.array(write, { maxLength: 8 }), { minLength: 4, maxLength: 10 });
  const property = fc.asyncProperty(batches, async (script) => {
    const [expected, ...others] = await Promise.all(
      backends.map(async (backend) => {
        const tokens = await backend.connect(tokenKeeper()).signUp(newCredentials());
        return play(backend.connect(tokenKeeper(tokens)), script);
      }),
    );
    for (const seen of others) expect(seen).toEqual(expected);
  });
  // Shrinking would sign up more accounts than one address may.
  await fc.assert(property, { seed: 2027, numRuns: 60, endOnFailure: true });
});
