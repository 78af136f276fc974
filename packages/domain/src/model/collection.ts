import type { Day } from './day';
import { isOwned, type OwnedTable } from './owned';
import { TABLES, type Row, type Settings, type Table, type Tree } from './rows';

type RowsByTable = { [T in Exclude<Table, OwnedTable | 'bonsai'>]: ReadonlyMap<string, Row<T>> };

/** What an account holds apart from its history: a map for each table that no tree owns. */
export interface Collection extends RowsByTable {
  trees: ReadonlyMap<string, Tree>;
  settings: Settings;
}

export function collectionOf(
  rowsOf: (table: Table) => ReadonlyMap<string, Row>,
  settings: Settings,
): Collection {
  const maps = TABLES.filter((table) => !isOwned(table)).map((table) => [
    table === 'bonsai' ? 'trees' : table,
    rowsOf(table),
  ]);
  return { ...Object.fromEntries(maps), settings } as Collection;
}

/** When the user acts. The rules read no clock and draw no random numbers of their own. */
export interface Moment {
  today: Day;
  now: string;
  /** The table is named where it decides the kind of id. See `freshId`. */
  newId: (table?: Table) => string;
}

/** The rules' "no" to something that the user asked for, worded for them. */
export class NotPossible extends Error {}
