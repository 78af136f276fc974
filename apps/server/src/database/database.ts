import type { Expression, RawBuilder } from 'kysely';
import type { Queries } from './schema';

/** The few phrases that SQLite and PostgreSQL spell differently. */
export interface Dialect {
  /** The type of a primary key that numbers itself and never reuses a number. */
  serialKey: RawBuilder<unknown>;
  /** Keeps two starting servers from migrating at once. */
  lockSchema: RawBuilder<unknown>;
  /** Ends a `select` whose rows no other transaction may change meanwhile. */
  forUpdate: RawBuilder<unknown>;
  /** The placeholder of a statement's parameter, counted from 1. */
  parameter(position: number): string;
  /** "Is one of these". The list is one parameter, whatever its length. */
  among(column: string, values: readonly string[]): RawBuilder<boolean>;
  /** Gathers the selected rows into the UTF-8 bytes of a JSON array of objects. */
  jsonArray(columns: readonly string[], holdsJson: (column: string) => boolean): Expression<Buffer>;
}

export type Work<Result> = (queries: Queries) => Promise<Result>;

export interface Database {
  /** For single statements. Inside a transaction it would hang: use the one handed to the work. */
  queries: Queries;
  dialect: Dialect;
  /** Runs the work on one snapshot. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Resolves once the work is on disk. It may be run twice, so it must do nothing but queries. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

/** A transaction, with the phrases of the database that it runs on. */
export interface Scope {
  queries: Queries;
  dialect: Dialect;
}

/** Builds something once for each dialect. */
export function perDialect<Value>(build: (dialect: Dialect) => Value): (dialect: Dialect) => Value {
  const built = new Map<Dialect, Value>();
  return (dialect) => {
    if (!built.has(dialect)) built.set(dialect, build(dialect));
    return built.get(dialect) as Value;
  };
}
