import { setTimeout } from 'node:timers/promises';
import { perTable } from '@bonsai/domain';
import { sql } from 'kysely';
import type { Database } from '../database/database';

// Other accounts' requests get their turn between two steps. With random ids, each step rewrites most
// of the index of ids, so the number of steps must not grow with the rows.
const STEPS = 10;
const ROWS_PER_STEP = { least: 5000, most: 25_000 };
// Without a pause, a save that waited for one step would share its commit with the next.
const PAUSE_MS = 5;

/** An index of each table. `batches` goes last: while it names an account, rows may be left. */
const KEYS = {
  ...perTable(() => 'stamp'),
  moved: 'stamp',
  deleted: '"table", id',
  edits: 'stamp',
  cursors: 'cursor',
  listings: 'target, id',
  batches: 'id',
};

/**
 * Deletes by ranges of the index, each starting where the last ended. With `in (select …)`,
 * PostgreSQL would read the whole table at each step.
 */
async function eraseTable(
  database: Database,
  account: number,
  table: string,
  columns: string,
): Promise<void> {
  const key = sql.raw(columns);
  const { rows } = await sql<{ n: number }>`select count(*) n from ${sql.table(table)}
    where account = ${account}`.execute(database.queries);
  const count = rows[0]?.n ?? 0;
  if (count === 0) return;
  const { least, most } = ROWS_PER_STEP;
  const rowsPerStep = Math.min(Math.max(Math.ceil(count / STEPS), least), most);
  let isAfter = sql`true`;
  for (;;) {
    const rest = sql`from ${sql.table(table)} where account = ${account} and ${isAfter}`;
    const found = await sql<object>`select ${key} ${rest}
      order by ${key} limit 1 offset ${rowsPerStep - 1}`.execute(database.queries);
    const last = found.rows[0] && sql.join(Object.values(found.rows[0]));
    const step = last ? sql`delete ${rest} and (${key}) <= (${last})` : sql`delete ${rest}`;
    await database.write((queries) => step.execute(queries));
    if (!last) return;
    await setTimeout(PAUSE_MS);
    isAfter = sql`(${key}) > (${last})`;
  }
}

/** For an account that is deleted. Its number is never used again, so nothing else meets its rows. */
export async function eraseRows(database: Database, account: number): Promise<void> {
  for (const [table, columns] of Object.entries(KEYS)) {
    await eraseTable(database, account, table, columns);
  }
  await database.scrub?.();
}

/** Finishes the deletions that were cut short. */
export async function eraseAbandonedRows(database: Database): Promise<void> {
  // Leaps from one account to the next, where `distinct` would read every batch.
  const { rows } = await sql<{ account: number }>`
    with recursive named (account) as (
      select min(account) from batches
      union all
      select (select min(account) from batches where batches.account > named.account)
      from named where account is not null)
    select account from named
    where account is not null and not exists (select 1 from accounts where id = named.account)
  `.execute(database.queries);
  for (const { account } of rows) await eraseRows(database, account);
}
