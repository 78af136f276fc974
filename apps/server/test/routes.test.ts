import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { create, LIMITS, remove } from '@bonsai/domain';
import { expect, onTestFinished, test } from 'vitest';
import { aPhoto, aPicture, batchOf, EVER } from '../../../tests/support/rows';
import { startEmbedded } from '../../../tests/support/stacks';
import { readConfig } from '../src/config';
import { buildApp } from '../src/http/app';
import { closeServices, openServices } from '../src/services';
import { call, formOf, forThisTest, scratchFolder, signUp, type Options } from './client';

const OPEN_ROUTES = [
  'GET /*',
  'OPTIONS *',
  'GET /health',
  'GET /auth/server',
  ...['signup', 'login', 'refresh', 'logout', 'reset', 'reset/confirm'].map(
    (name) => `POST /auth/${name}`,
  ),
];

async function declaredRoutes() {
  const config = readConfig({ DATA_DIR: await scratchFolder() });
  const services = await openServices(config, { now: Date.now, log: console.log });
  onTestFinished(() => closeServices(services));
  const routes: string[] = [];
  const app = buildApp(services).addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) if (name !== 'HEAD') routes.push(`${name} ${url}`);
  });
  await app.ready();
  return routes;
}

test("every route is open by intent, or needs a token and keeps to that token's account", async () => {
  const stack = await forThisTest(startEmbedded());
  const [owner, stranger] = [await signUp(stack), await signUp(stack)];
  const { photo } = await owner.addPhoto();
  const pending = aPhoto({ bonsaiId: owner.bonsaiId });
  await owner.send([create('photos', pending)]);
  const before = await owner.sync({ since: EVER });

  const guarded: Record<string, [request: string, strangerGets: number, Options?]> = {
    'GET /sync': [`GET /sync?since=${EVER}`, 200],
    'POST /batch': [
      'POST /batch',
      200,
      { body: batchOf(remove('photos', photo), remove('bonsai', owner.tree)) },
    ],
    'POST /photos/:id/file': [
      `POST /photos/${pending.id}/file`,
      404,
      { body: formOf(await aPicture().jpeg().toBuffer()) },
    ],
    'GET /files/:id': [`GET ${photo.storagePath}`, 404],
    'GET /export': ['GET /export', 200],
    'DELETE /account': ['DELETE /account', 204],
  };
  expect((await declaredRoutes()).sort()).toEqual([...OPEN_ROUTES, ...Object.keys(guarded)].sort());

  for (const [request, status, options] of Object.values(guarded)) {
    for (const token of ['', 'made-up', owner.refreshToken]) {
      expect(await call(stack, request, { ...options, token })).toMatchObject({
        status: 401,
        json: { field: null },
      });
    }
    const answer = await stranger.request(request, options);
    expect([request, answer.status]).toEqual([request, status]);
    expect(String(answer.bytes)).not.toContain(owner.bonsaiId);
  }
  expect(await owner.sync({ since: EVER })).toEqual(before);
  expect((await owner.request(`GET ${photo.storagePath}`)).status).toBe(200);
});

test('whatever is wrong with a request, the answer is a `{field, message}` and the log stays empty', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  const tooLong = Buffer.alloc(LIMITS.batchBytes + 1, ' ');
  const cases: [string, Options, number, string?][] = [
    ['POST /batch', {}, 400],
    ['POST /batch', { body: Buffer.from('{"id": secret') }, 400],
    ['POST /batch', { body: null }, 400],
    ['POST /batch', { body: {}, headers: { 'Content-Type': 'text/plain' } }, 415],
    ['POST /batch', { body: tooLong }, 413, '32 MiB'],
    ['POST /batch', { body: new Blob([tooLong]).stream() }, 413, '32 MiB'],
    ['POST /batch', { body: Buffer.from(`[${'{},'.repeat(10_000_000)}{}]`) }, 400, '50,000'],
    ['POST /auth/login', {}, 400],
    ['POST /auth/login', { body: Buffer.from('{') }, 400],
    ['POST /auth/login', { body: { email: 'x'.repeat(20_000) } }, 413, '16 KiB'],
    ['POST /auth/refresh', { body: { refreshToken: '\0' } }, 401],
    ['GET /sync?since=a&since=b', {}, 400],
    [`GET /sync?page=${keeper.bonsaiId}_1_records_x`, {}, 400],
    ['GET /files/%00', {}, 404],
    ['GET /files/%zz', {}, 400],
    ['GET /nothing', {}, 404],
    ['PUT /batch', {}, 404],
  ];
  for (const [route, options, status, words = ''] of cases) {
    const { json, ...answer } = await keeper.request(route, options);
    expect([route, answer.status, Object.keys(json)]).toEqual([
      route,
      status,
      ['field', 'message'],
    ]);
    expect(json.message).toContain(words);
  }
  expect(stack.log).toEqual([]);
});

test('the web build is one page under a strict policy, with assets that can be kept', async () => {
  const WEB_DIR = await scratchFolder();
  const font = `assets/__node_modules/.pnpm/font.${'a1'.repeat(16)}.ttf`;
  await mkdir(dirname(join(WEB_DIR, font)), { recursive: true });
  await writeFile(join(WEB_DIR, font), 'font');
  await writeFile(join(WEB_DIR, 'index.html'), 'page');
  const stack = await forThisTest(startEmbedded({ WEB_DIR }));
  for (const path of ['/', '/garden/1', `/gone.${'a1'.repeat(16)}.js`]) {
    const { bytes, headers } = await call(stack, `GET ${path}`, {
      headers: { Accept: 'text/html' },
    });
    expect([String(bytes), headers.get('Cache-Control')]).toEqual(['page', 'no-store']);
    expect(headers.get('Content-Security-Policy')).toMatch(
      /^default-src 'none';script-src 'self';/,
    );
    expect(headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests');
  }
  expect((await call(stack, `GET /${font}`)).headers.get('Cache-Control')).toContain('immutable');
  expect((await call(stack, 'GET /gone.js')).status).toBe(404);
});
