import {
  countsAs,
  distinctEntries,
  newestFirst,
  sourcesOfDetails,
  type TreeRecord,
  type WorkType,
} from '@bonsai/domain';
import { currentCollection } from './collection';
import { readHistory } from './history';

interface Depth {
  /** For each kind, how many of its last saves give a tree to read. */
  saves: number;
  records: number;
  type?: WorkType;
}

/** The summaries say which trees to read, and the read passes over every chunk that has no details. */
async function readNewest(
  among: readonly string[],
  { saves, records: limit, type }: Depth,
): Promise<TreeRecord[]> {
  const pages = await Promise.all(
    sourcesOfDetails(among, currentCollection().summaries, saves)
      .filter(({ kind }) => !type || countsAs(kind, type))
      .map(({ tallyKey: kind, treeIds }) =>
        readHistory({ table: 'records', treeIds, kind, limit }),
      ),
  );
  return pages.flatMap(({ rows }) => rows).sort(newestFirst('records'));
}

/** The newest different entries with details: first those of these trees, then those of the others. */
async function readEntries(treeIds: readonly string[], depth: Depth): Promise<TreeRecord[]> {
  const own = new Set(treeIds);
  const others = [...currentCollection().trees.keys()].filter((id) => !own.has(id));
  const read = await Promise.all([readNewest(treeIds, depth), readNewest(others, depth)]);
  return distinctEntries(read.flat());
}

/** For the record sheet, which has to open at once. */
export function readRecentEntries(treeIds: readonly string[]): Promise<TreeRecord[]> {
  return readEntries(treeIds, { saves: 1, records: 3 });
}

/** For a form's suggestions. */
export function readEntriesOfType(
  type: WorkType,
  treeIds: readonly string[],
): Promise<TreeRecord[]> {
  return readEntries(treeIds, { saves: 4, records: 16, type });
}
