import { del, get, set } from 'idb-keyval';
import { indexedDb } from '../storage/indexed-db';

// A browser has no keychain. The content security policy keeps other scripts off this origin.
export const readSecret = async (key: string): Promise<string | null> =>
  (await get<string>(key, indexedDb)) ?? null;
export const writeSecret = (key: string, value: string): Promise<void> =>
  set(key, value, indexedDb);
export const deleteSecret = (key: string): Promise<void> => del(key, indexedDb);
