import {
  changeTrees,
  collectionOf,
  correctEntry,
  create,
  DEFAULT_SETTINGS,
  deleteEntries,
  isChangeEntry,
  update,
  type Row,
  type SyncPage,
  type TreeValues,
} from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aMix, anOwnProperty, aRecord, newId } from '../support/rows';
import { onEveryBackend, refusal } from './keeper';

const collectionIn = (page: SyncPage) =>
  collectionOf((table) => new Map(page[table].map((row: Row) => [row.id, row])), DEFAULT_SETTINGS);

/** The writes of a device that last saw this page. */
function put(page: SyncPage, values: TreeValues, day: string) {
  const moment = { today: '2026-12-01', now: new Date().toISOString(), newId };
  return changeTrees([{ treeId: page.bonsai[0]!.id, values }], collectionIn(page), moment, { day });
}

const entryOf = ({ records }: SyncPage, to: string) =>
  records.filter(isChangeEntry).find(({ change }) => change.to.startsWith(to))!;

onEveryBackend((newKeeper) => {
  test('for each property the later day stands, and a write with no day always applies', async () => {
    const { changesOf, tree } = await newKeeper();
    const set = async (values: object, asOf?: string) =>
      (await changesOf({ ...update('bonsai', tree, values), ...(asOf && { asOf }) })).bonsai[0];
    await set({ heightCm: 34 }, '2026-06-30');
    expect(await set({ heightCm: 31, species: 'Ulmus' }, '2026-06-05')).toMatchObject({
      heightCm: 34,
      species: 'Ulmus',
      propertyDays: { heightCm: '2026-06-30', species: '2026-06-05' },
    });
    expect(await set({ heightCm: 35 }, '2026-06-30')).toMatchObject({ heightCm: 35 });
    expect(await set({ heightCm: 20, updatedAt: tree.updatedAt })).toMatchObject({ heightCm: 20 });
    await set({ heightCm: 99 }, '2999-01-01');
    expect(await set({ heightCm: 10 }, '2016-01-01')).toMatchObject({ heightCm: 99 });
    const today = new Date().toISOString().slice(0, 10);
    expect(await set({ heightCm: 36 }, today)).toMatchObject({ heightCm: 36 });
    await expect(set({ heightCm: 1 }, '2026-02-30')).rejects.toMatchObject(
      refusal(400, 'writes.0.asOf'),
    );
  });

  test('a tree follows its log when an entry is redated or deleted, by entries that the device never saw', async () => {
    const { all, send } = await newKeeper();
    const [mix, other, price] = [aMix({ name: 'Old' }), aMix({ name: 'New' }), anOwnProperty()];
    await send(create('substrates', mix), create('substrates', other), create('properties', price));
    const blank = await all();
    await send(
      ...put(blank, { heightCm: 340, substrateId: other.id, [price.id]: '90' }, '2026-09-01'),
    );
    const stale = await all();
    await send(
      ...put(blank, { heightCm: 32, substrateId: mix.id, [price.id]: '50' }, '2026-07-01'),
    );
    await send(
      ...deleteEntries([entryOf(stale, '340'), entryOf(stale, '90')], []),
      ...correctEntry(entryOf(stale, 'New'), { day: '2026-06-01' }, collectionIn(stale)),
    );
    const page = await all();
    expect(page.bonsai[0]).toMatchObject({
      heightCm: 32,
      substrateId: mix.id,
      ownValues: { [price.id]: '50' },
      propertyDays: { heightCm: '2026-07-01', substrate: '2026-07-01' },
    });
    expect(entryOf(page, 'Old').change).toMatchObject({ fromId: other.id, toId: mix.id });
  });

  test('an entry changes its tree only when the write asks for it, and never to an invalid value', async () => {
    const { all, send, bonsaiId } = await newKeeper();
    await send(...put(await all(), { heightCm: 32 }, '2026-07-01'));
    await send({ op: 'delete', table: 'records', id: entryOf(await all(), '32').id });
    expect((await all()).bonsai[0]?.heightCm).toBe(32);
    const change = { field: 'heightCm', from: '', to: 'tall' };
    const nonsense = aRecord({ bonsaiId, type: 'propertyChange', date: '2026-07-02', change });
    await send(create('records', nonsense), update('records', nonsense, { date: '2026-08-01' }));
    expect((await all()).bonsai[0]?.heightCm).toBe(32);
  });
});
