import type { CompiledQuery, QueryResult, RawBuilder } from 'kysely';
import type { Dialect, Scope } from './database';

type Statement<Values extends unknown[], Row> = (
  scope: Scope,
  ...values: Values
) => Promise<QueryResult<Row>>;

/**
 * For the statements of every write, where building the SQL costs more than running it. `build` is
 * called once, with stand-ins for the values, so it may only bind them.
 */
export function compiledOnce<Values extends unknown[], Row = unknown>(
  build: (dialect: Dialect, ...values: Values) => RawBuilder<Row>,
): Statement<Values, Row> {
  const compiled = new Map<Dialect, CompiledQuery<Row>>();
  return ({ queries, dialect }, ...values) => {
    const query =
      compiled.get(dialect) ?? build(dialect, ...([...values.keys()] as Values)).compile(queries);
    compiled.set(dialect, query);
    const parameters = query.parameters.map((position) => values[position as number]);
    return queries.executeQuery({ ...query, parameters });
  };
}
