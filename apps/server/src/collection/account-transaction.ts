import type { Settings } from '@bonsai/domain';
import { sql, type RawBuilder } from 'kysely';
import { compiledOnce } from '../database/compiled-once';
import { isAmong, type Database, type Scope } from '../database/database';
import type { Services } from '../services';
import { accountState, type AccountState } from './account-state';

/**
 * A cursor counts milliseconds, and a row's stamp microseconds. No two rows of an account share a
 * stamp, so one number tells where a page ended.
 */
export const STAMPS_PER_MS = 1000;

/**
 * Rows are indexed by era, then by tree. Indexed by tree alone, a record on each of 500 trees would
 * rewrite 500 pages of the index. This way it rewrites the few pages of the present era.
 */
const ROWS_PER_ERA = 256;

/** Each stamp goes to a row, or to a note of a deletion, move or edit, which takes about this. */
const BYTES_PER_STAMP = 140;

const advance = compiledOnce(
  (_, account: number, cursor: number, rowsWritten: number, bytes: number) =>
    sql`update accounts set cursor = ${cursor}, "rowsWritten" = ${rowsWritten},
      "rowBytes" = "rowBytes" + ${bytes} where id = ${account}`,
);

const keepCursor = compiledOnce(
  (_, account: number, cursor: number) =>
    sql`insert into cursors (account, cursor) values (${account}, ${cursor}) on conflict do nothing`,
);

/** One transaction on one account, which it has to itself. */
export class AccountTransaction implements Scope {
  readonly queries: Scope['queries'];
  readonly dialect: Database['dialect'];
  readonly account: number;
  /** How many bytes of the rows that it has read are still in memory. */
  loaded = 0;
  /** How many bytes it has added, at most. */
  stored = 0;
  /** The trees that it is sure to delete, whose stories are therefore not read. */
  treesToDelete: ReadonlySet<string> = new Set();
  private stamp: number;
  private rowsWritten: number;

  constructor(
    scope: Scope,
    readonly state: AccountState,
    now: number,
  ) {
    this.queries = scope.queries;
    this.dialect = scope.dialect;
    this.account = state.id;
    this.rowsWritten = state.rowsWritten;
    // The clock only keeps cursors close to real times. They rise even when it goes back.
    this.stamp = Math.max(state.cursor, now - 1) * STAMPS_PER_MS;
  }

  nextStamp(): number {
    this.stored += BYTES_PER_STAMP;
    return ++this.stamp;
  }

  /** The present in milliseconds. Like the cursor, it never goes back. */
  time(): number {
    return Math.floor(this.stamp / STAMPS_PER_MS) + 1;
  }

  nextEra(): number {
    return Math.floor(this.rowsWritten++ / ROWS_PER_ERA);
  }

  /** The condition that finds the rows whose `field` names one of these trees. */
  ownedBy(field: string, ids: string[]): RawBuilder<boolean> {
    const trees = isAmong(this, field, ids);
    // For so many, reading each of the account's rows is less work than seeking each tree in each era.
    if (ids.length > ROWS_PER_ERA) return trees;
    const eras = [...Array(Math.ceil(this.rowsWritten / ROWS_PER_ERA)).keys()];
    return sql`${isAmong(this, 'era', eras)} and ${trees}`;
  }

  /** Raises the account's cursor above every stamp that was handed out. */
  async finish(settings?: Settings): Promise<void> {
    const cursor = Math.ceil(this.nextStamp() / STAMPS_PER_MS);
    await keepCursor(this, this.account, this.state.cursor);
    await advance(this, this.account, cursor, this.rowsWritten, this.stored);
    if (!settings) return;
    await this.queries
      .updateTable('accounts')
      .set({ settings: JSON.stringify(settings), settingsCursor: cursor })
      .where('id', '=', this.account)
      .execute();
  }
}

export function inAccountTransaction<Result>(
  { database, now }: Services,
  uid: string,
  work: (transaction: AccountTransaction) => Promise<Result>,
): Promise<Result> {
  return database.write(async (queries) => {
    const scope = { queries, dialect: database.dialect };
    return work(new AccountTransaction(scope, await accountState(scope, uid, 'lock'), now()));
  });
}
