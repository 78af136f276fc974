import type { Day } from '../model/day';
import type { Photo, TreeRecord } from '../model/rows';
import type { Draft } from './draft';

/** A photo with no date of its own has the day that its record had. */
export function isDatedByRecord({ datedBy, takenOn }: Photo, recordDay: Day): boolean {
  return datedBy === null && takenOn === recordDay;
}

/**
 * Brings along the photos that a write with `wasOn` could not date: those that another device added
 * meanwhile, and those that it adds to a record which another device has redated.
 */
export function followRecordDay(draft: Draft, record: TreeRecord, formerDays: Day[]): void {
  for (const id of record.photoIds) {
    const photo = draft.get('photos', id);
    if (!photo || photo.takenOn === record.date) continue;
    if (formerDays.some((day) => isDatedByRecord(photo, day))) {
      draft.put('photos', { ...photo, takenOn: record.date });
    }
  }
}
