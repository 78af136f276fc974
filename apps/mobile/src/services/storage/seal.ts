export const UNREADABLE = Symbol('unreadable');

const SUM_LENGTH = 8;

/** FNV-1a over UTF-16 units. The key counts too, so a value is valid only in its own place. */
function checksum(key: string, json: string): string {
  let sum = 0x811c9dc5;
  for (const text of [key, json]) {
    for (let at = 0; at < text.length; at++) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  }
  return (sum >>> 0).toString(16).padStart(SUM_LENGTH, '0');
}

/** JSON behind a checksum, so that whatever is read back has the shape that it was written in. */
export function seal(key: string, value: unknown): string {
  const json = JSON.stringify(value);
  return checksum(key, json) + json;
}

export function unseal(key: string, text: string): unknown {
  const json = text.slice(SUM_LENGTH);
  return text.startsWith(checksum(key, json)) ? JSON.parse(json) : UNREADABLE;
}
