import { create, lastWork, wiredSince, workDoneIn } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aGarden, aRecord, aTree } from '../support/rows';
import { dailyWaterings, syncAll, withServer } from './keeper';

const newKeeper = withServer();

test('a garden’s history reads only the months of the stays there', async () => {
  const { phone } = await newKeeper();
  const greenhouse = aGarden();
  const move = (gardenId: string | null, day: string) => ({
    gardenId,
    day,
    savedAt: `${day}T00:00:00.000Z`,
  });
  const tree = aTree({ moves: [move(null, '2024-01-01'), move(greenhouse.id, '2024-01-11')] });
  await phone.save([
    create('gardens', greenhouse),
    create('bonsai', tree),
    ...dailyWaterings(tree.id, 1000),
  ]);
  await syncAll(phone);
  const { replica, view, traffic } = await phone.restart();
  const scope = workDoneIn(greenhouse.id, view.trees);
  const { entries, readFrom } = await replica.readMonths({ treeIds: [tree.id], scope, limit: 60 });
  const days = entries.map(({ record }) => record.date).sort();
  // The records were saved after the moves, so each day of a move belongs to the new garden.
  expect([days.at(-1), days.length, readFrom]).toEqual(['2024-01-10', 10, undefined]);
  expect(traffic.read.filter((key) => /\/trees\/|routine/.test(key))).toHaveLength(1);
});

test('unwiring and wiring on one day count in their order, unsent, synced and after a restart', async () => {
  const { phone, tree } = await newKeeper();
  const summary = (app = phone) => app.view.summaries.get(tree.id);
  const record = (type: 'wire' | 'unwire', hour: number) =>
    phone.save([
      create(
        'records',
        aRecord({
          bonsaiId: tree.id,
          type,
          date: '2026-06-01',
          createdAt: `2026-06-01T0${hour}:00:00.000Z`,
        }),
      ),
    ]);
  await record('wire', 1);
  await syncAll(phone);
  await record('unwire', 2);
  expect(wiredSince(summary())).toBeUndefined();
  await syncAll(phone);
  await record('wire', 3);
  expect(wiredSince(summary())).toBe('2026-06-01');
  await record('unwire', 4);
  await syncAll(phone);
  const restarted = summary(await phone.restart());
  expect([wiredSince(restarted), lastWork(restarted)?.kind]).toEqual([undefined, 'unwire']);
});
