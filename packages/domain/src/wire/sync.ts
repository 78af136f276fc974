import type { RowEdits } from '../model/edit-times';
import type { OwnedTable, Place } from '../model/owned';
import type { Rows, Settings, Table } from '../model/rows';

export type Deletion = Place | { table: Exclude<Table, OwnedTable>; id: string };

export type RowLists = { [T in Table]: Rows[T][] };

export interface SyncQuery {
  since?: string | null;
  page?: string | null;
  /** The last cursor that the client saw. The answer says whether the server has `lost` it. */
  seen?: string | null;
  /** Batch ids with commas between them. The answer lists those that have `arrived`. */
  batches?: string | null;
  /** Asks for `edits` and `editsFrom`. */
  edits?: boolean;
}

export interface SyncPage extends RowLists {
  settings: Settings | null;
  deleted: Deletion[];
  /**
   * Where rows were before their tree or day changed, so that a cache can drop its old copies.
   * A row's present place is never listed.
   */
  moved: Place[];
  cursor: string;
  next: string | null;
  /** How many rows all the pages hold. Only the first of several pages tells. */
  total: number | null;
  epoch: string;
  /** After a restore: the account's cursor in the backup. */
  restoredCursor: string | null;
  lost?: boolean;
  arrived?: string[];
  edits?: RowEdits[];
  /** When edits began to be timed, in milliseconds. Every value held then counts as this recent. */
  editsFrom?: number;
}
