import { v5 } from 'uuid';

const NAMESPACE = '6f1d2c0e-8a4b-4c57-9d3e-b05a1f7c2e64';

/** The same UUID on every device for the same parts. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join('/'), NAMESPACE);
}
