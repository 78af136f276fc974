/** A phone keeps an app's storage without being asked. */
export function askToKeepStorage(): void {}
