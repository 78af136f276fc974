import {
  compareText,
  dayOf,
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
  keptWaiting,
  runsAfter,
  type ChunkChange,
} from './chunk-changes';
import { ChunkLists } from './chunk-lists';
import {
  nextNumber,
  redatedFrom,
  tally,
  untimedChunks,
  withWaitingRows,
  type Chunk,
} from './chunks';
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
    const isStored = ({ treeId, chunk }: TreeChunk) => before.get(treeId)?.includes(chunk);
    const changedDays: ChangedDays[] = [];
    const toWrite: ChunkChange[] = [];
    for (const change of groupByChunk(lists, left, arrived)) {
      const { treeId, chunk, days } = change;
      const list = lists.get(treeId) ?? [];
      const kept = isStored(change) && keptWaiting(change);
      if (kept) {
        list[list.indexOf(chunk)] = kept.entry;
        changedDays.push({ table: chunk.table, treeId, days, rows: kept.rows });
      } else toWrite.push(change);
    }
    const stored = toWrite.filter(isStored);
    const held = await this.rowsOf(stored);
    const heldBy = new Map(stored.map(({ chunk }, index) => [chunk, held[index]]));

    const written: [string, OwnedRow[]][] = [];
    const newest = new Set<string>();
    const outdated: string[] = [];
    for (const change of toWrite) {
      const { treeId, chunk, days } = change;
      const list = lists.get(treeId) ?? [];
      const { table } = chunk;
      const { stays, runs } = runsAfter(heldBy.get(chunk) ?? [], change);
      // A split goes to new keys, so the old chunk stays whole until the list stops naming it.
      const isSplit = !stays && runs.length > 1 && heldBy.has(chunk);
      const firstNumber = stays || runs.length > 1 ? nextNumber(list) : chunk.number;
      if (isSplit) outdated.push(keyOf({ treeId, chunk }));
      const replacements = runs.map(({ from, rows, tallies }, index): Chunk => {
        const replacement = {
          table,
          number: firstNumber + index,
          from,
          tallies,
          ...redatedFrom(table, rows),
        };
        const key = keyOf({ treeId, chunk: replacement });
        written.push([key, rows]);
        if (index === runs.length - 1) newest.add(key);
        return replacement;
      });
      const ofDays = runs.map(({ rows }) => rows.filter((row) => days.has(dayOf(table, row))));
      changedDays.push({ table, treeId, days, rows: ([] as OwnedRow[]).concat(...ofDays) });
      list.splice(list.indexOf(chunk), stays ? 0 : 1, ...replacements);
      list.sort((a, b) => compareText(a.from, b.from));
    }

    await this.store.set(written);
    await this.lists.write(
      new Map([...lists].filter(([id, list]) => list.length > 0 || newTrees.has(id))),
    );
    // A long sync goes on with each tree's newest chunk, which the others must not push out.
    for (const [key, rows] of written) {
      if (newest.has(key)) this.recent.set(key, rows);
      else this.recent.delete(key);
    }
    await this.store.remove(outdated);
    return changedDays;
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
}
