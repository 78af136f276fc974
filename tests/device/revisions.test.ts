import { create } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { revisionOf } from '@/services/sync/revisions';
import { aRecord } from '../support/rows';
import { Disk } from './app';
import { syncAll, withServer } from './keeper';

const newKeeper = withServer();

test('a history is out of date only after a change to its own tree, wherever that was made', async () => {
  const disk = new Disk();
  const { phone, treeIds, another } = await newKeeper(2, undefined, disk);
  const [other, otherTab] = [await another(), await another(disk)];
  const watering = (at: number) => [create('records', aRecord({ bonsaiId: treeIds[at]! }))];
  const revisions = () => treeIds.map((id) => revisionOf(phone.view.revisions, [id]));
  async function outdatedBy(change: () => Promise<unknown>) {
    const before = revisions();
    await change();
    return revisions().map((revision, at) => revision !== before[at]);
  }

  expect(await outdatedBy(() => phone.save(watering(0)))).toEqual([true, false]);
  // Its own change comes back as it is already shown.
  expect(await outdatedBy(() => syncAll(phone))).toEqual([false, false]);
  expect(await outdatedBy(() => syncAll(phone))).toEqual([false, false]);
  await other.save(watering(1));
  expect(await outdatedBy(() => syncAll(other, phone))).toEqual([false, true]);
  await otherTab.save(watering(0));
  expect((await outdatedBy(() => syncAll(otherTab, phone)))[0]).toBe(true);
});
