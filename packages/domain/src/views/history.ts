import type { Collection } from '../model/collection';
import type { Some } from '../model/group-by';
import { propertyByKey } from '../model/own-properties';
import { isMeasure } from '../model/properties';
import type { TreeRecord } from '../model/rows';
import { kindOfWork } from '../model/work-kinds';

/** The same for all the records that were saved as one piece of work. */
export function batchKey({ id, batchId, bonsaiId, createdAt, type, date }: TreeRecord): string {
  const alone = type === 'propertyChange' ? `${bonsaiId}/${createdAt}` : `record/${id}`;
  return `${batchId ?? alone}/${type}/${date}`;
}

export function treeIdsOf(rows: readonly { bonsaiId: string }[]): string[] {
  const ids = new Set<string>();
  for (const row of rows) ids.add(row.bonsaiId);
  return [...ids];
}

/** "Fertilised", or for change entries "Garden changed". Several measurements are "Measured". */
export function batchTitle(
  records: Some<TreeRecord>,
  { properties, kinds }: Pick<Collection, 'kinds'> & Partial<Pick<Collection, 'properties'>>,
): string {
  const fields = new Set(records.map(({ change }) => change?.field ?? ''));
  const changed = [...fields].map((field) => propertyByKey(field, properties));
  if (changed.length === 1 && changed[0]) return `${changed[0].label} changed`;
  const isMeasuring = changed.every((property) => property && isMeasure(property));
  return isMeasuring ? 'Measured' : kindOfWork(records[0], kinds).done;
}
