import { dequal } from 'dequal';
import {
  EDITED_FIELDS,
  hasUnmetEdit,
  timeOf,
  type EditedField,
  type EditedTable,
  type EditTimes,
} from '../model/edit-times';
import { changedKeys, withKeysFrom } from '../model/maps';
import { fieldValue, type Tree } from '../model/rows';
import { mergeFields } from './merge-fields';
import { mergeValuesByDay } from './merge-values-by-day';

/** One version of a row, with the times of its edits. */
export interface TimedRow<Values extends object = object> {
  row: Values;
  times: EditTimes;
}

/**
 * Whether the sent value is the newer. An empty one that has no time of its own never is: it may be
 * only the default that a device gave to a field which its copy was too old to have.
 */
function isNewer(part: string, value: unknown, stored: TimedRow, sent: TimedRow): boolean {
  if (!(part in sent.times) && (value === undefined || dequal(value, []))) return false;
  return timeOf(sent.times, part) > timeOf(stored.times, part);
}

function mergeKeys(name: string, stored: TimedRow, sent: TimedRow): object {
  const [theirs, mine] = [stored, sent].map(({ row }) => fieldValue(row, name)) as [object, object];
  const newer = changedKeys(theirs, mine).filter((key) =>
    isNewer(`${name}.${key}`, fieldValue(mine, key), stored, sent),
  );
  return withKeysFrom(theirs, mine, newer);
}

/** Whether the sent story and the stored one were each edited without the other in sight. */
export function storiesConflict(stored: TimedRow<Tree>, sent: TimedRow<Tree>): boolean {
  return (
    stored.row.story !== sent.row.story &&
    hasUnmetEdit('story', sent.times, stored.times) &&
    hasUnmetEdit('story', stored.times, sent.times)
  );
}

function mergeField({ name, shape }: EditedField, stored: TimedRow, sent: TimedRow): unknown {
  const [theirs, mine] = [fieldValue(stored.row, name), fieldValue(sent.row, name)];
  if (mine === undefined || dequal(theirs, mine)) return theirs;
  if (shape === 'value') return isNewer(name, mine, stored, sent) ? mine : theirs;
  if (shape === 'map') return mergeKeys(name, stored, sent);
  if (!hasUnmetEdit(name, sent.times, stored.times)) return theirs;
  if (!hasUnmetEdit(name, stored.times, sent.times)) return mine;
  // Each was edited without the other in sight. From an empty base, the merge keeps all of both.
  const base = { [name]: shape === 'lines' ? '' : [] };
  return mergeFields(stored.row, { [name]: mine }, base)[name];
}

/**
 * Joins a row that a device sent back with the stored one. Each part keeps its later edit, so the
 * result does not depend on which device came first, or on how many restores lay between.
 */
export function mergeSentBack<Values extends object>(
  table: EditedTable,
  stored: TimedRow<Values>,
  sent: TimedRow,
): Values {
  const fields = EDITED_FIELDS[table].map((field) => [field.name, mergeField(field, stored, sent)]);
  const merged = { ...stored.row, ...Object.fromEntries(fields) } as Values;
  if (table !== 'bonsai') return merged;
  const versions = [stored, sent] as unknown as [TimedRow<Tree>, TimedRow<Tree>];
  return mergeValuesByDay(merged as Tree, ...versions) as Values;
}
