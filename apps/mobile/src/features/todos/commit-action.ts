import {
  completeTodos,
  isWireCheck,
  stillThere,
  titleOf,
  treeIdsOf,
  type Changes,
  type CompletionOptions,
  type Some,
  type Todo,
} from '@bonsai/domain';
import type { Action } from '@/components/Button';
import { moment } from '@/services/device/moment';
import { currentCollection } from '@/stores/collection';
import { readDay } from '@/stores/record-groups';
import { commit, onTrees } from '../saving/commit';

/** Those of the to-dos that are still open, as they are by now. It throws if none is. */
export function stillOpen(chosen: readonly Todo[]): Some<Todo> {
  const { openTodos } = currentCollection();
  const [first, ...rest] = chosen.flatMap(({ id }) => openTodos.get(id) ?? []);
  return [stillThere('todos', first), ...rest];
}

/** Closes to-dos and makes their records, unless the options name those. */
export async function commitAction(
  chosen: readonly Todo[],
  options: Omit<CompletionOptions, 'madeToday'>,
  offers: (changes: Changes) => Action[],
): Promise<void> {
  const todos = stillOpen(chosen);
  const title = titleOf(todos[0], currentCollection().kinds);
  const now = moment();
  const treeIds = new Set([...treeIdsOf(todos), ...(options.alsoOn ?? [])]);
  const madeToday = await readDay(now.today, [...treeIds]);
  await commit(
    onTrees(isWireCheck(todos[0]) ? 'Unwired' : `Done: ${title}`),
    (view) => completeTodos(todos, view, now, { ...options, madeToday }),
    { offers, unchanged: `Already done today: ${title}` },
  );
}
