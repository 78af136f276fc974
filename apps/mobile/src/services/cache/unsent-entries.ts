import { groupBy, type Day, type Draft, type TreeRecord } from '@bonsai/domain';
import { indexedRecords, type IndexedTable } from './month-lines';
import { readLog } from './read-log';
import type { TreeLogs } from './tree-logs';

/** How unsent changes differ from the month index. */
export interface UnsentEntries {
  /** By day, the trees for which the index is out of date. */
  outdated: ReadonlyMap<Day, ReadonlySet<string>>;
  /** All that those trees have on those days, and the other unsent rows. */
  records: readonly TreeRecord[];
}

/** It reads a chunk only where a stored row is edited or deleted. */
export async function unsentEntries(
  logs: TreeLogs,
  table: IndexedTable,
  draft: Draft,
): Promise<UnsentEntries> {
  const written = [...draft.written.of(table).values()];
  const stored = [...written, ...draft.removed.of(table).values()].flatMap(
    ({ id }) => draft.source.get(table, id) ?? [],
  );
  const shadowed = indexedRecords(table, stored).filter((row) => draft.get('bonsai', row.bonsaiId));
  const outdated = new Map<Day, Set<string>>();
  const reread: (readonly TreeRecord[])[] = [];
  for (const [day, ofDay] of groupBy(shadowed, ({ date }) => date)) {
    const treeIds = new Set(ofDay.map(({ bonsaiId }) => bonsaiId));
    outdated.set(day, treeIds);
    const query = { table, treeIds: [...treeIds], from: day, until: day };
    reread.push(indexedRecords(table, (await readLog(logs, query, draft)).rows));
  }
  const added = indexedRecords(table, written).filter(
    ({ date, bonsaiId }) => !outdated.get(date)?.has(bonsaiId),
  );
  return { outdated, records: [...reread.flat(), ...added] };
}
