import { sql } from 'kysely';
import type { Scope } from '../../database';

/**
 * Starts the record of edit times and of former cursors, and gives the server its id. It runs first,
 * because `editsFrom` must be the cursor that the account had before any other step raised it.
 */
export async function editTimes({ queries, dialect }: Scope): Promise<void> {
  const statements = [
    `create table edits (account integer not null, "table" text not null, id text not null,
      stamp bigint not null, bytes integer not null, times text not null,
      primary key (account, "table", id))`,
    `create index edits_by_stamp on edits (account, stamp, bytes)`,
    `alter table accounts add column "editsFrom" bigint not null default 0`,
    `update accounts set "editsFrom" = cursor`,
    `alter table server add column id text not null default ''`,
    // A backup of this database has the same epoch, and so gets the same id.
    `update server set id = epoch`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(queries);
  await sql`create table cursors (account integer not null, cursor bigint not null,
    primary key (account, cursor)) ${dialect.storedByKey}`.execute(queries);
}
