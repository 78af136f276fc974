import { dayFromParts, yearOf, type Day } from '../model/day';
import type { Property } from '../model/properties';
import type { TreeRecord, Units } from '../model/rows';
import type { Point } from '../model/timeline';
import { fromCentimetres } from '../model/units';
import { kindOfWork, type Kinds } from '../model/work-kinds';

export interface Measurement {
  day: Day;
  /** In the units that the keeper reads. */
  value: number;
}

/**
 * What a chart draws of a timeline, oldest first. It ends on the present value's day, so a value that a
 * wrong clock dated in the future is left out.
 */
export function growthOf(
  property: Property,
  timeline: readonly Point[],
  presentDay: Day | undefined,
  units: Units,
): Measurement[] {
  return timeline
    .filter(({ text, day }) => text !== '' && day <= (presentDay ?? day))
    .map(({ day, text }) => ({ day, value: Number(text) }))
    .filter(({ value }) => Number.isFinite(value))
    .map(({ day, value }) => ({
      day,
      value: property.kind === 'length' ? fromCentimetres(value, units) : value,
    }));
}

const HARD = /\bhard\b/i;

/** Whether a pruning's extent, or the keeper's name for its kind, calls it hard. */
export function isHardPruning(pruning: TreeRecord, kinds: Kinds): boolean {
  return HARD.test(`${pruning.details.extent ?? ''} ${kindOfWork(pruning, kinds).name}`);
}

const YEAR_STEPS = [1, 2, 5, 10, 20, 50, 100, 500, 1000, 5000];

/** The New Year's Days within a span, thinned to round years so that there are at most `max`. */
export function yearTicks(from: Day, until: Day, max: number): Day[] {
  const first = yearOf(from) + Number(!from.endsWith('-01-01'));
  const years = Array.from({ length: Math.max(0, yearOf(until) - first + 1) }, (_, n) => first + n);
  const every = (step: number): number[] => years.filter((year) => year % step === 0);
  const step = YEAR_STEPS.find((each) => every(each).length <= max) ?? Infinity;
  return every(step).map((year) => dayFromParts(year, 1, 1));
}
