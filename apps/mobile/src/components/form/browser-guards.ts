/** A phone gives no chance to ask before the app is closed. */
export function useUnloadGuard(_unsaved: boolean): void {}

/** A phone's Back already goes through the router. */
export function useBrowserBackGuard(_unsaved: boolean, _onBack: () => void): void {}
