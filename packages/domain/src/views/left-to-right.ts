// Hebrew, Arabic with its digits, and the other scripts that run from right to left.
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

const [LEFT_TO_RIGHT_ISOLATE, OWN_DIRECTION_ISOLATE, END_ISOLATE] = ['\u2066', '\u2068', '\u2069'];

/**
 * Joins parts whose order matters, as in "old → new" and "20 × 15". Right-to-left parts would
 * otherwise swap places around the separator. Each part still runs in its own direction.
 */
export function joinLeftToRight(parts: readonly string[], separator: string): string {
  if (parts.length < 2 || !parts.some((part) => RIGHT_TO_LEFT.test(part))) {
    return parts.join(separator);
  }
  const isolated = parts.map((part) => OWN_DIRECTION_ISOLATE + part + END_ISOLATE);
  return LEFT_TO_RIGHT_ISOLATE + isolated.join(separator) + END_ISOLATE;
}
