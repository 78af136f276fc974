import {
  compareText,
  countOf,
  dayOf,
  LAST_DAY,
  OWNED_TABLES,
  sumTallies,
  withoutDefaults,
  type Day,
  type OwnedRow,
  type Place,
  type RowLists,
  type Tallies,
} from '@bonsai/domain';
import { STORED_SIZES } from '../storage/storage';
import {
  chunkFor,
  newestDay,
  nextNumber,
  redatedFrom,
  splitByDay,
  tally,
  type Chunk,
  type Run,
} from './chunks';

/** What a sync brings to one chunk. */
export interface ChunkChange {
  treeId: string;
  chunk: Chunk;
  /** False for a table's first chunk, which this change makes. */
  isStored: boolean;
  left: Place[];
  arrived: OwnedRow[];
  days: Set<Day>;
}

/** A change that its tree's list has taken in. */
export interface Filed {
  change: ChunkChange;
  /** All that the changed days now hold. */
  rowsOfDays: OwnedRow[];
  /** Oldest first. */
  toStore: { chunk: Chunk; rows: OwnedRow[] }[];
  /** A split goes to new keys, so the old chunk stays whole until the list stops naming it. */
  isSplit: boolean;
}

/** The first day on which a record leaves or arrives. */
export function firstRecordDay(left: readonly Place[], { records }: RowLists): Day {
  const earlier = (day: Day, { date }: { date: Day }): Day => (date < day ? date : day);
  return records.reduce(
    earlier,
    left.filter(({ table }) => table === 'records').reduce(earlier, LAST_DAY),
  );
}

/** Adds a table's first chunk to a tree's list when a row arrives and it has none. */
export function groupByChunk(
  lists: ReadonlyMap<string, Chunk[]>,
  left: readonly Place[],
  arrived: RowLists,
): ChunkChange[] {
  const changes = new Map<Chunk, ChunkChange>();
  const made = new Set<Chunk>();
  function changeOf(treeId: string, chunk: Chunk, day: Day): ChunkChange {
    let change = changes.get(chunk);
    if (!change) {
      change = {
        treeId,
        chunk,
        isStored: !made.has(chunk),
        left: [],
        arrived: [],
        days: new Set(),
      };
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
        made.add(chunk);
      }
      changeOf(row.bonsaiId, chunk, day).arrived.push(row);
    }
  }
  return [...changes.values()];
}

function changedRows(held: readonly OwnedRow[], { chunk, left, arrived }: ChunkChange): OwnedRow[] {
  const { table } = chunk;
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

/** A few rows on later days than all that a chunk holds can be counted without reading it. */
export function mayWait({ chunk, isStored, left, arrived, days }: ChunkChange): boolean {
  const count = (chunk.waiting?.length ?? 0) + arrived.length;
  if (!isStored || left.length > 0 || count > STORED_SIZES.waitingRows) return false;
  const newest = newestDay(chunk);
  return [...days].every((day) => day > newest);
}

/** Puts the arrived rows into the chunk's entry in its tree's list. */
export function keepWaiting(list: Chunk[], change: ChunkChange): Filed {
  const { chunk } = change;
  const { table, tallies, waiting = [] } = chunk;
  const rows = changedRows([], change);
  list[list.indexOf(chunk)] = {
    ...chunk,
    tallies: sumTallies([tallies, tally(table, rows)]),
    ...redatedFrom(table, rows, chunk.redatedFrom),
    waiting: waiting.concat(rows.map((row) => withoutDefaults(table, row))),
  };
  return { change, rowsOfDays: rows, toStore: [], isSplit: false };
}

/** Whether enough rows arrive to fill a chunk of their own, and all come after the held ones. */
function onlyFollows(
  held: readonly OwnedRow[],
  { chunk, left, arrived, days }: ChunkChange,
): boolean {
  if (held.length === 0 || left.length > 0 || arrived.length < STORED_SIZES.chunkRows) return false;
  const firstDay = [...days].reduce((a, b) => (a < b ? a : b));
  return held.every((row) => dayOf(chunk.table, row) < firstDay);
}

/** The counts of a chunk that only gains rows, without counting again those that it holds. */
function talliesAfterAdding(
  held: readonly OwnedRow[],
  rows: readonly OwnedRow[],
  { chunk, left, arrived }: ChunkChange,
): Tallies | undefined {
  const onlyGains = left.length === 0 && rows.length === held.length + arrived.length;
  // A crash can leave a chunk with rows that its list has not counted.
  if (!onlyGains || countOf(chunk.tallies) !== held.length) return undefined;
  return sumTallies([chunk.tallies, tally(chunk.table, arrived)]);
}

/** The runs that replace a chunk, or that follow it if it `stays` as it is stored. */
function runsAfter(
  held: readonly OwnedRow[],
  change: ChunkChange,
): { stays: boolean; runs: (Run & { tallies: Tallies })[] } {
  const { table, from } = change.chunk;
  const stays = onlyFollows(held, change);
  const rows = changedRows(stays ? [] : held, change);
  if (!stays && rows.length <= STORED_SIZES.chunkRows) {
    const tallies = talliesAfterAdding(held, rows, change) ?? tally(table, rows);
    return { stays, runs: [{ from, rows, tallies }] };
  }
  const runs = splitByDay(table, rows).map((run, at) => ({
    from: at === 0 && !stays ? from : run.from,
    rows: run.rows,
    tallies: tally(table, run.rows),
  }));
  return { stays, runs };
}

/** Lists the chunks that come of the held rows and the change. */
export function rewriteChunk(list: Chunk[], change: ChunkChange, held: readonly OwnedRow[]): Filed {
  const { chunk, isStored, days } = change;
  const { table } = chunk;
  const { stays, runs } = runsAfter(held, change);
  const firstNumber = stays || runs.length > 1 ? nextNumber(list) : chunk.number;
  const toStore = runs.map(({ from, rows, tallies }, index) => ({
    chunk: { table, number: firstNumber + index, from, tallies, ...redatedFrom(table, rows) },
    rows,
  }));
  list.splice(list.indexOf(chunk), stays ? 0 : 1, ...toStore.map((each) => each.chunk));
  list.sort((a, b) => compareText(a.from, b.from));
  const ofDays = runs.map(({ rows }) => rows.filter((row) => days.has(dayOf(table, row))));
  const rowsOfDays = ([] as OwnedRow[]).concat(...ofDays);
  return { change, rowsOfDays, toStore, isSplit: isStored && !stays && runs.length > 1 };
}
