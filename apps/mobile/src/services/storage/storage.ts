/** The device's key-value store. One key is written atomically; several at once are not. */
export interface KeyValueStore {
  get(keys: string[]): Promise<(string | undefined)[]>;
  set(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

export class StorageFailed extends Error {
  constructor(cause: unknown) {
    super('This device could not store it. Free some space and try again.', { cause });
  }
}
