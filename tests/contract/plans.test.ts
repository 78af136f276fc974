import { create, markStillFine, postponeTodos, skipTodos, type Todo } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aTodo, newId } from '../support/rows';
import { onEveryBackend, refusal } from './keeper';

const moment = { today: '2026-10-25', now: '2026-10-25T08:00:00.000Z', newId };

const shown = (todos: Todo[]) =>
  todos.map(({ dueOn, outcome, status }) => `${dueOn} ${outcome ?? status}`).sort();

onEveryBackend((newKeeper) => {
  async function withTodo(values: Partial<Todo>) {
    const keeper = await newKeeper();
    const todo = aTodo({ bonsaiId: keeper.tree.id, dueOn: '2026-10-20', ...values });
    await keeper.changesOf(create('todos', todo));
    return { ...keeper, todo };
  }

  test.each([
    [{ repeatDays: 14, repeatMonths: [3, 10] }, '2027-03-01'],
    [{ repeatYearlyOn: '10-20' }, '2027-10-20'],
  ])('two devices’ Skips of %j move it on once', async (repeat, next) => {
    const { changesOf, all, todo } = await withTodo(repeat);
    await changesOf(...skipTodos([todo], moment));
    await changesOf(...skipTodos([todo], moment));
    const { todos, records } = await all();
    expect([shown(todos), records]).toEqual([['2026-10-20 skipped', `${next} open`], []]);
  });

  test('a postponement never moves a to-do earlier, or one that is closed', async () => {
    const { changesOf, all, todo } = await withTodo({ type: 'unwire', checkDays: 42 });
    await changesOf(...markStillFine([todo], 14, moment));
    await changesOf(...postponeTodos([todo], 1, moment));
    expect(shown((await all()).todos)).toEqual(['2026-10-20 stillFine', '2026-11-08 open']);
    await changesOf(...skipTodos([todo], moment));
    await changesOf(...postponeTodos([todo], 28, moment));
    expect(shown((await all()).todos)).toEqual(['2026-10-20 stillFine', '2026-11-08 skipped']);
  });

  test('a month or a yearly date that does not exist is refused', async () => {
    const { changesOf, tree } = await newKeeper();
    const refused = {
      'repeatMonths.0': { repeatMonths: [13] },
      repeatYearlyOn: { repeatYearlyOn: '02-30' },
    };
    for (const [field, values] of Object.entries(refused)) {
      const write = create('todos', aTodo({ bonsaiId: tree.id, ...values }));
      await expect(changesOf(write)).rejects.toMatchObject(refusal(400, `writes.0.row.${field}`));
    }
  });
});
