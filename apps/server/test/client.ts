import { create, type SyncPage, type Write } from '@bonsai/domain';
import { expect, onTestFinished } from 'vitest';
import { aPhoto, aPicture, aTree, newCredentials, newId } from '../../../tests/support/rows';
import { tempFolder, type Stack } from '../../../tests/support/stacks';
import { rm } from 'node:fs/promises';

export interface Target {
  url(): string;
}

export interface Options {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

/** One request, such as `POST /batch`. A body that is not a form or bytes goes as JSON. */
export async function call(target: Target, route: string, { body, token, headers }: Options = {}) {
  const [method = '', path] = route.split(' ');
  const isForm = body instanceof FormData;
  const isRaw = isForm || body instanceof Buffer || body instanceof ReadableStream;
  const response = await fetch(target.url() + path, {
    method,
    headers: {
      ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: isRaw ? body : JSON.stringify(body),
    duplex: 'half',
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    json: isJson ? JSON.parse(String(bytes)) : undefined,
  };
}

export function formOf(file: Buffer, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([file]), 'photo.jpg');
  return form;
}

export function clientOf(target: Target, token: string) {
  const request = (route: string, options: Options = {}) =>
    call(target, route, { token, ...options });
  const post = (writes: Write[]) => request('POST /batch', { body: { id: newId(), writes } });
  const send = async (writes: Write[]) => expect(await post(writes)).toMatchObject({ status: 200 });
  const sync = async (query: Record<string, string> = {}): Promise<SyncPage> =>
    (await request(`GET /sync?${new URLSearchParams(query)}`)).json;
  const upload = (id: string, file: Buffer) =>
    request(`POST /photos/${id}/file`, { body: formOf(file) });

  async function pages(query: Record<string, string> = {}) {
    const all = [await sync(query)];
    for (let page; (page = all.at(-1)?.next);) all.push(await sync({ ...query, page }));
    return all;
  }
  return { request, post, send, sync, pages, upload };
}

/** A new account with one tree. */
export async function signUp(target: Target) {
  const credentials = newCredentials();
  const { json } = await call(target, 'POST /auth/signup', { body: credentials });
  const client = clientOf(target, json.accessToken);
  const tree = aTree();
  await client.send([create('bonsai', tree)]);

  async function addPhoto(file?: Buffer) {
    const photo = aPhoto({ bonsaiId: tree.id });
    await client.send([create('photos', photo)]);
    const answer = await client.upload(photo.id, file ?? (await aPicture().jpeg().toBuffer()));
    return { photo, answer };
  }
  const { accessToken, refreshToken } = json as Record<'accessToken' | 'refreshToken', string>;
  return { ...client, credentials, accessToken, refreshToken, tree, bonsaiId: tree.id, addPhoto };
}

export async function forThisTest(starting: Promise<Stack>) {
  const stack = await starting;
  onTestFinished(() => stack.close());
  return stack;
}

export async function scratchFolder() {
  const folder = await tempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

export const times = <Value>(length: number, make: (index: number) => Value) =>
  Array.from({ length }, (_, index) => make(index));
