import { create, remove } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aGarden, aRecord } from '../support/rows';
import { dailyWaterings, syncAll, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy } from './snapshot';

const newKeeper = withServer();

test('two tabs that save and sync at the same moments lose nothing', async () => {
  const { phone, tree, another, agreed } = await newKeeper();
  const tabs = [phone, await another(phone.disk)];
  await Promise.all(
    tabs.map(async (tab) => {
      for (let saves = 0; saves < 10; saves++) {
        await tab.save([create('records', aRecord({ bonsaiId: tree.id }))]);
        await Promise.all([saves % 3 === 0 && tab.sync(), tab.hearOtherTabs()]);
      }
    }),
  );
  expect((await agreed(...tabs)).records).toHaveLength(20);
});

test('a tab shows what another saves offline, and what that one syncs', async () => {
  const { phone, tree, another } = await newKeeper();
  const [tab, tablet] = [await another(phone.disk), await another()];
  await tablet.save(dailyWaterings(tree.id, 2));
  await syncAll(tablet);
  await phone.save(dailyWaterings(tree.id, 1));
  await tab.hearOtherTabs();
  expect((await shownBy(tab)).records).toHaveLength(1);
  await syncAll(phone);
  await tab.hearOtherTabs();
  expect([(await shownBy(tab)).records.length, tab.view.unsent]).toEqual([3, []]);
});

test('a tab sends what another saved and could not announce', async () => {
  const { phone, tree, another, onServer } = await newKeeper();
  const closed = await another(phone.disk);
  await closed.save(dailyWaterings(tree.id, 1));
  await syncAll(phone);
  expect((await onServer()).records).toHaveLength(1);
});

test('a tab that falls behind another’s sync does not fetch everything again', async () => {
  useSizes({ chunkRows: 3 });
  const { phone, tree, another } = await newKeeper();
  await phone.save(dailyWaterings(tree.id, 3));
  await syncAll(phone);
  const behind = await another(phone.disk);
  await behind.replica.read({ table: 'photos', treeIds: [tree.id] });
  await phone.save(dailyWaterings(tree.id, 9));
  await syncAll(phone);
  await expect(shownBy(behind)).rejects.toThrow('damaged');
  await behind.hearOtherTabs();
  await syncAll(behind);
  expect(behind.traffic.characters).toBe(0);
  expect((await shownBy(behind)).records).toHaveLength(12);
});

test('a tab clears up after one that was killed in a sync', async () => {
  const { phone, another, agreed } = await newKeeper();
  const [killed, tablet] = [await another(phone.disk), await another()];
  const [first, second] = ['a', 'b'].map((last) =>
    aGarden({ id: `00000000-0000-4000-8000-00000000000${last}` }),
  );
  await tablet.save([create('gardens', first!)]);
  await syncAll(tablet, phone);
  await tablet.save([create('gardens', second!)]);
  await syncAll(tablet);
  killed.writesLeft = 2;
  await killed.sync();
  expect([...phone.disk.values.values()].join()).toContain(second!.id);
  await tablet.save([remove('gardens', second!)]);
  await syncAll(tablet, phone);
  expect((await agreed(await phone.restart())).gardens).toEqual([first]);
});
