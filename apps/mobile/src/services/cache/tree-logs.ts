import {
  OWNED_TABLES,
  treeIdsOf,
  withDefaults,
  type Day,
  type OwnedRow,
  type OwnedTable,
  type Place,
  type RowLists,
} from '@bonsai/domain';
import QuickLRU from 'quick-lru';
import type { JsonStore } from '../storage/json-store';
import {
  firstRecordDay,
  groupByChunk,
  keepWaiting,
  mayWait,
  rewriteChunk,
  type ChunkChange,
  type Filed,
} from './chunk-changes';
import { ChunkLists } from './chunk-lists';
import { tally, untimedChunks, withWaitingRows, type Chunk } from './chunks';
import { readIntact } from './damage';

export interface TreeChunk {
  treeId: string;
  chunk: Chunk;
}

/** The days of one tree that a sync has touched, with all the rows that they now hold. */
export interface ChangedDays {
  table: OwnedTable;
  treeId: string;
  days: ReadonlySet<Day>;
  rows: OwnedRow[];
}

const keyOf = ({ treeId, chunk }: TreeChunk): string => `${treeId}/${chunk.number}`;

/**
 * Each tree's records, to-dos and photos, in chunks by day, with a list of the chunks under the
 * tree's id. Reading or changing a day costs one chunk, however long the history.
 */
export class TreeLogs {
  readonly lists: ChunkLists;
  private readonly recent = new QuickLRU<string, OwnedRow[]>({ maxSize: 600 });

  constructor(
    private readonly store: JsonStore,
    private readonly isCached: (treeId: string) => boolean,
  ) {
    this.lists = new ChunkLists(store, isCached);
  }

  async rowsOf(chunks: readonly TreeChunk[]): Promise<OwnedRow[][]> {
    const keys = chunks.map(keyOf);
    const found = new Map(keys.map((key) => [key, this.recent.get(key)]));
    const missing = chunks.filter((each) => !found.get(keyOf(each)));
    const stored = await readIntact<OwnedRow[]>(this.store, missing.map(keyOf));
    missing.forEach((each, index) => {
      const key = keyOf(each);
      const rows = (stored[index] ?? []).map((row) => withDefaults(each.chunk.table, row));
      found.set(key, rows);
      this.recent.set(key, rows);
    });
    return chunks.map((each) => withWaitingRows(found.get(keyOf(each)) ?? [], each.chunk));
  }

  /** Safe to repeat after a crash at any point. */
  async apply(left: readonly Place[], arrived: RowLists): Promise<ChangedDays[]> {
    const newTrees = new Set(arrived.bonsai.map(({ id }) => id).filter((id) => !this.isCached(id)));
    const owners = [left, ...OWNED_TABLES.map((table) => arrived[table])].flatMap(treeIdsOf);
    const treeIds = [...new Set([...owners, ...newTrees])];
    const before = await this.lists.read(treeIds, firstRecordDay(left, arrived));
    const lists = new Map([...before].map(([treeId, chunks]) => [treeId, [...chunks]]));
    const filed = await this.file(groupByChunk(lists, left, arrived), lists);
    await this.write(
      filed,
      new Map([...lists].filter(([id, list]) => list.length > 0 || newTrees.has(id))),
    );
    return filed.map(({ change: { treeId, chunk, days }, rowsOfDays }) => ({
      table: chunk.table,
      treeId,
      days,
      rows: rowsOfDays,
    }));
  }

  /** Counts again wherever a tree's newest records lack their times. */
  async addMissingTimes(treeIds: readonly string[]): Promise<void> {
    const changedLists: [string, Chunk[]][] = [];
    for (const [treeId, list] of await this.lists.read(treeIds)) {
      const untimed = untimedChunks(list);
      if (untimed.length === 0) continue;
      const rows = await this.rowsOf(untimed.map((chunk) => ({ treeId, chunk })));
      const recounted = list.map((chunk) => {
        const own = rows[untimed.indexOf(chunk)];
        return own ? { ...chunk, tallies: tally('records', own) } : chunk;
      });
      changedLists.push([treeId, recounted]);
    }
    await this.lists.write(new Map(changedLists));
  }

  async drop(treeIds: string[]): Promise<void> {
    const lists = await this.lists.read(treeIds);
    const keys = [...lists].flatMap(([treeId, list]) =>
      list.map((chunk) => keyOf({ treeId, chunk })),
    );
    await this.store.remove(keys);
    await this.lists.remove(treeIds);
  }

  /** Takes the changes into `lists`, and reads only the chunks that are to be written. */
  private async file(changes: ChunkChange[], lists: Map<string, Chunk[]>): Promise<Filed[]> {
    const waiting = new Set(changes.filter(mayWait));
    const toRead = changes.filter((change) => change.isStored && !waiting.has(change));
    const held = await this.rowsOf(toRead);
    const heldBy = new Map(toRead.map((change, index) => [change, held[index]]));
    return changes.map((change) => {
      const list = lists.get(change.treeId) ?? [];
      return waiting.has(change)
        ? keepWaiting(list, change)
        : rewriteChunk(list, change, heldBy.get(change) ?? []);
    });
  }

  /** A chunk is stored before a list names it, and removed only when none does. */
  private async write(filed: Filed[], lists: Map<string, Chunk[]>): Promise<void> {
    const written = filed.flatMap(({ change: { treeId }, toStore }) =>
      toStore.map(({ chunk, rows }, index) => ({
        key: keyOf({ treeId, chunk }),
        rows,
        isNewest: index === toStore.length - 1,
      })),
    );
    await this.store.set(written.map(({ key, rows }) => [key, rows]));
    await this.lists.write(lists);
    // A long sync goes on with each tree's newest chunk, which the others must not push out.
    for (const { key, rows, isNewest } of written) {
      if (isNewest) this.recent.set(key, rows);
      else this.recent.delete(key);
    }
    await this.store.remove(filed.flatMap(({ change, isSplit }) => (isSplit ? keyOf(change) : [])));
  }
}
