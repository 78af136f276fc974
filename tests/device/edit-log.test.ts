import { KnownEdits, type RowEdits } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { EditLog } from '@/services/cache/edit-log';
import { withServer } from './keeper';

const newKeeper = withServer();

const ROWS = 300;
const editsAt = (time: number): RowEdits[] =>
  Array.from({ length: ROWS }, (_, at) => ({
    table: 'todos',
    id: `${at}`,
    times: { dueOn: time },
  }));

async function timesIn(log: EditLog, chunkCount: number) {
  const known = new KnownEdits();
  known.add(await log.read(chunkCount));
  return [...new Set(editsAt(0).map(({ table, id }) => known.of(table, id).dueOn))];
}

test('a year of daily edits to the same rows takes the room of a few days', async () => {
  const store = (await newKeeper()).phone.replica.store.within('log');
  const log = new EditLog(store);
  let chunkCount = 0;
  for (let day = 1; day <= 365; day++) chunkCount = await log.append(chunkCount, editsAt(day));
  expect((await store.keys()).length).toBeLessThan(8);
  expect(await timesIn(log, chunkCount)).toEqual([365]);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a kill after %d writes of shortening loses no time',
  async (writes) => {
    const { phone } = await newKeeper();
    const log = new EditLog(phone.replica.store.within('log'));
    const chunkCount = await log.append(await log.append(0, editsAt(1)), editsAt(2));
    phone.writesLeft = writes;
    await log.append(chunkCount, editsAt(3)).catch(() => undefined);
    const reopened = new EditLog((await phone.restart()).replica.store.within('log'));
    expect(await timesIn(reopened, await reopened.append(chunkCount, editsAt(3)))).toEqual([3]);
  },
);
