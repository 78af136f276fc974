import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { SessionExpired, Unreachable } from '../../apps/mobile/src/services/api/api';
import { createHttpApi } from '../../apps/mobile/src/services/api/http-api';
import { tokenKeeper } from '../support/backends';
import { batchOf } from '../support/rows';

const OLD = { accessToken: 'old', refreshToken: 'old-refresh' };
const NEW = { accessToken: 'new', refreshToken: 'new-refresh' };

async function apiOver(listener: RequestListener, stallMs?: number) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const tokens = tokenKeeper(OLD);
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { api: createHttpApi(url, tokens, stallMs), tokens };
}

test('calls that meet an expired token share one refresh', async () => {
  let refreshes = 0;
  const { api, tokens } = await apiOver(({ url, headers }, response) => {
    if (url === '/auth/refresh') return (refreshes++, response.end(JSON.stringify(NEW)));
    response.writeHead(headers.authorization === 'Bearer new' ? 200 : 401).end('{}');
  });
  await Promise.all(Array.from({ length: 8 }, () => api.sendBatch(batchOf())));
  expect(refreshes).toBe(1);
  expect(await tokens.read()).toEqual(NEW);
});

test('a refused refresh ends the session, but a failed one does not', async () => {
  let status = 503;
  const { api } = await apiOver(({ url }, response) =>
    response.writeHead(url === '/auth/refresh' ? status : 401).end('{}'),
  );
  await expect(api.sync({})).rejects.toMatchObject({ status: 503 });
  status = 401;
  await expect(api.sync({})).rejects.toBeInstanceOf(SessionExpired);
});

test.each<[string, RequestListener]>([
  ['never answers', () => undefined],
  ['stalls part-way', (_, response) => response.write('{"gardens":')],
  ['breaks off part-way', (_, response) => response.write('{"gardens":', () => response.destroy())],
])('a server that %s is unreachable', async (_, listener) => {
  const { api } = await apiOver(listener, 100);
  await expect(api.sync({})).rejects.toBeInstanceOf(Unreachable);
});

test('a slow reply may outlast the time-out while it makes progress', async () => {
  const { api } = await apiOver(async (_, response) => {
    for (let step = 0; step < 30; step++) {
      response.write(' ');
      await setTimeout(100);
    }
    response.end('{"next":null,"deleted":[],"moved":[]}');
  }, 2000);
  expect(await api.sync({})).toMatchObject({ next: null });
});

test.each(['<html>Sign in to the Wi-Fi</html>', ''])(
  'a 200 of %j is no acknowledgement',
  async (body) => {
    const { api } = await apiOver((_, response) => response.end(body));
    await expect(api.sendBatch(batchOf())).rejects.toBeInstanceOf(Unreachable);
    expect(await api.isHealthy()).toBe(false);
  },
);

test("a proxy's error page keeps its status", async () => {
  const { api } = await apiOver((_, response) =>
    response.writeHead(502).end('<h1>Bad gateway</h1>'),
  );
  await expect(api.sync({})).rejects.toMatchObject({
    status: 502,
    message: expect.stringContaining('The server is not answering'),
  });
});
