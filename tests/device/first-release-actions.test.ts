import { readFileSync } from 'node:fs';
import { create, deleteTodos, type Todo, type Write } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aTree, newId } from '../support/rows';
import type { App } from './app';
import { syncAll, withServer } from './keeper';
import { shownBy } from './snapshot';

const newKeeper = withServer();

/** The writes that the first release queued for Actions of one weekly to-do. */
const { todo, ...QUEUED } = JSON.parse(
  readFileSync(new URL('first-release-actions.json', import.meta.url), 'utf8'),
) as { todo: Todo } & Record<string, Write[]>;

async function withTodo() {
  const keeper = await newKeeper();
  const { phone } = keeper;
  await phone.save([create('bonsai', aTree({ id: todo.bonsaiId })), create('todos', todo)]);
  await syncAll(phone);
  return { ...keeper, tablet: await keeper.another() };
}

/** Leaves these batches in the queue of format 1, and starts the present app on it. */
async function updatedWith(app: App, ...names: string[]) {
  for (const label of names) {
    const writes = QUEUED[label]!;
    await app.replica.outbox.add({ id: newId(), label, savedAt: todo.createdAt, writes });
  }
  app.disk.values.set('account/format', '1');
  return app.restart();
}

const workOf = (records: { date: string; notes: string }[]) =>
  records.map(({ date, notes }) => `${date} ${notes}`.trim()).sort();

const LATE = ['on16January', 'noteOn16January', 'on23January'];
const LATE_WORK = ['2027-01-16 Very dry', '2027-01-23'];

test('a chain of queued Actions still leads to its next to-do', async () => {
  const { tablet, agreed } = await withTodo();
  const updated = await updatedWith(tablet, ...LATE);
  expect(workOf((await shownBy(updated)).records)).toEqual(LATE_WORK);
  const { records, todos, openTodos } = await agreed(updated);
  expect([workOf(records), todos.length]).toEqual([LATE_WORK, 3]);
  expect(openTodos).toMatchObject([{ dueOn: '2027-01-30' }]);
});

test('their records outlive the to-do, apart from one that was undone', async () => {
  const { phone, tablet, agreed } = await withTodo();
  await phone.save(deleteTodos([todo]));
  const updated = await updatedWith(tablet, ...LATE, 'undoOf23January');
  const { records, todos } = await agreed(phone, updated);
  expect([workOf(records), todos]).toEqual([['2027-01-16 Very dry'], []]);
});

test('two queues of other days are four records, and the last day sets the next', async () => {
  const { phone, tablet, agreed } = await withTodo();
  const early = await updatedWith(phone, 'on2January', 'on9January');
  const { records, openTodos } = await agreed(early, await updatedWith(tablet, ...LATE));
  expect(workOf(records)).toEqual(['2027-01-02', '2027-01-09', ...LATE_WORK]);
  expect(openTodos).toMatchObject([{ dueOn: '2027-01-30' }]);
});

test('two queues of one day are one record, with its note', async () => {
  const { phone, tablet, agreed } = await withTodo();
  const first = await updatedWith(phone, 'on16January');
  const { records } = await agreed(first, await updatedWith(tablet, ...LATE));
  expect(workOf(records)).toEqual(LATE_WORK);
});
