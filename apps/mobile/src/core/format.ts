import { daysBetween, utcMidnight, yearOf, type Day } from '@bonsai/domain';

// Years are typed in the Gregorian calendar, so they are shown in it in Thailand and Iran too. It is
// named in the locale, since not every Hermes on iOS follows the `calendar` option.
const [language] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-u-');
const GREGORIAN_LOCALE = `${language}-u-ca-gregory`;

/** Makes a format for days. It works in UTC, so that the device's time zone cannot shift them. */
export function dayFormat(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const format = new Intl.DateTimeFormat(GREGORIAN_LOCALE, { ...options, timeZone: 'UTC' });
  return (day) => format.format(utcMidnight(day));
}

const DAY = { day: 'numeric', month: 'short' } as const;
const dayThisYear = dayFormat(DAY);
const dayWithYear = dayFormat({ ...DAY, year: 'numeric' });
const grouped = new Intl.NumberFormat();
const ungrouped = new Intl.NumberFormat(undefined, {
  useGrouping: false,
  maximumFractionDigits: 8,
});

/** Without grouping, so that it can be typed back. */
export function formatNumber(value: number): string {
  return ungrouped.format(value);
}

export function formatDay(day: Day): string {
  return dayWithYear(day);
}

export function shortDay(day: Day, today: Day): string {
  return (yearOf(day) === yearOf(today) ? dayThisYear : dayWithYear)(day);
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "today", "yesterday", or the date. */
export function nearDay(day: Day, today: Day): string {
  return NEAR_DAYS[daysBetween(today, day)] ?? shortDay(day, today);
}

/** As `nearDay`, but counts the days within two weeks: "5 days ago", "in 3 days". */
export function relativeDay(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  if (Math.abs(ahead) < 2 || Math.abs(ahead) > 14) return nearDay(day, today);
  return ahead > 0 ? `in ${count(ahead, 'day')}` : `${count(-ahead, 'day')} ago`;
}

export function count(howMany: number, one: string, many = `${one}s`): string {
  return `${grouped.format(howMany)} ${howMany === 1 ? one : many}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Ash, Elm and Fir". Hermes has no `Intl.ListFormat`. */
export function nameList(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** "Ash, Elm and 9 more". */
export function firstNames(names: readonly string[], atMost: number): string {
  const more = names.length - atMost;
  return names.slice(0, atMost).join(', ') + (more > 0 ? ` and ${grouped.format(more)} more` : '');
}

/** "2 changes and 1 photo", from the counts of `change` and `photo`. Counts of zero are left out. */
export function countList(counts: Record<string, number>): string {
  const present = Object.entries(counts).filter(([, howMany]) => howMany > 0);
  return nameList(present.map(([one, howMany]) => count(howMany, one)));
}

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}
