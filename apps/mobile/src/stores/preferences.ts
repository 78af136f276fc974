import type { TreeOrder } from '@bonsai/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/services/storage/device-storage';

interface Preferences {
  treeOrder: TreeOrder;
  photoCards: boolean;
}

/** Choices that belong to this device and are not synced. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ treeOrder: 'name', photoCards: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => ({
      getItem: async (key) => (await deviceStorage.get([key]))[0] ?? null,
      setItem: (key, value) => deviceStorage.set([[key, value]]),
      removeItem: (key) => deviceStorage.remove([key]),
    })),
  }),
);
