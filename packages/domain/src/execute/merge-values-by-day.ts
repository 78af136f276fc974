import { instantOf } from '../model/day';
import { datedValuePart, hasUnmetEdit, timeOf, type EditTimes } from '../model/edit-times';
import { withKeysFrom } from '../model/maps';
import type { Tree } from '../model/rows';
import { fieldsOfKey, isOwnKey, knownAsOf, type Known } from '../model/tree-values';
import { isFutureDay, withValuesFrom } from './dated-values';
import type { TimedRow } from './merge-sent-back';

interface Version extends Known {
  tree: Tree;
  times: EditTimes;
  /** When the server took the property's last edit. */
  editedAt: number;
}

function versionOf({ row: tree, times }: TimedRow<Tree>, key: string): Version | undefined {
  const known = knownAsOf(tree, key);
  const values = isOwnKey(key) ? [`ownValues.${key}`] : fieldsOfKey(key);
  const parts = [...values, `propertyDays.${key}`, `propertyTimes.${key}`];
  return (
    known && {
      ...known,
      tree,
      times,
      editedAt: Math.max(...parts.map((part) => timeOf(times, part))),
    }
  );
}

/**
 * The later edit stands, since it may have put an older value back on purpose. But a value that was
 * newly entered for an earlier day, with the other never in sight, only took the present because the
 * restored server lacked the other.
 */
function standing(key: string, earlier: Version, later: Version): Version {
  const isBackdated =
    hasUnmetEdit(datedValuePart(key), earlier.times, later.times) &&
    later.day < earlier.day &&
    instantOf(later.savedAt) > instantOf(earlier.savedAt) &&
    !isFutureDay(earlier.day, new Date(later.editedAt).toISOString());
  return isBackdated ? earlier : later;
}

/** Gives each property of `merged` the whole value and the day of one of the two versions. */
export function mergeValuesByDay(merged: Tree, stored: TimedRow<Tree>, sent: TimedRow<Tree>): Tree {
  let tree = merged;
  const keysWon = new Map<Tree, string[]>([
    [stored.row, []],
    [sent.row, []],
  ]);
  for (const key of Object.keys({ ...stored.row.propertyDays, ...sent.row.propertyDays })) {
    const [theirs, mine] = [versionOf(stored, key), versionOf(sent, key)];
    if (!theirs || !mine) continue;
    const [earlier, later] = mine.editedAt > theirs.editedAt ? [theirs, mine] : [mine, theirs];
    const winner = standing(key, earlier, later).tree;
    keysWon.get(winner)?.push(key);
    if (key === 'garden' && winner !== later.tree) {
      tree = { ...tree, moves: winner.moves, previousGardenId: winner.previousGardenId };
    }
  }
  for (const [winner, keys] of keysWon) {
    if (keys.length === 0) continue;
    tree = {
      ...withValuesFrom(tree, winner, keys),
      propertyDays: withKeysFrom(tree.propertyDays, winner.propertyDays, keys),
      propertyTimes: withKeysFrom(tree.propertyTimes, winner.propertyTimes, keys),
    };
  }
  return tree;
}
