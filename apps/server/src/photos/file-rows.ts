import { sql } from 'kysely';
import type { AccountTransaction } from '../collection/account-transaction';
import { isAmong } from '../database/database';

/** For queries on `files`: some photo row points at this file. */
export const IS_IN_USE = sql<boolean>`exists (select 1 from photos
  where photos.account = files.account and photos."storagePath" = files."storagePath")`;

/** Gives those of the paths that have a file, and calls off any erasure that was planned for them. */
export async function keepFiles(
  transaction: AccountTransaction,
  storagePaths: string[],
): Promise<Set<string>> {
  if (storagePaths.length === 0) return new Set();
  const rows = await transaction.queries
    .updateTable('files')
    .set('eraseAt', null)
    .where('account', '=', transaction.account)
    .where(isAmong(transaction, 'storagePath', storagePaths))
    .returning('storagePath')
    .execute();
  return new Set(rows.map((row) => row.storagePath));
}
