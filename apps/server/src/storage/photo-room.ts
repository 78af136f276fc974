import { Refusal } from '@bonsai/domain';
import { sql } from 'kysely';
import { eraseFiles } from '../photos/erase-files';
import { IS_IN_USE } from '../photos/file-rows';
import type { Services } from '../services';
import { diskFull, hasRoomFor } from './disk-reserve';

const ownedBy = (uid: string) =>
  sql<boolean>`files.account = (select id from accounts where uid = ${uid})`;

async function whyNoRoom(services: Services, uid: string): Promise<Refusal | undefined> {
  const { photoQuotaBytes } = services.config;
  const { rows } = await sql<{ bytes: number }>`
    select coalesce(sum(bytes), 0) as bytes from files where ${ownedBy(uid)}
  `.execute(services.database.queries);
  if ((rows[0]?.bytes ?? 0) >= photoQuotaBytes) {
    const limit = `${(photoQuotaBytes / 1e6).toLocaleString('en')} MB`;
    const message = `An account can hold ${limit} of photos. Delete some to make room.`;
    return new Refusal(413, 'file', message);
  }
  return (await hasRoomFor(services, 'photos')) ? undefined : diskFull();
}

/** Refuses unless one more photo fits. Where none does, the account's deleted photos go early. */
export async function makeRoomForPhoto(services: Services, uid: string): Promise<void> {
  if (!(await whyNoRoom(services, uid))) return;
  const unused = await services.database.queries
    .updateTable('files')
    .set({ account: null, eraseAt: 0 })
    .where(ownedBy(uid))
    .where(sql<boolean>`not ${IS_IN_USE}`)
    .returning('key')
    .execute();
  await eraseFiles(services, unused);
  const refusal = await whyNoRoom(services, uid);
  if (refusal) throw refusal;
}
