import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from './database';
import { firstTables } from './migrations/1-first-tables';
import { trunkWidth } from './migrations/2-trunk-width';
import { format3 } from './migrations/3';

/** Only ever add to this list. A database's format is the number of these that it has had. */
const MIGRATIONS = [firstTables, trunkWidth, format3];

export function refuseNewerFormat(format: number): void {
  if (format <= MIGRATIONS.length) return;
  throw new Error(
    `the database has format ${format}, and this release knows up to ${MIGRATIONS.length}. ` +
      'Install a newer release. Nothing was changed.',
  );
}

/** All in one transaction, which Kysely's own migrator does not offer on SQLite. */
export function migrate(database: Database): Promise<void> {
  const { dialect } = database;
  return database.write(async (queries) => {
    await dialect.lockSchema.execute(queries);
    await sql`create table if not exists server (format integer not null, epoch text not null)`.execute(
      queries,
    );
    const found = await queries.selectFrom('server').select('format').executeTakeFirst();
    const format = found?.format ?? 0;
    refuseNewerFormat(format);
    if (!found)
      await queries.insertInto('server').values({ format, epoch: randomUUID() }).execute();
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < format) continue;
      await migration({ queries, dialect });
      await queries
        .updateTable('server')
        .set('format', index + 1)
        .execute();
    }
  });
}
