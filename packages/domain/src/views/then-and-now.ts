import { daysBetween, type Day } from '../model/day';
import type { Property } from '../model/properties';
import type { Photo } from '../model/rows';
import type { Point } from '../model/timeline';

export interface PropertyTimeline {
  property: Property;
  points: readonly Point[];
}

/** The first and the latest day up to today on which anything about the tree is known. */
export function knownSpan(
  timelines: readonly PropertyTimeline[],
  photos: readonly Photo[],
  today: Day,
): [first: Day, latest: Day] {
  const days = [
    ...timelines.flatMap(({ points }) => points.map(({ day }) => day)),
    ...photos.map(({ takenOn }) => takenOn),
  ]
    .filter((day) => day <= today)
    .sort();
  return [days[0] ?? today, days.at(-1) ?? today];
}

/** The value at the end of a day, as `loggedText` words it. It is empty before the first one known. */
function valueOn(points: readonly Point[], day: Day): string {
  return points.filter((point) => point.day <= day).at(-1)?.text ?? '';
}

export interface Comparison {
  property: Property;
  was: string;
  is: string;
  hasChanged: boolean;
}

/** Each property that is known on either day, with those that have changed first. */
export function compareDays(
  timelines: readonly PropertyTimeline[],
  then: Day,
  now: Day,
): Comparison[] {
  return timelines
    .map(({ property, points }) => {
      const [was, is] = [valueOn(points, then), valueOn(points, now)];
      return { property, was, is, hasChanged: was !== '' && was !== is };
    })
    .filter(({ was, is }) => was !== '' || is !== '')
    .sort((a, b) => Number(b.hasChanged) - Number(a.hasChanged));
}

/** `photos` are newest first. Of equally near ones, "then" takes the oldest and "now" the newest. */
export function nearestPhoto(
  photos: readonly Photo[],
  day: Day,
  prefer: 'oldest' | 'newest',
): Photo | undefined {
  const distance = ({ takenOn }: Photo): number => Math.abs(daysBetween(takenOn, day));
  const ordered = prefer === 'newest' ? [...photos] : [...photos].reverse();
  return ordered.sort((a, b) => distance(a) - distance(b))[0];
}
