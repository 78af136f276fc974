import { groupBy, type Some } from '../model/group-by';
import { kindKeyOf, type KindFields } from '../model/kind-keys';
import { dueDayOf, isWireCheck } from '../model/next-due';
import { compareText } from '../model/row-order';
import type { Todo, TreeRecord } from '../model/rows';
import { kindOfWork, type Kinds } from '../model/work-kinds';
import { ownTitleOf } from '../model/work-types';

export const hasOwnTitle = (todo: Pick<Todo, 'type' | 'title'>): boolean => ownTitleOf(todo) !== '';

/** A title that only repeats the type stands for the name of the to-do's kind. */
export function titleOf(todo: KindFields & Pick<Todo, 'title'>, kinds: Kinds): string {
  return ownTitleOf(todo) || kindOfWork(todo, kinds).name;
}

const SHARED_BY_A_ROW = [
  'type',
  'kindId',
  'dueOn',
  'repeatDays',
  'repeatMonths',
  'repeatYearlyOn',
  'title',
] as const;

/** To-dos that were made together are one row, for as long as they say the same. Soonest first. */
export function todoGroups(todos: Iterable<Todo>): Some<Todo>[] {
  const groups = groupBy(todos, (todo) =>
    [todo.batchId ?? todo.id, ...SHARED_BY_A_ROW.map((name) => todo[name])].join('/'),
  );
  return [...groups.values()].sort(
    ([a], [b]) => compareText(a.dueOn, b.dueOn) || compareText(a.createdAt, b.createdAt),
  );
}

/** The open to-dos that these new records have seen to. Unwiring meets a wire check before it is due. */
export function todosMetBy(records: readonly TreeRecord[], openTodos: Iterable<Todo>): Todo[] {
  const workOf = (row: Todo | TreeRecord): string => `${row.bonsaiId}/${kindKeyOf(row)}`;
  const doneOn = new Map(records.map((record) => [workOf(record), record.date]));
  return [...openTodos].filter((todo) => {
    const day = doneOn.get(workOf(todo));
    return day !== undefined && (isWireCheck(todo) || dueDayOf(todo, day) <= day);
  });
}
