import type { Day } from './day';
import { fieldValue, type Row, type Table } from './rows';

/** The tables whose rows belong to a tree, each with the field that dates a row. */
export const DAY_FIELD = { photos: 'takenOn', todos: 'dueOn', records: 'date' } as const;

export type OwnedTable = keyof typeof DAY_FIELD;
export type OwnedRow = Row<OwnedTable>;

export const OWNED_TABLES = Object.keys(DAY_FIELD) as readonly OwnedTable[];

export function isOwned(table: Table): table is OwnedTable {
  return table in DAY_FIELD;
}

export function dayOf(table: OwnedTable, row: OwnedRow): Day {
  return fieldValue(row, DAY_FIELD[table]) as Day;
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

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

const isEntry = (row: OwnedRow): number => Number('change' in row && row.change !== null);

/** By day, then by time of entry. A repot stands above the change entries that it made. */
export function newestFirst(table: OwnedTable): (a: OwnedRow, b: OwnedRow) => number {
  return (a, b) =>
    compareText(dayOf(table, b), dayOf(table, a)) ||
    compareText(b.createdAt ?? '', a.createdAt ?? '') ||
    isEntry(a) - isEntry(b) ||
    compareText(b.id, a.id);
}
