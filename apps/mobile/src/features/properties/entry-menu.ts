import {
  deleteRecords,
  restoreOldValue,
  showChange,
  type Formats,
  type Some,
  type TreeRecord,
} from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { showToast } from '@/components/overlay/toast';
import { dotted } from '@/core/format';
import { announce, commit, save } from '../saving/commit';
import { whoOf } from '../tree-names/name-trees';

async function restore(entry: TreeRecord): Promise<void> {
  const label = dotted('Old value restored', whoOf([entry.bonsaiId]));
  const { writes, undo } = await save(label, (view, moment) =>
    restoreOldValue(entry, view, moment),
  );
  if (writes.length > 0) announce(label, undo);
  else showToast({ message: 'The tree already has that value.' });
}

/** For the entries of one save, it first asks which. */
export function openEntryMenu(entries: Some<TreeRecord>, formats: Formats): void {
  const textOf = ({ change }: TreeRecord): string =>
    change ? showChange(change, formats) : 'Change';
  const [entry, another] = entries;
  if (another) {
    const items = entries.map((each) => ({
      label: textOf(each),
      onPress: () => openEntryMenu([each], formats),
    }));
    return openMenu('Which change?', items);
  }
  const deleted = dotted('Entry deleted', whoOf([entry.bonsaiId]));
  openMenu(textOf(entry), [
    { label: 'Restore old value', onPress: () => restore(entry) },
    {
      label: 'Delete entry',
      destructive: true,
      onPress: () => commit(deleted, () => deleteRecords([entry], [])),
    },
  ]);
}
