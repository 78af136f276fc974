import { createStore } from 'zustand/vanilla';
import { SessionExpired, Unreachable, type Api } from '../api/api';
import { nextQuery } from '../cache/cache-state';
import { CacheDamaged } from '../cache/damage';
import { Pusher } from './push';
import { recover } from './recover';
import type { Replica } from './replica';

export type SyncState =
  { kind: 'ok' | 'offline' | 'expired' } | { kind: 'failing'; message: string };

function stateAfter(error: unknown): SyncState {
  if (error instanceof Unreachable) return { kind: 'offline' };
  if (error instanceof SessionExpired) return { kind: 'expired' };
  return { kind: 'failing', message: error instanceof Error ? error.message : String(error) };
}

/** Brings a replica and the server into agreement: the outbox goes out, then changes come in. */
export class Syncer {
  readonly state = createStore<SyncState>(() => ({ kind: 'ok' }));
  private readonly pusher: Pusher;
  private running: Promise<unknown> = Promise.resolve();
  private queued: Promise<SyncState> | undefined;
  private stopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly api: Api,
  ) {
    this.pusher = new Pusher(replica, api);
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
      await this.pushAndPull();
    } catch (error) {
      if (!(error instanceof CacheDamaged)) throw error;
      // What can still be read stays on show until the server can replace it.
      if (!(await this.api.isHealthy())) throw new Unreachable();
      await replica.settle(() => cache.reset());
      await this.pushAndPull();
    }
  }

  private async pushAndPull(): Promise<void> {
    const { replica, pusher } = this;
    const { cache, outbox } = replica;
    let pushed = false;
    for (;;) {
      const { next, epoch } = cache.state;
      // A batch goes with the epoch, which a first page brings, so no restore can pass unnoticed.
      if (!pushed && (epoch || outbox.entries.length === 0)) {
        await pusher.push();
        pushed = true;
      }
      const page = await this.api.sync(nextQuery(cache.state));
      if (this.stopped) return;
      if (epoch && page.epoch !== epoch) {
        await recover(replica, this.api, page);
        return this.pushAndPull();
      }
      // Several pages lack the rows that changed between them, so a sync ends with a single one.
      const holds = pushed && !next && !page.next ? [...pusher.acknowledged] : undefined;
      if (await cache.storePage(page, holds))
        await replica.settle(() => outbox.remove(holds ?? []));
      if (holds) return pusher.acknowledged.clear();
    }
  }
}
