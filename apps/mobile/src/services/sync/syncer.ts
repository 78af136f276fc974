import { Refusal } from '@bonsai/domain';
import { createStore } from 'zustand/vanilla';
import { SessionExpired, Unreachable, type Api } from '../api/api';
import { nextQuery } from '../cache/cache-state';
import { CacheDamaged } from '../cache/damage';
import { joinableAutosaves, joinAutosaves } from '../outbox/autosaves';
import { StorageFailed } from '../storage/storage';
import { PageFetcher } from './page-fetcher';
import { Pusher } from './push';
import { recover } from './recover';
import type { Replica } from './replica';
import { rescueMovedTrees } from './rescue';

export type SyncState =
  { kind: 'ok' | 'offline' | 'expired' } | { kind: 'failing'; message: string };

interface Pulled {
  arrived: string[];
  recovered: boolean;
}

/** Whether the server is in reach, so that photo files can go even while a batch is stuck. */
export const isAnswering = ({ kind }: SyncState): boolean => kind === 'ok' || kind === 'failing';

function stateAfter(error: unknown): SyncState {
  if (error instanceof Unreachable) return { kind: 'offline' };
  if (error instanceof SessionExpired) return { kind: 'expired' };
  return { kind: 'failing', message: error instanceof Error ? error.message : String(error) };
}

/** A device that is full, or is refused a sync, still sends its own changes. */
function unlessSendingCanGoOn(error: unknown): void {
  if (!(error instanceof StorageFailed || error instanceof Refusal)) throw error;
}

/** Brings a replica and the server into agreement: the outbox goes out, then changes come in. */
export class Syncer {
  readonly state = createStore<SyncState>(() => ({ kind: 'ok' }));
  private readonly pusher: Pusher;
  private readonly pages: PageFetcher;
  private running: Promise<unknown> = Promise.resolve();
  private queued: Promise<SyncState> | undefined;
  private stopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly api: Api,
  ) {
    this.pusher = new Pusher(replica, api);
    this.pages = new PageFetcher(api);
  }

  /** Never rejects. Calls made during a sync share the one that follows it. */
  sync(): Promise<SyncState> {
    this.queued ??= this.running.then(async () => {
      this.queued = undefined;
      const state = await this.exclusively(() => this.exchange()).then(
        (): SyncState => ({ kind: 'ok' }),
        stateAfter,
      );
      this.state.setState(state, true);
      return state;
    });
    this.running = this.queued;
    return this.queued;
  }

  /** From here on nothing that the server answers is stored. */
  stop(): void {
    this.stopped = true;
    this.pages.stop();
  }

  retry(id: string): Promise<void> {
    return this.replica.settle(() => this.replica.outbox.amend(id, { refusal: undefined }));
  }

  discard(id: string): Promise<void> {
    return this.replica.settle(() => this.replica.outbox.discard(id));
  }

  private exclusively(work: () => Promise<void>): Promise<void> {
    return this.replica.device.tabs.exclusively(() => (this.stopped ? Promise.resolve() : work()));
  }

  private async exchange(): Promise<void> {
    const { replica } = this;
    const { cache, outbox } = replica;
    try {
      if ((await cache.refresh()) || (await outbox.isBehind())) await replica.reload();
      if (cache.damaged) throw new CacheDamaged();
      await outbox.remove(cache.state.holds);
      if (joinableAutosaves(outbox.entries)) {
        await replica.settle(() => joinAutosaves(outbox)).catch(unlessSendingCanGoOn);
      }
      await this.pushAndPull();
    } catch (error) {
      if (!(error instanceof CacheDamaged)) throw error;
      // What can still be read stays on show until the server can replace it.
      if (!(await this.api.isHealthy())) throw new Unreachable();
      await replica.settle(() => cache.reset());
      await this.pushAndPull();
    } finally {
      await replica.catchUp();
    }
  }

  /** A batch that cannot get through holds up later batches, but never what comes in. */
  private async pushAndPull(): Promise<void> {
    const { replica, pusher } = this;
    pusher.beginSync();
    // A batch goes with the epoch, which a sync brings, so that no restore can pass unnoticed.
    if (!replica.cache.state.epoch && pusher.round().length > 0) await this.pull();
    else if (pusher.shouldAskFirst()) await this.pull().catch(unlessSendingCanGoOn);
    while (!this.stopped) {
      const failure = await pusher.push();
      // The keeper hears of it now, and not only after a second time-out.
      if (failure?.error instanceof Unreachable) this.state.setState({ kind: 'offline' }, true);
      const { arrived, recovered } = await this.pull();
      if (failure && !arrived.includes(failure.id)) throw failure.error;
      if (pusher.round().length === 0 || (arrived.length === 0 && !recovered)) return;
    }
  }

  /** Brings the cache up to date, and takes the batches that it then holds out of the outbox. */
  private pull(): Promise<Pulled> {
    return this.storePages().finally(() => this.pages.stop());
  }

  private async storePages(): Promise<Pulled> {
    const { replica, pusher } = this;
    const { cache } = replica;
    for (let recovered = false; ;) {
      const { next, epoch, seen } = cache.state;
      const asked = pusher.round().map(({ id }) => id);
      const batches = asked.join() || null;
      const page = await this.pages.fetch({
        ...nextQuery(cache.state),
        seen,
        batches,
        edits: true,
      });
      if (this.stopped) return { arrived: [], recovered };
      if (epoch && (page.epoch !== epoch || page.lost)) {
        this.pages.stop();
        pusher.confirm([], []);
        await recover(replica, this.api);
        recovered = true;
        continue;
      }
      await rescueMovedTrees(replica, page);
      const arrived = pusher.confirm(asked, page.arrived);
      // Several pages lack the rows that changed between them, so a sync ends with a single one.
      const holds = !next && !page.next ? arrived : undefined;
      await replica.storePage(page, holds);
      if (holds) return { arrived, recovered };
    }
  }
}
