import {
  dayOf,
  OWNED_TABLES,
  type Day,
  type OwnedRow,
  type OwnedTable,
  type Place,
  type RowLists,
} from '@bonsai/domain';
import { chunkFor, type Chunk } from './chunks';

/** What a sync brings to one chunk. */
export interface ChunkChange {
  treeId: string;
  chunk: Chunk;
  left: Place[];
  arrived: OwnedRow[];
  days: Set<Day>;
}

export const nextNumber = (list: readonly Chunk[]): number =>
  list.reduce((next, { number }) => Math.max(next, number + 1), 0);

/** Adds a table's first chunk to a tree's list when a row arrives and it has none. */
export function groupByChunk(
  lists: ReadonlyMap<string, Chunk[]>,
  left: readonly Place[],
  arrived: RowLists,
): ChunkChange[] {
  const changes = new Map<Chunk, ChunkChange>();
  function changeOf(treeId: string, chunk: Chunk, day: Day): ChunkChange {
    let change = changes.get(chunk);
    if (!change) {
      change = { treeId, chunk, left: [], arrived: [], days: new Set() };
      changes.set(chunk, change);
    }
    change.days.add(day);
    return change;
  }

  for (const place of left) {
    const chunk = chunkFor(lists.get(place.bonsaiId) ?? [], place.table, place.date);
    if (chunk) changeOf(place.bonsaiId, chunk, place.date).left.push(place);
  }
  for (const table of OWNED_TABLES) {
    for (const row of arrived[table]) {
      const list = lists.get(row.bonsaiId) ?? [];
      const day = dayOf(table, row);
      let chunk = chunkFor(list, table, day);
      if (!chunk) {
        chunk = { table, number: nextNumber(list), from: '', tallies: {} };
        list.unshift(chunk);
      }
      changeOf(row.bonsaiId, chunk, day).arrived.push(row);
    }
  }
  return [...changes.values()];
}

/** A chunk's rows after the change. */
export function changedRows(
  table: OwnedTable,
  held: readonly OwnedRow[],
  { left, arrived }: ChunkChange,
): OwnedRow[] {
  const rows = new Map<string, OwnedRow>();
  for (const row of held) rows.set(row.id, row);
  for (const { id, date } of left) {
    const present = rows.get(id);
    // An earlier page may already have brought the row to another day of this chunk.
    if (present && dayOf(table, present) === date) rows.delete(id);
  }
  for (const row of arrived) rows.set(row.id, row);
  return [...rows.values()];
}
