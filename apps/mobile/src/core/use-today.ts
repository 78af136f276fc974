import type { Day } from '@bonsai/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { currentDay } from './clock';

const CHECK_EVERY_MS = 30_000;

function watchDay(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const waking = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Moves on at midnight, also in an app that was left open. */
export function useToday(): Day {
  return useSyncExternalStore(watchDay, currentDay);
}
