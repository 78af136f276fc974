import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { MINUTE } from '../time';
import type { FileStore } from './file-store';

/** The address is `https://key:secret@host/bucket`, with `?region=` where the host needs one. */
export async function openS3Store(address: string): Promise<FileStore> {
  const url = new URL(address);
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    service: 's3',
    region: url.searchParams.get('region') ?? 'us-east-1',
    retries: 2,
  });
  const bucket = url.origin + url.pathname.replace(/\/$/, '');

  /** Gives nothing for a missing file. Only a download's body is left to be read. */
  async function call(method: string, key: string, body?: Buffer): Promise<Response | undefined> {
    const signal = AbortSignal.timeout(10 * MINUTE);
    const response = await client.fetch(`${bucket}/${key}`, { method, body: body ?? null, signal });
    if (method !== 'GET' || !response.ok) await response.body?.cancel();
    if (response.ok) return response;
    if (response.status === 404 && method !== 'PUT') return undefined;
    const error = new Error(`the store answered ${response.status} to ${method}`);
    throw Object.assign(error, {
      code: response.status === 507 ? 'ENOSPC' : `S3_${response.status}`,
    });
  }

  const store: FileStore = {
    put: async (key, bytes) => void (await call('PUT', key, bytes)),
    async get(key) {
      const body = (await call('GET', key))?.body;
      return body ? Readable.fromWeb(body) : undefined;
    },
    async size(key) {
      const response = await call('HEAD', key);
      return response && Number(response.headers.get('Content-Length'));
    },
    remove: async (key) => void (await call('DELETE', key)),
  };
  // A wrong key or bucket should stop the start, not the first upload.
  const probe = `probe-${crypto.randomUUID()}`;
  await store.put(probe, Buffer.from('probe'));
  await store.remove(probe);
  return store;
}
