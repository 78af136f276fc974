import { dequal } from 'dequal';
import { changedKeys, withKeysFrom } from '../model/maps';
import { MERGED_FIELDS, type MergeShape } from '../model/merged-fields';
import { fieldValue } from '../model/rows';
import { mergeStory } from './merge-story';

/** The stored list, less the members that the writer dropped, plus those that the writer added. */
function mergeList(base: string[], stored: string[], written: string[]): string[] {
  const [inBase, inStored, inWritten] = [new Set(base), new Set(stored), new Set(written)];
  return [
    ...stored.filter((member) => inWritten.has(member) || !inBase.has(member)),
    ...written.filter((member) => !inBase.has(member) && !inStored.has(member)),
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
