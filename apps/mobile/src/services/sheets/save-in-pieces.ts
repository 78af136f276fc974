import { inPieces, type Write } from '@bonsai/domain';
import type { Replica } from '../sync/replica';
import type { Syncer } from '../sync/syncer';

/**
 * The outbox is held in memory, and every start lays all of it over the cache. So a large save keeps
 * no more than this waiting.
 */
const MOST_UNSENT_WRITES = 20_000;
const STEPS_CUT_AT_ONCE = 5000;

export interface Sender {
  replica: Replica;
  syncer: Syncer;
  /** Resolves when a sync has ended, however it went. */
  syncNow: () => Promise<unknown>;
}

/**
 * Saves steps in order, as batches that pass a proxy. It gives how many it saved, which is fewer
 * than all if the outbox is full and the server takes nothing from it.
 */
export async function saveInPieces(
  sender: Sender,
  label: string,
  steps: readonly Write[][],
  onProgress: (done: number) => void,
): Promise<number> {
  const { replica } = sender;
  const isFull = (): boolean =>
    replica.view.getState().unsent.reduce((sum, { writes }) => sum + writes.length, 0) >=
    MOST_UNSENT_WRITES;
  let saved = 0;
  while (saved < steps.length) {
    for (const piece of inPieces(steps.slice(saved, saved + STEPS_CUT_AT_ONCE))) {
      if (isFull()) await sender.syncNow();
      if (isFull()) return saved;
      await replica.save(label, piece.flat());
      saved += piece.length;
      onProgress(saved / steps.length);
    }
  }
  return saved;
}
