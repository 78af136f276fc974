import { Refusal } from '@bonsai/domain';
import { sql } from 'kysely';
import type { Services } from '../services';
import { digest } from './secrets';

export class TooManyRequests extends Refusal {
  constructor(
    readonly seconds: number,
    limit: string,
  ) {
    const minutes = Math.ceil(seconds / 60);
    super(429, null, `${limit}. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`);
  }
}

export interface Quota {
  max: number;
  /** Counted from the first use. */
  periodMs: number;
  /** Names the limit to the user, and the quota in the database. */
  limit: string;
}

const keyOf = (quota: Quota, subject: string): string => digest(`${quota.limit}\n${subject}`);

/** Counts a use before it happens, in the database, so that neither a burst nor more servers gain any. */
export async function spend(services: Services, quota: Quota, subject: string): Promise<void> {
  const now = services.now();
  const isOver = sql`quotas.until <= ${now} or quotas.used = 0`;
  const key = keyOf(quota, subject);
  const { queries } = services.database;
  const counted = await sql`insert into quotas (key, used, until)
    values (${key}, 1, ${now + quota.periodMs})
    on conflict (key) do update set
      used = case when ${isOver} then 1 else quotas.used + 1 end,
      until = case when ${isOver} then excluded.until else quotas.until end
    where ${isOver} or quotas.used < ${quota.max}`.execute(queries);
  if (counted.numAffectedRows) return;
  const row = await queries
    .selectFrom('quotas')
    .select('until')
    .where('key', '=', key)
    .executeTakeFirst();
  throw new TooManyRequests(
    Math.max(1, Math.ceil(((row?.until ?? now) - now) / 1000)),
    quota.limit,
  );
}

export async function refund({ database }: Services, quota: Quota, subject: string): Promise<void> {
  await database.queries
    .updateTable('quotas')
    .set('used', sql`used - 1`)
    .where('key', '=', keyOf(quota, subject))
    .where('used', '>', 0)
    .execute();
}
