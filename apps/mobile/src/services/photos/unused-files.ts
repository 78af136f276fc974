import { fileIdOf } from '@bonsai/domain';
import type { Replica } from '../sync/replica';
import { fileIdOfName } from './photo-source';

/** The names of the stored files that no photo uses. */
export async function unusedPhotoFiles(replica: Replica): Promise<string[]> {
  const names = await replica.device.files.names();
  const treeIds = names.length > 0 ? [...replica.view.getState().trees.keys()] : [];
  const { rows } = await replica.read({ table: 'photos', treeIds });
  const used = new Set(rows.map((photo) => fileIdOf(photo.storagePath)));
  return names.filter((name) => !used.has(fileIdOfName(name)));
}
