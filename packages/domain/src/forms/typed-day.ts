import { addDays, dayFromParts, isDay, yearOf, type Day } from '../model/day';
import { LIMITS, RANGES } from '../model/limits';
import { monthNamed, WORD } from './calendar-words';
import { questionYear, yearEndingIn } from './typed-field';
import { readNumber, type Reading } from './typed-number';
import { plainText } from './typed-text';

export type DayOrder = 'day-first' | 'month-first';

export interface WrittenDay {
  /** The first day of the month or the year, where no more was written. */
  day: Day;
  precision: 'day' | 'month' | 'year';
}

type Meanings = Record<DayOrder, WrittenDay | undefined>;

const BUDDHIST_ERA_OFFSET = 543;
const SPREADSHEET_EPOCH: Day = '1899-12-30';
const TIME =
  /(?:t|at |[上下]午|오[전후] )?\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.? ?m\b\.?|uhr)? ?(?:z|utc|gmt)?(?:[+-]\d\d:?(?:\d\d)?)?/;

/** The oldest bonsai are about a thousand years old, so an earlier year lacks a digit. */
const EARLIEST_GERMINATION = 500;

const isPersianOrHijri = (year: number): boolean => year >= 1300 && year < 1500;

function deviceKnowsPersianOrHijriYears(): boolean {
  return /^(?:ar|ckb|fa|ps|ur)\b/.test(new Intl.DateTimeFormat().resolvedOptions().locale);
}

/** Years are Gregorian everywhere, so a year of another calendar is told what to write. */
function otherCalendar(year: number, label: string, today: Day): Reading<never> | undefined {
  const problem = `${label} must be in the Western calendar`;
  if (isPersianOrHijri(year)) return { problem: `${problem}, not the Persian or Hijri one` };
  const fromThai = year - BUDDHIST_ERA_OFFSET;
  const isThai = fromThai >= 1800 && fromThai <= yearOf(today) + 1;
  return isThai ? { problem: `${problem}, where ${year} is ${fromThai}` } : undefined;
}

/** Reads a year that is not in the future. */
export function readYear(typed: string, label: string, today: Day): Reading<number> {
  const text = plainText(typed).replace(/ ?(?:[年년]|г\.?)$/, '');
  const year = Number(text);
  // A collected tree can date from the 1300s, so elsewhere such a year is taken as written.
  const isAncient = isPersianOrHijri(year) && !deviceKnowsPersianOrHijriYears();
  const reading =
    (isAncient ? undefined : otherCalendar(year, label, today)) ??
    readNumber(text, label, { ...RANGES.year, max: yearOf(today) });
  const isShortened = 'value' in reading && reading.value < EARLIEST_GERMINATION;
  return isShortened ? questionYear(reading.value, label, yearOf(today)) : reading;
}

function writtenDayOf(
  today: Day,
  year = '',
  month?: string,
  dayOfMonth?: string,
): WrittenDay | undefined {
  if (year.length !== 4 && year.length !== 2) return undefined;
  const fullYear = year.length === 4 ? Number(year) : yearEndingIn(Number(year), yearOf(today) + 1);
  const day = dayFromParts(fullYear, Number(month ?? 1), Number(dayOfMonth ?? 1));
  const precision = dayOfMonth ? 'day' : month ? 'month' : 'year';
  return isDay(day) ? { day, precision } : undefined;
}

const inEitherOrder = (written?: WrittenDay): Meanings => ({
  'day-first': written,
  'month-first': written,
});

/** What a text means if days come before months, and what it means if they come after. */
function meaningsOf(typed: string, today: Day): Meanings {
  if (typed.length > LIMITS.shortText) return inEitherOrder();
  const text = plainText(typed).replace(TIME, ' ').trim();
  // A spreadsheet stores a day as a count, which shows when its cell has lost its format.
  if (/^[2-5]\d{4}(\.\d+)?$/.test(text)) {
    return inEitherOrder({ day: addDays(SPREADSHEET_EPOCH, parseInt(text, 10)), precision: 'day' });
  }
  const words = (text.match(WORD) ?? []).map(monthNamed);
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3').match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  if (words.includes(undefined) || numbers.length > 3) return inEitherOrder();
  const isYearFirst = first.length === 4 || /[年년]/.test(text);

  // The last is the month, since a weekday such as the French "mar." can come before it.
  const month = words.filter(Boolean).pop()?.toString();
  if (month) {
    // "3-4 March 2020" is more than one day.
    if (third !== undefined) return inEitherOrder();
    if (isYearFirst) return inEitherOrder(writtenDayOf(today, first, month, second));
    // "March 14" has no year, and "Mar-14" could be either a day or a year.
    return inEitherOrder(
      second === undefined ? undefined : writtenDayOf(today, second, month, first),
    );
  }
  if (isYearFirst) return inEitherOrder(writtenDayOf(today, first, second, third));
  if (third === undefined) {
    return inEitherOrder(second?.length === 4 ? writtenDayOf(today, second, first) : undefined);
  }
  return {
    'day-first': writtenDayOf(today, third, second, first),
    'month-first': writtenDayOf(today, third, first, second),
  };
}

/**
 * The order that a whole column shows. It is "unknown" when some cell depends on the order and the
 * column shows neither or both, and "either" when no cell depends on it.
 */
export function dayOrderOf(cells: Iterable<string>, today: Day): DayOrder | 'either' | 'unknown' {
  const shown = new Set<DayOrder>();
  let dependsOnOrder = false;
  for (const cell of new Set(cells)) {
    const { 'day-first': dayFirst, 'month-first': monthFirst } = meaningsOf(cell, today);
    if (dayFirst && monthFirst) dependsOnOrder ||= dayFirst.day !== monthFirst.day;
    else if (dayFirst ?? monthFirst) shown.add(dayFirst ? 'day-first' : 'month-first');
  }
  const [order, other] = shown;
  if (order && !other) return order;
  return dependsOnOrder ? 'unknown' : 'either';
}

/** Reads a day as people and spreadsheets write it. A time is left out, and moves no day. */
export function readWrittenDay(
  typed: string,
  label: string,
  today: Day,
  order: DayOrder | 'either' | 'unknown' = 'unknown',
): Reading<WrittenDay> {
  const meanings = meaningsOf(typed, today);
  const { 'day-first': dayFirst, 'month-first': monthFirst } = meanings;
  const value = dayFirst ?? monthFirst;
  if (!value) return { problem: `${label} must be a calendar day with its year, such as ${today}` };
  const problem = otherCalendar(yearOf(value.day), label, today);
  if (problem) return problem;
  if (!dayFirst || !monthFirst || dayFirst.day === monthFirst.day) return { value };
  if (order === 'day-first') return { value: dayFirst };
  if (order === 'month-first') return { value: monthFirst };
  return { problem: `${label} could be ${dayFirst.day} or ${monthFirst.day}` };
}
