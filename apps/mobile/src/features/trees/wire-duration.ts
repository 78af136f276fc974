import { daysBetween, type Day } from '@bonsai/domain';
import { count } from '@/core/format';

/** "since today", "5 days" or "6 weeks". */
export function wireDuration(since: Day, today: Day): string {
  const days = daysBetween(since, today);
  if (days < 1) return 'since today';
  return days < 14 ? count(days, 'day') : count(Math.floor(days / 7), 'week');
}
