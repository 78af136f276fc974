import { applyWrites, Draft, Refusal, type WriteBatch } from '@bonsai/domain';
import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import type { Services } from '../services';
import { inAccountTransaction } from './account-transaction';
import { loadSource } from './load-source';
import { storeDraft } from './store-draft';
import { limitStoryMerges } from './story-limits';

const noteBatch = compiledOnce(
  (_, account: number, id: string) =>
    sql`insert into batches (account, id) values (${account}, ${id}) on conflict do nothing`,
);

export function commitBatch(services: Services, uid: string, batch: WriteBatch): Promise<void> {
  return inAccountTransaction(services, uid, async (transaction) => {
    if (batch.epoch && batch.epoch !== transaction.state.epoch) {
      throw new Refusal(409, 'epoch', 'The server was restored from a backup. Sync first.');
    }
    const noted = await noteBatch(transaction, transaction.account, batch.id);
    if (!noted.numAffectedRows) return;
    const source = await loadSource(transaction, batch.writes);
    const refuseLongStories = limitStoryMerges(source, batch.writes);
    const draft = applyWrites(new Draft(source), batch.writes);
    refuseLongStories(draft);
    await storeDraft(transaction, draft, source);
  });
}
