import { UUID_REGEX } from 'valibot';
import type { Day } from './day';
import {
  fieldsOf,
  findProperty,
  PROPERTIES,
  type PropertyField,
  type PropertyValues,
} from './properties';
import type { Tree } from './rows';

/** An own property's key is its id. */
export type OwnKey = `${string}-${string}`;

/** Values of built-in fields and of own properties, side by side. */
export type TreeValues = Partial<PropertyValues> & Partial<Record<OwnKey, string | number | null>>;

/** When a value was true, and when that was saved, which orders the values of one day. */
export interface Known {
  day: Day;
  savedAt: string;
}

export const isOwnKey = (key: string): key is OwnKey => UUID_REGEX.test(key);

/** Empty for a key that only a newer release knows. */
export function fieldsOfKey(key: string): string[] {
  if (isOwnKey(key)) return [key];
  const property = findProperty(key);
  return property ? fieldsOf(property) : [];
}

export function treeValues(tree: Tree): TreeValues {
  return { ...tree, ...tree.ownValues };
}

/** One field of `treeValues`, without copying the tree. */
export function treeValue(tree: Tree, field: string): string | number | null {
  return tree.ownValues[field] ?? tree[field as PropertyField] ?? null;
}

/** Every field of one property. */
export function valuesOfKey(values: TreeValues, key: string): TreeValues {
  return Object.fromEntries(fieldsOfKey(key).map((name) => [name, values[name as OwnKey] ?? null]));
}

/** The keys of the properties that these values name a field of. */
export function keysIn(values: TreeValues): string[] {
  const isNamed = (name: string): boolean => values[name as OwnKey] !== undefined;
  return [
    ...PROPERTIES.filter((property) => fieldsOf(property).some(isNamed)).map(({ key }) => key),
    ...Object.keys(values).filter((name) => isOwnKey(name) && isNamed(name)),
  ];
}

export function hasValue(tree: Tree, key: string): boolean {
  return fieldsOfKey(key).some((field) => treeValue(tree, field) !== null);
}

/** A value that no write has dated is the one that the tree was added with. */
export function knownAsOf(tree: Tree, key: string): Known | undefined {
  const day = tree.propertyDays[key] ?? (hasValue(tree, key) && tree.createdAt.slice(0, 10));
  return day ? { day, savedAt: tree.propertyTimes[key] ?? tree.createdAt } : undefined;
}

/** Splits values into the fields of a tree's row. */
export function treeFields(values: TreeValues): {
  builtIn: Partial<PropertyValues>;
  own: Record<string, string | null>;
} {
  const named = Object.entries(values).filter(([, value]) => value !== undefined);
  return {
    builtIn: Object.fromEntries(named.filter(([name]) => !isOwnKey(name))),
    own: Object.fromEntries(
      named
        .filter(([name]) => isOwnKey(name))
        .map(([name, value]) => [name, value === null ? null : String(value)]),
    ),
  };
}
