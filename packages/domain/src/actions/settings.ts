import type { Settings } from '../model/rows';
import type { Write } from '../wire/writes';

export function changeSettings(set: Partial<Settings>): Write[] {
  return [{ op: 'update', table: 'settings', set }];
}

export function showProperty(key: string, shown: boolean, settings: Settings): Write[] {
  const others = settings.visibleProperties.filter((other) => other !== key);
  return changeSettings({ visibleProperties: shown ? [...others, key] : others });
}
