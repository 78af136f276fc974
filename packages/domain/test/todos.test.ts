import { expect, test } from 'vitest';
import {
  completeTodos,
  editTodos,
  planWork,
  recordWork,
  todosMetBy,
  type CompletionOptions,
  type Todo,
} from '../src';
import { World } from './world';

const FEED = { type: 'fertilise', title: '', dueOn: '2026-12-20', repeatDays: 14 } as const;

/** Three trees, of which the first two share a to-do. */
function withSharedTodo() {
  const world = new World();
  world.today = '2027-01-06';
  const ids = ['Ash', 'Beech', 'Cedar'].map((name) => world.addTree(name));
  world.act((all, moment) => planWork(ids.slice(0, 2), FEED, all, moment));
  const open = () => world.rows('todos').filter(({ status }) => status === 'open');
  const action = (todos: Todo[], options: CompletionOptions = {}) =>
    world.act((all, moment) =>
      completeTodos(todos, all, moment, { ...options, madeToday: world.rows('records') }),
    );
  const work = () =>
    world
      .rows('records')
      .map(({ bonsaiId, type }) => `${type} ${world.tree(bonsaiId).name}`)
      .sort();
  return { world, ids, open, action, work };
}

const onEveryTree = (type: string) => ['Ash', 'Beech', 'Cedar'].map((name) => `${type} ${name}`);

test('a copy that was edited to other work is recorded, and undone, by itself', () => {
  const { world, ids, open, action, work } = withSharedTodo();
  world.apply(editTodos([open()[1]!], { ...FEED, type: 'pest' }));
  const [feeding, spraying] = open();
  action([feeding!], { alsoOn: ids });
  const undo = action([spraying!], { alsoOn: ids });
  expect(work()).toEqual([...onEveryTree('fertilise'), ...onEveryTree('pest')]);
  world.apply(undo);
  expect(work()).toEqual(onEveryTree('fertilise'));
});

test('one tree’s Action, then the rest on every tree, is one record a tree', () => {
  const { world, ids, open, action, work } = withSharedTodo();
  const [first, second] = open();
  action([first!]);
  const undo = action([second!], { alsoOn: ids });
  expect(work()).toEqual(onEveryTree('fertilise'));
  expect(new Set(world.rows('records').map(({ batchId }) => batchId)).size).toBe(1);
  world.apply(undo);
  expect(work()).toEqual(['fertilise Ash']);
});

test('a second Action on one day changes nothing, and one on the next day is a record', () => {
  const { world, open, action, work } = withSharedTodo();
  action(open());
  expect(action(open())).toEqual([]);
  world.today = '2027-01-07';
  action(open());
  expect([work().length, open().map(({ dueOn }) => dueOn)]).toEqual([
    4,
    ['2027-01-21', '2027-01-21'],
  ]);
});

test('a to-do that a back-dated record meets is next due from that record’s day', () => {
  const { world, ids, open, action, work } = withSharedTodo();
  world.act((all, moment) =>
    recordWork(ids, { type: 'fertilise', date: '2026-12-27' }, all, moment),
  );
  const recorded = world.rows('records');
  action(todosMetBy(recorded, open()), { recorded });
  expect(open().map(({ dueOn }) => dueOn)).toEqual(['2027-01-10', '2027-01-10']);
  expect(work()).toEqual(onEveryTree('fertilise'));
});
