import { countOf, deleteTree, isKept, type Tree } from '@bonsai/domain';
import { ask, openMenu } from '@/components/overlay/overlays';
import { count } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { countHistory } from '@/stores/history';
import { commit } from '../saving/commit';
import { openRecordForm, openTreeEditor } from '../navigation/destinations';
import { askWhereToMove } from '../moves/move-trees';
import { askHowTreesLeft, bringBack } from '../former-trees/departure-sheet';
import { askForTags } from '../tags/tag-sheet';
import { askHowToClone } from './clone-sheet';

async function confirmDelete(tree: Tree, leave?: () => void): Promise<void> {
  const treeIds = [tree.id];
  const records = countOf(currentCollection().summaries.get(tree.id)?.records ?? {});
  const todos = await countHistory('todos', tree.id);
  const photos = await countHistory('photos', tree.id);
  const belongings = `${count(records, 'record')}, ${count(todos, 'to-do')} and ${count(photos, 'photo')}`;
  const instead = isKept(tree)
    ? { label: 'No longer kept', onPress: () => askHowTreesLeft({ treeIds }) }
    : undefined;
  const gentler = instead ? ' To keep its history, mark it as no longer kept.' : '';
  const message = `Its ${belongings} go with it. This cannot be undone.${gentler}`;
  const title = `Delete ${tree.name}?`;
  if (!(await ask({ title, message, confirm: 'Delete tree', instead }))) return;
  leave?.();
  await commit(`Deleted ${tree.name}`, () => deleteTree(tree));
}

/** `leave` closes the tree's own page when it is deleted. */
export function openTreeMenu(tree: Tree, leave?: () => void): void {
  const chosen = { treeIds: [tree.id] };
  const kept = isKept(tree);
  openMenu(tree.name, [
    !kept && { label: 'Bring back', onPress: () => bringBack(chosen) },
    !kept && {
      label: 'Correct how it left',
      onPress: () => askHowTreesLeft(chosen, tree.departure),
    },
    !kept && { label: 'Add earlier work', onPress: () => openRecordForm(chosen) },
    { label: 'Edit', onPress: () => openTreeEditor(tree.id) },
    { label: 'Clone', onPress: () => askHowToClone(tree) },
    kept && { label: 'Move to garden', onPress: () => askWhereToMove(chosen) },
    { label: 'Tags', onPress: () => askForTags(chosen) },
    kept && { label: 'No longer kept', onPress: () => askHowTreesLeft(chosen) },
    { label: 'Delete', destructive: true, onPress: () => confirmDelete(tree, leave) },
  ]);
}
