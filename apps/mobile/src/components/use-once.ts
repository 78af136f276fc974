import { useDebouncedCallback } from 'use-debounce';
import { attempt } from './overlay/toast';

const DOUBLE_TAP_MS = 400;

/** Runs what a tap asks for, and ignores the second tap of a double tap, whatever it lands on. */
export function useOnce(): (work: () => unknown) => void {
  return useDebouncedCallback(attempt, DOUBLE_TAP_MS, { leading: true, trailing: false });
}
