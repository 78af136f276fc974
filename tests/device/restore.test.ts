import {
  addGarden,
  addPhotos,
  changeSettings,
  completeTodos,
  create,
  remove,
  update,
} from '@bonsai/domain';
import { expect, test, vi } from 'vitest';
import { Unreachable } from '@/services/api/api';
import { aRecord, aTodo, aTree } from '../support/rows';
import { App, Disk } from './app';
import { backUp, edit, write } from './backups';
import { dailyWaterings, syncAll, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy } from './snapshot';

const newKeeper = withServer();

/** A phone with every kind of change since the backup, and an unsent one that builds on them. */
async function aheadOfBackup() {
  const keeper = await newKeeper();
  const { phone, tree } = keeper;
  const record = aRecord({ bonsaiId: tree.id });
  const todo = aTodo({ bonsaiId: tree.id, repeatDays: 7 });
  await phone.save([create('records', record), create('todos', todo)]);
  await syncAll(phone);
  const goBack = await backUp(keeper.stack);

  const [garden] = addGarden('Bench A', phone.view.gardens, phone.moment());
  const maple = aTree({ gardenId: garden.row.id });
  const picture = await phone.takePicture();
  await phone.save([garden, create('bonsai', maple), ...changeSettings({ units: 'in' })]);
  await phone.save([update('records', record, { notes: 'Corrected', date: '2026-04-02' })]);
  await phone.save((view, moment) => completeTodos([todo], view, moment));
  await phone.save((_, moment) => addPhotos(maple, [picture], moment));
  await edit(phone, tree.id, { heightCm: 32 });
  await write(phone, tree.id, 'Collected in spring.');
  await syncAll(phone);
  await edit(phone, maple.id, { name: 'Maple' });
  return { ...keeper, goBack, picture, before: await shownBy(phone) };
}

test('a device sends back rows, edits, done to-dos, settings and files, then its unsent work', async () => {
  useSizes({ pageRows: 3 });
  const { phone, goBack, picture, before, onServer, agreed } = await aheadOfBackup();
  await goBack();
  expect(await onServer()).toMatchObject({ gardens: [], photos: [] });
  expect(await agreed(phone)).toEqual(before);
  expect(await phone.api.fetchPhoto(picture.storagePath, 'full')).not.toHaveLength(0);
});

test('a crash at any write of the recovery loses nothing', async () => {
  const { phone, goBack, before, agreed } = await aheadOfBackup();
  for (let writes = 0, killed = true; killed; writes += writes < 6 ? 1 : 4) {
    await goBack();
    const disk = new Disk(new Map(phone.disk.values));
    for (const [name, bytes] of phone.disk.files) disk.files.set(name, bytes);
    const app = await new App(disk, phone.api).open();
    app.writesLeft = writes;
    await app.sync();
    killed = app.killed;
    expect(await agreed(await app.restart())).toEqual(before);
  }
});

test('a second restore in the middle of the recovery loses nothing', async () => {
  const { phone, goBack, before, agreed } = await aheadOfBackup();
  await goBack();
  const { sync } = phone.api;
  const sent = vi.spyOn(phone.api, 'sendBatch');
  const cut = vi.spyOn(phone.api, 'sync').mockImplementation((query) => {
    const resent = sent.mock.settledResults.some(({ type }) => type === 'fulfilled');
    return resent ? Promise.reject(new Unreachable()) : sync(query);
  });
  expect(await phone.sync()).toEqual({ kind: 'offline' });
  cut.mockRestore();
  await goBack();
  expect(await agreed(phone)).toEqual(before);
});

test('a batch that only the lost server acknowledged is sent again', async () => {
  const { phone, stack, tree, agreed } = await newKeeper();
  const goBack = await backUp(stack);
  await phone.save(dailyWaterings(tree.id, 2));
  vi.spyOn(phone.api, 'sync').mockRejectedValueOnce(new Unreachable());
  await phone.sync();
  await goBack();
  expect((await agreed(phone)).records).toHaveLength(2);
});

test('a device that is behind the backup undoes nothing, even with its clock years ahead', async () => {
  const { phone, stack, tree, another, agreed } = await newKeeper();
  const old = await another(new Disk(), { now: () => '2040-01-01T00:00:00.000Z' });
  const record = aRecord({ bonsaiId: tree.id });
  await old.save([create('records', record)]);
  await edit(old, tree.id, { heightCm: 30 });
  await syncAll(old, phone);
  await edit(phone, tree.id, { heightCm: 32 });
  await phone.save([remove('records', record)]);
  const before = await agreed(phone);
  await (
    await backUp(stack)
  )();
  expect(await agreed(old, phone)).toEqual(before);
});

test('two devices each send back what only they hold, and the story keeps the words of both', async () => {
  const { phone, stack, tree, another, agreed } = await newKeeper();
  const tablet = await another(new Disk(), { now: () => '2026-06-19T08:00:00.000Z' });
  const goBack = await backUp(stack);
  await phone.save(dailyWaterings(tree.id, 2));
  await write(phone, tree.id, 'Before the restore.');
  await syncAll(phone);
  await goBack();
  await tablet.save(dailyWaterings(tree.id, 3));
  await write(tablet, tree.id, 'After the restore.');
  const { records, bonsai } = await agreed(tablet, phone);
  expect(records).toHaveLength(5);
  expect(bonsai[0]?.story.split('\n').sort()).toEqual([
    'After the restore.',
    'Before the restore.',
  ]);
});

test('words written after the restore do not displace older ones that only a device holds', async () => {
  const { phone, stack, tree, another, agreed } = await newKeeper();
  const tablet = await another(new Disk(), { now: () => '2026-06-21T08:00:00.000Z' });
  const goBack = await backUp(stack);
  await write(phone, tree.id, 'Before the restore.');
  await edit(phone, tree.id, { heightCm: 32 });
  await syncAll(phone);
  await goBack();
  await write(tablet, tree.id, 'After the restore.');
  await edit(tablet, tree.id, { species: 'Juniperus' });
  const [kept] = (await agreed(tablet, phone)).bonsai;
  expect(kept?.story.split('\n').sort()).toEqual(['After the restore.', 'Before the restore.']);
  expect(kept).toMatchObject({ heightCm: 32, species: 'Juniperus' });
});

test('a story that a merge took past the length limit goes back whole', async () => {
  const { phone, stack, another, agreed } = await newKeeper();
  const goBack = await backUp(stack);
  const maple = aTree();
  await phone.save([create('bonsai', maple)]);
  await syncAll(phone);
  const tablet = await another();
  await write(phone, maple.id, '🌳'.repeat(70_000));
  await write(tablet, maple.id, '盆'.repeat(70_000));
  const before = await agreed(phone, tablet);
  await goBack();
  expect(await agreed(phone, tablet)).toEqual(before);
});
