import { daysBetween, type Day } from '../model/day';
import { groupBy, type Some } from '../model/group-by';
import { dueDayOf } from '../model/next-due';
import { compareText } from '../model/row-order';
import type { Todo } from '../model/rows';
import { todoGroups } from './todo-groups';

export interface AgendaSection {
  period: 'overdue' | 'thisWeek' | 'later';
  groups: Some<Todo>[];
}

/** Open to-dos by when they are due. This week is today and the six days after it. */
export function todoAgenda(openTodos: Iterable<Todo>, today: Day): AgendaSection[] {
  const soonestFirst = todoGroups(openTodos).sort(([a], [b]) =>
    compareText(dueDayOf(a, today), dueDayOf(b, today)),
  );
  const periods = groupBy(soonestFirst, ([todo]): AgendaSection['period'] => {
    const ahead = daysBetween(today, dueDayOf(todo, today));
    if (ahead < 0) return 'overdue';
    return ahead < 7 ? 'thisWeek' : 'later';
  });
  return [...periods].map(([period, groups]) => ({ period, groups }) as AgendaSection);
}

/** The runs of months that follow each other, such as [[3, 6], [9, 10]]. A run can pass New Year. */
export function monthRuns(months: readonly number[]): [first: number, last: number][] {
  const after = (month: number): number => (month % 12) + 1;
  const firsts = months.filter((month) => !months.some((other) => after(other) === month));
  return [...new Set(firsts)]
    .sort((a, b) => a - b)
    .map((first) => {
      let last = first;
      while (months.includes(after(last))) last = after(last);
      return [first, last];
    });
}
