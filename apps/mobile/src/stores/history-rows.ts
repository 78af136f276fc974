import { workDoneIn, type OwnedTable, type Row } from '@bonsai/domain';
import { useCallback, useState } from 'react';
import { currentCollection } from './collection';
import { readHistory, useHistory } from './history';

export interface HistoryRows<T extends OwnedTable> {
  /** Newest first. Absent while the first page is being read. */
  rows: Row<T>[] | undefined;
  problem: string | undefined;
  hasMore: boolean;
  loadMore: () => void;
}

interface Options {
  kind?: string | undefined;
  /** Keeps only the records of work that was done in this garden. */
  gardenId?: string;
  pageSize?: number;
}

/** Rows of some trees' history, read as far as the list has been scrolled. */
export function useHistoryRows<T extends OwnedTable>(
  table: T,
  treeIds: readonly string[],
  { kind, gardenId, pageSize = Infinity }: Options = {},
): HistoryRows<T> {
  const [limit, setLimit] = useState(pageSize);
  const ids = treeIds.join();
  const { value, problem } = useHistory(
    useCallback(() => {
      const scope = gardenId ? workDoneIn(gardenId, currentCollection().trees) : undefined;
      return readHistory({ table, treeIds: ids ? ids.split(',') : [], kind, scope, limit });
    }, [table, ids, kind, gardenId, limit]),
    treeIds,
  );
  // Doubling keeps the whole cost of a long scroll in step with its length.
  const loadMore = (): void => {
    if (value?.hasMore) setLimit(Math.max(limit, 2 * value.rows.length));
  };
  return { rows: value?.rows, problem, hasMore: value?.hasMore ?? false, loadMore };
}
