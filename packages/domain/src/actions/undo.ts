import { saysTheSame } from '../execute/changes';
import type { Draft } from '../execute/draft';
import { movesFollowGarden } from '../execute/moves';
import type { Moment } from '../model/collection';
import { changedKeys, withKeysFrom } from '../model/maps';
import { MERGED_FIELDS } from '../model/merged-fields';
import { isOwned } from '../model/owned';
import {
  completionIdOf,
  fieldValue,
  TABLES,
  type KindRow,
  type Row,
  type Table,
  type Tree,
} from '../model/rows';
import { isChangeEntry } from '../model/timeline';
import { builtInRowOf } from '../model/work-kinds';
import { createOnce, onlyWhile, remove, update, type Write } from '../wire/writes';
import { changedValues } from './changed-values';
import { revertValues, VALUE_FIELDS } from './undo-values';

/** One write for each key of a map, so that a key that was changed again since keeps its value. */
function revertKeys(table: Table, name: string, before: Row, after: Row, touch: object): Write[] {
  const [was, is] = [fieldValue(before, name), fieldValue(after, name)] as [object, object];
  const only = (map: object, key: string): object => ({
    [name]: withKeysFrom({}, map, [key]),
  });
  return changedKeys(was, is).map((key) => ({
    ...update(table, after, { ...only(was, key), ...touch }),
    base: only(is, key),
    ...onlyWhile(table, after.id, { [name]: { [key]: fieldValue(is, key) ?? null } }),
  }));
}

function revertFields(table: Table, before: Row, after: Row, moment: Moment): Write[] {
  const touch = table === 'bonsai' ? { updatedAt: moment.now } : {};
  return Object.entries<unknown>(changedValues(after, before)).flatMap(([name, value]): Write[] => {
    if (name === 'updatedAt' || (table === 'bonsai' && VALUE_FIELDS.has(name))) return [];
    if (name === 'moves' && movesFollowGarden(before as Tree, after as Tree)) return [];
    if (MERGED_FIELDS[name] === 'map') return revertKeys(table, name, before, after, touch);
    const unchanged = MERGED_FIELDS[name] ? {} : { [name]: fieldValue(after, name) };
    const revert = update(table, after, { [name]: value, ...touch });
    return [{ ...revert, ...onlyWhile(table, after.id, unchanged) }];
  });
}

/** A row that an Action made stays once another device's Action has made it too. */
function removeCreated(table: Table, row: Row): Write {
  const completionId = completionIdOf(row);
  return { ...remove(table, row), ...(completionId && onlyWhile(table, row.id, { completionId })) };
}

/** A to-do goes back in one step, and only while no other Action or edit has touched those fields. */
function revertAction(table: Table, before: Row, after: Row): Write {
  return {
    ...update(table, after, changedValues(after, before)),
    ...onlyWhile(table, after.id, changedValues(before, after)),
  };
}

/** A change entry that is back may be newer than a value that has arrived meanwhile. */
function revive(table: Table, row: Row): Write[] {
  return [
    createOnce(table, row),
    ...(isChangeEntry(row) ? [update('records', row, { date: row.date })] : []),
  ];
}

function revertRow(table: Table, before: Row, after: Row, moment: Moment): Write[] {
  const action = completionIdOf(after);
  if (action && action !== completionIdOf(before)) return [revertAction(table, before, after)];
  const values = table === 'bonsai' ? revertValues(before as Tree, after as Tree, moment) : [];
  return [...values, ...revertFields(table, before, after, moment)];
}

/** A built-in kind is there before its row is stored, and its id could not be used again once deleted. */
function rowBefore({ source }: Draft, table: Table, after: Row): Row | undefined {
  const stored = source.get(table, after.id);
  return table === 'kinds' ? (stored ?? builtInRowOf(after as KindRow)) : stored;
}

/**
 * The writes that take back what a draft holds. A field goes back only while it still has the value
 * that this save gave it, and a list or story loses only this save's part of it.
 * Deleted gardens, trees and substrates stay deleted, so those have none.
 */
export function undoOf(draft: Draft, moment: Moment): Write[] {
  if (TABLES.some((table) => !isOwned(table) && draft.removed.of(table).size > 0)) return [];
  const [revived, reverted, dropped]: [Write[], Write[], Write[]] = [[], [], []];
  for (const table of TABLES) {
    for (const row of draft.removed.of(table).values()) {
      revived.push(...revive(table, draft.source.get(table, row.id) ?? row));
    }
    for (const after of draft.written.of(table).values()) {
      const before = rowBefore(draft, table, after);
      if (!before) dropped.push(removeCreated(table, after));
      else if (!saysTheSame(before, after))
        reverted.push(...revertRow(table, before, after, moment));
    }
  }
  return [...revived, ...reverted, ...dropped];
}
