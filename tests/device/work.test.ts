import {
  addDays,
  create,
  deleteWork,
  recordGroup,
  sourcesOfDetails,
  type Write,
} from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aRecord, newId } from '../support/rows';
import { dailyWaterings, syncAll, withServer } from './keeper';

const newKeeper = withServer();

test('the newest details are read from their own chunk, under years of plain work', async () => {
  const { phone, tree, treeIds } = await newKeeper(3);
  const fed = (ago: number, details = {}) =>
    create(
      'records',
      aRecord({ bonsaiId: tree.id, type: 'fertilise', date: addDays('2026-06-01', -ago), details }),
    );
  const plainFeeds = Array.from({ length: 60 }, (_, week) => fed(week * 7));
  const waterings = treeIds.flatMap((id) => dailyWaterings(id, 1000));
  await phone.save([...waterings, ...plainFeeds, fed(800, { product: 'Biogold' })]);
  await syncAll(phone);
  const app = await phone.restart();
  const before = app.traffic.read.length;
  const [source, ...others] = sourcesOfDetails(treeIds, app.view.summaries, 1);
  const query = {
    table: 'records',
    treeIds: source!.treeIds,
    kind: source!.tallyKey,
    limit: 3,
  } as const;
  const { rows } = await app.replica.read(query);
  expect([rows.map(({ details }) => details), others]).toEqual([[{ product: 'Biogold' }], []]);
  // The tree's list of chunks, the list of its older ones, and one chunk.
  expect(app.traffic.read.length - before).toBe(3);
});

test('a repot in the first release’s queue is linked, so deleting it takes its pot back', async () => {
  const { phone, tree, agreed } = await newKeeper();
  const createdAt = '2026-06-20T07:00:00.000Z';
  const saved = { bonsaiId: tree.id, date: '2026-06-20', notes: '', photoIds: [], createdAt };
  const change = { field: 'potDescription', from: '', to: 'Oval' };
  const writes = [
    { op: 'create', table: 'records', row: { ...saved, id: newId(), type: 'repot' } },
    {
      op: 'update',
      table: 'bonsai',
      id: tree.id,
      set: { potDescription: 'Oval', updatedAt: createdAt },
    },
    {
      op: 'create',
      table: 'records',
      row: { ...saved, id: newId(), type: 'propertyChange', change },
    },
  ] as Write[];
  await phone.replica.outbox.add({ id: newId(), label: 'Repotted', savedAt: createdAt, writes });
  phone.disk.values.set('account/format', '1');
  const app = await phone.restart();
  const { records } = await agreed(app);
  const repot = records.find(({ type }) => type === 'repot')!;
  expect(repot.potting).toMatchObject([change]);
  await app.save(deleteWork(recordGroup([repot], [], records), app.view, app.moment()));
  expect(await agreed(app)).toMatchObject({ records: [], bonsai: [{ potDescription: null }] });
});
