import { sql } from 'kysely';
import type { Scope } from '../database';

/** Each column is given in SQL, such as `"tagIds" text not null default '[]'`. */
export async function addColumns(
  { queries }: Scope,
  table: string,
  columns: readonly string[],
): Promise<void> {
  for (const column of columns) {
    await sql.raw(`alter table ${table} add column ${column}`).execute(queries);
  }
}

/** Makes a table that `/sync` lists. `columns` are the row's fields other than `id`, in SQL. */
export async function addRowTable(
  { queries }: Scope,
  table: string,
  columns: string,
): Promise<void> {
  const statements = [
    `create table ${table} (account integer not null, id text not null, stamp bigint not null,
      bytes integer not null, era integer not null, ${columns}, primary key (account, id))`,
    `create index ${table}_by_stamp on ${table} (account, stamp, bytes)`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(queries);
}

/** The former cursor is kept, or a device that holds it would take the server for a restored one. */
async function raiseCursor(
  queries: Scope['queries'],
  account: number,
  cursor: number,
): Promise<void> {
  await sql`insert into cursors (account, cursor) select id, cursor from accounts
    where id = ${account} on conflict do nothing`.execute(queries);
  await queries.updateTable('accounts').set({ cursor }).where('id', '=', account).execute();
}

/** Switches a new property on in every account, under a new cursor, so that devices fetch that. */
export async function showProperty({ queries }: Scope, key: string): Promise<void> {
  const accounts = queries.selectFrom('accounts').select(['id', 'cursor', 'settings']);
  for (const account of await accounts.execute()) {
    const settings = JSON.parse(account.settings) as { visibleProperties: string[] };
    settings.visibleProperties.push(key);
    const cursor = account.cursor + 1;
    await raiseCursor(queries, account.id, cursor);
    await queries
      .updateTable('accounts')
      .set({ settings: JSON.stringify(settings), settingsCursor: cursor })
      .where('id', '=', account.id)
      .execute();
  }
}

export interface RowChange {
  account: number;
  id: string;
  /** Lists and objects are given as JSON text. */
  set: Record<string, string | number | null>;
}

/** Changes stored rows under new stamps, so that every device fetches them again. */
export async function changeRows(
  { queries }: Scope,
  table: string,
  changes: readonly RowChange[],
): Promise<void> {
  const lastStamps = new Map<number, number>();
  for (const { account, id, set } of changes) {
    const stamp = (lastStamps.get(account) ?? (await cursorOf(account)) * 1000) + 1;
    lastStamps.set(account, stamp);
    const values = Object.entries(set).map(([name, value]) => sql`${sql.ref(name)} = ${value}`);
    await sql`update ${sql.table(table)}
      set ${sql.join(values)}, stamp = ${stamp}, bytes = bytes + ${JSON.stringify(set).length}
      where account = ${account} and id = ${id}`.execute(queries);
  }
  for (const [account, stamp] of lastStamps) {
    await raiseCursor(queries, account, Math.ceil((stamp + 1) / 1000));
  }

  async function cursorOf(account: number): Promise<number> {
    const found = queries.selectFrom('accounts').select('cursor').where('id', '=', account);
    // The rows of a deleted account may still wait to be erased.
    return (await found.executeTakeFirst())?.cursor ?? 0;
  }
}

export async function accountIds({ queries }: Scope): Promise<number[]> {
  return (await queries.selectFrom('accounts').select('id').execute()).map(({ id }) => id);
}
