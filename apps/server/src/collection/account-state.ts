import { Refusal } from '@bonsai/domain';
import { sql } from 'kysely';
import type { Scope } from '../database/database';

export interface AccountState {
  id: number;
  settings: string;
  settingsCursor: number;
  cursor: number;
  restoredCursor: number | null;
  epoch: string;
}

export const notSignedIn = (): Refusal => new Refusal(401, null, 'Sign in again');

/** A lock makes the account's other writers wait, so that stamps rise in the order of commits. */
export async function accountState(
  { queries, dialect }: Scope,
  uid: string,
  purpose: 'read' | 'lock',
): Promise<AccountState> {
  const { rows } = await sql<AccountState>`
    select id, settings, "settingsCursor", cursor, "restoredCursor", (select epoch from server) epoch
    from accounts where uid = ${uid} ${purpose === 'lock' ? dialect.forUpdate : sql``}`.execute(
    queries,
  );
  if (!rows[0]) throw notSignedIn();
  return rows[0];
}
