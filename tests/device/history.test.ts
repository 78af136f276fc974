import {
  addDays,
  applyWrites,
  create,
  DEFAULT_SETTINGS,
  Draft,
  newestFirst,
  perTable,
  remove,
  RowSet,
  sourceOver,
  SubjectGone,
  update,
  type RowLists,
  type Write,
} from '@bonsai/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPhoto, aRecord } from '../support/rows';
import { syncAll, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy, snapshotOf } from './snapshot';

const newKeeper = withServer();

const day = fc.nat(15).map((ago) => addDays('2026-06-20', -ago));
const type = fc.constantFrom('water', 'prune', 'repot');
const edit = fc.record({
  op: fc.constantFrom('add', 'add photo', 'change', 'delete', 'delete photo'),
  at: fc.nat(),
  date: day,
  type,
});
const query = fc.record(
  { kind: type, from: day, until: day, limit: fc.integer({ min: 1, max: 12 }) },
  { requiredKeys: [] },
);

test('pages, filters and summaries agree with a plain list, under unsent and crossing edits', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ at: fc.nat(), date: day, type }), { minLength: 20, maxLength: 60 }),
      fc.array(edit, { maxLength: 6 }),
      fc.array(edit, { maxLength: 12 }),
      fc.array(query, { minLength: 10 }),
      async (stored, elsewhere, unsent, queries) => {
        useSizes({ chunkRows: 4, listedChunks: 2 });
        const { phone, trees, treeIds, another } = await newKeeper(3);
        const model = new Draft(
          sourceOver(new RowSet(), {
            settings: DEFAULT_SETTINGS,
            now: () => new Date().toISOString(),
            absence: () => 'unknown',
            uploadState: () => 'pending',
          }),
        );
        const save = (app: typeof phone, writes: Write[]) => {
          applyWrites(model, writes);
          // An edit of a record that was deleted is refused, and changes nothing in the model either.
          return app.save(writes).catch((error) => expect(error).toBeInstanceOf(SubjectGone));
        };
        const owner = (at: number) => treeIds[at % 3]!;
        const records = stored.map(({ at, ...rest }) => aRecord({ ...rest, bonsaiId: owner(at) }));
        const photos = records
          .slice(0, 5)
          .map((r) => aPhoto({ bonsaiId: r.bonsaiId, takenOn: r.date }));
        // The rows that it names are as they first were, like those of a form that stayed open.
        const writeOf = ({ op, at, ...values }: (typeof unsent)[0]): Write =>
          ({
            add: create('records', aRecord({ ...values, bonsaiId: owner(at) })),
            'add photo': create('photos', aPhoto({ bonsaiId: owner(at), takenOn: values.date })),
            change: update('records', records[at % 8]!, values),
            delete: remove('records', records[at % 8]!),
            'delete photo': remove('photos', photos[at % 5]!),
          })[op];

        for (const tree of trees) model.put('bonsai', tree);
        await save(
          phone,
          records.map((row) => create('records', row)),
        );
        await save(
          phone,
          photos.map((row) => create('photos', row)),
        );
        await syncAll(phone);
        const tablet = await another();
        await save(tablet, elsewhere.map(writeOf));
        await syncAll(tablet, phone);
        for (const each of unsent) await save(phone, [writeOf(each)]);

        const rows = perTable((table) => [...model.written.of(table).values()]) as RowLists;
        const check = async (app: typeof phone) => {
          expect(await shownBy(app)).toEqual(snapshotOf({ ...rows, settings: DEFAULT_SETTINGS }));
          for (const asked of queries) {
            const { kind, from = '', until = 'z', limit = Infinity } = asked;
            const matching = rows.records
              .filter((row) => row.bonsaiId !== treeIds[0] && row.type === (kind ?? row.type))
              .filter(({ date }) => date >= from && date <= until)
              .sort(newestFirst('records'));
            const wanted = matching.filter(({ date }) => date >= (matching[limit - 1]?.date ?? ''));
            const page = await app.replica.read({
              ...asked,
              table: 'records',
              treeIds: treeIds.slice(1),
            });
            expect(page.rows).toEqual(wanted);
            if (wanted.length < matching.length) expect(page.hasMore).toBe(true);
            if (matching.length < limit) expect(page.hasMore).toBe(false);
          }
        };
        await check(phone);
        await check(await phone.restart());
      },
    ),
    { numRuns: 25, seed: 1, endOnFailure: true },
  ));

test('Undo of a delete brings the record back as it last was, not as an open screen showed it', async () => {
  const { phone, tree, another, agreed } = await newKeeper();
  const record = aRecord({ bonsaiId: tree.id });
  await phone.save([create('records', record)]);
  await syncAll(phone);
  const tablet = await another();
  const corrected = { notes: 'Rain water', date: '2026-04-02' };
  await tablet.save([update('records', record, corrected)]);
  await syncAll(tablet, phone);
  await phone.save(await phone.save([remove('records', record)]));
  expect((await agreed(phone, tablet)).records).toEqual([{ ...record, ...corrected }]);
});
