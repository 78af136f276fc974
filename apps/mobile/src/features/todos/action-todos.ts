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
import { readHistory } from '@/stores/history';
import { commit, onTrees } from '../saving/commit';

export async function actionTodos(
  chosen: readonly Todo[],
  options: Omit<CompletionOptions, 'madeToday'> = {},
): Promise<void> {
  const { openTodos } = currentCollection();
  const todos = chosen.flatMap(({ id }) => openTodos.get(id) ?? []);
  const title = titleOf(stillThere('todos', todos[0]));
  const now = moment();
  const { rows: madeToday } = await readHistory({
    table: 'records',
    treeIds: [...new Set([...treeIdsOf(todos), ...(options.alsoOn ?? [])])],
    from: now.today,
    until: now.today,
    withRedated: true,
  });
  await commit(
    onTrees(`Done: ${title}`),
    (view) => completeTodos(todos, view, now, { ...options, madeToday }),
    { unchanged: `Already done today: ${title}` },
  );
}
