import {
  completeTodos,
  titleOf,
  treeIdsOf,
  type CompletionOptions,
  type Todo,
} from '@bonsai/domain';
import { dotted } from '@/core/format';
import { moment } from '@/services/device/moment';
import { currentCollection } from '@/stores/collection';
import { announce, save } from '../saving/commit';
import { whoOf } from '../tree-names/name-trees';

export async function actionTodos(
  chosen: readonly Todo[],
  options: CompletionOptions = {},
): Promise<void> {
  const { openTodos } = currentCollection();
  const todos = chosen.flatMap(({ id }) => openTodos.get(id) ?? []);
  if (!todos[0]) return;
  const label = dotted(`Done: ${titleOf(todos[0])}`, whoOf(options.alsoOn ?? treeIdsOf(todos)));
  const { writes, undo } = completeTodos(todos, moment(), options);
  await save(label, () => writes);
  announce(label, undo);
}
