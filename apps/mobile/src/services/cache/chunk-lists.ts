import { FIRST_DAY, sumTallies, type Day } from '@bonsai/domain';
import type { JsonStore } from '../storage/json-store';
import { STORED_SIZES } from '../storage/storage';
import { nextNumber, type Chunk } from './chunks';
import { CacheDamaged, readIntact } from './damage';

/** Stands in a tree's list for its older chunks of records, which are listed under a key of their own. */
interface Older extends Omit<Chunk, 'table'> {
  table: 'older';
  /** Rises at each write, so that the earlier list stays whole until nothing names it. */
  version: number;
}

type StoredList = (Chunk | Older)[];

const olderIn = (list: StoredList = []): Older | undefined =>
  list.find((entry) => entry.table === 'older');
const withoutOlder = (list: StoredList): Chunk[] => list.filter((entry) => entry.table !== 'older');
const ofRecords = (list: StoredList): Chunk[] =>
  withoutOlder(list).filter(({ table }) => table === 'records');
const keyOf = (treeId: string, { version }: Older): string => `${treeId}/older-${version}`;

function reachesDay(list: StoredList, older: Older, day: Day): boolean {
  const next = ofRecords(list)[0]?.from;
  if (!next) throw new CacheDamaged();
  return next > day || !!older.redatedFrom?.some((each) => each >= day);
}

function summed(chunks: Chunk[], version: number): Older {
  const redatedFrom = [...new Set(chunks.flatMap((chunk) => chunk.redatedFrom ?? []))];
  const tallies = sumTallies(chunks.map((chunk) => chunk.tallies));
  return {
    table: 'older',
    version,
    number: nextNumber(chunks) - 1,
    from: '',
    tallies,
    redatedFrom,
  };
}

/**
 * Each tree's list of chunks, oldest first. Every sync of a tree rewrites its list, so that of a long
 * history has the older chunks of records summed up as one.
 */
export class ChunkLists {
  private readonly lists = new Map<string, StoredList>();
  private readonly olderLists = new Map<string, Chunk[]>();

  /** Every tree that `isCached` has a list, if only an empty one, so that a lost list shows. */
  constructor(
    private readonly store: JsonStore,
    private readonly isCached: (treeId: string) => boolean,
  ) {}

  /** Chunks of records that end before `recordsFrom` may come as one, which `isSummed`. */
  async read(treeIds: readonly string[], recordsFrom = FIRST_DAY): Promise<Map<string, Chunk[]>> {
    const missing = treeIds.filter((id) => !this.lists.has(id));
    const stored = await readIntact<StoredList>(this.store, missing, (id) => !this.isCached(id));
    missing.forEach((id, index) => this.lists.set(id, stored[index] ?? []));
    const lists = treeIds.map((id) => [id, this.lists.get(id) ?? []] as const);
    const olderChunks = await this.readOlder(
      lists.flatMap(([id, list]) => {
        const older = olderIn(list);
        return older && reachesDay(list, older, recordsFrom) ? id : [];
      }),
    );
    return new Map(
      lists.map(([id, list]) => {
        const older = olderIn(list);
        if (!older) return [id, list as Chunk[]];
        const first = olderChunks.get(id) ?? [{ ...older, table: 'records', isSummed: true }];
        return [id, [...first, ...withoutOlder(list)]];
      }),
    );
  }

  /** Takes lists as `read` gave them, with their changes. Each is replaced all at once. */
  async write(lists: ReadonlyMap<string, Chunk[]>): Promise<void> {
    const { listedChunks } = STORED_SIZES;
    const isLong = (list: Chunk[]): boolean => ofRecords(list).length > listedChunks;
    const olderChunks = await this.readOlder(
      [...lists].flatMap(([id, list]) => (list.some(isSummed) && isLong(list) ? id : [])),
    );
    const olderLists: [string, Chunk[]][] = [];
    const outdated: string[] = [];
    const stored = [...lists].map(([id, list]): [string, StoredList] => {
      const before = olderIn(this.lists.get(id));
      const listed = list.filter((chunk) => !chunk.isSummed);
      if (before && list.some(isSummed) && !isLong(list)) return [id, [before, ...listed]];
      if (before) outdated.push(keyOf(id, before));
      if (!isLong(list)) return [id, list];
      const all = [...(olderChunks.get(id) ?? []), ...ofRecords(listed)];
      const moved = new Set(all.slice(0, -Math.ceil(listedChunks / 4)));
      const older = summed([...moved], (before?.version ?? 0) + 1);
      olderLists.push([keyOf(id, older), [...moved]]);
      return [id, [older, ...listed.filter((chunk) => !moved.has(chunk))]];
    });
    await this.store.set(olderLists);
    await this.store.set(stored);
    for (const [key, list] of olderLists) this.olderLists.set(key, list);
    for (const [id, list] of stored) this.lists.set(id, list);
    await this.removeOlder(outdated);
  }

  /** The lists have to be read first. */
  async remove(treeIds: string[]): Promise<void> {
    const olderKeys = this.olderKeys(treeIds);
    await this.store.remove(treeIds);
    for (const id of treeIds) this.lists.delete(id);
    await this.removeOlder([...olderKeys.values()]);
  }

  private olderKeys(treeIds: string[]): Map<string, string> {
    return new Map(
      treeIds.flatMap((id) => {
        const older = olderIn(this.lists.get(id));
        return older ? [[id, keyOf(id, older)]] : [];
      }),
    );
  }

  private async readOlder(treeIds: string[]): Promise<Map<string, Chunk[]>> {
    const keys = this.olderKeys(treeIds);
    const missing = [...keys.values()].filter((key) => !this.olderLists.has(key));
    const stored = await readIntact<Chunk[]>(this.store, missing);
    missing.forEach((key, index) => this.olderLists.set(key, stored[index] ?? []));
    return new Map([...keys].map(([id, key]) => [id, this.olderLists.get(key) ?? []]));
  }

  private removeOlder(keys: string[]): Promise<void> {
    for (const key of keys) this.olderLists.delete(key);
    return this.store.remove(keys);
  }
}

const isSummed = (chunk: Chunk): boolean => !!chunk.isSummed;
