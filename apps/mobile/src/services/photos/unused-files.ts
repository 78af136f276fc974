import { fileIdOf } from '@bonsai/domain';
import { KeptForms } from '../kept-forms';
import type { Replica } from '../sync/replica';
import { fileIdOfName } from './photo-source';

/** The names of the stored files that no photo uses, and no form that is kept. */
export async function unusedPhotoFiles(replica: Replica): Promise<string[]> {
  const names = await replica.device.files.names();
  const treeIds = names.length > 0 ? [...replica.view.getState().trees.keys()] : [];
  const { rows } = await replica.read({ table: 'photos', treeIds });
  const used = new Set(rows.map((photo) => fileIdOf(photo.storagePath)));
  const typed = JSON.stringify(await new KeptForms(replica).all());
  return names.filter(
    (name) => !used.has(fileIdOfName(name)) && !typed.includes(fileIdOfName(name)),
  );
}
