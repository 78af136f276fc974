import type { Draft } from '../execute/draft';
import type { Moment } from '../model/collection';
import { isOwned } from '../model/owned';
import { fieldValue, TABLES, type Row, type Table } from '../model/rows';
import { create, onlyWhile, remove, update, type Write } from '../wire/writes';
import { changedValues } from './changed-values';

function revertFields(table: Table, before: Row, after: Row, moment: Moment): Write[] {
  const touch = table === 'bonsai' ? { updatedAt: moment.now } : {};
  return Object.entries<unknown>(changedValues(after, before))
    .filter(([name]) => name !== 'updatedAt')
    .map(([name, value]) => ({
      ...update(table, after, { [name]: value, ...touch }),
      ...onlyWhile(table, after.id, { [name]: fieldValue(after, name) }),
    }));
}

/**
 * The writes that take back what a draft holds. A field goes back only while it still has the value
 * that this save gave it. Deleted gardens, trees and substrates stay deleted, so those have none.
 */
export function undoOf(draft: Draft, moment: Moment): Write[] {
  if (TABLES.some((table) => !isOwned(table) && draft.removed.of(table).size > 0)) return [];
  const [revived, reverted, dropped]: [Write[], Write[], Write[]] = [[], [], []];
  for (const table of TABLES) {
    for (const row of draft.removed.of(table).values()) {
      revived.push(create(table, draft.source.get(table, row.id) ?? row));
    }
    for (const after of draft.written.of(table).values()) {
      const before = draft.source.get(table, after.id);
      if (before) reverted.push(...revertFields(table, before, after, moment));
      else dropped.push(remove(table, after));
    }
  }
  return [...revived, ...reverted, ...dropped];
}
