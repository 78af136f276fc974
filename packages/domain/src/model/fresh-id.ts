import { v4, v7 } from 'uuid';
import type { Table } from './rows';

/**
 * A new UUID from 16 random bytes. A record's begins with the time, so that a batch lands on a few
 * pages of the server's index. Other rows' stay random, as a device files them by their first digit.
 */
export function freshId(random: Uint8Array, msecs: number = 0, table?: Table): string {
  return table === 'records' ? v7({ random, msecs }) : v4({ random });
}
