import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import pLimit from 'p-limit';

/** A large batch or a photo can take a few hundred megabytes while it is worked on. */
export const oneHeavyJobAtATime = pLimit(1);

/** Receives a body into a temporary file, so that many slow uploads at once cost no memory. */
export async function spooled<Result>(
  body: Readable,
  maxBytes: number,
  tooLarge: () => Error,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  async function* chunks(): AsyncGenerator<Buffer> {
    let bytes = 0;
    // The connection must outlive a refusal, to carry it.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (bytes > maxBytes) throw tooLarge();
      yield chunk;
    }
  }
  const folder = await mkdtemp(join(tmpdir(), 'bonsai-upload-'));
  try {
    const path = join(folder, 'body');
    await writeFile(path, chunks());
    return await use(path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
