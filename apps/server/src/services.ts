import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createMailer, type Mailer } from './accounts/mailer';
import { usingSetting, type Config } from './config';
import type { Database } from './database/database';
import { migrate } from './database/migrate';
import { openPostgres } from './database/postgres';
import { openSqlite } from './database/sqlite';
import type { Log } from './log';
import type { FileStore } from './photos/file-store';
import { openFolderStore } from './photos/folder-store';
import { openS3Store } from './photos/s3-store';
import type { Clock } from './time';

export interface Surroundings {
  now: Clock;
  log: Log;
}

/** All that a request can reach. None of it is state that another server would need. */
export interface Services extends Surroundings {
  config: Config;
  database: Database;
  files: FileStore;
  mailer: Mailer;
  /** New at each start, so that edits on the two sides of a restore are told apart. */
  runId: string;
}

/** A backup is laid out as the data folder is. */
export const databaseIn = (folder: string): string => join(folder, 'bonsai.sqlite');
export const photosIn = (folder: string): string => join(folder, 'photos');

async function openDatabase({ databaseUrl, dataDir }: Config, log: Log): Promise<Database> {
  if (!databaseUrl) await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const database = databaseUrl ? openPostgres(databaseUrl, log) : openSqlite(databaseIn(dataDir));
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.queries.destroy();
    throw error;
  }
}

export async function openServices(config: Config, surroundings: Surroundings): Promise<Services> {
  const { s3Url, databaseUrl, dataDir } = config;
  const files = s3Url
    ? await usingSetting('S3_URL', () => openS3Store(s3Url))
    : await usingSetting('DATA_DIR', () => openFolderStore(photosIn(dataDir)));
  const database = await usingSetting(databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', () =>
    openDatabase(config, surroundings.log),
  );
  return {
    ...surroundings,
    config,
    database,
    files,
    runId: randomUUID(),
    mailer: createMailer(config, surroundings.log),
  };
}

export async function closeServices({ mailer, database }: Services): Promise<void> {
  await mailer.close();
  await database.queries.destroy();
}
