import { setImmediate } from 'node:timers/promises';
import { compareText, type Day, type Row, type Table } from '@bonsai/domain';
import { sql } from 'kysely';
import { rowsAsJson } from '../collection/columns';
import { measure, readJson, type Span } from '../collection/sync-lists';
import { isAmong, type Scope } from '../database/database';

// Small enough that other requests wait only milliseconds for the thread.
const PAGE_ROWS = 250;
const PAGE_BYTES = 500_000;
// Each may hold a megabyte of story.
const TREES_AT_A_TIME = 8;
// Each may hold 10,000 characters of notes.
const RECORDS_AT_A_TIME = 100;
const STAMPS_AT_A_TIME = 2000;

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

/** No index orders records by day, since every save would pay for it. So a number for each is held. */
async function recordStampsByDay(snapshot: Snapshot): Promise<Map<Day, number[]>> {
  const byDay = new Map<Day, number[]>();
  for (let after = 0; ;) {
    const { rows } = await sql<{ stamp: number; date: Day }>`
      select stamp, date from records where account = ${snapshot.everyRow.account} and stamp > ${after}
      order by stamp limit ${STAMPS_AT_A_TIME}
    `.execute(snapshot.queries);
    if (rows.length === 0) return byDay;
    for (const { stamp, date } of rows) {
      if (!byDay.has(date)) byDay.set(date, []);
      byDay.get(date)?.push(stamp);
      after = stamp;
    }
    await setImmediate();
  }
}

/** The records by day, oldest first, and within a day in the order that they were last saved. */
export async function* pagesOfRecords(snapshot: Snapshot): AsyncGenerator<Row<'records'>[]> {
  const days = [...(await recordStampsByDay(snapshot))].sort(([a], [b]) => compareText(a, b));
  const stamps = days.flatMap(([, ofDay]) => ofDay);
  for (let start = 0; start < stamps.length; start += RECORDS_AT_A_TIME) {
    const some = stamps.slice(start, start + RECORDS_AT_A_TIME);
    const records = await rowsAmong(snapshot, 'records', 'stamp', some);
    yield records.sort((a, b) => compareText(a.date, b.date));
  }
}
