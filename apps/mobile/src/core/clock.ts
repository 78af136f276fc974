import { dayFromParts, instantOf, yearOf, type Day } from '@bonsai/domain';

/** The calendar day that an instant falls on, where the device is. */
export function localDay(date: Date): Day {
  return dayFromParts(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** The same for a stored time, such as a row's `createdAt`. */
export function localDayOfTime(time: string): Day {
  return localDay(new Date(instantOf(time)));
}

/** Noon, which no change of daylight saving skips. */
export function localNoon(day: Day): Date {
  const noon = new Date(2000, 0, 1, 12);
  noon.setFullYear(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8)));
  return noon;
}

export function currentDay(): Day {
  return localDay(new Date());
}

let lastTime = 0;

/** Never the same twice, since the time of entry orders one day's records and joins one save's. */
export function currentTime(): string {
  const now = Date.now();
  lastTime = Math.abs(now - lastTime) < 1000 ? Math.max(now, lastTime + 1) : now;
  return new Date(lastTime).toISOString();
}
