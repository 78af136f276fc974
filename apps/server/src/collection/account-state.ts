import { Refusal } from '@bonsai/domain';
import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import type { Scope } from '../database/database';

export interface AccountState {
  id: number;
  settings: string;
  settingsCursor: number;
  cursor: number;
  restoredCursor: number | null;
  rowsWritten: number;
  rowBytes: number;
  editsFrom: number;
  epoch: string;
}

export const notSignedIn = (): Refusal => new Refusal(401, null, 'Sign in again');

const select = (uid: string) => sql`
  select id, settings, "settingsCursor", cursor, "restoredCursor", "rowsWritten", "rowBytes", "editsFrom",
    (select epoch from server) epoch
  from accounts where uid = ${uid}`;

const STATEMENTS = {
  read: compiledOnce((_, uid: string) => sql<AccountState>`${select(uid)}`),
  lock: compiledOnce(
    (dialect, uid: string) => sql<AccountState>`${select(uid)} ${dialect.forUpdate}`,
  ),
};

/** A lock makes the account's other writers wait, so that stamps rise in the order of commits. */
export async function accountState(
  scope: Scope,
  uid: string,
  purpose: keyof typeof STATEMENTS,
): Promise<AccountState> {
  const { rows } = await STATEMENTS[purpose](scope, uid);
  if (!rows[0]) throw notSignedIn();
  return rows[0];
}
