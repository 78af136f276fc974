import { perTable, Refusal, type Deletion, type Row, type Table } from '@bonsai/domain';
import { sql, type Expression } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import type { List } from '../database/database';
import type { AccountTransaction } from './account-transaction';
import { COLUMNS, rowsAsJson } from './columns';

// A short batch can name thousands of long stories. These bound the memory that it takes.
const ROWS_AT_A_TIME = 128;
const MAX_MIB = 100;

const BY_ID = perTable((table) => ({
  rows: compiledOnce(
    (dialect, account: number, ids: List) =>
      sql<{ json: Buffer }>`
      select ${rowsAsJson(dialect)[table]} json from ${sql.table(table)}
      where account = ${account} and ${dialect.among('id', ids)}`,
  ),
  ids: compiledOnce(
    (dialect, account: number, ids: List) => sql<{ json: string }>`
    select ${dialect.jsonValues('id')} json from ${sql.table(table)}
    where account = ${account} and ${dialect.among('id', ids)}`,
  ),
  tombstones: compiledOnce(
    (dialect, account: number, ids: List) => sql<Deletion>`
    select "table", id, "bonsaiId", date from deleted
    where account = ${account} and "table" = ${sql.lit(table)} and ${dialect.among('id', ids)}`,
  ),
}));

// An earlier release let merges grow a story past what a batch may load.
const treesWithoutStories = compiledOnce((dialect, account: number, ids: List) => {
  const columns = COLUMNS.bonsai.map((name) =>
    name === 'story' ? sql`'' as story` : sql.ref(name),
  );
  return sql<{ json: Buffer }>`select ${rowsAsJson(dialect).bonsai} json
    from (select ${sql.join(columns)}, stamp from bonsai
      where account = ${account} and ${dialect.among('id', ids)}) as trees`;
});

export async function rowsById<T extends Table>(
  transaction: AccountTransaction,
  table: T,
  ids: string[],
): Promise<Row<T>[]> {
  const isToBeDeleted = (id: string): boolean =>
    table === 'bonsai' && transaction.treesToDelete.has(id);
  const storyless = await readRows<T>(transaction, treesWithoutStories, ids.filter(isToBeDeleted));
  const rest = ids.filter((id) => !isToBeDeleted(id));
  return storyless.concat(await readRows<T>(transaction, BY_ID[table].rows, rest));
}

async function readRows<T extends Table>(
  transaction: AccountTransaction,
  select: typeof treesWithoutStories,
  ids: string[],
): Promise<Row<T>[]> {
  const found: Row<T>[] = [];
  for (let start = 0; start < ids.length; start += ROWS_AT_A_TIME) {
    const some = transaction.dialect.list(ids.slice(start, start + ROWS_AT_A_TIME));
    const json = (await select(transaction, transaction.account, some)).rows[0]?.json as Buffer;
    transaction.loaded += json.length;
    if (transaction.loaded > MAX_MIB * 2 ** 20) {
      throw new Refusal(
        413,
        null,
        `The rows that one batch changes can hold at most ${MAX_MIB} MiB`,
      );
    }
    found.push(...(JSON.parse(json.toString()) as Row<T>[]));
  }
  return found;
}

export async function idsWhere(
  transaction: AccountTransaction,
  table: Table,
  condition: Expression<boolean>,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`select id from ${sql.table(table)}
    where account = ${transaction.account} and ${condition}`.execute(transaction.queries);
  return rows.map(({ id }) => id);
}

export async function rowsWhere<T extends Table>(
  transaction: AccountTransaction,
  table: T,
  condition: Expression<boolean>,
): Promise<Row<T>[]> {
  return rowsById(transaction, table, await idsWhere(transaction, table, condition));
}

export async function existingIds(
  transaction: AccountTransaction,
  table: Table,
  ids: string[],
): Promise<string[]> {
  const { rows } = await BY_ID[table].ids(
    transaction,
    transaction.account,
    transaction.dialect.list(ids),
  );
  return JSON.parse(String(rows[0]?.json)) as string[];
}

export async function tombstonesById(
  transaction: AccountTransaction,
  table: Table,
  ids: string[],
): Promise<Deletion[]> {
  if (ids.length === 0) return [];
  return (
    await BY_ID[table].tombstones(transaction, transaction.account, transaction.dialect.list(ids))
  ).rows;
}
