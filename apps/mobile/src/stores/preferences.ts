import type { TreeOrder, WorkedTogether } from '@bonsai/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/services/storage/device-storage';

interface Preferences {
  treeOrder: TreeOrder;
  photoCards: boolean;
  /** The last trees that were picked by hand for a record, newest first. */
  lastPicked: WorkedTogether[];
}

/** Choices that belong to this device and are not synced. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ treeOrder: 'name', photoCards: false, lastPicked: [] }), {
    name: 'preferences',
    storage: createJSONStorage(() => ({
      getItem: async (key) => (await deviceStorage.get([key]))[0] ?? null,
      // On a full device the choice still holds until the app is closed.
      setItem: (key, value) => deviceStorage.set([[key, value]]).catch(() => undefined),
      removeItem: (key) => deviceStorage.remove([key]),
    })),
  }),
);

const PICKS_KEPT = 6;

/** They name an account's trees, so they leave the device with it. */
export function forgetPicked(): void {
  usePreferences.setState({ lastPicked: [] });
}

export function rememberPicked(picked: WorkedTogether): void {
  if (picked.treeIds.length < 2) return;
  const isOther = ({ treeIds }: WorkedTogether): boolean =>
    treeIds.join() !== picked.treeIds.join();
  usePreferences.setState(({ lastPicked }) => ({
    lastPicked: [picked, ...lastPicked.filter(isOther)].slice(0, PICKS_KEPT),
  }));
}
