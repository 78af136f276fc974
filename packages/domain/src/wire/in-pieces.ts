/** Passes a proxy that allows 1 MB with room to spare, and takes about a minute at 32 kbit/s. */
const PIECE_BYTES = 256_000;

const MEASURED_AT_ONCE = 32;

// Node, browsers and Hermes all have it, but the domain is compiled with none of their types.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
const encoder = new TextEncoder();

export const jsonBytes = (value: unknown): number => encoder.encode(JSON.stringify(value)).length;

/**
 * Cuts a list into pieces of at most `maxBytes` as JSON, in order. An item is never cut, so one that
 * is larger goes alone. To keep several writes in one batch, give them as one item.
 */
export function inPieces<Item>(items: readonly Item[], maxBytes: number = PIECE_BYTES): Item[][] {
  const pieces: Item[][] = [];
  let room = 0;
  for (let at = 0; at < items.length; at += MEASURED_AT_ONCE) {
    const some = items.slice(at, at + MEASURED_AT_ONCE);
    const together = jsonBytes(some) - 1;
    if (together <= room) {
      pieces.at(-1)?.push(...some);
      room -= together;
      continue;
    }
    for (const item of some) {
      const bytes = jsonBytes(item) + 1;
      if (bytes > room) {
        pieces.push([]);
        room = maxBytes;
      }
      pieces.at(-1)?.push(item);
      room -= bytes;
    }
  }
  return pieces;
}
