import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useHoldReload } from '@/core/reload-holds';
import { goBack } from '../Screen';

/** Has the browser ask before the tab is closed or reloaded. */
export function useUnloadGuard(unsaved: boolean): void {
  useHoldReload(unsaved);
  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}

let interceptBack: ((event: Event) => void) | undefined;
// Added on import, since a window's listeners run in order and this one has to precede the router's.
window.addEventListener('popstate', (event) => interceptBack?.(event));

/** The router does not ask before following the browser's Back, so that becomes the app's own Back. */
export function useBrowserBackGuard(unsaved: boolean): void {
  const focused = useIsFocused();
  const own = useRef<{ state: unknown; address: string }>(undefined);
  useEffect(() => {
    if (!unsaved || !focused) return;
    // Kept from the first time, as the address lags behind when a screen above this one closes.
    const entry = own.current ?? { state: history.state as unknown, address: location.href };
    own.current = entry;
    interceptBack = (event) => {
      if (location.href === entry.address) return;
      event.stopImmediatePropagation();
      history.pushState(entry.state, '', entry.address);
      goBack();
    };
    return () => void (interceptBack = undefined);
  }, [unsaved, focused]);
}
