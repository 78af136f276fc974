import { create } from 'zustand';
import type { UploadFailures } from '@/services/photos/uploader';
import type { SyncState } from '@/services/sync/syncer';

interface SyncStatus {
  sync: SyncState;
  uploadFailures: UploadFailures;
}

/** How sending is going. */
export const useSyncStatus = create<SyncStatus>(() => ({
  sync: { kind: 'ok' },
  uploadFailures: {},
}));
