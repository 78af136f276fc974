import { seal, UNREADABLE, unseal } from './seal';
import { StorageFailed, STORED_SIZES, type KeyValueStore } from './storage';

const PIECE = '#';
/** What stands under the key of a value in pieces: their common mark, and how many they are. */
const HEAD = /^(#[\w-]+)\*(\d{1,6})$/;

function cut(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + STORED_SIZES.pieceLength;
    // Half a surrogate pair would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

function piecesNamedBy(key: string, text = ''): string[] {
  const [, mark, count = 0] = HEAD.exec(text) ?? [];
  return Array.from({ length: Number(count) }, (_, index) => `${key}${mark}.${index}`);
}

/**
 * JSON values of any size under one prefix. A long value is stored in pieces, and its own key, which
 * is written last, names them. So each value is still replaced all at once.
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
    return Promise.all(keys.map((key, index) => this.decode(this.prefix + key, texts[index])));
  }

  async set(entries: [key: string, value: unknown][]): Promise<void> {
    if (entries.length === 0) return;
    const pieces: [string, string][] = [];
    const heads = entries.map(([name, value]): [string, string] => {
      const key = this.prefix + name;
      const text = seal(value);
      if (text.length <= STORED_SIZES.pieceLength) return [key, text];
      const [mark, own] = [PIECE + this.newId(), cut(text)];
      own.forEach((piece, index) => pieces.push([`${key}${mark}.${index}`, piece]));
      return [key, `${mark}*${own.length}`];
    });
    try {
      if (pieces.length > 0) await this.store.set(pieces);
      await this.store.set(heads);
    } catch (error) {
      // Half of a long value would keep a full device full.
      await this.removeStrays(pieces.map(([key]) => key)).catch(() => undefined);
      throw new StorageFailed(error);
    }
    await this.dropPieces(heads.map(([key]) => key));
    for (const [key, head] of heads) this.notePieces(key, head);
  }

  async remove(names: string[]): Promise<void> {
    if (names.length === 0) return;
    const keys = names.map((name) => this.prefix + name);
    await this.store.remove(keys);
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

  /** The full keys of all pieces, with those of a value that is being written just now. */
  async pieces(): Promise<string[]> {
    return (await this.store.keys(this.prefix)).filter((key) => key.includes(PIECE));
  }

  /** Removes those of these pieces that no value names, as a write that was cut short leaves them. */
  async removeStrays(pieces: string[]): Promise<void> {
    if (pieces.length === 0) return;
    const keys = [...new Set(pieces.map((piece) => piece.slice(0, piece.indexOf(PIECE))))];
    const heads = await this.store.get(keys);
    const named = new Set(keys.flatMap((key, index) => piecesNamedBy(key, heads[index])));
    const strays = pieces.filter((piece) => !named.has(piece));
    if (strays.length > 0) await this.store.remove(strays);
  }

  private async decode(key: string, text: string | undefined): Promise<unknown> {
    if (text === undefined) return undefined;
    const names = this.notePieces(key, text);
    if (names.length === 0) return unseal(text);
    const pieces = await this.store.get(names);
    return pieces.includes(undefined) ? UNREADABLE : unseal(pieces.join(''));
  }

  private notePieces(key: string, head: string): string[] {
    const names = piecesNamedBy(key, head);
    if (names.length > 0) this.piecesOf.set(key, names);
    return names;
  }

  /** The value itself is already settled, so failing here costs only space. */
  private async dropPieces(keys: string[]): Promise<void> {
    const names = keys.flatMap((key) => this.piecesOf.get(key) ?? []);
    for (const key of keys) this.piecesOf.delete(key);
    if (names.length > 0) await this.store.remove(names).catch(() => undefined);
  }
}
