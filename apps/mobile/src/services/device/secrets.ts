import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// By default a locked iPhone refuses its keychain, and a sync goes on while it is put in a pocket.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => getItemAsync(key, OPTIONS);
export const writeSecret = (key: string, value: string): Promise<void> =>
  setItemAsync(key, value, OPTIONS);
export const deleteSecret = (key: string): Promise<void> => deleteItemAsync(key, OPTIONS);
