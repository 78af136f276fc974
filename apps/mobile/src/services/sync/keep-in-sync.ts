import { AppState } from 'react-native';
import { watchConnection } from '../device/connection';
import type { SyncState } from './syncer';

const CALM_MS = 30_000;
const FIRST_RETRY_MS = 1000;

export interface SyncLoop {
  syncNow(): Promise<void>;
  stop(): void;
}

/**
 * Syncs at start, on any change of network, on return to the foreground and at a calm interval.
 * After a failure it tries again sooner, backing off towards that interval.
 */
export function keepInSync(sync: () => Promise<SyncState>): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;

  async function syncNow(): Promise<void> {
    if (stopped) return;
    const { kind } = await sync();
    clearTimeout(timer);
    if (stopped || AppState.currentState === 'background') return;
    timer = setTimeout(() => void syncNow(), kind === 'ok' ? CALM_MS : retryMs);
    retryMs = kind === 'ok' ? FIRST_RETRY_MS : Math.min(retryMs * 2, CALM_MS);
  }

  const unwatch = watchConnection(() => {
    retryMs = FIRST_RETRY_MS;
    void syncNow();
  });
  const waking = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void syncNow(),
  );
  void syncNow();

  return {
    syncNow,
    stop() {
      stopped = true;
      clearTimeout(timer);
      unwatch();
      waking.remove();
    },
  };
}
