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

export const STORED_SIZES = {
  /** Android cannot read back large values. At three bytes a character, this is under 512 KB. */
  pieceLength: 170_000,
  /** Few enough to rewrite at each watering, enough to keep iOS's one list of keys short. */
  chunkRows: 64,
  /** This many new rows wait in a tree's list, so that most waterings read and write no chunk. */
  waitingRows: 7,
  /** A tree's list names at most this many chunks of records one by one. */
  listedChunks: 12,
  /** A page is at most 5 MB. This many are held while as many again are fetched. */
  pagesAtOnce: 5,
};
