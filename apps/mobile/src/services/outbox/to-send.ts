import { isOwned, onlyWhile, toWire, withoutDefaults, type Row, type Write } from '@bonsai/domain';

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
