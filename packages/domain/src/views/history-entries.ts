import type { Day } from '../model/day';
import { hasDetails } from '../model/kind-keys';
import type { TreeRecord } from '../model/rows';

/** Records that were saved together and say the same, with the trees that have one. */
export interface HistoryEntry {
  /** Stands for them all. It is one of them only if it has no batch or is a change entry. */
  record: TreeRecord;
  treeIds: readonly string[];
}

/** A month that holds only routine watering, counted without being read. */
export interface CountedWatering {
  count: number;
  first: Day;
  last: Day;
}

/** Whether a search can find anything in it. */
export function hasText(record: TreeRecord): boolean {
  const { notes, change, potting } = record;
  return notes !== '' || change !== null || potting.length > 0 || hasDetails(record);
}

/** It says nothing but that the work was done. */
export const isPlain = (record: TreeRecord): boolean =>
  record.photoIds.length === 0 && !hasText(record);

export const isRoutineWatering = (record: TreeRecord): boolean =>
  record.type === 'water' && record.kindId === null && isPlain(record);
