import type { Day } from './day';
import type { Row, Table } from './rows';

/** The tables whose rows belong to a tree, each with the field that dates a row. */
export const DAY_FIELD = { photos: 'takenOn', todos: 'dueOn', records: 'date' } as const;

export type OwnedTable = keyof typeof DAY_FIELD;
export type OwnedRow = Row<OwnedTable>;

export const OWNED_TABLES = Object.keys(DAY_FIELD) as readonly OwnedTable[];

export function isOwned(table: Table): table is OwnedTable {
  return table in DAY_FIELD;
}

export function dayOf(table: OwnedTable, row: OwnedRow): Day {
  return (row as unknown as Record<(typeof DAY_FIELD)[OwnedTable], Day>)[DAY_FIELD[table]];
}

/** Where a device files a row: under its tree, by its day. */
export interface Place {
  table: OwnedTable;
  id: string;
  bonsaiId: string;
  date: Day;
}

export function placeOf(table: OwnedTable, row: OwnedRow): Place {
  return { table, id: row.id, bonsaiId: row.bonsaiId, date: dayOf(table, row) };
}
