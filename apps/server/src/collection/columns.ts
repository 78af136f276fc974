import { fieldValue, perTable, ROW_FIELDS, type Row, type Table } from '@bonsai/domain';
import { perDialect } from '../database/database';

export const COLUMNS = perTable((table) => Object.keys(ROW_FIELDS[table]));

/** As much of a valibot schema as tells what it is made of. */
interface SchemaPart {
  type: string;
  wrapped?: SchemaPart;
  pipe?: readonly SchemaPart[];
  options?: readonly (SchemaPart | string)[];
}

/** Whether the field holds a list or an object. Its column then holds JSON text. */
function isStructured({ type, wrapped, pipe = [], options = [] }: SchemaPart): boolean {
  const parts = [wrapped, ...pipe, ...options].filter((part) => typeof part === 'object');
  return /array|object|record|tuple/.test(type) || parts.some(isStructured);
}

const BYTES_AROUND_A_VALUE = 20;

/** For each table, the aggregate that gives its rows as they go over the wire. */
export const rowsAsJson = perDialect((dialect) =>
  perTable((table) =>
    dialect.jsonArray(COLUMNS[table], (name) =>
      isStructured(fieldValue(ROW_FIELDS[table], name) as SchemaPart),
    ),
  ),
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
