import { createStore, promisifyRequest } from 'idb-keyval';

/** The browser's one object store, for values and photo files alike. */
export const indexedDb = createStore('bonsai-records', 'values');

export function indexedKeys(prefix: string): Promise<string[]> {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return indexedDb('readonly', (store) => promisifyRequest(store.getAllKeys(range))) as Promise<
    string[]
  >;
}
