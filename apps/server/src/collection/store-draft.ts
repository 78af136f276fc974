import {
  DAY_FIELD,
  idsIn,
  isOwned,
  OWNED_TABLES,
  ownerReference,
  perTable,
  placeOf,
  REFERENCES,
  TABLES,
  type Draft,
  type OwnedRow,
  type Place,
  type Row,
  type Table,
} from '@bonsai/domain';
import { sql } from 'kysely';
import { isAmong } from '../database/database';
import { inserter } from '../database/insert-rows';
import type { AccountTransaction } from './account-transaction';
import { COLUMNS, columnValues } from './columns';
import type { StoredSource } from './load-source';

const PLACE_COLUMNS = ['account', 'stamp', 'bytes', 'table', 'id', 'bonsaiId', 'date'];
const PLACE_BYTES = 140;

const insertRows = perTable((table) =>
  inserter(
    table,
    [...COLUMNS[table], 'bytes', 'account', 'stamp', 'era'],
    ['account', 'id'],
    ['id', 'stamp', 'era', ...(isOwned(table) ? ['bonsaiId'] : [])],
  ),
);
const insertTombstones = inserter('deleted', PLACE_COLUMNS, ['account', 'table', 'id']);
const insertMoves = inserter('moved', PLACE_COLUMNS);
const LISTING_COLUMNS = ['account', 'target', 'id'];
const insertListings = inserter('listings', LISTING_COLUMNS, LISTING_COLUMNS);

function placeValues(
  transaction: AccountTransaction,
  place: { table: Table; id: string } & Partial<Omit<Place, 'table'>>,
): unknown[] {
  const { table, id, bonsaiId = null, date = null } = place;
  return [transaction.account, transaction.nextStamp(), PLACE_BYTES, table, id, bonsaiId, date];
}

export async function storeRows(
  transaction: AccountTransaction,
  table: Table,
  rows: Row[],
): Promise<void> {
  const values = rows.map((row) => {
    const list = columnValues(table, row);
    transaction.stored += list.at(-1) as number;
    list.push(transaction.account, transaction.nextStamp(), transaction.nextEra());
    return list;
  });
  await insertRows[table](transaction, values);
  for (const reference of REFERENCES) {
    if (reference.table !== table || reference.onDelete !== 'unlist') continue;
    const listings = rows.flatMap((row) =>
      idsIn(row, reference).map((target) => [transaction.account, target, row.id]),
    );
    await insertListings(transaction, listings);
  }
}

async function removeRows(
  transaction: AccountTransaction,
  table: Table,
  rows: Row[],
): Promise<void> {
  const places = rows.map((row) =>
    isOwned(table) ? placeOf(table, row as OwnedRow) : { table, id: row.id },
  );
  await insertTombstones(
    transaction,
    places.map((place) => placeValues(transaction, place)),
  );
  await sql`delete from ${sql.table(table)} where account = ${transaction.account}
    and ${isAmong(
      transaction,
      'id',
      rows.map((row) => row.id),
    )}`.execute(transaction.queries);
}

/** Removes the rest of the deleted trees' history, however much that is, without reading it. */
async function removeHistory(transaction: AccountTransaction, draft: Draft): Promise<void> {
  const { queries, account } = transaction;
  const ids = [...draft.removed.of('bonsai').keys()];
  if (ids.length === 0) return;
  for (const table of OWNED_TABLES) {
    const { field } = ownerReference(table);
    const owned = sql`from ${sql.table(table)}
      where account = ${account} and ${transaction.ownedBy(field, ids)}`;
    await sql`insert into deleted (account, bytes, "table", id, "bonsaiId", date)
      select account, 0, ${sql.lit(table)}, id, "bonsaiId", ${sql.ref(DAY_FIELD[table])}
      ${owned}`.execute(queries);
    await sql`delete ${owned}`.execute(queries);
  }
}

/** Drops the tombstones of the rows that came back, and gives the places that they were deleted from. */
async function dropTombstones(
  transaction: AccountTransaction,
  draft: Draft,
  source: StoredSource,
): Promise<Place[]> {
  let places: Place[] = [];
  for (const [table, tombstones] of source.tombstones) {
    if (!isOwned(table)) continue;
    const back = [...tombstones.values()].filter(({ id }) => draft.touches(table, id));
    if (back.length === 0) continue;
    await sql`delete from deleted where account = ${transaction.account} and "table" = ${table}
      and ${isAmong(
        transaction,
        'id',
        back.map(({ id }) => id),
      )}`.execute(transaction.queries);
    places = places.concat(back as Place[]);
  }
  return places;
}

export async function storeDraft(
  transaction: AccountTransaction,
  draft: Draft,
  source: StoredSource,
): Promise<void> {
  const left = draft.leftPlaces().concat(await dropTombstones(transaction, draft, source));
  await insertMoves(
    transaction,
    left.map((place) => placeValues(transaction, place)),
  );
  for (const table of TABLES) {
    const [written, removed] = [draft.written.of(table), draft.removed.of(table)];
    if (written.size > 0) await storeRows(transaction, table, [...written.values()]);
    if (removed.size > 0) await removeRows(transaction, table, [...removed.values()]);
  }
  await removeHistory(transaction, draft);
}
