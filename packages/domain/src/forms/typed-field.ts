import * as v from 'valibot';
import { yearOf, type Day } from '../model/day';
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

export function checkedBy<Value>(field: Field<Value>, input: unknown): Reading<Value> {
  const result = v.safeParse(field, input);
  return result.success ? { value: result.output } : { problem: result.issues[0].message };
}

/** Reads a text by the rule that the server holds it to. */
export function readBy<Value>(field: Field<Value>, typed: string): Reading<Value> {
  return checkedBy(field, typed.trim());
}

export function trimmedField<Value>(field: Field<Value>): FormSchema<string, Value> {
  return typedField((typed) => readBy(field, typed));
}

/** No keeper's date is earlier, but a date field takes "26" as the year 26. */
const EARLIEST_LIKELY_YEAR = 1500;
const LIKELY_YEARS_AHEAD = 100;

/** The latest year, up to `latest`, that ends in these two digits. */
export const yearEndingIn = (digits: number, latest: number): number =>
  latest - ((latest - digits) % 100);

/** Asks about a year that is surely a slip, and names the year that two digits would have meant. */
export function questionYear(year: number, label: string, latest: number): Reading<never> {
  const meant = yearEndingIn(year, latest);
  const question = year < 100 ? `Did you mean ${meant}?` : 'Is a digit wrong or missing?';
  return { problem: `${label} is in the year ${year}. ${question}` };
}

function readLikelyDay(typed: string, label: string, latestYear: number): Reading<Day> {
  const reading = readBy(dayField(label), typed);
  if ('problem' in reading || yearOf(reading.value) >= EARLIEST_LIKELY_YEAR) return reading;
  return questionYear(yearOf(reading.value), label, latestYear);
}

export function readPastDay(typed: string, label: string, today: Day): Reading<Day> {
  const reading = readLikelyDay(typed, label, yearOf(today));
  if ('problem' in reading || reading.value <= today) return reading;
  return { problem: `${label} cannot be in the future` };
}

export function readDueDay(typed: string, label: string, today: Day): Reading<Day> {
  const reading = readLikelyDay(typed, label, yearOf(today) + LIKELY_YEARS_AHEAD / 2);
  if ('problem' in reading) return reading;
  const year = yearOf(reading.value);
  return year > yearOf(today) + LIKELY_YEARS_AHEAD ? questionYear(year, label, year) : reading;
}
