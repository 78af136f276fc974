import {
  coverOf,
  DEFAULT_SETTINGS,
  EMPTY_SUMMARY,
  groupBy,
  REFERENCES,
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
import { CacheDamaged } from './damage';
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
  private logs: TreeLogs;
  private readonly lock = new Mutex();

  constructor(
    private readonly store: JsonStore,
    private readonly newId: () => string,
  ) {
    this.shelves = Shelves.empty(store);
    this.logs = new TreeLogs(store.within('trees'));
  }

  /** Reads the stored cache, unless memory already agrees with it. Tells whether it did. */
  refresh(): Promise<boolean> {
    return this.lock.runExclusive(async () => {
      const [stored = UNSYNCED] = await this.store.get([STATE]);
      const state = stored as Partial<CacheState> | null;
      if (!Array.isArray(state?.shelves) || !state.settings) throw new CacheDamaged();
      if (state.revision === this.state.revision) return false;
      this.adopt(state as CacheState, await Shelves.load(this.store, state.shelves));
      return true;
    });
  }

  reset(): Promise<void> {
    return this.lock.runExclusive(() => this.wipe());
  }

  withLogs<Result>(use: (logs: TreeLogs) => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(() => use(this.logs));
  }

  read<T extends OwnedTable>(query: LogQuery<T>, unsent?: Draft): Promise<LogPage<T>> {
    const treeIds = query.treeIds.filter((id) => !unsent || unsent.get('bonsai', id));
    return this.withLogs((logs) => readLog(logs, { ...query, treeIds }, unsent));
  }

  /** Rows first and the cursor last, so that a crash between them only repeats the page. */
  async storePage(page: SyncPage): Promise<boolean> {
    const { cursor, next } = this.state;
    if (cursor === page.cursor && !next && !page.next && rowCount(page) === 0) return false;
    await this.lock.runExclusive(async () => {
      // A first sync lists no deletions, so nothing of an earlier attempt at one may stay.
      if (!this.state.epoch) await this.wipe();
      try {
        await this.storeRows(page);
        await this.storeState(page);
      } catch (error) {
        this.state = { ...this.state, revision: 'behind' };
        throw error;
      }
    });
    return true;
  }

  private adopt(state: CacheState, shelves: Shelves): void {
    this.state = state;
    this.shelves = shelves;
    this.logs = new TreeLogs(this.store.within('trees'));
  }

  private async wipe(): Promise<void> {
    await this.store.remove([STATE]);
    this.adopt(UNSYNCED, Shelves.empty(this.store));
    await this.store.clear();
  }

  private async storeRows(page: SyncPage): Promise<void> {
    const { shelves, logs } = this;
    const felled = page.deleted.filter(({ table }) => table === 'bonsai').map(({ id }) => id);
    const left = [...page.moved, ...page.deleted.filter((gone): gone is Place => 'date' in gone)];
    const lists = await logs.apply(left, page);
    const covers = await this.coversAfter(page, left);

    // From here to the flush nothing waits, so a screen never sees half of a page.
    for (const table of TABLES) for (const row of page[table]) shelves.put(table, row);
    for (const { table, id } of page.deleted) shelves.delete(table, id);
    for (const treeId of new Set([...lists.keys(), ...covers.keys()])) {
      const { records, cover } = shelves.summaries.get(treeId) ?? EMPTY_SUMMARY;
      const chunks = lists.get(treeId)?.filter(({ table }) => table === 'records');
      shelves.setSummary(treeId, {
        records: chunks ? sumTallies(chunks.map(({ tallies }) => tallies)) : records,
        cover: covers.has(treeId) ? (covers.get(treeId) ?? null) : cover,
      });
    }
    for (const treeId of felled) {
      shelves.setSummary(treeId, undefined);
      for (const reference of OWNERSHIP) {
        for (const row of shelves.rows.referrers(reference, treeId))
          shelves.delete(reference.table, row.id);
      }
    }
    await shelves.flush();
    await logs.drop(felled);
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

  private async storeState(page: SyncPage): Promise<void> {
    const state: CacheState = {
      revision: this.newId(),
      epoch: page.epoch,
      cursor: page.next ? this.state.cursor : page.cursor,
      next: page.next,
      fetched: (this.state.next ? this.state.fetched : 0) + rowCount(page),
      total: page.total ?? this.state.total,
      settings: page.settings ?? this.state.settings,
      shelves: [...this.shelves.names],
    };
    await this.store.set([[STATE, state]]);
    this.state = state;
  }
}
