import {
  compareText,
  dayInId,
  dayOf,
  instantOf,
  newestFirst,
  tallyKeyOf,
  tallyOf,
  withDefaults,
  type Day,
  type OwnedRow,
  type OwnedTable,
  type Tallies,
  type Tally,
  type Todo,
  type TreeRecord,
} from '@bonsai/domain';
import { STORED_SIZES } from '../storage/storage';

/** One stored run of a tree's rows: those from its day up to the next chunk's. */
export interface Chunk {
  table: OwnedTable;
  number: number;
  from: Day;
  tallies: Tallies;
  /** The days named by the ids of those rows that were since given another day. */
  redatedFrom?: Day[];
  /** Its newest rows, which the list holds until the chunk is next written. They are counted. */
  waiting?: Partial<OwnedRow>[];
  /** It only counts for older chunks that were not asked for, and has no rows to read. */
  isSummed?: true;
}

export const nextNumber = (list: readonly Chunk[]): number =>
  list.reduce((next, { number }) => Math.max(next, number + 1), 0);

/** The last day that a chunk has rows on, of one kind or of any. */
export function newestDay({ tallies }: Chunk, kind?: string): Day {
  const counted = kind === undefined ? Object.values(tallies) : [tallyOf(tallies, kind)];
  return counted.reduce((newest, tally) => (tally && tally[1] > newest ? tally[1] : newest), '');
}

/** A crash can leave the waiting rows in the stored chunk as well. */
export function withWaitingRows(stored: OwnedRow[], { table, waiting }: Chunk): OwnedRow[] {
  if (!waiting) return stored;
  const ids = new Set(waiting.map(({ id }) => id));
  return stored
    .filter(({ id }) => !ids.has(id))
    .concat(waiting.map((row) => withDefaults(table, row)));
}

export function redatedFrom(
  table: OwnedTable,
  rows: OwnedRow[],
  known: Day[] = [],
): Pick<Chunk, 'redatedFrom'> {
  const days = new Set(known);
  for (const row of rows) {
    const day = dayInId(row.id);
    if (day !== undefined && day !== dayOf(table, row)) days.add(day);
  }
  return days.size > 0 ? { redatedFrom: [...days] } : {};
}

/** What rows are counted and filtered by: a record's kind, or a to-do's status. */
export function kindOf(table: OwnedTable, row: OwnedRow): string {
  if (table === 'todos') return (row as Todo).status;
  return table === 'records' ? tallyKeyOf(row as TreeRecord) : 'photo';
}

export function tally(table: OwnedTable, rows: Iterable<OwnedRow>): Tallies {
  const order = newestFirst(table);
  const kinds = new Map<string, { count: number; newest: OwnedRow }>();
  for (const row of rows) {
    const kind = kindOf(table, row);
    const seen = kinds.get(kind);
    if (!seen) kinds.set(kind, { count: 1, newest: row });
    else {
      seen.count++;
      if (order(seen.newest, row) > 0) seen.newest = row;
    }
  }
  const tallies: Tallies = {};
  for (const [kind, { count, newest }] of kinds) {
    const counted: Tally = [count, dayOf(table, newest)];
    // The time tells which of a day's work came last, as when a tree is unwired and wired again.
    if (table === 'records') counted.push(instantOf((newest as TreeRecord).createdAt));
    tallies[kind] = counted;
  }
  return tallies;
}

/** The chunks that hold the newest record of a kind, but not its time, as the first release stored them. */
export function untimedChunks(chunks: readonly Chunk[]): Chunk[] {
  const newest = new Map(
    chunks
      .filter(({ table }) => table === 'records')
      .flatMap((chunk) => Object.keys(chunk.tallies).map((kind) => [kind, chunk] as const)),
  );
  const untimed = [...newest].filter(([kind, chunk]) => chunk.tallies[kind]?.[2] === undefined);
  return [...new Set(untimed.map(([, chunk]) => chunk))];
}

/** `chunks` are one tree's, oldest first. */
export function chunkFor(chunks: readonly Chunk[], table: OwnedTable, day: Day): Chunk | undefined {
  // Most rows are recent, so the search starts at the end.
  for (let at = chunks.length - 1; at >= 0; at--) {
    const chunk = chunks[at] as Chunk;
    if (chunk.table === table && chunk.from <= day) return chunk;
  }
}

export interface Run {
  /** The day of its oldest row. */
  from: Day;
  rows: OwnedRow[];
}

/** Cuts rows into runs that fit a chunk, oldest first. One day's rows stay together. */
export function splitByDay(table: OwnedTable, rows: OwnedRow[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  let lastDay: Day | undefined;
  for (const row of rows.sort((a, b) => compareText(dayOf(table, a), dayOf(table, b)))) {
    const day = dayOf(table, row);
    if (run && (run.rows.length < STORED_SIZES.chunkRows || day === lastDay)) run.rows.push(row);
    else runs.push((run = { from: day, rows: [row] }));
    lastDay = day;
  }
  return runs;
}
