import {
  isWireCheck,
  kindKeyOf,
  markStillFine,
  needsDetail,
  titleOf,
  treeIdsOf,
  type Some,
  type Todo,
} from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { count, dotted } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { openRecordForm } from '../navigation/destinations';
import { offersAfter } from './offers-after-work';
import { commit, onTrees } from '../saving/commit';
import { whoOf } from '../tree-names/name-trees';
import { commitAction, stillOpen } from './commit-action';
import { spanText } from './due-text';

/** "Feed · 3 trees", as the heading of a menu. */
export function headingOf(todos: Some<Todo>): string {
  return dotted(titleOf(todos[0], currentCollection().kinds), whoOf(treeIdsOf(todos)));
}

async function actionTodos(todos: Some<Todo>, alsoOn: readonly string[] = []): Promise<void> {
  if (!needsDetail(todos[0])) return commitAction(todos, { alsoOn }, offersAfter);
  const open = stillOpen(todos);
  const treeIds = [...new Set([...treeIdsOf(open), ...alsoOn])];
  openRecordForm({ treeIds, type: kindKeyOf(open[0]), todo: open[0].id });
}

async function chooseReach(todos: Some<Todo>, everyTree: readonly string[]): Promise<void> {
  const owners = treeIdsOf(todos);
  if (owners.length >= everyTree.length) return actionTodos(todos);
  const own = owners.length === 1 ? `its 1 tree, ${whoOf(owners)}` : `its ${whoOf(owners)}`;
  openMenu(`Record “${titleOf(todos[0], currentCollection().kinds)}” on`, [
    { label: `Only ${own}`, onPress: () => actionTodos(todos) },
    {
      label: `All ${count(everyTree.length, 'tree')}`,
      onPress: () => actionTodos(todos, everyTree),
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
