import {
  LIMITS,
  NotPossible,
  parseBatch,
  toWire,
  undoOf,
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
import { CacheDamaged } from '../cache/damage';
import type { LogPage, LogQuery } from '../cache/read-log';
import type { Device } from '../device/device';
import { Outbox, type Entry } from '../outbox/outbox';
import { Overlay } from '../outbox/overlay';
import { JsonStore } from '../storage/json-store';

/** Raised whenever a stored shape changes, with a migration from the one before. */
const FORMAT = 1;

/** What the screens show: the cache, with the outbox applied in order. */
export interface View extends Collection {
  openTodos: ReadonlyMap<string, Todo>;
  summaries: Summaries;
  unsent: readonly Entry[];
  /** Whether the server has been heard from, so that an empty list really is empty. */
  synced: boolean;
  /** The share that has arrived of a sync of several pages. */
  progress: number | null;
  /** Rises with every change, for whatever reads the history. */
  revision: number;
}

function refuseOversized(writes: Write[]): void {
  const text = JSON.stringify(writes);
  if (text.length * 3 < LIMITS.batchBytes) return;
  if (new TextEncoder().encode(text).length < LIMITS.batchBytes - 1024) return;
  throw new NotPossible('One change can be at most 32 MiB. Choose fewer trees or records.');
}

/** One account's collection on this device. It is read and changed without the server. */
export class Replica {
  readonly store: JsonStore;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly view;
  /** Set when a read finds the cache damaged, for the next sync to repair. */
  damaged = false;
  private overlay: Overlay;
  private readonly lock = new Mutex();

  constructor(
    scope: string,
    readonly device: Device,
  ) {
    const { newId } = device.moment();
    this.store = new JsonStore(device.storage, `${scope}/`, newId);
    this.cache = new Cache(this.store.within('cache'), newId);
    this.outbox = new Outbox(this.store.within('outbox'));
    this.overlay = new Overlay(this.cache);
    this.view = createStore<View>(() => this.compose(0));
  }

  async open(): Promise<void> {
    const [format] = await this.store.get(['format']);
    if (typeof format === 'number' && format > FORMAT) {
      throw new NotPossible('A newer version of the app stored this collection. Update the app.');
    }
    if (format !== FORMAT) await this.store.set([['format', FORMAT]]);
    await this.reload();
  }

  /** Takes in whatever is stored by now. */
  reload(): Promise<void> {
    return this.rebuild(async () => {
      await Promise.all([this.outbox.load(), this.surviveDamage(this.cache.refresh())]);
    });
  }

  /** Resolves once the batch is stored and shown. Gives the writes that would take it back. */
  async save(label: string, writes: Write[]): Promise<Write[]> {
    if (writes.length === 0) return [];
    const moment = this.device.moment();
    const id = moment.newId();
    const sent = toWire(writes);
    parseBatch({ id, writes: sent });
    refuseOversized(sent);
    return this.lock.runExclusive(async () => {
      const changes = this.overlay.preview(writes);
      const undo = undoOf(changes, moment);
      await this.outbox.add({ id, label, savedAt: moment.now, writes });
      this.overlay.add(writes);
      await this.surviveDamage(this.overlay.summarise(changes));
      this.publish();
      this.device.tabs.announce();
      return undo;
    });
  }

  async read<T extends OwnedTable>(query: LogQuery<T>): Promise<LogPage<T>> {
    try {
      return await this.cache.read(query, this.overlay.draft);
    } catch (error) {
      this.damaged ||= error instanceof CacheDamaged;
      throw error;
    }
  }

  pendingPhotos(): Photo[] {
    return [...this.overlay.current('photos').values()].filter(
      ({ uploadState }) => uploadState === 'pending',
    );
  }

  /** Runs a change to the outbox with no save in between, and then lays it over the cache afresh. */
  rebuild(change?: () => Promise<void>): Promise<void> {
    return this.lock.runExclusive(async () => {
      await change?.();
      const overlay = new Overlay(this.cache);
      for (const { writes } of this.outbox.entries) overlay.add(writes);
      await this.surviveDamage(overlay.summarise(overlay.draft));
      this.overlay = overlay;
      this.publish();
    });
  }

  async erase(): Promise<void> {
    await this.lock.runExclusive(() => this.store.clear());
    await this.device.files.remove(await this.device.files.names());
  }

  private async surviveDamage(work: Promise<unknown>): Promise<void> {
    try {
      await work;
    } catch (error) {
      if (!(error instanceof CacheDamaged)) throw error;
      this.damaged = true;
    }
  }

  private compose(revision: number): View {
    const { overlay, cache } = this;
    const { epoch, next, fetched, total } = cache.state;
    const todos = [...overlay.current('todos')];
    return {
      gardens: overlay.current('gardens'),
      trees: overlay.current('bonsai'),
      substrates: overlay.current('substrates'),
      settings: overlay.draft.settings,
      openTodos: new Map(todos.filter(([, todo]) => todo.status === 'open')),
      summaries: new Map([...cache.shelves.summaries, ...overlay.summaries]),
      unsent: this.outbox.entries,
      synced: epoch !== null,
      progress: next === null ? null : Math.min(1, fetched / Math.max(total, 1)),
      revision,
    };
  }

  /** What did not change keeps its identity, so that only the screens concerned draw again. */
  private publish(): void {
    const shown = this.view.getState();
    const changed = Object.entries(this.compose(shown.revision + 1)).filter(
      ([name, value]) => !shallow(shown[name as keyof View], value),
    );
    this.view.setState(Object.fromEntries(changed));
  }
}
