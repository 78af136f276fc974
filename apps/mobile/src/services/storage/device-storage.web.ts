import { delMany, getMany, setMany } from 'idb-keyval';
import { indexedDb, indexedKeys } from './indexed-db';
import type { KeyValueStore } from './storage';

// AsyncStorage on the web is localStorage, which holds about 5 MB.
export const deviceStorage: KeyValueStore = {
  get: (keys) => getMany<string>(keys, indexedDb),
  set: (entries) => setMany(entries, indexedDb),
  remove: (keys) => delMany(keys, indexedDb),
  keys: indexedKeys,
};
