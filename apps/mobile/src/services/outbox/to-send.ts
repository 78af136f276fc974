import {
  isOwned,
  LIMITS,
  NotPossible,
  onlyWhile,
  toWire,
  withoutDefaults,
  type Row,
  type Write,
} from '@bonsai/domain';

/**
 * The server skips a new record on a tree that another device deleted, and would then refuse the
 * whole of a later batch that edits it. So each edit of a tree's row applies only if the row exists.
 */
function onlyIfRowExists(write: Write): Write {
  return write.op === 'update' && write.table !== 'settings' && isOwned(write.table) && !write.when
    ? { ...write, ...onlyWhile(write.table, write.id, {}) }
    : write;
}

function withShortRow(write: Write): Write {
  if (write.op !== 'create') return write;
  return { ...write, row: withoutDefaults(write.table, write.row) as Row };
}

export function toSend(writes: readonly Write[]): Write[] {
  return toWire(writes).map(onlyIfRowExists).map(withShortRow);
}

export function refuseOversized(writes: Write[]): void {
  const text = JSON.stringify(writes);
  if (text.length * 3 < LIMITS.batchBytes) return;
  if (new TextEncoder().encode(text).length < LIMITS.batchBytes - 1024) return;
  throw new NotPossible('One change can be at most 32 MiB. Choose fewer trees or records.');
}
