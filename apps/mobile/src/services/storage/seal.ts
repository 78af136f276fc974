export const UNREADABLE = Symbol('unreadable');

/**
 * JSON behind its length, so that a value which is cut short, garbled or not ours shows as damage.
 * A checksum would have to visit every character, which is slow without a JIT.
 */
export function seal(value: unknown): string {
  const json = JSON.stringify(value);
  return `${json.length}:${json}`;
}

export function unseal(text: string): unknown {
  const json = text.slice(text.indexOf(':') + 1);
  try {
    return text.startsWith(`${json.length}:`) ? JSON.parse(json) : UNREADABLE;
  } catch {
    return UNREADABLE;
  }
}
