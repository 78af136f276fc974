import { dequal } from 'dequal';
import { instantOf, type Day } from '../model/day';
import { changedKeys, withKeysFrom } from '../model/maps';
import type { Tree } from '../model/rows';
import {
  fieldsOfKey,
  hasValue,
  isOwnKey,
  keysIn,
  knownAsOf,
  treeValues,
  valuesOfKey,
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
  return [...keysIn(set), ...own];
}

/** Copies one property's whole value between two versions of a tree. */
export function keepValue(from: Tree, into: Tree, key: string): void {
  if (isOwnKey(key)) into.ownValues = withKeysFrom(into.ownValues, from.ownValues, [key]);
  else for (const name of fieldsOfKey(key)) Reflect.set(into, name, Reflect.get(from, name));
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
  const tree = { ...after };
  const [was, is] = [treeValues(before), treeValues(after)];
  for (const key of keysNamedBy(before, write)) {
    if (supersededOn(before, key, write, now)) keepValue(before, tree, key);
    else if (write.asOf ?? !dequal(valuesOfKey(was, key), valuesOfKey(is, key))) {
      const { day, savedAt } = knownBy(before, key, write, now);
      tree.propertyDays = { ...tree.propertyDays, [key]: day };
      tree.propertyTimes = { ...tree.propertyTimes, [key]: savedAt };
    }
  }
  return tree;
}

/** A new tree, with each value that has no day of its own known as of `asOf`. */
export function addedOn(tree: Tree, asOf: Day): Tree {
  const keys = keysIn(treeValues(tree)).filter((key) => hasValue(tree, key));
  const days = Object.fromEntries(keys.map((key) => [key, asOf]));
  return { ...tree, propertyDays: { ...days, ...tree.propertyDays } };
}
