import { fieldValue, perTable, ROW_FIELDS, type Row, type Table } from '@bonsai/domain';
import type { Expression } from 'kysely';
import { perDialect, type Dialect } from '../database/database';

export const COLUMNS = perTable((table) => Object.keys(ROW_FIELDS[table]));

/** The fields that hold a list or an object. Their columns hold JSON text. */
const STRUCTURED = new Set(['photoIds', 'change', 'components']);

const BYTES_AROUND_A_VALUE = 20;

export function jsonArrayOf(dialect: Dialect, columns: readonly string[]): Expression<Buffer> {
  return dialect.jsonArray(columns, (name) => STRUCTURED.has(name));
}

/** For each table, the aggregate that gives its rows as they go over the wire. */
export const rowsAsJson = perDialect((dialect) =>
  perTable((table) => jsonArrayOf(dialect, COLUMNS[table])),
);

/** A row's values in the order of `COLUMNS`, then its size. */
export function columnValues(table: Table, row: Row): unknown[] {
  let bytes = 0;
  const values = COLUMNS[table].map((name) => {
    const value = fieldValue(row, name);
    const stored = typeof value === 'object' && value ? JSON.stringify(value) : value;
    bytes += BYTES_AROUND_A_VALUE + (typeof stored === 'string' ? stored.length : 0);
    return stored;
  });
  values.push(bytes);
  return values;
}
