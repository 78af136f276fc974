import { dequal } from 'dequal';
import { changedKeys, withKeysFrom } from '../model/maps';
import { MERGED_FIELDS, type MergeShape } from '../model/merged-fields';
import { fieldValue } from '../model/rows';
import { mergeStory } from './merge-story';

const memberKeys = (list: readonly unknown[]): Set<string> =>
  new Set(list.map((member) => JSON.stringify(member)));

/** The stored list, less the members that the writer dropped, plus those that the writer added. */
function mergeList(base: unknown[], stored: unknown[], written: unknown[]): unknown[] {
  const [inBase, inStored, inWritten] = [memberKeys(base), memberKeys(stored), memberKeys(written)];
  const isKept = (key: string): boolean => inWritten.has(key) || !inBase.has(key);
  const isAdded = (key: string): boolean => !inBase.has(key) && !inStored.has(key);
  return [
    ...stored.filter((member) => isKept(JSON.stringify(member))),
    ...written.filter((member) => isAdded(JSON.stringify(member))),
  ];
}

function mergeMap(base: object, stored: object, written: object): object {
  return withKeysFrom(stored, written, changedKeys(base, written));
}

type Merge = (base: unknown, stored: unknown, written: unknown) => unknown;

const MERGES = { lines: mergeStory, list: mergeList, map: mergeMap } as Record<MergeShape, Merge>;

/** What an update really sets, once each field that has a base is merged with the stored value. */
export function mergeFields<Values extends object>(
  stored: object,
  set: Values,
  base: object = {},
): Values {
  const merged = Object.entries(base).flatMap(([name, seen]: [string, unknown]) => {
    const [shape, current] = [MERGED_FIELDS[name], fieldValue(stored, name)];
    if (!shape || !(name in set) || current === undefined || dequal(current, seen)) return [];
    return [[name, MERGES[shape](seen, current, fieldValue(set, name))] as const];
  });
  return { ...set, ...Object.fromEntries(merged) };
}
