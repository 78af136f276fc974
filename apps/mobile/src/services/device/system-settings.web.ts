export function openSystemSettings(): Promise<void> {
  return Promise.reject(
    new Error('A page cannot open the browser’s settings. Use the icon beside its address.'),
  );
}
