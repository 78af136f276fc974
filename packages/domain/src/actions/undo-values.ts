import { dequal } from 'dequal';
import { putBack } from '../execute/put-back';
import type { Moment } from '../model/collection';
import { changedKeys } from '../model/maps';
import { PROPERTY_FIELDS } from '../model/properties';
import type { Tree } from '../model/rows';
import { keysIn, treeFields, treeValues, valuesOfKey } from '../model/tree-values';
import { onlyWhile, type Write } from '../wire/writes';

/** The fields of a tree that `revertValues` takes back. */
export const VALUE_FIELDS: ReadonlySet<string> = new Set([
  ...Object.keys(PROPERTY_FIELDS),
  'ownValues',
  'propertyDays',
  'propertyTimes',
]);

/** Puts each property back whole and with its day, while the tree still holds what this save gave it. */
export function revertValues(before: Tree, after: Tree, moment: Moment): Write[] {
  const [was, is] = [treeValues(before), treeValues(after)];
  const keys = new Set([
    ...keysIn({ ...was, ...is }).filter(
      (key) => !dequal(valuesOfKey(was, key), valuesOfKey(is, key)),
    ),
    ...changedKeys(before.propertyDays, after.propertyDays),
    ...changedKeys(before.propertyTimes, after.propertyTimes),
  ]);
  return [...keys].map((key) => {
    const known = { day: before.propertyDays[key], savedAt: before.propertyTimes[key] };
    const { builtIn, own } = treeFields(valuesOfKey(is, key));
    const held = {
      ...builtIn,
      ownValues: own,
      propertyDays: { [key]: after.propertyDays[key] ?? null },
    };
    return {
      ...putBack(after.id, key, valuesOfKey(was, key), known, { updatedAt: moment.now }),
      ...onlyWhile('bonsai', after.id, held as Partial<Tree>),
    };
  });
}
