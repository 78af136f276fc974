import {
  isOwned,
  OWNED_TABLES,
  TABLES,
  treeIdsOf,
  type Draft,
  type OwnedRow,
  type Row,
  type SyncPage,
  type Table,
} from '@bonsai/domain';
import { dequal } from 'dequal';

const treeIdOf = (table: Table, row: Row): string =>
  isOwned(table) ? (row as OwnedRow).bonsaiId : row.id;

/**
 * What sync pages have brought since the outbox was last laid over the cache. Most of it is this
 * device's own changes coming back, for which no history has to be read again.
 */
export class Arrivals {
  /** Whether a row has come that no unsent change is about. */
  hasNews = false;
  private readonly treeIds = new Set<string>();
  /** The unsent rows, written or removed, that the cache now holds just as they are shown. */
  private readonly confirmed = new Set<Row>();

  note(page: SyncPage, unsent: Draft): void {
    if (page.settings && unsent.settings === unsent.source.settings) this.hasNews = true;
    for (const table of TABLES) {
      const written = unsent.written.of(table);
      const [rows, removed] = [page[table] as Row[], unsent.removed.of(table)];
      // This is the way of a first sync, whose rows are too many to compare for nothing.
      if (rows.length > 0 && isOwned(table) && written.size + removed.size === 0) {
        this.hasNews = true;
        for (const treeId of treeIdsOf(rows as OwnedRow[])) this.treeIds.add(treeId);
        continue;
      }
      for (const row of rows) {
        const shown = written.get(row.id);
        if (shown && dequal(shown, row)) this.confirmed.add(shown);
        else this.noteChange(table, row.id, treeIdOf(table, row), unsent);
      }
    }
    for (const gone of page.deleted) {
      const shown = unsent.removed.get(gone.table, gone.id);
      if (shown) this.confirmed.add(shown);
      else this.noteChange(gone.table, gone.id, 'date' in gone ? gone.bonsaiId : gone.id, unsent);
    }
    for (const { table, id, bonsaiId } of page.moved) {
      if (!unsent.touches(table, id)) this.noteChange(table, id, bonsaiId, unsent);
    }
  }

  /** The trees whose history is not the same under `after` as it was under `before`. */
  changedTrees(before: Draft, after: Draft): string[] {
    const treeIds = new Set(this.treeIds);
    for (const table of ['bonsai', ...OWNED_TABLES] as const) {
      for (const side of ['written', 'removed'] as const) {
        const [was, is] = [before[side].of(table), after[side].of(table)];
        for (const row of was.values()) {
          const isSame = after.touches(table, row.id)
            ? dequal(row, is.get(row.id))
            : this.confirmed.has(row);
          if (!isSame) treeIds.add(treeIdOf(table, row));
        }
        for (const row of is.values()) {
          if (!dequal(row, was.get(row.id))) treeIds.add(treeIdOf(table, row));
        }
      }
    }
    return [...treeIds];
  }

  private noteChange(table: Table, id: string, treeId: string, unsent: Draft): void {
    this.hasNews ||= !unsent.touches(table, id);
    if (table === 'bonsai' || isOwned(table)) this.treeIds.add(treeId);
  }
}
