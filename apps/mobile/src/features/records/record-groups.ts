import {
  batchKey,
  deleteRecords,
  groupBy,
  sameSave,
  treeIdsOf,
  type RecordGroup,
  type Some,
  type TreeRecord,
} from '@bonsai/domain';
import { currentCollection } from '@/stores/collection';
import { readHistory } from '@/stores/history';
import type { BatchAddress } from '../navigation/destinations';
import { commit, onTrees } from '../saving/commit';

/** The records that were saved as one piece of work, whichever gardens they are in. */
export async function readBatch({ batch, day, type }: BatchAddress): Promise<TreeRecord[]> {
  const treeIds = [...currentCollection().trees.keys()];
  const { rows } = await readHistory({
    table: 'records',
    treeIds,
    kind: type,
    from: day,
    until: day,
  });
  return rows.filter((record) => batchKey(record) === batch);
}

export async function readGroup(records: Some<TreeRecord>): Promise<RecordGroup> {
  const [{ date, type }] = records;
  const withPhotos = treeIdsOf(records.filter((record) => record.photoIds.length > 0));
  const repotted = type === 'repot' ? treeIdsOf(records) : [];
  const photos = await readHistory({ table: 'photos', treeIds: withPhotos });
  const changes = await readHistory({
    table: 'records',
    treeIds: repotted,
    kind: 'propertyChange',
    from: date,
    until: date,
  });
  const recordsOf = groupBy(records, (record) => record.bonsaiId);
  const entries = changes.rows.filter((entry) =>
    recordsOf.get(entry.bonsaiId)?.some((record) => sameSave(record, entry)),
  );
  return { records, photos: photos.rows, entries };
}

export async function deleteGroup(records: Some<TreeRecord>): Promise<void> {
  const { photos } = await readGroup(records);
  await commit(onTrees('Record deleted'), () => deleteRecords(records, photos));
}
