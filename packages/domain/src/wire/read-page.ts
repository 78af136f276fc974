import { settingsWithDefaults, WHOLE_ROW_OF } from '../model/defaults';
import { perTable, TABLES, type Row, type Table } from '../model/rows';
import type { RowLists, SyncPage } from './sync';

/** A page from a server of any release, which may lack lists and fields or have more of them. */
export type ReceivedPage = Omit<SyncPage, Table> & Partial<RowLists>;

const isKnown = ({ table }: { table: Table }): boolean => TABLES.includes(table);

/** Gives the page in this release's shape. Rows keep the fields and values that it does not know. */
export function readPage(page: ReceivedPage): SyncPage {
  const lists = perTable((table) => (page[table] ?? []).map(WHOLE_ROW_OF[table]));
  return {
    ...page,
    ...(lists as RowLists),
    settings: page.settings && settingsWithDefaults(page.settings),
    deleted: page.deleted.filter(isKnown),
    moved: page.moved.filter(isKnown),
  };
}

/** Two pages in a row, as the one page that a server with more room would have sent. */
export function joinPages(first: SyncPage, second: SyncPage): SyncPage {
  const lists = perTable((table) => (first[table] as Row[]).concat(second[table]));
  return {
    ...second,
    ...(lists as RowLists),
    settings: second.settings ?? first.settings,
    total: first.total,
    deleted: first.deleted.concat(second.deleted),
    moved: first.moved.concat(second.moved),
    edits: (first.edits ?? []).concat(second.edits ?? []),
  };
}
