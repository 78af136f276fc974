import { batchKey, type Photo, type TreeRecord } from '@bonsai/domain';
import { WITHOUT_ROUTINE } from '@/services/cache/month-lines';
import { readMonths } from './history';
import { readBatch, readDay, readGroup } from './record-groups';

/**
 * The record that shows a photo. It is nearly always of the photo's own day. If it is not, the month
 * index names its day without reading any routine watering.
 */
export async function readRecordOf(photo: Photo): Promise<TreeRecord | undefined> {
  const treeIds = [photo.bonsaiId];
  const showsPhoto = ({ photoIds }: TreeRecord): boolean => photoIds.includes(photo.id);
  const ofTheSameDay = (await readDay(photo.takenOn, treeIds)).find(showsPhoto);
  if (ofTheSameDay) return ofTheSameDay;
  const { entries } = await readMonths({
    treeIds,
    parts: WITHOUT_ROUTINE,
    select: (record, trees) => (showsPhoto(record) ? trees : []),
    limit: 1,
  });
  return entries[0] && (await readDay(entries[0].record.date, treeIds)).find(showsPhoto);
}

/** The record that shows a photo, with the rest of its batch. */
export async function readBatchOf(
  photo: Photo,
): Promise<{ records: readonly TreeRecord[]; photos: readonly Photo[] }> {
  const record = await readRecordOf(photo);
  if (!record?.batchId) return { records: record ? [record] : [], photos: [] };
  const [first = record, ...rest] = await readBatch({ batch: batchKey(record), day: record.date });
  return readGroup([first, ...rest]);
}
