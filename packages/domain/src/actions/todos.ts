import type { Collection, Moment } from '../model/collection';
import { coveredTrees } from '../model/covered-trees';
import { withDefaults } from '../model/defaults';
import type { Todo } from '../model/rows';
import { create, remove, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { batchIdFor } from './new-rows';

export type Plan = Pick<Todo, 'type' | 'title' | 'dueOn' | 'repeatDays'> &
  Partial<Pick<Todo, 'kindId' | 'repeatMonths' | 'repeatYearlyOn' | 'checkDays'>>;

export function planWork(
  treeIds: readonly string[],
  plan: Plan,
  collection: Collection,
  moment: Moment,
): Write[] {
  const trees = coveredTrees(treeIds, collection);
  const batchId = batchIdFor(trees, moment);
  const shared = { ...plan, status: 'open', batchId, createdAt: moment.now } as const;
  return trees.map((tree) =>
    create('todos', withDefaults('todos', { ...shared, id: moment.newId(), bonsaiId: tree.id })),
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
