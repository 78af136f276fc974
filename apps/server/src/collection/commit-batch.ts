import { hash } from 'node:crypto';
import {
  applyWrites,
  Draft,
  instantOf,
  onlyDeletes,
  Refusal,
  type Write,
  type WriteBatch,
} from '@bonsai/domain';
import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import type { Services } from '../services';
import { refuseWithoutRoom } from '../storage/disk-reserve';
import { refuseOverRowQuota, withinRowQuota } from '../storage/row-quota';
import { hasIssued } from './account-history';
import { inAccountTransaction } from './account-transaction';
import { applySentBack, isSentBack } from './apply-sent-back';
import { clearLinks } from './clear-links';
import { loadSource } from './load-source';
import { limitMembers } from './member-limits';
import { storeDraft } from './store-draft';
import { noteEdits } from './store-edit-times';
import { limitStoryMerges } from './story-limits';

const noteBatch = compiledOnce(
  (_, account: number, id: string) =>
    sql`insert into batches (account, id) values (${account}, ${id}) on conflict do nothing`,
);

/** The trees that the batch deletes on no condition, and whose stories no condition asks about. */
function treesSureToGo(writes: readonly Write[]): Set<string> {
  const ids = new Set<string>();
  for (const write of writes) {
    if (write.op === 'delete' && write.table === 'bonsai' && !write.when) ids.add(write.id);
  }
  for (const { when } of writes) if (when && 'story' in when.equals) ids.delete(when.id);
  return ids;
}

export async function commitBatch(
  services: Services,
  uid: string,
  batch: WriteBatch,
): Promise<void> {
  const takesRoom = !onlyDeletes(batch.writes);
  if (takesRoom) await refuseWithoutRoom(services, 'rows');
  await withinRowQuota(services, uid, () => store(services, uid, batch, takesRoom));
}

function store(
  services: Services,
  uid: string,
  batch: WriteBatch,
  takesRoom: boolean,
): Promise<void> {
  return inAccountTransaction(services, uid, async (transaction) => {
    const { state } = transaction;
    const isLost = batch.seen && !(await hasIssued(transaction, state, instantOf(batch.seen)));
    if (isLost || (batch.epoch && batch.epoch !== state.epoch)) {
      throw new Refusal(409, 'epoch', 'The server was restored from a backup. Sync first.');
    }
    const noted = await noteBatch(transaction, transaction.account, batch.id);
    if (!noted.numAffectedRows) return;
    if (takesRoom) refuseOverRowQuota(services, transaction);
    transaction.treesToDelete = treesSureToGo(batch.writes);
    const source = await loadSource(transaction, batch.writes);
    const draft = new Draft(source);
    const run = hash('sha1', services.runId + state.epoch).slice(-8);
    if (batch.writes.some(isSentBack)) await applySentBack(transaction, draft, batch.writes);
    else {
      const checkMergedStories = limitStoryMerges(source, batch.writes);
      checkMergedStories(applyWrites(draft, batch.writes, limitMembers()));
      await noteEdits(transaction, draft, run);
    }
    await storeDraft(transaction, draft, source);
    await clearLinks(transaction, draft, run);
    await transaction.finish(draft.settings === source.settings ? undefined : draft.settings);
  });
}
