import { editsKey, type RowEdits } from '@bonsai/domain';
import type { JsonStore } from '../storage/json-store';

const CHUNK_ENTRIES = 256;

/** The log is seldom read, and a damaged chunk must not cost the rest of the cache. */
const entriesIn = (stored: unknown): RowEdits[] =>
  Array.isArray(stored) ? (stored as RowEdits[]) : [];

/** The last entry of each row, each no later in the log than it was. */
const withoutSuperseded = (entries: readonly RowEdits[]): RowEdits[] => [
  ...new Map(entries.map((each) => [editsKey(each), each])).values(),
];

function chunksOf(entries: readonly RowEdits[], first: number): [string, RowEdits[]][] {
  return Array.from({ length: Math.ceil(entries.length / CHUNK_ENTRIES) }, (_, at) => [
    String(first + at),
    entries.slice(at * CHUNK_ENTRIES, (at + 1) * CHUNK_ENTRIES),
  ]);
}

/**
 * The edit times that syncs have brought, oldest first. A sync rewrites only the last chunk, except
 * when the log's length passes a power of two. The cache's state holds the number of chunks.
 */
export class EditLog {
  constructor(private readonly store: JsonStore) {}

  /** Gives the new number of chunks. Repeating it after a crash gives the same times. */
  async append(chunkCount: number, edits: readonly RowEdits[]): Promise<number> {
    if (edits.length === 0) return chunkCount;
    const first = Math.max(chunkCount - 1, 0);
    const [last] = await this.store.get([String(first)]);
    const chunks = chunksOf(withoutSuperseded([...entriesIn(last), ...edits]), first);
    await this.store.set(chunks);
    const count = first + chunks.length;
    const passesPowerOfTwo = Math.clz32(count) < Math.clz32(Math.max(chunkCount, 2));
    return passesPowerOfTwo ? this.shorten(count) : count;
  }

  async read(chunkCount: number): Promise<RowEdits[]> {
    const keys = Array.from({ length: chunkCount }, (_, at) => String(at));
    return (await this.store.get(keys)).flatMap(entriesIn);
  }

  /** Entries only move towards the start, so going key by key from there loses none in a crash. */
  private async shorten(chunkCount: number): Promise<number> {
    const chunks = chunksOf(withoutSuperseded(await this.read(chunkCount)), 0);
    if (chunks.length > chunkCount / 2) return chunkCount;
    for (const chunk of chunks) await this.store.set([chunk]);
    for (let at = chunks.length; at < chunkCount; at++) await this.store.remove([String(at)]);
    return chunks.length;
  }
}
