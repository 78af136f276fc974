import type { Photo } from '@bonsai/domain';
import { countList } from '@/core/format';
import type { Account } from '@/services/account';
import type { Entry } from '@/services/outbox/outbox';
import { currentAccount } from '@/stores/session';

/** What has not reached the server, such as "2 changes and 1 photo". Empty when all is sent. */
export async function unsentInWords({ replica, uploader }: Account): Promise<string> {
  const photos = await uploader.waitingPhotos();
  return countList({ change: replica.view.getState().unsent.length, photo: photos.length });
}

/** Sends these again now, also those that were set aside. */
export async function sendAgain(
  changes: readonly Entry[],
  photos: readonly Photo[],
): Promise<void> {
  const account = currentAccount();
  for (const { id, refusal } of changes) if (refusal) await account.syncer.retry(id);
  await account.uploader.forgetFailure(...photos.map(({ storagePath }) => storagePath));
  await account.syncNow();
}
