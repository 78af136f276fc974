import { fitsLength } from '../model/fields';
import { LIMITS } from '../model/limits';
import { isOwned } from '../model/owned';
import { fieldValue, ROW_FIELDS, TABLES, type Row, type Table, type Tree } from '../model/rows';
import type { SyncPage } from '../wire/sync';
import { create, update, type Update, type Write } from '../wire/writes';

const DELETED = null;

/** From an empty base the merge keeps the lines of both stories. */
const KEEPING_BOTH = { base: { story: '' } };

function fingerprint(table: Table, row: Row): string {
  const fields = Object.keys(ROW_FIELDS[table]).filter((name) => name !== 'uploadState');
  return JSON.stringify(fields.map((name) => fieldValue(row, name)));
}

/** What some sync pages told of a server's rows, kept small enough for a whole account. */
export class Holdings {
  readonly prints = new Map<string, string | typeof DELETED>();
  readonly trees = new Map<string, Tree>();
  readonly openTodos = new Set<string>();
  hasSettings = false;

  add(page: SyncPage): void {
    for (const { table, id } of page.deleted) this.prints.set(table + id, DELETED);
    for (const table of TABLES) {
      for (const row of page[table]) this.prints.set(table + row.id, fingerprint(table, row));
    }
    for (const tree of page.bonsai) this.trees.set(tree.id, tree);
    for (const todo of page.todos) if (todo.status === 'open') this.openTodos.add(todo.id);
    this.hasSettings ||= page.settings !== null;
  }
}

export interface RestoredServer {
  all: Holdings;
  sinceRestore: Holdings;
  /** The device has synced since the backup was made, so its rows are no older than the backup's. */
  deviceIsAhead: boolean;
}

function isNewerHere(table: Table, row: Row, server: RestoredServer): boolean {
  // Cursors come first, because `updatedAt` is only as good as the clock of the phone that set it.
  if (!server.deviceIsAhead) return false;
  const theirs = table === 'bonsai' && server.all.trees.get(row.id);
  if (theirs && Date.parse((row as Tree).updatedAt) > Date.parse(theirs.updatedAt)) return true;
  const doneOnlyHere = table === 'todos' && server.all.openTodos.has(row.id);
  if (doneOnlyHere && fieldValue(row, 'status') === 'done') return true;
  return !server.sinceRestore.prints.has(table + row.id);
}

function resendWhole(table: Table, row: Row, server: RestoredServer): Write[] {
  const theirs = server.all.prints.get(table + row.id);
  if (theirs === undefined) return [create(table, row)];
  if (theirs === fingerprint(table, row) || !isNewerHere(table, row, server)) return [];
  if (theirs === DELETED) return isOwned(table) ? [create(table, row)] : [];
  const write: Update = { op: 'update', table, id: row.id, set: row };
  const bothWrote = table === 'bonsai' && server.sinceRestore.trees.has(row.id);
  return [bothWrote ? { ...write, ...KEEPING_BOTH } : write];
}

/** A merge can take a story past what one write may hold. Its parts then end at lines, if they can. */
const STORY_PART = new RegExp(`([^]{1,${LIMITS.story}})(?:\\n|$)|[^]{${LIMITS.story}}`, 'gu');

/** What gives one of a device's rows back to a server that was restored from a backup. */
export function resend(table: Table, row: Row, server: RestoredServer): Write[] {
  const writes = resendWhole(table, row, server);
  if (writes.length === 0 || !('story' in row) || fitsLength(row.story, LIMITS.story))
    return writes;
  const [story = '', ...rest] = [...row.story.matchAll(STORY_PART)].map(
    ([whole, lines]) => lines ?? whole,
  );
  return [
    ...resendWhole(table, { ...row, story }, server),
    ...rest.map((part) => ({ ...update('bonsai', row, { story: part }), ...KEEPING_BOTH })),
  ];
}
