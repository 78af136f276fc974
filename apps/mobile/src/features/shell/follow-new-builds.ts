/** A phone's app is updated by its store. */
export function followNewBuilds(): () => void {
  return () => undefined;
}
