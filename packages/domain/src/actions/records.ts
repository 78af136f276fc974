import { SubjectGone } from '../execute/changes';
import { NotPossible, type Collection, type Moment } from '../model/collection';
import { coveredTrees } from '../model/covered-trees';
import type { Day } from '../model/day';
import type { Some } from '../model/group-by';
import type { Photo, Tree, TreeRecord } from '../model/rows';
import type { TreeValues } from '../model/tree-values';
import type { WorkType } from '../model/work-types';
import { create, onlyWhile, remove, type Write } from '../wire/writes';
import { changedValues, updateChanged } from './changed-values';
import { batchIdFor, newRecord } from './new-rows';
import { followRecordDate } from './photo-dates';
import { attachPictures, type Picture } from './photos';
import { potTree, reviseRepot } from './repots';

export interface Work {
  type: WorkType;
  kindId?: string | null;
  date: Day;
  details?: TreeRecord['details'];
  notes?: string;
  pictures?: readonly Picture[];
  /** The pot and mix that a repot puts the trees into. */
  potting?: TreeValues;
  /** By tree, what each goes into by itself, as in a repotting round. */
  pots?: Readonly<Record<string, TreeValues>>;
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

/** What a repot puts one tree into. Other work puts it into nothing. */
function pottingFor(treeId: string, { type, potting, pots }: Work): TreeValues {
  return type === 'repot' ? { ...potting, ...pots?.[treeId] } : {};
}

/** A repot also gives the trees their new pot and mix, as of the record's date. */
export function recordOn(
  trees: Tree[],
  work: Work,
  batchId: string | null,
  collection: Collection,
  moment: Moment,
): Write[] {
  const { type, kindId = null, date, notes = '', details = {}, pictures = [] } = work;
  return trees.flatMap((tree) => {
    const { photoIds, writes } = attachPictures(tree, pictures, date, moment);
    const values = { type, kindId, date, notes, details, photoIds, batchId };
    const record = newRecord({ ...values, bonsaiId: tree.id }, moment);
    if (type !== 'repot') return [...writes, create('records', record)];
    const potted = potTree(tree, pottingFor(tree.id, work), date, collection, moment);
    return [...writes, create('records', { ...record, potting: potted.potting }), ...potted.writes];
  });
}

export function recordWork(
  treeIds: readonly string[],
  work: Work,
  collection: Collection,
  moment: Moment,
): Write[] {
  const missing = missingDetail(work);
  if (missing) throw new NotPossible(missing.message);
  const trees = coveredTrees(treeIds, collection, work.date);
  return recordOn(trees, work, batchIdFor(trees, moment), collection, moment);
}

/** Records that are corrected as one, with the rows that hang on them. */
export interface RecordGroup {
  records: Some<TreeRecord>;
  photos: readonly Photo[];
  /** The change entries that the records name, as a repot does. */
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
  work: Work,
  leaveBatch: boolean,
  collection: Collection,
  moment: Moment,
): Write[] {
  const { trees } = collection;
  const { type, kindId = null, date, notes, details, pictures = [] } = work;
  if (!group.records.some(({ bonsaiId }) => trees.has(bonsaiId))) throw new SubjectGone('bonsai');
  const values = changedValues(group.records[0], {
    type,
    kindId,
    date,
    ...(notes !== undefined && { notes }),
    ...(details && { details }),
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
    const revision = type === 'repot' ? { day: date, values: pottingFor(tree.id, work) } : null;
    const { potting, writes } = reviseRepot(record, revision, group.entries, collection, moment);
    const set = { ...values, potting, photoIds: [...photoIds, ...attached.photoIds] };
    if (updateChanged('records', record, set).length === 0) return [];
    const batchId = leaveBatch ? ownBatchId : record.batchId;
    const newPhotos = attached.writes
      .filter(({ table }) => table === 'photos')
      .map((write) => ({ ...write, ...onlyWhile('records', record.id, {}) }));
    // A pot is not given to a tree whose repot another device has deleted.
    const repotted = writes.map((write) => ({ ...onlyWhile('records', record.id, {}), ...write }));
    const redated = followRecordDate(record, group.photos, values.date ?? record.date);
    return [
      ...newPhotos,
      ...redated,
      ...updateChanged('records', record, { ...set, batchId }),
      ...repotted,
    ];
  });
  return [
    ...edited,
    ...photosOf(group.records, group.photos)
      .filter((photo) => isDropped(photo.storagePath))
      .map((photo) => remove('photos', photo)),
  ];
}

/** Deletes work with its photos. A repot takes back the pot and mix that it gave. */
export function deleteWork(
  { records, photos, entries }: Omit<RecordGroup, 'records'> & { records: readonly TreeRecord[] },
  collection: Collection,
  moment: Moment,
): Write[] {
  return [
    ...records.map((record) => remove('records', record)),
    ...photosOf(records, photos).map((photo) => remove('photos', photo)),
    ...records.flatMap((record) => reviseRepot(record, null, entries, collection, moment).writes),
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
