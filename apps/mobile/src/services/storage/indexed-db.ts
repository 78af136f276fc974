import { createStore, promisifyRequest } from 'idb-keyval';

/** The browser's one object store, for values and photo files alike. */
export const indexedDb = createStore('bonsai-records', 'values');

export function indexedKeys(prefix: string): Promise<string[]> {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return indexedDb('readonly', (store) => promisifyRequest(store.getAllKeys(range))) as Promise<
    string[]
  >;
}

/** Requests end in order, so only the last one is listened to. Each listener costs a task's worth. */
export function indexedValues(keys: string[]): Promise<(string | undefined)[]> {
  return indexedDb('readonly', async (store) => {
    const requests = keys.map((key) => store.get(key) as IDBRequest<string | undefined>);
    const last = requests.at(-1);
    if (last) await promisifyRequest(last);
    return requests.map(({ result }) => result);
  });
}
