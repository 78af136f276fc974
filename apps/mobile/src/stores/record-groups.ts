import {
  recordGroup,
  recordsOfBatch,
  treeIdsOf,
  type Day,
  type RecordGroup,
  type Some,
  type TreeRecord,
} from '@bonsai/domain';
import { currentCollection } from './collection';
import { readHistory } from './history';

/** One day's records, with those that were redated from it. It reads every tree unless some are named. */
export async function readDay(
  day: Day,
  treeIds: readonly string[] = [...currentCollection().trees.keys()],
): Promise<TreeRecord[]> {
  const days = { from: day, until: day, withRedated: true };
  return (await readHistory({ table: 'records', treeIds, ...days })).rows;
}

/** The records that were saved as one piece of work, whichever gardens they are in. */
export async function readBatch({
  batch,
  day,
}: {
  batch: string;
  day: Day;
}): Promise<TreeRecord[]> {
  return recordsOfBatch(batch, await readDay(day));
}

/** The records of these trees. An address that lists no trees means the whole batch. */
export function partOfBatch(records: TreeRecord[], treeIds: readonly string[]): TreeRecord[] {
  const wanted = new Set(treeIds);
  return wanted.size === 0 ? records : records.filter(({ bonsaiId }) => wanted.has(bonsaiId));
}

export async function readGroup(records: Some<TreeRecord>): Promise<RecordGroup> {
  const withPhotos = treeIdsOf(records.filter((record) => record.photoIds.length > 0));
  const photos = await readHistory({ table: 'photos', treeIds: withPhotos });
  const ofTheDay = await readDay(records[0].date, treeIdsOf(records));
  return recordGroup(records, photos.rows, ofTheDay);
}

export interface Correction {
  group: RecordGroup;
  leaveBatch: boolean;
}

/** What an edit is for: the record that `only` names, these trees' part of the batch, or all of it. */
export async function readCorrection(
  { only, ...address }: { batch: string; day: Day; only?: string },
  treeIds: readonly string[],
): Promise<Correction | null> {
  const batch = await readBatch(address);
  const [first, ...rest] = only
    ? batch.filter(({ id }) => id === only)
    : partOfBatch(batch, treeIds);
  if (!first) return null;
  return { group: await readGroup([first, ...rest]), leaveBatch: batch.length > 1 + rest.length };
}
