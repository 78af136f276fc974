import { sql } from 'kysely';
import pLimit from 'p-limit';
import { isAmong } from '../database/database';
import type { Services } from '../services';
import { DAY } from '../time';
import { thumbKey } from './file-keys';
import { IS_IN_USE } from './file-rows';

/** How long a file outlives its last row, for an Undo or a clone that was made offline. */
const GRACE_MS = 7 * DAY;

/** The rows go last, so that a failure leaves the work for the next clean-up. */
export async function eraseFiles(
  { database, files }: Services,
  rows: { key: string }[],
): Promise<void> {
  const keys = rows.map(({ key }) => key);
  await pLimit(8).map(keys, async (key) => {
    await files.remove(key);
    await files.remove(thumbKey(key));
  });
  await database.queries
    .deleteFrom('files')
    .where(isAmong(database, 'key', keys))
    .execute();
}

export async function eraseUnusedFiles(services: Services): Promise<void> {
  const { queries } = services.database;
  const now = services.now();
  const unused = sql<boolean>`not ${IS_IN_USE}`;
  const update = queries.updateTable('files');
  await update.set('eraseAt', null).where('eraseAt', 'is not', null).where(IS_IN_USE).execute();
  await update
    .set('eraseAt', now + GRACE_MS)
    .where('eraseAt', 'is', null)
    .where(unused)
    .execute();
  const due = await update
    .set('account', null)
    .where('eraseAt', '<=', now)
    .where(unused)
    .returning('key')
    .execute();
  await eraseFiles(services, due);
}
