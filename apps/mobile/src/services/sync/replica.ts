import {
  checkKnownParts,
  changesOf,
  refuseGoneSubject,
  undoOf,
  type Changes,
  type Draft,
  type OwnedTable,
  type Photo,
  type SyncPage,
  type Write,
} from '@bonsai/domain';
import { Mutex } from 'async-mutex';
import { Cache } from '../cache/cache';
import { surviveDamage } from '../cache/damage';
import type { LogPage, LogQuery } from '../cache/read-log';
import type { MonthsPage, MonthsQuery } from '../cache/read-months';
import type { OnProgress } from '../cache/update-index';
import type { Device } from '../device/device';
import { migrate } from '../migrations/migrate';
import { Outbox, type Entry } from '../outbox/outbox';
import { onlyAddedRecords, Overlay } from '../outbox/overlay';
import { refuseOversized, toSend } from '../outbox/to-send';
import { JsonStore } from '../storage/json-store';
import { StorageFailed, type KeyValueStore } from '../storage/storage';
import { Arrivals } from './arrivals';
import { CollectionView, type CollectionState } from './collection-view';

export type { CollectionState };

/** What the keeper did, in their words, or a function that words it from what really changed. */
export type Label = string | ((changes: Changes) => string);

export interface Saved {
  label: string;
  changes: Changes;
  /** The writes that would take it back. */
  undo: Write[];
}

/** One account's collection on this device. It is read and changed without the server. */
export class Replica {
  readonly store: JsonStore;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly view;
  private readonly shown: CollectionView;
  private overlay: Overlay;
  private arrivals = new Arrivals();
  private readonly lock = new Mutex();
  private erased = false;
  private indexing: { revision: string | null; done: Promise<void> } | undefined;

  constructor(
    private readonly scope: string,
    readonly device: Device,
  ) {
    const { newId } = device.moment();
    const { storage } = device;
    // A sync that is under way at sign-out must leave nothing behind.
    const set: KeyValueStore['set'] = (entries) =>
      this.erased ? Promise.reject(new Error('Signed out')) : storage.set(entries);
    this.store = new JsonStore({ ...storage, set }, `${scope}/`, newId);
    this.cache = new Cache(this.store.within('cache'), newId);
    this.outbox = new Outbox(this.store.within('outbox'));
    this.overlay = this.newOverlay();
    this.shown = new CollectionView(this.cache, this.overlay);
    this.view = this.shown.store;
  }

  /** Whether a read has found damage, which the next sync repairs. */
  get damaged(): boolean {
    return this.cache.damaged;
  }

  async open(onIndexing?: OnProgress): Promise<void> {
    await migrate(this.device, this.scope);
    await this.reload();
    // A device with no room for the index still opens, and its histories say what is wrong.
    await surviveDamage(this.ensureIndexed(onIndexing)).catch((error: unknown) => {
      if (!(error instanceof StorageFailed)) throw error;
    });
  }

  /** Takes in whatever is stored by now. */
  reload(): Promise<void> {
    return this.rebuild(() => this.readStored());
  }

  /** Resolves once the batch is stored and shown. Throws if all that it would change is gone. */
  async save(wording: Label, writes: Write[]): Promise<Saved> {
    const moment = this.device.moment();
    const id = moment.newId();
    const sent = toSend(writes);
    checkKnownParts({ id, writes: sent });
    refuseOversized(sent);
    return this.lock.runExclusive(async () => {
      await surviveDamage(this.overlay.prepare(writes));
      const draft = this.overlay.preview(writes);
      const changes = changesOf(draft);
      if (changes.isEmpty) refuseGoneSubject(draft, writes);
      const label = typeof wording === 'string' ? wording : wording(changes);
      const saved = { label, changes, undo: undoOf(draft, moment) };
      if (writes.length === 0) return saved;
      const entry = await this.outbox.add({ id, label, savedAt: moment.now, writes });
      const added = onlyAddedRecords(draft, changes);
      // Counting again would take a record twice if it has come back since the overlay was laid.
      if (!added && this.overlay.isBehind) await this.layOverlay();
      else {
        this.overlay.add(writes);
        await surviveDamage(this.overlay.summarise(draft, added));
        this.shown.showSave(this.overlay, entry, draft);
      }
      this.device.tabs.announce();
      return saved;
    });
  }

  read<T extends OwnedTable>(query: LogQuery<T>): Promise<LogPage<T>> {
    return this.cache.read(query, this.overlay.draft);
  }

  async readMonths(query: MonthsQuery): Promise<MonthsPage> {
    // The cache may lack its index, as when the device had no room for it at start.
    await this.ensureIndexed();
    return this.readCounted((unsent) => this.cache.readMonths(query, unsent));
  }

  count(table: OwnedTable, treeId: string): Promise<number> {
    return this.readCounted((unsent) => this.cache.count(table, treeId, unsent));
  }

  pendingPhotos(): Photo[] {
    return [...this.overlay.current('photos').values()].filter(
      ({ uploadState }) => uploadState === 'pending',
    );
  }

  /** Makes a change to the outbox or the cache with no save in between, and shows it in every tab. */
  async settle(change: () => Promise<void>): Promise<void> {
    await this.rebuild(change);
    this.device.tabs.announce();
  }

  /**
   * Stores a sync page, and takes the batches that the cache then `holds` out of the outbox. While
   * only those come back, the rest is not laid over the cache again, or sending a long queue would
   * cost by its square. So a sync ends with `catchUp`.
   */
  async storePage(page: SyncPage, holds?: string[]): Promise<void> {
    const { cache, outbox } = this;
    this.arrivals.note(page, this.overlay.draft);
    const { arrivals } = this;
    if (!(await cache.storePage(page, holds))) return;
    await this.lock.runExclusive(async () => {
      // The overlay may have been laid afresh while only part of the page was stored.
      if (arrivals !== this.arrivals) this.arrivals.note(page, this.overlay.draft);
      await outbox.remove(holds ?? []).finally(async () => {
        const unsent = this.unsent();
        const isOnlyOwn =
          unsent.length > 0 && !this.arrivals.hasNews && !this.overlay.isOverOldCache;
        if (isOnlyOwn) this.shown.showSent(unsent);
        else await this.layOverlay();
      });
    });
    this.device.tabs.announce();
  }

  /** Shows all that the cache holds by now. */
  catchUp(): Promise<void> {
    return this.lock.runExclusive(() => (this.overlay.isBehind ? this.layOverlay() : undefined));
  }

  async erase(): Promise<void> {
    await this.lock.runExclusive(() => {
      this.erased = true;
      return this.store.clear();
    });
    await this.device.files.remove(await this.device.files.names());
  }

  /** Counts and the index name no row, so a batch that has come back must not also lie over them. */
  private async readCounted<Result>(read: (unsent: Draft) => Promise<Result>): Promise<Result> {
    for (;;) {
      const { overlay } = this;
      const result = await read(overlay.draft);
      if (overlay.isEmpty || !overlay.isBehind) return result;
      await this.catchUp();
    }
  }

  private async readStored(): Promise<void> {
    // In this order, a batch that another tab moves from one to the other is never missed.
    await this.outbox.load();
    await surviveDamage(this.cache.refresh());
  }

  /** It is tried once for each state of the cache, because a try makes histories read again. */
  private async ensureIndexed(onProgress?: OnProgress): Promise<void> {
    if (this.cache.isIndexed) return;
    const { revision } = this.cache.state;
    if (this.indexing?.revision !== revision) {
      // No other tab may sync meanwhile, and one may have made the index while this one waited.
      const index = (): Promise<void> =>
        this.readStored().then(() => this.cache.buildIndex(onProgress));
      this.indexing = { revision, done: this.device.tabs.exclusively(() => this.settle(index)) };
    }
    await this.indexing.done;
  }

  /** Even a change that fails part-way is followed by laying the outbox over the cache afresh. */
  private rebuild(change: () => Promise<void>): Promise<void> {
    return this.lock.runExclusive(() => change().finally(() => this.layOverlay()));
  }

  private async layOverlay(): Promise<void> {
    const [before, overlay, unsent] = [this.overlay, this.newOverlay(), this.unsent()];
    const { arrivals } = this;
    this.arrivals = new Arrivals();
    for (const { writes } of unsent) {
      await surviveDamage(overlay.prepare(writes));
      overlay.add(writes);
    }
    await surviveDamage(overlay.summarise(overlay.draft));
    this.overlay = overlay;
    const changedTrees = before.isOverOldCache
      ? 'all'
      : arrivals.changedTrees(before.draft, overlay.draft);
    this.shown.showAll(overlay, unsent, changedTrees);
  }

  private unsent(): Entry[] {
    const held = new Set(this.cache.state.holds);
    return this.outbox.entries.filter(({ id }) => !held.has(id));
  }

  private newOverlay(): Overlay {
    return new Overlay(this.cache, () => this.device.moment().now);
  }
}
