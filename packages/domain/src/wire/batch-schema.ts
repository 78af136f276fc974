import * as v from 'valibot';
import { hasDefault, WHOLE_ROW_OF } from '../model/defaults';
import {
  anyTextField,
  booleanField,
  cursorField,
  dayField,
  idField,
  listField,
  objectMessage,
  timeField,
  type Field,
} from '../model/fields';
import { LIMITS } from '../model/limits';
import { MERGED_FIELDS } from '../model/merged-fields';
import {
  fieldValue,
  perTable,
  ROW_FIELDS,
  SETTINGS_FIELDS,
  TABLES,
  type Table,
} from '../model/rows';
import { parseOrRefuse } from './refusal';
import { editTimesField, sentBackFields, TOO_MANY_MEMBERS } from './sent-back-fields';
import { sparingRepeats } from './sparing-repeats';
import type { WriteBatch } from './writes';

// A field that this release does not know is refused: dropping it would lose what a newer app saved.
function allOf(fields: v.ObjectEntries): Field<object> {
  const quicker = Object.entries(fields).map(([name, field]) => [name, sparingRepeats(field)]);
  return v.strictObject(Object.fromEntries(quicker) as v.ObjectEntries, objectMessage);
}

/** A field that is left out takes its default, which needs no checking. */
function wholeRow(table: Table, fields: v.ObjectEntries = ROW_FIELDS[table]): Field<object> {
  const given = Object.entries(fields).map(([name, field]) => [
    name,
    hasDefault(table, name) ? v.exactOptional(field) : field,
  ]);
  const row = allOf(Object.fromEntries(given) as v.ObjectEntries);
  return v.pipe(row, v.transform(WHOLE_ROW_OF[table]));
}

function someOf(fields: v.ObjectEntries, each = (field: Field<unknown>) => field): Field<object> {
  const optional = Object.entries(fields).map(([name, field]) => [
    name,
    v.exactOptional(each(field)),
  ]);
  return allOf(Object.fromEntries(optional) as v.ObjectEntries);
}

function omittable<Value>(field: Field<Value>): Field<Value | undefined> {
  return v.optional(
    v.pipe(
      v.nullable(field),
      v.transform((value) => value ?? undefined),
    ),
  );
}

type Choices = Record<string, Field<unknown>>;

/** Picks the schema by one field. `v.variant` would try each in turn, and word an issue for each miss. */
function chosenBy(key: string, choices: Choices, message: string): Field<unknown> {
  const schemas = new Map<unknown, Field<unknown>>(Object.entries(choices));
  const unknown = v.object({ [key]: v.never(message) }, objectMessage);
  return v.lazy((input) => schemas.get(input && fieldValue(input, key)) ?? unknown);
}

const NOT_A_TABLE = `The table must be one of ${TABLES.join(', ')}; settings can only be updated`;

function byTable(
  entries: (table: Table) => v.ObjectEntries,
  more: Record<string, v.ObjectEntries> = {},
): Field<unknown> {
  const choices = Object.entries({ ...perTable(entries), ...more }).map(([table, fields]) => [
    table,
    v.object({ table: v.any(), ...fields }, objectMessage),
  ]);
  return chosenBy('table', Object.fromEntries(choices) as Choices, NOT_A_TABLE);
}

const when = omittable(
  byTable((table) => ({ id: idField, equals: someOf(ROW_FIELDS[table], () => v.unknown()) })),
);

// A merged value can be past its field's limit, and is still the base of the next edit.
const BASE_SHAPES = {
  lines: anyTextField('Story'),
  list: listField(v.unknown(), LIMITS.mergedMembers, TOO_MANY_MEMBERS),
  map: v.pipe(
    v.record(v.string(), v.unknown(), 'This must be an object'),
    v.maxEntries(LIMITS.mergedMembers, TOO_MANY_MEMBERS),
  ),
};
const baseFields = Object.entries(MERGED_FIELDS).flatMap(([name, shape]) =>
  shape ? [[name, v.exactOptional(BASE_SHAPES[shape])] as const] : [],
);
const base = omittable(v.object(Object.fromEntries(baseFields), objectMessage));

const asOf = omittable(dayField('Day'));
const flag = omittable(booleanField);
const [onTimeline, postponed] = [flag, flag];
const wasDueOn = omittable(dayField('Due date'));
const wasOn = omittable(dayField('Date'));
const done = omittable(
  v.object({ on: dayField('Day done'), wasDueOn: dayField('Due date') }, objectMessage),
);
const made = omittable(v.object({ day: dayField('Day'), savedAt: timeField }, objectMessage));

const op = v.any();
const create = byTable((table) => ({ op, when, asOf, onTimeline, row: wholeRow(table) }));
const sentBack = byTable((table) => ({
  op,
  row: wholeRow(table, sentBackFields(table)),
  editTimes: editTimesField,
}));
const write = chosenBy(
  'op',
  {
    create: v.lazy((input) => (fieldValue(input as object, 'editTimes') ? sentBack : create)),
    update: byTable(
      (table) => ({
        op,
        when,
        asOf,
        onTimeline,
        id: idField,
        set: someOf(ROW_FIELDS[table]),
        base,
        ...(table === 'todos' && { done, postponed, wasDueOn }),
        ...(table === 'records' && { wasOn }),
      }),
      {
        settings: {
          op,
          when,
          set: someOf(SETTINGS_FIELDS),
          base,
          editTimes: omittable(editTimesField),
        },
      },
    ),
    delete: byTable((table) => ({
      op,
      when,
      onTimeline,
      id: idField,
      ...(table === 'gardens' && { made }),
    })),
  },
  'The op must be create, update or delete',
);

const TOO_MANY_WRITES = `One batch holds at most ${LIMITS.batchWrites.toLocaleString('en')} writes`;

export const batchSchema = v.object(
  {
    id: idField,
    writes: listField(write, LIMITS.batchWrites, TOO_MANY_WRITES),
    epoch: omittable(idField),
    seen: omittable(cursorField),
  },
  objectMessage,
);

export function parseBatch(input: unknown): WriteBatch {
  return parseOrRefuse(batchSchema, input) as WriteBatch;
}
