import { dayFromParts, daysAfter, isDay, LAST_DAY, laterDay, yearOf, type Day } from './day';
import { firstDayOf, monthNumbered, monthNumberOf } from './month';
import type { Todo } from './rows';

type Schedule = Pick<Todo, 'dueOn' | 'repeatDays' | 'repeatMonths' | 'repeatYearlyOn'>;

/** Two devices can leave a to-do with both kinds of repeat. Its days then count. */
export const repeatsYearly = (todo: Schedule): boolean =>
  todo.repeatDays === null && todo.repeatYearlyOn !== null;

function firstOfMonth(count: number): Day {
  const day = firstDayOf(monthNumbered(count));
  return isDay(day) ? day : LAST_DAY;
}

const isInSeason = (count: number, months: readonly number[]): boolean =>
  months.length === 0 || months.includes((count % 12) + 1);

/** The day itself if it is in one of the months, or else the first day that is. */
export function firstDayInSeason(day: Day, months: readonly number[]): Day {
  const own = monthNumberOf(day);
  let count = own;
  while (!isInSeason(count, months) && count < own + 12) count++;
  return count === own ? day : firstOfMonth(count);
}

/** In a year with no 29 February, that date falls on the 28th. */
function yearlyDateAfter(day: Day, monthAndDay: string): Day {
  const [month = 1, dayOfMonth = 1] = monthAndDay.split('-').map(Number);
  const candidates = [yearOf(day), yearOf(day) + 1].map((year) => {
    const date = dayFromParts(year, month, dayOfMonth);
    return isDay(date) ? date : dayFromParts(year, 2, 28);
  });
  return candidates.find((date) => isDay(date) && date > day) ?? LAST_DAY;
}

/** When a to-do is next due after its work was done on a day. Null if it does not repeat. */
export function nextDueOn(todo: Schedule, doneOn: Day): Day | null {
  const { dueOn, repeatDays, repeatMonths, repeatYearlyOn } = todo;
  if (repeatDays !== null) return firstDayInSeason(daysAfter(doneOn, repeatDays), repeatMonths);
  // Work that is done early counts for the date that it was due on.
  return repeatYearlyOn === null ? null : yearlyDateAfter(laterDay(dueOn, doneOn), repeatYearlyOn);
}

/**
 * The day that an open to-do is due, as seen today. One that was left undone when its months ended
 * is not overdue all winter, but due when they begin again. Nothing is stored for that.
 */
export function dueDayOf({ dueOn, repeatDays, repeatMonths }: Schedule, today: Day): Day {
  if (dueOn >= today || repeatDays === null || repeatMonths.length === 0) return dueOn;
  let count = monthNumberOf(today);
  if (!isInSeason(count, repeatMonths)) return firstDayInSeason(today, repeatMonths);
  while (count > monthNumberOf(dueOn) && isInSeason(count - 1, repeatMonths)) count--;
  return laterDay(dueOn, firstOfMonth(count));
}

export function isWireCheck({ type, checkDays }: Pick<Todo, 'type' | 'checkDays'>): boolean {
  return type === 'unwire' && checkDays !== null;
}
