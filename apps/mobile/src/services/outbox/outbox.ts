import { createdIds, withDefaults, withoutRows, type Write } from '@bonsai/domain';
import type { JsonStore } from '../storage/json-store';
import { UNREADABLE } from '../storage/seal';

export interface Unsent {
  id: string;
  /** What the keeper did, in their words. */
  label: string;
  savedAt: string;
  writes: Write[];
  /** Why it is set aside, if it is. */
  refusal?: string | undefined;
}

export interface Entry extends Unsent {
  key: string;
}

/** Rows that go back to a restored server go ahead of the changes that build on them. */
export type Lane = 'ahead' | 'behind';

export const isSentBack = ({ key }: Entry): boolean => key.startsWith('ahead/');

const numberOf = (key: string): number => Number(key.split('/')[1]);

/** A batch may have been saved by an earlier release, whose rows had fewer fields. */
function withWholeRow(write: Write): Write {
  if (write.op === 'create') return { ...write, row: withDefaults(write.table, write.row) };
  if (write.table === 'settings' || !write.seen) return write;
  return { ...write, seen: withDefaults(write.table, write.seen) };
}

function readable(key: string, stored: unknown): Entry {
  if (stored !== UNREADABLE) {
    const unsent = stored as Unsent;
    return { ...unsent, writes: unsent.writes.map(withWholeRow), key };
  }
  const refusal = 'It is damaged on this device, and cannot be sent.';
  return { key, id: key, label: 'An unreadable change', savedAt: '', writes: [], refusal };
}

/** The saved batches that the cache does not hold yet, in order, each under a key of its own. */
export class Outbox {
  entries: readonly Entry[] = [];

  constructor(private readonly store: JsonStore) {}

  async load(): Promise<void> {
    const keys = (await this.store.keys()).sort();
    const stored = await this.store.get(keys);
    // Another tab may remove an entry between the two reads.
    this.entries = keys.flatMap((key, at) =>
      stored[at] === undefined ? [] : readable(key, stored[at]),
    );
  }

  /** Whether another tab has added or removed a batch, even if it closed before it could tell. */
  async isBehind(): Promise<boolean> {
    const stored = (await this.store.keys()).sort();
    return stored.join() !== this.entries.map(({ key }) => key).join();
  }

  async add(unsent: Unsent, lane: Lane = 'behind'): Promise<Entry> {
    const endOfLane = (): number =>
      lane === 'behind' ? this.entries.length : this.entries.filter(isSentBack).length;
    const last = this.entries[endOfLane() - 1];
    const number = String(last ? numberOf(last.key) + 1 : 1).padStart(9, '0');
    const entry = { ...unsent, key: `${lane}/${number}/${unsent.id}` };
    await this.store.set([[entry.key, unsent]]);
    const entries = this.entries.slice();
    entries.splice(endOfLane(), 0, entry);
    this.entries = entries;
    return entry;
  }

  /** Puts smaller batches in an entry's place. After a crash, both it and they may be there. */
  async split({ key, ...unsent }: Entry, pieces: Write[][], newId: () => string): Promise<void> {
    await this.store.set(
      pieces.map((writes, at) => [
        `${key}/${String(at).padStart(4, '0')}`,
        { ...unsent, id: newId(), writes },
      ]),
    );
    await this.store.remove([key]);
    await this.load();
  }

  async amend(id: string, changes: Partial<Unsent>): Promise<void> {
    const entry = this.entries.find((each) => each.id === id);
    // An unreadable entry is left as it is stored.
    if (!entry || entry.id === entry.key) return;
    const { key, ...unsent } = { ...entry, ...changes };
    await this.store.set([[key, unsent]]);
    this.entries = this.entries.map((each) => (each.id === id ? { ...unsent, key } : each));
  }

  async remove(batchIds: readonly string[]): Promise<void> {
    const ids = new Set(batchIds);
    await this.store.remove(this.entries.filter(({ id }) => ids.has(id)).map(({ key }) => key));
    this.entries = this.entries.filter(({ id }) => !ids.has(id));
  }

  /** Later batches lose the writes that needed its rows. It goes last, so a crash can repeat this. */
  async discard(id: string): Promise<void> {
    const [discarded, ...later] = this.entries.slice(
      this.entries.findIndex((each) => each.id === id),
    );
    if (discarded?.id !== id) return;
    const lost = new Set(createdIds(discarded.writes));
    const trimmed = later.map((entry) => ({ entry, writes: withoutRows(entry.writes, lost) }));
    for (const { entry, writes } of trimmed.reverse()) {
      if (JSON.stringify(writes) !== JSON.stringify(entry.writes))
        await this.amend(entry.id, { writes });
    }
    const emptied = trimmed.filter(({ entry, writes }) => entry.writes[0] && !writes[0]);
    await this.remove(emptied.map(({ entry }) => entry.id));
    await this.remove([id]);
  }
}
