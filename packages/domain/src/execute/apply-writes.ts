import { dequal } from 'dequal';
import { MERGED_FIELDS } from '../model/merged-fields';
import { isOwned } from '../model/owned';
import { completionIdOf, fieldValue, type Row, type Table, type Tree } from '../model/rows';
import { Refusal } from '../wire/refusal';
import type { Condition, Create, Update, Write } from '../wire/writes';
import type { AppliedDelete, Draft } from './draft';
import { mergeFields } from './merge-fields';
import { outOfGarden } from './moves';
import {
  CHECKED_REFERENCES,
  REFERENCES,
  withoutGoneTargets,
  withoutTargets,
  type Reference,
} from './references';
import { settleTimelines } from './settle-timeline';
import { rulesOf } from './table-rules';
import { TouchedEntries } from './touched-entries';

/** Sees the result of each update, and may refuse the batch. A device shows its own without one. */
export type UpdateCheck = (stored: object, updated: object) => void;

function matches(row: object, name: string, wanted: unknown): boolean {
  const value = fieldValue(row, name);
  if (MERGED_FIELDS[name] !== 'map' || !value || !wanted) return dequal(value, wanted);
  return Object.entries(wanted).every(([key, each]) =>
    dequal(fieldValue(value, key) ?? null, each),
  );
}

function holds(draft: Draft, { table, id, equals }: Condition): boolean {
  const row = draft.get(table, id);
  if (!row) return false;
  return Object.entries(equals).every(([name, value]) => matches(row, name, value));
}

function refuseUnknown(draft: Draft, table: Table, id: string, field: string): void {
  if (draft.absence(table, id) !== 'never') return;
  throw new Refusal(400, field, `This account has no such row in ${table}`);
}

/** Clears links to deleted rows. Gives nothing when the row's own tree is deleted. */
function withoutDeletedTargets<Values extends object>(
  draft: Draft,
  table: Table,
  values: Values,
  path: string,
): Values | undefined {
  return withoutGoneTargets(values, CHECKED_REFERENCES[table], (id, { target, field }) => {
    if (draft.get(target, id)) return false;
    refuseUnknown(draft, target, id, `${path}.${field}`);
    return true;
  });
}

/** Whether a second Action is making a row that exists. Neither Undo may then remove the row. */
function isByAnotherAction(existing: Row, created: Row): boolean {
  const [first, second] = [completionIdOf(existing), completionIdOf(created)];
  return Boolean(first && second) && first !== second;
}

function applyCreate(draft: Draft, write: Create, path: string): void {
  const { table } = write;
  const existing = draft.get(table, write.row.id);
  if (existing) {
    if (isByAnotherAction(existing, write.row))
      draft.put(table, { ...existing, completionId: null });
    return;
  }
  if (!isOwned(table) && draft.absence(table, write.row.id) === 'deleted') return;
  const row = withoutDeletedTargets(draft, table, write.row, `${path}.row`);
  if (row) draft.put(table, rulesOf(table).create?.(row, write, draft) ?? row);
}

function applyUpdate(draft: Draft, write: Update, path: string, check: UpdateCheck): void {
  const { table, id } = write;
  if ((write.set.id ?? id) !== id)
    throw new Refusal(400, `${path}.set.id`, 'An id cannot be changed');
  const stored = draft.get(table, id);
  if (!stored) return refuseUnknown(draft, table, id, `${path}.id`);
  const set = withoutDeletedTargets(draft, table, write.set, `${path}.set`);
  if (!set) return;
  const updated = { ...stored, ...mergeFields(stored, set, write.base) } as Row;
  const settled = rulesOf(table).update?.(updated, stored, { ...write, set }, draft) ?? updated;
  check(stored, settled);
  draft.put(table, settled);
}

/** A row as it is once the row that it named in this reference has been deleted. */
export function withoutLink(row: Row, reference: Reference, gone: AppliedDelete, now: string): Row {
  if (reference.field === 'gardenId') return outOfGarden(row as Tree, now, gone.made);
  return { ...row, [reference.field]: withoutTargets(row, reference, [gone.id]) };
}

function applyDelete(draft: Draft, gone: AppliedDelete): void {
  const row = draft.get(gone.table, gone.id);
  if (!row) return;
  draft.delete(gone.table, row);
  draft.appliedDeletes.push(gone);
  for (const reference of REFERENCES) {
    if (reference.target !== gone.table) continue;
    const { table, onDelete } = reference;
    for (const referrer of draft.referrers(reference, gone.id)) {
      if (onDelete === 'cascade') applyDelete(draft, { table, id: referrer.id });
      else draft.put(table, withoutLink(referrer, reference, gone, draft.now()));
    }
  }
}

/**
 * The rules of `POST /batch`. The server, the app's view of its outbox and the in-memory API all
 * run this one function. It throws a `Refusal` part-way, so the caller then drops the draft.
 */
export function applyWrites(
  draft: Draft,
  writes: readonly Write[],
  check: UpdateCheck = () => undefined,
): Draft {
  const touched = new TouchedEntries();

  writes.forEach((write, index) => {
    const path = `writes.${index}`;
    touched.note(draft, write);
    if (write.when && !holds(draft, write.when)) draft.skippedWrites++;
    else if (write.table === 'settings') {
      const { settings } = draft;
      draft.settings = { ...settings, ...mergeFields(settings, write.set, write.base) };
      check(settings, draft.settings);
    } else if (write.op === 'create') applyCreate(draft, write, path);
    else if (write.op === 'update') applyUpdate(draft, write, path, check);
    else applyDelete(draft, write);
  });
  for (const write of settleTimelines(draft, touched)) applyUpdate(draft, write, 'writes', check);
  return draft;
}
