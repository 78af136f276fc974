import type { Moment } from '../model/collection';
import type { Day } from '../model/day';
import { groupBy } from '../model/group-by';
import { LIMITS } from '../model/limits';
import type { Photo, Tree, TreeRecord } from '../model/rows';
import { create, onlyWhile, remove, update, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { newRecord } from './new-rows';

/** A stored picture. Each tree that shows it gets a Photo row of its own. */
export interface Picture extends Pick<Photo, 'storagePath' | 'width' | 'height'> {
  /** The day in its EXIF data, if it has one. */
  takenOn: Day | null;
  /** Set when it is copied from a stored photo. */
  datedBy?: Photo['datedBy'];
}

export function attachPictures(
  tree: Tree,
  pictures: readonly Picture[],
  date: Day,
  moment: Moment,
): { photoIds: string[]; writes: Write[] } {
  const photos = pictures.map(({ storagePath, width, height, takenOn, datedBy }): Photo => ({
    id: moment.newId(),
    bonsaiId: tree.id,
    storagePath,
    width,
    height,
    takenOn: takenOn ?? date,
    datedBy: datedBy === undefined && takenOn ? 'camera' : (datedBy ?? null),
    uploadState: 'pending',
    createdAt: moment.now,
  }));
  const writes: Write[] = photos.map((photo) => create('photos', photo));
  if (photos[0] && tree.coverPhotoId === null) {
    writes.push({
      ...update('bonsai', tree, { coverPhotoId: photos[0].id }),
      ...onlyWhile('bonsai', tree.id, { coverPhotoId: null }),
    });
  }
  return { photoIds: photos.map(({ id }) => id), writes };
}

/** Makes one photo record for each day that the pictures were taken on. */
export function addPhotos(tree: Tree, pictures: readonly Picture[], moment: Moment): Write[] {
  const writes: Write[] = [];
  for (const [date, ofDay] of groupBy(pictures, ({ takenOn }) => takenOn ?? moment.today)) {
    while (ofDay.length > 0) {
      const attached = attachPictures(tree, ofDay.splice(0, LIMITS.recordPhotos), date, moment);
      const record = {
        bonsaiId: tree.id,
        type: 'photo',
        date,
        photoIds: attached.photoIds,
      } as const;
      writes.push(...attached.writes, create('records', newRecord(record, moment)));
    }
  }
  return writes;
}

export function setCover(tree: Tree, photo: Photo, moment: Moment): Write[] {
  return [update('bonsai', tree, { coverPhotoId: photo.id, updatedAt: moment.now })];
}

function withoutPhoto(record: TreeRecord, photoId: string): Write {
  const { id, type, notes, photoIds } = record;
  const rest = photoIds.filter((other) => other !== photoId);
  if (type === 'photo' && notes === '' && rest.length === 0) {
    return { ...remove('records', record), ...onlyWhile('records', id, { notes, photoIds }) };
  }
  return update('records', record, { photoIds: rest });
}

/**
 * Deletes a photo from one tree, whose `records` these are. A photo record that held nothing else
 * goes too. Any other record leaves its batch, whose trees all show the same pictures.
 */
export function deletePhoto(photo: Photo, records: readonly TreeRecord[]): Write[] {
  const holders = records.filter((record) => record.photoIds.includes(photo.id));
  return [
    ...holders.flatMap((record) => [
      ...updateChanged('records', record, { batchId: null }),
      withoutPhoto(record, photo.id),
    ]),
    remove('photos', photo),
  ];
}

/** Deletes a picture from every tree of a batch. */
export function deleteBatchPhoto(
  { storagePath }: Photo,
  { records, photos }: { records: readonly TreeRecord[]; photos: readonly Photo[] },
): Write[] {
  const copies = photos.filter((photo) => photo.storagePath === storagePath);
  return records.flatMap((record) =>
    copies
      .filter(({ id }) => record.photoIds.includes(id))
      .flatMap((photo) => [withoutPhoto(record, photo.id), remove('photos', photo)]),
  );
}
