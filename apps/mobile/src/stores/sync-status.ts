import { createStore, useStore } from 'zustand';
import type { UploadFailures } from '@/services/photos/uploader';
import type { SyncState } from '@/services/sync/syncer';
import { useSession } from './session';

const NOT_SYNCING = createStore<SyncState>(() => ({ kind: 'ok' }));
const NO_FAILURES = createStore<UploadFailures>(() => ({}));

/** How the last sync went. */
export function useSyncState<Part>(select: (state: SyncState) => Part): Part {
  return useStore(useSession(({ account }) => account?.syncer.state) ?? NOT_SYNCING, select);
}

/** Why photos could not be uploaded, by their storage path. */
export function useUploadFailures<Part>(select: (failures: UploadFailures) => Part): Part {
  return useStore(useSession(({ account }) => account?.uploader.failures) ?? NO_FAILURES, select);
}
