import {
  addDays,
  derivedId,
  type Condition,
  type Create,
  type Delete,
  type Todo,
  type TreeRecord,
  type Update,
  type Write,
} from '@bonsai/domain';
import type { MigrationStep } from './step';

/*
 * In format 1 an Action's record depended on its to-do being open, and its id held no day. Two devices
 * that actioned one to-do on different days thus used one id. The server may know a queued batch
 * already, so the record keeps that id. Beside it goes a stand-in with an id for its day, which stays
 * only if the first id turns out to be another day's.
 */

const standInId = ({ id, date }: TreeRecord): string => derivedId('record', id, date);

const onRecord = (id: string, equals: Condition['equals']): Condition => ({
  table: 'records',
  id,
  equals,
});

function createAnyway(row: TreeRecord, completionId: string | null): Write[] {
  const record = { ...row, completionId };
  const standIn = { ...record, id: standInId(row) };
  const when = onRecord(row.id, { date: row.date });
  return [
    { op: 'create', table: 'records', row: record, mayExist: true },
    { op: 'create', table: 'records', row: standIn, mayExist: true },
    { op: 'delete', table: 'records', id: standIn.id, when },
  ];
}

/** If another device has made the next to-do already, it moves on to follow the later day. */
function createOrMoveOn(write: Create<'todos'>): Write[] {
  const { id, dueOn, repeatDays } = write.row;
  const done = { on: addDays(dueOn, -(repeatDays ?? 0)), wasDueOn: dueOn };
  const when: Condition = { table: 'todos', id, equals: { status: 'open', repeatDays } };
  return [write, { op: 'update', table: 'todos', id, set: {}, done, when }];
}

/** A later edit, delete or Undo goes to whichever of the two records is this device's. */
function aimAtOwnRecord(write: Update<'records'> | Delete<'records'>, seen: TreeRecord): Write[] {
  const { when } = write;
  const standIn = { ...seen, id: standInId(seen) };
  const aim = (row: TreeRecord, equals: Condition['equals']): Write => ({
    ...write,
    id: row.id,
    seen: row,
    when: onRecord(row.id, { ...when?.equals, ...equals }),
  });
  // An Undo, whose condition names the Action, also keeps the form that a sent Action needs.
  if (when?.table === 'todos') return [write, aim(seen, {}), aim(standIn, {})];
  return [
    aim(seen, { createdAt: seen.createdAt }),
    aim(seen, { date: seen.date }),
    aim(standIn, {}),
  ];
}

function completionOf(writes: readonly Write[]): string | null {
  const closing = writes.find(
    (write): write is Update<'todos'> =>
      write.op === 'update' && write.table === 'todos' && (write.set as Todo).status === 'done',
  );
  return closing?.set.completionId ?? null;
}

/** Only an Action's records had derived ids, which are UUIDs of version 5. */
const isFromAction = ({ id }: TreeRecord): boolean => id[14] === '5';

function rewrite(write: Write, completionId: string | null): Write[] {
  if (write.op === 'create' && write.table === 'todos' && completionId) {
    return createOrMoveOn(write as Create<'todos'>);
  }
  if (write.table !== 'records') return [write];
  const ofRecord = write as Create<'records'> | Update<'records'> | Delete<'records'>;
  const record = ofRecord.op === 'create' ? ofRecord.row : ofRecord.seen;
  if (!record || !isFromAction(record)) return [write];
  return ofRecord.op === 'create'
    ? createAnyway(record, completionId)
    : aimAtOwnRecord(ofRecord, record);
}

export const actionRecords: MigrationStep = {
  outboxEntry(batch) {
    const completionId = completionOf(batch.writes);
    return { ...batch, writes: batch.writes.flatMap((write) => rewrite(write, completionId)) };
  },
};
