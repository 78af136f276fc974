import { useEffect } from 'react';

let holds = 0;

/** Keeps the page from reloading by itself until the function that this gives is called. */
export function holdReload(): () => void {
  holds++;
  return () => void holds--;
}

export function useHoldReload(held: boolean): void {
  useEffect(() => (held ? holdReload() : undefined), [held]);
}

export function isReloadHeld(): boolean {
  return holds > 0;
}
