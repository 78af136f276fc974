import { isDatedByRecord } from '../execute/follow-record-day';
import type { Day } from '../model/day';
import type { Photo, TreeRecord } from '../model/rows';
import { onlyWhile, update, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';

/** Takes along the photos of a record that moves to another day, but for those with a date of their own. */
export function followRecordDate(record: TreeRecord, photos: readonly Photo[], day: Day): Write[] {
  if (day === record.date) return [];
  return photos
    .filter((photo) => record.photoIds.includes(photo.id) && isDatedByRecord(photo, record.date))
    .map((photo) => ({
      ...update('photos', photo, { takenOn: day }),
      ...onlyWhile('photos', photo.id, { datedBy: null }),
    }));
}

/**
 * Gives a picture another date, on every tree of its batch. A Photo record of that picture alone
 * moves with it, and they stay together. On any other record the picture now has a date of its own.
 */
export function correctPhotoDate(
  photo: Photo,
  takenOn: Day,
  { records, photos }: { records: readonly TreeRecord[]; photos: readonly Photo[] },
): Write[] {
  if (takenOn === photo.takenOn) return [];
  const holderOf = ({ id }: Photo): TreeRecord | undefined =>
    records.find(({ photoIds }) => photoIds.includes(id));
  const copies = photos.filter(
    (each) => each.id !== photo.id && each.storagePath === photo.storagePath && holderOf(each),
  );
  return [photo, ...copies].flatMap((each): Write[] => {
    const holder = holderOf(each);
    if (holder?.type !== 'photo' || holder.photoIds.length > 1) {
      return [update('photos', each, { takenOn, datedBy: 'keeper' })];
    }
    const stillAlone = onlyWhile('records', holder.id, { photoIds: holder.photoIds });
    return [
      ...updateChanged('photos', each, { takenOn, datedBy: null }),
      { ...update('records', holder, { date: takenOn }), ...stillAlone },
    ];
  });
}
