import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import { isAmong, type Scope } from '../database/database';
import type { AccountState } from './account-state';

const formerCursor = compiledOnce(
  (_, account: number, cursor: number) =>
    sql`select 1 from cursors where account = ${account} and cursor = ${cursor}`,
);

/**
 * Whether this database ever gave the account this cursor. If not, the client saw a history that the
 * database has lost, as when its folder was put back from a snapshot. Later writes do not hide that,
 * because their cursors follow the clock. Asking changes nothing, so no client can affect another.
 */
export async function hasIssued(
  scope: Scope,
  account: AccountState,
  cursor: number,
): Promise<boolean> {
  if (cursor === account.cursor || cursor <= account.editsFrom) return true;
  return (await formerCursor(scope, account.id, cursor)).rows.length > 0;
}

/** Those of the batches that the account has committed. */
export async function committedBatches(
  scope: Scope,
  account: AccountState,
  ids: readonly string[],
): Promise<string[]> {
  const found = await scope.queries
    .selectFrom('batches')
    .select('id')
    .where('account', '=', account.id)
    .where(isAmong(scope, 'id', ids))
    .execute();
  return found.map(({ id }) => id);
}
