import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { makeZip, predictLength } from 'client-zip';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { turnsByKey, waitForTurn } from '../http/turns';
import { withoutMessage } from '../log';
import type { FileStore } from '../photos/file-store';
import type { Services } from '../services';
import { withTemporaryFolder } from '../temporary-folders';
import { isoTime } from '../time';
import { writeSheets, type ExportFile } from './write-sheets';

/** Each holds a connection to the database while it is written. */
const WRITTEN_AT_ONCE = 2;

/** Opens each file when its turn comes, and closes it also when the client leaves part-way. */
async function* zipEntries(
  entries: ExportFile[],
  folder: string,
  files: FileStore,
  signal: AbortSignal,
): AsyncGenerator<{ name: string; input: Readable }> {
  let input: Readable | undefined;
  signal.addEventListener('abort', () => input?.destroy());
  for (const { name, key } of entries) {
    input = key ? await files.get(key) : createReadStream(join(folder, name));
    if (!input) throw Object.assign(new Error('A photo file is gone'), { code: 'ENOENT' });
    if (signal.aborted) return void input.destroy();
    yield { name, input };
  }
}

export function exportRoute(app: FastifyInstance, services: Services): void {
  const accountTurns = turnsByKey(1);
  const writing = pLimit(WRITTEN_AT_ONCE);
  app.addHook('preHandler', ({ uid }, reply) => waitForTurn(accountTurns, uid, reply));

  app.get('/export', { exposeHeadRoute: false }, async ({ uid }, reply) => {
    const stop = new AbortController();
    const { signal } = stop;
    // Awaiting the reply itself would never end for a client that leaves.
    const ended = finished(reply.raw).catch(() => stop.abort());
    await withTemporaryFolder(async (folder) => {
      const contents = await writing(() => writeSheets(services, uid, folder, signal));
      const zip = Readable.fromWeb(makeZip(zipEntries(contents, folder, services.files, signal)));
      zip.on('error', (error) => {
        if (!signal.aborted) services.log(`An export was cut off: ${withoutMessage(error)}`);
      });
      const day = isoTime(services.now()).slice(0, 10);
      // Nothing is compressed, so the length is known: it gives progress, and shows a cut-off download.
      reply
        .type('application/zip')
        .header('Content-Disposition', `attachment; filename="bonsai-records-${day}.zip"`)
        .header('Content-Length', String(predictLength(contents)))
        .send(zip);
      await ended;
    }).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  });
}
