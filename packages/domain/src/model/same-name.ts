const comparable = (name: string): string =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** Whether a reader would take two names for one: they differ in case or spacing at most. */
export function sameName(a: string, b: string): boolean {
  return comparable(a) === comparable(b);
}
