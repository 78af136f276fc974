import { rmSync, statfsSync } from 'node:fs';
import { rm, stat, writeFile } from 'node:fs/promises';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { Refusal } from '@bonsai/domain';
import { sql } from 'kysely';
import { JOURNAL_BYTES } from '../database/sqlite-journal';
import type { Services } from '../services';

/**
 * A file that is given up when something else has used up the reserve as well. The journal must fit into
 * its room, or it could never start over.
 */
const SPARE_BYTES = 1.5 * JOURNAL_BYTES;
const PIECE_BYTES = 2 ** 20;
const spareIn = (dataDir: string): string => join(dataDir, 'spare-room');

export const diskFull = (): Refusal =>
  new Refusal(507, null, 'The disk of the server is full. Nothing of this was saved.');

function freeBytes(folder: string): number {
  const { bavail, bsize, blocks } = statfsSync(folder);
  // Some network file systems tell no sizes.
  return blocks > 0 ? bavail * bsize : Infinity;
}

/** SQLite does not shrink its file, and fills the pages of deleted rows first. */
async function freePageBytes({ database }: Services): Promise<number> {
  const { rows } = await sql<{ bytes: number }>`
    select freelist_count * page_size as bytes from pragma_freelist_count, pragma_page_size
  `.execute(database.queries);
  return rows[0]?.bytes ?? 0;
}

/** Whether more can be stored and still leave the reserve, which is for signing in and deleting. */
export async function hasRoomFor(services: Services, kind: 'rows' | 'photos'): Promise<boolean> {
  const { dataDir, databaseUrl, s3Url, diskReserveBytes } = services.config;
  if (kind === 'rows' ? databaseUrl : s3Url) return true;
  const free = freeBytes(dataDir);
  if (free >= diskReserveBytes) return true;
  // Even a row that goes into a free page is first written to the journal.
  if (kind === 'photos' || free < diskReserveBytes / 2) return false;
  return free + (await freePageBytes(services)) >= diskReserveBytes;
}

export async function refuseWithoutRoom(
  services: Services,
  kind: 'rows' | 'photos',
): Promise<void> {
  if (!(await hasRoomFor(services, kind))) throw diskFull();
}

export function giveUpSpareRoomIfFull({ config: { dataDir, databaseUrl } }: Services): void {
  if (!databaseUrl && freeBytes(dataDir) < SPARE_BYTES) rmSync(spareIn(dataDir), { force: true });
}

/** Zeros would take no room on a file system that compresses. Small pieces take little memory. */
function* noise(bytes: number): Generator<Buffer> {
  for (let left = bytes; left > 0; left -= PIECE_BYTES) {
    yield randomBytes(Math.min(left, PIECE_BYTES));
  }
}

export async function keepSpareRoom({ config }: Services): Promise<void> {
  const { dataDir, databaseUrl, diskReserveBytes } = config;
  if (databaseUrl || freeBytes(dataDir) < diskReserveBytes + 2 * SPARE_BYTES) return;
  const path = spareIn(dataDir);
  if ((await stat(path).catch(() => undefined))?.size === SPARE_BYTES) return;
  await rm(path, { force: true });
  await writeFile(path, noise(SPARE_BYTES), { mode: 0o600 });
}
