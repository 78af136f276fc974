import { NotPossible, type Collection, type Moment } from '../model/collection';
import { coveredTrees } from '../model/covered-trees';
import { datedId, derivedId } from '../model/derived-id';
import type { Some } from '../model/group-by';
import type { Photo, Tree, TreeRecord } from '../model/rows';
import { batchKey } from '../views/history';
import { entryIdsOf, sharedPotting } from '../views/potting-text';
import { createOnce, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { deleteWork, picturesOf, recordOn, type RecordGroup, type Work } from './records';
import { pottingValues } from './repots';

const keyAlone = (record: TreeRecord): string => batchKey({ ...record, batchId: null });
const grownBatchId = (keyOfRecord: string): string => derivedId('batch', keyOfRecord);

/** The records that a `batchKey` names. A single record's key also finds the batch that it grew into. */
export function recordsOfBatch(key: string, ofTheDay: readonly TreeRecord[]): TreeRecord[] {
  const grown = grownBatchId(key);
  const member =
    ofTheDay.find((record) => batchKey(record) === key) ??
    ofTheDay.find((record) => keyAlone(record) === key) ??
    ofTheDay.find((record) => record.batchId === grown);
  return ofTheDay.filter((record) => member && batchKey(record) === batchKey(member));
}

/** Gathers what hangs on some records, from their trees' photos and their day's records. */
export function recordGroup(
  records: Some<TreeRecord>,
  photos: readonly Photo[],
  ofTheDay: readonly TreeRecord[],
): RecordGroup {
  const entryIds = entryIdsOf(records);
  const entries = ofTheDay.filter(({ id }) => entryIds.has(id));
  return { records, photos, entries };
}

/** The rows' ids are derived, so two devices that add one tree to a batch give it one record. */
function addToBatch(
  tree: Tree,
  work: Work,
  batchId: string,
  outsiders: readonly TreeRecord[],
  collection: Collection,
  moment: Moment,
): Write[] {
  let count = 0;
  const newId = (): string => datedId(work.date, batchId, tree.id, String(count++));
  const derived = recordOn([tree], work, batchId, collection, { ...moment, newId });
  const taken = new Set(outsiders.map(({ id }) => id));
  // The tree was added once before, and that record has since left the batch.
  if (derived.some((write) => write.op === 'create' && taken.has(write.row.id))) {
    return recordOn([tree], work, batchId, collection, moment);
  }
  const completionId = moment.newId();
  return derived.map((write) => {
    if (write.op !== 'create') return write;
    const row = { ...write.row, ...(write.table === 'records' && { completionId }) };
    return { ...write, ...createOnce(write.table, row) };
  });
}

/**
 * Adds trees to a batch and drops others, so that it covers exactly `treeIds`. `ofTheDay` are all the
 * records of the batch's day, with those that were redated from it.
 */
export function setBatchTrees(
  group: RecordGroup,
  treeIds: readonly string[],
  collection: Collection,
  moment: Moment,
  ofTheDay: readonly TreeRecord[] = [],
): Write[] {
  const [first] = group.records;
  const { type, kindId, date, notes, details } = first;
  if (type === 'propertyChange') throw new NotPossible('Changes are logged by editing the trees.');
  const had = new Set(group.records.map((record) => record.bonsaiId));
  const wanted = new Set(treeIds);
  const added = coveredTrees(treeIds, collection, date).filter((tree) => !had.has(tree.id));
  const dropped = group.records.filter((record) => !wanted.has(record.bonsaiId));
  const dropping = deleteWork({ ...group, records: dropped }, collection, moment);
  if (added.length === 0) return dropping;

  const grown = grownBatchId(keyAlone(first));
  const hasLeftIt =
    ofTheDay.some(({ id, batchId }) => id === first.id && batchId !== grown) &&
    ofTheDay.some(({ batchId }) => batchId === grown);
  const batchId = first.batchId ?? (hasLeftIt ? moment.newId() : grown);
  const key = batchKey({ ...first, batchId });
  const outsiders = ofTheDay.filter((record) => batchKey(record) !== key);
  const potting = pottingValues(sharedPotting(group.records), collection);
  const work = { type, kindId, date, notes, details, potting, pictures: picturesOf(group) };
  return [
    ...group.records.flatMap((record) => updateChanged('records', record, { batchId })),
    ...added.flatMap((tree) => addToBatch(tree, work, batchId, outsiders, collection, moment)),
    ...dropping,
  ];
}
