import {
  DEFAULT_SETTINGS,
  instantOf,
  settingsWithDefaults,
  TABLES,
  type Settings,
  type SyncQuery,
} from '@bonsai/domain';

/** Unlike no cursor at all, this one also brings every deletion. */
export const THE_BEGINNING = '1970-01-01T00:00:00.000Z';

export interface CacheState {
  /** New at each write, so that another browser tab can tell that its memory is behind. */
  revision: string | null;
  /** The last revision that kept the month index up to date. The first release has no index. */
  indexed: string | null;
  /** The last revision that kept the waiting rows of the chunk lists. The first release drops them. */
  intact: string | null;
  epoch: string | null;
  cursor: string | null;
  /** The cursor of the last page that was begun, which no row of the cache is newer than. */
  seen: string | null;
  /** Where a sync of several pages goes on. */
  next: string | null;
  /** A sync is not stored to its end, so the cache may hold any part of what it brings. */
  partial: boolean;
  /** The outbox's batches whose result the cache holds. They go with the cursor, in one write. */
  holds: string[];
  fetched: number;
  total: number;
  settings: Settings;
  /** The keys of the current rows, under the name that the first release stored them by. */
  shelves: string[];
  /** The tables that were known when the cache was filled. The rows of others were passed over. */
  tables: readonly string[];
  /** Every row is being fetched again, over what the cache holds. */
  refetching: boolean;
  editChunks: number;
  /** A value with no edit time of its own is known to have held at this time. */
  editsFrom: number;
}

export const UNSYNCED: CacheState = {
  revision: null,
  indexed: null,
  intact: null,
  epoch: null,
  cursor: null,
  seen: null,
  next: null,
  partial: false,
  holds: [],
  fetched: 0,
  total: 0,
  settings: DEFAULT_SETTINGS,
  shelves: [],
  tables: TABLES,
  refetching: false,
  editChunks: 0,
  editsFrom: 0,
};

/** Takes over a state that an earlier release may have stored. */
export function readState(stored: Partial<CacheState>): CacheState {
  const seen = stored.cursor ?? null;
  const state = {
    ...UNSYNCED,
    // A cache with no edit times is as recent as its cursor.
    ...(seen && { seen, editsFrom: instantOf(seen) }),
    ...stored,
    settings: settingsWithDefaults(stored.settings ?? {}),
  };
  // A browser tab of the first release that is still open syncs past the rows that it does not know.
  const isByOlderTab = !!stored.intact && stored.intact !== stored.revision;
  if (!isByOlderTab && TABLES.every((table) => stored.tables?.includes(table))) return state;
  return { ...state, tables: TABLES, refetching: true, next: null };
}

export function nextQuery({ cursor, next, refetching }: CacheState): SyncQuery {
  return { since: refetching ? THE_BEGINNING : cursor, page: next };
}
