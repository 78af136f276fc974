import type { JsonStore } from '../storage/json-store';
import { UNREADABLE } from '../storage/seal';

/** The cache lacks something that it lists, or holds something unreadable. It is fetched again. */
export class CacheDamaged extends Error {
  constructor() {
    super('The copy on this device is damaged. It will be fetched again.');
  }
}

/** Gives `undefined` only for a key that `mayLack` allows to be missing. */
export async function readIntact<Value>(
  store: JsonStore,
  keys: string[],
  mayLack: (key: string) => boolean = () => false,
): Promise<(Value | undefined)[]> {
  const values = await store.get(keys).catch(() => keys.map(() => UNREADABLE));
  const isDamaged = (key: string, index: number): boolean =>
    values[index] === UNREADABLE || (values[index] === undefined && !mayLack(key));
  if (keys.some(isDamaged)) throw new CacheDamaged();
  return values as (Value | undefined)[];
}

/** The cache notes its own damage, and what is saved does not depend on it. */
export async function surviveDamage(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!(error instanceof CacheDamaged)) throw error;
  }
}
