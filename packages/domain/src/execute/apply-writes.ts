import { dequal } from 'dequal';
import { MERGED_FIELDS } from '../model/merged-fields';
import { isOwned } from '../model/owned';
import {
  fieldValue,
  perTable,
  type Photo,
  type Row,
  type Table,
  type Todo,
  type Tree,
  type TreeRecord,
} from '../model/rows';
import { Refusal } from '../wire/refusal';
import type { Condition, Create, Update, Write } from '../wire/writes';
import { addedOn, withDatedValues } from './dated-values';
import type { AppliedDelete, Draft } from './draft';
import { followRecordDay } from './follow-record-day';
import { mergeFields } from './merge-fields';
import { outOfGarden, withMoves } from './moves';
import { idsIn, REFERENCES, withoutTargets, type Reference } from './references';
import { isByAnotherAction, settleAction, settleEdit, settlePostponement } from './settle-action';
import { settleTimelines, withReplacedValue } from './settle-timeline';
import { TouchedEntries } from './touched-entries';

/** The references that each table's rows must have right. */
export const CHECKED_REFERENCES = perTable((table) =>
  REFERENCES.filter((reference) => reference.checked && reference.table === table),
);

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
function linked<Values extends object>(
  draft: Draft,
  table: Table,
  values: Values,
  path: string,
): Values | undefined {
  let result = values;
  for (const reference of CHECKED_REFERENCES[table]) {
    const gone = idsIn(values, reference).filter((id) => !draft.get(reference.target, id));
    if (gone.length === 0) continue;
    for (const id of gone) refuseUnknown(draft, reference.target, id, `${path}.${reference.field}`);
    if (reference.onDelete === 'cascade') return undefined;
    result = { ...result, [reference.field]: withoutTargets(values, reference, gone) };
  }
  return result;
}

function store(draft: Draft, table: Table, row: Row): void {
  if (table !== 'photos') return draft.put(table, row);
  const photo = row as Photo;
  draft.put(table, { ...photo, uploadState: draft.uploadState(photo) });
}

function applyCreate(draft: Draft, write: Create, path: string): void {
  const { table, row, asOf, onTimeline } = write;
  const existing = draft.get(table, row.id);
  if (existing) {
    if (isByAnotherAction(existing, row)) draft.put(table, { ...existing, completionId: null });
    return;
  }
  if (!isOwned(table) && draft.absence(table, row.id) === 'deleted') return;
  const values = linked(draft, table, row, `${path}.row`);
  if (!values) return;
  if (table === 'bonsai' && asOf) store(draft, table, addedOn(values as Tree, asOf));
  else if (table === 'records' && onTimeline)
    store(draft, table, withReplacedValue(draft, values as TreeRecord));
  else store(draft, table, values);
}

function applyUpdate(draft: Draft, write: Update, path: string): void {
  const { table, id, set, base, done, postponed, wasDueOn, wasOn } = write;
  if ((set.id ?? id) !== id) throw new Refusal(400, `${path}.set.id`, 'An id cannot be changed');
  const row = draft.get(table, id);
  if (!row) return refuseUnknown(draft, table, id, `${path}.id`);
  const values = linked(draft, table, set, `${path}.set`);
  if (!values) return;
  const [todo, todoValues] = [row as Todo, values as Partial<Todo>];
  if (done) return draft.put('todos', settleAction(todo, todoValues, done));
  if (postponed) return draft.put('todos', settlePostponement(todo, todoValues));
  if (wasDueOn) return draft.put('todos', settleEdit(todo, todoValues, wasDueOn));
  const updated = { ...row, ...mergeFields(row, values, base) } as Row;
  if (wasOn) followRecordDay(draft, updated as TreeRecord, [wasOn, (row as TreeRecord).date]);
  if (table !== 'bonsai') return store(draft, table, updated);
  const [tree, treeWrite] = [row as Tree, { ...write, set: values } as Update<'bonsai'>];
  const dated = withDatedValues(tree, updated as Tree, treeWrite, draft.now());
  store(draft, table, withMoves(tree, dated, treeWrite, draft.now()));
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
export function applyWrites(draft: Draft, writes: readonly Write[]): Draft {
  const touched = new TouchedEntries();
  writes.forEach((write, index) => {
    const path = `writes.${index}`;
    touched.note(draft, write);
    if (write.when && !holds(draft, write.when)) draft.skippedWrites++;
    else if (write.table === 'settings') {
      draft.settings = { ...draft.settings, ...mergeFields(draft.settings, write.set, write.base) };
    } else if (write.op === 'create') applyCreate(draft, write, path);
    else if (write.op === 'update') applyUpdate(draft, write, path);
    else applyDelete(draft, write);
  });
  for (const write of settleTimelines(draft, touched)) applyUpdate(draft, write, 'writes');
  return draft;
}
