import { isDay, type Day } from '../model/day';

/** EXIF holds the camera's own clock, "2019:04:07 23:30:00", so its day needs no time zone. */
export function exifDay(written: unknown, today: Day): Day | null {
  const day = typeof written === 'string' ? written.slice(0, 10).replaceAll(':', '-') : '';
  return isDay(day) && day <= today ? day : null;
}
