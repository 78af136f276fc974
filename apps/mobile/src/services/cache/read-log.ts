import {
  compareText,
  countOf,
  countsAs,
  dayInId,
  dayOf,
  FIRST_DAY,
  LAST_DAY,
  newestFirst,
  type Day,
  type Draft,
  type OwnedRow,
  type OwnedTable,
  type Row,
} from '@bonsai/domain';
import { kindOf, newestDay, type Chunk } from './chunks';
import type { TreeChunk, TreeLogs } from './tree-logs';

export interface LogQuery<T extends OwnedTable = OwnedTable> {
  table: T;
  treeIds: readonly string[];
  /** The key of a kind of work, or a to-do status. */
  kind?: string | undefined;
  from?: Day;
  until?: Day;
  /** Also the records that an Action made on those days, and that were since given another. */
  withRedated?: boolean;
  /** Stop at the end of the day that brings this many rows. */
  limit?: number;
}

export interface LogPage<T extends OwnedTable = OwnedTable> {
  /** Newest first. */
  rows: Row<T>[];
  hasMore: boolean;
}

/** The oldest day needed to reach the limit, counting only days that are known in full. */
function lastDayWithin(counts: Map<Day, number>, limit: number, unreadFrom: Day): Day | undefined {
  let total = 0;
  return [...counts.keys()]
    .sort((a, b) => compareText(b, a))
    .find((day) => day > unreadFrom && (total += counts.get(day) ?? 0) >= limit);
}

/** Reads chunks, newest first, until it has enough rows. `unsent` changes lie over what is stored. */
export async function readLog<T extends OwnedTable>(
  logs: TreeLogs,
  {
    table,
    treeIds,
    kind,
    from = FIRST_DAY,
    until = LAST_DAY,
    limit = Infinity,
    withRedated,
  }: LogQuery<T>,
  unsent?: Draft,
): Promise<LogPage<T>> {
  const rows: OwnedRow[] = [];
  const counts = new Map<Day, number>();
  const isInRange = (day: Day | undefined): boolean => !!day && day >= from && day <= until;
  const take = (row: OwnedRow): void => {
    const day = dayOf(table, row);
    if (!isInRange(day) && !(withRedated && isInRange(dayInId(row.id)))) return;
    if (kind !== undefined && !countsAs(kindOf(table, row), kind)) return;
    rows.push(row);
    counts.set(day, (counts.get(day) ?? 0) + 1);
  };

  const unread: (TreeChunk & { newest: Day })[] = [];
  for (const [treeId, list] of await logs.lists.read(
    treeIds,
    table === 'records' ? from : LAST_DAY,
  )) {
    let isPastRange = false;
    for (let at = list.length - 1; at >= 0 && (withRedated || !isPastRange); at--) {
      const chunk = list[at] as Chunk;
      if (chunk.table !== table) continue;
      const hasRedated = withRedated && chunk.redatedFrom?.some(isInRange);
      if (hasRedated || (!isPastRange && chunk.from <= until)) {
        const newest = newestDay(chunk, kind);
        if (hasRedated || newest >= from) unread.push({ treeId, chunk, newest });
      }
      // The chunks before this one end before it begins.
      isPastRange ||= chunk.from <= from;
    }
  }
  unread.sort((a, b) => compareText(b.newest, a.newest));

  const trees = new Set(treeIds);
  // Noted now, because a save may change the draft while chunks are being read.
  const written = [...(unsent?.written.of<OwnedTable>(table).values() ?? [])];
  const shadowed = new Set([
    ...written.map(({ id }) => id),
    ...(unsent?.removed.of(table).keys() ?? []),
  ]);
  for (const row of written) if (trees.has(row.bonsaiId)) take(row);

  let oldest: Day | undefined;
  for (let wave = limit === Infinity ? Infinity : treeIds.length; ; wave *= 2) {
    for (const stored of await logs.rowsOf(unread.splice(0, wave))) {
      for (const row of stored) if (shadowed.size === 0 || !shadowed.has(row.id)) take(row);
    }
    oldest = lastDayWithin(counts, limit, unread[0]?.newest ?? '');
    if (oldest !== undefined || unread.length === 0) break;
  }
  const page = rows.filter((row) => dayOf(table, row) >= (oldest ?? '')).sort(newestFirst(table));
  return { rows: page as Row<T>[], hasMore: unread.length > 0 || page.length < rows.length };
}

export async function countLog(
  logs: TreeLogs,
  table: OwnedTable,
  treeId: string,
  { written, removed, source }: Draft,
): Promise<number> {
  const chunks = (await logs.lists.read([treeId], LAST_DAY)).get(treeId) ?? [];
  const stored = chunks.reduce(
    (sum, each) => sum + (each.table === table ? countOf(each.tallies) : 0),
    0,
  );
  const own = (rows: Draft['written'], areStored: boolean): number =>
    [...rows.of(table).values()].filter(
      ({ id, bonsaiId }) => bonsaiId === treeId && !!source.get(table, id) === areStored,
    ).length;
  return stored + own(written, false) - own(removed, true);
}
