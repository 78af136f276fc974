import { addDays, LAST_DAY, daysBetween, type Day } from './day';
import type { Todo } from './rows';

/** When a to-do is next due after its work was done on a day. Null if it does not repeat. */
export function nextDueOn({ repeatDays }: Todo, doneOn: Day): Day | null {
  if (repeatDays === null) return null;
  return addDays(doneOn, Math.min(repeatDays, daysBetween(doneOn, LAST_DAY)));
}
