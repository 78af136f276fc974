import { StorageFailed, type KeyValueStore } from './storage';

// Android cannot read back large values. At three bytes a character, a piece stays under 512 KB.
const PIECE_LENGTH = 170_000;
const PIECE = '#';

export const UNREADABLE = Symbol('unreadable');

function cut(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    // Half a surrogate pair would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return UNREADABLE;
  }
}

/**
 * JSON values of any size under one prefix. A long value is stored in pieces, and its own key, which
 * is written last, lists them. So each value is still replaced all at once.
 */
export class JsonStore {
  private readonly piecesOf = new Map<string, string[]>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly newId: () => string,
  ) {}

  within(name: string): JsonStore {
    return new JsonStore(this.store, `${this.prefix}${name}/`, this.newId);
  }

  /** Gives `undefined` for a key that is not there, and `UNREADABLE` for a damaged value. */
  async get(keys: string[]): Promise<unknown[]> {
    if (keys.length === 0) return [];
    const texts = await this.store.get(keys.map((key) => this.prefix + key));
    return Promise.all(keys.map((key, index) => this.decode(key, texts[index])));
  }

  async set(entries: [key: string, value: unknown][]): Promise<void> {
    if (entries.length === 0) return;
    const pieces: [string, string][] = [];
    const listed = new Map<string, string[]>();
    const heads = entries.map(([key, value]): [string, string] => {
      const text = JSON.stringify(value);
      if (text.length <= PIECE_LENGTH) return [this.prefix + key, text];
      const stem = `${this.prefix}${key}${PIECE}${this.newId()}`;
      const own = cut(text).map((piece, index): [string, string] => [`${stem}.${index}`, piece]);
      const names = own.map(([name]) => name);
      pieces.push(...own);
      listed.set(key, names);
      return [this.prefix + key, PIECE + JSON.stringify(names)];
    });
    try {
      if (pieces.length > 0) await this.store.set(pieces);
      await this.store.set(heads);
    } catch (error) {
      throw new StorageFailed(error);
    }
    await this.dropPieces(entries.map(([key]) => key));
    for (const [key, names] of listed) this.piecesOf.set(key, names);
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.store.remove(keys.map((key) => this.prefix + key));
    await this.dropPieces(keys);
  }

  async keys(): Promise<string[]> {
    const all = await this.store.keys(this.prefix);
    return all.map((key) => key.slice(this.prefix.length)).filter((key) => !key.includes(PIECE));
  }

  async clear(): Promise<void> {
    const all = await this.store.keys(this.prefix);
    if (all.length > 0) await this.store.remove(all);
    this.piecesOf.clear();
  }

  private async decode(key: string, text: string | undefined): Promise<unknown> {
    if (text === undefined) return undefined;
    if (!text.startsWith(PIECE)) return parse(text);
    const names = parse(text.slice(PIECE.length));
    if (!Array.isArray(names)) return UNREADABLE;
    this.piecesOf.set(key, names as string[]);
    const pieces = await this.store.get(names as string[]);
    return pieces.includes(undefined) ? UNREADABLE : parse(pieces.join(''));
  }

  /** The value itself is already settled, so failing here costs only space. */
  private async dropPieces(keys: string[]): Promise<void> {
    const names = keys.flatMap((key) => this.piecesOf.get(key) ?? []);
    for (const key of keys) this.piecesOf.delete(key);
    if (names.length > 0) await this.store.remove(names).catch(() => undefined);
  }
}
