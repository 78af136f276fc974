import type { Moment } from '../model/collection';
import { addDays } from '../model/day';
import { derivedId } from '../model/derived-id';
import type { Todo, TreeRecord } from '../model/rows';
import { TYPE_LABELS } from '../model/work-types';
import { create, onlyWhile, remove, update, type Write } from '../wire/writes';
import { newRecord } from './new-rows';
import { newTodo } from './todos';

const occasionOf = (todo: Todo): string => `${todo.batchId ?? todo.id}/${todo.dueOn}`;

export interface Completion {
  writes: Write[];
  undo: Write[];
}

export interface CompletionOptions {
  /** Further trees that get the record, as in All My Bonsai. */
  alsoOn?: readonly string[];
  /** Records that already tell of the work. Their trees get no second one. */
  recorded?: readonly TreeRecord[];
}

function recordOf(
  todo: Todo,
  bonsaiId: string,
  batchId: string | null,
  moment: Moment,
): TreeRecord {
  const own = bonsaiId === todo.bonsaiId;
  return newRecord(
    {
      id: own ? derivedId('record', todo.id) : derivedId('record', occasionOf(todo), bonsaiId),
      bonsaiId,
      type: todo.type,
      date: moment.today,
      notes: todo.title === TYPE_LABELS[todo.type].action ? '' : todo.title,
      fromTodoId: own ? todo.id : null,
      batchId,
    },
    moment,
  );
}

function successorOf(todo: Todo, batchId: string | null, moment: Moment): Todo | undefined {
  const { bonsaiId, type, title, repeatDays } = todo;
  if (repeatDays === null) return undefined;
  const id = derivedId('next', todo.id);
  const dueOn = addDays(moment.today, repeatDays);
  return newTodo({ id, bonsaiId, type, title, dueOn, repeatDays, batchId }, moment);
}

/**
 * Actions to-dos. The new rows' ids are derived, so two devices that do it offline make one of each.
 * Each to-do closes under a `completionId`, and the Undo applies only while that id is there.
 * A second device's Action clears it, so neither device can take back the other's work.
 */
export function completeTodos(
  todos: readonly Todo[],
  moment: Moment,
  { alsoOn = [], recorded = [] }: CompletionOptions = {},
): Completion {
  const completionId = moment.newId();
  const recordedOn = new Map(recorded.map((record) => [record.bonsaiId, record]));
  const owners = new Set(todos.map((todo) => todo.bonsaiId));
  const others = alsoOn.filter((treeId) => !owners.has(treeId));
  const batchIds = new Map<string, string>();
  const batchOf = (kind: string, todo: Todo): string => {
    const key = `${kind}/${occasionOf(todo)}`;
    const id = batchIds.get(key) ?? derivedId(key);
    batchIds.set(key, id);
    return id;
  };
  const writes: Write[] = [];
  const undo: Write[] = [];

  todos.forEach((todo, index) => {
    const whileOpen = onlyWhile('todos', todo.id, { status: 'open' });
    const whileMine = onlyWhile('todos', todo.id, { completionId });
    const existing = recordedOn.get(todo.bonsaiId);
    const recordBatch = todo.batchId || others.length > 0 ? batchOf('records', todo) : null;
    const record = existing ?? recordOf(todo, todo.bonsaiId, recordBatch, moment);
    const next = successorOf(todo, todo.batchId && batchOf('todos', todo), moment);
    const closing = { status: 'done', doneRecordId: record.id, completionId } as const;
    const done = { ...todo, ...closing };
    const disown = (row: Todo, ifDone: Todo): Write => ({
      ...update('todos', row, { completionId: null }),
      ...onlyWhile('todos', ifDone.id, { status: 'done' }),
    });

    writes.push(disown(todo, todo));
    if (next) {
      writes.push({ ...create('todos', next), ...whileOpen });
      undo.push(disown(done, next), { ...remove('todos', next), ...whileMine });
    }
    if (!existing) {
      writes.push({ ...create('records', record), ...whileOpen });
      undo.push({ ...remove('records', record), ...whileMine });
    }
    // Unguarded, since another device may have closed the to-do for its own trees alone.
    for (const treeId of index === 0 ? others : []) {
      const shared = recordOf(todo, treeId, recordBatch, moment);
      writes.push(create('records', shared));
      undo.push({ ...remove('records', shared), ...whileMine });
    }
    writes.push({ ...update('todos', todo, closing), ...whileOpen });
    const reopening = { status: 'open', doneRecordId: null, completionId: null } as const;
    undo.push({ ...update('todos', done, reopening), ...whileMine });
  });
  return { writes, undo };
}
