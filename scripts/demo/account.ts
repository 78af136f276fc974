import { randomBytes } from 'node:crypto';
import type { Credentials } from '@bonsai/domain';
import { signUp } from './client';
import type { Sample } from './collection';

/** Each sample account has a password of its own, since the server may be reachable by others. */
export async function addDemoAccount(
  server: string,
  { keeper, paintings }: Sample,
): Promise<Credentials> {
  const credentials = {
    email: `demo-${randomBytes(2).toString('hex')}@example.com`,
    password: randomBytes(6).toString('hex'),
  };
  const client = await signUp(server, credentials);
  await client.write(keeper.writes);
  for (const { id, storagePath } of keeper.rows.of('photos').values()) {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(paintings.get(storagePath) ?? [])]));
    await client.call(`/photos/${id}/file`, form);
  }
  return credentials;
}
