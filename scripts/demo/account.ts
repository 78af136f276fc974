import { randomBytes, randomUUID } from 'node:crypto';
import type { Credentials, Tokens } from '@bonsai/domain';
import { currentDay } from '../../apps/mobile/src/core/clock';
import { createHttpApi } from '../../apps/mobile/src/services/api/http-api';
import { SampleCollection } from './collection';

/** Each sample account has a password of its own, since the server may be reachable by others. */
export async function addDemoAccount(server: string): Promise<Credentials> {
  const credentials = {
    email: `demo-${randomBytes(2).toString('hex')}@example.com`,
    password: randomBytes(6).toString('hex'),
  };
  const api = createHttpApi(server, {
    read: (): Promise<Tokens> => signedUp,
    write: () => Promise.resolve(),
  });
  const signedUp = api.signUp(credentials);
  await signedUp;
  const { keeper, paintings } = new SampleCollection(currentDay());
  await api.sendBatch({ id: randomUUID(), writes: keeper.writes });
  for (const { id, storagePath } of keeper.rows.of('photos').values()) {
    const jpeg = await paintings.get(storagePath)?.();
    if (jpeg) await api.uploadPhoto(id, new Blob([new Uint8Array(jpeg)]));
  }
  return credentials;
}
