import type { RawBuilder } from 'kysely';
import type { Queries } from './schema';

/** What `Dialect.list` gives. */
export type List = string | readonly (string | number)[];

/** The few phrases that SQLite and PostgreSQL spell differently. */
export interface Dialect {
  /** The type of a primary key that numbers itself and never reuses a number. */
  serialKey: RawBuilder<unknown>;
  /** Ends the definition of a table that is nothing but its key, so that it is stored once. */
  storedByKey: RawBuilder<unknown>;
  /** Keeps two starting servers from migrating at once. */
  lockSchema: RawBuilder<unknown>;
  /** Ends a `select` whose rows no other transaction may change meanwhile. */
  forUpdate: RawBuilder<unknown>;
  /** The placeholder of a statement's parameter, counted from 1. */
  parameter(position: number): string;
  /** The rows of an insert, each with its own placeholders and then the `shared` ones, which are bound first. */
  rowsEndingIn(shared: string, rows: readonly string[]): string;
  /** Makes one parameter of a list, whatever its length. */
  list(values: readonly (string | number)[]): List;
  among(column: string, list: List): RawBuilder<boolean>;
  /** Gathers one column into the text of a JSON array, which is quicker to read than its rows. */
  jsonValues(column: string): RawBuilder<string>;
  /** The text of a column's value as JSON. */
  asJson(column: string, holds: 'number' | 'text'): string;
  /** Joins a text of each selected row with commas. A span of stamps comes in its order. */
  joined(text: string): string;
  /** A text's UTF-8. */
  bytesOf(text: string): string;
}

export type Work<Result> = (queries: Queries) => Promise<Result>;

export interface Database {
  /** For single statements. Inside a transaction it would hang: use the one handed to the work. */
  queries: Queries;
  dialect: Dialect;
  /** Runs the work on one snapshot. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Like `read`, for work that takes seconds: it has a connection of its own, so that nobody waits. */
  readLong<Result>(work: Work<Result>): Promise<Result>;
  /** Resolves once the work is on disk. It may be run twice, so it must do nothing but queries. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Leaves no copy of a deleted row in the database's files, where those are ours. */
  scrub?(): Promise<void>;
}

/** The database or a transaction, with the phrases of the database that it runs on. */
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

export function isAmong(
  { dialect }: Pick<Scope, 'dialect'>,
  column: string,
  values: readonly (string | number)[],
): RawBuilder<boolean> {
  return dialect.among(column, dialect.list(values));
}
