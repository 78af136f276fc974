import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { create } from '@bonsai/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { runCommand, startProcess } from '../../../tests/support/command';
import { aGarden, batchOf } from '../../../tests/support/rows';
import { startEmbedded } from '../../../tests/support/stacks';
import { readConfig } from '../src/config';
import { startServer } from '../src/server';
import { call, clientOf, forThisTest, scratchFolder, signUp } from './client';

test('the command tells its version and use, and refuses what it does not know', async () => {
  const [version, help, unknown, wrong] = await Promise.all([
    runCommand(['--version']),
    runCommand(['--help']),
    runCommand(['backup']),
    runCommand([], { PORT: 'eighty' }),
  ]);
  expect(version).toEqual({ code: 0, output: `${manifest.version}\n` });
  expect(help).toEqual({ code: 0, output: expect.stringContaining('restore <folder>') });
  expect(unknown).toEqual({ code: 1, output: expect.stringContaining('backup <folder>') });
  expect(wrong).toEqual({ code: 1, output: 'PORT must be a whole number from 0 to 65535\n' });
});

test('by default the server is reachable from this machine only, and believes no proxy', () => {
  expect(readConfig({ HOST: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    trustedProxies: [],
  });
});

test('a wrong setting stops the start, by name and without its value', async () => {
  const DATA_DIR = await scratchFolder();
  await writeFile(join(DATA_DIR, 'file'), '');
  const { host, port } = new URL((await forThisTest(startEmbedded())).url());
  const cases: [string, Record<string, string>][] = [
    ['PORT', { PORT: '65536' }],
    ['PORT', { PORT: port }],
    ['SIGNUP', { SIGNUP: 'no' }],
    ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
    ['TRUST_PROXY', { TRUST_PROXY: '127.0.0.1/33' }],
    ['DATA_DIR', { DATA_DIR: join(DATA_DIR, 'file') }],
    ['DATABASE_URL', { DATABASE_URL: `mysql://me:hunter2@${host}/db` }],
    ['DATABASE_URL', { DATABASE_URL: `postgres://me:hunter2@${host}/db` }],
    ['S3_URL', { S3_URL: `http://${host}/bucket` }],
    ['S3_URL', { S3_URL: `http://me:hunter2@${host}/bucket` }],
    ['SMTP_URL', { SMTP_URL: 'hunter2', MAIL_FROM: 'a@example.com' }],
    ['MAIL_FROM', { SMTP_URL: `smtp://me:hunter2@${host}` }],
  ];
  for (const [name, env] of cases) {
    const start = async () => startServer(readConfig({ PORT: '0', DATA_DIR, ...env }));
    const message = await start().catch((error) => error.message);
    expect(message).toContain(name);
    expect(message).not.toContain('hunter2');
  }
});

test('SIGTERM finishes the request in hand, takes no new one, and exits cleanly', async () => {
  const DATA_DIR = await scratchFolder();
  const server = await startProcess({ DATA_DIR });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const target = { url: () => server.url };
  const keeper = await signUp(target);
  const garden = aGarden();
  const json = Buffer.from(JSON.stringify(batchOf(create('gardens', garden))));
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const answer = keeper.request('POST /batch', { body: readable });
  await writer.write(json.subarray(0, 20));
  await setTimeout(500);

  const exited = server.stop('SIGTERM');
  await vi.waitFor(() => expect(call(target, 'GET /health')).rejects.toThrow(), 30_000);
  await writer.write(json.subarray(20));
  await writer.close();
  expect([(await answer).status, await exited]).toEqual([200, 0]);
  expect(server.output()).toBe(`Bonsai Records is at ${server.url}\n`);
  const again = clientOf(await forThisTest(startEmbedded({ DATA_DIR })), keeper.accessToken);
  expect((await again.sync()).gardens).toEqual([garden]);
});
