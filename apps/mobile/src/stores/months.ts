import { useState } from 'react';
import type { MonthsPage, MonthsQuery } from '@/services/cache/read-months';
import { readMonths, useHistory } from './history';

export interface Months {
  /** Absent while the first page is being read. */
  page: MonthsPage | undefined;
  problem: string | undefined;
  /** False while `page` is still the answer to an earlier query. */
  isCurrent: boolean;
  loadMore: () => void;
}

/** About a screenful of pieces of work. */
const FIRST_PAGE = 12;

/**
 * Months of history, read as far back as the list has been scrolled. A new `subject`, such as another
 * kind or month, begins with one page again. `variant` names whatever else the query's functions go by.
 */
export function useMonths(
  query: Omit<MonthsQuery, 'limit'>,
  subject: string,
  variant = '',
): Months {
  const [reach, setReach] = useState({ subject, limit: FIRST_PAGE });
  const limit = reach.subject === subject ? reach.limit : FIRST_PAGE;
  const { value, problem } = useHistory(
    async () => ({ subject, limit, page: await readMonths({ ...query, limit }) }),
    query.treeIds,
    [subject, variant, limit, query.treeIds].join(),
  );
  const isCurrent = value?.subject === subject;
  // Doubling keeps the whole cost of a long scroll in step with its length.
  const loadMore = (): void => {
    if (!isCurrent || value.limit !== limit || !value.page.readFrom) return;
    setReach({ subject, limit: 2 * value.page.size });
  };
  return { page: value?.page, problem, isCurrent, loadMore };
}
