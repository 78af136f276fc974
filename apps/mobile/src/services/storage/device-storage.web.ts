import { delMany, setMany } from 'idb-keyval';
import { indexedDb, indexedKeys, indexedValues } from './indexed-db';
import type { KeyValueStore } from './storage';

// AsyncStorage on the web is localStorage, which holds about 5 MB.
export const deviceStorage: KeyValueStore = {
  get: indexedValues,
  set: (entries) => setMany(entries, indexedDb),
  remove: (keys) => delMany(keys, indexedDb),
  keys: indexedKeys,
};
