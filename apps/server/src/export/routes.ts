import { setMaxListeners } from 'node:events';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { makeZip, predictLength } from 'client-zip';
import type { FastifyInstance } from 'fastify';
import { turnsByKey, waitForTurn } from '../http/turns';
import { withoutMessage } from '../log';
import type { Services } from '../services';
import { withTemporaryFolder } from '../temporary-folders';
import { isoTime } from '../time';
import { startSheets, type ExportFile } from './write-sheets';

/** The length lets a device show its progress, but phones and proxies give up on a long silence. */
const WAIT_FOR_LENGTH_MS = 2000;

/** Opens each file when its turn comes, and closes it also when the client leaves part-way. */
async function* zipEntries(
  files: ExportFile[],
  signal: AbortSignal,
): AsyncGenerator<{ name: string; input: Readable }> {
  let input: Readable | undefined;
  signal.addEventListener('abort', () => input?.destroy());
  for (const file of files) {
    input = await file.open();
    if (!input) throw Object.assign(new Error('A photo file is gone'), { code: 'ENOENT' });
    if (signal.aborted) return void input.destroy();
    yield { name: file.name, input };
  }
}

export function exportRoute(app: FastifyInstance, services: Services): void {
  const accountTurns = turnsByKey(1);
  app.addHook('preHandler', ({ uid }, reply) => waitForTurn(accountTurns, uid, reply));

  app.get('/export', { exposeHeadRoute: false }, async ({ uid, raw }, reply) => {
    const stop = new AbortController();
    const { signal } = stop;
    setMaxListeners(0, signal);
    const end = (): void => stop.abort();
    // Awaiting the reply itself would never end for a client that leaves.
    const ended = finished(reply.raw).then(end, end);
    await withTemporaryFolder(async (folder) => {
      const { files, written } = await startSheets(services, uid, folder, signal);
      // HTTP/1.0 has no chunks, so without the length a download that is cut off would look whole.
      const needsLength = raw.httpVersion === '1.0';
      const isWritten = await Promise.race([
        written.then(() => true),
        ...(needsLength ? [] : [setTimeout(WAIT_FOR_LENGTH_MS, false, { signal })]),
      ]);
      const zip = Readable.fromWeb(makeZip(zipEntries(files, signal)));
      zip.on('error', (error) => {
        if (!signal.aborted) services.log(`An export was cut off: ${withoutMessage(error)}`);
      });
      // On a full disk, a sheet that seemed written may lack its end, which its reader would wait for.
      written.catch((error: unknown) => zip.destroy(error as Error));
      const day = isoTime(services.now()).slice(0, 10);
      // Nothing is compressed, so the sizes of the files give the length.
      if (isWritten) reply.header('Content-Length', String(predictLength(files)));
      reply
        .type('application/zip')
        .header('Content-Disposition', `attachment; filename="bonsai-records-${day}.zip"`)
        .send(zip);
      await Promise.allSettled([ended, written]);
    }).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  });
}
