import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { makePrivate } from '../private-files';
import type { FileStore } from './file-store';

export const PARTIAL = '.partial';

/** Makes a file, or a folder's list of names, outlast a power cut. */
export async function flush(path: string): Promise<void> {
  // Windows cannot flush a folder, and journals its names by itself.
  if (process.platform === 'win32') return;
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export async function openFolderStore(root: string): Promise<FileStore> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  makePrivate(root);
  return {
    async put(key, bytes) {
      const path = join(root, key);
      try {
        await writeFile(path + PARTIAL, bytes, { flush: true, mode: 0o600 });
        await rename(path + PARTIAL, path);
      } catch (error) {
        await rm(path + PARTIAL, { force: true });
        throw error;
      }
      await flush(dirname(path));
    },
    get: (key) => open(join(root, key)).then((handle) => handle.createReadStream(), unlessMissing),
    size: (key) => stat(join(root, key)).then(({ size }) => size, unlessMissing),
    async remove(key) {
      await rm(join(root, key), { force: true });
      await rm(join(root, key) + PARTIAL, { force: true });
    },
  };
}
