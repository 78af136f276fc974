import * as v from 'valibot';
import { instantOf, isDay, type Day } from './day';
import { inRange, LIMITS, rangeMessage, type Range } from './limits';

export type Field<Value> = v.GenericSchema<unknown, Value>;

// With the `u` flag, this range matches only the halves that have no partner.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export function storable(text: string): string {
  return text.replace(UNSTORABLE, '');
}

export function fitsLength(text: string, max: number): boolean {
  return text.length <= max || (text.length <= 2 * max && [...text].length <= max);
}

export function anyTextField(label: string): Field<string> {
  return v.pipe(v.string(`${label} must be text`), v.transform(storable));
}

function atMost(label: string, max: number): v.CheckAction<string, string> {
  const message = `${label} can be at most ${max.toLocaleString('en')} characters`;
  return v.check((text) => fitsLength(text, max), message);
}

export function textField(label: string, max: number = LIMITS.shortText): Field<string> {
  return v.pipe(anyTextField(label), atMost(label, max));
}

export function nameField(label: string, max: number = LIMITS.shortText): Field<string> {
  const required = `${label} is required`;
  return v.pipe(anyTextField(label), v.trim(), v.nonEmpty(required), atMost(label, max));
}

export function numberField(label: string, range: Range, unit?: string): Field<number> {
  return v.pipe(
    v.number(`${label} must be a number`),
    v.check((value) => inRange(value, range), rangeMessage(label, range, unit)),
  );
}

export function dayField(label: string): Field<Day> {
  const message = `${label} must be a calendar day in the years 1 to 9999`;
  return v.pipe(v.string(message), v.check(isDay, message));
}

export function choiceField<const Options extends readonly string[]>(
  label: string,
  options: Options,
): Field<Options[number]> {
  return v.picklist(options, `${label} must be one of ${options.join(', ')}`);
}

/** Counts before it reads the items, so that an overlong list is refused at once. */
export function listField<Item>(item: Field<Item>, max: number, message: string): Field<Item[]> {
  const countable = v.custom<unknown[]>(Array.isArray, 'This must be a list');
  return v.pipe(countable, v.maxLength(max, message), v.array(item));
}

/** A list that is empty when it is left out. */
export function optionalList<Item>(item: Field<Item>, max: number, message: string): Field<Item[]> {
  return v.nullish(listField(item, max, message), () => []);
}

/** An object of at most `max` keys, which is empty when it is left out. */
export function mapField<Value>(
  key: Field<string>,
  value: Field<Value>,
  max: number,
): Field<Record<string, Value>> {
  const message = `This must be an object of at most ${max} keys`;
  const countable = v.custom<Record<string, unknown>>(
    (input) =>
      typeof input === 'object' && !Array.isArray(input) && Object.keys(input ?? {}).length <= max,
    message,
  );
  return v.nullish(v.pipe(countable, v.record(key as v.GenericSchema<string>, value)), () => ({}));
}

export const booleanField: Field<boolean> = v.boolean('This must be true or false');

export const orderField = v.pipe(
  v.number('Order must be a number'),
  v.finite('Order must be finite'),
);

export function orNull<Value>(field: Field<Value>): Field<Value | null> {
  return v.optional(v.nullable(field), null);
}

export function orEmpty(field: Field<string>): Field<string> {
  return v.nullish(field, '');
}

export function objectMessage(issue: v.BaseIssue<unknown>): string {
  if (issue.expected === 'never') return 'This field is not known';
  return issue.expected === 'Object' ? 'This must be an object' : 'This field is required';
}

const NOT_AN_ID = 'This must be a UUID';
export const idField: Field<string> = v.pipe(v.string(NOT_AN_ID), v.uuid(NOT_AN_ID));

const NOT_A_TIME = 'This must be an ISO 8601 time, such as 2027-01-06T09:30:00.000Z';
export const timeField: Field<string> = v.pipe(v.string(NOT_A_TIME), v.isoTimestamp(NOT_A_TIME));

/** A time that names a real instant, unlike 31 February. */
export const cursorField: Field<string> = v.pipe(
  timeField,
  v.check((time) => Number.isFinite(instantOf(time)), 'This must be the cursor of a sync'),
);
