import { DAY_FIELD, isOwned, OWNED_TABLES, TABLES, type Table } from '@bonsai/domain';
import { sql, type RawBuilder } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import { perDialect, type Scope } from '../database/database';
import { jsonArray, type JsonField } from '../database/json-array';
import { rowsAsJson, shortRowsAsJson } from './columns';

export type ListName = Table | 'deleted' | 'moved' | 'edits';

/** The lists of a sync, in the order that pages are filled. */
export const LISTS: readonly ListName[] = [
  ...TABLES.filter((table) => !isOwned(table)),
  'deleted',
  'moved',
  ...TABLES.filter(isOwned),
  // Last, so that a device never holds the time of a value that it has not got yet.
  'edits',
];

export const tellsOfRemovals = (list: ListName): boolean => list === 'deleted' || list === 'moved';

/** The stamps above `after`, up to and including `upTo`. */
export interface Span {
  account: number;
  after: number;
  upTo: number;
}

export interface Extent {
  rows: number;
  bytes: number;
  last: number;
}

const isElsewhere = OWNED_TABLES.map(
  (table) => `and not exists (select 1 from ${table} r where moved."table" = '${table}'
    and r.account = moved.account and r.id = moved.id
    and r."bonsaiId" = moved."bonsaiId" and r."${DAY_FIELD[table]}" = moved.date)`,
);

const FILTERS: Partial<Record<ListName, string>> = {
  // A deleted tree stands for all that it had.
  deleted: `and ("bonsaiId" is null or exists
    (select 1 from bonsai b where b.account = deleted.account and b.id = deleted."bonsaiId"))`,
  moved: isElsewhere.join(' '),
};

const ROW_NAME: JsonField[] = [{ column: 'table' }, { column: 'id' }];

const otherListsAsJson = perDialect((dialect) => {
  // Only the rows of a tree have a place. The others carry no such fields.
  const place = ['bonsaiId', 'date'].map((column) => ({ column, unless: null }));
  const places = jsonArray(dialect, [...ROW_NAME, ...place]);
  const edits = jsonArray(dialect, [...ROW_NAME, { column: 'times', holds: 'json' }]);
  return { deleted: places, moved: places, edits };
});

function within(list: ListName, { account, after, upTo }: Span): RawBuilder<unknown> {
  return sql`from ${sql.raw(list)} where account = ${account}
    and stamp > ${after} and stamp <= ${upTo} ${sql.raw(FILTERS[list] ?? '')}`;
}

export async function countRows({ queries }: Scope, list: ListName, span: Span): Promise<number> {
  const query = sql<{ n: number }>`select count(*) n ${within(list, span)}`;
  return (await query.execute(queries)).rows[0]?.n ?? 0;
}

// Every sync measures every list, and most of them are empty.
const extentOf = (list: ListName) =>
  compiledOnce(
    (_, account: number, after: number, upTo: number, limit: number) => sql<Extent>`
    select count(*) "rows", coalesce(sum(bytes), 0) bytes, coalesce(max(stamp), ${after}) "last"
    from (select stamp, bytes ${within(list, { account, after, upTo })}
      order by stamp limit ${limit}) page`,
  );
const EXTENTS = new Map(LISTS.map((list) => [list, extentOf(list)]));

/** Measures the first `limit` rows of the span, from an index alone. */
export async function measure(
  scope: Scope,
  list: ListName,
  { account, after, upTo }: Span,
  limit: number,
): Promise<Extent> {
  return (await EXTENTS.get(list)?.(scope, account, after, upTo, limit))?.rows[0] as Extent;
}

/** The database builds the JSON, which spares making an object of each row. */
export async function readJson(
  { queries, dialect }: Scope,
  list: ListName,
  span: Span,
  isShort = false,
): Promise<Buffer> {
  const tables = isShort ? shortRowsAsJson : rowsAsJson;
  const json = { ...tables(dialect), ...otherListsAsJson(dialect) }[list];
  const query = sql<{ json: Buffer }>`select ${json} json ${within(list, span)}`;
  return (await query.execute(queries)).rows[0]?.json as Buffer;
}
