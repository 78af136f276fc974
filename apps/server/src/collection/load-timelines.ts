import { targetId, type RowSet, type TreeRecord, type Write } from '@bonsai/domain';
import { sql } from 'kysely';
import { isAmong } from '../database/database';
import type { AccountTransaction } from './account-transaction';
import { rowsById, rowsWhere } from './find-rows';

/**
 * Loads what writes with `onTimeline` look at. A new entry needs its tree. Only an entry that is
 * changed or deleted needs the tree's other entries, so an ordinary save reads no history.
 */
export async function loadTimelines(
  transaction: AccountTransaction,
  writes: readonly Write[],
  into: RowSet,
): Promise<void> {
  const created = new Map<string, TreeRecord>();
  const [added, changed]: [TreeRecord[], TreeRecord[]] = [[], []];
  for (const write of writes) {
    if (write.table !== 'records') continue;
    if (write.op === 'create') created.set(write.row.id, write.row as TreeRecord);
    if (!write.onTimeline) continue;
    const entry = into.get('records', targetId(write)) ?? created.get(targetId(write));
    if (entry?.change) (write.op === 'create' ? added : changed).push(entry);
  }
  const treesOf = (entries: TreeRecord[]): string[] => [...new Set(entries.map((e) => e.bonsaiId))];
  const entries = [...added, ...changed];

  // A row that the batch only links to is held as its bare id.
  const unread = treesOf(entries).filter((id) => !into.get('bonsai', id)?.createdAt);
  for (const tree of await rowsById(transaction, 'bonsai', unread)) into.put('bonsai', tree);

  for (const table of ['gardens', 'substrates'] as const) {
    const isNamed = ({ change }: TreeRecord): boolean => `${change?.field}s` === table;
    if (!entries.some(isNamed)) continue;
    for (const row of await rowsWhere(transaction, table, sql`true`)) into.put(table, row);
  }
  if (changed.length === 0) return;
  const ofTrees = sql<boolean>`change is not null and ${isAmong(transaction, 'bonsaiId', treesOf(changed))}`;
  for (const entry of await rowsWhere(transaction, 'records', ofTrees)) into.put('records', entry);
}
