import { parse, v5 } from 'uuid';
import type { Day } from './day';

const NAMESPACE = parse('6f1d2c0e-8a4b-4c57-9d3e-b05a1f7c2e64');

/** The same UUID on every device for the same parts. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join('/'), NAMESPACE);
}

// No random or otherwise derived id has this UUID version.
const DATED_VERSION = '8';

/** A derived UUID that begins with a day, so that a row tells when it has left that day. */
export function datedId(day: Day, ...parts: string[]): string {
  const id = derivedId(day, ...parts);
  return day.replaceAll('-', '') + id.slice(8, 14) + DATED_VERSION + id.slice(15);
}

export function dayInId(id: string): Day | undefined {
  if (id[14] !== DATED_VERSION) return undefined;
  return `${id.slice(0, 4)}-${id.slice(4, 6)}-${id.slice(6, 8)}`;
}
