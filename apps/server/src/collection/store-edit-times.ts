import {
  changedParts,
  editsKey,
  KnownEdits,
  SETTINGS_ROW,
  TABLES,
  WHOLE_ROW,
  withEdit,
  type Draft,
  type EditTimes,
  type RowEdits,
} from '@bonsai/domain';
import { sql, type RawBuilder } from 'kysely';
import { isAmong } from '../database/database';
import { inserter } from '../database/insert-rows';
import type { AccountTransaction } from './account-transaction';

export type RowName = Omit<RowEdits, 'times'>;

const ENTRY_BYTES = 80;
const insertEdits = inserter(
  'edits',
  ['account', 'table', 'id', 'stamp', 'bytes', 'times'],
  ['account', 'table', 'id'],
);

/** For the tables that are keyed by a row's table and id. */
export function namesOneOf(
  transaction: AccountTransaction,
  rows: readonly RowName[],
): RawBuilder<boolean> {
  const [tables, ids] = [[...new Set(rows.map(({ table }) => table))], rows.map(({ id }) => id)];
  return sql`account = ${transaction.account}
    and ${isAmong(transaction, 'table', tables)} and ${isAmong(transaction, 'id', ids)}`;
}

export async function loadEditTimes(
  transaction: AccountTransaction,
  rows: readonly RowName[],
): Promise<KnownEdits> {
  const found = await transaction.queries
    .selectFrom('edits')
    .select(['table', 'id', 'times'])
    .where(namesOneOf(transaction, rows))
    .execute();
  const known = new KnownEdits(transaction.state.editsFrom);
  known.add(found.map((row) => ({ ...row, times: JSON.parse(row.times) as EditTimes })));
  return known;
}

export function storeEditTimes(
  transaction: AccountTransaction,
  edits: readonly RowEdits[],
): Promise<void> {
  const latest = new Map(edits.map((each) => [editsKey(each), each]));
  const values = [...latest.values()].map(({ table, id, times }) => {
    const json = JSON.stringify(times);
    const bytes = ENTRY_BYTES + json.length;
    return [transaction.account, table, id, transaction.nextStamp(), bytes, json];
  });
  return insertEdits(transaction, values);
}

type EditedRow = RowName & { parts: string[] };

function editedParts(draft: Draft, run: string): EditedRow[] {
  const { source } = draft;
  const rows: EditedRow[] = [];
  for (const table of TABLES) {
    for (const [id, row] of draft.written.of(table)) {
      const before = source.get(table, id);
      if (before) rows.push({ table, id, parts: changedParts(table, before, row, run) });
      else if (source.absence(table, id) === 'deleted')
        rows.push({ table, id, parts: [WHOLE_ROW] });
    }
  }
  const parts = changedParts(SETTINGS_ROW, source.settings, draft.settings, run);
  rows.push({ table: SETTINGS_ROW, id: SETTINGS_ROW, parts });
  return rows.filter((row) => row.parts.length > 0);
}

/** Notes the time of each change that the draft makes to a stored row. A new row costs nothing. */
export async function noteEdits(
  transaction: AccountTransaction,
  draft: Draft,
  run: string,
): Promise<void> {
  const edited = editedParts(draft, run);
  if (edited.length === 0) return;
  const known = await loadEditTimes(transaction, edited);
  const now = transaction.time();
  await storeEditTimes(
    transaction,
    edited.map(({ table, id, parts }) => ({
      table,
      id,
      times: withEdit(known.of(table, id), parts, now),
    })),
  );
}
