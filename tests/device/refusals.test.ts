import { addPhotos, create, deleteTree, Refusal, update } from '@bonsai/domain';
import { describe, expect, test, vi } from 'vitest';
import { aGarden, aRecord, aTree } from '../support/rows';
import type { App } from './app';
import { syncAll, withServer } from './keeper';

const newKeeper = withServer();

const labels = ({ view }: App) => view.unsent.map(({ label, refusal }) => [label, refusal]);

/** Until the mock is restored, the first unsent batch meets this status. */
function refuseFirst(app: App, status: number) {
  const { sendBatch } = app.api;
  const refused = app.view.unsent[0]?.id;
  return vi
    .spyOn(app.api, 'sendBatch')
    .mockImplementation((batch) =>
      batch.id === refused ? Promise.reject(new Refusal(status, null, 'No')) : sendBatch(batch),
    );
}

async function withQueue(status: number) {
  const keeper = await newKeeper();
  const { phone, tree } = keeper;
  const garden = aGarden();
  const [maple, pine] = [aTree({ name: 'Maple' }), aTree({ name: 'Pine', gardenId: garden.id })];
  const waterings = [maple, tree].map(({ id }) => create('records', aRecord({ bonsaiId: id })));
  await phone.save([create('gardens', garden), create('bonsai', maple)], 'Refused');
  await phone.save(waterings, 'Water both');
  await phone.save([update('bonsai', maple, { heightCm: 30 })], 'Measure');
  await phone.save([create('bonsai', pine)], 'Into its garden');
  await phone.save([create('records', aRecord({ bonsaiId: tree.id, type: 'note' }))], 'Unrelated');
  return { ...keeper, refusing: refuseFirst(phone, status) };
}

const SET_ASIDE = [
  ['Refused', 'No'],
  ['Water both', undefined],
  ['Measure', undefined],
  ['Into its garden', undefined],
];

describe('a refused batch', () => {
  test('is set aside with its dependants, across a restart, while the rest goes on', async () => {
    const { phone, onServer, refusing } = await withQueue(400);
    await syncAll(phone);
    const restarted = await phone.restart();
    refusing.mockClear();
    await syncAll(restarted);
    expect(refusing).not.toHaveBeenCalled();
    expect(labels(restarted)).toEqual(SET_ASIDE);
    expect(restarted.view.trees.size).toBe(3);
    expect(await onServer()).toMatchObject({ gardens: [], records: [{ type: 'note' }] });
  });

  test('goes out on Retry, and its dependants after it', async () => {
    const { phone, agreed, refusing } = await withQueue(400);
    await syncAll(phone);
    refusing.mockRestore();
    await phone.syncer.retry(phone.view.unsent[0]!.id);
    expect(await agreed(phone)).toMatchObject({ bonsai: { length: 3 }, records: { length: 3 } });
  });

  test.each([0, 1, 2, 3, 4, Infinity])(
    'on Discard takes along only what needs its rows (killed after %d writes)',
    async (writes) => {
      const { phone, tree, agreed } = await withQueue(400);
      await syncAll(phone);
      const { id } = phone.view.unsent[0]!;
      phone.writesLeft = writes;
      await phone.syncer.discard(id).catch(() => expect(phone.killed).toBe(true));
      const restarted = await phone.restart();
      await restarted.syncer.discard(id);
      const { gardens, bonsai, records } = await agreed(restarted);
      expect(gardens).toEqual([]);
      expect(bonsai.map(({ name }) => name).sort()).toEqual(['Juniper 1', 'Pine']);
      expect(records.map(({ bonsaiId }) => bonsaiId)).toEqual([tree.id, tree.id]);
    },
  );

  test('shows the reason that the real server gave', async () => {
    const { phone } = await newKeeper();
    await phone.save([create('bonsai', aTree({ gardenId: aGarden().id }))], 'Add');
    await syncAll(phone);
    expect(labels(phone)).toEqual([['Add', 'This account has no such row in gardens']]);
  });
});

describe('a failing server', () => {
  test('has a batch set aside at the fifth 500, if it is healthy otherwise', async () => {
    const { phone } = await withQueue(500);
    for (let tries = 1; tries < 5; tries++) expect((await phone.sync()).kind).toBe('failing');
    await syncAll(phone);
    expect(labels(phone)).toEqual(SET_ASIDE);
  });

  test.each([
    [408, true],
    [429, true],
    [503, true],
    [507, true],
    [500, false],
    [404, false],
  ])('is tried again and again at %d (healthy: %s)', async (status, healthy) => {
    const { phone, agreed } = await withQueue(status);
    vi.spyOn(phone.api, 'isHealthy').mockResolvedValue(healthy);
    for (let tries = 0; tries < 8; tries++) expect((await phone.sync()).kind).toBe('failing');
    vi.restoreAllMocks();
    expect((await agreed(phone)).records).toHaveLength(3);
  });
});

test.each([413, 429, 507])('a delete passes a queue that %d holds up', async (status) => {
  const { phone, trees, onServer, agreed } = await newKeeper(2);
  const [kept, doomed, added] = [trees[0]!, trees[1]!, aTree()];
  await phone.save([update('bonsai', doomed, { heightCm: 30 }), create('bonsai', added)]);
  await phone.save(deleteTree(doomed));
  await phone.save(deleteTree(added));
  const refusing = refuseFirst(phone, status);
  await phone.sync();
  expect([(await onServer()).bonsai, phone.view.unsent.length]).toEqual([[kept], 2]);
  refusing.mockRestore();
  await phone.syncer.retry(phone.view.unsent[0]!.id);
  expect((await agreed(phone)).bonsai).toEqual([kept]);
});

test('photo files go up while a later batch is stuck', async () => {
  const { phone, tree, onServer } = await newKeeper();
  await phone.save(addPhotos(tree, [await phone.takePicture()], phone.moment()));
  await phone.syncer.sync();
  await phone.save([update('bonsai', tree, { heightCm: 30 })]);
  refuseFirst(phone, 503);
  expect((await phone.sync()).kind).toBe('failing');
  expect((await onServer()).photos).toMatchObject([{ uploadState: 'uploaded' }]);
});
