import { randomUUID } from 'node:crypto';
import type { Tokens } from '@bonsai/domain';
import { sql } from 'kysely';
import { notSignedIn } from '../collection/account-state';
import { compiledOnce } from '../database/compiled-once';
import type { Scope } from '../database/database';
import type { Queries, Schema } from '../database/schema';
import type { Services } from '../services';
import { DAY, HOUR } from '../time';
import { digest, newToken } from './secrets';

const ACCESS_MS = HOUR;
const REFRESH_MS = 365 * DAY;

type Lineage = Pick<Schema['tokens'], 'account' | 'session' | 'parentHash'>;

async function issue(queries: Queries, lineage: Lineage, now: number): Promise<Tokens> {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await queries
    .insertInto('tokens')
    .values({
      ...lineage,
      accessHash: digest(accessToken),
      refreshHash: digest(refreshToken),
      accessUntil: now + ACCESS_MS,
      refreshUntil: now + REFRESH_MS,
    })
    .execute();
  return { accessToken, refreshToken };
}

export function startSession(queries: Queries, account: number, now: number): Promise<Tokens> {
  return issue(queries, { account, session: randomUUID(), parentHash: null }, now);
}

const ownerOf = compiledOnce(
  (_, hash: string, now: number) => sql<{ uid: string }>`
    select uid from tokens join accounts on accounts.id = tokens.account
    where "accessHash" = ${hash} and "accessUntil" > ${now}`,
);

export async function uidOfToken({ database, now }: Services, token: string): Promise<string> {
  const { rows } = await ownerOf(database, digest(token), now());
  if (!rows[0]) throw notSignedIn();
  return rows[0].uid;
}

/** Locks the token's account, so that a refresh cannot slip a new pair past a sign-out or a reset. */
async function lockOwner({ queries, dialect }: Scope, refreshHash: string): Promise<void> {
  await sql`select 1 from accounts
    where id = (select account from tokens where "refreshHash" = ${refreshHash})
    ${dialect.forUpdate}`.execute(queries);
}

/** The token stays valid, in case the reply is lost. Using it retires the one that it came from. */
export function refresh({ database, now }: Services, refreshToken: string): Promise<Tokens> {
  const refreshHash = digest(refreshToken);
  return database.write(async (queries) => {
    await lockOwner({ queries, dialect: database.dialect }, refreshHash);
    const used = await queries
      .updateTable('tokens')
      .set('refreshUntil', now() + REFRESH_MS)
      .where('refreshHash', '=', refreshHash)
      .where('refreshUntil', '>', now())
      .returning(['account', 'session', 'parentHash'])
      .executeTakeFirst();
    if (!used) throw notSignedIn();
    await queries
      .updateTable('tokens')
      .set('refreshUntil', 0)
      .where('refreshHash', '=', used.parentHash ?? '')
      .execute();
    return issue(queries, { ...used, parentHash: refreshHash }, now());
  });
}

export function endSession({ database }: Services, refreshToken: string): Promise<void> {
  const refreshHash = digest(refreshToken);
  return database.write(async (queries) => {
    await lockOwner({ queries, dialect: database.dialect }, refreshHash);
    await sql`delete from tokens where (account, session) in
      (select account, session from tokens where "refreshHash" = ${refreshHash})`.execute(queries);
  });
}
