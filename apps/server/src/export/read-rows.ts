import { setImmediate } from 'node:timers/promises';
import { compareText, type Day, type Row, type Table } from '@bonsai/domain';
import { sql } from 'kysely';
import { rowsAsJson } from '../collection/columns';
import { measure, readJson, type Span } from '../collection/sync-lists';
import { isAmong, type Scope } from '../database/database';

// Small enough that other requests wait only milliseconds for the thread.
const PAGE_ROWS = 250;
const PAGE_BYTES = 500_000;
const DATES_AT_A_TIME = 2000;
// Each may hold a megabyte of story.
const TREES_AT_A_TIME = 8;

/** One account as it stood at one moment. */
export interface Snapshot extends Scope {
  everyRow: Span;
}

async function parsedInTurn<T extends Table>(json: Buffer | undefined): Promise<Row<T>[]> {
  // SQLite answers without leaving the thread, so nothing else would run between two pages.
  await setImmediate();
  return JSON.parse(String(json)) as Row<T>[];
}

/** A table's rows, in the order that they were last saved. */
export async function* pagesOf<T extends Table>(
  snapshot: Snapshot,
  table: T,
): AsyncGenerator<Row<T>[]> {
  for (let span = snapshot.everyRow; ;) {
    let page = await measure(snapshot, table, span, PAGE_ROWS);
    while (page.bytes > PAGE_BYTES && page.rows > 1) {
      page = await measure(snapshot, table, span, Math.floor(page.rows / 2));
    }
    if (page.rows === 0) return;
    yield parsedInTurn<T>(await readJson(snapshot, table, { ...span, upTo: page.last }));
    span = { ...span, after: page.last };
  }
}

async function rowsAmong<T extends Table>(
  snapshot: Snapshot,
  table: T,
  column: 'id' | 'stamp',
  values: readonly (string | number)[],
): Promise<Row<T>[]> {
  const { rows } = await sql<{ json: Buffer }>`
    select ${rowsAsJson(snapshot.dialect)[table]} json from ${sql.table(table)}
    where account = ${snapshot.everyRow.account} and ${isAmong(snapshot, column, values)}
  `.execute(snapshot.queries);
  return parsedInTurn<T>(rows[0]?.json);
}

/** Whole trees, in the order of `ids`. */
export async function* pagesOfTrees(
  snapshot: Snapshot,
  ids: readonly string[],
): AsyncGenerator<Row<'bonsai'>[]> {
  for (let start = 0; start < ids.length; start += TREES_AT_A_TIME) {
    const some = ids.slice(start, start + TREES_AT_A_TIME);
    const trees = await rowsAmong(snapshot, 'bonsai', 'id', some);
    yield trees.sort((a, b) => some.indexOf(a.id) - some.indexOf(b.id));
  }
}

/** The stamps of one day's records, and the size of each. */
interface DayIndex {
  stamps: number[];
  bytes: number[];
}

/** No index of the database orders records by day, since every save would pay for it. */
async function indexByDay({ queries, everyRow }: Snapshot): Promise<Map<Day, DayIndex>> {
  const days = new Map<Day, DayIndex>();
  for (let { after } = everyRow; ;) {
    const { rows } = await sql<{ date: Day; stamp: number; bytes: number }>`
      select date, stamp, bytes from records where account = ${everyRow.account}
      and stamp > ${after} order by stamp limit ${DATES_AT_A_TIME}`.execute(queries);
    if (rows.length === 0) return days;
    for (const { date, stamp, bytes } of rows) {
      const day = days.get(date) ?? { stamps: [], bytes: [] };
      days.set(date, day);
      day.stamps.push((after = stamp));
      day.bytes.push(bytes);
    }
    await setImmediate();
  }
}

/** Records oldest first, and within a day in the order that they were last saved. */
export async function* pagesOfRecords(snapshot: Snapshot): AsyncGenerator<Row<'records'>[]> {
  const days = [...(await indexByDay(snapshot))].sort(([a], [b]) => compareText(a, b));
  const read = async (stamps: number[]): Promise<Row<'records'>[]> =>
    (await rowsAmong(snapshot, 'records', 'stamp', stamps)).sort((a, b) =>
      compareText(a.date, b.date),
    );
  const page: number[] = [];
  let pageBytes = 0;
  for (const [, { stamps, bytes }] of days) {
    for (const [index, stamp] of stamps.entries()) {
      pageBytes += bytes[index] as number;
      if (page.push(stamp) < PAGE_ROWS && pageBytes < PAGE_BYTES) continue;
      yield read(page.splice(0));
      pageBytes = 0;
    }
  }
  yield read(page);
}
