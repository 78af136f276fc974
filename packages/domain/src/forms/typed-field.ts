import * as v from 'valibot';
import type { Day } from '../model/day';
import { dayField, type Field } from '../model/fields';
import type { Reading } from './typed-number';

/** A form's schema: the texts of its fields in, clean values out. */
export type FormSchema<Texts, Values> = v.GenericSchema<Texts, Values>;

export function typedField<Value>(
  read: (typed: string) => Reading<Value>,
): FormSchema<string, Value> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const reading = read(dataset.value);
      if ('value' in reading) return reading.value;
      addIssue({ message: reading.problem });
      return NEVER;
    }),
  );
}

/** Reads a text by the rule that the server holds it to. */
export function readBy<Value>(field: Field<Value>, typed: string): Reading<Value> {
  const result = v.safeParse(field, typed.trim());
  return result.success ? { value: result.output } : { problem: result.issues[0].message };
}

export function trimmedField<Value>(field: Field<Value>): FormSchema<string, Value> {
  return typedField((typed) => readBy(field, typed));
}

export function readPastDay(typed: string, label: string, today: Day): Reading<Day> {
  const reading = readBy(dayField(label), typed);
  if ('problem' in reading || reading.value <= today) return reading;
  return { problem: `${label} cannot be in the future` };
}
