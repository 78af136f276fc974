import {
  coverOf,
  EMPTY_SUMMARY,
  groupBy,
  LAST_DAY,
  ownerReference,
  sumTallies,
  type Draft,
  type Summaries,
  type Summary,
  type Tallies,
  type Tree,
  type TreeRecord,
} from '@bonsai/domain';
import { chunkFor, tally } from './chunks';
import { readLog } from './read-log';
import type { TreeLogs } from './tree-logs';

/** The trees whose summaries are out of date. */
export interface OutdatedTrees {
  records: readonly Tree[];
  covers: readonly Tree[];
}

export interface SummarySource {
  /** Called only when history has to be read, so that an everyday save never waits for a sync. */
  withLogs<Result>(use: (logs: TreeLogs) => Promise<Result>): Promise<Result>;
  stored: Summaries;
  unsent?: {
    draft: Draft;
    /** What the draft made of the summaries so far. */
    summaries: Summaries;
    /** The stored records that the draft edits or deletes. */
    shadowed: Iterable<TreeRecord>;
    /** Given if these records are all that the summaries so far lack. */
    added?: readonly TreeRecord[] | undefined;
  };
}

/** Sums each tree's chunks. Only a chunk that holds a shadowed record is read and counted again. */
async function storedTallies(
  logs: TreeLogs,
  treeIds: string[],
  shadowed: Map<string, TreeRecord[]>,
  draft?: Draft,
): Promise<Map<string, Tallies[]>> {
  const [firstDay = LAST_DAY] = [...shadowed.values()]
    .flat()
    .map(({ date }) => date)
    .sort();
  const lists = [...(await logs.lists.read(treeIds, firstDay))];
  const chunks = lists.flatMap(([treeId, list]) => {
    const own = new Set(shadowed.get(treeId)?.map(({ date }) => chunkFor(list, 'records', date)));
    return [...own].flatMap((chunk) => (chunk ? [{ treeId, chunk }] : []));
  });
  const rows = await logs.rowsOf(chunks);
  const recounted = new Map(
    chunks.map(({ chunk }, index) => {
      const kept = rows[index]?.filter(({ id }) => !draft?.touches('records', id));
      return [chunk, tally('records', kept ?? [])];
    }),
  );
  return new Map(
    lists.map(([treeId, list]) => [
      treeId,
      list
        .filter(({ table }) => table === 'records')
        .map((chunk) => recounted.get(chunk) ?? chunk.tallies)
        .reverse(),
    ]),
  );
}

async function countRecords(
  trees: readonly Tree[],
  source: SummarySource,
): Promise<[string, Partial<Summary>][]> {
  const { stored, unsent } = source;
  if (unsent?.added) {
    return [...groupBy(unsent.added, (record) => record.bonsaiId)].map(([id, added]) => {
      const soFar = (unsent.summaries.get(id) ?? stored.get(id))?.records ?? {};
      return [id, { records: sumTallies([soFar, tally('records', added)]) }];
    });
  }
  const shadowed = groupBy(unsent?.shadowed ?? [], (record) => record.bonsaiId);
  // Unsent records that are only added leave the stored counts as they are.
  const toRead = trees.map(({ id }) => id).filter((id) => !unsent || shadowed.has(id));
  const read =
    toRead.length > 0
      ? await source.withLogs((logs) => storedTallies(logs, toRead, shadowed, unsent?.draft))
      : undefined;
  return trees.map(({ id }) => {
    const kept = read?.get(id) ?? [stored.get(id)?.records ?? {}];
    const added = unsent?.draft.written.referrers(ownerReference('records'), id) ?? [];
    return [id, { records: sumTallies([...kept, tally('records', added as TreeRecord[])]) }];
  });
}

async function findCovers(
  trees: readonly Tree[],
  source: SummarySource,
): Promise<[string, Partial<Summary>][]> {
  if (trees.length === 0) return [];
  const query = { table: 'photos' as const, treeIds: trees.map(({ id }) => id) };
  const { rows } = await source.withLogs((logs) => readLog(logs, query, source.unsent?.draft));
  const photosOf = groupBy(rows, (photo) => photo.bonsaiId);
  return trees.map(({ id, coverPhotoId }) => [
    id,
    { cover: coverOf(coverPhotoId, photosOf.get(id) ?? []) },
  ]);
}

/** The new summaries of these trees, for a sync page that is stored and for unsent changes alike. */
export async function summarise(
  outdated: OutdatedTrees,
  source: SummarySource,
): Promise<Map<string, Summary>> {
  const changes = [
    ...(await countRecords(outdated.records, source)),
    ...(await findCovers(outdated.covers, source)),
  ];
  const summaries = new Map<string, Summary>();
  for (const [id, change] of changes) {
    const before = summaries.get(id) ?? source.unsent?.summaries.get(id) ?? source.stored.get(id);
    summaries.set(id, { ...(before ?? EMPTY_SUMMARY), ...change });
  }
  return summaries;
}

/** Each tree that these ids name, once. A deleted tree is left out. */
export function treesAmong(
  ids: Iterable<string>,
  treeOf: (id: string) => Tree | undefined,
): Tree[] {
  return [...new Set(ids)].flatMap((id) => treeOf(id) ?? []);
}
