import { isDay, type Day } from '../model/day';

/** When it was taken, else when it was scanned, else when it was last edited. */
const DATE_TAGS = ['DateTimeOriginal', 'DateTimeDigitized', 'DateTime'];

/** EXIF holds the camera's own clock, "2019:04:07 23:30:00", so its day needs no time zone. */
export function exifDay(tags: Readonly<Record<string, unknown>>, today: Day): Day | null {
  const days = DATE_TAGS.map((name) => tags[name]).map((written) =>
    typeof written === 'string' ? written.slice(0, 10).replace(/[:/.]/g, '-') : '',
  );
  return days.find((day) => isDay(day) && day <= today) ?? null;
}
