import { freshId, type Moment } from '@bonsai/domain';
import { getRandomValues } from 'expo-crypto';
import { currentDay, currentTime } from '@/core/clock';

// Not `randomUUID`, which browsers withhold from pages on plain HTTP.
export const newId: Moment['newId'] = (table) =>
  freshId(getRandomValues(new Uint8Array(16)), Date.now(), table);

export function moment(): Moment {
  return { today: currentDay(), now: currentTime(), newId };
}
