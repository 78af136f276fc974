/** A calendar day, `YYYY-MM-DD`. Days compare as text and never pass through a time zone. */
export type Day = string;

export const FIRST_DAY: Day = '0001-01-01';
export const LAST_DAY: Day = '9999-12-31';

const DAY_MS = 86_400_000;

/**
 * UTC has no daylight saving, so each of its days is the same length. The day is built from its
 * parts, because engines differ in what text they parse: Hermes takes the months 00 and 13.
 */
export function utcMidnight(day: Day): number {
  return new Date(0).setUTCFullYear(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8)));
}

/** Spells the parts as a day. Whether that day exists is for `isDay` to say. */
export function dayFromParts(year: number, month: number, dayOfMonth: number): Day {
  const digits = (value: number, count: number): string => String(value).padStart(count, '0');
  return `${digits(year, 4)}-${digits(month, 2)}-${digits(dayOfMonth, 2)}`;
}

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DAY) return false;
  // A month or a day that does not exist rolls over into another month.
  return new Date(utcMidnight(text)).getUTCMonth() + 1 === Number(text.slice(5, 7));
}

const TIME_OF_DAY = /(\d\d):(\d\d):([\d.]+) ?(?:Z|([+-])(\d\d):?(\d\d)?)$/;

/** The milliseconds since 1970 of an ISO 8601 time with a zone, or NaN for any other text. */
export function instantOf(time: string): number {
  const [, hours, minutes, seconds, sign, zoneHours = 0, zoneMinutes = 0] =
    TIME_OF_DAY.exec(time) ?? [];
  const day = time.slice(0, 10);
  const zone = (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  const sinceMidnight = (Number(hours) * 60 + Number(minutes) - zone) * 60 + Number(seconds);
  return isDay(day) ? utcMidnight(day) + Math.round(sinceMidnight * 1000) : NaN;
}

export function addDays(day: Day, count: number): Day {
  return new Date(utcMidnight(day) + count * DAY_MS).toISOString().slice(0, 10);
}

/** Counts days forward, and stops at the last day that can be stored. */
export function daysAfter(day: Day, count: number): Day {
  return addDays(day, Math.min(count, daysBetween(day, LAST_DAY)));
}

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

export function daysBetween(from: Day, to: Day): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY_MS;
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}
