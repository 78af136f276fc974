import { router, usePathname, type Href } from 'expo-router';

type Listener = (savedId?: string) => void;

const listeners = new Map<string, Listener | undefined>();

/**
 * Opens a form, and tells its opener when it has saved. The form needs nothing from this, so after a
 * reload, which ends the opener too, it works as before.
 */
export function openForm(address: Extract<Href, string>, onSaved?: Listener): void {
  listeners.set(address.replace(/[?#].*/, ''), onSaved);
  router.navigate(address);
}

/** Gives the function that a form calls after saving, with the id of the row if it added one. */
export function useTellOpener(): Listener {
  const pathname = usePathname();
  return (savedId) => {
    listeners.get(pathname)?.(savedId);
    listeners.delete(pathname);
  };
}
