import {
  groupBy,
  idsIn,
  isOwned,
  ownerReference,
  REFERENCES,
  targetId,
  writtenValues,
  type Reference,
  type RowSet,
  type Table,
  type Write,
} from '@bonsai/domain';
import { sql, type Expression } from 'kysely';
import { isAmong } from '../database/database';
import type { AccountTransaction } from './account-transaction';
import { rowsWhere } from './find-rows';

const isOwnership = (reference: Reference): boolean =>
  isOwned(reference.table) && reference === ownerReference(reference.table);

/** A tree's rows that nothing can point at are removed with it unread, however many they are. */
const CASCADES = REFERENCES.filter(
  (reference) =>
    reference.onDelete === 'cascade' &&
    (!isOwnership(reference) || REFERENCES.some(({ target }) => target === reference.table)),
);

export function pointsAt(
  transaction: AccountTransaction,
  reference: Reference,
  ids: string[],
): Expression<boolean> {
  if (isOwnership(reference)) return transaction.ownedBy(reference.field, ids);
  if (reference.onDelete !== 'unlist') return isAmong(transaction, reference.field, ids);
  return sql<boolean>`id in (select id from listings
    where account = ${transaction.account} and ${isAmong(transaction, 'target', ids)})`;
}

/** The rows that the batch itself makes point at one of these ids. */
function pointedAtBy(writes: readonly Write[], reference: Reference, ids: string[]): string[] {
  const targets = new Set(ids);
  return writes.flatMap((write) => {
    if (write.table !== reference.table || write.op === 'delete') return [];
    return idsIn(writtenValues(write), reference).some((id) => targets.has(id))
      ? [targetId(write)]
      : [];
  });
}

/** Loads the rows that the batch's deletes take along, through every level. */
export async function loadCascades(
  transaction: AccountTransaction,
  writes: readonly Write[],
  into: RowSet,
): Promise<void> {
  const followed = new Set<string>();

  async function follow(target: Table, deletedIds: string[]): Promise<void> {
    const ids = deletedIds.filter((id) => !followed.has(target + id));
    if (ids.length === 0) return;
    for (const id of ids) followed.add(target + id);
    for (const reference of CASCADES.filter((each) => each.target === target)) {
      const { table } = reference;
      const rows = await rowsWhere(transaction, table, pointsAt(transaction, reference, ids));
      for (const row of rows) into.put(table, row);
      await follow(table, [...rows.map(({ id }) => id), ...pointedAtBy(writes, reference, ids)]);
    }
  }

  const deletes = writes.filter((write) => write.op === 'delete');
  for (const [table, ofTable] of groupBy(deletes, (write) => write.table)) {
    await follow(
      table as Table,
      ofTable.map(({ id }) => id),
    );
  }
}
