import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Refusal } from '@bonsai/domain';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { TooManyRequests } from '../accounts/quotas';
import { releaseMemory } from '../release-memory';
import { withTemporaryFolder } from '../temporary-folders';
import { turnsByKey } from './turns';

const MAX_WAITING_MB = 500;
const COLLECT_ABOVE_BYTES = 64 * 2 ** 20;

const oneAtATime = pLimit(1);
const accountTurns = turnsByKey(1);
const waitingBytes = new Map<string, number>();

/** A large batch or a photo can take a few hundred megabytes while it is worked on. */
export function oneHeavyJobAtATime<Result>(job: () => Promise<Result>): Promise<Result> {
  return oneAtATime(() => {
    // V8 cannot see what a decoder needs, and would keep the garbage of the last job beside it.
    const { heapUsed, external } = process.memoryUsage();
    if (heapUsed + external > COLLECT_ABOVE_BYTES) releaseMemory();
    return job();
  });
}

function addWaiting(uid: string, bytes: number): number {
  const total = (waitingBytes.get(uid) ?? 0) + bytes;
  if (total === 0) waitingBytes.delete(uid);
  else waitingBytes.set(uid, total);
  return total;
}

export interface Upload {
  body: Readable;
  maxBytes: number;
  tooLarge: () => Error;
}

/**
 * Receives a body into a temporary folder, so that many slow uploads at once cost no memory. An
 * account's uploads are then used one by one, so that others' uploads get in between.
 */
export async function withSpooledBody<Result>(
  { uid, socket }: FastifyRequest,
  { body, maxBytes, tooLarge }: Upload,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  let bytes = 0;
  async function* chunks(): AsyncGenerator<Buffer> {
    // The connection must outlive a refusal, to carry it.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (addWaiting(uid, chunk.length) > MAX_WAITING_MB * 1e6) {
        throw new TooManyRequests(60, `An account can send ${MAX_WAITING_MB} MB at once`);
      }
      if (bytes > maxBytes) throw tooLarge();
      yield chunk;
    }
  }
  return withTemporaryFolder(async (folder) => {
    const path = join(folder, 'body');
    await writeFile(path, chunks());
    return accountTurns(uid, () => {
      if (socket.destroyed) throw new Refusal(400, null, 'The connection was closed');
      return use(path);
    });
  }).finally(() => addWaiting(uid, -bytes));
}
