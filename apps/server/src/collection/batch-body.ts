import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { LIMITS, parseBatch, Refusal, type WriteBatch } from '@bonsai/domain';
import { oneHeavyJobAtATime, spooled } from '../http/heavy-work';

const SMALL_BYTES = 512 * 1024;

// The largest valid write has about 50 brackets and commas.
const MAX_PARTS = LIMITS.batchWrites * 60;
const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

const tooLarge = (): Refusal =>
  new Refusal(413, null, `One batch can be at most ${LIMITS.batchBytes / 2 ** 20} MiB`);

/** Parsed, 32 MiB of `{},` takes twenty times that, so such a text is refused beforehand. */
function refuseIntricate(json: Buffer): void {
  let parts = 0;
  let inText = false;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (byte === QUOTE) inText = !inText;
    else if (byte === BACKSLASH) index++;
    else if (!inText && (byte === COMMA || byte === BRACKET || byte === BRACE)) parts++;
  }
  if (parts <= MAX_PARTS) return;
  const writes = LIMITS.batchWrites.toLocaleString('en');
  throw new Refusal(400, 'writes', `This holds more values than a batch of ${writes} writes can`);
}

function parse(json: Buffer): WriteBatch {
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
  request: IncomingMessage,
  use: (batch: WriteBatch) => Promise<void>,
): Promise<void> {
  const length = Number(request.headers['content-length']);
  if (length > LIMITS.batchBytes) throw tooLarge();
  if (length <= SMALL_BYTES) return use(parse(await collect(request)));
  return spooled(request, LIMITS.batchBytes, tooLarge, (path) =>
    oneHeavyJobAtATime(async () => {
      const json = await readFile(path);
      refuseIntricate(json);
      return use(parse(json));
    }),
  );
}
