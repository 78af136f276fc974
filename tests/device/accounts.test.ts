import { expect, test, vi } from 'vitest';
import { scopeOf } from '@/services/kept-accounts';
import { newId } from '../support/rows';
import { Disk } from './app';
import { dailyWaterings, withServer } from './keeper';

// These import the phone's own modules, and naming an account's storage uses none of them.
vi.mock('@/services/device/moment', () => ({ newId: null }));
vi.mock('@/services/storage/device-storage', () => ({ deviceStorage: null }));

const newKeeper = withServer();

const user = { uid: newId(), email: 'keeper@example.com', createdAt: '2026-05-01T08:00:00.000Z' };
const identity = { server: 'https://one.example', user };

test.each([
  ['another account', { ...identity, user: { ...user, uid: newId() } }],
  ['the same user on another server', { ...identity, server: 'https://two.example' }],
])('%s neither sees, sends nor erases what the first keeps on the device', async (_, other) => {
  const disk = new Disk();
  const first = await newKeeper(1, { scope: scopeOf(identity) }, disk);
  await first.phone.save(dailyWaterings(first.tree.id, 1));
  await first.phone.takePicture();
  const second = await newKeeper(2, { scope: scopeOf(other) }, disk);
  await second.phone.takePicture();
  expect(await second.agreed(second.phone)).toMatchObject({ records: [], bonsai: { length: 2 } });

  await second.phone.replica.erase();
  expect([disk.keys(scopeOf(other)), disk.files.size]).toEqual([[], 1]);
  expect((await first.agreed(await first.phone.restart())).records).toHaveLength(1);
});

test('a sync under way at sign-out leaves nothing behind', async () => {
  const { phone, tree } = await newKeeper();
  await phone.save(dailyWaterings(tree.id, 3));
  const { sync } = phone.api;
  vi.spyOn(phone.api, 'sync').mockImplementation((query) =>
    sync(query).finally(() => phone.replica.erase()),
  );
  await phone.sync();
  expect(phone.disk.keys()).toEqual([]);
});
