/** Unless it agrees to this, a browser that is short of room may erase unsent changes. */
export function askToKeepStorage(): void {
  // A page that came over plain HTTP cannot ask.
  if (isSecureContext) navigator.storage.persist().catch(() => undefined);
}
