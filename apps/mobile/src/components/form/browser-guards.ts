/** A phone gives no chance to ask before the app is closed. */
export function useUnloadGuard(_unsaved: boolean): void {}
