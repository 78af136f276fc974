import { deleteEntries, treeIdsOf, type Some, type TreeRecord } from '@bonsai/domain';
import { readDay } from '@/stores/record-groups';
import { commit, onTrees } from '../saving/commit';

/** Deletes change entries of one day. That day's records are read, since a repot may name them. */
export async function commitEntryDeletion(label: string, entries: Some<TreeRecord>): Promise<void> {
  const ofTheDay = await readDay(entries[0].date, treeIdsOf(entries));
  await commit(onTrees(label), () => deleteEntries(entries, ofTheDay));
}
