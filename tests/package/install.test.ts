import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { create } from '@bonsai/domain';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createHttpApi } from '@/services/api/http-api';
import manifest from '../../package.json' with { type: 'json' };
import { tokenKeeper } from '../support/backends';
import { aPhoto, aPicture, aRecord, aTree, batchOf, newCredentials } from '../support/rows';
import {
  installFromGit,
  installFromPack,
  makeRepository,
  offerSqliteBinary,
  run,
  type Install,
} from './installs';

// Each way installs the workspace and builds the web app from nothing.
const INSTALLING_MS = 20 * 60_000;
const WAYS = ['npm pack', 'a git URL'] as const;

const scratch = mkdtempSync(join(tmpdir(), 'bonsai-package-'));
let installs: Record<(typeof WAYS)[number], Install>;

beforeAll(async () => {
  await makeRepository(scratch);
  await offerSqliteBinary(scratch);
  const both = [installFromPack(scratch), installFromGit(scratch)] as const;
  await Promise.allSettled(both);
  installs = { 'npm pack': await both[0], 'a git URL': await both[1] };
}, INSTALLING_MS);

afterAll(() => rm(scratch, { recursive: true, force: true }), INSTALLING_MS);

const newHome = () => mkdtempSync(join(scratch, 'home-'));

async function serving<Result>(
  command: string,
  cwd: string,
  use: (url: string) => Promise<Result>,
) {
  const env = { PATH: process.env.PATH, PORT: '0' };
  const child = spawn(command, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  try {
    return await use(await vi.waitUntil(() => /http:\/\/\S+/.exec(output)?.[0], 60_000));
  } finally {
    child.kill();
    await closed;
  }
}

test('packing leaves the clone clean', async () => {
  expect(await run(join(scratch, 'clone'), ['git', 'status', '--porcelain'])).toBe('');
});

describe.each(WAYS)('installed from %s', (way) => {
  test('tells its version and its commands', async () => {
    const { command } = installs[way];
    expect(await run(scratch, [command, '--version'])).toBe(manifest.version);
    expect(await run(scratch, [command, '--help'])).toMatch(/backup <folder>.*restore <folder>/s);
  });

  test('serves the web app, with every asset that its script names', async () => {
    await serving(installs[way].command, newHome(), async (url) => {
      const get = async (path = '/') => {
        const reply = await fetch(url + path);
        expect(reply.status, path).toBe(200);
        return reply.text();
      };
      const page = await get();
      expect(page).toContain('<title>Bonsai Records</title>');
      const script = await get(/<script src="([^"]+)"/.exec(page)?.[1]);
      const assets = [...script.matchAll(/"(\/assets\/[^"]+\.\w+)"/g)].map(([, path]) => path);
      expect(assets).toContainEqual(expect.stringContaining('NotoSerifJP'));
      for (const path of [...assets, '/favicon.ico']) await get(path);
      expect(await get('/licences/NotoSerifJP.txt')).toContain('SIL OPEN FONT LICENSE');
    });
  });

  test('signs up, records, backs up and restores', async () => {
    const { command, folder } = installs[way];
    const [home, otherHome] = [newHome(), newHome()];
    const credentials = newCredentials();
    const tokens = tokenKeeper();
    const tree = aTree();
    const photo = aPhoto({ bonsaiId: tree.id });
    const record = aRecord({ bonsaiId: tree.id, photoIds: [photo.id] });

    const picture = await serving(command, home, async (url) => {
      const api = createHttpApi(url, tokens);
      await tokens.write(await api.signUp(credentials));
      await api.sendBatch(
        batchOf(create('bonsai', tree), create('photos', photo), create('records', record)),
      );
      await api.uploadPhoto(photo.id, new Blob([await aPicture().jpeg().toBuffer()]));
      await run(home, [command, 'backup', 'copy']);
      return api.fetchPhoto(photo.storagePath, 'full');
    });
    await run(otherHome, [command, 'restore', join(home, 'copy')]);

    await serving(command, otherHome, async (url) => {
      const api = createHttpApi(url, tokens);
      await tokens.write(await api.signIn(credentials));
      expect(await api.sync({})).toMatchObject({ bonsai: [tree], records: [record] });
      expect(await api.fetchPhoto(photo.storagePath, 'full')).toEqual(picture);
    });
    expect(await readdir(folder)).not.toContain('data');
  });
});
