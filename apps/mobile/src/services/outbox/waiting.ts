import { createdIds, rowsNamedBy, targetId, type Write } from '@bonsai/domain';
import type { Entry } from './outbox';

/** Why a batch is set aside when the server is older than the app. Later syncs offer it again. */
export const SERVER_TOO_OLD =
  'The server is too old for this change. Update the server, and it is sent by itself.';

export const awaitsServerUpdate = ({ refusal }: Entry): boolean => refusal === SERVER_TOO_OLD;

const targetOf = (write: Write): string =>
  write.table === 'settings' ? write.table : targetId(write);

/** Such a delete may pass earlier edits of its row, and may be what makes room for the rest. */
const endsTheSameInAnyOrder = (write: Write): boolean =>
  write.op === 'delete' && !write.when && !write.onTimeline;

/**
 * Walks the outbox in order and tells which batches stay behind: those that are set aside, and those
 * that need their new rows or change the same ones. The rest of the queue goes on.
 */
export function holdBack(): (entry: Entry, isStuck?: boolean) => boolean {
  const created = new Set<string>();
  const changed = new Set<string>();
  const waits = (write: Write): boolean =>
    (changed.has(targetOf(write)) && !endsTheSameInAnyOrder(write)) ||
    rowsNamedBy(write).some(({ id }) => created.has(id));

  return ({ refusal, writes }, isStuck = refusal !== undefined) => {
    if (!isStuck && (changed.size === 0 || !writes.some(waits))) return false;
    for (const id of createdIds(writes)) created.add(id);
    for (const write of writes) changed.add(targetOf(write));
    return true;
  };
}
