import { sql } from 'kysely';
import type { Scope } from '../database';

const STAMPED = `account integer not null, id text not null, stamp bigint not null,
  bytes integer not null`;

const ROW_TABLES = {
  gardens: `name text not null, "sortIndex" double precision not null, "createdAt" text not null`,
  substrates: `name text not null, components text not null, "createdAt" text not null`,
  bonsai: `name text not null, "gardenId" text, species text, "commonName" text, style text,
    source text, "acquiredOn" text, "estGermYear" integer, "heightCm" double precision,
    "potLengthCm" double precision,
    "potWidthCm" double precision, "potDepthCm" double precision, "potDescription" text,
    "substrateId" text, "previousGardenId" text, "coverPhotoId" text, "createdAt" text not null,
    "updatedAt" text not null, story text not null`,
  photos: `"bonsaiId" text not null, "storagePath" text not null, width integer not null,
    height integer not null, "takenOn" text not null, "uploadState" text not null,
    "createdAt" text`,
  todos: `"bonsaiId" text not null, type text not null, title text not null, "dueOn" text not null,
    "repeatDays" integer, status text not null, "doneRecordId" text, "batchId" text,
    "completionId" text, "createdAt" text not null`,
  records: `"bonsaiId" text not null, type text not null, date text not null, notes text not null,
    "photoIds" text not null, change text, "fromTodoId" text, "batchId" text,
    "createdAt" text not null`,
};

const OTHER_TABLES = {
  tokens: `"accessHash" text primary key, "refreshHash" text not null unique, "parentHash" text,
    session text not null, account integer not null references accounts on delete cascade,
    "accessUntil" bigint not null, "refreshUntil" bigint not null`,
  resets: `account integer primary key references accounts on delete cascade,
    "codeHash" text not null, tries integer not null, until bigint not null`,
  quotas: `key text primary key, used integer not null, until bigint not null`,
  deleted: `account integer not null, "table" text not null, id text not null, stamp bigint,
    bytes integer not null, "bonsaiId" text, date text, primary key (account, "table", id)`,
  moved: `${STAMPED}, "table" text not null, "bonsaiId" text not null, date text not null`,
  listings: `account integer not null, target text not null, id text not null,
    primary key (account, target, id)`,
  files: `key text primary key, account integer, "storagePath" text not null, "eraseAt" bigint,
    unique (account, "storagePath")`,
};

const LOOKUPS = [
  ['bonsai', 'gardenId'],
  ['bonsai', 'substrateId'],
  ['bonsai', 'coverPhotoId'],
  ['photos', 'storagePath'],
  ['tokens', 'session'],
];

export async function firstTables({ queries, dialect }: Scope): Promise<void> {
  await sql`create table accounts (id ${dialect.serialKey}, uid text not null unique,
    email text not null unique, "passwordHash" text not null, "createdAt" text not null,
    settings text not null, "settingsCursor" bigint not null, cursor bigint not null,
    "restoredCursor" bigint, "rowsWritten" bigint not null default 0)`.execute(queries);
  await sql`create table batches (account integer not null, id text not null,
    primary key (account, id)) ${dialect.storedByKey}`.execute(queries);
  const statements = [
    ...Object.entries(ROW_TABLES).map(
      ([name, columns]) =>
        `create table ${name} (${STAMPED}, era integer not null, ${columns},
          primary key (account, id))`,
    ),
    ...Object.entries(OTHER_TABLES).map(([name, columns]) => `create table ${name} (${columns})`),
    ...[...Object.keys(ROW_TABLES), 'deleted', 'moved'].map(
      (name) => `create index ${name}_by_stamp on ${name} (account, stamp, bytes)`,
    ),
    ...['photos', 'todos', 'records'].map(
      (name) => `create index ${name}_by_tree on ${name} (account, era, "bonsaiId")`,
    ),
    ...LOOKUPS.map(
      ([name, column]) => `create index "${name}_by_${column}" on ${name} (account, "${column}")`,
    ),
  ];
  for (const statement of statements) await sql.raw(statement).execute(queries);
}
