import {
  CLEARED_REFERENCES,
  Draft,
  idsIn,
  RowSet,
  withoutLink,
  type AppliedDelete,
  type Reference,
  type Row,
} from '@bonsai/domain';
import type { AccountTransaction } from './account-transaction';
import { idsWhere, rowsById } from './find-rows';
import { pointsAt } from './load-cascades';
import { storeRows } from './store-draft';
import { noteEdits } from './store-edit-times';

const ROWS_AT_A_TIME = 32;

function unlinked(
  batch: Draft,
  reference: Reference,
  rows: Row[],
  deletes: ReadonlyMap<string, AppliedDelete>,
): Draft {
  const { table } = reference;
  const stored = new RowSet();
  for (const row of rows) stored.put(table, row);
  const draft = new Draft({
    ...batch.source,
    get: stored.get.bind(stored),
  });
  for (const row of rows) {
    for (const gone of idsIn(row, reference).flatMap((id) => deletes.get(id) ?? [])) {
      draft.put(table, withoutLink(draft.get(table, row.id) ?? row, reference, gone, draft.now()));
    }
  }
  return draft;
}

/**
 * Clears the links to what a stored batch deleted, in the rows that the batch did not name. They go
 * through memory a few at a time, so a garden can be deleted however much its trees hold.
 */
export async function clearLinks(
  transaction: AccountTransaction,
  batch: Draft,
  run: string,
): Promise<void> {
  for (const reference of CLEARED_REFERENCES) {
    const { table, target } = reference;
    const applied = batch.appliedDeletes.filter((gone) => gone.table === target);
    if (applied.length === 0) continue;
    const deletes = new Map(applied.map((gone) => [gone.id, gone]));
    const linked = pointsAt(transaction, reference, [...deletes.keys()]);
    const ids = (await idsWhere(transaction, table, linked)).filter(
      (id) => !batch.touches(table, id),
    );
    for (let start = 0; start < ids.length; start += ROWS_AT_A_TIME) {
      transaction.loaded = 0;
      const rows = await rowsById(transaction, table, ids.slice(start, start + ROWS_AT_A_TIME));
      const draft = unlinked(batch, reference, rows, deletes);
      await noteEdits(transaction, draft, run);
      await storeRows(transaction, table, [...draft.written.of(table).values()]);
    }
  }
}
