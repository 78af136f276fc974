import { targetId, writtenValues, type RowSet, type TreeRecord, type Write } from '@bonsai/domain';
import type { AccountTransaction } from './account-transaction';
import { rowsById } from './find-rows';

/** Loads the photos that may follow the day of a record which is updated with `wasOn`. */
export async function loadRecordPhotos(
  transaction: AccountTransaction,
  writes: readonly Write[],
  into: RowSet,
): Promise<void> {
  const recordIds = new Set<string>();
  for (const write of writes) if ('wasOn' in write && write.wasOn) recordIds.add(write.id);
  if (recordIds.size === 0) return;
  const photoIds = writes.flatMap((write) => {
    if (write.table !== 'records' || write.op === 'delete') return [];
    if (!recordIds.has(targetId(write))) return [];
    const values = writtenValues(write) as Partial<TreeRecord>;
    return [values, into.get('records', targetId(write))].flatMap((row) => row?.photoIds ?? []);
  });
  for (const photo of await rowsById(transaction, 'photos', [...new Set(photoIds)])) {
    into.put('photos', photo);
  }
}
