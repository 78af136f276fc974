import type { Table } from '../model/rows';
import { targetId, writtenValues, type Write } from '../wire/writes';
import { CHECKED_REFERENCES, idsIn } from './references';

export interface RowName {
  table: Table;
  id: string;
}

/** The rows that applying a write looks up by id: its target, its links and its condition. */
export function rowsNamedBy(write: Write): RowName[] {
  const names: RowName[] = write.when ? [write.when] : [];
  if (write.table === 'settings') return names;
  names.push({ table: write.table, id: targetId(write) });
  if (write.op === 'delete') return names;
  const values = writtenValues(write);
  for (const reference of CHECKED_REFERENCES[write.table]) {
    for (const id of idsIn(values, reference)) names.push({ table: reference.target, id });
  }
  return names;
}
