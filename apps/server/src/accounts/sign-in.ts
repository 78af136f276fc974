import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS, Refusal, type Credentials, type SignedIn } from '@bonsai/domain';
import pLimit from 'p-limit';
import type { Services } from '../services';
import { refuseWithoutRoom } from '../storage/disk-reserve';
import { HOUR, isoTime, MINUTE } from '../time';
import { refund, spend, type Quota } from './quotas';
import { matches, slowHash } from './secrets';
import { startSession } from './tokens';

const SIGN_UPS: Quota = {
  max: 100,
  periodMs: HOUR,
  limit: 'One address can sign up 100 accounts an hour',
};
const WRONG_PASSWORDS: Quota = {
  max: 10,
  periodMs: 15 * MINUTE,
  limit: 'There were 10 wrong passwords in 15 minutes',
};

// A try counts as wrong until it proves right, so a burst of right ones must not all count at once.
const fewAtATime = pLimit(2);

const wrongPassword = (): Refusal => new Refusal(400, 'password', 'Wrong e-mail or password');

export async function signUp(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  if (!services.config.signUpOpen) {
    throw new Refusal(403, null, 'This server takes no new accounts');
  }
  await refuseWithoutRoom(services, 'rows');
  await spend(services, SIGN_UPS, address);
  const passwordHash = await slowHash(password);
  const now = services.now();
  const user = { uid: randomUUID(), email, createdAt: isoTime(now) };
  const settings = JSON.stringify(DEFAULT_SETTINGS);
  const tokens = await services.database.write(async (queries) => {
    const account = await queries
      .insertInto('accounts')
      .values({ ...user, passwordHash, settings, settingsCursor: now, cursor: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    return account && startSession(queries, account.id, now);
  });
  if (tokens) return { ...tokens, user };
  await refund(services, SIGN_UPS, address);
  throw new Refusal(409, 'email', 'This e-mail already has an account');
}

export async function signIn(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  const { database, now } = services;
  const { id, passwordHash, ...user } = await fewAtATime(async () => {
    const account = await database.queries
      .selectFrom('accounts')
      .select(['id', 'passwordHash', 'uid', 'email', 'createdAt'])
      .where('email', '=', email)
      .executeTakeFirst();
    // Guesses count against one password, so a reset starts the count again at every address.
    const subject = `${address} ${email} ${account?.passwordHash}`;
    await spend(services, WRONG_PASSWORDS, subject);
    if (!(await matches(password, account?.passwordHash)) || !account) throw wrongPassword();
    await refund(services, WRONG_PASSWORDS, subject);
    return account;
  });
  return database.write(async (queries) => {
    // The password may have been reset while it was being checked.
    const unchanged = await queries
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', id)
      .where('passwordHash', '=', passwordHash)
      .modifyEnd(database.dialect.forUpdate)
      .executeTakeFirst();
    if (!unchanged) throw wrongPassword();
    return { ...(await startSession(queries, id, now())), user };
  });
}
