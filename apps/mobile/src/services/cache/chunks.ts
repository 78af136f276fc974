import {
  dayInId,
  dayOf,
  groupBy,
  instantOf,
  newestFirst,
  tallyKeyOf,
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
}

export function redatedFrom(table: OwnedTable, rows: OwnedRow[]): Pick<Chunk, 'redatedFrom'> {
  const days = rows.flatMap((row) => {
    const day = dayInId(row.id);
    return day === undefined || day === dayOf(table, row) ? [] : day;
  });
  return days.length > 0 ? { redatedFrom: [...new Set(days)] } : {};
}

/** What rows are counted and filtered by: a record's kind, or a to-do's status. */
export function kindOf(table: OwnedTable, row: OwnedRow): string {
  if (table === 'todos') return (row as Todo).status;
  return table === 'records' ? tallyKeyOf(row as TreeRecord) : 'photo';
}

export function tally(table: OwnedTable, rows: Iterable<OwnedRow>): Tallies {
  const order = newestFirst(table);
  const tallies: Tallies = {};
  for (const [kind, own] of groupBy(rows, (row) => kindOf(table, row))) {
    const newest = own.reduce((a, b) => (order(a, b) <= 0 ? a : b));
    const counted: Tally = [own.length, dayOf(table, newest)];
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
  return chunks.filter((chunk) => chunk.table === table && chunk.from <= day).at(-1);
}

/** Cuts rows into runs that fit a chunk, oldest first. One day's rows stay together. */
export function splitByDay(table: OwnedTable, rows: OwnedRow[]): { from: Day; rows: OwnedRow[] }[] {
  const { chunkRows } = STORED_SIZES;
  if (rows.length <= chunkRows) return [{ from: '', rows }];
  const runs: { from: Day; rows: OwnedRow[] }[] = [];
  let lastDay: Day | undefined;
  for (const row of rows.sort(newestFirst(table)).reverse()) {
    const day = dayOf(table, row);
    const run = runs.at(-1);
    if (run && (run.rows.length < chunkRows || day === lastDay)) run.rows.push(row);
    else runs.push({ from: day, rows: [row] });
    lastDay = day;
  }
  return runs;
}
