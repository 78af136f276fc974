import { firstDayOf, type Day, type Month } from '@bonsai/domain';
import { dayFormat } from './format';

/** A format takes long to make, so start-up leaves each until it is needed. */
function lazyFormat(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  let format: ((day: Day) => string) | undefined;
  return (day) => (format ??= dayFormat(options))(day);
}

const monthAndYear = lazyFormat({ month: 'long', year: 'numeric' });
const shortMonth = lazyFormat({ month: 'short' });

export const formatMonth = (month: Month): string => monthAndYear(firstDayOf(month));
export const shortMonthName = (month: Month): string => shortMonth(firstDayOf(month));
export const weekdayLetter = lazyFormat({ weekday: 'narrow' });
export const dayWithWeekday = lazyFormat({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
