import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, type SqliteDatabase } from 'kysely';
import { makeDatabasePrivate } from '../private-files';
import type { Database, Dialect } from './database';
import type { Queries, Schema } from './schema';
import { sharedCommit } from './shared-commit';
import { emptyJournal, limitJournal } from './sqlite-journal';

const dialect: Dialect = {
  serialKey: sql`integer primary key autoincrement`,
  storedByKey: sql`without rowid`,
  lockSchema: sql`select 1`,
  forUpdate: sql``,
  parameter: () => '?',
  rowsEndingIn: (shared, rows) =>
    `select *, ${shared} from (values (${rows.join('),(')})) where true`,
  list: (values) => JSON.stringify(values),
  among: (column, list) => sql`${sql.ref(column)} in (select value from json_each(${list}))`,
  jsonValues: (column) => sql`json_group_array(${sql.ref(column)})`,
  // The JSON functions of SQLite 3.53.0 round a number to 15 digits.
  asJson: (column, holds) =>
    holds === 'number'
      ? `iif(typeof(${column}) = 'real', printf('%!.17g', ${column}), ${column})`
      : `json_quote(${column})`,
  // A span is read along the index of stamps. An `order by` would copy each row once more.
  joined: (text) => `group_concat(${text})`,
  bytesOf: (text) => `cast(${text} as blob)`,
};

/** Kysely prepares each statement afresh. The server has a bounded set of them, so all are kept. */
function reusingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void file.close(),
    prepare(text) {
      // SQLite rolls back by itself when the disk is full. A second rollback would hide that error.
      if (text === 'rollback' && !file.inTransaction) return file.prepare('select 1');
      const statement = statements.get(text) ?? file.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

function queriesOn(file: Sqlite.Database): Queries {
  return new Kysely<Schema>({ dialect: new SqliteDialect({ database: reusingStatements(file) }) });
}

export function openSqlite(path: string): Database {
  makeDatabasePrivate(path);
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  // A WAL file reopens at NORMAL, which does not flush at a commit.
  file.pragma('synchronous = FULL');
  file.pragma('fullfsync = ON');
  file.pragma('secure_delete = ON');
  // A statement of many rows keeps an undo log, which would otherwise go to a temporary file.
  file.pragma('temp_store = MEMORY');
  limitJournal(file);
  const queries = queriesOn(file);
  return {
    queries,
    dialect,
    read: (work) => queries.transaction().execute(work),
    async readLong(work) {
      const reader = queriesOn(new Sqlite(path, { readonly: true }));
      return reader
        .transaction()
        .execute(work)
        .finally(() => reader.destroy());
    },
    write: sharedCommit(queries),
    scrub: () => emptyJournal(file, queries),
  };
}
