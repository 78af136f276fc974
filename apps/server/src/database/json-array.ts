import { sql, type Expression } from 'kysely';
import type { Dialect } from './database';

export interface JsonField {
  column: string;
  holds?: 'json' | 'number' | 'text';
  /** The field is left out while the column has this value. */
  unless?: null | '' | '[]' | '{}' | undefined;
}

function pairOf(
  dialect: Dialect,
  { column, holds = 'text', unless }: JsonField,
  at: number,
): string {
  const name = `"${column}"`;
  const value = holds === 'json' ? name : dialect.asJson(name, holds);
  const pair = `'${at === 0 ? '{' : ','}${name}:' || coalesce(${value}, 'null')`;
  if (unless === undefined) return pair;
  return `case when ${name} ${unless === null ? 'is null' : `= '${unless}'`} then '' else ${pair} end`;
}

/**
 * Gathers the selected rows into the UTF-8 bytes of a JSON array of objects, whose first field is
 * never left out. Rows that are selected by a span of stamps come in that order.
 */
export function jsonArray(dialect: Dialect, fields: readonly JsonField[]): Expression<Buffer> {
  const pairs = fields.map((field, at) => pairOf(dialect, field, at));
  return sql.raw(
    dialect.bytesOf(`concat('[', ${dialect.joined(`concat(${pairs.join()}, '}')`)}, ']')`),
  );
}
