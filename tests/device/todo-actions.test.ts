import {
  completeTodos,
  create,
  deleteTodos,
  editTodos,
  postponeTodos,
  update,
  type Day,
  type Todo,
} from '@bonsai/domain';
import { describe, expect, test } from 'vitest';
import { aTodo } from '../support/rows';
import type { App } from './app';
import { dailyWaterings, syncAll, withServer } from './keeper';
import { shownBy, snapshotOf } from './snapshot';

const newKeeper = withServer();

/** Actions the device's open to-dos on a day, and gives the Undo. */
async function action(app: App, today: Day, alsoOn: string[] = []) {
  const days = { from: today, until: today, withRedated: true };
  const treeIds = [...app.view.trees.keys()];
  const { rows: madeToday } = await app.replica.read({ table: 'records', treeIds, ...days });
  const todos = [...app.view.openTodos.values()];
  return app.save((view, moment) =>
    completeTodos(todos, view, { ...moment, today }, { alsoOn, madeToday }),
  );
}

async function withTodo(values: Partial<Todo> = {}) {
  const keeper = await newKeeper(3);
  const todo = aTodo({ bonsaiId: keeper.tree.id, dueOn: '2027-01-02', repeatDays: 7, ...values });
  await keeper.phone.save([create('todos', todo)]);
  await syncAll(keeper.phone);
  return { ...keeper, todo, tablet: await keeper.another() };
}

const daysOf = (records: { date: Day }[]) => records.map(({ date }) => date).sort();

// In the order of arrival at the server: a capital is a device's Action, a small letter its Undo.
describe.each([
  { trees: 1, repeatDays: 7 },
  { trees: 3, repeatDays: 7 },
  { trees: 1, repeatDays: null },
])('two offline Actions on one day, on $trees trees, every $repeatDays days', (plan) => {
  test.each([
    ['AB', 'done'],
    ['ABa', 'done'],
    ['ABb', 'done'],
    ['AaB', 'done'],
    ['AaBb', 'open'],
    ['ABab', 'done'],
    ['ABba', 'done'],
  ])('%s leaves it %s', async (order, status) => {
    const { repeatDays } = plan;
    const { phone, tablet, todo, treeIds, agreed } = await withTodo({ repeatDays });
    const alsoOn = treeIds.slice(0, plan.trees);
    const undos = {
      a: await action(phone, '2027-01-06', alsoOn),
      b: await action(tablet, '2027-01-06', alsoOn),
    };
    for (const letter of order) {
      const app = 'Aa'.includes(letter) ? phone : tablet;
      if (letter === 'a' || letter === 'b') await app.save(undos[letter]);
      await syncAll(app);
    }
    const { todos, records } = await agreed(phone, tablet);
    const afterwards = ['2027-01-02 done', ...(repeatDays ? ['2027-01-13 open'] : [])];
    expect(todos.map((each) => `${each.dueOn} ${each.status}`).sort()).toEqual(
      status === 'done' ? afterwards : [`${todo.dueOn} open`],
    );
    expect(records.map(({ bonsaiId }) => bonsaiId).sort()).toEqual(
      status === 'done' ? alsoOn.sort() : [],
    );
  });
});

test('five Actions and a note outlive the deletion of their to-do', async () => {
  const { phone, tablet, todo, agreed } = await withTodo();
  await phone.save(deleteTodos([todo]));
  await syncAll(phone);
  const days = ['2027-01-02', '2027-01-09', '2027-01-16', '2027-01-23', '2027-01-30'];
  for (const day of days) await action(tablet, day);
  const record = (await shownBy(tablet)).records.find(({ date }) => date === days[2])!;
  await tablet.save([update('records', record, { notes: 'Very dry' })]);
  const { records, todos } = await agreed(tablet, phone);
  expect(daysOf(records)).toEqual(days);
  expect(daysOf(records.filter(({ notes }) => notes === 'Very dry'))).toEqual([days[2]]);
  expect(todos).toEqual([]);
});

test('in All My Bonsai, every tree gets its record though the to-do was deleted', async () => {
  const { phone, tablet, todo, treeIds, agreed } = await withTodo();
  await tablet.save(deleteTodos([todo]));
  await syncAll(tablet);
  await action(phone, '2027-01-06', treeIds);
  const { records } = await agreed(phone, tablet);
  expect(records.map(({ bonsaiId }) => bonsaiId).sort()).toEqual(treeIds.sort());
});

describe.each(['phone', 'tablet'] as const)('when the %s syncs first', (first) => {
  test('Actions on four days are four records, and the last sets the next', async () => {
    const keeper = await withTodo();
    const { phone, tablet, agreed } = keeper;
    for (const day of ['2027-01-02', '2027-01-09']) await action(phone, day);
    for (const day of ['2027-01-16', '2027-01-23']) await action(tablet, day);
    const { records, openTodos } = await agreed(keeper[first], phone, tablet);
    expect(daysOf(records)).toEqual(['2027-01-02', '2027-01-09', '2027-01-16', '2027-01-23']);
    expect(openTodos).toMatchObject([{ dueOn: '2027-01-30' }]);
  });

  test('an edit made during an Action is on the next to-do', async () => {
    const keeper = await withTodo();
    const { phone, tablet, todo, agreed } = keeper;
    const { type, dueOn } = todo;
    await phone.save(editTodos([todo], { type, dueOn, title: 'Half strength', repeatDays: 30 }));
    await action(tablet, '2027-01-02');
    const { records, openTodos } = await agreed(keeper[first], phone, tablet);
    expect(records).toHaveLength(1);
    expect(openTodos).toMatchObject([
      {
        title: 'Half strength',
        repeatDays: 30,
        dueOn: '2027-02-01',
      },
    ]);
  });
});

test('a new repeat leaves a due date that its editor saw, or that another device chose', async () => {
  const { phone, tablet, agreed } = await withTodo();
  const repeatEvery = (repeatDays: number) =>
    phone.save(({ openTodos }) => {
      const [todo] = [...openTodos.values()] as [Todo];
      return editTodos([todo], {
        type: todo.type,
        title: todo.title,
        dueOn: todo.dueOn,
        repeatDays,
      });
    });
  await action(phone, '2027-01-02');
  await repeatEvery(30);
  expect((await agreed(phone, tablet)).openTodos).toMatchObject([{ dueOn: '2027-01-09' }]);
  await tablet.save(({ openTodos }, moment) =>
    postponeTodos([...openTodos.values()], 1, { ...moment, today: '2027-01-09' }),
  );
  await repeatEvery(14);
  expect((await agreed(tablet, phone)).openTodos).toMatchObject([{ dueOn: '2027-01-10' }]);
});

test('Undo takes back its own record, and leaves a later Action and its plan', async () => {
  const { phone, tablet, agreed } = await withTodo();
  const undo = await action(phone, '2027-01-02');
  await syncAll(phone, tablet);
  await action(tablet, '2027-01-09');
  await syncAll(tablet);
  await phone.save(undo);
  const { records, openTodos } = await agreed(phone, tablet);
  expect([daysOf(records), openTodos[0]?.dueOn]).toEqual([['2027-01-09'], '2027-01-16']);
});

test('an Undo is undone, and undone again', async () => {
  const { phone, treeIds, agreed } = await withTodo();
  const before = await agreed(phone);
  const undo = await action(phone, '2027-01-02', treeIds);
  const after = await agreed(phone);
  const redo = await phone.save(undo);
  expect(await agreed(phone)).toEqual(before);
  const undoAgain = await phone.save(redo);
  expect(await agreed(phone)).toEqual(after);
  await phone.save(undoAgain);
  expect(await agreed(phone)).toEqual(before);
});

describe('with a record that was redated into an old part of the history', () => {
  async function withRedatedRecord() {
    const keeper = await withTodo();
    const { phone, tree, agreed } = keeper;
    await phone.save(dailyWaterings(tree.id, 1000));
    await action(phone, '2027-01-02');
    const record = (await agreed(phone)).records.find(({ type }) => type === 'wire')!;
    await phone.save([update('records', record, { date: '2024-06-01' })]);
    await syncAll(phone);
    return keeper;
  }

  test('another Action on its first day makes a record of its own', async () => {
    const { phone, agreed } = await withRedatedRecord();
    await action(phone, '2027-01-02');
    const wirings = (await agreed(phone)).records.filter(({ type }) => type === 'wire');
    expect(daysOf(wirings)).toEqual(['2024-06-01', '2027-01-02']);
  });

  test('an unsent Action of that work is counted once, with few chunks read', async () => {
    const { tablet, tree } = await withRedatedRecord();
    await action(tablet, '2027-01-02');
    const page = await tablet.api.sync({ since: tablet.replica.cache.state.cursor });
    await tablet.replica.settle(async () => void (await tablet.replica.cache.storePage(page, [])));
    const restarted = await tablet.restart();
    expect(restarted.view.unsent).toHaveLength(1);
    // One chunk of records, of about ten, and one of to-dos.
    expect(restarted.traffic.read.filter((key) => RegExp(`${tree.id}/\\d`).test(key))).toHaveLength(
      2,
    );
    const shown = await shownBy(restarted);
    expect(shown.summaries).toEqual(snapshotOf(shown).summaries);
  });
});
