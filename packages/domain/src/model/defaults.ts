import { dequal } from 'dequal';
import * as v from 'valibot';
import {
  DEFAULT_SETTINGS,
  perTable,
  ROW_FIELDS,
  type Row,
  type Settings,
  type Table,
} from './rows';

/** Each optional field of a table, with the value that its schema gives when it is left out. */
const DEFAULTS = perTable((table) =>
  Object.entries<v.GenericSchema>(ROW_FIELDS[table]).flatMap(([name, field]) => {
    const result = v.safeParse(field, undefined);
    return result.success && result.output !== undefined ? [{ name, value: result.output }] : [];
  }),
);

const DEFAULT_BY_NAME = perTable(
  (table) => new Map(DEFAULTS[table].map(({ name, value }) => [name, value])),
);

/**
 * Completes a row from an older cache, queue or server, so that a new optional field needs no
 * migration on a device. Fields that this release does not know are kept.
 */
export function withDefaults<T extends Table>(table: T, row: Partial<Row<T>>): Row<T> {
  const values: Record<string, unknown> = row;
  let whole: Record<string, unknown> | undefined;
  for (const { name, value } of DEFAULTS[table]) {
    // A copy that is made by spreading is several times slower to add fields to.
    if (values[name] === undefined) (whole ??= Object.assign({}, values))[name] = value;
  }
  return (whole ?? row) as Row<T>;
}

export const hasDefault = (table: Table, name: string): boolean => DEFAULT_BY_NAME[table].has(name);

/**
 * As `withDefaults`, for rows from the wire, which lack most optional fields and hold no `undefined`.
 * Filling a copy of a blank row is twice as quick as adding fields.
 */
export const WHOLE_ROW_OF = perTable((table) => {
  const names = Object.keys(ROW_FIELDS[table]);
  const blank = Object.fromEntries(names.map((name) => [name, DEFAULT_BY_NAME[table].get(name)]));
  return (row: object) => Object.assign({ ...blank }, row) as Row;
});

/** Leaves out the fields that hold their default, so that a server which lacks them takes the row. */
export function withoutDefaults<T extends Table>(table: T, row: Row<T>): Partial<Row<T>> {
  const values: Record<string, unknown> = row;
  const defaults = DEFAULT_BY_NAME[table];
  // Deleting fields from a copy would make it slow to read and to turn into JSON.
  const rest: Record<string, unknown> = {};
  for (const name in values) {
    const byDefault = defaults.get(name);
    if (byDefault === undefined || !dequal(values[name], byDefault)) rest[name] = values[name];
  }
  return rest as Partial<Row<T>>;
}

export function settingsWithDefaults(settings: Partial<Settings>): Settings {
  return { ...DEFAULT_SETTINGS, ...settings };
}
