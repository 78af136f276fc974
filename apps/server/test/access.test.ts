import { chmod, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { newCredentials } from '../../../tests/support/rows';
import { startEmbedded, type Stack } from '../../../tests/support/stacks';
import { backup } from '../src/backup/backup';
import { readConfig } from '../src/config';
import { call, forThisTest, scratchFolder, signUp } from './client';

const PAGE = 'https://page.example';

const signUpFrom = (stack: Stack, Origin: string, headers = {}) =>
  call(stack, 'POST /auth/signup', { body: newCredentials(), headers: { Origin, ...headers } });

async function preflight(stack: Stack, Origin: string) {
  const { headers } = await call(stack, 'OPTIONS /account', {
    headers: { Origin, 'Access-Control-Request-Method': 'DELETE' },
  });
  return ['Origin', 'Methods'].map((name) => headers.get(`Access-Control-Allow-${name}`));
}

test("a page elsewhere cannot sign up on the keeper's machine, even under a name that leads there", async () => {
  const stack = await forThisTest(startEmbedded());
  for (const origin of [PAGE, 'http://localhost:8081', 'null']) {
    expect((await preflight(stack, origin))[0]).toBeNull();
  }
  expect(await signUpFrom(stack, PAGE)).toMatchObject({
    status: 403,
    json: { message: expect.stringContaining('ALLOWED_ORIGINS') },
  });
  expect((await signUpFrom(stack, stack.url())).status).toBe(201);
});

test('behind a proxy, only a named origin passes a preflight, and no call does without one', async () => {
  const stack = await forThisTest(
    startEmbedded({ TRUST_PROXY: '127.0.0.1', ALLOWED_ORIGINS: 'https://App.example/' }),
  );
  expect(await preflight(stack, 'https://app.example')).toEqual([
    'https://app.example',
    expect.stringContaining('DELETE'),
  ]);
  expect((await preflight(stack, PAGE))[0]).toBeNull();
  expect((await signUpFrom(stack, PAGE, { 'Content-Type': 'text/plain' })).status).toBe(400);
  expect(() => readConfig({ ALLOWED_ORIGINS: '*' })).toThrow('ALLOWED_ORIGINS');
});

async function openToOthers(folder: string) {
  const names = await readdir(folder);
  const modes = await Promise.all(names.map(async (name) => (await stat(join(folder, name))).mode));
  expect(names).toEqual(expect.arrayContaining(['bonsai.sqlite', 'photos']));
  return names.filter((_, index) => modes[index]! & 0o077);
}

test('the data and its backup are private in folders that are not, also after an upgrade', async () => {
  const [DATA_DIR, copy] = [await scratchFolder(), await scratchFolder()];
  for (const folder of [DATA_DIR, copy]) await chmod(folder, 0o755);
  const stack = await forThisTest(startEmbedded({ DATA_DIR }));
  await (await signUp(stack)).addPhoto();
  expect(await openToOthers(DATA_DIR)).toEqual([]);

  for (const name of ['bonsai.sqlite', 'photos']) await chmod(join(DATA_DIR, name), 0o755);
  await stack.restart();
  expect(await openToOthers(DATA_DIR)).toEqual([]);
  await backup(readConfig({ DATA_DIR }), copy);
  expect(await openToOthers(copy)).toEqual([]);
});
