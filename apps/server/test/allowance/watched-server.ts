import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { create } from '@bonsai/domain';
import { expect } from 'vitest';
import type { ServerProcess } from '../../../../tests/support/command';
import { startPackaged } from '../../../../tests/support/packaged';
import { aRecord } from '../../../../tests/support/rows';
import { sharedStorage, tempFolder } from '../../../../tests/support/stacks';
import { signUp, type Target } from '../client';

const ALLOWANCE_BYTES = 512 * 2 ** 20;

/** The file that takes a process into the capped cgroup, when `npm run allowance` has made one. */
const CGROUP_PROCS = process.env.TEST_CGROUP_PROCS;

export interface WatchedServer extends Target {
  process: ServerProcess;
  /** Fails unless memory stayed within the allowance and every write of the second account is there. */
  expectHeld(): Promise<void>;
  close(): Promise<void>;
}

/** What the process holds now, with the processes that it has started. Their shared code counts once. */
async function residentBytes(pid: string, field = 'VmRSS'): Promise<number> {
  const read = (name: string) => readFile(`/proc/${pid}/${name}`, 'utf8').catch(() => '');
  const own = Number(new RegExp(`${field}:\\s+(\\d+)`).exec(await read('status'))?.[1] ?? 0) * 1024;
  let bytes = own;
  for (const child of (await read(`task/${pid}/children`)).match(/\d+/g) ?? []) {
    // Until it has started its own program, a child shows its parent's memory.
    const isStarted = (await readFile(`/proc/${child}/cmdline`, 'utf8').catch(() => '')).includes(
      '\0-e\0',
    );
    if (isStarted) bytes += await residentBytes(child, 'RssAnon');
  }
  return bytes;
}

function repeat(step: () => Promise<void>, pauseMs: number): () => Promise<void> {
  let isStopped = false;
  const running = (async () => {
    for (; !isStopped; await setTimeout(pauseMs)) await step();
  })();
  return () => ((isStopped = true), running);
}

/** A server in a process of its own, on which a second account writes until it is closed. */
export async function startWatched(onPostgres: boolean): Promise<WatchedServer> {
  const folder = await tempFolder();
  const storage = onPostgres ? await sharedStorage() : undefined;
  // V8 sizes its heap by the cap. Where there is none, it is given the heap that the cap leads to.
  const node = CGROUP_PROCS
    ? ['/bin/sh', '-c', 'echo $$ >"$0" && exec "$@"', CGROUP_PROCS, process.execPath]
    : [process.execPath, '--max-old-space-size=256', '--max-semi-space-size=2'];
  const env = { DATA_DIR: join(folder, 'data'), TMPDIR: folder, TRUST_PROXY: '127.0.0.1' };
  const server = await startPackaged({ ...env, ...storage?.env }, node);
  const target = { url: () => server.url };
  const pid = String(server.child.pid);

  const neighbour = await signUp(target);
  const answers: (number | string)[] = [];
  const write = async () => {
    const writes = [create('records', aRecord({ bonsaiId: neighbour.bonsaiId }))];
    answers.push(await neighbour.post(writes).then(({ status }) => status, String));
  };
  let stopWriting = repeat(write, 100);
  let peak = 0;
  const stopWatching = repeat(
    async () => void (peak = Math.max(peak, await residentBytes(pid))),
    25,
  );

  return {
    ...target,
    process: server,
    async expectHeld() {
      await stopWriting();
      const bytes = Math.max(peak, await residentBytes(pid, 'VmHWM'));
      // The next case gets a peak of its own.
      peak = 0;
      await writeFile(`/proc/${pid}/clear_refs`, '5');
      if (CGROUP_PROCS) console.log(`Peak: ${Math.round(bytes / 2 ** 20)} MB resident`);
      expect(server.output()).toBe(`Bonsai Records is at ${server.url}\n`);
      expect(new Set(answers)).toEqual(new Set([200]));
      expect((await neighbour.pages()).flatMap((page) => page.records)).toHaveLength(
        answers.length,
      );
      expect(bytes).toBeGreaterThan(0);
      expect(bytes).toBeLessThan(ALLOWANCE_BYTES);
      stopWriting = repeat(write, 100);
    },
    async close() {
      await Promise.all([server.stop('SIGKILL'), stopWriting(), stopWatching()]);
      await Promise.all([rm(folder, { recursive: true }), storage?.drop()]);
    },
  };
}
