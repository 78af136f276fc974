import * as v from 'valibot';
import type { Collection } from '../model/collection';
import { withoutDefaults } from '../model/defaults';
import { idsWithin } from '../model/ids-within';
import { ROW_FIELDS, type Row } from '../model/rows';

/** The tables whose rows a tree or a record points at, and which have no sheet to come back from. */
export const LINKED_TABLES = ['gardens', 'substrates', 'tags', 'properties', 'kinds'] as const;
export type LinkedTable = (typeof LINKED_TABLES)[number];
export type LinkedRows = { [T in LinkedTable]?: Row<T>[] };

/** What the last column of our own sheets holds, so that a row comes back exactly as it was. */
export interface AppData {
  /** The fields that no other column gives exactly. */
  fields: Record<string, unknown>;
  linked: LinkedRows;
  /** The id of each own property, by the header of its column. */
  headers: Record<string, string>;
  /** A record's work as its row named it, which shows whether that cell was edited. */
  work?: string | undefined;
}

/** Empty when the other columns say everything, as they do for most records. */
export function appDataCell<T extends 'bonsai' | 'records'>(
  table: T,
  row: Row<T>,
  inOtherColumns: ReadonlySet<string>,
  collection: Pick<Collection, LinkedTable>,
  { headers = {}, work }: Partial<Pick<AppData, 'headers' | 'work'>> = {},
): string {
  const rest = Object.entries(withoutDefaults(table, row)).filter(
    ([name]) => !inOtherColumns.has(name),
  );
  if (rest.length === 0) return '';
  const fields = Object.fromEntries(rest);
  const ids = [...new Set(idsWithin([fields, headers]))];
  const linked = LINKED_TABLES.flatMap((name) => {
    const rows = ids.flatMap((id) => collection[name].get(id) ?? []);
    return rows.length > 0 ? [[name, rows] as const] : [];
  });
  return JSON.stringify({
    fields,
    ...(linked.length > 0 && { linked: Object.fromEntries(linked) }),
    ...(Object.keys(headers).length > 0 && { headers }),
    work,
  });
}

const linkedLists = LINKED_TABLES.map(
  (table) => [table, v.optional(v.array(v.object(ROW_FIELDS[table])))] as const,
);

const appDataSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    fields: v.optional(v.record(v.string(), v.unknown()), {}),
    linked: v.optional(v.object(Object.fromEntries(linkedLists)), {}),
    headers: v.optional(v.record(v.string(), v.string()), {}),
    work: v.optional(v.string()),
  }),
);

const NO_APP_DATA: AppData = { fields: {}, linked: {}, headers: {} };

/** The reverse of `appDataCell`. It gives nothing for a cell that was damaged. */
export function readAppData(cell: string): AppData | undefined {
  if (cell === '') return NO_APP_DATA;
  const result = v.safeParse(appDataSchema, cell);
  return result.success ? result.output : undefined;
}
