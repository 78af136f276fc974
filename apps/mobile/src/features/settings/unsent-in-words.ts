import { count } from '@/core/format';

/** Such as "2 changes and 1 photo". It is empty when everything is sent. */
export function unsentInWords(changes: number, photos: number): string {
  return [changes > 0 && count(changes, 'change'), photos > 0 && count(photos, 'photo')]
    .filter(Boolean)
    .join(' and ');
}
