import type { Readable } from 'node:stream';

/** Where photo files live. A key is written once and never changed. */
export interface FileStore {
  /** Resolves once the whole file is safe. A crash before that leaves nothing under the key. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Readable | undefined>;
  /** In bytes, or nothing if there is no such file. */
  size(key: string): Promise<number | undefined>;
  remove(key: string): Promise<void>;
}
