import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStore } from './storage';

/**
 * iOS remembers what it failed to write, and stores it along with the next write. A save that was
 * reported as failed would then turn up later, beside its second try.
 */
async function setOrTakeBack(entries: [string, string][]): Promise<void> {
  const before = AsyncStorage.multiGet(entries.map(([key]) => key)).catch(() => []);
  // Reads are held back for a moment, and this one has to come before the write.
  AsyncStorage.flushGetRequests();
  try {
    await AsyncStorage.multiSet(entries);
  } catch (error) {
    await Promise.allSettled(
      (await before).map(([key, value]) =>
        typeof value === 'string' ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key),
      ),
    );
    throw error;
  }
}

export const deviceStorage: KeyValueStore = {
  async get(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? undefined);
  },
  async set(entries) {
    // The library throws on an empty list.
    if (entries.length === 0) return;
    await (Platform.OS === 'ios' ? setOrTakeBack(entries) : AsyncStorage.multiSet(entries));
  },
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
