import {
  deleteRecords,
  fieldsOfKey,
  restoreOldValue,
  showChange,
  type Formats,
  type Some,
  type TreeRecord,
} from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { openValueForm } from '../navigation/property-destinations';
import { commit, onTrees } from '../saving/commit';

async function restore(entry: TreeRecord): Promise<void> {
  await commit(
    onTrees('Old value restored'),
    (view, moment) => restoreOldValue(entry, view, moment),
    { unchanged: 'The tree already has that value.' },
  );
}

/** For the entries of one save, it first asks which. Pass them with their old values as shown. */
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
  const { field = '', from = '' } = entry.change ?? {};
  const isKnown = fieldsOfKey(field).length > 0;
  openMenu(textOf(entry), [
    isKnown && {
      label: 'Edit entry',
      onPress: () => openValueForm(entry.bonsaiId, field, entry.id),
    },
    isKnown && from !== '' && { label: 'Restore old value', onPress: () => restore(entry) },
    {
      label: 'Delete entry',
      destructive: true,
      onPress: () => commit(onTrees('Entry deleted'), () => deleteRecords([entry], [])),
    },
  ]);
}
