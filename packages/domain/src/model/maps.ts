import { dequal } from 'dequal';
import { fieldValue } from './rows';

/** The keys that two maps disagree on, including those that only one of them has. */
export function changedKeys(before: object, after: object): string[] {
  const keys = new Set([...Object.keys(before), ...Object.keys(after)]);
  return [...keys].filter((key) => !dequal(fieldValue(before, key), fieldValue(after, key)));
}

/** A copy of a map in which these keys are as in `source`. One that has no value there is removed. */
export function withKeysFrom<Values extends object>(
  map: Values,
  source: Partial<Values>,
  keys: readonly string[],
): Values {
  const [merged, given] = [
    new Map<string, unknown>(Object.entries(map)),
    new Map<string, unknown>(Object.entries(source)),
  ];
  for (const key of keys) {
    if (given.get(key) === undefined) merged.delete(key);
    else merged.set(key, given.get(key));
  }
  return Object.fromEntries(merged) as Values;
}
