import {
  coverOf,
  DEFAULT_SETTINGS,
  EMPTY_SUMMARY,
  groupBy,
  REFERENCES,
  settingsWithDefaults,
  sumTallies,
  TABLES,
  type Draft,
  type OwnedTable,
  type Photo,
  type Place,
  type Settings,
  type SyncPage,
} from '@bonsai/domain';
import { Mutex } from 'async-mutex';
import type { JsonStore } from '../storage/json-store';
import { CacheDamaged, readIntact } from './damage';
import { readLog, type LogPage, type LogQuery } from './read-log';
import { Shelves } from './shelves';
import { TreeLogs } from './tree-logs';

export interface CacheState {
  /** New at each write, so that another browser tab can tell that its memory is behind. */
  revision: string | null;
  epoch: string | null;
  cursor: string | null;
  /** Where a sync of several pages goes on. */
  next: string | null;
  /** A sync is not stored to its end, so the cache may hold any part of what it brings. */
  partial: boolean;
  /** The outbox's batches whose result the cache holds. They go with the cursor, in one write. */
  holds: string[];
  fetched: number;
  total: number;
  settings: Settings;
  shelves: string[];
}

const STATE = 'state';

const UNSYNCED: CacheState = {
  revision: null,
  epoch: null,
  cursor: null,
  next: null,
  partial: false,
  holds: [],
  fetched: 0,
  total: 0,
  settings: DEFAULT_SETTINGS,
  shelves: [],
};

const OWNERSHIP = REFERENCES.filter((reference) => reference.onDelete === 'cascade');

const rowCount = (page: SyncPage): number =>
  TABLES.reduce((sum, table) => sum + page[table].length, page.deleted.length + page.moved.length);

/** The device's copy of what the server holds. Only sync pages change it. */
export class Cache {
  state = UNSYNCED;
  shelves: Shelves;
  /** Set when a read finds damage, for the next sync to repair. */
  damaged = false;
  private logs: TreeLogs;
  private readonly lock = new Mutex();

  constructor(
    private readonly store: JsonStore,
    private readonly newId: () => string,
  ) {
    this.shelves = Shelves.empty(store);
    this.logs = this.openLogs();
  }

  /** Reads the stored cache, unless memory already agrees with it. Tells whether it did. */
  refresh(): Promise<boolean> {
    return this.exclusively(async () => {
      const [state = UNSYNCED] = await readIntact<CacheState>(this.store, [STATE], () => true);
      // The rest of a partial sync may have been written since, with no new revision.
      if (state.revision === this.state.revision && !state.partial) return false;
      this.adopt(
        { ...state, settings: settingsWithDefaults(state.settings) },
        await Shelves.load(this.store, state.shelves),
      );
      return true;
    });
  }

  reset(): Promise<void> {
    return this.exclusively(() => this.wipe());
  }

  withLogs<Result>(use: (logs: TreeLogs) => Promise<Result>): Promise<Result> {
    return this.exclusively(() => use(this.logs));
  }

  read<T extends OwnedTable>(query: LogQuery<T>, unsent?: Draft): Promise<LogPage<T>> {
    return this.withLogs((logs) => {
      // A crash can leave half of a deleted tree's chunks, which is no damage.
      const treeIds = query.treeIds.filter((id) => (unsent ?? this.shelves.rows).get('bonsai', id));
      return readLog(logs, { ...query, treeIds }, unsent);
    });
  }

  /**
   * Rows first and the cursor last, so that a crash between them only repeats the page. `holds` comes
   * with the page that brings the cache up to date. Tells whether anything changed.
   */
  async storePage(page: SyncPage, holds?: string[]): Promise<boolean> {
    const { cursor, partial } = this.state;
    if (cursor === page.cursor && !partial && holds?.length === 0) return false;
    await this.exclusively(async () => {
      // A first sync lists no deletions, so nothing of an earlier attempt at one may stay.
      if (!this.state.epoch) await this.wipe();
      if (!this.state.partial) await this.storeState({ partial: true });
      await this.storeRows(page);
      await this.storeState({
        epoch: page.epoch,
        cursor: page.next ? this.state.cursor : page.cursor,
        next: page.next,
        partial: !holds,
        holds: holds ?? [],
        fetched: (this.state.next ? this.state.fetched : 0) + rowCount(page),
        total: page.total ?? this.state.total,
        settings: page.settings ?? this.state.settings,
        shelves: [...this.shelves.names],
      });
    });
    return true;
  }

  private exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(work).catch((error: unknown) => {
      this.damaged ||= error instanceof CacheDamaged;
      throw error;
    });
  }

  private openLogs(): TreeLogs {
    return new TreeLogs(this.store.within('trees'), (id) => !!this.shelves.rows.get('bonsai', id));
  }

  private adopt(state: CacheState, shelves: Shelves): void {
    this.state = state;
    this.shelves = shelves;
    this.logs = this.openLogs();
    // What looked like damage may have been another tab's sync.
    this.damaged = false;
  }

  private async wipe(): Promise<void> {
    await this.store.remove([STATE]);
    this.adopt(UNSYNCED, Shelves.empty(this.store));
    await this.store.clear();
  }

  private async storeRows(page: SyncPage): Promise<void> {
    const { shelves, logs } = this;
    const deletedTreeIds = page.deleted
      .filter(({ table }) => table === 'bonsai')
      .map(({ id }) => id);
    const left = [
      ...page.moved,
      ...page.deleted.filter((gone): gone is Place => 'date' in gone),
    ].filter(({ bonsaiId }) => !deletedTreeIds.includes(bonsaiId));
    const lists = await logs.apply(left, page);
    const covers = await this.coversAfter(page, left);

    // From here to the flush nothing waits, so a screen never sees half of a page.
    for (const table of TABLES) for (const row of page[table]) shelves.put(table, row);
    for (const { table, id } of page.deleted) shelves.delete(table, id);
    for (const treeId of new Set([...lists.keys(), ...covers.keys()])) {
      if (!shelves.rows.get('bonsai', treeId)) continue;
      const { records, cover } = shelves.summaries.get(treeId) ?? EMPTY_SUMMARY;
      const chunks = lists.get(treeId)?.filter(({ table }) => table === 'records');
      shelves.setSummary(treeId, {
        records: chunks ? sumTallies(chunks.map(({ tallies }) => tallies)) : records,
        cover: covers.has(treeId) ? (covers.get(treeId) ?? null) : cover,
      });
    }
    for (const treeId of deletedTreeIds) {
      shelves.setSummary(treeId, undefined);
      for (const reference of OWNERSHIP) {
        for (const row of shelves.rows.referrers(reference, treeId))
          shelves.delete(reference.table, row.id);
      }
    }
    await shelves.flush();
    await logs.drop(deletedTreeIds);
  }

  private async coversAfter(page: SyncPage, left: Place[]): Promise<Map<string, Photo | null>> {
    const arrived = new Map(page.bonsai.map((tree) => [tree.id, tree]));
    const photos = [...page.photos, ...left.filter(({ table }) => table === 'photos')];
    const treeIds = [...new Set([...arrived.keys(), ...photos.map(({ bonsaiId }) => bonsaiId)])];
    const { rows } = await readLog(this.logs, { table: 'photos', treeIds });
    const photosOf = groupBy(rows, (photo) => photo.bonsaiId);
    return new Map(
      treeIds.map((id) => {
        const tree = arrived.get(id) ?? this.shelves.rows.get('bonsai', id);
        return [id, coverOf(tree?.coverPhotoId ?? null, photosOf.get(id) ?? [])];
      }),
    );
  }

  private async storeState(changes: Partial<CacheState>): Promise<void> {
    const state = { ...this.state, ...changes, revision: this.newId() };
    await this.store.set([[STATE, state]]);
    this.state = state;
  }
}
