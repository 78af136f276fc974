import type { Day } from '@bonsai/domain';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The calendar day that an instant falls on, where the device is. */
export function localDay(date: Date): Day {
  const year = String(date.getFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** Noon, which no change of daylight saving skips. */
export function localNoon(day: Day): Date {
  return new Date(`${day}T12:00:00`);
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
