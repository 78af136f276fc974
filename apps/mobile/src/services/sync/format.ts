import { NotPossible } from '@bonsai/domain';
import { StorageFailed, type KeyValueStore } from '../storage/storage';

/** Raised whenever a stored shape changes, with a migration from the one before. */
const FORMAT = 1;

/** The number is stored as bare text, which every release can read. */
export async function checkFormat(storage: KeyValueStore, scope: string): Promise<void> {
  const key = `${scope}/format`;
  const format = Number((await storage.get([key]))[0]);
  if (format > FORMAT) {
    throw new NotPossible('A newer version of the app stored this collection. Update the app.');
  }
  if (format === FORMAT) return;
  await storage.set([[key, String(FORMAT)]]).catch((error: unknown) => {
    throw new StorageFailed(error);
  });
}
