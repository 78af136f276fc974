import { freshId, instantOf, type Moment } from '@bonsai/domain';
import { getRandomValues } from 'expo-crypto';
import { currentDay, currentTime } from '@/core/clock';

// Not `randomUUID`, which browsers withhold from pages on plain HTTP.
const randomBytes = (): Uint8Array => getRandomValues(new Uint8Array(16));

export const newId = (): string => freshId(randomBytes());

export function moment(): Moment {
  const now = currentTime();
  // No two moments share a time, so no record's id begins like those of an import.
  const msecs = instantOf(now);
  return { today: currentDay(), now, newId: (table) => freshId(randomBytes(), msecs, table) };
}
