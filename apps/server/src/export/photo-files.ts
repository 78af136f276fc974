import { extname } from 'node:path';
import { distinctNames, type Collection } from '@bonsai/domain';
import pLimit from 'p-limit';
import { isAmong } from '../database/database';
import type { FileStore } from '../photos/file-store';
import { folderName } from './file-names';
import { pagesOf, type Snapshot } from './read-rows';

const SIZES_AT_ONCE = 16;

export interface PhotoFile {
  /** Its path within the ZIP. */
  name: string;
  key: string;
  size: number;
}

/** By the photo's id. A photo whose file is not on the server has none. */
export async function listPhotoFiles(
  snapshot: Snapshot,
  files: FileStore,
  trees: Collection['trees'],
  signal: AbortSignal,
): Promise<Map<string, PhotoFile>> {
  const distinct = distinctNames([], (name, number) => `${name} (${number})`);
  const folders = new Map(
    Array.from(trees.values(), ({ id, name }) => [id, distinct(`photos/${folderName(name)}`)]),
  );
  const found = new Map<string, PhotoFile>();
  for await (const photos of pagesOf(snapshot, 'photos')) {
    signal.throwIfAborted();
    const paths = photos.map(({ storagePath }) => storagePath);
    const rows = await snapshot.queries
      .selectFrom('files')
      .select(['storagePath', 'key'])
      .where('account', '=', snapshot.everyRow.account)
      .where(isAmong(snapshot, 'storagePath', paths))
      .execute();
    // The store is asked, because a restored database can name files that are gone.
    const stored = new Map(
      await pLimit(SIZES_AT_ONCE).map(
        rows,
        async ({ storagePath, key }) =>
          [storagePath, { key, size: await files.size(key) }] as const,
      ),
    );
    for (const { id, bonsaiId, takenOn, storagePath } of photos) {
      const { key, size } = stored.get(storagePath) ?? {};
      if (key === undefined || size === undefined) continue;
      const name = distinct(`${folders.get(bonsaiId)}/${takenOn}`) + extname(key);
      found.set(id, { name, key, size });
    }
  }
  return found;
}
