import * as v from 'valibot';
import { anyTextField, idField, listField, objectMessage, type Field } from '../model/fields';
import { LIMITS } from '../model/limits';
import { ROW_FIELDS, SETTINGS_FIELDS, TABLES, type Table } from '../model/rows';
import { parseOrRefuse } from './refusal';
import type { Batch } from './writes';

// A field that this release does not know is refused: dropping it would lose what a newer app saved.
function whole(fields: v.ObjectEntries): Field<object> {
  return v.strictObject(fields, objectMessage);
}

function some(fields: v.ObjectEntries, each = (field: Field<unknown>) => field): Field<object> {
  const optional = Object.entries(fields).map(([name, field]) => [
    name,
    v.exactOptional(each(field)),
  ]);
  return whole(Object.fromEntries(optional) as v.ObjectEntries);
}

function maybe<Value>(field: Field<Value>): Field<Value | undefined> {
  return v.optional(
    v.pipe(
      v.nullable(field),
      v.transform((value) => value ?? undefined),
    ),
  );
}

type TableVariant = v.ObjectSchema<{ table: v.GenericSchema<string> }, typeof objectMessage>;

function forTable(table: string, entries: v.ObjectEntries): TableVariant {
  return v.object({ table: v.literal(table), ...entries }, objectMessage);
}

function byTable(entries: (table: Table) => v.ObjectEntries): TableVariant[] {
  return TABLES.map((table) => forTable(table, entries(table)));
}

const NOT_A_TABLE = `The table must be one of ${TABLES.join(', ')}; settings can only be updated`;

const conditions = byTable((table) => ({
  id: idField,
  equals: some(ROW_FIELDS[table], () => v.unknown()),
}));
const when = maybe(v.variant('table', conditions, NOT_A_TABLE));

// A merged story can be past the limit, and is still the base of the next edit.
const base = maybe(v.object({ story: v.exactOptional(anyTextField('Story')) }, objectMessage));

const byOp = new Map<unknown, Field<unknown>>(
  Object.entries({
    create: byTable((table) => ({ op: v.any(), when, row: whole(ROW_FIELDS[table]) })),
    update: [
      ...byTable((table) => ({
        op: v.any(),
        when,
        id: idField,
        set: some(ROW_FIELDS[table]),
        base,
      })),
      forTable('settings', { op: v.any(), when, set: some(SETTINGS_FIELDS) }),
    ],
    delete: byTable(() => ({ op: v.any(), when, id: idField })),
  }).map(([op, variants]) => [op, v.variant('table', variants, NOT_A_TABLE)]),
);

const unknownOp = v.object(
  { op: v.never('The op must be create, update or delete') },
  objectMessage,
);
const write = v.lazy((input) => byOp.get((input as { op?: unknown } | null)?.op) ?? unknownOp);

const TOO_MANY_WRITES = `One batch holds at most ${LIMITS.batchWrites.toLocaleString('en')} writes`;

const batchSchema = v.object(
  {
    id: idField,
    writes: listField(write, LIMITS.batchWrites, TOO_MANY_WRITES),
    epoch: maybe(idField),
  },
  objectMessage,
);

export function parseBatch(input: unknown): Batch {
  return parseOrRefuse(batchSchema, input) as Batch;
}
