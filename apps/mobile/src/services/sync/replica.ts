import {
  checkKnownParts,
  collectionOf,
  changesOf,
  refuseGoneSubject,
  undoOf,
  type Changes,
  type Collection,
  type OwnedTable,
  type Photo,
  type Summaries,
  type Todo,
  type Write,
} from '@bonsai/domain';
import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { Cache } from '../cache/cache';
import { surviveDamage } from '../cache/damage';
import type { LogPage, LogQuery } from '../cache/read-log';
import type { MonthsPage, MonthsQuery } from '../cache/read-months';
import type { OnProgress } from '../cache/update-index';
import type { Device } from '../device/device';
import { migrate } from '../migrations/migrate';
import { Outbox, type Entry } from '../outbox/outbox';
import { Overlay } from '../outbox/overlay';
import { refuseOversized, toSend } from '../outbox/to-send';
import { JsonStore } from '../storage/json-store';
import { StorageFailed, type KeyValueStore } from '../storage/storage';
import { FIRST_REVISIONS, revised, treesTouchedBy, type Revisions } from './revisions';

/** What the screens show: the cache, with the outbox applied in order. */
export interface CollectionState extends Collection {
  openTodos: ReadonlyMap<string, Todo>;
  summaries: Summaries;
  unsent: readonly Entry[];
  /** Whether the server has been heard from, so that an empty list really is empty. */
  synced: boolean;
  /** The share that has arrived of a sync of several pages. */
  progress: number | null;
  revisions: Revisions;
}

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
  private overlay: Overlay;
  private readonly lock = new Mutex();
  private revisions = FIRST_REVISIONS;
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
    this.view = createStore<CollectionState>(() => this.compose());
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
      await this.outbox.add({ id, label, savedAt: moment.now, writes });
      this.overlay.add(writes);
      await surviveDamage(this.overlay.summarise(draft));
      this.revisions = revised(this.revisions, treesTouchedBy(draft));
      this.publish();
      this.device.tabs.announce();
      return saved;
    });
  }

  read<T extends OwnedTable>(query: LogQuery<T>): Promise<LogPage<T>> {
    return this.cache.read(query, this.overlay.draft);
  }

  async readMonths(query: MonthsQuery): Promise<MonthsPage> {
    // An open tab of an earlier release may have synced, which leaves the index behind.
    await this.ensureIndexed();
    return this.cache.readMonths(query, this.overlay.draft);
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

  async erase(): Promise<void> {
    await this.lock.runExclusive(() => {
      this.erased = true;
      return this.store.clear();
    });
    await this.device.files.remove(await this.device.files.names());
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
    return this.lock.runExclusive(() =>
      change().finally(async () => {
        const overlay = this.newOverlay();
        for (const { writes } of this.unsent()) {
          await surviveDamage(overlay.prepare(writes));
          overlay.add(writes);
        }
        await surviveDamage(overlay.summarise(overlay.draft));
        const stored = await this.cache.withLogs((logs) =>
          Promise.resolve(logs.takeChangedTrees()),
        );
        const unsent = [this.overlay.draft, overlay.draft].flatMap(treesTouchedBy);
        this.revisions = revised(revised(this.revisions, stored), unsent);
        this.overlay = overlay;
        this.publish();
      }),
    );
  }

  private unsent(): Entry[] {
    const held = new Set(this.cache.state.holds);
    return this.outbox.entries.filter(({ id }) => !held.has(id));
  }

  private newOverlay(): Overlay {
    return new Overlay(this.cache, () => this.device.moment().now);
  }

  private compose(): CollectionState {
    const { overlay, cache } = this;
    const { epoch, next, fetched, total } = cache.state;
    const todos = [...overlay.current('todos')];
    return {
      ...collectionOf((table) => overlay.current(table), overlay.draft.settings),
      openTodos: new Map(todos.filter(([, todo]) => todo.status === 'open')),
      summaries: new Map([...cache.current.summaries, ...overlay.summaries]),
      unsent: this.unsent(),
      synced: epoch !== null,
      progress: next === null ? null : Math.min(1, fetched / Math.max(total, 1)),
      revisions: this.revisions,
    };
  }

  /** What did not change keeps its identity, so that only the screens concerned draw again. */
  private publish(): void {
    const shown = this.view.getState();
    const changed = Object.entries(this.compose()).filter(
      ([name, value]) => !shallow(shown[name as keyof CollectionState], value),
    );
    this.view.setState(Object.fromEntries(changed));
  }
}
