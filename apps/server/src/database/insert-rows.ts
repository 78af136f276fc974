import { CompiledQuery } from 'kysely';
import { perDialect, type Scope } from './database';
import type { Schema } from './schema';

// Many rows a statement is several times faster, and few sizes keep the prepared statements few.
const CHUNK_SIZES = [128, 16, 4, 1];

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join();

export type Inserter = (scope: Scope, rows: readonly unknown[][]) => Promise<void>;

/** Inserts rows given as lists of values. A row whose `key` is taken replaces the stored one. */
export function inserter(
  table: keyof Schema,
  columns: readonly string[],
  key: readonly string[] = [],
): Inserter {
  const updates = columns
    .filter((name) => !key.includes(name))
    .map((name) => `"${name}" = excluded."${name}"`);
  const action = updates.length > 0 ? `update set ${updates.join()}` : 'nothing';
  const conflict = key.length > 0 ? `on conflict (${quoted(key)}) do ${action}` : '';

  const statements = perDialect((dialect) =>
    CHUNK_SIZES.map((size) => {
      const tuples = Array.from({ length: size }, (_, row) =>
        columns.map((_, column) => dialect.parameter(row * columns.length + column + 1)).join(),
      );
      const values = `values (${tuples.join('),(')})`;
      const text = `insert into ${table} (${quoted(columns)}) ${values} ${conflict}`;
      return { size, query: CompiledQuery.raw(text) };
    }),
  );

  return async ({ queries, dialect }, rows) => {
    let start = 0;
    for (const { size, query } of statements(dialect)) {
      for (; start + size <= rows.length; start += size) {
        const parameters = ([] as unknown[]).concat(...rows.slice(start, start + size));
        await queries.executeQuery({ ...query, parameters });
      }
    }
  };
}
