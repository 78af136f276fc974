import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { WriteStream } from 'fs-capacitor';
import pLimit from 'p-limit';
import type { Services } from '../services';
import { readAccount } from './read-account';

export interface ExportFile {
  /** Its path within the ZIP. */
  name: string;
  /** Of a sheet, as much as is written so far. */
  size: number;
  open(): Promise<Readable | undefined> | Readable;
}

export interface Contents {
  files: ExportFile[];
  /** Settles once the sheets are whole, and the snapshot is let go. */
  written: Promise<void>;
}

/** Each holds a connection to the database while it is written. */
const writing = pLimit(2);

// An error reaches the download through `written`, and through the reading of the sheet.
const ignore = (): void => undefined;

/** A file that can be read while it grows. It is closed and erased at the signal. */
async function growingSheet(name: string, folder: string, signal: AbortSignal) {
  signal.throwIfAborted();
  const stream = new WriteStream({ tmpdir: () => folder }).on('error', ignore);
  signal.addEventListener('abort', () => stream.destroy());
  await once(stream, 'ready');
  const file = { name, size: 0, open: () => stream.createReadStream().on('error', ignore) };
  async function* counted(text: AsyncIterable<string>): AsyncGenerator<string> {
    for await (const part of text) {
      file.size += Buffer.byteLength(part);
      yield part;
    }
  }
  return { file, fill: (text: AsyncIterable<string>) => pipeline(counted(text), stream) };
}

/**
 * Starts writing an account's sheets into a folder, so that its snapshot is held for seconds however
 * slow the download is. It resolves as soon as the files are known, and they can be read from then on.
 */
export function startSheets(
  services: Services,
  uid: string,
  folder: string,
  signal: AbortSignal,
): Promise<Contents> {
  return new Promise((resolve, reject) => {
    const written: Promise<void> = writing(() =>
      readAccount(services, uid, signal, async (texts, photos) => {
        const sheets = [];
        for (const { name, text } of texts) {
          sheets.push({ text, ...(await growingSheet(name, folder, signal)) });
        }
        const pictures = photos.map(({ name, size, key }) => ({
          name,
          size,
          open: () => services.files.get(key),
        }));
        resolve({ files: [...sheets.map(({ file }) => file), ...pictures], written });
        for (const { text, fill } of sheets) await fill(text);
      }),
    );
    written.catch(reject);
  });
}
