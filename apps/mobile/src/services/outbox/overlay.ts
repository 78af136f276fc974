import {
  applyWrites,
  Draft,
  isOwned,
  placeOf,
  RowSet,
  treeIdsOf,
  type Changes,
  type OwnedRow,
  type OwnedTable,
  type Place,
  type Row,
  type Summary,
  type Table,
  type Tree,
  type TreeRecord,
  type Write,
} from '@bonsai/domain';
import type { Cache } from '../cache/cache';
import { findRows } from '../cache/find-rows';
import { summarise, treesAmong } from '../cache/summarise';

/** The records that a save `made`, unless it also changes or deletes some. */
export function onlyAddedRecords(save: Draft, made: Changes): TreeRecord[] | undefined {
  const touched = save.written.of('records').size + save.removed.of('records').size;
  return made.created.records.length === touched ? made.created.records : undefined;
}

/** What the unsent batches make of the cache. */
export class Overlay {
  readonly draft: Draft;
  /** For the trees whose history the unsent batches touch. */
  readonly summaries = new Map<string, Summary>();
  /** The stored rows of history that those batches name. */
  private readonly seen = new RowSet();
  private readonly laidOver: { current: Cache['current']; revision: string | null };
  isEmpty = true;

  constructor(
    private readonly cache: Cache,
    now: () => string,
  ) {
    const { seen } = this;
    const { rows } = cache.current;
    this.laidOver = { current: cache.current, revision: cache.state.revision };
    this.draft = new Draft({
      settings: cache.state.settings,
      get: (table, id) => rows.get(table, id) ?? seen.get(table, id),
      referrers: (reference, id) => [
        ...rows.referrers(reference, id),
        ...seen.referrers(reference, id),
      ],
      now,
      absence: () => 'unknown',
      uploadState: (photo) => photo.uploadState,
    });
  }

  /** Whether the cache has changed since this was laid over it. */
  get isBehind(): boolean {
    return this.isOverOldCache || this.cache.state.revision !== this.laidOver.revision;
  }

  /** Whether the cache has since been read afresh or emptied, so that any row may differ. */
  get isOverOldCache(): boolean {
    return this.cache.current !== this.laidOver.current;
  }

  /** Reads the stored rows that these writes change. It comes before `preview` and `add`. */
  async prepare(writes: readonly Write[]): Promise<void> {
    const changed: Place[] = [];
    const created: Place[] = [];
    const { partial } = this.cache.state;
    for (const write of writes) {
      if (write.table === 'settings' || !isOwned(write.table)) continue;
      const row = (write.op === 'create' ? write.row : write.seen) as OwnedRow | undefined;
      if (!row || this.draft.touches(write.table, row.id)) continue;
      if (this.draft.get(write.table, row.id) || !this.draft.get('bonsai', row.bonsaiId)) continue;
      if (write.op !== 'create') changed.push(placeOf(write.table, row));
      else if (partial || write.mayExist) created.push(placeOf(write.table, row));
    }
    for (const [table, row] of await findRows(this.cache, changed, 'anywhere')) {
      this.seen.put(table, row);
    }
    for (const [table, row] of await findRows(this.cache, created)) {
      this.seen.put(table, row);
      // A sync that broke off may have stored a batch's new rows without counting them yet.
      if (partial) this.draft.put(table, row);
    }
    await this.readTimelines(writes);
  }

  /** When an entry is changed or deleted, the executor looks at its tree's other entries. */
  private async readTimelines(writes: readonly Write[]): Promise<void> {
    const entries = writes.flatMap((write) =>
      write.table === 'records' && write.op !== 'create' && write.onTimeline
        ? (write.seen ?? [])
        : [],
    );
    const treeIds = treeIdsOf(entries as Row<'records'>[]).filter((id) =>
      this.draft.get('bonsai', id),
    );
    if (treeIds.length === 0) return;
    const { rows } = await this.cache.read({ table: 'records', treeIds, kind: 'propertyChange' });
    for (const row of rows) this.seen.put('records', row);
  }

  /** What these writes would change, with the overlay left as it is. */
  preview(writes: readonly Write[]): Draft {
    return applyWrites(new Draft(this.draft), writes);
  }

  add(writes: readonly Write[]): void {
    this.isEmpty = false;
    applyWrites(this.draft, writes);
  }

  /** The cache's rows of one table in memory, with the changes laid over them. */
  current<T extends Table>(table: T): Map<string, Row<T>> {
    const rows = new Map(this.cache.current.rows.of(table));
    for (const [id, row] of this.draft.written.of(table)) rows.set(id, row);
    for (const id of this.draft.removed.of(table).keys()) rows.delete(id);
    return rows;
  }

  /**
   * Brings up to date the summaries of the trees that `changes` touches. Records that a save
   * only `added` go on top of the counts, without counting the other unsent ones.
   */
  async summarise(changes: Draft, added?: TreeRecord[]): Promise<void> {
    const { cache, draft, summaries } = this;
    const stored = cache.current.summaries;
    const treeOf = (id: string): Tree | undefined => draft.get('bonsai', id);
    const owners = (table: OwnedTable): string[] =>
      [...changes.written.of(table).values(), ...changes.removed.of(table).values()].map(
        (row) => row.bonsaiId,
      );
    const newCovers = [...changes.written.of('bonsai').values()]
      .filter(({ id, coverPhotoId }) => {
        const cached = cache.current.rows.get('bonsai', id);
        const hasUnsentCover =
          summaries.has(id) && summaries.get(id)?.cover !== stored.get(id)?.cover;
        return hasUnsentCover || coverPhotoId !== (cached?.coverPhotoId ?? null);
      })
      .map(({ id }) => id);
    const updated = await summarise(
      {
        records: treesAmong(owners('records'), treeOf),
        covers: treesAmong([...owners('photos'), ...newCovers], treeOf),
      },
      {
        withLogs: (use) => cache.withLogs(use),
        stored,
        unsent: { draft, summaries, shadowed: this.seen.of('records').values(), added },
      },
    );
    for (const [treeId, summary] of updated) summaries.set(treeId, summary);
  }
}
