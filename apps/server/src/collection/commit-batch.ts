import { applyWrites, derivedId, Draft, instantOf, Refusal, type WriteBatch } from '@bonsai/domain';
import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import type { Services } from '../services';
import { hasIssued } from './account-history';
import { inAccountTransaction } from './account-transaction';
import { applySentBack, isSentBack } from './apply-sent-back';
import { loadSource } from './load-source';
import { storeDraft } from './store-draft';
import { noteEdits } from './store-edit-times';
import { limitStoryMerges } from './story-limits';

const noteBatch = compiledOnce(
  (_, account: number, id: string) =>
    sql`insert into batches (account, id) values (${account}, ${id}) on conflict do nothing`,
);

export function commitBatch(services: Services, uid: string, batch: WriteBatch): Promise<void> {
  return inAccountTransaction(services, uid, async (transaction) => {
    const { state } = transaction;
    const isLost = batch.seen && !(await hasIssued(transaction, state, instantOf(batch.seen)));
    if (isLost || (batch.epoch && batch.epoch !== state.epoch)) {
      throw new Refusal(409, 'epoch', 'The server was restored from a backup. Sync first.');
    }
    const noted = await noteBatch(transaction, transaction.account, batch.id);
    if (!noted.numAffectedRows) return;
    const source = await loadSource(transaction, batch.writes);
    const draft = new Draft(source);
    if (batch.writes.some(isSentBack)) await applySentBack(transaction, draft, batch.writes);
    else {
      const refuseLongStories = limitStoryMerges(source, batch.writes);
      refuseLongStories(applyWrites(draft, batch.writes));
      await noteEdits(transaction, draft, derivedId(services.runId, state.epoch).slice(-8));
    }
    await storeDraft(transaction, draft, source);
  });
}
