import { isChangeEntry, type ChangeEntry } from '../model/timeline';
import type { Write } from '../wire/writes';
import type { Draft } from './draft';

/** What one batch does to change entries that were there already. */
export class TouchedEntries {
  /** Each entry that it updates or deletes, as it was before. */
  readonly before = new Map<string, ChangeEntry>();
  /** Those whose writes have `onTimeline`: their day or value changes, or they are deleted. */
  readonly moved = new Map<string, ChangeEntry>();
  /** Those that are given an old value on purpose, as by an Undo. */
  readonly givenOldValue = new Set<string>();

  /** Comes before the write is applied. */
  note(draft: Draft, write: Write): void {
    if (write.table !== 'records' || write.op === 'create') return;
    const entry = this.before.get(write.id) ?? draft.get('records', write.id);
    if (!entry || !isChangeEntry(entry)) return;
    this.before.set(entry.id, entry);
    if (write.onTimeline) this.moved.set(entry.id, entry);
    else if (write.op === 'update' && 'change' in write.set) this.givenOldValue.add(entry.id);
  }
}
