import { applyWrites, Draft, Refusal, type Batch } from '@bonsai/domain';
import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import type { Services } from '../services';
import { changeAccount } from './change';
import { loadSource } from './load-source';
import { storeDraft } from './store-draft';

const noteBatch = compiledOnce(
  (_, account: number, id: string) =>
    sql`insert into batches (account, id) values (${account}, ${id}) on conflict do nothing`,
);

export function commitBatch(services: Services, uid: string, batch: Batch): Promise<void> {
  return changeAccount(services, uid, async (change) => {
    if (batch.epoch && batch.epoch !== change.state.epoch) {
      throw new Refusal(409, 'epoch', 'The server was restored from a backup. Sync first.');
    }
    const noted = await noteBatch(change, change.account, batch.id);
    if (!noted.numAffectedRows) return;
    const source = await loadSource(change, batch.writes);
    await storeDraft(change, applyWrites(new Draft(source), batch.writes), source);
  });
}
