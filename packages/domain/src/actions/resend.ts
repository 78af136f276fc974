import {
  EDITED_FIELDS,
  editsKey,
  hasLaterTime,
  latestTimes,
  SETTINGS_ROW,
  timeOf,
  WHOLE_ROW,
  type EditedTable,
  type EditTimes,
  type RowEdits,
} from '../model/edit-times';
import { isOwned } from '../model/owned';
import { fieldValue, TABLES, type Row, type Settings, type Table } from '../model/rows';
import type { SyncPage } from '../wire/sync';
import { create, type Write } from '../wire/writes';

const DELETED = null;

function fingerprint(table: EditedTable, row: object): string {
  return JSON.stringify(EDITED_FIELDS[table].map(({ name }) => fieldValue(row, name)));
}

/** The edit times of one copy of an account: a device's, or a server's. */
export class KnownEdits {
  private readonly times = new Map<string, EditTimes>();

  /** Values from before edits were timed are known to have held at `from`. */
  constructor(public from = 0) {}

  add(edits: readonly RowEdits[]): void {
    for (const each of edits) this.times.set(editsKey(each), each.times);
  }

  has(table: EditedTable, id: string): boolean {
    return this.times.has(editsKey({ table, id }));
  }

  of(table: EditedTable, id: string): EditTimes {
    return latestTimes(this.times.get(editsKey({ table, id })) ?? {}, { [WHOLE_ROW]: this.from });
  }
}

/** What a sync from the beginning told of a server's rows, kept small enough for a whole account. */
export class ServerRows {
  readonly edits = new KnownEdits();
  private readonly prints = new Map<string, string | typeof DELETED>();

  add(page: SyncPage): void {
    for (const gone of page.deleted) this.prints.set(editsKey(gone), DELETED);
    for (const table of TABLES) for (const row of page[table]) this.note(table, row.id, row);
    if (page.settings) this.note(SETTINGS_ROW, SETTINGS_ROW, page.settings);
    this.edits.add(page.edits ?? []);
    this.edits.from = page.editsFrom ?? 0;
  }

  has(table: Table, id: string): boolean {
    return !!this.prints.get(editsKey({ table, id }));
  }

  /** Whether a device's row may hold something that this server lacks. The server has the last word. */
  lacks(table: EditedTable, id: string, row: object, device: KnownEdits): boolean {
    const print = this.prints.get(editsKey({ table, id }));
    if (print === undefined) return true;
    const [mine, theirs] = [device.of(table, id), this.edits.of(table, id)];
    if (print === DELETED) {
      const mayBeBack = timeOf(mine, WHOLE_ROW) > timeOf(theirs, WHOLE_ROW);
      return mayBeBack && table !== SETTINGS_ROW && isOwned(table);
    }
    // A value that was changed and changed back goes too, so that the one between cannot return.
    const isEdited = device.has(table, id) || print !== fingerprint(table, row);
    return isEdited && hasLaterTime(mine, theirs);
  }

  private note(table: EditedTable, id: string, row: object): void {
    this.prints.set(editsKey({ table, id }), fingerprint(table, row));
  }
}

/** What gives one of a device's rows back to a server that has lost part of its history. */
export function resend(table: Table, row: Row, device: KnownEdits, server: ServerRows): Write[] {
  if (!server.lacks(table, row.id, row, device)) return [];
  const known = server.has(table, row.id) && { mayExist: true as const };
  return [{ ...create(table, row), ...known, editTimes: device.of(table, row.id) }];
}

export function resendSettings(set: Settings, device: KnownEdits, server: ServerRows): Write[] {
  if (!server.lacks(SETTINGS_ROW, SETTINGS_ROW, set, device)) return [];
  const editTimes = device.of(SETTINGS_ROW, SETTINGS_ROW);
  return [{ op: 'update', table: 'settings', set, editTimes }];
}
