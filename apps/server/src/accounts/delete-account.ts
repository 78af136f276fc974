import { TABLES } from '@bonsai/domain';
import { changeAccount } from '../collection/change';
import { withoutMessage } from '../log';
import { eraseFiles } from '../photos/erase-files';
import type { Services } from '../services';

const ACCOUNT_TABLES = [...TABLES, 'deleted', 'moved', 'listings', 'batches'] as const;

export async function deleteAccount(services: Services, uid: string): Promise<void> {
  const files = await changeAccount(services, uid, async ({ queries, account }) => {
    for (const table of ACCOUNT_TABLES) {
      await queries.deleteFrom(table).where('account', '=', account).execute();
    }
    await queries.deleteFrom('accounts').where('id', '=', account).execute();
    return queries
      .updateTable('files')
      .set({ account: null, eraseAt: 0 })
      .where('account', '=', account)
      .returning('key')
      .execute();
  });
  // The account is gone by now, whatever the store says. The hourly clean-up tries again.
  await eraseFiles(services, files).catch((error) =>
    services.log(`A deleted account's files are not erased yet: ${withoutMessage(error)}`),
  );
}
