import { setImmediate } from 'node:timers/promises';
import type { Row, Table } from '@bonsai/domain';
import { sql } from 'kysely';
import { rowsAsJson } from '../collection/columns';
import { measure, readJson, type Span } from '../collection/sync-lists';
import { isAmong, type Scope } from '../database/database';

// Small enough that other requests wait only milliseconds for the thread.
const PAGE_ROWS = 250;
const PAGE_BYTES = 500_000;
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

/** Whole trees, in the order of `ids`. */
export async function* pagesOfTrees(
  snapshot: Snapshot,
  ids: readonly string[],
): AsyncGenerator<Row<'bonsai'>[]> {
  for (let start = 0; start < ids.length; start += TREES_AT_A_TIME) {
    const some = ids.slice(start, start + TREES_AT_A_TIME);
    const { rows } = await sql<{ json: Buffer }>`
      select ${rowsAsJson(snapshot.dialect).bonsai} json from bonsai
      where account = ${snapshot.everyRow.account} and ${isAmong(snapshot, 'id', some)}
    `.execute(snapshot.queries);
    const trees = await parsedInTurn<'bonsai'>(rows[0]?.json);
    yield trees.sort((a, b) => some.indexOf(a.id) - some.indexOf(b.id));
  }
}
