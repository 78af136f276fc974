import { randomInt } from 'node:crypto';
import { LIMITS, Refusal, type ResetConfirmation } from '@bonsai/domain';
import { sql } from 'kysely';
import type { Services } from '../services';
import { DAY, MINUTE } from '../time';
import { spend, TooManyRequests, type Quota } from './quotas';
import { matches, slowHash } from './secrets';

// Ten of these are 50 bits. Those that look alike are left out.
const CODE_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;
const CODE_MS = LIMITS.resetCodeMinutes * MINUTE;
const MAX_TRIES = 5;
const CODES: Quota = {
  max: LIMITS.resetCodesADay,
  periodMs: DAY,
  limit: `An account is sent ${LIMITS.resetCodesADay} codes a day`,
};

const newCode = (): string =>
  Array.from(
    { length: CODE_LENGTH },
    () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)],
  ).join('');

const wrongCode = (): Refusal =>
  new Refusal(400, 'code', 'This code is wrong or too old. Check it, or ask for a new one.');

export async function requestReset(services: Services, email: string): Promise<void> {
  const { database, mailer, now } = services;
  const code = newCode();
  const codeHash = await slowHash(code);
  const account = await database.queries
    .selectFrom('accounts')
    .select(['id', 'uid'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!account) return;
  try {
    await spend(services, CODES, account.uid);
  } catch (error) {
    if (error instanceof TooManyRequests) return;
    throw error;
  }
  const reset = { codeHash, tries: 0, until: now() + CODE_MS };
  await database.queries
    .insertInto('resets')
    .values({ account: account.id, ...reset })
    .onConflict((conflict) => conflict.column('account').doUpdateSet(reset))
    .execute();
  mailer.sendCode(email, code);
}

export async function confirmReset(
  { database, now }: Services,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  const reset = await database.queries
    .updateTable('resets')
    .set('tries', sql`tries + 1`)
    .where('account', '=', sql<number>`(select id from accounts where email = ${email})`)
    .where('tries', '<', MAX_TRIES)
    .where('until', '>', now())
    .returning(['account', 'codeHash'])
    .executeTakeFirst();
  if (!(await matches(code, reset?.codeHash)) || !reset) throw wrongCode();
  const { account, codeHash } = reset;
  const passwordHash = await slowHash(password);
  await database.write(async (queries) => {
    await queries.updateTable('accounts').set({ passwordHash }).where('id', '=', account).execute();
    const used = await queries
      .deleteFrom('resets')
      .where('account', '=', account)
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    if (!used.numDeletedRows) throw wrongCode();
    await queries.deleteFrom('tokens').where('account', '=', account).execute();
  });
}
