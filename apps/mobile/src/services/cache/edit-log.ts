import { editsKey, type RowEdits } from '@bonsai/domain';
import type { JsonStore } from '../storage/json-store';

const CHUNK_ENTRIES = 256;

/** The log is read only after a restore, where a damaged chunk must not cost the rest of the cache. */
const entriesIn = (stored: unknown): RowEdits[] =>
  Array.isArray(stored) ? (stored as RowEdits[]) : [];

/**
 * The edit times that syncs have brought, oldest first. Only the last chunk is ever rewritten, so a
 * sync costs the same however long the log is. The cache's state holds the number of chunks.
 */
export class EditLog {
  constructor(private readonly store: JsonStore) {}

  /** Gives the new number of chunks. Repeating it after a crash gives the same log. */
  async append(chunkCount: number, edits: readonly RowEdits[]): Promise<number> {
    if (edits.length === 0) return chunkCount;
    const first = Math.max(chunkCount - 1, 0);
    const [last] = await this.store.get([String(first)]);
    const all = [...entriesIn(last), ...edits];
    const entries = [...new Map(all.map((each) => [editsKey(each), each])).values()];
    const chunks = Array.from(
      { length: Math.ceil(entries.length / CHUNK_ENTRIES) },
      (_, at): [string, RowEdits[]] => [
        String(first + at),
        entries.slice(at * CHUNK_ENTRIES, (at + 1) * CHUNK_ENTRIES),
      ],
    );
    await this.store.set(chunks);
    return first + chunks.length;
  }

  async read(chunkCount: number): Promise<RowEdits[]> {
    const keys = Array.from({ length: chunkCount }, (_, at) => String(at));
    return (await this.store.get(keys)).flatMap(entriesIn);
  }
}
