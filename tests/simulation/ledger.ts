import {
  DAY_FIELD,
  rescuedId,
  TABLES,
  type WriteBatch,
  type Row,
  type Write,
} from '@bonsai/domain';
import { expect } from 'vitest';
import { MemoryAccount } from '@/services/api/memory-account';
import { toSend } from '@/services/outbox/to-send';
import { snapshotOf, type Snapshot } from '../device/snapshot';
import { WorkDone } from './work-done';

export interface Attempt {
  app: number;
  writes: Write[];
  /** The app said "saved". One that was killed before it could may still be sent. */
  saved: boolean;
  /** The save that this one is the Undo of. */
  undoes: Attempt | undefined;
}

const DAY_FIELDS = Object.values(DAY_FIELD);

const textOf = (writes: Write[]) => JSON.stringify(toSend(writes));

/** Autosaves that wait in a row may go as one batch, so a story is judged by its words alone. */
const isAutosave = ([write, another]: Write[]) =>
  !another && write?.op === 'update' && 'story' in write.set;

const isRescue = (text: string, treeIds: string[]) =>
  (JSON.parse(text) as Write[]).every(
    (write) =>
      write.op === 'create' &&
      treeIds.includes('bonsaiId' in write.row ? write.row.bonsaiId : write.row.id),
  );

/** What the keepers did and what the server committed, noted from outside the engine. */
export class Ledger {
  readonly committed = new Map<string, WriteBatch>();
  readonly work = new WorkDone();
  private readonly attempts: Attempt[] = [];
  private readonly deleted = new Set<string>();
  private readonly redated = new Set<string>();

  attempt(app: number, writes: Write[], undoes?: Attempt) {
    for (const write of writes) {
      if (write.op === 'delete') this.deleted.add(write.id);
      if ('id' in write && 'set' in write && DAY_FIELDS.some((field) => field in write.set))
        this.redated.add(write.id);
    }
    const attempt = { app, writes, saved: false, undoes };
    this.attempts.push(attempt);
    this.work.note(attempt);
    return attempt;
  }

  /** Each saved batch was committed once, as it was saved and in its device's order. */
  expectExactlyOnce() {
    const attempts = this.attempts.filter(({ writes }) => !isAutosave(writes));
    const committed = [...this.committed.values()]
      .filter(({ writes }) => !isAutosave(writes))
      .map(({ writes }) => textOf(writes));
    const unclaimed = attempts.map(({ writes }) => textOf(writes));
    const rescued = [...this.deleted].map(rescuedId);
    for (const text of committed) {
      // A device makes this batch by itself, for a tree that went with the garden it had left.
      if (!unclaimed.includes(text) && isRescue(text, rescued)) continue;
      expect(unclaimed.includes(text), `A batch was doubled or changed: ${text}`).toBe(true);
      unclaimed.splice(unclaimed.indexOf(text), 1);
    }
    const reached = new Map<number, number>();
    for (const { app, writes } of attempts.filter(({ saved }) => saved)) {
      const at = committed.indexOf(textOf(writes), reached.get(app));
      expect(at, `A saved batch is lost or out of order: ${textOf(writes)}`).not.toBe(-1);
      reached.set(app, at + 1);
    }
  }

  /** The committed batches applied once each, with every photo's file uploaded. */
  replay(): Snapshot {
    const account = new MemoryAccount('');
    for (const { id, writes } of this.committed.values()) account.write({ id, writes });
    for (const { id } of account.changes({}).photos) account.addFile(id, new Blob());
    return snapshotOf(account.changes({}));
  }

  /**
   * Of each batch's new rows that nobody deleted, all are there or none. All are, and every line
   * added to a story is, where the batch was saved by `app`, or by any if none is named.
   */
  expectKept(shown: Snapshot, { app, whole = true }: { app?: number; whole?: boolean } = {}) {
    this.work.expectKept(shown, app, whole);
    const ids = new Set(TABLES.flatMap((table) => shown[table].map(({ id }) => id)));
    const isKept = (row: Row) =>
      !this.deleted.has(row.id) &&
      // Part-way through a sync, a row can have left one day and not yet reached the other.
      (whole || !this.redated.has(row.id)) &&
      !('bonsaiId' in row && !ids.has(row.bonsaiId));
    for (const attempt of this.attempts) {
      const isDue = attempt.saved && attempt.app === (app ?? attempt.app);
      const rows = attempt.writes.flatMap((write) =>
        write.op === 'create' && !write.when && isKept(write.row) ? write.row : [],
      );
      const missing = rows.filter(({ id }) => !ids.has(id));
      if (isDue) expectStoryKept(attempt.writes, shown);
      if (missing.length === 0) continue;
      if (isDue) expect(missing, 'Saved rows are missing').toEqual([]);
      // Another device's batch may bring some of the rows that have derived ids.
      else if (
        whole &&
        missing.length < rows.length &&
        !attempt.writes.some((write) => write.when || 'mayExist' in write)
      )
        expect(missing, 'A batch is half there').toEqual([]);
    }
  }
}

function expectStoryKept([write]: Write[], { bonsai }: Snapshot) {
  if (write?.op !== 'update' || !('base' in write) || !('story' in write.set)) return;
  const lines = bonsai.find(({ id }) => id === write.id)?.story.split('\n');
  if (lines) expect(lines, 'Words are missing').toContain(write.set.story?.split('\n').at(-1));
}
