import { daysBetween, type Day, type Todo } from '@bonsai/domain';
import { count, relativeDay } from '@/core/format';

/** "due tomorrow", or "3 days overdue". */
export function dueText({ dueOn }: Todo, today: Day): string {
  if (dueOn >= today) return `due ${relativeDay(dueOn, today)}`;
  return `${count(daysBetween(dueOn, today), 'day')} overdue`;
}
