import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { usingSetting, type Config } from '../config';
import type { Database } from '../database/database';
import { migrate } from '../database/migrate';
import { openSqlite } from '../database/sqlite';
import { readKey } from '../photos/file-keys';
import { databaseIn } from '../services';
import { copyDatabase, copyPhotos, photoNames, refuseOutsideDatabase } from './copy';

/** Tells every device, at its next sync, to send back what the server no longer has. */
export function startEpoch(database: Database): Promise<void> {
  return database.write(async (queries) => {
    await queries.updateTable('server').set('epoch', randomUUID()).execute();
    await queries
      .updateTable('accounts')
      .set('restoredCursor', sql`cursor`)
      .execute();
  });
}

/** Files that are newer than the backup go back to their accounts, for the rows that devices return. */
function adoptFiles(database: Database, keys: string[]): Promise<void> {
  return database.write(async (queries) => {
    await sql`delete from files where account is null`.execute(queries);
    for (const key of keys) {
      const { uid, storagePath } = readKey(key) ?? {};
      if (!uid) continue;
      for (const account of [sql`(select id from accounts where uid = ${uid})`, null]) {
        await sql`insert into files (key, account, "storagePath")
          values (${key}, ${account}, ${storagePath}) on conflict do nothing`.execute(queries);
      }
    }
    await sql`update files set "eraseAt" = null`.execute(queries);
    await sql`update photos set "uploadState" = 'uploaded' where (account, "storagePath") in
      (select account, "storagePath" from files)`.execute(queries);
  });
}

async function prepare(path: string, keys: () => Promise<string[]>): Promise<void> {
  const database = openSqlite(path);
  try {
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check`.execute(
      database.queries,
    );
    if (rows[0]?.quick_check !== 'ok') throw new Error('its database is damaged');
    await migrate(database);
    await adoptFiles(database, await keys());
    await startEpoch(database);
  } finally {
    await database.queries.destroy();
  }
}

/** Gives the folder in which the replaced database is kept, if there was one. */
export async function restore(config: Config, folder: string): Promise<string | undefined> {
  refuseOutsideDatabase(config);
  if (!existsSync(databaseIn(folder))) throw new Error(`${folder} holds no finished backup`);
  const { dataDir } = config;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    await usingSetting('The backup', async () => {
      await copyDatabase(databaseIn(folder), databaseIn(scratch));
      await prepare(databaseIn(scratch), async () => [
        ...(await photoNames(dataDir)),
        ...(await photoNames(folder)),
      ]);
    });
    const live = databaseIn(dataDir);
    const kept = existsSync(live) ? await mkdtemp(join(dataDir, 'before-restore-')) : undefined;
    if (kept) await usingSetting('DATA_DIR', () => copyDatabase(live, databaseIn(kept)));
    await copyPhotos(folder, dataDir);
    await copyDatabase(databaseIn(scratch), live);
    return kept;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
