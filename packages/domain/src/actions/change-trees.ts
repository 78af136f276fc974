import { dequal } from 'dequal';
import { NIL } from 'uuid';
import { patchTree, putBack } from '../execute/put-back';
import type { Collection, Moment } from '../model/collection';
import type { Day } from '../model/day';
import { findProperty } from '../model/properties';
import { changeTo, loggedValue } from '../model/property-log';
import type { PropertyChange, Tree, Units } from '../model/rows';
import { presentPoint, replacing } from '../model/timeline';
import {
  keysIn,
  treeFields,
  treeValues,
  valuesOfKey,
  type OwnKey,
  type TreeValues,
} from '../model/tree-values';
import { fromCentimetres } from '../model/units';
import { create, type Update, type Write } from '../wire/writes';
import { batchIdFor, newRecord } from './new-rows';

export interface TreeEdit {
  treeId: string;
  /** Only what the keeper entered. Every other property keeps whatever the tree holds by now. */
  values: TreeValues;
}

export interface EditOptions {
  /** The day on which the values were true. It is today unless it is given. */
  day?: Day;
  /** Becomes the notes of the entries. */
  reason?: string;
  /** Logs this edit even though logging is off. */
  alwaysLog?: boolean;
  /** Joins the entries to those of other calls. */
  batchId?: string | null;
}

export interface PlannedChange {
  change: PropertyChange;
  /** Every field of the property. */
  values: TreeValues;
  /**
   * `present` becomes the tree's value. `past` is older than the tree's value, which stands.
   * `confirmed` is the tree's own value seen again today, which moves its day and is not logged.
   */
  effect: 'present' | 'past' | 'confirmed';
}

/** A length that reads the same as the stored one is the stored one, whatever inches round away. */
function asStored(key: string, values: TreeValues, stored: TreeValues, units: Units): TreeValues {
  if (findProperty(key)?.kind !== 'length') return values;
  const shown = (cm: unknown): unknown =>
    typeof cm === 'number' ? fromCentimetres(cm, units) : null;
  return Object.fromEntries(
    Object.entries(values).map(([name, cm]) => {
      const old = stored[name as OwnKey];
      return [name, shown(cm) === shown(old) ? old : cm];
    }),
  );
}

/** What putting these values on a day would do to each property of one tree. It reads no history. */
export function planChanges(
  tree: Tree,
  entered: TreeValues,
  collection: Collection,
  day: Day,
  today: Day,
): PlannedChange[] {
  const { builtIn, own } = treeFields(entered);
  return keysIn(entered).flatMap((key): PlannedChange[] => {
    const present = presentPoint(tree, key, collection);
    const isPast = !!present && day < present.day && day < today;
    const stored = valuesOfKey(treeValues(tree), key);
    const whole = valuesOfKey({ ...(!isPast && stored), ...builtIn, ...own }, key);
    const values = asStored(key, whole, stored, collection.settings.units);
    const blank = changeTo(key, loggedValue(key, values, collection));
    const change = replacing(blank, isPast ? undefined : present);
    if (isPast) return [{ change, values, effect: 'past' }];
    if (!dequal(values, stored)) return [{ change, values, effect: 'present' }];
    // Moving a tree to where it stands says nothing new.
    if (!present || present.day >= day || (key === 'garden' && day >= today)) return [];
    return [{ change, values, effect: day < today ? 'present' : 'confirmed' }];
  });
}

/**
 * A server that keeps no days would pass over `asOf`, and take a past value for the present one. It
 * refuses a field that it does not know, so with this empty patch the write waits for its update.
 */
function onlyWhereDaysAreKept(write: Update<'bonsai'>): Update<'bonsai'> {
  const patch = { propertyTimes: {} };
  return { ...write, set: { ...write.set, ...patch }, base: { ...write.base, ...patch } };
}

function treeWrites(tree: Tree, planned: PlannedChange[], asOf: Day, moment: Moment): Write[] {
  const moves = planned.some(
    ({ values, effect }) =>
      effect === 'present' && (values.gardenId ?? null) !== tree.gardenId && 'gardenId' in values,
  );
  const also = { updatedAt: moment.now, ...(moves && { previousGardenId: tree.gardenId ?? NIL }) };
  // This device knows its own today, so a later day on the tree is a wrong clock's and gives way.
  const overrules = ({ change, effect }: PlannedChange): boolean =>
    effect === 'present' && (tree.propertyDays[change.field] ?? '') > asOf;
  const known = { day: asOf, savedAt: moment.now };
  const writes = planned
    .filter(overrules)
    .map(({ change, values }) => putBack(tree.id, change.field, values, known, also));
  const dated = planned.filter((each) => !overrules(each)).map(({ values }) => values);
  if (dated.length > 0) {
    const { builtIn, own } = treeFields(Object.assign({}, ...dated) as TreeValues);
    const write = patchTree(tree.id, { ...builtIn, ...also }, { ownValues: own });
    writes.push(asOf < moment.today ? onlyWhereDaysAreKept(write) : write);
  }
  return writes.map((write) => ({ ...write, asOf }));
}

/**
 * Puts values on a day. Every change to a tree's properties goes through here, so each is logged in
 * the same batch. The executor decides which value is the present one, so no caller needs history.
 */
export function changeTrees(
  edits: readonly TreeEdit[],
  collection: Collection,
  moment: Moment,
  { day = moment.today, reason: notes = '', alwaysLog = false, ...options }: EditOptions = {},
): Write[] {
  const logs = alwaysLog || collection.settings.logPropertyChanges;
  const batchId = options.batchId ?? batchIdFor(edits, moment);
  return edits.flatMap(({ treeId: bonsaiId, values }) => {
    const tree = collection.trees.get(bonsaiId);
    if (!tree) return [];
    // With logging off a past value is kept nowhere, except that a past garden is a former place.
    const planned = planChanges(tree, values, collection, day, moment.today).filter(
      ({ effect, change }) => logs || effect !== 'past' || change.field === 'garden',
    );
    const entries = planned
      .filter(({ effect }) => logs && effect !== 'confirmed')
      .map(({ change }): Write => {
        const entry = {
          bonsaiId,
          type: 'propertyChange',
          date: day,
          notes,
          change,
          batchId,
        } as const;
        return { ...create('records', newRecord(entry, moment)), onTimeline: true };
      });
    // The entries come first, so that each finds on the tree the value that it replaces.
    return [...entries, ...treeWrites(tree, planned, day, moment)];
  });
}
