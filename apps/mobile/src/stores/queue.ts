import { create } from 'zustand';
import type { UploadFailures } from '@/services/photos/uploader';
import type { SyncState } from '@/services/sync/syncer';

interface Queue {
  sync: SyncState;
  uploadFailures: UploadFailures;
}

/** How sending is going. */
export const useQueue = create<Queue>(() => ({ sync: { kind: 'ok' }, uploadFailures: {} }));
