import { countOf, deleteTree, type Tree } from '@bonsai/domain';
import { ask, openMenu } from '@/components/overlay/overlays';
import { count } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { readHistory } from '@/stores/history';
import { commit } from '../saving/commit';
import { openTreeEditor } from '../navigation/destinations';
import { askWhereToMove } from '../moves/move-trees';
import { askHowToClone } from './clone-sheet';

async function confirmDelete(tree: Tree, leave?: () => void): Promise<void> {
  const treeIds = [tree.id];
  const records = countOf(currentCollection().summaries.get(tree.id)?.records ?? {});
  const todos = (await readHistory({ table: 'todos', treeIds })).rows.length;
  const photos = (await readHistory({ table: 'photos', treeIds })).rows.length;
  const belongings = `${count(records, 'record')}, ${count(todos, 'to-do')} and ${count(photos, 'photo')}`;
  const message = `Its ${belongings} go with it. This cannot be undone.`;
  if (!(await ask({ title: `Delete ${tree.name}?`, message, confirm: 'Delete tree' }))) return;
  leave?.();
  await commit(`Deleted ${tree.name}`, () => deleteTree(tree));
}

/** `leave` closes the tree's own page when it is deleted. */
export function openTreeMenu(tree: Tree, leave?: () => void): void {
  openMenu(tree.name, [
    { label: 'Edit', onPress: () => openTreeEditor(tree.id) },
    { label: 'Clone', onPress: () => askHowToClone(tree) },
    { label: 'Move to garden', onPress: () => askWhereToMove({ treeIds: [tree.id] }) },
    { label: 'Delete', destructive: true, onPress: () => confirmDelete(tree, leave) },
  ]);
}
