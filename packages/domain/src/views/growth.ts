import type { Day } from '../model/day';
import type { TreeRecord } from '../model/rows';

export interface Measurement {
  date: Day;
  cm: number;
}

/**
 * A measure over the years, oldest first, from its entries newest first. The value before the first
 * entry counts from the day that the tree was added.
 */
export function growthOf(entries: readonly TreeRecord[], addedOn: Day): Measurement[] {
  const points = entries.map(({ date, change }) => ({ date, cm: Number(change?.to) })).reverse();
  const first = entries.at(-1);
  if (first && addedOn <= first.date)
    points.unshift({ date: addedOn, cm: Number(first.change?.from) });
  return points.filter(({ cm }) => cm > 0);
}
