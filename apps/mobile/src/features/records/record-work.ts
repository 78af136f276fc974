import { deleteWork, kindOfWork, type Changes, type Some, type TreeRecord } from '@bonsai/domain';
import { dotted, nearDay } from '@/core/format';
import { moment } from '@/services/device/moment';
import { currentCollection } from '@/stores/collection';
import { readGroup } from '@/stores/record-groups';
import { commitEntryDeletion } from '../properties/delete-entries';
import { commit, onTrees, type MakeWrites } from '../saving/commit';
import { whoOf } from '../tree-names/name-trees';
import { offersAfter, workIn } from '../todos/offers-after-work';

/** "Watered · 22 trees", and the day unless that is today. */
function workLabel(changes: Changes): string {
  const [first] = workIn(changes);
  const done = first ? kindOfWork(first, currentCollection().kinds).done : 'Recorded';
  const { today } = moment();
  const day = first && first.date !== today && nearDay(first.date, today);
  return dotted(done, whoOf(changes.treeIds), day);
}

/** Saves new work. The bar offers what may follow from it. */
export async function commitWork(change: MakeWrites): Promise<void> {
  await commit(workLabel, change, { offers: offersAfter });
}

export async function deleteGroup(records: Some<TreeRecord>): Promise<void> {
  const label = 'Record deleted';
  if (records[0].type === 'propertyChange') return commitEntryDeletion(label, records);
  const group = await readGroup(records);
  await commit(onTrees(label), (view, now) => deleteWork(group, view, now));
}
