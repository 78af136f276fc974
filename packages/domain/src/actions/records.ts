import { SubjectGone } from '../execute/changes';
import { NotPossible, type Collection, type Moment } from '../model/collection';
import { coveredTrees } from '../model/covered-trees';
import type { Day } from '../model/day';
import type { Some } from '../model/group-by';
import type { Photo, Tree, TreeRecord } from '../model/rows';
import type { WorkType } from '../model/work-types';
import { create, onlyWhile, remove, type Write } from '../wire/writes';
import { changeTrees, type TreeEdit } from './change-trees';
import { changedValues, updateChanged } from './changed-values';
import { batchIdFor, newRecord } from './new-rows';
import { attachPictures, type Picture } from './photos';

export interface Work {
  type: WorkType;
  kindId?: string | null;
  date: Day;
  details?: TreeRecord['details'];
  notes?: string;
  pictures?: readonly Picture[];
  /** The pot and mix that a repot puts the trees into. */
  potting?: TreeEdit['values'];
}

/** A Note says nothing without its text, nor a Photo record without its picture. An own kind has its name. */
export function missingDetail({
  type,
  kindId,
  notes = '',
  pictures = [],
}: Pick<Work, 'type' | 'kindId' | 'notes' | 'pictures'>):
  { field: 'notes' | 'pictures'; message: string } | undefined {
  if (type === 'note' && !kindId && notes === '')
    return { field: 'notes', message: 'A note needs some text' };
  if (type !== 'photo' || pictures.length > 0) return undefined;
  return { field: 'pictures', message: 'A photo record needs a photo' };
}

export function recordOn(
  trees: Tree[],
  work: Work,
  batchId: string | null,
  moment: Moment,
): Write[] {
  const { type, kindId = null, date, notes = '', details = {}, pictures = [] } = work;
  return trees.flatMap((tree) => {
    const { photoIds, writes } = attachPictures(tree, pictures, date, moment);
    const record = newRecord(
      { bonsaiId: tree.id, type, kindId, date, notes, details, photoIds, batchId },
      moment,
    );
    return [...writes, create('records', record)];
  });
}

/** Records the work. A repot also gives the trees their new pot and mix, as of the record's date. */
export function recordWork(
  treeIds: readonly string[],
  work: Work,
  collection: Collection,
  moment: Moment,
): Write[] {
  const missing = missingDetail(work);
  if (missing) throw new NotPossible(missing.message);
  const trees = coveredTrees(treeIds, collection, work.date);
  const records = recordOn(trees, work, batchIdFor(trees, moment), moment);
  const { type, date, potting: values } = work;
  if (type !== 'repot' || !values) return records;
  const edits = trees.map(({ id }) => ({ treeId: id, values }));
  return [...records, ...changeTrees(edits, collection, moment, { day: date })];
}

/** Records that are corrected as one, with the rows that hang on them. */
export interface RecordGroup {
  records: Some<TreeRecord>;
  photos: readonly Photo[];
  /** The change entries that were saved together with the records, as by a repot. */
  entries: readonly TreeRecord[];
}

function photosOf(records: readonly TreeRecord[], photos: readonly Photo[]): Photo[] {
  const ids = new Set(records.flatMap((record) => record.photoIds));
  return photos.filter((photo) => ids.has(photo.id));
}

/** The pictures of a group's first record, which every tree of a batch shares. */
export function picturesOf({ records: [first], photos }: RecordGroup): Photo[] {
  return first.photoIds.flatMap((id) => photos.find((photo) => photo.id === id) ?? []);
}

/**
 * Changes only what differs from the group's first record, which the form showed. Records that are
 * edited apart from their batch leave it, so a batch stays one piece of work.
 */
export function editRecords(
  group: RecordGroup,
  { type, kindId = null, date, notes, pictures = [] }: Work,
  leaveBatch: boolean,
  { trees }: Collection,
  moment: Moment,
): Write[] {
  if (!group.records.some(({ bonsaiId }) => trees.has(bonsaiId))) throw new SubjectGone('bonsai');
  const values = changedValues(group.records[0], {
    type,
    kindId,
    date,
    ...(notes !== undefined && { notes }),
  });
  const pathOf = new Map(group.photos.map((photo) => [photo.id, photo.storagePath]));
  const opened = new Set(picturesOf(group).map((photo) => photo.storagePath));
  const kept = new Set(pictures.map((picture) => picture.storagePath));
  const added = pictures.filter((picture) => !opened.has(picture.storagePath));
  const isDropped = (path = ''): boolean => opened.has(path) && !kept.has(path);

  const ownBatchId = batchIdFor(group.records, moment);

  const edited = group.records.flatMap((record) => {
    const tree = trees.get(record.bonsaiId);
    if (!tree) return [];
    const attached = attachPictures(tree, added, date, moment);
    const photoIds = record.photoIds.filter((id) => !isDropped(pathOf.get(id)));
    const set = { ...values, photoIds: [...photoIds, ...attached.photoIds] };
    if (updateChanged('records', record, set).length === 0) return [];
    const batchId = leaveBatch ? ownBatchId : record.batchId;
    const newPhotos = attached.writes
      .filter(({ table }) => table === 'photos')
      .map((write) => ({ ...write, ...onlyWhile('records', record.id, {}) }));
    return [...newPhotos, ...updateChanged('records', record, { ...set, batchId })];
  });
  return [
    ...edited,
    ...group.entries.flatMap((entry) => updateChanged('records', entry, { date })),
    ...photosOf(group.records, group.photos)
      .filter((photo) => isDropped(photo.storagePath))
      .map((photo) => remove('photos', photo)),
  ];
}

export function deleteRecords(records: readonly TreeRecord[], photos: readonly Photo[]): Write[] {
  return [
    ...records.map((record) => remove('records', record)),
    ...photosOf(records, photos).map((photo) => remove('photos', photo)),
  ];
}

/** The same work on the same trees, today. Its photos showed another day and stay behind. */
export function repeatToday(group: RecordGroup, collection: Collection, moment: Moment): Write[] {
  const [{ type, kindId, notes, details }] = group.records;
  if (type === 'propertyChange') throw new NotPossible('A change cannot be repeated.');
  const treeIds = group.records.map((record) => record.bonsaiId);
  return recordWork(
    treeIds,
    { type, kindId, date: moment.today, notes, details },
    collection,
    moment,
  );
}
