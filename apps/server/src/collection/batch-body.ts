import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { LIMITS, parseBatch, Refusal, type WriteBatch } from '@bonsai/domain';
import type { FastifyRequest } from 'fastify';
import { oneHeavyJobAtATime, spooled } from '../http/heavy-work';

// A tiny batch costs about what its connection does. Small ones share a budget of memory.
const TINY_BYTES = 16 * 1024;
const SMALL_BYTES = 512 * 1024;
const ALL_SMALL_BYTES = 8 * 2 ** 20;
let smallBytesHeld = 0;

// A valid write has at most about 50 values, of which 20 are objects or lists, nested 6 deep.
const MAX_VALUES = LIMITS.batchWrites * 50;
const MAX_CONTAINERS = LIMITS.batchWrites * 20;
const MAX_DEPTH = 32;
const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE, BRACKET_END, BRACE_END] = Buffer.from('"\\,[{]}');

const tooLarge = (): Refusal =>
  new Refusal(413, null, `One batch can be at most ${LIMITS.batchBytes / 2 ** 20} MiB`);

/** Parsed, 32 MiB of `{},` or `[` takes twenty times that, so such a text is refused beforehand. */
function refuseIntricate(json: Buffer): void {
  let [commas, containers, depth] = [0, 0, 0];
  let inText = false;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (byte === QUOTE) inText = !inText;
    else if (byte === BACKSLASH) index++;
    else if (inText) continue;
    else if (byte === COMMA) commas++;
    else if (byte === BRACKET_END || byte === BRACE_END) depth--;
    else if (byte === BRACKET || byte === BRACE) {
      containers++;
      if (++depth <= MAX_DEPTH) continue;
      throw new Refusal(400, null, `JSON can be nested at most ${MAX_DEPTH} deep`);
    }
  }
  if (containers <= MAX_CONTAINERS && commas + containers <= MAX_VALUES) return;
  const writes = LIMITS.batchWrites.toLocaleString('en');
  throw new Refusal(400, 'writes', `This holds more values than a batch of ${writes} writes can`);
}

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
    return spooled(request, { body: request.raw, maxBytes: LIMITS.batchBytes, tooLarge }, (path) =>
      oneHeavyJobAtATime(async () => use(parse(await readFile(path)))),
    );
  }
  smallBytesHeld += length;
  try {
    return await use(parse(await collect(request.raw)));
  } finally {
    smallBytesHeld -= length;
  }
}
