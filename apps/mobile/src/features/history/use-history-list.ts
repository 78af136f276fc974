import {
  historyRows,
  isWithinRun,
  LAST_DAY,
  monthOf,
  passagesOf,
  workDoneIn,
  type DatedRow,
  type Day,
  type HistoryEntry,
  type Month,
  type Passage,
  type RunRow,
  type Tree,
} from '@bonsai/domain';
import { useEffect, useState } from 'react';
import { WITHOUT_ROUTINE } from '@/services/cache/month-lines';
import { useMonths } from '@/stores/months';
import type { WorkFilter } from './WorkFilterChips';

/** A page can fold into a few rows, which the list would never scroll to the end of. */
const ROWS_TO_FILL_SCREEN = 10;

interface Subject {
  trees: readonly Tree[];
  /** Keeps to the work that was done in this garden, and adds its arrivals and departures. */
  gardenId?: string | undefined;
  filter: WorkFilter;
  /** The list begins on this day. */
  until?: Day | undefined;
}

export interface History {
  /** Newest first. Absent while the first page is being read. */
  rows: DatedRow[] | undefined;
  /** They cover all of the month of `until`, and so do the passages. */
  entries: readonly HistoryEntry[];
  passages: readonly Passage[];
  problem: string | undefined;
  /** False while the rows are still those of an earlier choice. */
  isCurrent: boolean;
  loadMore: () => void;
  toggleRun: (run: RunRow) => void;
}

/** The history of a tree, a garden or the whole collection. */
export function useHistoryList({ trees, gardenId, filter, until = LAST_DAY }: Subject): History {
  const { kind, hidesWatering } = filter;
  const [unfolded, setUnfolded] = useState<readonly RunRow[]>([]);
  const firstMonth = monthOf(until);
  const allPassages = gardenId ? passagesOf(gardenId, trees) : [];
  const passages = !kind || kind === 'propertyChange' ? allPassages : [];
  const mayCount = (month: Month): boolean =>
    month !== firstMonth &&
    !allPassages.some(({ day }) => monthOf(day) === month) &&
    !unfolded.some((run) => monthOf(run.first) <= month && month <= monthOf(run.day));
  const { page, problem, isCurrent, loadMore } = useMonths(
    {
      treeIds: trees.map(({ id }) => id),
      kind,
      parts: hidesWatering ? WITHOUT_ROUTINE : undefined,
      lastMonth: firstMonth,
      scope: gardenId ? workDoneIn(gardenId, new Map(trees.map((t) => [t.id, t]))) : undefined,
      // With one kind chosen, everything would fold into a single row.
      mayCount: kind ? undefined : mayCount,
    },
    [kind, hidesWatering, firstMonth].join(),
    [...unfolded, ...allPassages].map(({ key }) => key).join(),
  );
  const rows =
    page && historyRows(page, { gardenId, passages, until, unfolded: kind ? undefined : unfolded });
  useEffect(() => {
    if (rows && rows.length < ROWS_TO_FILL_SCREEN) loadMore();
  });
  const toggleRun = (run: RunRow): void =>
    setUnfolded(
      run.unfolded ? unfolded.filter((each) => !isWithinRun(run, each)) : [...unfolded, run],
    );
  const entries = page?.entries ?? [];
  return { rows, entries, passages, problem, isCurrent, loadMore, toggleRun };
}
