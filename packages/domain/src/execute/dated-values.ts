import { instantOf, type Day } from '../model/day';
import { changedKeys, withKeysFrom } from '../model/maps';
import type { Tree } from '../model/rows';
import {
  fieldsOfKey,
  hasValue,
  isOwnKey,
  keysIn,
  knownAsOf,
  treeValue,
  treeValues,
  type Known,
} from '../model/tree-values';
import type { Update } from '../wire/writes';

const HOUR_MS = 3_600_000;

const dayAt = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** Whether a day has not begun in any time zone, so that only a wrong clock can have named it. */
export function isFutureDay(day: Day, now: string): boolean {
  return day > dayAt(instantOf(now) + 14 * HOUR_MS);
}

/** When a write was made, as far as its device's clock can be believed. */
function madeAt({ set }: Update<'bonsai'>, now: string): number {
  const times = [now, set.updatedAt ?? now].map(instantOf);
  return Math.min(...times.filter(Number.isFinite));
}

/** The later day that keeps a write from setting this property, if there is one. */
export function supersededOn(
  tree: Tree,
  key: string,
  write: Update<'bonsai'>,
  now: string,
): Day | undefined {
  const known = knownAsOf(tree, key)?.day;
  if (!write.asOf || !known || write.set.propertyDays) return undefined;
  // A wrong clock's day still holds back an old notebook's value, but no edit of the present.
  const isWrong = isFutureDay(known, now) && !isFutureDay(write.asOf, now);
  const day = isWrong ? dayAt(madeAt(write, now) - 12 * HOUR_MS) : known;
  return day > write.asOf ? day : undefined;
}

/** The day and time as of which the value that a write sets is known. */
export function knownBy(tree: Tree, key: string, write: Update<'bonsai'>, now: string): Known {
  const justAfter = new Date((instantOf(tree.updatedAt) || 0) + 1).toISOString();
  const savedAt = write.set.updatedAt ?? justAfter;
  if (write.asOf) return { day: write.asOf, savedAt };
  const [made, known] = [dayAt(madeAt(write, now)), knownAsOf(tree, key)?.day];
  return { day: known && known > made && !isFutureDay(known, now) ? known : made, savedAt };
}

function keysNamedBy(tree: Tree, { set, base }: Update<'bonsai'>): string[] {
  const own = set.ownValues ? changedKeys(base?.ownValues ?? tree.ownValues, set.ownValues) : [];
  return [...keysIn(set), ...own.filter(isOwnKey)];
}

/** A tree with the whole values of these properties taken from another version of it. */
export function withValuesFrom(tree: Tree, source: Tree, keys: readonly string[]): Tree {
  if (keys.length === 0) return tree;
  const fields = keys.filter((key) => !isOwnKey(key)).flatMap(fieldsOfKey);
  const ownValues = withKeysFrom(tree.ownValues, source.ownValues, keys.filter(isOwnKey));
  return { ...withKeysFrom(tree, source, fields), ownValues };
}

/**
 * Takes a tree from `before` to `after` property by property, and lets the later day stand. A write
 * that sets `propertyDays` puts values back with their days, and is taken at its word.
 */
export function withDatedValues(
  before: Tree,
  after: Tree,
  write: Update<'bonsai'>,
  now: string,
): Tree {
  if (write.set.propertyDays) return after;
  const superseded: string[] = [];
  const [days, times]: [Record<string, string>, Record<string, string>] = [{}, {}];
  const isChanged = (field: string): boolean =>
    treeValue(before, field) !== treeValue(after, field);
  for (const key of keysNamedBy(before, write)) {
    if (supersededOn(before, key, write, now)) superseded.push(key);
    else if (write.asOf ?? fieldsOfKey(key).some(isChanged)) {
      ({ day: days[key], savedAt: times[key] } = knownBy(before, key, write, now));
    }
  }
  const tree = withValuesFrom(after, before, superseded);
  if (Object.keys(days).length === 0) return tree;
  return {
    ...tree,
    propertyDays: { ...tree.propertyDays, ...days },
    propertyTimes: { ...tree.propertyTimes, ...times },
  };
}

/** A new tree, with each value that has no day of its own known as of `asOf`. */
export function addedOn(tree: Tree, asOf: Day): Tree {
  const keys = keysIn(treeValues(tree)).filter((key) => hasValue(tree, key));
  const days = Object.fromEntries(keys.map((key) => [key, asOf]));
  return { ...tree, propertyDays: { ...days, ...tree.propertyDays } };
}
