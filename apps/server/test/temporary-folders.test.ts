import { once } from 'node:events';
import { mkdir, readdir, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { create } from '@bonsai/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startProcess } from '../../../tests/support/command';
import { aRecord } from '../../../tests/support/rows';
import { eraseAbandonedFolders, withTemporaryFolder } from '../src/temporary-folders';
import { HOUR, MINUTE } from '../src/time';
import { stalledRequest } from './allowance/stalled';
import { scratchFolder, signUp, times } from './client';

function age(folder: string): Promise<void> {
  const then = new Date(Date.now() - HOUR);
  return utimes(folder, then, then);
}

test('the sheets that a killed server left are erased by the next one, and nothing else is', async () => {
  const [DATA_DIR, TMPDIR] = [await scratchFolder(), await scratchFolder()];
  const env = { DATA_DIR, TMPDIR, TSX_DISABLE_CACHE: '1' };
  const first = await startProcess(env);
  onTestFinished(() => void first.stop('SIGKILL'));
  const server = { url: () => first.url };
  const { send, bonsaiId, accessToken } = await signUp(server);
  const notes = 'long '.repeat(2000);
  await send(times(2000, () => create('records', aRecord({ bonsaiId, notes }))));
  const headers = { Authorization: `Bearer ${accessToken}` };
  const socket = await stalledRequest(server, 'GET /export', headers);
  await once(socket, 'readable');
  await first.stop('SIGKILL');
  socket.destroy();

  await mkdir(join(TMPDIR, 'bonsai-notes'));
  const ours = async () => (await readdir(TMPDIR)).filter((name) => name.startsWith('bonsai-'));
  expect(await ours()).toHaveLength(2);
  for (const name of await ours()) await age(join(TMPDIR, name));
  await (await startProcess(env)).stop();
  expect(await ours()).toEqual(['bonsai-notes']);
});

test('a folder that is still in use is kept, however long ago it was made', async () => {
  const temporary = await scratchFolder();
  vi.stubEnv('TMPDIR', temporary);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers().unstubAllEnvs());
  await withTemporaryFolder(async (folder) => {
    await age(folder);
    vi.advanceTimersByTime(MINUTE);
    await vi.waitUntil(async () => Date.now() - (await stat(folder)).mtimeMs < MINUTE, 10_000);
    await eraseAbandonedFolders();
    expect(await readdir(temporary)).toHaveLength(1);
  });
  expect(await readdir(temporary)).toEqual([]);
});
