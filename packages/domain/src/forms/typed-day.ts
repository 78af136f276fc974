import { addDays, dayFromParts, isDay, yearOf, type Day } from '../model/day';
import { LIMITS, RANGES } from '../model/limits';
import { monthNamed, WORD } from './calendar-words';
import { questionYear, yearEndingIn } from './typed-field';
import { readNumber, type Reading } from './typed-number';
import { plainText } from './typed-text';

const DAY_ORDERS = ['day-first', 'month-first', 'year-first'] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

const YEAR_LAST: readonly DayOrder[] = ['day-first', 'month-first'];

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

const inAnyOrder = (written?: WrittenDay): Meanings => ({
  'day-first': written,
  'month-first': written,
  'year-first': written,
});

/** What a text means in each order of its day, month and year. */
function meaningsOf(typed: string, today: Day): Meanings {
  if (typed.length > LIMITS.shortText) return inAnyOrder();
  const text = plainText(typed).replace(TIME, ' ').trim();
  // A spreadsheet stores a day as a count, which shows when its cell has lost its format.
  if (/^[2-5]\d{4}(\.\d+)?$/.test(text)) {
    return inAnyOrder({ day: addDays(SPREADSHEET_EPOCH, parseInt(text, 10)), precision: 'day' });
  }
  const words = (text.match(WORD) ?? []).map(monthNamed);
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3').match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  if (words.includes(undefined) || numbers.length > 3) return inAnyOrder();
  const isYearFirst = first.length === 4 || /[年년]/.test(text);

  // The last is the month, since a weekday such as the French "mar." can come before it.
  const month = words.filter(Boolean).pop()?.toString();
  if (month) {
    // "3-4 March 2020" is more than one day.
    if (third !== undefined) return inAnyOrder();
    if (isYearFirst) return inAnyOrder(writtenDayOf(today, first, month, second));
    // "March 14" has no year, and "Mar-14" could be either a day or a year.
    return inAnyOrder(second === undefined ? undefined : writtenDayOf(today, second, month, first));
  }
  if (isYearFirst) return inAnyOrder(writtenDayOf(today, first, second, third));
  if (third === undefined) {
    return inAnyOrder(second?.length === 4 ? writtenDayOf(today, second, first) : undefined);
  }
  // The 30 of "30/03/22" is a day, and not the year 1930.
  const mayBeYear = Number(first) > 31 || 2000 + Number(first) <= yearOf(today) + 1;
  return {
    'day-first': writtenDayOf(today, third, second, first),
    'month-first': writtenDayOf(today, third, first, second),
    'year-first':
      mayBeYear && third.length <= 2 ? writtenDayOf(today, first, second, third) : undefined,
  };
}

/** "24/04/31" is more likely a day that April lacks than one in 1931. */
const ENDS_A_MONTH = /^\d\d\D+\d\d?\D+(?:29|3\d)\b/;

/**
 * The orders in which a whole column can be read. A column that no order fits leaves all open. A slip
 * such as "32/05/21" reads only year first, so that order never rules the others out.
 */
export function dayOrdersOf(cells: readonly string[], today: Day): readonly DayOrder[] {
  const all = cells.map((cell) => ({ cell, meanings: meaningsOf(cell, today) }));
  const unread = (order: DayOrder, among: readonly DayOrder[]): string[] =>
    all.flatMap(({ cell, meanings }) =>
      !meanings[order] && among.some((each) => meanings[each]) ? cell : [],
    );
  const yearLast = YEAR_LAST.filter((order) => unread(order, YEAR_LAST).length === 0);
  if (yearLast.length === 0) return DAY_ORDERS;
  const mayBeYearFirst = unread('year-first', DAY_ORDERS).every((cell) =>
    ENDS_A_MONTH.test(plainText(cell)),
  );
  return mayBeYearFirst ? [...yearLast, 'year-first'] : yearLast;
}

export interface DayMeaning extends WrittenDay {
  order: DayOrder;
}

/** What a text means in those of the orders that can read it. */
export function dayMeanings(typed: string, today: Day, orders: readonly DayOrder[]): DayMeaning[] {
  const meanings = meaningsOf(typed, today);
  return orders.flatMap((order) => (meanings[order] ? { ...meanings[order], order } : []));
}

export const distinctDays = (meanings: readonly WrittenDay[]): Day[] => [
  ...new Set(meanings.map(({ day }) => day)),
];

/** Reads a day as people and spreadsheets write it. A time is left out, and moves no day. */
export function readWrittenDay(
  typed: string,
  label: string,
  today: Day,
  orders: readonly DayOrder[] = YEAR_LAST,
): Reading<WrittenDay> {
  const inOrder = dayMeanings(typed, today, orders);
  // "4/25/2020" can mean only one day in any column, but a short year is not sought at the other end.
  const mayEndInYear = /\p{Nd}{4}/u.test(typed) || orders.some((order) => order !== 'year-first');
  const meanings =
    inOrder.length === 0 && mayEndInYear ? dayMeanings(typed, today, YEAR_LAST) : inOrder;
  if (!meanings[0]) {
    return { problem: `${label} must be a calendar day with its year, such as ${today}` };
  }
  const [{ day, precision }, days] = [meanings[0], distinctDays(meanings)];
  const problem = otherCalendar(yearOf(day), label, today);
  if (problem) return problem;
  if (days.length === 1) return { value: { day, precision } };
  return { problem: `${label} could be ${days.join(' or ')}` };
}
