import {
  inPieces,
  jsonBytes,
  LIMITS,
  needsNewerServer,
  onlyDeletes,
  Refusal,
} from '@bonsai/domain';
import { ProxyRefusal, type Api } from '../api/api';
import { isPassing } from '../api/passing';
import { storyEditOf } from '../outbox/autosaves';
import { isSentBack, type Entry } from '../outbox/outbox';
import { toSend } from '../outbox/to-send';
import { awaitsServerUpdate, holdBack, SERVER_TOO_OLD } from '../outbox/waiting';
import type { Replica } from './replica';

/** How often a healthy server may answer 500 to one batch before it is set aside. */
const TRIES_ON_500 = 5;

/** A smaller batch is sent again sooner than the server is asked whether it has it. */
const WORTH_ASKING_BYTES = 30_000;

/** What waits for a newer server is offered again at this average cost, so a large import seldom is. */
const OFFERED_BYTES_PER_SYNC = 30_000;

/** The server's disk is full, or an account at its quota has used up its tries for the minute. */
const isOutOfRoom = (error: unknown): boolean =>
  error instanceof Refusal && !(error instanceof ProxyRefusal) && [429, 507].includes(error.status);

/** The batch that a push stopped at, which is worth trying again later. */
export interface PushFailure {
  id: string;
  error: unknown;
}

/** Sends the outbox in order, in rounds that are short enough for one sync to ask about. */
export class Pusher {
  /** Acknowledged, but still in the outbox until the cache holds their result. */
  readonly acknowledged = new Set<string>();
  private readonly failures = new Map<string, number>();
  /** The batches that the server was found too old for, until they are offered again. */
  private readonly tooNew = new Set<string>();
  private tooNewBytes = 0;

  constructor(
    private readonly replica: Replica,
    private readonly api: Api,
  ) {}

  /** The server may have been updated since the last sync. */
  beginSync(): void {
    this.tooNewBytes = Math.max(0, this.tooNewBytes - OFFERED_BYTES_PER_SYNC);
    if (this.tooNewBytes === 0) this.tooNew.clear();
  }

  /** The batches that go next. Of the others, only a delete can have reached the server. */
  round(): Entry[] {
    const isHeld = holdBack();
    const storyIds = new Set<string>();
    const round: Entry[] = [];
    for (const entry of this.replica.outbox.entries) {
      const isOfferedAgain = awaitsServerUpdate(entry) && !this.tooNew.has(entry.id);
      if (isHeld(entry, entry.refusal !== undefined && !isOfferedAgain)) continue;
      const storyId = storyEditOf(entry)?.id;
      // A story's later autosaves stay unsent for now, which is what lets them be joined.
      if (round.length === LIMITS.batchesAsked || (storyId && storyIds.has(storyId))) break;
      if (storyId) storyIds.add(storyId);
      round.push(entry);
    }
    return round;
  }

  /** A large batch may have arrived with no answer, and an acknowledged one may have been lost. */
  shouldAskFirst(): boolean {
    return this.round().some(
      ({ id, writes }) => this.acknowledged.has(id) || jsonBytes(writes) > WORTH_ASKING_BYTES,
    );
  }

  /** Takes the server's word on which of the batches it has, and gives those. */
  confirm(askedIds: string[], arrivedIds: string[] | undefined): string[] {
    const held = arrivedIds ?? askedIds.filter((id) => this.acknowledged.has(id));
    this.acknowledged.clear();
    for (const id of held) this.acknowledged.add(id);
    return held;
  }

  async push(): Promise<PushFailure | undefined> {
    for (let entry; (entry = this.round().find(({ id }) => !this.acknowledged.has(id)));) {
      try {
        if (!(await this.deliver(entry))) return;
      } catch (error) {
        // A delete that fails here stays in the queue, and is judged when its turn comes.
        if (isOutOfRoom(error)) await this.sendDeletesAhead().catch(() => undefined);
        return { id: entry.id, error };
      }
    }
  }

  /** A server with no room still takes deletes, and they are how a keeper makes room. */
  private async sendDeletesAhead(): Promise<void> {
    const isHeld = holdBack();
    for (const entry of this.replica.outbox.entries) {
      if (this.acknowledged.has(entry.id)) continue;
      const isStuck = entry.refusal !== undefined || !onlyDeletes(entry.writes);
      if (!isHeld(entry, isStuck)) await this.send(entry);
    }
  }

  /** Tells whether the next batch can follow. */
  private async deliver(entry: Entry): Promise<boolean> {
    try {
      await this.send(entry);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The server was restored. The pull that follows notices, and puts the lost rows first.
      if (error.field === 'epoch') return false;
      if (needsNewerServer(error)) await this.awaitServerUpdate(entry);
      else if (!(await this.isFinal(entry, error))) throw error;
      else await this.replica.settle(() => this.splitOrSetAside(entry, error));
    }
    return true;
  }

  private async send({ id, writes }: Entry): Promise<void> {
    const { epoch, seen } = this.replica.cache.state;
    await this.api.sendBatch({ id, writes: toSend(writes), ...(epoch && { epoch, seen }) });
    this.acknowledged.add(id);
  }

  private async awaitServerUpdate(entry: Entry): Promise<void> {
    const { replica } = this;
    this.tooNew.add(entry.id);
    this.tooNewBytes += jsonBytes(entry.writes);
    if (awaitsServerUpdate(entry)) return;
    await replica.settle(() => replica.outbox.amend(entry.id, { refusal: SERVER_TOO_OLD }));
  }

  /** A keeper's change is all or nothing, but rows that are sent back can go in any pieces. */
  private splitOrSetAside(entry: Entry, refusal: Refusal): Promise<void> {
    const { outbox, device } = this.replica;
    const { id, writes } = entry;
    // An account that is over its quota gets 413 too, and smaller pieces would not help it.
    const isTooLarge = refusal.status === 413 && (refusal instanceof ProxyRefusal || refusal.field);
    if (!isTooLarge || !isSentBack(entry) || writes.length < 2) {
      return outbox.amend(id, { refusal: refusal.message });
    }
    return outbox.split(entry, inPieces(writes, jsonBytes(writes) / 4), device.moment().newId);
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
