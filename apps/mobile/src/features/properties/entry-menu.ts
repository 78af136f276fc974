import {
  fieldsOfKey,
  repotOf,
  restoreOldValue,
  showChange,
  type Formats,
  type Some,
  type TreeRecord,
} from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { readDay } from '@/stores/record-groups';
import { batchAddressOf, openRecordEditor, openValueForm } from '../navigation/destinations';
import { commit, onTrees } from '../saving/commit';
import { commitEntryDeletion } from './delete-entries';

async function restore(entry: TreeRecord): Promise<void> {
  await commit(
    onTrees('Old value restored'),
    (view, moment) => restoreOldValue(entry, view, moment),
    { unchanged: 'The tree already has that value.' },
  );
}

/** A repot's entry is corrected through the repot, so that the two keep saying the same. */
async function edit(entry: TreeRecord, field: string): Promise<void> {
  const repot = repotOf(entry, await readDay(entry.date, [entry.bonsaiId]));
  if (repot) openRecordEditor({ ...batchAddressOf(repot), only: repot.id });
  else openValueForm(entry.bonsaiId, field, entry.id);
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
      onPress: () => edit(entry, field),
    },
    isKnown && from !== '' && { label: 'Restore old value', onPress: () => restore(entry) },
    {
      label: 'Delete entry',
      destructive: true,
      onPress: () => commitEntryDeletion('Entry deleted', [entry]),
    },
  ]);
}
