import type { Moment } from '@bonsai/domain';
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { currentDay, currentTime } from '@/core/clock';

// Not `randomUUID`, which browsers withhold from pages on plain HTTP.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });

export function moment(): Moment {
  return { today: currentDay(), now: currentTime(), newId };
}
