import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  cloneTree,
  completeTodos,
  deleteTodos,
  dueDayOf,
  gardenOverviews,
  markStillFine,
  monthRuns,
  newTodoTexts,
  nextDueOn,
  planFollowUp,
  planWork,
  postponeTodos,
  recordWork,
  reopenTodo,
  skipTodos,
  todoAgenda,
  todoSchema,
  todosMetBy,
  todoTexts,
  update,
  type Plan,
  type Some,
  type TreeRecord,
  type Write,
} from '../src';
import { World } from './world';

const TODAY = '2027-01-06';
const SUMMER = [3, 4, 5, 6, 7, 8, 9, 10];
const WINTER = [11, 12, 1, 2];
const NO_REPEAT = { repeatDays: null, repeatMonths: [], repeatYearlyOn: null };

function withTodo(plan: Partial<Plan> = {}, names = ['Ash']) {
  const world = new World();
  world.today = TODAY;
  const ids = names.map((name) => world.addTree(name));
  const feed = { type: 'fertilise', title: '', dueOn: '2027-01-02', repeatDays: 7 } as const;
  world.act((all, moment) => planWork(ids, { ...feed, ...plan }, all, moment));
  const open = () => world.rows('todos').filter(({ status }) => status === 'open');
  const done = () => world.rows('todos').filter(({ status }) => status === 'done');
  // Each gives writes from what is shown now, as a device that is offline would.
  const keeper = {
    action: (todos = open()) =>
      completeTodos(todos, world.collection, world.moment, { madeToday: world.rows('records') }),
    skip: () => skipTodos(open(), world.moment),
    postpone: (days: number) => postponeTodos(open(), days, world.moment),
    stillFine: (days: number) => markStillFine(open(), days, world.moment),
    reopen(todo = done()[0]!) {
      const openTodos = new Map(open().map((each) => [each.id, each]));
      return reopenTodo(todo, { ...world.collection, openTodos }, world.moment);
    },
  };
  const shown = () =>
    world
      .rows('todos')
      .map(({ dueOn, outcome, status }) => `${dueOn} ${outcome ?? status}`)
      .sort();
  return { world, ids, open, done, keeper, shown };
}

type Keeper = ReturnType<typeof withTodo>['keeper'];

describe('when a to-do is due', () => {
  test.each([
    [SUMMER, '2026-10-10', '2026-10-24'],
    [SUMMER, '2026-10-18', '2027-03-01'],
    [WINTER, '2026-12-25', '2027-01-08'],
    [WINTER, '2027-02-20', '2027-11-01'],
    [[3], '9999-12-01', '9999-12-31'],
  ])('in the months %j, work on %s is next due on %s', (repeatMonths, day, next) => {
    expect(nextDueOn({ ...NO_REPEAT, dueOn: day, repeatDays: 14, repeatMonths }, day)).toBe(next);
  });

  test.each([
    ['03-15', '2027-03-15', '2027-01-06', '2028-03-15'],
    ['03-15', '2027-03-15', '2027-04-20', '2028-03-15'],
    ['03-15', '2024-03-15', '2027-04-20', '2028-03-15'],
    ['12-20', '2027-01-10', '2027-01-10', '2027-12-20'],
    ['02-29', '2028-02-29', '2028-02-29', '2029-02-28'],
    ['02-29', '2027-02-28', '2027-02-28', '2028-02-29'],
  ])('yearly on %s, due %s and done %s, it is next due %s', (repeatYearlyOn, dueOn, day, next) => {
    expect(nextDueOn({ ...NO_REPEAT, dueOn, repeatYearlyOn }, day)).toBe(next);
  });

  test.each([
    [SUMMER, '2026-10-31', '2026-10-25'],
    [SUMMER, TODAY, '2027-03-01'],
    [SUMMER, '2027-04-10', '2027-03-01'],
    [[10, 11, 12, 1], TODAY, '2026-10-25'],
    [[], TODAY, '2026-10-25'],
  ])('left undone on 25 October, in the months %j, on %s it is due %s', (months, today, due) => {
    const todo = { ...NO_REPEAT, dueOn: '2026-10-25', repeatDays: 14, repeatMonths: months };
    expect(dueDayOf(todo, today)).toBe(due);
  });

  test('feeding that rests for the winter is listed under Later, and not counted as due', () => {
    const { world, ids, open } = withTodo({ dueOn: '2026-10-25', repeatMonths: SUMMER });
    for (const dueOn of ['2027-01-13', '2027-01-12', TODAY, '2027-01-05']) {
      const plan = { type: 'water', title: '', dueOn, repeatDays: null } as const;
      world.act((all, moment) => planWork(ids, plan, all, moment));
    }
    const agenda = todoAgenda(open(), TODAY);
    expect(agenda.map(({ period, groups }) => [period, ...groups.map(([a]) => a.dueOn)])).toEqual([
      ['overdue', '2027-01-05'],
      ['thisWeek', TODAY, '2027-01-12'],
      ['later', '2027-01-13', '2026-10-25'],
    ]);
    expect(gardenOverviews(world.collection, new Map(), open(), TODAY)[0]?.dueTodos).toBe(2);
  });

  test('months are told as runs, also over New Year', () => {
    expect(monthRuns([1, 2, 5, 9, 10, 12])).toEqual([
      [5, 5],
      [9, 10],
      [12, 2],
    ]);
  });

  test('a second Action on one day does not move a yearly to-do on again', () => {
    const { world, keeper, shown } = withTodo({ repeatDays: null, repeatYearlyOn: '01-02' });
    world.apply(keeper.action());
    world.apply(keeper.action());
    expect(shown()).toEqual(['2027-01-02 done', '2028-01-02 open']);
  });
});

describe('the to-do form', () => {
  const texts = { ...newTodoTexts(TODAY), type: 'fertilise' };
  const read = (typed: object) => v.parse(todoSchema(TODAY), { ...texts, ...typed });

  test('a first date outside the chosen months waits for them', () => {
    const plan = read({ repeatDays: '14', repeatMonths: [10, 3] });
    expect(plan).toMatchObject({ dueOn: '2027-03-01', repeatMonths: [3, 10] });
  });

  test('what a yearly repeat hides is not read', () => {
    const plan = read({ isYearly: true, repeatDays: 'x', repeatMonths: [3] });
    expect(plan).toMatchObject({ ...NO_REPEAT, dueOn: TODAY, repeatYearlyOn: '01-06' });
  });

  test('a postponed to-do keeps its yearly date until its date is edited', () => {
    const { world, keeper, open } = withTodo({ repeatDays: null, repeatYearlyOn: '01-02' });
    world.apply(keeper.postpone(7));
    const todo = open()[0]!;
    const edited = (typed: object) =>
      v.parse(todoSchema(TODAY, todo), { ...todoTexts(todo, TODAY), ...typed }).repeatYearlyOn;
    expect([edited({ title: 'Lime' }), edited({ dueOn: '2027-02-01' })]).toEqual([
      '01-02',
      '02-01',
    ]);
  });

  test.each([
    ['0027-03-01', 'Due date is in the year 27. Did you mean 2027?'],
    ['2207-03-01', 'Due date is in the year 2207. Is a digit wrong or missing?'],
  ])('%s is questioned', (dueOn, question) => {
    expect(() => read({ dueOn })).toThrow(question);
  });
});

describe('on one device', () => {
  test.each<[string, Partial<Plan>, (keeper: Keeper) => Write[], string[]]>([
    ['Skip', {}, (k) => k.skip(), ['2027-01-02 skipped', '2027-01-13 open']],
    [
      'Skip, early',
      { dueOn: '2027-01-09' },
      (k) => k.skip(),
      ['2027-01-09 skipped', '2027-01-16 open'],
    ],
    ['Skip, with no repeat', NO_REPEAT, (k) => k.skip(), ['2027-01-02 skipped']],
    ['Postpone, overdue', {}, (k) => k.postpone(3), ['2027-01-09 open']],
    ['Postpone, early', { dueOn: '2027-01-20' }, (k) => k.postpone(3), ['2027-01-23 open']],
    ['Still fine', NO_REPEAT, (k) => k.stillFine(14), ['2027-01-02 stillFine', '2027-01-20 open']],
    [
      'Still fine, early',
      { ...NO_REPEAT, dueOn: '2027-02-15' },
      (k) => k.stillFine(14),
      ['2027-01-20 open', '2027-02-15 stillFine'],
    ],
  ])('%s makes no record, and is undone and redone', (_, plan, change, expected) => {
    const { world, keeper, shown } = withTodo(plan);
    const before = world.rows('todos');
    const undo = world.apply(change(keeper));
    expect([shown(), world.rows('records')]).toEqual([expected, []]);
    const redo = world.apply(undo);
    expect(world.rows('todos')).toEqual(before);
    world.apply(redo);
    expect(shown()).toEqual(expected);
  });

  test.each([{}, NO_REPEAT, { repeatDays: null, repeatYearlyOn: '01-02' }])(
    'Reopen leaves one to-do and its record, and Action then closes it again: %j',
    (plan) => {
      const { world, keeper, shown } = withTodo(plan);
      world.apply(keeper.action());
      const actioned = shown();
      world.apply(world.apply(keeper.reopen()));
      expect(shown()).toEqual(actioned);
      world.apply(keeper.reopen());
      expect([shown(), world.rows('records').length]).toEqual([['2027-01-02 open'], 1]);
      world.apply(keeper.action());
      expect([shown(), world.rows('records').length]).toEqual([actioned, 1]);
    },
  );

  test('Reopen restarts a repeat that was deleted, but not one that the first release went on with', () => {
    const { world, keeper, open, done } = withTodo();
    world.apply(keeper.action());
    world.apply(deleteTodos(open()));
    const undo = world.apply(keeper.reopen());
    expect(open()).toMatchObject([{ repeatDays: 7 }]);
    world.apply(undo);
    world.apply([update('todos', done()[0]!, { occurrenceOf: null })]);
    world.apply(keeper.reopen());
    expect(open()).toMatchObject([{ repeatDays: null }]);
  });

  test('a clone’s done row reopens the clone’s own to-do', () => {
    const { world, ids, keeper, open, done } = withTodo();
    world.apply(keeper.skip());
    const belongings = { photos: [], records: [], todos: world.rows('todos') };
    world.apply(cloneTree(world.tree(ids[0]!), 'Copy', belongings, world.moment));
    world.apply(keeper.reopen(done()[1]));
    expect(open().map(({ dueOn }) => dueOn)).toEqual(['2027-01-13', '2027-01-02']);
  });

  test('wire is checked from the day it went on, and unwiring meets the check early', () => {
    const { world, ids, open } = withTodo();
    world.apply(deleteTodos(open()));
    const record = (type: 'wire' | 'unwire', date: string) => {
      world.act((all, moment) => recordWork(ids, { type, date }, all, moment));
      return world.rows('records').slice(-1) as Some<TreeRecord>;
    };
    const wired = record('wire', '2027-01-05');
    world.act((all, moment) => planFollowUp(wired, 42, all, moment));
    expect(open()).toMatchObject([{ type: 'unwire', dueOn: '2027-02-16', checkDays: 42 }]);
    expect(todosMetBy(record('unwire', TODAY), open())).toEqual(open());
  });
});

describe.each(['first', 'last'])('on two devices, when the first of them arrives %s', (order) => {
  type Change = (keeper: Keeper) => Write[];
  const action: Change = (k) => k.action();
  const skip: Change = (k) => k.skip();
  const YEARLY = { repeatDays: null, repeatYearlyOn: '01-02' };
  const [DONE, SKIPPED] = ['2027-01-02 done', '2027-01-02 skipped'];

  test.each<[string, Partial<Plan>, Change, Change, string[]]>([
    ['two Skips', {}, skip, skip, [SKIPPED, '2027-01-13 open']],
    ['two yearly Skips', YEARLY, skip, skip, [SKIPPED, '2028-01-02 open']],
    ['two yearly Actions', YEARLY, action, action, [DONE, '2028-01-02 open']],
    ['Action and Skip', {}, action, skip, [DONE, SKIPPED, '2027-01-13 open']],
    ['Action and Skip, with no repeat', NO_REPEAT, action, skip, [DONE]],
    ['two Postpones', {}, (k) => k.postpone(1), (k) => k.postpone(7), ['2027-01-13 open']],
    ['Action and a short Postpone', {}, action, (k) => k.postpone(1), [DONE, '2027-01-13 open']],
    ['Action and a long Postpone', {}, action, (k) => k.postpone(14), [DONE, '2027-01-20 open']],
    [
      'Still fine twice',
      NO_REPEAT,
      (k) => k.stillFine(14),
      (k) => k.stillFine(28),
      ['2027-01-02 stillFine', '2027-02-03 open'],
    ],
  ])('%s', (_, plan, one, other, expected) => {
    const { world, keeper, shown } = withTodo(plan);
    const batches = [one(keeper), other(keeper)];
    for (const writes of order === 'first' ? batches : batches.reverse()) world.apply(writes);
    expect(shown()).toEqual(expected);
  });

  test('Unwire ends a check that the other found still fine or postponed', () => {
    const { world, keeper, open } = withTodo({ ...NO_REPEAT, type: 'unwire', checkDays: 42 });
    const batches = [keeper.action(), keeper.stillFine(14), keeper.postpone(3)];
    for (const writes of order === 'first' ? batches : batches.reverse()) world.apply(writes);
    expect([open(), world.rows('records').length]).toEqual([[], 1]);
  });

  test('undoing a Postpone does not make work that the other has done overdue again', () => {
    const { world, keeper, open } = withTodo();
    const [postponing, acting] = [keeper.postpone(14), keeper.action()];
    // The Undo is made on the device, before it knows of the Action.
    const undo = world.apply(postponing);
    if (order === 'last') {
      world.apply(undo);
      world.apply(acting);
    } else {
      world.apply(acting);
      world.apply(undo);
    }
    expect(open()[0]!.dueOn > TODAY).toBe(true);
  });

  test('Reopen does not take back a later Action', () => {
    const { world, keeper, open } = withTodo();
    world.apply(keeper.skip());
    world.today = '2027-01-13';
    const batches = [keeper.reopen(), keeper.action()];
    for (const writes of order === 'first' ? batches : batches.reverse()) world.apply(writes);
    expect(open()).toMatchObject([{ dueOn: '2027-01-20' }]);
  });

  test('each does some of the trees, and one tree is done by both', () => {
    const { world, keeper, open } = withTodo({}, ['Ash', 'Beech', 'Cedar', 'Elm']);
    const batches = [keeper.action(open().slice(0, 2)), keeper.action(open().slice(1, 3))];
    for (const writes of order === 'first' ? batches : batches.reverse()) world.apply(writes);
    const rows = todoAgenda(open(), TODAY).map(({ period, groups }) => [period, groups[0]?.length]);
    expect([world.rows('records').length, ...rows]).toEqual([3, ['overdue', 1], ['later', 3]]);
  });
});
