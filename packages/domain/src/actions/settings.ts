import { baseFor } from '../model/merged-fields';
import type { Settings } from '../model/rows';
import type { Write } from '../wire/writes';

export function changeSettings(set: Partial<Settings>): Write[] {
  return [{ op: 'update', table: 'settings', set }];
}

export function showProperty(key: string, shown: boolean, settings: Settings): Write[] {
  const others = settings.visibleProperties.filter((other) => other !== key);
  const set = { visibleProperties: shown ? [...others, key] : others };
  return [{ op: 'update', table: 'settings', set, ...baseFor(settings, set) }];
}
