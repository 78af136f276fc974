import { dequal } from 'dequal';
import { withDefaults } from './defaults';
import { changedKeys } from './maps';
import { MERGED_FIELDS } from './merged-fields';
import { fieldValue, perTable, ROW_FIELDS, SETTINGS_FIELDS, type Table } from './rows';

/**
 * When each part of a row was last changed, in milliseconds by the server's clock. A device keeps
 * these times, so that after a restore the server can tell which of two values is the newer.
 *
 * | Key             | Part                                                                     |
 * | --------------- | ------------------------------------------------------------------------ |
 * | `heightCm`      | A field                                                                  |
 * | `ownValues.key` | One key of a map                                                         |
 * | `story@run`     | A text or list that merges, as one run of the server last changed it     |
 * | `value.key@run` | A tree's property, as one run of the server last dated it                |
 * | `*`             | The whole row, which was at least this recent. No part counts as older.  |
 *
 * A part with no time has the value that the row was made with.
 */
export type EditTimes = Record<string, number>;

export const WHOLE_ROW = '*';

/** The settings count as a row, under this table and id. */
export const SETTINGS_ROW = 'settings';
export type EditedTable = Table | typeof SETTINGS_ROW;

export interface RowEdits {
  table: EditedTable;
  id: string;
  times: EditTimes;
}

/** Past this, the oldest times of a row are forgotten. */
export const MAX_EDIT_TIMES = 500;

export const editsKey = ({ table, id }: Omit<RowEdits, 'times'>): string => `${table}/${id}`;

export interface EditedField {
  name: string;
  shape: 'value' | 'map' | 'lines' | 'list';
}

function editedFieldsOf(schema: object, defaults: object): EditedField[] {
  // The server works out `uploadState` from the files that it has.
  const names = Object.keys(schema).filter((name) => name !== 'id' && name !== 'uploadState');
  return names.map((name) => ({
    name,
    shape: MERGED_FIELDS[name] ?? (dequal(fieldValue(defaults, name), {}) ? 'map' : 'value'),
  }));
}

export const EDITED_FIELDS: Record<EditedTable, EditedField[]> = {
  ...perTable((table) => editedFieldsOf(ROW_FIELDS[table], withDefaults(table, {}))),
  settings: editedFieldsOf(SETTINGS_FIELDS, {}),
};

export function timeOf(times: EditTimes, part: string): number {
  return Math.max(times[part] ?? 0, times[WHOLE_ROW] ?? 0);
}

export function hasLaterTime(times: EditTimes, than: EditTimes): boolean {
  return Object.keys(times).some((part) => timeOf(times, part) > timeOf(than, part));
}

/** Whether `one` holds an edit of a part that is timed by run, which `other` has never met. */
export function hasUnmetEdit(name: string, one: EditTimes, other: EditTimes): boolean {
  return Object.keys(one).some(
    (part) =>
      (part === WHOLE_ROW || part.startsWith(`${name}@`)) &&
      timeOf(one, part) > timeOf(other, part),
  );
}

export const datedValuePart = (key: string): string => `value.${key}`;

/** The fields that these times name a part of. */
export function fieldsEditedIn(table: EditedTable, times: EditTimes): string[] {
  const names = Object.keys(times).map((part) => part.split(/[.@]/)[0]);
  return EDITED_FIELDS[table].flatMap(({ name }) => (names.includes(name) ? name : []));
}

const DATING_MAPS = ['propertyDays', 'propertyTimes'];

/** The later time of each part. */
export function latestTimes(first: EditTimes, second: EditTimes): EditTimes {
  const whole = Math.max(timeOf(first, WHOLE_ROW), timeOf(second, WHOLE_ROW));
  const parts = Object.keys({ ...first, ...second })
    .map((part) => [part, Math.max(timeOf(first, part), timeOf(second, part))] as const)
    .filter(([, time]) => time > whole)
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_EDIT_TIMES - 1);
  return { ...(whole > 0 && { [WHOLE_ROW]: whole }), ...Object.fromEntries(parts) };
}

/** The parts in which two versions of a row differ. `run` names the present run of the server. */
export function changedParts(
  table: EditedTable,
  before: object,
  after: object,
  run: string,
): string[] {
  return EDITED_FIELDS[table].flatMap(({ name, shape }) => {
    const [was, is] = [fieldValue(before, name), fieldValue(after, name)];
    if (dequal(was, is)) return [];
    if (shape === 'value') return [name];
    if (shape !== 'map') return [`${name}@${run}`];
    return changedKeys(was as object, is as object).flatMap((key) => [
      `${name}.${key}`,
      ...(DATING_MAPS.includes(name) ? [`${datedValuePart(key)}@${run}`] : []),
    ]);
  });
}

/** An edit is later than all that it replaces, even where the server's clock has gone back. */
export function withEdit(times: EditTimes, parts: readonly string[], now: number): EditTimes {
  const time = Math.max(now, ...Object.values(times).map((earlier) => earlier + 1));
  return latestTimes(times, Object.fromEntries(parts.map((part) => [part, time])));
}
