import { isOwned, type Table } from '@bonsai/domain';
import { ChunkLists } from '../cache/chunk-lists';
import type { Chunk } from '../cache/chunks';
import type { JsonStore } from '../storage/json-store';
import { UNREADABLE } from '../storage/seal';
import type { MigrationStep, StoredBatch, StoredRow } from './step';

/** Bounds the memory that a long history takes. */
const KEYS_AT_A_TIME = 200;
const CHUNK_LIST = /^cache\/trees\/[^/]+(\/older-\d+)?$/;

type Rewrite = [key: string, rewrite: (value: never) => unknown];

function rewriteRow(steps: readonly MigrationStep[], table: string, row: StoredRow): StoredRow {
  return steps.reduce((result, { cachedRows }) => cachedRows?.[table]?.(result) ?? result, row);
}

function outboxRewrites(keys: string[], steps: readonly MigrationStep[]): Rewrite[] {
  const rewrite = (batch: StoredBatch): StoredBatch =>
    steps.reduce((result, step) => step.outboxEntry?.(result) ?? result, batch);
  return keys.filter((key) => key.startsWith('outbox/')).map((key) => [key, rewrite]);
}

function currentRowRewrites(keys: string[], steps: readonly MigrationStep[]): Rewrite[] {
  return keys.flatMap((key): Rewrite[] => {
    const [, table] = /^cache\/(\w+)\/\w$/.exec(key) ?? [];
    if (table === undefined) return [];
    const rewrite = (value: StoredRow): StoredRow =>
      table === 'summaries'
        ? { ...value, cover: value.cover && rewriteRow(steps, 'photos', value.cover as StoredRow) }
        : rewriteRow(steps, table, value);
    return [[key, (group: [string, StoredRow][]) => group.map(([id, row]) => [id, rewrite(row)])]];
  });
}

function waitingRowRewrites(keys: string[], steps: readonly MigrationStep[]): Rewrite[] {
  const rewrite = (list: Chunk[]): object[] =>
    list.map((chunk) => ({
      ...chunk,
      waiting: chunk.waiting?.map((row) => rewriteRow(steps, chunk.table, row)),
    }));
  return keys.filter((key) => CHUNK_LIST.test(key)).map((key) => [key, rewrite]);
}

/** The history is read only for the tables that a step names. */
async function historyRewrites(
  store: JsonStore,
  keys: string[],
  steps: readonly MigrationStep[],
): Promise<Rewrite[]> {
  const tables = steps.flatMap(({ cachedRows = {} }) => Object.keys(cachedRows));
  if (!tables.some((table) => isOwned(table as Table))) return [];
  const treeIds = keys.flatMap((key) => /^cache\/trees\/([^/]+)$/.exec(key)?.[1] ?? []);
  const lists = new ChunkLists(store.within('cache/trees'), () => false);
  const listOf = (treeId: string): Promise<Chunk[]> =>
    lists.read([treeId]).then(
      (found) => found.get(treeId) ?? [],
      () => [],
    );
  const chunks = (await Promise.all(treeIds.map(listOf))).flatMap((list, index) =>
    list
      .filter(({ table }) => tables.includes(table))
      .map(({ table, number }): Rewrite => [
        `cache/trees/${treeIds[index]}/${number}`,
        (rows: StoredRow[]) => rows.map((row) => rewriteRow(steps, table, row)),
      ]),
  );
  return [
    ...chunks,
    ...waitingRowRewrites(keys, steps),
    // The month index repeats what the rows say, so it is made again from the new ones.
    ['cache/state', (state: object) => ({ ...state, indexed: null })],
  ];
}

/** Hands over the values that the steps change, some at a time. Damaged values stay as they are. */
export async function forRewrittenValues(
  store: JsonStore,
  steps: readonly MigrationStep[],
  take: (entries: [key: string, value: unknown][]) => Promise<void>,
): Promise<void> {
  const keys = await store.keys();
  const rewrites = [
    ...outboxRewrites(keys, steps),
    ...currentRowRewrites(keys, steps),
    ...(await historyRewrites(store, keys, steps)),
  ];
  while (rewrites.length > 0) {
    const some = rewrites.splice(0, KEYS_AT_A_TIME);
    const values = await store.get(some.map(([key]) => key));
    await take(
      some.flatMap(([key, rewrite], index): [string, unknown][] => {
        const value = values[index];
        if (value === undefined || value === UNREADABLE) return [];
        const rewritten = rewrite(value as never);
        return JSON.stringify(rewritten) === JSON.stringify(value) ? [] : [[key, rewritten]];
      }),
    );
  }
}
