import { editsKey, fieldsEditedIn, groupBy } from '@bonsai/domain';
import type { RowHistory } from '@bonsai/domain/importing';
import type { Replica } from '../sync/replica';

/** Tells a row's edits by the server's times for them, and by the updates that wait on this device. */
export async function readEditedFields(replica: Replica): Promise<RowHistory['editedFields']> {
  // Taken first, so that an update which is sent meanwhile is in one or the other.
  const updates = replica.view
    .getState()
    .unsent.flatMap(({ writes }) => writes)
    .flatMap((write) => (write.op === 'update' && write.table !== 'settings' ? write : []));
  const unsent = groupBy(updates, editsKey);
  const known = await replica.cache.knownEdits();
  return (table, id) => [
    ...(known.has(table, id) ? fieldsEditedIn(table, known.of(table, id)) : []),
    ...(unsent.get(editsKey({ table, id }))?.flatMap(({ set }) => Object.keys(set)) ?? []),
  ];
}
