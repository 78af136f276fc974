import { randomUUID } from 'node:crypto';
import type { Credentials, Tokens, Write } from '@bonsai/domain';

export interface Client {
  /** A POST when there is a body. Rejects unless the server agrees. */
  call(path: string, body?: object): Promise<Response>;
  write(writes: Write[]): Promise<Response>;
}

export async function signUp(server: string, credentials: Credentials): Promise<Client> {
  const headers: Record<string, string> = {};
  async function call(path: string, body?: object): Promise<Response> {
    const sent =
      body instanceof FormData
        ? { body }
        : body && {
            body: JSON.stringify(body),
            headers: { ...headers, 'content-type': 'application/json' },
          };
    const response = await fetch(server + path, {
      method: body ? 'POST' : 'GET',
      headers,
      ...sent,
    });
    if (!response.ok)
      throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response;
  }
  const { accessToken } = (await (await call('/auth/signup', credentials)).json()) as Tokens;
  headers.authorization = `Bearer ${accessToken}`;
  return { call, write: (writes) => call('/batch', { id: randomUUID(), writes }) };
}
