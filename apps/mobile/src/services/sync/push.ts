import { Refusal } from '@bonsai/domain';
import type { Api } from '../api/api';
import type { Entry } from '../outbox/outbox';
import { toSend } from '../outbox/to-send';
import { holdBack } from '../outbox/waiting';
import type { Replica } from './replica';

/** How often a healthy server may answer 500 to one batch before it is set aside. */
const TRIES_ON_500 = 5;

const isPassing = ({ status }: Refusal): boolean =>
  status >= 500 || status === 408 || status === 429;

/** Sends the outbox in order. */
export class Pusher {
  /** Acknowledged, but still in the outbox until the cache holds their result. */
  readonly acknowledged = new Set<string>();
  private epoch: string | null = null;
  private readonly failures = new Map<string, number>();

  constructor(
    private readonly replica: Replica,
    private readonly api: Api,
  ) {}

  /** Throws when it is worth trying again later. */
  async push(): Promise<void> {
    const { epoch } = this.replica.cache.state;
    // What a server acknowledged before it was restored, it may have lost.
    if (epoch !== this.epoch) this.acknowledged.clear();
    this.epoch = epoch;
    const isHeld = holdBack();
    for (const entry of this.replica.outbox.entries) {
      if (this.acknowledged.has(entry.id) || isHeld(entry)) continue;
      try {
        await this.send(entry);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        // The server was restored. The pull that follows notices, and puts the lost rows first.
        if (error.field === 'epoch') return;
        if (!(await this.isFinal(entry, error))) throw error;
        const refusal = error.message;
        await this.replica.settle(() => this.replica.outbox.amend(entry.id, { refusal }));
        isHeld({ ...entry, refusal });
      }
    }
  }

  private async send({ id, writes }: Entry): Promise<void> {
    const { epoch } = this;
    await this.api.sendBatch({ id, writes: toSend(writes), ...(epoch && { epoch }) });
    this.acknowledged.add(id);
  }

  private async isFinal({ id }: Entry, refusal: Refusal): Promise<boolean> {
    if (refusal.status !== 500 && isPassing(refusal)) return false;
    // While the server is away, a proxy or a Wi-Fi login page may answer in its place.
    if (!(await this.api.isHealthy())) return false;
    if (refusal.status !== 500) return true;
    const failures = (this.failures.get(id) ?? 0) + 1;
    this.failures.set(id, failures % TRIES_ON_500);
    return failures === TRIES_ON_500;
  }
}
