import { sql, type Expression } from 'kysely';
import type { Dialect } from './database';

export interface JsonField {
  column: string;
  /** A `code` is never null and has nothing to escape, such as an id or a day. It is quicker to write. */
  holds?: 'code' | 'json' | 'number' | 'text';
  /** The field is left out while the column has this value. */
  unless?: null | '' | '[]' | '{}' | undefined;
}

/** A field's name and value, as arguments of `concat`, which passes over a null. */
function pairOf(
  dialect: Dialect,
  { column, holds = 'text', unless }: JsonField,
  at: number,
): string {
  const name = `"${column}"`;
  const key = `${at === 0 ? '{' : ','}${name}:`;
  if (holds === 'code') return `'${key}"', ${name}, '"'`;
  const pair = `'${key}' || ${holds === 'json' ? name : dialect.asJson(name, holds)}`;
  if (unless === undefined) return `coalesce(${pair}, '${key}null')`;
  return `case when ${name} ${unless === null ? 'is not null' : `<> '${unless}'`} then ${pair} end`;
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
