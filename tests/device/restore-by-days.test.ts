import { addDays, changeTrees, deleteEntries, type TreeValues } from '@bonsai/domain';
import { expect, test } from 'vitest';
import type { App } from './app';
import { backUp, edit } from './backups';
import { syncAll, withServer } from './keeper';
import { shownBy } from './snapshot';

const newKeeper = withServer();

/** The devices' clocks stand still in these tests, so the time of saving is given. */
const editYesterday = (app: App, treeId: string, values: TreeValues, at: string) =>
  app.save((view, moment) =>
    changeTrees(
      [{ treeId, values }],
      view,
      { ...moment, now: `${moment.today}T${at}:00.000Z` },
      { day: addDays(moment.today, -1) },
    ),
  );

async function beforeALoss() {
  const keeper = await newKeeper();
  const { phone, tree, stack } = keeper;
  await editYesterday(phone, tree.id, { heightCm: 30, potLengthCm: 20, potWidthCm: 15 }, '07:00');
  await syncAll(phone);
  return { ...keeper, tablet: await keeper.another(), goBack: await backUp(stack) };
}

test('a device that changed only the style and reconnects first costs the other none of its edits', async () => {
  const { phone, tablet, tree, goBack, agreed } = await beforeALoss();
  await edit(phone, tree.id, { name: 'Renamed', heightCm: 35 });
  await syncAll(phone);
  await goBack();
  await edit(tablet, tree.id, { style: 'Broom' });
  await syncAll(tablet);
  expect((await agreed(phone, tablet)).bonsai).toMatchObject([
    { name: 'Renamed', heightCm: 35, style: 'Broom' },
  ]);
});

test('a lost value stands against an older one entered after the restore, and a pot stays whole', async () => {
  const { phone, tablet, tree, goBack, agreed } = await beforeALoss();
  await edit(phone, tree.id, { heightCm: 35, potLengthCm: 45 });
  await syncAll(phone);
  await goBack();
  await editYesterday(tablet, tree.id, { heightCm: 31 }, '09:00');
  await edit(tablet, tree.id, { potWidthCm: 25 });
  await syncAll(tablet);
  expect((await agreed(phone, tablet)).bonsai).toMatchObject([
    { heightCm: 35, potLengthCm: 20, potWidthCm: 25 },
  ]);
});

test('a stale device does not bring back a value that was deleted in favour of one entered later', async () => {
  const { phone, tablet, tree, goBack, agreed } = await beforeALoss();
  await edit(phone, tree.id, { heightCm: 340 });
  await syncAll(phone, tablet);
  await editYesterday(phone, tree.id, { heightCm: 32 }, '09:00');
  const slip = (await shownBy(phone)).records.filter(({ change }) => change?.to === '340');
  await phone.save(deleteEntries(slip, []));
  await syncAll(phone);
  await goBack();
  await edit(tablet, tree.id, { style: 'Broom' });
  expect((await agreed(tablet, phone)).bonsai).toMatchObject([{ heightCm: 32, style: 'Broom' }]);
});

test('a value that was put back by deleting its entry stays put back', async () => {
  const { phone, tablet, tree, goBack, agreed } = await beforeALoss();
  await edit(phone, tree.id, { heightCm: 340 });
  await syncAll(phone, tablet);
  const { records } = await shownBy(phone);
  await phone.save(
    deleteEntries(
      records.filter(({ change }) => change?.to === '340'),
      [],
    ),
  );
  expect(phone.view.trees.get(tree.id)?.heightCm).toBe(30);
  await syncAll(phone);
  await goBack();
  expect((await agreed(tablet, phone)).bonsai).toMatchObject([{ heightCm: 30 }]);
});
