import { isOwned, onlyWhile, toWire, type Write } from '@bonsai/domain';

/**
 * The server skips a new record on a tree that another device deleted, and would then refuse the
 * whole of a later batch that edits it. So each edit of a tree's row applies only if the row exists.
 */
export function toSend(writes: readonly Write[]): Write[] {
  return toWire(writes).map((write) =>
    write.op === 'update' && write.table !== 'settings' && isOwned(write.table) && !write.when
      ? { ...write, ...onlyWhile(write.table, write.id, {}) }
      : write,
  );
}
