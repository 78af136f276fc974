import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Config } from '../config';
import { refuseNewerFormat } from '../database/migrate';
import { flush, PARTIAL } from '../photos/folder-store';
import { makeDatabasePrivate } from '../private-files';
import { photosIn } from '../services';

const ALL_PAGES = 0x7fffffff;

export function refuseOutsideDatabase({ databaseUrl }: Config): void {
  if (!databaseUrl) return;
  throw new Error(
    'DATABASE_URL is set. Use the tools of PostgreSQL, then run "new-epoch" after a restore.',
  );
}

/** Copies through SQLite, in one step under its locks, so either file may be in use by a server. */
export async function copyDatabase(from: string, to: string): Promise<void> {
  const source = new Sqlite(from, { fileMustExist: true });
  try {
    refuseNewerFormat(source.prepare('select format from server').pluck().get() as number);
    makeDatabasePrivate(to);
    await source.backup(to, { progress: () => ALL_PAGES });
  } finally {
    source.close();
  }
  await flush(to);
}

export async function photoNames(folder: string): Promise<string[]> {
  if (!existsSync(photosIn(folder))) return [];
  return (await readdir(photosIn(folder))).filter((name) => !name.endsWith(PARTIAL));
}

/** Files never change, so those that are there already are skipped. */
export async function copyPhotos(from: string, to: string): Promise<void> {
  await mkdir(photosIn(to), { recursive: true, mode: 0o700 });
  for (const name of await photoNames(from)) {
    const [source, target] = [join(photosIn(from), name), join(photosIn(to), name)];
    if (existsSync(target)) continue;
    try {
      await copyFile(source, target + PARTIAL);
    } catch (error) {
      // A running server may have erased it meanwhile.
      if (existsSync(source)) throw error;
      continue;
    }
    await flush(target + PARTIAL);
    await rename(target + PARTIAL, target);
  }
  await flush(photosIn(to));
}
