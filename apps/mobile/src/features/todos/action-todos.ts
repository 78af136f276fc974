import {
  completeTodos,
  stillThere,
  titleOf,
  treeIdsOf,
  type CompletionOptions,
  type Todo,
} from '@bonsai/domain';
import { moment } from '@/services/device/moment';
import { currentCollection } from '@/stores/collection';
import { readDay } from '@/stores/record-groups';
import { commit, onTrees } from '../saving/commit';

export async function actionTodos(
  chosen: readonly Todo[],
  options: Omit<CompletionOptions, 'madeToday'> = {},
): Promise<void> {
  const { openTodos, kinds } = currentCollection();
  const todos = chosen.flatMap(({ id }) => openTodos.get(id) ?? []);
  const title = titleOf(stillThere('todos', todos[0]), kinds);
  const now = moment();
  const treeIds = new Set([...treeIdsOf(todos), ...(options.alsoOn ?? [])]);
  const madeToday = await readDay(now.today, [...treeIds]);
  await commit(
    onTrees(`Done: ${title}`),
    (view) => completeTodos(todos, view, now, { ...options, madeToday }),
    { unchanged: `Already done today: ${title}` },
  );
}
