import { Refusal, type Photo } from '@bonsai/domain';
import { inAccountTransaction } from '../collection/account-transaction';
import { rowsWhere } from '../collection/find-rows';
import { storeRows } from '../collection/store-draft';
import { isAmong } from '../database/database';
import type { Services } from '../services';
import { DAY } from '../time';
import type { CleanImage } from './clean-image';
import { eraseFiles } from './erase-files';
import { newKey, thumbKey } from './file-keys';
import { keepFiles } from './file-rows';

export async function findPhoto(
  { database }: Services,
  uid: string,
  id: string,
): Promise<Pick<Photo, 'storagePath' | 'uploadState'>> {
  const photo = await database.queries
    .selectFrom('photos')
    .innerJoin('accounts', 'accounts.id', 'photos.account')
    .select(['storagePath', 'uploadState'])
    .where('uid', '=', uid)
    .where('photos.id', '=', id)
    .executeTakeFirst();
  if (!photo) throw new Refusal(404, null, 'There is no such photo');
  return photo;
}

/** Gives the file to the account and marks its rows, unless the path has a file: the first stands. */
function adopt(
  services: Services,
  uid: string,
  storagePath: string,
  { key, bytes }: { key: string; bytes: number },
): Promise<boolean> {
  return inAccountTransaction(services, uid, async (transaction) => {
    if ((await keepFiles(transaction, [storagePath])).size > 0) return false;
    const owned = { account: transaction.account, eraseAt: null };
    await transaction.queries
      .insertInto('files')
      .values({ key, storagePath, bytes, ...owned })
      .onConflict((conflict) => conflict.column('key').doUpdateSet(owned))
      .execute();
    const sharing = await rowsWhere(
      transaction,
      'photos',
      isAmong(transaction, 'storagePath', [storagePath]),
    );
    await storeRows(
      transaction,
      'photos',
      sharing.map((photo) => ({ ...photo, uploadState: 'uploaded' })),
    );
    await transaction.finish();
    return true;
  });
}

export async function addFile(
  services: Services,
  uid: string,
  storagePath: string,
  { format, full, thumb }: CleanImage,
): Promise<void> {
  const { database, files, now } = services;
  const key = newKey(uid, storagePath, format);
  const file = { key, bytes: full.length + thumb.length };
  // Noted first, so that whatever a crash leaves behind is erased in the end.
  await database.queries
    .insertInto('files')
    .values({ ...file, storagePath, eraseAt: now() + DAY })
    .execute();
  await files.put(thumbKey(key), thumb);
  await files.put(key, full);
  if (!(await adopt(services, uid, storagePath, file))) await eraseFiles(services, [file]);
}
