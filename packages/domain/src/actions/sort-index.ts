import type { Row } from '../model/rows';
import type { Write } from '../wire/writes';
import { updateChanged } from './changed-values';

/** The index that puts a new row after these. */
export function nextSortIndex(ordered: readonly { sortIndex: number }[]): number {
  return (ordered.at(-1)?.sortIndex ?? -1) + 1;
}

/** Moves one row by some places, and numbers them all afresh, since two devices may have given two one index. */
export function shiftInOrder<T extends 'gardens' | 'properties' | 'kinds'>(
  table: T,
  ordered: readonly Row<T>[],
  id: string,
  step: number,
): Write[] {
  const order = [...ordered];
  const from = order.findIndex((row) => row.id === id);
  if (from < 0 || !order[from + step]) return [];
  order.splice(from + step, 0, ...order.splice(from, 1));
  return order.flatMap((row, sortIndex) =>
    updateChanged(table, row, { sortIndex } as Partial<Row<T>>),
  );
}
