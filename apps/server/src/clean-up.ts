import { eraseAbandonedRows } from './accounts/erase-rows';
import { eraseUnusedFiles } from './photos/erase-files';
import type { Services } from './services';
import { keepSpareRoom } from './storage/disk-reserve';
import { eraseAbandonedFolders } from './temporary-folders';

/** Removes what has outlived its use. Any number of servers may run it at once. */
export async function cleanUp(services: Services): Promise<void> {
  const { queries } = services.database;
  const now = services.now();
  await queries
    .deleteFrom('tokens')
    .where('accessUntil', '<=', now)
    .where('refreshUntil', '<=', now)
    .execute();
  for (const table of ['resets', 'quotas'] as const) {
    await queries.deleteFrom(table).where('until', '<=', now).execute();
  }
  await eraseAbandonedRows(services.database);
  await eraseUnusedFiles(services);
  await keepSpareRoom(services);
  await eraseAbandonedFolders();
}
