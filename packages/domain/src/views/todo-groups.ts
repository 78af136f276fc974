import { groupBy, type Some } from '../model/group-by';
import { compareText } from '../model/row-order';
import type { Todo, TreeRecord } from '../model/rows';
import { labelsOf } from '../model/work-types';

export const titleOf = (todo: Todo): string => todo.title || labelsOf(todo.type).action;

/** To-dos that were made together are one row, for as long as they say the same. Soonest first. */
export function todoGroups(todos: Iterable<Todo>): Some<Todo>[] {
  const groups = groupBy(todos, ({ id, batchId, type, dueOn, repeatDays, title }) =>
    [batchId ?? id, type, dueOn, repeatDays, title].join('/'),
  );
  return [...groups.values()].sort(
    ([a], [b]) => compareText(a.dueOn, b.dueOn) || compareText(a.createdAt, b.createdAt),
  );
}

/** The open to-dos that these new records have seen to. */
export function todosMetBy(records: readonly TreeRecord[], openTodos: Iterable<Todo>): Todo[] {
  const workOf = (row: Todo | TreeRecord): string => `${row.bonsaiId}/${row.type}`;
  const doneOn = new Map(records.map((record) => [workOf(record), record.date]));
  return [...openTodos].filter((todo) => todo.dueOn <= (doneOn.get(workOf(todo)) ?? ''));
}
