import { LIMITS, type Settings, type SyncPage } from '@bonsai/domain';
import type { Database, Scope } from '../database/database';
import { isoTime } from '../time';
import { committedBatches, hasIssued } from './account-history';
import { accountState } from './account-state';
import { STAMPS_PER_MS } from './account-transaction';
import { readToken, writeToken, type Position } from './page-token';
import {
  countRows,
  LISTS,
  measure,
  readJson,
  tellsOfRemovals,
  type ListName,
  type Span,
} from './sync-lists';

// Long stories and notes end a page early, which bounds the memory that one request takes.
const PAGE_BYTES = 5_000_000;

export interface PageQuery {
  /** In milliseconds. */
  since?: number | undefined;
  page?: string | undefined;
  seen?: number | undefined;
  batches?: string[] | undefined;
  edits?: boolean | undefined;
  short?: boolean | undefined;
}

/** The stamps that each list of a page covers. */
type Spans = Map<ListName, Span>;
type Start = Pick<Position, 'list' | 'after'>;

/** Fills a page from `start`, and tells where the next one starts if rows are left. */
async function fill(
  scope: Scope,
  wanted: readonly ListName[],
  whole: Span,
  start: Start | undefined,
  maxRows: number,
): Promise<{ lists: Spans; next?: Start }> {
  const lists: Spans = new Map();
  const room = { rows: maxRows, bytes: PAGE_BYTES };
  // A token whose list is not known here starts the lists again, which repeats rows and loses none.
  const first = Math.max(
    0,
    LISTS.findIndex((name) => name === start?.list),
  );
  for (const name of LISTS.slice(first)) {
    if (!wanted.includes(name)) continue;
    const span = name === start?.list ? { ...whole, after: start.after } : whole;
    let extent = await measure(scope, name, span, room.rows);
    const filledRows = extent.rows === room.rows;
    const tooLong = extent.bytes > room.bytes;
    // A page always takes one row, however long.
    while (extent.bytes > room.bytes && extent.rows > (lists.size === 0 ? 1 : 0)) {
      extent = await measure(scope, name, span, Math.floor(extent.rows / 2));
    }
    if (extent.rows > 0) lists.set(name, { ...span, upTo: extent.last });
    room.rows -= extent.rows;
    room.bytes = Math.max(0, room.bytes - extent.bytes);
    if (!filledRows && !tooLong) continue;
    const rest = await measure(scope, name, { ...span, after: extent.last }, 1);
    if (rest.rows > 0) return { lists, next: { list: name, after: extent.last } };
  }
  return { lists };
}

async function countAll(scope: Scope, wanted: readonly ListName[], span: Span): Promise<number> {
  let total = 0;
  for (const name of wanted) total += await countRows(scope, name, span);
  return total;
}

function assemble(
  rest: Omit<SyncPage, ListName>,
  names: ListName[],
  lists: Map<ListName, Buffer>,
): Buffer {
  const parts = names.flatMap((name) => [
    Buffer.from(`,"${name}":`),
    lists.get(name) ?? Buffer.from('[]'),
  ]);
  return Buffer.concat([
    Buffer.from(JSON.stringify(rest).slice(0, -1)),
    ...parts,
    Buffer.from('}'),
  ]);
}

/** The JSON of one `SyncPage`. */
export function syncPage(database: Database, uid: string, query: PageQuery): Promise<Buffer> {
  const token = query.page === undefined ? undefined : readToken(query.page);
  return database.read(async (queries) => {
    const scope = { queries, dialect: database.dialect };
    const account = await accountState(scope, uid, 'read');
    const { epoch, restoredCursor } = account;
    const resumed = token?.epoch === epoch ? token : undefined;
    const { cursor } = resumed ?? account;
    const since = Math.min(Math.max(query.since ?? 0, 0), cursor);
    const span = {
      account: account.id,
      after: since * STAMPS_PER_MS,
      upTo: cursor * STAMPS_PER_MS,
    };
    const { seen, batches, edits, short } = query;
    const listed = LISTS.filter((name) => edits || name !== 'edits');
    const wanted = listed.filter(
      (name) => since < cursor && (query.since !== undefined || !tellsOfRemovals(name)),
    );
    const withSettings = !resumed && account.settingsCursor > since;
    const maxRows = LIMITS.pageRows - Number(withSettings);
    const { lists, next } = await fill(scope, wanted, span, resumed, maxRows);
    const json = new Map<ListName, Buffer>();
    for (const [name, part] of lists) json.set(name, await readJson(scope, name, part, short));
    return assemble(
      {
        settings: withSettings ? (JSON.parse(account.settings) as Settings) : null,
        cursor: isoTime(cursor),
        next: next ? writeToken({ epoch, cursor, ...next }) : null,
        total: next && !resumed ? await countAll(scope, wanted, span) : null,
        epoch,
        restoredCursor: restoredCursor === null ? null : isoTime(restoredCursor),
        ...(seen !== undefined && { lost: !(await hasIssued(scope, account, seen)) }),
        ...(batches && { arrived: await committedBatches(scope, account, batches) }),
        ...(edits && { editsFrom: account.editsFrom }),
      },
      listed,
      json,
    );
  });
}
