import { putBack } from '../execute/put-back';
import type { Collection, Moment } from '../model/collection';
import type { Day } from '../model/day';
import { withKeysFrom } from '../model/maps';
import {
  changeTo,
  loggedValue,
  newValueOf,
  oldValueOf,
  valuesFrom,
  withNewValue,
  type Names,
} from '../model/property-log';
import type { PottingChange, Tree, TreeRecord } from '../model/rows';
import { isChangeEntry, presentPoint, replacing } from '../model/timeline';
import { keysIn, treeFields, valuesOfKey, type TreeValues } from '../model/tree-values';
import { createdRows, onlyWhile, remove, type Write } from '../wire/writes';
import { correctEntry } from './change-entries';
import { changeTrees, planChanges } from './change-trees';
import { updateChanged } from './changed-values';

/** What a repot's record says that its tree went into, and the writes that give it to the tree. */
export interface Potted {
  potting: PottingChange[];
  writes: Write[];
}

const isEmpty = (values: TreeValues): boolean =>
  Object.values(values).every((value) => (value ?? null) === null);

const fieldsFor = (key: string, values: TreeValues): TreeValues =>
  Object.fromEntries(Object.entries(values).filter(([name]) => name in valuesOfKey(values, key)));

function joined(parts: readonly Potted[]): Potted {
  return {
    potting: parts.flatMap(({ potting }) => potting),
    writes: parts.flatMap(({ writes }) => writes),
  };
}

/** The values that these changes set. A mix that has been deleted since is left out. */
export function pottingValues(changes: readonly PottingChange[], names: Names): TreeValues {
  const each = changes.map((change) => valuesFrom(change.field, newValueOf(change), names));
  return Object.assign({}, ...each.filter((values) => !isEmpty(values))) as TreeValues;
}

/** Puts a tree into a pot and mix as of a day. The record also names a value that the tree had already. */
export function potTree(
  tree: Tree,
  values: TreeValues,
  day: Day,
  collection: Collection,
  moment: Moment,
): Potted {
  const view = { ...collection, trees: new Map([[tree.id, tree]]) };
  const writes = changeTrees([{ treeId: tree.id, values }], view, moment, { day });
  const entries = createdRows('records', writes);
  const planned = planChanges(tree, values, view, day, moment.today);
  const potting = keysIn(values).flatMap((field): PottingChange[] => {
    const present = presentPoint(tree, field, view);

    const change =
      planned.find((each) => each.change.field === field)?.change ??
      replacing(changeTo(field, present ?? { text: '' }), present);
    const entryId = entries.find((entry) => entry.change?.field === field)?.id;
    return change.to === '' && change.from === ''
      ? []
      : [{ ...change, ...(entryId && { entryId }) }];
  });
  return { potting, writes };
}

/**
 * With logging off, only the record knows what the repot replaced. That value goes back with its day,
 * while the tree still holds what the repot gave it.
 */
function takeBackUnlogged(
  tree: Tree,
  change: PottingChange,
  day: Day,
  names: Names,
  moment: Moment,
): { tree: Tree; writes: Write[] } {
  const { field, fromKnown, entryId } = change;
  const given = treeFields(valuesFrom(field, newValueOf(change), names)).builtIn;
  const isHeld =
    tree.propertyDays[field] === day &&
    Object.entries(given).every(([name, value]) => tree[name as keyof Tree] === value);
  if (entryId || !isHeld) return { tree, writes: [] };
  const old = valuesFrom(field, oldValueOf(change), names);
  const known = { day: fromKnown?.day, savedAt: fromKnown?.savedAt };
  const write = {
    ...putBack(tree.id, field, old, known, { updatedAt: moment.now }),
    ...onlyWhile('bonsai', tree.id, { ...given, propertyDays: { [field]: day } }),
  };

  const before = {
    ...tree,
    ...treeFields(old).builtIn,
    propertyDays: withKeysFrom(tree.propertyDays, { [field]: known.day }, [field]),
    propertyTimes: withKeysFrom(tree.propertyTimes, { [field]: known.savedAt }, [field]),
  };
  return { tree: before, writes: [write] };
}

/** What a repot is to become. Null takes its pot and mix back, as when it is deleted or retyped. */
export type RepotRevision = {
  day: Day;
  /** Replaces the properties that it names. One whose fields are all null is taken back. */
  values: TreeValues;
} | null;

/** Carries a record's pot and mix along with an edit. `entries` hold those that the record names. */
export function reviseRepot(
  record: TreeRecord,
  revision: RepotRevision,
  entries: readonly TreeRecord[],
  collection: Collection,
  moment: Moment,
): Potted {
  const tree = collection.trees.get(record.bonsaiId);
  if (!tree) return { potting: record.potting, writes: [] };
  const { day = record.date, values = {} } = revision ?? {};
  const retyped = keysIn(values);

  const revise = (change: PottingChange): Potted => {
    const { field, entryId } = change;
    const isRetyped = retyped.includes(field);
    const wanted = isRetyped ? fieldsFor(field, values) : pottingValues([change], collection);
    const isDropped = !revision || (isRetyped && isEmpty(wanted));
    const entry = entries.filter(isChangeEntry).find(({ id }) => id === entryId);
    if (entry && isDropped) return { potting: [], writes: [remove('records', entry)] };
    if (entry) {
      return {
        potting: [
          isRetyped ? withNewValue(change, loggedValue(field, wanted, collection)) : change,
        ],
        writes: correctEntry(entry, { day, ...(isRetyped && { values: wanted }) }, collection),
      };
    }
    const stays = day === record.date || !!entryId || isEmpty(wanted);
    if (!isDropped && !isRetyped && stays) return { potting: [change], writes: [] };
    const { tree: before, writes } = takeBackUnlogged(
      tree,
      change,
      record.date,
      collection,
      moment,
    );
    const anew = isDropped ? [] : [potTree(before, wanted, day, collection, moment)];
    return joined([{ potting: [], writes }, ...anew]);
  };

  const added = retyped
    .filter((key) => !record.potting.some(({ field }) => field === key))
    .map((key) => fieldsFor(key, values))
    .filter((fields) => !isEmpty(fields))
    .map((fields) => potTree(tree, fields, day, collection, moment));
  return joined([...record.potting.map(revise), ...added]);
}

/** The repot that made a change entry, among the records of its day. */
export function repotOf(
  entry: TreeRecord,
  ofTheDay: readonly TreeRecord[],
): TreeRecord | undefined {
  return ofTheDay.find(({ potting }) => potting.some(({ entryId }) => entryId === entry.id));
}

/** Deletes change entries. A repot that made one no longer says that the tree went into that value. */
export function deleteEntries(
  entries: readonly TreeRecord[],
  ofTheDay: readonly TreeRecord[],
): Write[] {
  const ids = new Set(entries.map(({ id }) => id));
  const repots = ofTheDay.flatMap((record) => {
    const potting = record.potting.filter(({ entryId = '' }) => !ids.has(entryId));
    return updateChanged('records', record, { potting });
  });
  return [...entries.map((entry) => remove('records', entry)), ...repots];
}
