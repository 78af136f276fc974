import type { Collection, Moment } from '../model/collection';
import { coveredTrees } from '../model/covered-trees';
import type { Day } from '../model/day';
import { datedId, derivedId } from '../model/derived-id';
import { kindKeyOf } from '../model/kind-keys';
import { nextDueOn, repeatsYearly } from '../model/next-due';
import type { Todo, TreeRecord } from '../model/rows';
import { ownTitleOf } from '../model/work-types';
import { createdRows, createOnce, onlyWhile, update, type Write } from '../wire/writes';
import { newRecord } from './new-rows';
import { missingDetail, recordWork, type Work } from './records';

export interface CompletionOptions {
  /** Further trees that get the record, as in All My Bonsai. */
  alsoOn?: readonly string[];
  /** Records that already tell of the work. Their trees get no second one, and their day counts. */
  recorded?: readonly TreeRecord[];
  /** The trees' records of today, with those that an Action made today and that were redated. */
  madeToday?: readonly TreeRecord[];
}

/** To-dos that were planned together are one series, for as long as they are the same work. */
const seriesOf = (todo: Todo): string => `${todo.batchId ?? todo.id}/${kindKeyOf(todo)}`;

/** Whether its record needs what only the keeper can give: a photo, or the text of a note. */
export const needsDetail = (todo: Todo): boolean =>
  missingDetail({ type: todo.type, kindId: todo.kindId, notes: ownTitleOf(todo) }) !== undefined;

/** The row that shows one Action among the done to-dos. */
function doneIdOf(todo: Todo, day: Day): string {
  return nextDueOn(todo, day) === null ? todo.id : derivedId('done', todo.id, todo.dueOn, day);
}

/** How one occurrence of a to-do ended: with a record, or with an outcome in place of one. */
type Ending = Pick<Todo, 'completionId'> & Partial<Pick<Todo, 'doneRecordId' | 'outcome'>>;

/** The done row that a to-do leaves behind when it stays open. */
export function leaveDoneRow(todo: Todo, id: string, ending: Ending, moment: Moment): Write {
  const row: Todo = {
    ...todo,
    ...ending,
    id,
    status: 'done',
    occurrenceOf: todo.id,
    createdAt: moment.now,
  };
  return { ...createOnce('todos', row), ...onlyWhile('todos', todo.id, {}) };
}

/** The executor settles the to-do itself. A repeating one stays open, so a done row is left. */
export function endOccurrence(todo: Todo, day: Day, ending: Ending, moment: Moment): Write[] {
  const dueOn = nextDueOn(todo, day);
  const settle = {
    ...update('todos', todo, dueOn === null ? { ...ending, status: 'done' } : { ...ending, dueOn }),
    done: { on: day, wasDueOn: todo.dueOn },
  };
  if (dueOn === null) return [settle];
  const id = ending.outcome ? derivedId(ending.outcome, todo.id, todo.dueOn) : doneIdOf(todo, day);
  return [leaveDoneRow(todo, id, ending, moment), settle];
}

/** Whether today's record has moved this to-do on already, so that a second Action changes nothing. */
function isMovedOnBy({ fromTodoId }: TreeRecord, todo: Todo, today: Day): boolean {
  if (!repeatsYearly(todo)) return nextDueOn(todo, today) === todo.dueOn;
  return todo.dueOn > today && fromTodoId !== null && fromTodoId !== doneIdOf(todo, today);
}

/**
 * Actions to-dos. Each record is made whatever has become of its to-do. Its id is derived from the
 * series, the tree and the day, so two devices that do the same work on one day make one record.
 */
export function completeTodos(
  chosen: readonly Todo[],
  collection: Collection,
  moment: Moment,
  { alsoOn = [], recorded = [], madeToday = [] }: CompletionOptions = {},
): Write[] {
  const { today: date } = moment;
  const completionId = moment.newId();
  const existing = new Map(madeToday.map((record) => [record.id, record]));
  const recordedOn = new Map(recorded.map((record) => [record.bonsaiId, record]));
  const owners = new Set(chosen.map((todo) => todo.bonsaiId));
  const covered = new Set(coveredTrees([...owners, ...alsoOn], collection).map(({ id }) => id));
  const todos = chosen.filter((todo) => covered.has(todo.bonsaiId));
  const others = [...covered].filter((treeId) => !owners.has(treeId));

  function recordOf(todo: Todo, bonsaiId: string): TreeRecord {
    const { type, kindId } = todo;
    // A record that was corrected to another day or type no longer stands for today's work.
    const isTaken = (earlier?: TreeRecord): boolean =>
      !!earlier && (earlier.date !== date || kindKeyOf(earlier) !== kindKeyOf(todo));
    let id = datedId(date, seriesOf(todo), bonsaiId);
    while (isTaken(existing.get(id))) id = datedId(date, id);
    const isShared = todo.batchId !== null || others.length > 0;
    const values = {
      id,
      notes: ownTitleOf(todo),
      fromTodoId: bonsaiId === todo.bonsaiId ? doneIdOf(todo, date) : null,
      batchId: isShared ? derivedId('records', seriesOf(todo), date) : null,
    };
    return newRecord({ ...values, bonsaiId, type, kindId, date, completionId }, moment);
  }

  return todos.flatMap((todo, index): Write[] => {
    const told = recordedOn.get(todo.bonsaiId);
    const record = told ?? recordOf(todo, todo.bonsaiId);
    const shared = index === 0 ? others.map((treeId) => recordOf(todo, treeId)) : [];
    const records = [...(told ? [] : [record]), ...shared].map((row) => createOnce('records', row));
    const earlier = existing.get(record.id);
    if (earlier && isMovedOnBy(earlier, todo, date)) return records;
    const ending = { doneRecordId: record.id, completionId };
    return [...records, ...endOccurrence(todo, record.date, ending, moment)];
  });
}

/** Records work from a form, and in the same save actions that to-do's series on those trees. */
export function recordWorkOfTodo(
  todo: Todo,
  treeIds: readonly string[],
  work: Work,
  collection: Collection & { openTodos: ReadonlyMap<string, Todo> },
  moment: Moment,
): Write[] {
  const writes = recordWork(treeIds, work, collection, moment);
  const recorded = createdRows('records', writes).filter(
    (record) => kindKeyOf(record) === kindKeyOf(todo),
  );
  const owners = new Set(recorded.map(({ bonsaiId }) => bonsaiId));
  const met = [...collection.openTodos.values()].filter(
    (each) => seriesOf(each) === seriesOf(todo) && owners.has(each.bonsaiId),
  );
  if (met.length === 0) return writes;
  return [...writes, ...completeTodos(met, collection, moment, { recorded })];
}
