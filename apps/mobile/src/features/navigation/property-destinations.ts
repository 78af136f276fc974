import { router } from 'expo-router';

export function openTimeline(id: string, key: string): void {
  router.navigate({ pathname: '/tree/property', params: { id, key } });
}

/** Adds a value to a property's timeline, or with `entry` corrects one. */
export function openValueForm(id: string, key: string, entry?: string): void {
  router.navigate({ pathname: '/tree/value', params: { id, key, ...(entry && { entry }) } });
}

export function openThenAndNow(id: string): void {
  router.navigate({ pathname: '/tree/then-and-now', params: { id } });
}

export function openOwnPropertyForm(id?: string): void {
  router.navigate({ pathname: '/own-property', params: { ...(id && { id }) } });
}
