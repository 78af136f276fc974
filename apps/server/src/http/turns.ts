import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';

export type Turns = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** A queue for each key, so that one account or address waits behind itself and nobody else does. */
export function turnsByKey(atOnce: number): Turns {
  const queues = new Map<string, { limit: LimitFunction; jobs: number }>();
  return async (key, work) => {
    const queue = queues.get(key) ?? { limit: pLimit(atOnce), jobs: 0 };
    queues.set(key, queue);
    queue.jobs++;
    try {
      return await queue.limit(work);
    } finally {
      if (--queue.jobs === 0) queues.delete(key);
    }
  };
}

/** Resolves when a request's turn comes. The turn lasts until its reply is sent or its client leaves. */
export function waitForTurn(turns: Turns, key: string, reply: FastifyReply): Promise<void> {
  const ended = finished(reply.raw).catch(() => undefined);
  return new Promise((resolve) => {
    void turns(key, () => {
      // Fastify runs no handler for a hijacked reply, so a client that has left costs nothing.
      if (reply.raw.destroyed) reply.hijack();
      resolve();
      return ended;
    });
  });
}
