/** The picker library always says yes in a browser, so the browser itself is asked. */
export async function mayUseCamera(): Promise<boolean> {
  try {
    return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
  } catch {
    // Not every browser knows this permission by name. Its own camera dialog then asks.
    return true;
  }
}
