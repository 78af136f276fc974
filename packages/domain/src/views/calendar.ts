import type { Day } from '../model/day';
import { monthOf, type Month } from '../model/month';
import type { Passage } from './garden-history';
import { isRoutineWatering, type HistoryEntry } from './history-entries';

/** What a day of the calendar can be marked with. */
export const DAY_MARKS = ['watering', 'work', 'due'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

export function dayMarks(
  month: Month,
  entries: readonly HistoryEntry[],
  passages: readonly Passage[],
  dueDays: readonly Day[],
): Map<Day, Set<DayMark>> {
  const marks = new Map<Day, Set<DayMark>>();
  const mark = (day: Day, what: DayMark): void => {
    if (monthOf(day) === month) marks.set(day, (marks.get(day) ?? new Set<DayMark>()).add(what));
  };
  for (const { record } of entries)
    mark(record.date, isRoutineWatering(record) ? 'watering' : 'work');
  for (const { day } of passages) mark(day, 'work');
  for (const day of dueDays) mark(day, 'due');
  return marks;
}
