import type { EditedTable, OwnedTable, Photo, Table } from '@bonsai/domain';
import type { Generated, Kysely } from 'kysely';

/** A row that `/sync` lists. Stamps are explained in collection/account-transaction.ts. */
interface Stamped {
  account: number;
  id: string;
  stamp: number;
  /** Roughly its length as JSON, so that a page can be bounded before it is built. */
  bytes: number;
}

/** The other columns of these tables are `era` and the domain's `ROW_FIELDS`. */
type RowTables = Record<Exclude<Table, 'photos'>, Stamped> & {
  photos: Stamped & Pick<Photo, 'storagePath' | 'uploadState'>;
};

export interface Schema extends RowTables {
  server: { format: number; epoch: string; id: Generated<string> };
  accounts: {
    /** A short stand-in for `uid`, which halves the size of every index. */
    id: Generated<number>;
    uid: string;
    email: string;
    passwordHash: string;
    createdAt: string;
    settings: string;
    settingsCursor: number;
    cursor: number;
    restoredCursor: number | null;
    rowsWritten: Generated<number>;
    /** No less than its rows take. See storage/row-quota.ts. */
    rowBytes: Generated<number>;
    /** The account's cursor when edits began to be timed, and cursors to be kept. */
    editsFrom: Generated<number>;
  };
  /** One row for each pair of tokens. The pairs that descend from one sign-in share `session`. */
  tokens: {
    accessHash: string;
    refreshHash: string;
    parentHash: string | null;
    session: string;
    account: number;
    accessUntil: number;
    refreshUntil: number;
  };
  resets: { account: number; codeHash: string; tries: number; until: number };
  quotas: { key: string; used: number; until: number };
  batches: { account: number; id: string };
  /** The cursors that an account has had, by which a history that was lost is noticed. */
  cursors: { account: number; cursor: number };
  /** The domain's `EditTimes` of each row that was ever changed, as JSON. */
  edits: Stamped & { table: EditedTable; times: string };
  /** Rows that went with their tree have no stamp, so `/sync` never meets them. */
  deleted: Omit<Stamped, 'stamp'> & {
    table: Table;
    stamp: number | null;
    bonsaiId: string | null;
    date: string | null;
  };
  moved: Stamped & { table: OwnedTable; bonsaiId: string; date: string };
  /** Finds the rows whose list of ids holds, or once held, `target`. */
  listings: { account: number; target: string; id: string };
  /** A file without an account is being uploaded, or waits to be erased. */
  files: {
    key: string;
    account: number | null;
    storagePath: string;
    eraseAt: number | null;
    bytes: Generated<number>;
  };
}

export type Queries = Kysely<Schema>;
