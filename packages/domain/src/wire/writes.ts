import type { Day } from '../model/day';
import type { EditTimes } from '../model/edit-times';
import { baseFor } from '../model/merged-fields';
import { isOwned } from '../model/owned';
import type { Row, Settings, Table, TreeRecord } from '../model/rows';
import type { Known } from '../model/tree-values';
import { splitPhotoLists } from './split-photo-lists';

/** A write is skipped unless this row exists and these fields match. A map matches by the keys named. */
export interface Condition {
  table: Table;
  id: string;
  equals: Record<string, unknown>;
}

interface Conditional {
  when?: Condition;
}

interface OnTimeline {
  /**
   * For a change entry. A new one keeps the value that it replaces, and after an update or a delete
   * its tree is made to agree with the log.
   */
  onTimeline?: boolean;
}

interface OfStoredRow<T extends Table> extends Conditional, OnTimeline {
  table: T;
  id: string;
  /** The row as the user saw it, so that a device need not search its history. Never sent. */
  seen?: Row<T>;
}

export interface Create<T extends Table = Table> extends Conditional, OnTimeline {
  op: 'create';
  table: T;
  row: Row<T>;
  /** For a tree, the day as of which its values are known. */
  asOf?: Day;
  /** Marks a row that is sent back after a restore. It replaces only what is older. */
  editTimes?: EditTimes;
  /** Another device may make the same row, so a device looks for it on its day. Never sent. */
  mayExist?: true;
}

/** The day that a to-do's work was done, and the due date that the keeper saw then. */
export interface Done {
  on: Day;
  wasDueOn: Day;
}

export interface Update<T extends Table = Table> extends OfStoredRow<T> {
  op: 'update';
  set: Partial<Row<T>>;
  /** What the writer saw in the merged fields of `set`. */
  base?: Partial<Row<T>>;
  /** For a tree, the day of the values in `set`. For each property, the later day stands. */
  asOf?: Day;
  /** Makes the update of a to-do an Action, or a Skip. */
  done?: Done;
  /** The due date that an edit of a to-do saw. If it has moved on since, a new repeat still counts. */
  wasDueOn?: Day;
  /** The to-do takes the `dueOn` in `set` only if it is open and due before then. */
  postponed?: boolean;
  /** The date that the writer saw on a record. Photos that had its date then end on its new one. */
  wasOn?: Day;
}

export interface Delete<T extends Table = Table> extends OfStoredRow<T> {
  op: 'delete';
  /** For a garden, the keeper's day and time, which date its trees' moves out of it. */
  made?: Known;
}

interface SettingsUpdate extends Conditional {
  op: 'update';
  table: 'settings';
  set: Partial<Settings>;
  base?: Partial<Settings>;
  editTimes?: EditTimes;
}

export type RowWrite = Create | Update | Delete;
export type Write = RowWrite | SettingsUpdate;

export interface WriteBatch {
  id: string;
  writes: Write[];
  /** The epoch that the device last synced in. A server that was restored since answers 409. */
  epoch?: string;
  /** The last cursor that the device saw. A server that has lost it answers 409 in the same way. */
  seen?: string | null;
}

function naming<T extends Table>(table: T, row: Row<T>): OfStoredRow<T> {
  return { table, id: row.id, ...(isOwned(table) && { seen: row }) };
}

export function create<T extends Table>(table: T, row: Row<T>): Create<T> {
  return { op: 'create', table, row };
}

/** For a row with a derived id, or one that is put back. */
export function createOnce<T extends Table>(table: T, row: Row<T>): Create<T> {
  return { ...create(table, row), mayExist: true };
}

/** Whether the row is a change entry, and this takes away or moves its point on the timeline. */
function movesPoint(row: Row, set?: Partial<TreeRecord>): OnTimeline {
  if (!('change' in row) || !row.change) return {};
  const { to, toId } = set?.change ?? row.change;
  const stays = set && set.date === undefined && to === row.change.to && toId === row.change.toId;
  return stays ? {} : { onTimeline: true };
}

/** Names the day of a record whose date or photos change, so that its photos keep to its date. */
function dayOfPhotos(row: Row, set: Partial<TreeRecord>): Pick<Update, 'wasOn'> {
  const isWork = 'change' in row && !row.change;
  return isWork && (set.date || set.photoIds) ? { wasOn: row.date } : {};
}

export function update<T extends Table>(table: T, row: Row<T>, set: Partial<Row<T>>): Update<T> {
  return {
    op: 'update',
    ...naming(table, row),
    set,
    ...baseFor(row, set),
    ...movesPoint(row, set as Partial<TreeRecord>),
    ...dayOfPhotos(row, set as Partial<TreeRecord>),
  };
}

export function remove<T extends Table>(table: T, row: Row<T>): Delete<T> {
  return { op: 'delete', ...naming(table, row), ...movesPoint(row) };
}

export function onlyWhile<T extends Table>(
  table: T,
  id: string,
  equals: Partial<Row<T>>,
): { when: Condition } {
  return { when: { table, id, equals } };
}

export function targetId(write: RowWrite): string {
  return write.op === 'create' ? write.row.id : write.id;
}

/** The whole row of a create, or the fields that an update sets. */
export function writtenValues<T extends Table>(write: Create<T> | Update<T>): Partial<Row<T>> {
  return write.op === 'create' ? write.row : write.set;
}

export function createdRows<T extends Table>(table: T, writes: readonly Write[]): Row<T>[] {
  return writes.flatMap((write) =>
    write.op === 'create' && write.table === table ? [write.row as Row<T>] : [],
  );
}

/** Deleting a photo also takes it out of the records that list it. */
export const onlyDeletes = (writes: readonly Write[]): boolean =>
  writes.some(({ op }) => op === 'delete') &&
  writes.every(
    (write) =>
      write.op === 'delete' ||
      (write.op === 'update' && Object.keys(write.set).every((name) => name === 'photoIds')),
  );

interface DeviceHints {
  seen?: unknown;
  mayExist?: unknown;
}

export function toWire(writes: readonly Write[]): Write[] {
  return writes.flatMap(splitPhotoLists).map((write) => {
    if (!('seen' in write || 'mayExist' in write)) return write;
    const { seen: _seen, mayExist: _mayExist, ...sent } = write as Write & DeviceHints;
    return sent;
  });
}
