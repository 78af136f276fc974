import { daysBetween, instantOf } from './day';
import { groupBy } from './group-by';
import { isSameValue, loggedValue, newValueOf, type LoggedValue, type Names } from './property-log';
import { compareText } from './row-order';
import type { PropertyChange, Row, Tree, TreeRecord } from './rows';
import { fieldsOfKey, knownAsOf, treeValue, type Known } from './tree-values';

export type ChangeEntry = TreeRecord & { change: PropertyChange };

/**
 * A property's value from one day on. One without an entry was never logged: the tree was added with
 * it, a round confirmed it, or logging was off. The tree holds such a point while it is the present
 * value, and after that the entry that replaced it does.
 */
export interface Point extends LoggedValue, Known {
  entry?: ChangeEntry;
}

export const isChangeEntry = (row: Row): row is ChangeEntry =>
  'change' in row && row.change !== null;

/** An entry of the first release does not say when its old value was known. */
export const isUndated = ({ change }: ChangeEntry): boolean => change.fromKnown === undefined;

export function pointOf(entry: ChangeEntry): Point {
  const { date: day, createdAt: savedAt, change } = entry;
  return { ...newValueOf(change), day, savedAt, entry };
}

export function presentPoint(tree: Tree, key: string, names: Names): Point | undefined {
  const known = knownAsOf(tree, key);
  const values = Object.fromEntries(
    fieldsOfKey(key).map((field) => [field, treeValue(tree, field)]),
  );
  return known && { ...loggedValue(key, values, names), ...known };
}

/** The day of a write that named none is a guess, which can be out by a time zone. */
export function isSamePoint(a: Point, b: Point): boolean {
  return a.savedAt === b.savedAt && isSameValue(a, b) && Math.abs(daysBetween(a.day, b.day)) <= 1;
}

/** A change whose old value is this point, or none. */
export function replacing(change: PropertyChange, point: Point | undefined): PropertyChange {
  const { fromId: _, ...rest } = change;
  const fromKnown = point ? { day: point.day, savedAt: point.savedAt } : null;
  return { ...rest, from: point?.text ?? '', ...(point?.id && { fromId: point.id }), fromKnown };
}

const bySaving = (a: string, b: string): number => instantOf(a) - instantOf(b);

/** The points that entries replaced. Of undated entries, the first replaced what the tree was added with. */
export function replacedPoints(tree: Tree, entries: readonly ChangeEntry[]): Map<string, Point> {
  const [first] = [...entries].sort((a, b) => bySaving(a.createdAt, b.createdAt));
  const addedOn = tree.createdAt.slice(0, 10);
  const points = new Map<string, Point>();
  for (const entry of entries) {
    const { from: text, fromId: id, fromKnown } = entry.change;
    if (fromKnown) points.set(entry.id, { text, id, ...fromKnown });
    if (entry !== first || !isUndated(entry) || text === '') continue;
    if (daysBetween(entry.date, addedOn) > 1) continue;
    const day = addedOn < entry.date ? addedOn : entry.date;
    points.set(entry.id, { text, id, day, savedAt: tree.createdAt });
  }
  return points;
}

/** Oldest first, each point once. The present value is the last of its day, as it arrived last. */
export function inOrder(points: readonly Point[], present: Point | undefined): Point[] {
  const distinct = [...groupBy(points, ({ savedAt }) => savedAt).values()].flatMap((ofSave) =>
    ofSave.filter(
      (point, index) =>
        point.entry ?? ofSave.findIndex((each) => isSamePoint(each, point)) === index,
    ),
  );
  const isPresent = (point: Point): number => Number(!!present && isSamePoint(point, present));
  return distinct.sort(
    (a, b) =>
      compareText(a.day, b.day) ||
      isPresent(a) - isPresent(b) ||
      bySaving(a.savedAt, b.savedAt) ||
      compareText(a.entry?.id ?? '', b.entry?.id ?? ''),
  );
}

/**
 * The present value among a property's entries. A tree that the first release wrote, and no server has
 * dated yet, holds its newest entry's value if the two agree, and otherwise one from its last change.
 */
export function presentAmong(
  tree: Tree,
  key: string,
  entries: readonly ChangeEntry[],
  names: Names,
): Point | undefined {
  const present = presentPoint(tree, key, names);
  const newest = inOrder(entries.filter(isUndated).map(pointOf), undefined).at(-1);
  if (!present || !newest || key in tree.propertyTimes) return present;
  if (isSameValue(newest, present)) return { ...present, day: newest.day, savedAt: newest.savedAt };
  if (key in tree.propertyDays) return present;
  return { ...present, day: tree.updatedAt.slice(0, 10), savedAt: tree.updatedAt };
}

/** Every known value of one property, oldest first. `records` hold all of the tree's entries. */
export function timelineOf(
  tree: Tree,
  key: string,
  records: readonly TreeRecord[],
  names: Names,
): Point[] {
  const entries = records
    .filter(isChangeEntry)
    .filter(({ bonsaiId, change }) => bonsaiId === tree.id && change.field === key);
  const present = presentAmong(tree, key, entries, names);
  const unlogged = [...(present ? [present] : []), ...replacedPoints(tree, entries).values()];
  return inOrder([...entries.map(pointOf), ...unlogged], present);
}

/**
 * The change of each entry of a timeline as it is shown, by the entry's id. Its old value is the
 * point before it. Undated entries keep the old values that they were stored with.
 */
export function changesOn(timeline: readonly Point[]): Map<string, PropertyChange> {
  const changes = new Map<string, PropertyChange>();
  timeline.forEach(({ entry }, index) => {
    if (!entry) return;
    const before = timeline[index - 1];
    const asStored = isUndated(entry) && (!before || (before.entry && isUndated(before.entry)));
    changes.set(entry.id, asStored ? entry.change : replacing(entry.change, before));
  });
  return changes;
}
