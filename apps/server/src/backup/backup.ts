import { existsSync } from 'node:fs';
import { mkdir, readdir, rename } from 'node:fs/promises';
import type { Config } from '../config';
import { flush, PARTIAL } from '../photos/folder-store';
import { databaseIn } from '../services';
import { copyDatabase, copyPhotos, refuseOutsideDatabase } from './copy';

export async function backup(config: Config, folder: string): Promise<void> {
  refuseOutsideDatabase(config);
  if (!existsSync(databaseIn(config.dataDir))) {
    throw new Error(`DATA_DIR (${config.dataDir}) holds no database`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} is not empty`);
  // The database is copied first, so that every file it names exists, and gets its name last, so
  // that a backup which was cut short cannot be restored.
  const database = databaseIn(folder);
  await copyDatabase(databaseIn(config.dataDir), database + PARTIAL);
  await copyPhotos(config.dataDir, folder);
  await rename(database + PARTIAL, database);
  await flush(folder);
}
