import { CompiledQuery } from 'kysely';
import { perDialect, type Scope } from './database';
import type { Schema } from './schema';

// Many rows a statement is several times faster, and few sizes keep the prepared statements few.
const CHUNK_SIZES = [128, 16, 4, 1];

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join();

export type Inserter = (scope: Scope, rows: readonly unknown[][]) => Promise<void>;

/**
 * Inserts rows given as lists of values. A row whose `key` is taken replaces the stored one. Rows that
 * differ only in `distinct`, as a batch's do, have their other values bound once, which halves the time.
 */
export function inserter(
  table: keyof Schema,
  columns: readonly string[],
  key: readonly string[] = [],
  distinct: readonly string[] = columns,
): Inserter {
  const updates = columns
    .filter((name) => !key.includes(name))
    .map((name) => `"${name}" = excluded."${name}"`);
  const action = updates.length > 0 ? `update set ${updates.join()}` : 'nothing';
  const conflict = key.length > 0 ? `on conflict (${quoted(key)}) do ${action}` : '';

  /** A way to insert, in which each row has its `own` columns and takes the rest from the first row. */
  function layout(ownNames: readonly string[]) {
    const sharedNames = columns.filter((name) => !ownNames.includes(name));
    const placesOf = (names: readonly string[]) => names.map((name) => columns.indexOf(name));
    const [own, shared] = [placesOf(ownNames), placesOf(sharedNames)];
    const statements = perDialect((dialect) =>
      CHUNK_SIZES.map((size) => {
        let position = 0;
        const placeholders = (places: number[]): string =>
          places.map(() => dialect.parameter(++position)).join();
        const common = placeholders(shared);
        const tuples = Array.from({ length: size }, () => placeholders(own));
        const rows = common
          ? dialect.rowsEndingIn(common, tuples)
          : `values (${tuples.join('),(')})`;
        const names = quoted([...ownNames, ...sharedNames]);
        return CompiledQuery.raw(`insert into ${table} (${names}) ${rows} ${conflict}`);
      }),
    );
    return { own, shared, statements };
  }
  const [alike, unlike] = [layout(distinct), layout(columns)];

  return async ({ queries, dialect }, rows) => {
    let start = 0;
    for (const [index, size] of CHUNK_SIZES.entries()) {
      for (; start + size <= rows.length; start += size) {
        const chunk = rows.slice(start, start + size);
        const first = chunk[0] as unknown[];
        const isLikeFirst = (row: unknown[]): boolean =>
          alike.shared.every((place) => row[place] === first[place]);
        const { own, shared, statements } = size > 1 && chunk.every(isLikeFirst) ? alike : unlike;
        const parameters = shared.map((place) => first[place]);
        for (const row of chunk) for (const place of own) parameters.push(row[place]);
        await queries.executeQuery({
          ...(statements(dialect)[index] as CompiledQuery),
          parameters,
        });
      }
    }
  };
}
