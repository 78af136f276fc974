import {
  daysBetween,
  dueDayOf,
  monthRuns,
  repeatsYearly,
  type Day,
  type Todo,
} from '@bonsai/domain';
import { shortMonthName } from '@/core/calendar-format';
import { count, relativeDay } from '@/core/format';

/** "due tomorrow", or "3 days overdue". */
export function dueText(todo: Todo, today: Day): string {
  const dueOn = dueDayOf(todo, today);
  if (dueOn >= today) return `due ${relativeDay(dueOn, today)}`;
  return `${count(daysBetween(dueOn, today), 'day')} overdue`;
}

/** "6 weeks", or "10 days". */
export function spanText(days: number): string {
  return days % 7 === 0 ? count(days / 7, 'week') : count(days, 'day');
}

/** The short name of a month from 1 to 12. */
export function monthName(month: number): string {
  return shortMonthName(`2000-${String(month).padStart(2, '0')}`);
}

/** "every year", or "every 14 days, Mar–Jun, Sep". */
export function repeatText(todo: Todo): string | undefined {
  const { repeatDays, repeatMonths } = todo;
  if (repeatDays === null) return repeatsYearly(todo) ? 'every year' : undefined;
  const seasons = monthRuns(repeatMonths).map((run) => [...new Set(run)].map(monthName).join('–'));
  return [`every ${repeatDays === 1 ? 'day' : count(repeatDays, 'day')}`, ...seasons].join(', ');
}
