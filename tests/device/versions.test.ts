import {
  addGarden,
  addTree,
  changeSettings,
  changeTrees,
  cloneTree,
  create,
  labelsOf,
  recordWork,
  remove,
  tagTrees,
  update,
} from '@bonsai/domain';
import { describe, expect, test, vi } from 'vitest';
import { createHttpApi } from '@/services/api/http-api';
import { seal, unseal } from '@/services/storage/seal';
import { tokenKeeper } from '../support/backends';
import { aGarden, aRecord, aTree, newCredentials } from '../support/rows';
import { App, Disk } from './app';
import { syncAll, WATERING, withServer } from './keeper';
import {
  actingAs,
  FIRST_SERVER,
  newerServer,
  type Differences,
  type Values,
} from './other-releases';
import { freshSync, shownBy } from './snapshot';

const newKeeper = withServer();

/** A phone with one tree and one record, whose server acts as another release. */
async function meeting(
  differences: Differences,
  beforeSync = (_treeId: string, _recordId: string) => {},
) {
  const { stack } = await newKeeper();
  const server = await actingAs(stack.url(), differences);
  const tokens = tokenKeeper();
  const api = createHttpApi(server.url, tokens);
  await tokens.write(await api.signUp(newCredentials()));
  const phone = await new App(new Disk(), api).open();
  const tree = aTree();
  const record = aRecord({ bonsaiId: tree.id });
  await phone.save([create('bonsai', tree), create('records', record)]);
  beforeSync(tree.id, record.id);
  await syncAll(phone);
  return { server, phone, treeId: tree.id, onServer: () => freshSync(api) };
}

describe('a newer server', () => {
  async function withExtras(ofTree: Values, ofRecord: Values) {
    const extras = new Map<unknown, Values>();
    return meeting(newerServer(extras), (treeId, recordId) => {
      extras.set(treeId, ofTree).set(recordId, ofRecord);
    });
  }

  test('trees and records with a `status` stay what they are', async () => {
    const { phone, treeId } = await withExtras({ status: 'thriving' }, { status: 'open' });
    const { view, replica } = await phone.restart();
    expect([...view.trees.values()]).toMatchObject([{ id: treeId, status: 'thriving' }]);
    expect(view.openTodos.size).toBe(0);
    expect(Object.keys(view.summaries.get(treeId)!.records)).toEqual(['water']);
    const { rows } = await replica.read({ table: 'records', treeIds: [treeId], kind: 'water' });
    expect(rows).toHaveLength(1);
  });

  test('a clone and the Undo of a delete carry unknown fields and an unknown type', async () => {
    const unknown = { weather: 'rain', type: 'airLayer' };
    const { phone, treeId, onServer } = await withExtras({ status: 'thriving' }, unknown);
    const { records } = await shownBy(phone);
    expect(labelsOf(records[0]!.type).done).toBe('Air layer');

    const undo = await phone.save([remove('records', records[0]!)]);
    await syncAll(phone);
    expect((await onServer()).records).toEqual([]);
    expect(undo).toMatchObject([{ row: unknown }]);
    await phone.save(undo);
    await phone.save((view, moment) =>
      cloneTree(view.trees.get(treeId)!, 'Copy', { photos: [], todos: [], records }, moment),
    );
    await syncAll(phone);
    expect(phone.view.unsent).toEqual([]);
    expect(await onServer()).toMatchObject({
      bonsai: [{ status: 'thriving' }, { status: 'thriving' }],
      records: [unknown, unknown],
    });
  });

  test('what the app knows of such a row is still checked before it is saved', async () => {
    const { phone, treeId } = await withExtras({ status: 'thriving' }, {});
    const copy = { ...phone.view.trees.get(treeId)!, id: aTree().id, name: ' ' };
    await expect(phone.save([create('bonsai', copy)])).rejects.toThrow('Name is required');
  });

  test('the rows of an unknown table are fetched once the app is updated, and only once', async () => {
    const { server, phone, treeId, onServer } = await withExtras({}, {});
    // To an app without tags, their list is one more that it passes over.
    server.differences = { page: (page) => void (page.tags = []) };
    await phone.save((view, moment) => tagTrees([treeId], { add: ['Shohin'] }, view, moment));
    await syncAll(phone);
    const [key] = phone.disk.keys('cache/state') as [string];
    const state = unseal(phone.disk.values.get(key)!) as { tables: string[] };
    const tables = state.tables.filter((table) => table !== 'tags');
    phone.disk.values.set(key, seal({ ...state, tables }));
    server.differences = {};

    const updated = await phone.restart();
    expect(updated.view).toMatchObject({ synced: true, trees: { size: 1 }, tags: { size: 0 } });
    await syncAll(updated);
    expect([...updated.view.tags.values()]).toMatchObject([{ name: 'Shohin' }]);
    expect(await shownBy(updated)).toEqual(await onServer());

    const later = await updated.restart();
    const sync = vi.spyOn(later.api, 'sync');
    await syncAll(later);
    expect(sync.mock.calls).toMatchObject([[{ since: later.replica.cache.state.cursor }]]);
  });
});

describe('the first release as the server', () => {
  test('sync goes on, and rows get the fields that it lacks', async () => {
    const { phone, treeId, onServer } = await meeting(FIRST_SERVER);
    await phone.save((view, moment) => addGarden('Bench', view.gardens, moment));
    await phone.save((_, moment) => addTree({ name: 'Maple' }, moment));
    await phone.save((view, moment) => recordWork([treeId], WATERING, view, moment));
    await syncAll(phone);
    expect(phone.view.unsent).toEqual([]);
    expect(phone.view.trees.get(treeId)).toMatchObject({ tagIds: [], moves: [], departure: null });
    expect(await onServer()).toMatchObject({ gardens: [{}], bonsai: [{}, {}], records: [{}, {}] });
  });

  test('with logging off, a value of today goes through, and one of a past day waits', async () => {
    const { server, phone, treeId, onServer } = await meeting(FIRST_SERVER);
    const put = (heightCm: number, day: string) =>
      phone.save((view, moment) =>
        changeTrees([{ treeId, values: { heightCm } }], view, moment, { day }),
      );
    await phone.save(changeSettings({ logPropertyChanges: false }));
    await put(52, phone.moment().today);
    await syncAll(phone);
    expect(phone.view.unsent).toEqual([]);

    // This server gives no days, so the device cannot tell that 52 is the newer.
    await put(45, '2026-06-01');
    await syncAll(phone);
    expect(phone.view.unsent).toMatchObject([{ refusal: expect.stringContaining('Update') }]);
    expect((await onServer()).bonsai).toMatchObject([{ heightCm: 52 }]);

    server.differences = {};
    await syncAll(phone);
    expect(phone.view.unsent).toEqual([]);
    expect((await onServer()).bonsai).toMatchObject([{ heightCm: 52 }]);
  });

  test('a large batch that waits is not sent again at every sync, and still goes by itself', async () => {
    const { server, phone, onServer } = await meeting(FIRST_SERVER);
    const tree = aTree({ story: 'x'.repeat(100_000), walkIndexes: { [aGarden().id]: 1 } });
    const sendBatch = vi.spyOn(phone.api, 'sendBatch');
    await phone.save([create('bonsai', tree)]);
    for (let count = 0; count < 8; count++) await phone.syncer.sync();
    expect(sendBatch).toHaveBeenCalledTimes(2);

    server.differences = {};
    await phone.syncer.sync();
    expect((await onServer()).bonsai).toHaveLength(2);
  });

  test('a batch that it cannot take waits whole, and goes by itself after its update', async () => {
    const { server, phone, treeId, onServer } = await meeting(FIRST_SERVER);
    const other = aTree({ name: 'Maple' });
    await phone.save([create('bonsai', other)]);
    await phone.save((view, moment) => tagTrees([treeId], { add: ['Shohin'] }, view, moment));
    const walkIndexes = { [aGarden().id]: 2 };
    await phone.save([update('bonsai', other, { name: 'Old maple', walkIndexes })]);
    await phone.save((view, moment) => recordWork([treeId], WATERING, view, moment));
    await syncAll(phone, phone);

    const waiting = { refusal: expect.stringContaining('Update the server') };
    expect(phone.view.unsent).toMatchObject([waiting, waiting]);
    expect(phone.view.trees.get(other.id)?.name).toBe('Old maple');
    const before = await onServer();
    expect(before.bonsai.map(({ name }) => name).sort()).toEqual(['Juniper 1', 'Maple']);
    expect(before.records).toHaveLength(2);

    server.differences = {};
    await syncAll(phone);
    expect(phone.view.unsent).toEqual([]);
    expect(await shownBy(phone)).toEqual(await onServer());
    expect(phone.view.trees.get(treeId)?.tagIds).toHaveLength(1);
    expect(phone.view.trees.get(other.id)).toMatchObject({ name: 'Old maple', walkIndexes });
  });
});
