import {
  deleteEntries,
  deleteWork,
  kindOfWork,
  todosMetBy,
  treeIdsOf,
  type Changes,
  type Some,
  type TreeRecord,
} from '@bonsai/domain';
import type { Action } from '@/components/Button';
import { attempt } from '@/components/overlay/toast';
import { count, dotted } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { readDay, readGroup } from '@/stores/record-groups';
import { batchAddressOf, openRecordEditor } from '../navigation/destinations';
import { openNewPots } from '../navigation/work-destinations';
import { commit, onTrees, type MakeWrites } from '../saving/commit';
import { actionTodos } from '../todos/action-todos';
import { followUpOffers } from '../todos/follow-ups';
import { whoOf } from '../tree-names/name-trees';

const workIn = ({ created }: Changes): TreeRecord[] =>
  created.records.filter(({ type }) => type !== 'propertyChange');

/** "Watered · 22 trees". */
function workLabel(changes: Changes): string {
  const [first] = workIn(changes);
  const done = first ? kindOfWork(first, currentCollection().kinds).done : 'Recorded';
  return dotted(done, whoOf(changes.treeIds));
}

/** What fits after this work. The bar puts the last of them on its first line, beside Undo. */
function offersAfter(changes: Changes): Action[] {
  const recorded = workIn(changes);
  const [first, another] = recorded;
  if (!first) return [];
  const met = todosMetBy(recorded, currentCollection().openTodos.values());
  const edit = (): void => openRecordEditor({ ...batchAddressOf(first), from: 'bar' });
  const lacksPots = first.type === 'repot' && recorded.every(({ potting }) => potting.length === 0);
  return [
    ...followUpOffers([first, ...recorded.slice(1)]),
    met.length > 0 && {
      label: `Mark ${count(met.length, 'to-do')} done`,
      onPress: () => attempt(() => actionTodos(met, { recorded })),
    },
    lacksPots && { label: another ? 'New pots' : 'New pot', onPress: () => openNewPots(first) },
    first.notes === '' && first.photoIds.length === 0 && { label: 'Note or photo', onPress: edit },
  ].filter((offer) => offer !== false);
}

/** Saves new work. The bar offers what may follow from it. */
export async function commitWork(change: MakeWrites): Promise<void> {
  await commit(workLabel, change, { offers: offersAfter });
}

export async function deleteGroup(records: Some<TreeRecord>): Promise<void> {
  const label = onTrees('Record deleted');
  if (records[0].type === 'propertyChange') {
    const ofTheDay = await readDay(records[0].date, treeIdsOf(records));
    await commit(label, () => deleteEntries(records, ofTheDay));
    return;
  }
  const group = await readGroup(records);
  await commit(label, (view, moment) => deleteWork(group, view, moment));
}
