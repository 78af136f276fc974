import { Refusal } from '@bonsai/domain';
import { sql } from 'kysely';
import { spend, type Quota } from '../accounts/quotas';
import { inAccountTransaction, type AccountTransaction } from '../collection/account-transaction';
import { LISTS } from '../collection/sync-lists';
import type { Services } from '../services';
import { MINUTE } from '../time';

/** About what a batch's id takes, or the id of a row that went with its tree. */
const BYTES_OF_AN_ID = 100;

const RECOUNTS: Quota = {
  max: 10,
  periodMs: MINUTE,
  limit: 'An account that is at its limit of storage can try 10 saves a minute',
};

class RowQuotaReached extends Refusal {
  constructor(bytes: number) {
    const limit = `${(bytes / 1e6).toLocaleString('en')} MB`;
    super(
      413,
      null,
      `An account can hold ${limit} of trees and records. Delete some to make room.`,
    );
  }
}

export function refuseOverRowQuota({ config }: Services, { state }: AccountTransaction): void {
  if (state.rowBytes >= config.rowQuotaBytes) throw new RowQuotaReached(config.rowQuotaBytes);
}

async function recount({ queries, account }: AccountTransaction): Promise<void> {
  const sums = LISTS.map(
    (name) =>
      sql`(select coalesce(sum(bytes), 0) from ${sql.table(name)} where account = ${account})`,
  );
  await sql`update accounts set "rowBytes" = ${sql.join(sums, sql` + `)} + ${sql.lit(BYTES_OF_AN_ID)} * (
      (select count(*) from batches where account = ${account}) +
      (select count(*) from deleted where account = ${account} and stamp is null))
    where id = ${account}`.execute(queries);
}

/**
 * Runs work that calls `refuseOverRowQuota`. A write only ever adds to the account's count, which
 * costs nothing. So when the count reaches the quota, the rows are measured and the work is run again.
 */
export async function withinRowQuota<Result>(
  services: Services,
  uid: string,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof RowQuotaReached)) throw error;
    await spend(services, RECOUNTS, uid);
    await inAccountTransaction(services, uid, recount);
    return work();
  }
}
