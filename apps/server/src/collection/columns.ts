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

function hasPart(wanted: RegExp, { type, wrapped, pipe = [], options = [] }: SchemaPart): boolean {
  const parts = [wrapped, ...pipe, ...options].filter((part) => typeof part === 'object');
  return wanted.test(type) || parts.some((part) => hasPart(wanted, part));
}

/** The column of a list or an object holds JSON text. */
const STRUCTURED = /array|object|record|tuple/;

const BYTES_AROUND_A_VALUE = 20;

/** For each table, the aggregate that gives its rows as they go over the wire. */
export const rowsAsJson = perDialect((dialect) =>
  perTable((table) => {
    const holds = (wanted: RegExp, name: string): boolean =>
      hasPart(wanted, fieldValue(ROW_FIELDS[table], name) as SchemaPart);
    return dialect.jsonArray(
      COLUMNS[table],
      (name) => holds(STRUCTURED, name),
      (name) => holds(/^number$/, name) && !holds(STRUCTURED, name),
    );
  }),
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
