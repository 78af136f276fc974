import type { Collection } from '../model/collection';
import { groupBy, type Some } from '../model/group-by';
import { hasDetails, kindKeyOf } from '../model/kind-keys';
import { propertyByKey } from '../model/own-properties';
import { PROPERTIES } from '../model/properties';
import type { TreeRecord } from '../model/rows';
import { kindOfWork } from '../model/work-kinds';
import { withoutRepotEntries } from './potting-text';

export interface HistoryRow {
  key: string;
  /** One record, the entries of one save, a folded run, or one record of an unfolded run. */
  kind: 'record' | 'changes' | 'run' | 'inRun';
  records: Some<TreeRecord>;
}

const SHORTEST_RUN = 3;

function isPlain(record: TreeRecord): boolean {
  const { type, notes, photoIds, potting } = record;
  const saysMore = notes !== '' || photoIds.length > 0 || potting.length > 0 || hasDetails(record);
  return type !== 'propertyChange' && !saysMore;
}

/** The keeper's own properties follow the built-in ones. */
function propertyRank({ change }: TreeRecord): number {
  const rank = PROPERTIES.findIndex(({ key }) => key === change?.field);
  return rank < 0 ? PROPERTIES.length : rank;
}

function neighbours(records: readonly TreeRecord[]): Some<TreeRecord>[] {
  const saveOf = (record: TreeRecord): string =>
    record.type === 'propertyChange' ? `${record.date}/${record.createdAt}` : record.id;
  const groups: Some<TreeRecord>[] = [];
  for (const save of groupBy(records, saveOf).values()) {
    const [record] = save;
    const run = groups.at(-1);
    const isAlike = run && kindKeyOf(run[0]) === kindKeyOf(record);
    if (isAlike && isPlain(run[0]) && isPlain(record)) run.push(record);
    else groups.push(save);
  }
  return groups;
}

/**
 * One tree's history, from its records newest first. Plain records of one type that follow each
 * other fold into a run, which lists them only if its key is among the `unfolded`.
 */
export function treeHistory(
  records: readonly TreeRecord[],
  unfolded: ReadonlySet<string> | 'flat',
): HistoryRow[] {
  return neighbours(withoutRepotEntries(records)).flatMap((group): HistoryRow[] => {
    const [{ id, type }] = group;
    const each = (kind: HistoryRow['kind']): HistoryRow[] =>
      group.map((record) => ({ key: record.id, kind, records: [record] }));
    if (type === 'propertyChange') {
      group.sort((a, b) => propertyRank(a) - propertyRank(b));
      return [{ key: id, kind: 'changes', records: group }];
    }
    if (unfolded === 'flat' || group.length < SHORTEST_RUN) return each('record');
    const key = `run/${id}`;
    return [{ key, kind: 'run', records: group }, ...(unfolded.has(key) ? each('inRun') : [])];
  });
}

/** The same for all the records that were saved as one piece of work. */
export function batchKey({ id, batchId, bonsaiId, createdAt, type, date }: TreeRecord): string {
  const alone = type === 'propertyChange' ? `${bonsaiId}/${createdAt}` : `record/${id}`;
  return `${batchId ?? alone}/${type}/${date}`;
}

/** A garden's history, from its trees' records newest first. */
export function batchesOf(records: readonly TreeRecord[]): Some<TreeRecord>[] {
  return [...groupBy(withoutRepotEntries(records), batchKey).values()];
}

export function treeIdsOf(rows: readonly { bonsaiId: string }[]): string[] {
  return [...new Set(rows.map((row) => row.bonsaiId))];
}

/** "Fertilised", or for change entries "Garden changed". */
export function batchTitle(
  records: Some<TreeRecord>,
  { properties, kinds }: Pick<Collection, 'kinds'> & Partial<Pick<Collection, 'properties'>>,
): string {
  const [{ change }] = records;
  const property = propertyByKey(change?.field ?? '', properties);
  const onlyOne = property && records.every((record) => record.change?.field === property.key);
  return onlyOne ? `${property.label} changed` : kindOfWork(records[0], kinds).done;
}
