import { dayOf, type OwnedRow, type OwnedTable } from './owned';
import type { Garden } from './rows';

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

interface Created {
  id: string;
  createdAt: string;
}

export function oldestFirst(a: Created, b: Created): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

interface Sorted extends Created {
  sortIndex: number;
}

/** The keeper's order. Two devices may have given two rows one index. */
export function bySortIndex(a: Sorted, b: Sorted): number {
  return a.sortIndex - b.sortIndex || oldestFirst(a, b);
}

export function orderedGardens(gardens: ReadonlyMap<string, Garden>): Garden[] {
  return [...gardens.values()].sort(bySortIndex);
}
