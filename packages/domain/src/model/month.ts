import { addDays, dayFromParts, utcMidnight, yearOf, type Day } from './day';

/** A calendar month, `YYYY-MM`. Months compare as text. */
export type Month = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;

export function lastDayOf(month: Month): Day {
  // December has no next month to count back from in the year 9999.
  return month.endsWith('-12') ? `${month}-31` : addDays(addMonths(firstDayOf(month), 1), -1);
}

/** The same day of this month, or its last day if it is too short. */
export function sameDayIn(month: Month, day: Day): Day {
  const same = month + day.slice(7);
  return day.slice(8) > '28' && same > lastDayOf(month) ? lastDayOf(month) : same;
}

/** Months are numbered from January of the year 0, so that a span can run over New Year. */
export const monthNumberOf = (day: Day): number => yearOf(day) * 12 + Number(day.slice(5, 7)) - 1;

export const monthNumbered = (number: number): Month =>
  monthOf(dayFromParts(Math.floor(number / 12), (number % 12) + 1, 1));

export function addMonths(day: Day, count: number): Day {
  return sameDayIn(monthNumbered(monthNumberOf(day) + count), day);
}

/** The whole weeks that a month touches. `firstWeekday` is 0 for Sunday. */
export function weeksOf(month: Month, firstWeekday: number): Day[][] {
  const first = firstDayOf(month);
  const before = (new Date(utcMidnight(first)).getUTCDay() - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((before + Number(lastDayOf(month).slice(8))) / 7);
  return Array.from({ length: weekCount }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => addDays(first, week * 7 + weekday - before)),
  );
}
