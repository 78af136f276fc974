import { isOwned, type Table } from '@bonsai/domain';
import type { JsonStore } from '../storage/json-store';
import { UNREADABLE } from '../storage/seal';
import type { MigrationStep, StoredBatch, StoredRow } from './step';

/** Bounds the memory that a long history takes. */
const KEYS_AT_A_TIME = 200;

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

/** The history is read only for the tables that a step names. */
async function historyRewrites(
  store: JsonStore,
  keys: string[],
  steps: readonly MigrationStep[],
): Promise<Rewrite[]> {
  const tables = steps.flatMap(({ cachedRows = {} }) => Object.keys(cachedRows));
  if (!tables.some((table) => isOwned(table as Table))) return [];
  const listKeys = keys.filter((key) => /^cache\/trees\/[^/]+$/.test(key));
  const chunks = (await store.get(listKeys)).flatMap((list, index) =>
    (Array.isArray(list) ? (list as { table: string; number: number }[]) : [])
      .filter(({ table }) => tables.includes(table))
      .map(({ table, number }): Rewrite => [
        `${listKeys[index]}/${number}`,
        (rows: StoredRow[]) => rows.map((row) => rewriteRow(steps, table, row)),
      ]),
  );
  // The month index repeats what the rows say, so it is made again from the new ones.
  return [...chunks, ['cache/state', (state: object) => ({ ...state, indexed: null })]];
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
