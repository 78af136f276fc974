import {
  completeTodos,
  isWireCheck,
  kindKeyOf,
  markStillFine,
  needsDetail,
  stillThere,
  titleOf,
  treeIdsOf,
  type CompletionOptions,
  type Some,
  type Todo,
} from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { count, dotted } from '@/core/format';
import { moment } from '@/services/device/moment';
import { currentCollection } from '@/stores/collection';
import { readDay } from '@/stores/record-groups';
import { openRecordForm } from '../navigation/destinations';
import { commit, onTrees } from '../saving/commit';
import { whoOf } from '../tree-names/name-trees';
import { spanText } from './due-text';

/** Those of the to-dos that are still open, as they are by now. It throws if none is. */
export function stillOpen(chosen: readonly Todo[]): Some<Todo> {
  const { openTodos } = currentCollection();
  const [first, ...rest] = chosen.flatMap(({ id }) => openTodos.get(id) ?? []);
  return [stillThere('todos', first), ...rest];
}

/** "Feed · 3 trees", as the heading of a menu. */
export function headingOf(todos: Some<Todo>): string {
  return dotted(titleOf(todos[0], currentCollection().kinds), whoOf(treeIdsOf(todos)));
}

export async function actionTodos(
  chosen: readonly Todo[],
  options: Omit<CompletionOptions, 'madeToday'> = {},
): Promise<void> {
  const todos = stillOpen(chosen);
  const title = titleOf(todos[0], currentCollection().kinds);
  const now = moment();
  const treeIds = new Set([...treeIdsOf(todos), ...(options.alsoOn ?? [])]);
  if (!options.recorded && needsDetail(todos[0])) {
    const [todo] = todos;
    return openRecordForm({ treeIds: [...treeIds], type: kindKeyOf(todo), todo: todo.id });
  }
  const madeToday = await readDay(now.today, [...treeIds]);
  await commit(
    onTrees(isWireCheck(todos[0]) ? 'Unwired' : `Done: ${title}`),
    (view) => completeTodos(todos, view, now, { ...options, madeToday }),
    { unchanged: `Already done today: ${title}` },
  );
}

async function chooseReach(todos: Some<Todo>, everyTree: readonly string[]): Promise<void> {
  const owners = treeIdsOf(todos);
  if (owners.length >= everyTree.length) return actionTodos(todos);
  const own = owners.length === 1 ? `its 1 tree, ${whoOf(owners)}` : `its ${whoOf(owners)}`;
  openMenu(`Record “${titleOf(todos[0], currentCollection().kinds)}” on`, [
    { label: `Only ${own}`, onPress: () => actionTodos(todos) },
    {
      label: `All ${count(everyTree.length, 'tree')}`,
      onPress: () => actionTodos(todos, { alsoOn: everyTree }),
    },
  ]);
}

const SOONER_CHECK_DAYS = [14, 28];

/**
 * What a tap on Action does. A wire check first asks what the keeper found. `everyTree` is given in
 * All My Bonsai, where an Action can make a record on each of them.
 */
export async function askAndAction(
  todos: Some<Todo>,
  everyTree: readonly string[] = [],
): Promise<void> {
  const [first] = todos;
  if (!isWireCheck(first)) return chooseReach(todos, everyTree);
  const spans = new Set([...SOONER_CHECK_DAYS, first.checkDays ?? 0].sort((a, b) => a - b));
  openMenu(headingOf(todos), [
    { label: 'Unwire', onPress: () => chooseReach(todos, everyTree) },
    ...[...spans].map((days) => ({
      label: `Still fine, check in ${spanText(days)}`,
      onPress: () =>
        commit(onTrees(`Still fine. Next check in ${spanText(days)}`), (_, now) =>
          markStillFine(stillOpen(todos), days, now),
        ),
    })),
  ]);
}
