import { NIL } from 'uuid';
import { NotPossible, type Collection, type Moment } from '../model/collection';
import type { Day } from '../model/day';
import { groupBy } from '../model/group-by';
import { newestFirst } from '../model/row-order';
import {
  fieldsOf,
  findProperty,
  PROPERTIES,
  type Property,
  type PropertyValues,
} from '../model/properties';
import { loggedText, loggedValues } from '../model/property-log';
import type { PropertyChange, Tree, TreeRecord } from '../model/rows';
import { create, update, type Write } from '../wire/writes';
import { changedValues } from './changed-values';
import { batchIdFor, newRecord } from './new-rows';

export interface TreeEdit {
  treeId: string;
  /** Only what the user changed. Every other field keeps whatever the tree holds by now. */
  values: Partial<PropertyValues>;
}

/** The day that an edit took place, with the trees' change entries since then. */
export interface Backdating {
  date: Day;
  entries: readonly TreeRecord[];
}

export interface PlannedChange {
  change: PropertyChange;
  /** Empty when the log shows a newer value, which then stands. */
  set: Partial<PropertyValues>;
}

function planProperty(
  property: Property,
  tree: Tree,
  edit: TreeEdit['values'],
  collection: Collection,
  superseding: PropertyChange | null | undefined,
): PlannedChange[] {
  const typed = fieldsOf(property).filter((field) => edit[field] !== undefined);
  if (typed.length === 0) return [];
  const values = Object.fromEntries(typed.map((field) => [field, edit[field]]));
  const field = property.key;
  if (superseding) {
    const { from } = superseding;
    const then = property.kind === 'length' ? loggedValues(property, from, collection) : {};
    const to = loggedText(property, { ...tree, ...then, ...values }, collection);
    return from === to ? [] : [{ change: { field, from, to }, set: {} }];
  }
  const set = changedValues(tree, values);
  if (Object.keys(set).length === 0) return [];
  const from = loggedText(property, tree, collection);
  const to = loggedText(property, { ...tree, ...set }, collection);
  return [{ change: { field, from, to }, set }];
}

/** What an edit would change and log on one tree. */
export function planChanges(
  tree: Tree,
  values: TreeEdit['values'],
  collection: Collection,
  backdating?: Backdating,
): PlannedChange[] {
  const later = (backdating?.entries.filter((entry) => entry.date > backdating.date) ?? [])
    .sort(newestFirst('records'))
    .reverse();
  return PROPERTIES.flatMap((property) => {
    const next = later.find((entry) => entry.change?.field === property.key);
    return planProperty(property, tree, values, collection, next?.change);
  });
}

/** Every change to a tree's properties goes through here, so each is logged in the same write. */
export function changeTrees(
  edits: readonly TreeEdit[],
  collection: Collection,
  moment: Moment,
  backdating?: Backdating,
): Write[] {
  const date = backdating?.date ?? moment.today;
  const entriesOf = groupBy(backdating?.entries ?? [], (entry) => entry.bonsaiId);
  const batchId = batchIdFor(edits, moment);
  return edits.flatMap(({ treeId, values }) => {
    const tree = collection.trees.get(treeId);
    if (!tree) return [];
    const entries = entriesOf.get(treeId) ?? [];
    const planned = planChanges(tree, values, collection, { date, entries });
    const set = Object.assign({}, ...planned.map((each) => each.set)) as Partial<Tree>;
    if ('gardenId' in set) set.previousGardenId = tree.gardenId ?? NIL;
    const writes: Write[] = [];
    if (Object.keys(set).length > 0) {
      writes.push({ ...update('bonsai', tree, { ...set, updatedAt: moment.now }), asOf: date });
    }
    for (const { change } of collection.settings.logPropertyChanges ? planned : []) {
      const entry = { bonsaiId: treeId, type: 'propertyChange', date, change, batchId } as const;
      writes.push(create('records', newRecord(entry, moment)));
    }
    return writes;
  });
}

export function restoreOldValue(
  entry: TreeRecord,
  collection: Collection,
  moment: Moment,
): Write[] {
  const property = findProperty(entry.change?.field ?? '');
  if (!entry.change || !property) throw new NotPossible('This entry has no value to restore.');
  const values = loggedValues(property, entry.change.from, collection);
  return changeTrees([{ treeId: entry.bonsaiId, values }], collection, moment);
}
