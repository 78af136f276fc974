import { CHECKED_REFERENCES } from '../execute/apply-writes';
import { idsIn, withoutTargets } from '../execute/references';
import type { Write } from '../wire/writes';

export function createdIds(writes: readonly Write[]): string[] {
  return writes.flatMap((write) => (write.op === 'create' ? [write.row.id] : []));
}

function withoutLinks(write: Write, lost: ReadonlySet<string>): Write | undefined {
  if (write.when && lost.has(write.when.id)) return undefined;
  if (write.table === 'settings') return write;
  if (write.op !== 'create' && lost.has(write.id)) return undefined;
  if (write.op === 'delete') return write;
  let values: object = write.op === 'create' ? write.row : write.set;
  for (const reference of CHECKED_REFERENCES[write.table]) {
    const gone = idsIn(values, reference).filter((id) => lost.has(id));
    if (gone.length === 0) continue;
    if (reference.onDelete === 'cascade') return undefined;
    values = { ...values, [reference.field]: withoutTargets(values, reference, gone) };
  }
  return { ...write, [write.op === 'create' ? 'row' : 'set']: values };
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
