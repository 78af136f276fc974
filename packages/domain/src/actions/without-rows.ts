import { CHECKED_REFERENCES, withoutGoneTargets } from '../execute/references';
import { writtenValues, type Write } from '../wire/writes';

export function createdIds(writes: readonly Write[]): string[] {
  return writes.flatMap((write) => (write.op === 'create' ? [write.row.id] : []));
}

function withoutLinks(write: Write, lost: ReadonlySet<string>): Write | undefined {
  if (write.when && lost.has(write.when.id)) return undefined;
  if (write.table === 'settings') return write;
  if (write.op !== 'create' && lost.has(write.id)) return undefined;
  if (write.op === 'delete') return write;
  const references = CHECKED_REFERENCES[write.table];
  const values = withoutGoneTargets(writtenValues(write), references, (id) => lost.has(id));
  return values && { ...write, [write.op === 'create' ? 'row' : 'set']: values };
}

/**
 * What is left of some writes once the `lost` rows will never exist. A tree outlives its garden or
 * mix. Rows that can no longer be made are added to `lost`.
 */
export function withoutRows(writes: readonly Write[], lost: Set<string>): Write[] {
  return writes.flatMap((write) => {
    const kept = withoutLinks(write, lost);
    if (!kept && write.op === 'create') lost.add(write.row.id);
    return kept ?? [];
  });
}
