import { NotPossible, type Collection, type Moment } from '../model/collection';
import { coveredTrees } from '../model/covered-trees';
import type { Day } from '../model/day';
import type { Some } from '../model/group-by';
import type { Photo, Tree, TreeRecord } from '../model/rows';
import type { WorkType } from '../model/work-types';
import { create, remove, type Write } from '../wire/writes';
import { changeTrees, type TreeEdit } from './change-trees';
import { updateChanged } from './changed-values';
import { batchIdFor, newRecord } from './new-rows';
import { attachPictures, type Picture } from './photos';

export interface Work {
  type: WorkType;
  date: Day;
  notes?: string;
  pictures?: readonly Picture[];
}

function recordOn(trees: Tree[], work: Work, batchId: string | null, moment: Moment): Write[] {
  const { type, date, notes = '', pictures = [] } = work;
  return trees.flatMap((tree) => {
    const { photoIds, writes } = attachPictures(tree, pictures, date, moment);
    const record = newRecord({ bonsaiId: tree.id, type, date, notes, photoIds, batchId }, moment);
    return [...writes, create('records', record)];
  });
}

export function recordWork(
  treeIds: readonly string[],
  work: Work,
  collection: Collection,
  moment: Moment,
): Write[] {
  const trees = coveredTrees(treeIds, collection, work.date);
  return recordOn(trees, work, batchIdFor(trees, moment), moment);
}

/** Records the work and gives the trees their new pot and mix, logged on the record's date. */
export function recordRepot(
  treeIds: readonly string[],
  work: Work,
  potting: { values: TreeEdit['values']; laterEntries: readonly TreeRecord[] },
  collection: Collection,
  moment: Moment,
): Write[] {
  const trees = coveredTrees(treeIds, collection, work.date);
  const edits = trees.map(({ id }) => ({ treeId: id, values: potting.values }));
  return [
    ...recordWork(treeIds, work, collection, moment),
    ...changeTrees(edits, collection, moment, { date: work.date, entries: potting.laterEntries }),
  ];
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

/** A record that is edited apart from its batch leaves it, so a batch stays one piece of work. */
export function editRecords(
  group: RecordGroup,
  { pictures = [], ...values }: Work,
  leaveBatch: boolean,
  { trees }: Collection,
  moment: Moment,
): Write[] {
  const pathOf = new Map(group.photos.map((photo) => [photo.id, photo.storagePath]));
  const opened = new Set(picturesOf(group).map((photo) => photo.storagePath));
  const kept = new Set(pictures.map((picture) => picture.storagePath));
  const added = pictures.filter((picture) => !opened.has(picture.storagePath));
  const isDropped = (path = ''): boolean => opened.has(path) && !kept.has(path);

  const edited = group.records.flatMap((record) => {
    const tree = trees.get(record.bonsaiId);
    if (!tree) return [];
    const attached = attachPictures(tree, added, values.date, moment);
    const photoIds = record.photoIds.filter((id) => !isDropped(pathOf.get(id)));
    const set = { ...values, photoIds: [...photoIds, ...attached.photoIds] };
    if (updateChanged('records', record, set).length === 0) return [];
    const batchId = leaveBatch ? null : record.batchId;
    return [...attached.writes, ...updateChanged('records', record, { ...set, batchId })];
  });
  return [
    ...edited,
    ...group.entries.flatMap((entry) => updateChanged('records', entry, { date: values.date })),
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

/** Adds trees to a batch and drops others, so that it covers exactly `treeIds`. */
export function setBatchTrees(
  group: RecordGroup,
  treeIds: readonly string[],
  collection: Collection,
  moment: Moment,
): Write[] {
  const [{ type, date, notes, batchId: oldBatchId }] = group.records;
  if (type === 'propertyChange') throw new NotPossible('Changes are logged by editing the trees.');
  const had = new Set(group.records.map((record) => record.bonsaiId));
  const wanted = new Set(treeIds);
  const added = coveredTrees(treeIds, collection, date).filter((tree) => !had.has(tree.id));
  const dropped = group.records.filter((record) => !wanted.has(record.bonsaiId));
  // A single record lends its id to the batch that it grows into, so the batch keeps its name.
  const batchId = oldBatchId ?? (added.length > 0 ? group.records[0].id : null);
  return [
    ...group.records.flatMap((record) => updateChanged('records', record, { batchId })),
    ...recordOn(added, { type, date, notes, pictures: picturesOf(group) }, batchId, moment),
    ...deleteRecords(dropped, group.photos),
  ];
}

/** The same work on the same trees, today. Its photos showed another day and stay behind. */
export function repeatToday(group: RecordGroup, collection: Collection, moment: Moment): Write[] {
  const [{ type, notes }] = group.records;
  if (type === 'propertyChange') throw new NotPossible('A change cannot be repeated.');
  const treeIds = group.records.map((record) => record.bonsaiId);
  return recordWork(treeIds, { type, date: moment.today, notes }, collection, moment);
}
