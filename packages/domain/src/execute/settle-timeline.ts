import { dequal } from 'dequal';
import * as v from 'valibot';
import { groupBy, type Some } from '../model/group-by';
import {
  isLink,
  isSameValue,
  oldValueOf,
  valuesFrom,
  type LoggedValue,
  type Names,
} from '../model/property-log';
import { ROW_FIELDS, type Tree, type TreeRecord } from '../model/rows';
import {
  inOrder,
  isChangeEntry,
  isSamePoint,
  isUndated,
  pointOf,
  presentAmong,
  presentPoint,
  replacedPoints,
  replacing,
  timelineOf,
  type ChangeEntry,
  type Point,
} from '../model/timeline';
import { fieldsOfKey, isOwnKey } from '../model/tree-values';
import type { Update } from '../wire/writes';
import { isFutureDay } from './dated-values';
import type { Draft } from './draft';
import { placesAfterEntries } from './moves';
import { putBack } from './put-back';
import { ownerReference } from './references';
import type { TouchedEntries } from './touched-entries';

const NO_VALUE: LoggedValue = { text: '' };

const namesIn = (draft: Draft): Names => ({
  gardens: { get: (id) => draft.get('gardens', id) },
  substrates: { get: (id) => draft.get('substrates', id) },
});

/** A new entry keeps the value that it really replaces, which its device may not have seen. */
export function withReplacedValue(draft: Draft, record: TreeRecord): TreeRecord {
  const tree = draft.get('bonsai', record.bonsaiId);
  if (!tree || !record.change) return record;
  const present = presentPoint(tree, record.change.field, namesIn(draft));
  const replaced = present && present.day <= record.date ? present : undefined;
  return { ...record, change: replacing(record.change, replaced) };
}

/** An entry is free text, so its value may be one that a tree cannot hold. */
function fitsTree(key: string, point: LoggedValue, names: Names): boolean {
  if (isLink(key)) return point.text === '' || point.id !== undefined;
  const values = valuesFrom(key, point, names);
  if (isOwnKey(key)) return v.is(ROW_FIELDS.bonsai.ownValues, point.text ? values : {});
  return Object.entries(values).every(([name, value]) =>
    v.is(ROW_FIELDS.bonsai[name as keyof Tree], value),
  );
}

/**
 * An undated entry's old value is a point only when it leaves the log: with no other trace of it, it
 * is what a change with logging off had left on the tree.
 */
function unloggedBefore(entry: ChangeEntry | undefined, points: readonly Point[]): Point[] {
  if (!entry || !isUndated(entry) || entry.change.from === '') return [];
  const value = oldValueOf(entry.change);
  if (points.some((point) => isSameValue(point, value))) return [];
  return [{ ...value, day: entry.date, savedAt: entry.createdAt }];
}

/** Makes each entry hold the point before it, so that no unlogged point is lost and no dead one stays. */
function oldValueUpdates(old: Point[], points: Point[], moved: ChangeEntry[]): Update[] {
  const formerDays = new Map(moved.map(({ id, date }) => [id, date]));
  const followers = new Set(
    old.flatMap(({ entry }, index) => {
      const before = old[index - 1]?.entry;
      const follows =
        before && formerDays.has(before.id) && before.change.to === entry?.change.from;
      return follows ? [entry.id] : [];
    }),
  );
  return points.flatMap(({ entry }, index): Update[] => {
    if (!entry) return [];
    // An undated entry stays as it was stored, unless it moved or the entry that it followed changed.
    const isRedated = (formerDays.get(entry.id) ?? entry.date) !== entry.date;
    if (isUndated(entry) && !isRedated && !followers.has(entry.id)) return [];
    const change = replacing(entry.change, points[index - 1]);
    if (dequal(change, entry.change)) return [];
    return [{ op: 'update', table: 'records', id: entry.id, set: { change } }];
  });
}

function settle(
  draft: Draft,
  tree: Tree,
  entries: ChangeEntry[],
  moved: Some<ChangeEntry>,
  touched: TouchedEntries,
): Update[] {
  const [key, names] = [moved[0].change.field, namesIn(draft)];

  const others = entries.filter(({ id }) => !touched.moved.has(id));
  const formerEntries = [...others.map((entry) => touched.before.get(entry.id) ?? entry), ...moved];
  const old = timelineOf(tree, key, formerEntries, names);
  const present = presentAmong(tree, key, formerEntries, names);

  const given = [...replacedPoints(tree, entries)]
    .filter(
      ([id, point]) =>
        touched.givenOldValue.has(id) && !old.some((each) => isSamePoint(each, point)),
    )
    .map(([, point]) => point);
  const known = [...entries.map(pointOf), ...old.filter(({ entry }) => !entry), ...given];
  const held = present && old.find((point) => isSamePoint(point, present))?.entry;
  const deleted = held && !draft.get('records', held.id) ? held : undefined;
  const points = inOrder([...known, ...unloggedBefore(deleted, known)], present);
  const updates = oldValueUpdates(old, points, moved);

  const newest = points
    .filter(({ day }) => day <= (present?.day ?? '') || !isFutureDay(day, draft.now()))
    .at(-1);
  const stands = newest && present && isSamePoint(newest, present) && newest.day === present.day;
  const standing = stands || !fitsTree(key, newest ?? NO_VALUE, names) ? present : newest;
  if (standing === present && key !== 'garden') return updates;
  const values = valuesFrom(key, standing ?? NO_VALUE, names);
  const places =
    key === 'garden'
      ? placesAfterEntries(tree, moved, entries, values.gardenId ?? null, standing)
      : {};
  const when = { day: standing?.day, savedAt: standing?.savedAt };
  return [...updates, putBack(tree.id, key, values, when, places)];
}

/** The updates that make trees agree with their logs again, once entries have moved on them. */
export function settleTimelines(draft: Draft, touched: TouchedEntries): Update[] {
  const byProperty = (entries: ChangeEntry[]): Map<string, Some<ChangeEntry>> =>
    groupBy(entries, ({ change }) => change.field);
  return [...groupBy(touched.moved.values(), ({ bonsaiId }) => bonsaiId)].flatMap(
    ([id, ofTree]) => {
      const tree = draft.get('bonsai', id);
      if (!tree) return [];
      const entries = byProperty(
        draft.referrers(ownerReference('records'), id).filter(isChangeEntry),
      );
      return [...byProperty(ofTree)].flatMap(([key, moved]) =>
        fieldsOfKey(key).length > 0
          ? settle(draft, tree, entries.get(key) ?? [], moved, touched)
          : [],
      );
    },
  );
}
