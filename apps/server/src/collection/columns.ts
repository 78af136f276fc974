import {
  fieldValue,
  isDay,
  perTable,
  ROW_FIELDS,
  withDefaults,
  type Row,
  type Table,
} from '@bonsai/domain';
import { perDialect } from '../database/database';
import { jsonArray, type JsonField } from '../database/json-array';

export const COLUMNS = perTable((table) => Object.keys(ROW_FIELDS[table]));

/** As much of a valibot schema as tells what it is made of. */
interface SchemaPart {
  type: string;
  requirement?: unknown;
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

/** Whether every value is an id, a time, a day or a choice with nothing to escape. */
function isCode({ type, requirement, pipe = [], options = [] }: SchemaPart): boolean {
  if (type === 'picklist') return !JSON.stringify(options).includes('\\');
  return type === 'uuid' || type === 'iso_timestamp' || requirement === isDay || pipe.some(isCode);
}

const BYTES_AROUND_A_VALUE = 20;

const EMPTY_VALUES = [null, '', '[]', '{}'] as const;

const storedAs = (value: unknown): unknown =>
  typeof value === 'object' && value ? JSON.stringify(value) : value;

function fieldOf(table: Table, column: string): JsonField {
  const schema = fieldValue(ROW_FIELDS[table], column) as SchemaPart;
  if (hasPart(STRUCTURED, schema)) return { column, holds: 'json' };
  if (isCode(schema)) return { column, holds: 'code' };
  return { column, holds: hasPart(/^number$/, schema) ? 'number' : 'text' };
}

function unlessEmpty(table: Table, column: string): JsonField {
  const byDefault = storedAs(fieldValue(withDefaults(table, {}), column));
  return { ...fieldOf(table, column), unless: EMPTY_VALUES.find((empty) => empty === byDefault) };
}

const aggregatesOf = (field: typeof fieldOf) =>
  perDialect((dialect) =>
    perTable((table) =>
      jsonArray(
        dialect,
        COLUMNS[table].map((column) => field(table, column)),
      ),
    ),
  );

/** For each table, the aggregate that gives its rows as they go over the wire. */
export const rowsAsJson = aggregatesOf(fieldOf);

/** The same, without the optional fields that are empty. */
export const shortRowsAsJson = aggregatesOf(unlessEmpty);

/** A row's values in the order of `COLUMNS`, then its size. */
export function columnValues(table: Table, row: Row): unknown[] {
  let bytes = 0;
  const values = COLUMNS[table].map((name) => {
    const stored = storedAs(fieldValue(row, name));
    bytes += BYTES_AROUND_A_VALUE + (typeof stored === 'string' ? stored.length : 0);
    return stored;
  });
  values.push(bytes);
  return values;
}
