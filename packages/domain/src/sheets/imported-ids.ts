import { instantOf } from '../model/day';
import { derivedId } from '../model/derived-id';
import { groupBy } from '../model/group-by';

// An imported row's id is a UUID of version 7: the time of its import, and then its origin. The time
// lets the import be undone. The origin tells that a row of a file is here already, however it was
// edited since. And the whole id is new each time, as the server never takes a deleted tree back.

export const originOf = (id: string): string => id.slice(15);

/** The origin of a row that has no id in its file. */
export const originFrom = (...content: string[]): string => originOf(derivedId(...content));

const LAST_DIGITS = 12;

/** An origin that is as good as a hash of both, and far quicker to make. */
export function joinOrigins(first: string, second: string): string {
  const end = (origin: string): number => parseInt(origin.slice(-LAST_DIGITS), 16);
  const sum = (end(first) + end(second)) % 16 ** LAST_DIGITS;
  return first.slice(0, -LAST_DIGITS) + sum.toString(16).padStart(LAST_DIGITS, '0');
}

/** How the id of every row of the import made at this time begins. */
export function idPrefixOf(importedAt: string): string {
  const time = instantOf(importedAt).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7`;
}

/** Numbers the repeats of each text, so that like rows of one file stay separate rows. */
export function repeatCounter(): (content: string) => string {
  const seen = new Map<string, number>();
  return (content) => {
    const count = seen.get(content) ?? 0;
    seen.set(content, count + 1);
    return String(count);
  };
}

type KeyOf<Item> = (item: Item) => string | false | undefined;

/** The rows of a file that are not here yet. Each stored row stands for one, by the first key that fits. */
export function withoutStored<Incoming, Stored>(
  incoming: readonly Incoming[],
  stored: readonly Stored[],
  keys: readonly [KeyOf<Incoming>, KeyOf<Stored>][],
): readonly Incoming[] {
  let [fresh, unclaimed] = [incoming, stored];
  for (const [keyOfIncoming, keyOfStored] of keys) {
    if (fresh.length === 0 || unclaimed.length === 0) break;
    const groups = groupBy(unclaimed, (row) => keyOfStored(row) || '');
    fresh = fresh.filter((row) => {
      const key = keyOfIncoming(row);
      return !key || !groups.get(key)?.pop();
    });
    unclaimed = [...groups.values()].flat();
  }
  return fresh;
}
