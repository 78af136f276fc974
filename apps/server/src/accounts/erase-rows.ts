import { perTable } from '@bonsai/domain';
import { sql } from 'kysely';
import type { Database } from '../database/database';

// Other accounts' requests get their turn between two steps.
const ROWS_PER_STEP = 5000;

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

/** For an account that is deleted. Its number is never used again, so nothing else meets its rows. */
export async function eraseRows(database: Database, account: number): Promise<void> {
  for (const [table, columns] of Object.entries(KEYS)) {
    const rows = sql`from ${sql.table(table)} where account = ${account}`;
    const key = sql.raw(columns);
    const step = sql`delete ${rows}
      and (${key}) in (select ${key} ${rows} order by ${key} limit ${ROWS_PER_STEP})`;
    for (let erased = ROWS_PER_STEP; erased >= ROWS_PER_STEP;) {
      erased = Number((await database.write((queries) => step.execute(queries))).numAffectedRows);
    }
  }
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
