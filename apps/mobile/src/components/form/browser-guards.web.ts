import { useEffect, useRef } from 'react';
import { useHoldReload } from '@/core/reload-holds';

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

/** Only the newest is called, since a sheet's form may lie over a screen's. */
const interceptors: ((event: Event) => void)[] = [];
// Added on import, since a window's listeners run in order and this one has to precede the router's.
window.addEventListener('popstate', (event) => interceptors.at(-1)?.(event));

/** The router does not ask before following the browser's Back, so `onBack` is called instead. */
export function useBrowserBackGuard(unsaved: boolean, onBack: () => void): void {
  const own = useRef<{ state: unknown; address: string }>(undefined);
  useEffect(() => {
    if (!unsaved) return;
    // Kept from the first time, as the address lags behind when a screen above this one closes.
    const entry = own.current ?? { state: history.state as unknown, address: location.href };
    own.current = entry;
    const intercept = (event: Event): void => {
      if (location.href === entry.address) return;
      event.stopImmediatePropagation();
      history.pushState(entry.state, '', entry.address);
      onBack();
    };
    interceptors.push(intercept);
    return () => void interceptors.splice(interceptors.indexOf(intercept), 1);
  }, [unsaved, onBack]);
}
