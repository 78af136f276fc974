import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { LIMITS, parseBatch, Refusal, type WriteBatch } from '@bonsai/domain';
import type { FastifyRequest } from 'fastify';
import { oneHeavyJobAtATime, withSpooledBody } from '../http/heavy-work';
import { refuseIntricate } from '../http/intricate-json';

// A tiny batch costs about what its connection does. Small ones share a budget of memory.
const TINY_BYTES = 16 * 1024;
const SMALL_BYTES = 512 * 1024;
const ALL_SMALL_BYTES = 8 * 2 ** 20;
let smallBytesHeld = 0;

const tooLarge = (): Refusal =>
  new Refusal(413, null, `One batch can be at most ${LIMITS.batchBytes / 2 ** 20} MiB`);

function parse(json: Buffer): WriteBatch {
  refuseIntricate(json);
  try {
    return parseBatch(JSON.parse(json.toString()));
  } catch (error) {
    throw error instanceof SyntaxError ? new Refusal(400, null, 'The body is not JSON') : error;
  }
}

function collect(request: IncomingMessage): Promise<Buffer> {
  const chunks: Buffer[] = [];
  request.on('data', (chunk: Buffer) => chunks.push(chunk));
  return finished(request).then(() => Buffer.concat(chunks));
}

/** Reads the batch in a request. Large ones wait on disk, and take their turn in memory. */
export async function withBatch(
  request: FastifyRequest,
  use: (batch: WriteBatch) => Promise<void>,
): Promise<void> {
  const length = Number(request.headers['content-length']);
  if (length > LIMITS.batchBytes) throw tooLarge();
  const isSmall = length <= SMALL_BYTES && smallBytesHeld + length <= ALL_SMALL_BYTES;
  if (!isSmall && !(length <= TINY_BYTES)) {
    return withSpooledBody(
      request,
      { body: request.raw, maxBytes: LIMITS.batchBytes, tooLarge },
      (path) => oneHeavyJobAtATime(async () => use(parse(await readFile(path)))),
    );
  }
  smallBytesHeld += length;
  try {
    return await use(parse(await collect(request.raw)));
  } finally {
    smallBytesHeld -= length;
  }
}
