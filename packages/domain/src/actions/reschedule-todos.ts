import { NotPossible, type Collection, type Moment } from '../model/collection';
import { coveredTrees } from '../model/covered-trees';
import { daysAfter, laterDay, type Day } from '../model/day';
import { derivedId } from '../model/derived-id';
import { dueDayOf } from '../model/next-due';
import type { Todo } from '../model/rows';
import { onlyWhile, remove, update, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { endOccurrence, leaveDoneRow } from './complete-todos';

/** The day that Skip and Postpone count from: the day it is due, or today once that has passed. */
const dueFromToday = (todo: Todo, today: Day): Day => laterDay(dueDayOf(todo, today), today);

/** Closes to-dos with no record. One that repeats is next due as if it had been done on time. */
export function skipTodos(todos: readonly Todo[], moment: Moment): Write[] {
  const ending = { outcome: 'skipped', completionId: moment.newId() } as const;
  return todos.flatMap((todo) =>
    endOccurrence(todo, dueFromToday(todo, moment.today), ending, moment),
  );
}

function postpone(todo: Todo, dueOn: Day, completionId: string): Write {
  return { ...update('todos', todo, { dueOn, completionId }), postponed: true };
}

export function postponeTodos(todos: readonly Todo[], days: number, moment: Moment): Write[] {
  const completionId = moment.newId();
  return todos.map((todo) =>
    postpone(todo, daysAfter(dueFromToday(todo, moment.today), days), completionId),
  );
}

/** Closes a wire check with no record, and plans the next one some days from today. */
export function markStillFine(todos: readonly Todo[], days: number, moment: Moment): Write[] {
  const completionId = moment.newId();
  const ending = { outcome: 'stillFine', completionId } as const;
  const dueOn = daysAfter(moment.today, days);
  return todos.flatMap((todo): Write[] => [
    leaveDoneRow(todo, derivedId(ending.outcome, todo.id, moment.today), ending, moment),
    // A keeper who looks early can want the next check before the day that this one was due.
    dueOn >= todo.dueOn
      ? postpone(todo, dueOn, completionId)
      : {
          ...update('todos', todo, { dueOn, completionId }),
          ...onlyWhile('todos', todo.id, { status: 'open', dueOn: todo.dueOn }),
        },
  ]);
}

/**
 * Makes a done to-do due again. Its record stays, since the work was done. If the to-do went on, it
 * comes back to this row's day, so that there are never two of it.
 */
export function reopenTodo(
  done: Todo,
  collection: Pick<Collection, 'trees'> & { openTodos: ReadonlyMap<string, Todo> },
  moment: Moment,
): Write[] {
  if (done.status === 'open') throw new NotPossible('This to-do is open already.');
  coveredTrees([done.bonsaiId], collection);
  const completionId = moment.newId();
  const next = collection.openTodos.get(done.occurrenceOf ?? '');
  if (next) {
    const { dueOn } = next;
    const unmoved = onlyWhile('todos', next.id, { status: 'open', dueOn });
    return [
      { ...remove('todos', done), ...unmoved },
      { ...update('todos', next, { dueOn: done.dueOn, completionId }), ...unmoved },
    ];
  }
  // A repeating row that names no to-do was followed by a separate one, which does the repeating.
  const once = done.occurrenceOf === null && { repeatDays: null, repeatYearlyOn: null };
  const open = { status: 'open', outcome: null, doneRecordId: null, occurrenceOf: null } as const;
  const { status, outcome, doneRecordId } = done;
  return updateChanged('todos', done, { ...open, ...once, completionId }).map((write) => ({
    ...write,
    ...onlyWhile('todos', done.id, { status, outcome, doneRecordId }),
  }));
}
