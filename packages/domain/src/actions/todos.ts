import type { Collection, Moment } from '../model/collection';
import { coveredTrees } from '../model/covered-trees';
import type { Todo } from '../model/rows';
import { create, remove, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { batchIdFor } from './new-rows';

export type Plan = Pick<Todo, 'type' | 'title' | 'dueOn' | 'repeatDays'> &
  Partial<Pick<Todo, 'kindId' | 'repeatMonths' | 'repeatYearlyOn' | 'checkDays'>>;

function newTodo(values: Plan & Pick<Todo, 'id' | 'bonsaiId' | 'batchId'>, moment: Moment): Todo {
  return {
    kindId: null,
    repeatMonths: [],
    repeatYearlyOn: null,
    checkDays: null,
    ...values,
    status: 'open',
    countedFrom: null,
    outcome: null,
    occurrenceOf: null,
    doneRecordId: null,
    completionId: null,
    createdAt: moment.now,
  };
}

export function planWork(
  treeIds: readonly string[],
  plan: Plan,
  collection: Collection,
  moment: Moment,
): Write[] {
  const trees = coveredTrees(treeIds, collection);
  const batchId = batchIdFor(trees, moment);
  return trees.map((tree) =>
    create('todos', newTodo({ ...plan, id: moment.newId(), bonsaiId: tree.id, batchId }, moment)),
  );
}

export function editTodos(todos: readonly Todo[], plan: Plan): Write[] {
  return todos.flatMap((todo) =>
    updateChanged('todos', todo, plan).map((write) => ({ ...write, wasDueOn: todo.dueOn })),
  );
}

export function deleteTodos(todos: readonly Todo[]): Write[] {
  return todos.map((todo) => remove('todos', todo));
}
