import { lstat, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from './time';

const PREFIX = 'bonsai-request-';

// Servers can share TMPDIR, and in containers a process id too. So a folder in use is touched
// regularly, and one that has long been untouched belongs to a server that was killed.
const TOUCH_EVERY_MS = MINUTE;
const ABANDONED_AFTER_MS = 10 * MINUTE;

const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** Gives a request a private folder for as long as it works. */
export async function withTemporaryFolder<Result>(
  use: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), PREFIX));
  const touch = (): void => void utimes(folder, new Date(), new Date()).catch(() => undefined);
  const touching = setInterval(touch, TOUCH_EVERY_MS).unref();
  try {
    return await use(folder);
  } finally {
    clearInterval(touching);
    await remove(folder);
  }
}

/** Erases the uploads and export sheets that a killed server of this user left behind. */
export async function eraseAbandonedFolders(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(PREFIX)) continue;
    const folder = join(tmpdir(), name);
    // Its request may have ended since the listing.
    const found = await lstat(folder).catch(() => undefined);
    if (!found || found.uid !== (process.getuid?.() ?? found.uid)) continue;
    if (Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) await remove(folder);
  }
}
