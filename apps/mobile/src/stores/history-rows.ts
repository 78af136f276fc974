import type { OwnedTable, Row } from '@bonsai/domain';
import { useState } from 'react';
import type { LogQuery } from '@/services/cache/read-log';
import { readHistory, useHistory } from './history';

export interface HistoryRows<T extends OwnedTable> {
  /** Newest first. Absent while the first page is being read. */
  rows: Row<T>[] | undefined;
  problem: string | undefined;
  loadMore: () => void;
}

interface Options extends Pick<LogQuery, 'kind' | 'from' | 'until'> {
  pageSize?: number;
}

/** Rows of some trees' history, read as far as the list has been scrolled. */
export function useHistoryRows<T extends OwnedTable>(
  table: T,
  treeIds: readonly string[],
  { pageSize = Infinity, ...wanted }: Options = {},
): HistoryRows<T> {
  const [limit, setLimit] = useState(pageSize);
  const query = { table, treeIds, limit, ...wanted };
  const { value, problem } = useHistory(() => readHistory(query), treeIds, JSON.stringify(query));
  // Doubling keeps the whole cost of a long scroll in step with its length.
  const loadMore = (): void => {
    if (value?.hasMore) setLimit(Math.max(limit, 2 * value.rows.length));
  };
  return { rows: value?.rows, problem, loadMore };
}
