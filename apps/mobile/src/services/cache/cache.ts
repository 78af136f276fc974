import {
  instantOf,
  KnownEdits,
  TABLES,
  type Draft,
  type OwnedTable,
  type SyncPage,
} from '@bonsai/domain';
import { Mutex } from 'async-mutex';
import type { JsonStore } from '../storage/json-store';
import { readState, UNSYNCED, type CacheState } from './cache-state';
import { CurrentRows } from './current-rows';
import { CacheDamaged, readIntact } from './damage';
import { EditLog } from './edit-log';
import { MonthIndex } from './month-index';
import { countLog, readLog, type LogPage, type LogQuery } from './read-log';
import { readMonths, type MonthsPage, type MonthsQuery } from './read-months';
import { storeRows, summariseStored } from './store-rows';
import { TreeLogs } from './tree-logs';
import { unsentEntries } from './unsent-entries';
import { buildIndex, type OnProgress } from './update-index';

const STATE = 'state';

const rowCount = (page: SyncPage): number =>
  TABLES.reduce(
    (sum, table) => sum + page[table].length,
    page.deleted.length + page.moved.length + (page.edits?.length ?? 0),
  );

/** The device's copy of what the server holds. Only sync pages change it. */
export class Cache {
  state = UNSYNCED;
  current: CurrentRows;
  /** Set when a read finds damage, for the next sync to repair. */
  damaged = false;
  private logs: TreeLogs;
  private months: MonthIndex;
  private readonly editLog: EditLog;
  private readonly lock = new Mutex();

  constructor(
    private readonly store: JsonStore,
    private readonly newId: () => string,
  ) {
    this.current = CurrentRows.empty(store);
    this.logs = this.openLogs();
    this.months = this.openMonths();
    this.editLog = new EditLog(store.within('edits'));
  }

  /** Reads the stored cache, unless memory already agrees with it. Tells whether it did. */
  refresh(): Promise<boolean> {
    return this.exclusively(async () => {
      const [state = UNSYNCED] = await readIntact<CacheState>(this.store, [STATE], () => true);
      // The rest of a partial sync may have been written since, with no new revision.
      if (state.revision === this.state.revision && !state.partial) return false;
      this.adopt(readState(state), await CurrentRows.load(this.store, state.shelves));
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
      const treeIds = query.treeIds.filter((id) => (unsent ?? this.current.rows).get('bonsai', id));
      return readLog(logs, { ...query, treeIds }, unsent);
    });
  }

  /** How many rows a tree has, from its list of chunks alone. */
  count(table: OwnedTable, treeId: string, unsent: Draft): Promise<number> {
    return this.withLogs((logs) => countLog(logs, table, treeId, unsent));
  }

  readMonths(query: MonthsQuery, unsent: Draft): Promise<MonthsPage> {
    return this.exclusively(async () => {
      const changes = await unsentEntries(this.logs, query.table ?? 'records', unsent);
      return readMonths(this.months, query, changes);
    });
  }

  get isIndexed(): boolean {
    return this.state.indexed === this.state.revision;
  }

  /** Makes the month index and the counts from the chunks. It is noted last, so a kill repeats it. */
  buildIndex(onProgress?: OnProgress): Promise<void> {
    return this.exclusively(async () => {
      if (this.isIndexed) return;
      const { current, logs } = this;
      const trees = current.rows.of('bonsai');
      await buildIndex(this.months, logs, [...trees.keys()], onProgress);
      await logs.addMissingTimes([...trees.keys()]);
      const summaries = await summariseStored(
        { records: [...trees.values()], covers: [] },
        current,
        logs,
      );
      for (const [treeId, summary] of summaries) current.setSummary(treeId, summary);
      await current.flush();
      await this.storeState({ shelves: [...current.storedKeys] }, true);
    });
  }

  /** When each part of the cached rows was last edited. */
  async knownEdits(): Promise<KnownEdits> {
    const known = new KnownEdits(this.state.editsFrom);
    known.add(await this.editLog.read(this.state.editChunks));
    return known;
  }

  /**
   * Rows first and the cursor last, so that a crash between them only repeats the page. `holds` comes
   * with the page that brings the cache up to date. Tells whether anything changed.
   */
  async storePage(page: SyncPage, holds?: string[]): Promise<boolean> {
    const { cursor, partial, refetching } = this.state;
    if (cursor === page.cursor && !partial && !refetching && holds?.length === 0) return false;
    await this.exclusively(async () => {
      // A first sync lists no deletions, so nothing of an earlier attempt at one may stay.
      if (!this.state.epoch) await this.wipe();
      if (!this.state.partial || this.state.seen !== page.cursor) {
        await this.storeState({ partial: true, seen: page.cursor });
      }
      const { current, logs } = this;
      const months = this.isIndexed ? this.months : undefined;
      await storeRows(page, { current, logs, months, wasPartial: partial });
      const editChunks = await this.editLog.append(this.state.editChunks, page.edits ?? []);
      await this.storeState({
        epoch: page.epoch,
        cursor: page.next ? this.state.cursor : page.cursor,
        next: page.next,
        refetching: refetching && page.next !== null,
        partial: !holds,
        holds: holds ?? [],
        editChunks,
        editsFrom: holds ? (page.editsFrom ?? instantOf(page.cursor)) : this.state.editsFrom,
        fetched: (this.state.next ? this.state.fetched : 0) + rowCount(page),
        total: page.total ?? this.state.total,
        settings: page.settings ?? this.state.settings,
        shelves: [...this.current.storedKeys],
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
    return new TreeLogs(this.store.within('trees'), (id) => !!this.current.rows.get('bonsai', id));
  }

  private openMonths(): MonthIndex {
    return new MonthIndex(
      this.store.within('months'),
      () => this.current.rows.of('bonsai').size > 0,
    );
  }

  private adopt(state: CacheState, current: CurrentRows): void {
    this.state = state;
    this.current = current;
    this.logs = this.openLogs();
    this.months = this.openMonths();
    // What looked like damage may have been another tab's sync.
    this.damaged = false;
  }

  private async wipe(): Promise<void> {
    await this.store.remove([STATE]);
    this.adopt(UNSYNCED, CurrentRows.empty(this.store));
    await this.store.clear();
  }

  private async storeState(
    changes: Partial<CacheState>,
    isIndexed = this.isIndexed,
  ): Promise<void> {
    const revision = this.newId();
    const indexed = isIndexed ? revision : null;
    const state = { ...this.state, ...changes, revision, indexed, intact: revision };
    await this.store.set([[STATE, state]]);
    this.state = state;
  }
}
