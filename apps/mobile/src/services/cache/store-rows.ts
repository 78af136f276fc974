import {
  OWNED_TABLES,
  ownerReference,
  TABLES,
  treeIdsOf,
  type OwnedTable,
  type Place,
  type Summaries,
  type SyncPage,
  type Tree,
} from '@bonsai/domain';
import type { CurrentRows } from './current-rows';
import type { MonthIndex } from './month-index';
import { summarise, treesAmong, type OutdatedTrees } from './summarise';
import type { TreeLogs } from './tree-logs';
import { dropFromIndex, updateIndex } from './update-index';

interface Filing {
  current: CurrentRows;
  logs: TreeLogs;
  /** Left out while the month index is yet to be made. */
  months: MonthIndex | undefined;
  /** Whether the cache may hold any part of a sync. */
  wasPartial: boolean;
}

export function summariseStored(
  outdated: OutdatedTrees,
  current: CurrentRows,
  logs: TreeLogs,
): Promise<Summaries> {
  return summarise(outdated, { withLogs: (read) => read(logs), stored: current.summaries });
}

function outdatedBy(page: SyncPage, left: Place[], { current, wasPartial }: Filing): OutdatedTrees {
  const arrived = new Map(page.bonsai.map((tree) => [tree.id, tree]));
  const cached = (id: string): Tree | undefined => current.rows.get('bonsai', id);
  const treesTouchedIn = (table: OwnedTable, differs: (a: Tree, b: Tree) => boolean): Tree[] => {
    const own = page.bonsai.filter((tree) => {
      // A tree's history may have been stored before the tree, or the tree before its summary.
      const before = wasPartial ? undefined : cached(tree.id);
      return !before || differs(before, tree);
    });
    const owners = [page[table], left.filter((place) => place.table === table)].flatMap(treeIdsOf);
    return treesAmong(
      [...own.map(({ id }) => id), ...owners],
      (id) => arrived.get(id) ?? cached(id),
    );
  };
  return {
    records: treesTouchedIn('records', () => false),
    covers: treesTouchedIn('photos', (a, b) => a.coverPhotoId !== b.coverPhotoId),
  };
}

/** Files the rows of a sync page. */
export async function storeRows(page: SyncPage, filing: Filing): Promise<void> {
  const { current, logs, months } = filing;
  const deletedTreeIds = page.deleted.filter(({ table }) => table === 'bonsai').map(({ id }) => id);
  const left = [
    ...page.moved,
    ...page.deleted.filter((gone): gone is Place => 'date' in gone),
  ].filter(({ bonsaiId }) => !deletedTreeIds.includes(bonsaiId));
  const changedDays = await logs.apply(left, page);
  if (months) {
    await updateIndex(months, changedDays);
    await dropFromIndex(months, deletedTreeIds);
  }
  const summaries = await summariseStored(outdatedBy(page, left, filing), current, logs);

  // From here to the flush nothing waits, so a screen never sees half of a page.
  for (const table of TABLES) current.putAll(table, page[table]);
  for (const { table, id } of page.deleted) current.delete(table, id);
  for (const [treeId, summary] of summaries) current.setSummary(treeId, summary);
  // The server does not list the rows of a deleted tree.
  for (const treeId of deletedTreeIds) {
    current.setSummary(treeId, undefined);
    for (const table of OWNED_TABLES) {
      for (const row of current.rows.referrers(ownerReference(table), treeId))
        current.delete(table, row.id);
    }
  }
  await current.flush();
  await logs.drop(deletedTreeIds);
}
