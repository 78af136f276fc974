import {
  ALL_TREES,
  dayMarks,
  dueDayOf,
  monthOf,
  sameDayIn,
  todoGroups,
  withMonthHeadings,
  yearOf,
  type Day,
  type Month,
  type Todo,
  type Tree,
} from '@bonsai/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { Column } from '@/components/Layout';
import type { ListHandle } from '@/components/List';
import { Problem } from '@/components/Text';
import { useToday } from '@/core/use-today';
import { HistoryList } from '../history/HistoryList';
import { pickMonth } from '../history/pick-month';
import { useHistoryList } from '../history/use-history-list';
import type { WorkFilter } from '../history/WorkFilterChips';
import { TodoRow } from '../todos/TodoRow';
import { Calendar } from './Calendar';
import { ChosenDay } from './ChosenDay';

interface Props {
  trees: readonly Tree[];
  /** Whether the tree filter leaves any out. */
  narrowed: boolean;
  filter: WorkFilter;
  openTodos: readonly Todo[];
  day: Day;
  onDay: (day: Day) => void;
}

/** The calendar, the chosen day's rows, and below them the history before that day. */
export function JournalDays({ trees, narrowed, filter, openTodos, day, onDay }: Props): ReactNode {
  const today = useToday();
  const list = useRef<ListHandle>(null);
  const history = useHistoryList({ trees, gardenId: ALL_TREES, filter, until: day });
  const { rows = [], entries, passages, isCurrent } = history;
  const ofDay = rows.filter((row) => row.day === day);
  const due = openTodos.filter((todo) => dueDayOf(todo, today) === day);
  const dueRows = todoGroups(due).map((todos) => ({
    kind: 'drawn' as const,
    key: todos[0].id,
    element: <TodoRow todos={todos} today={today} withTrees />,
  }));
  const dueDays = openTodos.map((todo) => dueDayOf(todo, today));
  useEffect(() => {
    list.current?.scrollToTop();
  }, [day]);

  const jump = (shown: Month): void =>
    pickMonth(
      trees.map(({ id }) => id),
      {
        shown,
        years: [yearOf(today), ...dueDays.map(yearOf)],
        onPick: (month) => onDay(sameDayIn(month, day)),
      },
    );
  return (
    <HistoryList
      ref={list}
      rows={[...dueRows, ...ofDay, ...withMonthHeadings(rows.slice(ofDay.length))]}
      history={history}
      reach={narrowed ? 'some' : 'all'}
      onJump={jump}
      ListHeaderComponent={
        <>
          <Calendar
            chosen={day}
            today={today}
            marks={dayMarks(monthOf(day), entries, passages, dueDays)}
            onChoose={onDay}
            onJump={() => jump(monthOf(day))}
          />
          <ChosenDay
            day={day}
            today={today}
            trees={trees}
            isEmpty={isCurrent && ofDay.length + due.length === 0}
          />
          {history.problem !== undefined && (
            <Column padded>
              <Problem>{history.problem}</Problem>
            </Column>
          )}
        </>
      }
    />
  );
}
