import { groupBy, type Todo, type TreeRecord, type Write } from '@bonsai/domain';
import { expect } from 'vitest';
import type { Snapshot } from '../device/snapshot';
import type { Attempt } from './ledger';

interface Piece {
  record: TreeRecord;
  attempt: Attempt;
  /** For an Action, the to-dos that were planned together. */
  series: string | undefined;
}

function seriesOf(writes: Write[]) {
  const action = writes.find((write) => 'done' in write);
  const todo = action && 'seen' in action ? (action.seen as Todo) : undefined;
  return todo && (todo.batchId ?? todo.id);
}

/**
 * The promise to a keeper: each piece of work that was saved, and that nobody deleted, is there once
 * and on its day. No condition on a write excuses it, and an Undo excuses only its own save.
 */
export class WorkDone {
  private pieces: Piece[] = [];
  private readonly deleted = new Set<string>();
  /** What a keeper corrected each record to. */
  private readonly corrections: { id: string; date?: string; type?: string }[] = [];

  note(attempt: Attempt) {
    const { writes, undoes } = attempt;
    this.pieces = this.pieces.filter((piece) => piece.attempt !== undoes);
    const series = seriesOf(writes);
    for (const write of writes) {
      if (write.table !== 'records') continue;
      if (write.op === 'create') {
        const record = write.row as TreeRecord;
        if (record.type !== 'propertyChange') this.pieces.push({ record, attempt, series });
      } else if (write.op === 'delete') {
        if (!undoes) this.deleted.add(write.id);
      } else if ('date' in write.set || 'type' in write.set) {
        this.corrections.push({ ...(write.set as Partial<TreeRecord>), id: write.id });
      }
    }
  }

  /** Checks the work of one app, or of all. Part-way through a sync, a redated record can be away. */
  expectKept({ bonsai, records }: Snapshot, app: number | undefined, whole: boolean) {
    const trees = new Set(bonsai.map(({ id }) => id));
    const shown = groupBy(records, ({ id }) => id);
    for (const { record, attempt } of this.pieces) {
      if (!attempt.saved || attempt.app !== (app ?? attempt.app)) continue;
      if (this.deleted.has(record.id) || !trees.has(record.bonsaiId)) continue;
      const corrections = this.corrections.filter(({ id }) => id === record.id);
      if (!whole && corrections.length > 0) continue;
      const days = [record, ...corrections].map(({ date }) => date);
      const [found, twice] = shown.get(record.id) ?? [];
      if (found && !twice && days.includes(found.date)) continue;
      expect.fail(
        `Work is not there once, on its day: ${JSON.stringify({ record, found, twice })}`,
      );
    }
  }

  /** Actions of one series on one tree and day are one record, whichever devices made them. */
  expectNoneDoubled({ records }: Snapshot) {
    const untouched = new Set(records.map(({ id }) => id));
    for (const { id } of this.corrections) untouched.delete(id);
    const actions = this.pieces.filter(({ record, series }) => series && untouched.has(record.id));
    const sameWork = groupBy(actions, ({ record: { bonsaiId, type, date }, series }) =>
      [series, type, bonsaiId, date].join(),
    );
    for (const pieces of sameWork.values()) {
      expect(new Set(pieces.map(({ record }) => record.id)).size, 'Work is doubled').toBe(1);
    }
  }
}
