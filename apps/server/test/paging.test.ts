import { create, LIMITS, readPage, remove, TABLES, update, type SyncPage } from '@bonsai/domain';
import { describe, expect, test } from 'vitest';
import { aGarden, aPhoto, aRecord, aTree, newId } from '../../../tests/support/rows';
import { STACKS } from '../../../tests/support/stacks';
import { forThisTest, signUp, times } from './client';

const sizeOf = (page: SyncPage) =>
  [...TABLES, 'deleted' as const, 'moved' as const].reduce(
    (sum, name) => sum + page[name].length,
    page.settings ? 1 : 0,
  );
const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

describe.each(STACKS)('$name', ({ start }) => {
  test('a long history comes in pages, trees first and records in the order they were written', async () => {
    const keeper = await signUp(await forThisTest(start()));
    const records = times(21_000, () => aRecord({ bonsaiId: keeper.bonsaiId }));
    await keeper.send(records.map((record) => create('records', record)));
    await keeper.send([create('gardens', aGarden())]);
    const pages = await keeper.pages();
    expect(pages.map(sizeOf)).toEqual([10_000, 10_000, 1003]);
    expect(pages.map((page) => page.total)).toEqual([21_002, null, null]);
    expect(pages[0]).toMatchObject({
      gardens: { length: 1 },
      bonsai: { length: 1 },
      settings: { units: 'cm' },
    });
    expect(pages.flatMap((page) => idsOf(page.records))).toEqual(idsOf(records));

    // What changes between pages comes with the next sync.
    const { next, cursor, epoch } = pages[1]!;
    const [edited, gone] = [records.at(-1)!, records.at(-2)!];
    await keeper.send([update('records', edited, { notes: 'Late' }), remove('records', gone)]);
    expect(await keeper.sync({ page: next! })).toMatchObject({
      cursor,
      next: null,
      records: { length: 1001 },
    });
    expect(await keeper.sync({ since: cursor })).toMatchObject({
      records: [{ notes: 'Late' }],
      deleted: [{ id: gone.id }],
    });

    // The first release numbered its lists. Such a token starts them again, under its own cursor.
    const numbered = await keeper.sync({ page: next!.replace('_records_', '_7_') });
    expect(numbered).toMatchObject({ cursor, bonsai: pages[0]!.bonsai, next: expect.any(String) });
    expect(numbered.records[0]).toEqual(pages[0]!.records[0]);
    expect(await keeper.sync({ page: next!.replace(epoch, newId()) })).toMatchObject({
      epoch,
      total: 21_001,
      bonsai: { length: 1 },
    });

    const { cursor: since } = await keeper.sync({ since: cursor });
    await keeper.send(
      records.slice(0, 2 * LIMITS.pageRows).map((record) => remove('records', record)),
    );
    expect((await keeper.pages({ since })).map((page) => page.deleted.length)).toEqual([
      10_000, 10_000,
    ]);
  });

  test('long texts end a page early, and none is lost', async () => {
    const keeper = await signUp(await forThisTest(start()));
    const trees = times(120, () => aTree({ story: 'x'.repeat(LIMITS.story) }));
    const records = times(700, () =>
      aRecord({ bonsaiId: keeper.bonsaiId, notes: 'x'.repeat(LIMITS.notes) }),
    );
    await keeper.send([
      ...trees.map((tree) => create('bonsai', tree)),
      ...records.map((record) => create('records', record)),
    ]);
    const pages = await keeper.pages();
    expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(5_100_000);
    expect(pages.flatMap((page) => idsOf([...page.bonsai, ...page.records]))).toEqual(
      idsOf([keeper.tree, ...trees, ...records]),
    );
  });

  test('a tree that is deleted takes along a history of any length', async () => {
    const keeper = await signUp(await forThisTest(start()));
    await keeper.send(times(9000, () => create('records', aRecord({ bonsaiId: keeper.bonsaiId }))));
    await keeper.send([remove('bonsai', keeper.tree)]);
    expect((await keeper.sync()).records).toEqual([]);
  });

  test('short rows lack only the optional fields that are empty', async () => {
    const keeper = await signUp(await forThisTest(start()));
    const { bonsaiId } = keeper;
    const plain = aRecord({ bonsaiId });
    const texts = ['null', '[]', '{}', ' ', 'it’s "dry", \\ \n 苔 🌲'];
    await keeper.send([
      create('records', plain),
      ...texts.map((notes) => create('records', aRecord({ bonsaiId, notes }))),
      create('bonsai', aTree({ heightCm: 0.1 + 0.2, estGermYear: 1990 })),
      create('gardens', aGarden({ sortIndex: 0 })),
      create('photos', aPhoto({ bonsaiId })),
    ]);
    const [whole, short] = [await keeper.sync(), await keeper.sync({ short: 'true' })];
    const { id, type, date, createdAt } = plain;
    expect(whole.records[0]).toStrictEqual(plain);
    expect(short.records[0]).toStrictEqual({ id, bonsaiId, type, date, createdAt });
    expect(short.records.slice(1).map(({ notes }) => notes)).toEqual(texts);
    expect(short.photos[0]?.uploadState).toBe('pending');
    expect(readPage(short)).toStrictEqual(whole);
  });

  test('a page is compressed for a client that accepts it', async () => {
    const keeper = await signUp(await forThisTest(start()));
    await keeper.send(times(50, () => create('gardens', aGarden())));
    for (const encoding of ['br', 'gzip', 'identity']) {
      const { headers, json } = await keeper.request('GET /sync', {
        headers: { 'Accept-Encoding': encoding },
      });
      expect([headers.get('Content-Encoding') ?? 'identity', json.gardens.length]).toEqual([
        encoding,
        50,
      ]);
    }
  });
});
