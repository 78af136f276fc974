/** A calendar day, `YYYY-MM-DD`. Days compare as text and never pass through a time zone. */
export type Day = string;

export const FIRST_DAY: Day = '0001-01-01';
export const LAST_DAY: Day = '9999-12-31';

const DAY_MS = 86_400_000;

// UTC has no daylight saving, so each of its days is the same length.
const utcMidnight = (day: Day): number => Date.parse(`${day}T00:00:00Z`);

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DAY) return false;
  // Engines roll 30 February over into March.
  return new Date(utcMidnight(text)).getUTCDate() === Number(text.slice(8));
}

export function addDays(day: Day, count: number): Day {
  return new Date(utcMidnight(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY_MS;
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}
