/** The cache lacks something that it lists, or holds something unreadable. It is fetched again. */
export class CacheDamaged extends Error {
  constructor() {
    super('The copy on this device is damaged. It will be fetched again.');
  }
}

export function storedList<Item>(value: unknown): Item[] {
  if (!Array.isArray(value)) throw new CacheDamaged();
  return value as Item[];
}
