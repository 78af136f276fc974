import { NotPossible, type Collection, type Moment } from '../model/collection';
import type { Day } from '../model/day';
import { loggedValue, oldValueOf, valuesToRestore, withNewValue } from '../model/property-log';
import type { Tree, TreeRecord } from '../model/rows';
import {
  isSamePoint,
  replacedPoints,
  replacing,
  type ChangeEntry,
  type Point,
} from '../model/timeline';
import { fieldsOfKey, keysIn, type TreeValues } from '../model/tree-values';
import type { Write } from '../wire/writes';
import { changeTrees, planChanges } from './change-trees';
import { updateChanged } from './changed-values';

export interface Correction {
  day?: Day;
  /** Every field of the entry's property. Without any, the value stays. */
  values?: TreeValues;
  reason?: string;
}

/**
 * Changes an entry's day, value or reason. The executor makes the tree agree with its log, as it does
 * after any other update or delete of an entry.
 */
export function correctEntry(
  entry: ChangeEntry,
  { day = entry.date, values = {}, reason = entry.notes }: Correction,
  collection: Collection,
): Write[] {
  const { field } = entry.change;
  const change = keysIn(values).includes(field)
    ? withNewValue(entry.change, loggedValue(field, values, collection))
    : entry.change;
  return updateChanged('records', entry, { date: day, notes: reason, change });
}

/** Makes an entry's old value the present one. Pass the entry with its change from `shownChanges`. */
export function restoreOldValue(
  { bonsaiId: treeId, change }: TreeRecord,
  collection: Collection,
  moment: Moment,
): Write[] {
  if (!change || fieldsOfKey(change.field).length === 0) {
    throw new NotPossible('This entry has no value to restore.');
  }
  if (change.field === 'name' && change.from === '') throw new NotPossible('A tree needs a name.');
  const values = valuesToRestore(change.field, oldValueOf(change), collection);
  const tree = collection.trees.get(treeId);
  const [planned] = tree ? planChanges(tree, values, collection, moment.today, moment.today) : [];
  return planned?.effect === 'present' ? changeTrees([{ treeId, values }], collection, moment) : [];
}

/** Deletes a past value that has no entry of its own, such as one that the tree was added with. */
export function forgetPoint(tree: Tree, point: Point, timeline: readonly Point[]): Write[] {
  const entries = timeline.flatMap(({ entry }) => entry ?? []);
  const replaced = replacedPoints(tree, entries);
  return entries.flatMap((entry) => {
    const held = replaced.get(entry.id);
    if (!held || !isSamePoint(held, point)) return [];
    return updateChanged('records', entry, { change: replacing(entry.change, undefined) });
  });
}
