import { inAccountTransaction } from '../collection/account-transaction';
import { withoutMessage } from '../log';
import { eraseFiles } from '../photos/erase-files';
import type { Services } from '../services';
import { eraseRows } from './erase-rows';

export async function deleteAccount(services: Services, uid: string): Promise<void> {
  const { account, files } = await inAccountTransaction(
    services,
    uid,
    async ({ queries, account }) => {
      await queries.deleteFrom('accounts').where('id', '=', account).execute();
      const files = await queries
        .updateTable('files')
        .set({ account: null, eraseAt: 0 })
        .where('account', '=', account)
        .returning('key')
        .execute();
      return { account, files };
    },
  );
  // The account is gone by now, whatever fails below. The hourly clean-up tries again.
  const report = (what: string) => (error: unknown) =>
    services.log(`A deleted account's ${what} are not erased yet: ${withoutMessage(error)}`);
  await eraseRows(services.database, account).catch(report('rows'));
  await eraseFiles(services, files).catch(report('files'));
}
