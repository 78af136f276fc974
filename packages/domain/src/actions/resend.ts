import { fitsLength } from '../model/fields';
import { LIMITS } from '../model/limits';
import { isOwned } from '../model/owned';
import { fieldValue, ROW_FIELDS, TABLES, type Row, type Table, type Tree } from '../model/rows';
import type { SyncPage } from '../wire/sync';
import { create, update, type Write } from '../wire/writes';
import { changedValues } from './changed-values';

const DELETED = null;

/** From an empty base the merge keeps the lines of both stories. */
const KEEPING_BOTH = { base: { story: '' } };

function fingerprint(table: Table, row: Row): string {
  const fields = Object.keys(ROW_FIELDS[table]).filter((name) => name !== 'uploadState');
  return JSON.stringify(fields.map((name) => fieldValue(row, name)));
}

/** What some sync pages told of a server's rows, kept small enough for a whole account. */
export class ServerRows {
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
  all: ServerRows;
  sinceRestore: ServerRows;
  /** The device has synced since the backup was made, so its rows are no older than the backup's. */
  deviceIsAhead: boolean;
}

function isNewerHere(table: Table, row: Row, server: RestoredServer): boolean {
  const doneOnlyHere = table === 'todos' && server.all.openTodos.has(row.id);
  if (doneOnlyHere && fieldValue(row, 'status') === 'done') return true;
  return !server.sinceRestore.prints.has(table + row.id);
}

/** Nothing tells which side changed a field, so a value beats none, and else the later edit stands. */
function mergeTree(mine: Tree, theirs: Tree): Write[] {
  const isLater = Date.parse(mine.updatedAt) > Date.parse(theirs.updatedAt);
  const set = Object.entries(changedValues(theirs, mine)).filter(
    ([name, value]) =>
      value !== null && (isLater || name === 'story' || fieldValue(theirs, name) === null),
  );
  return set.length > 0
    ? [{ ...update('bonsai', mine, Object.fromEntries(set)), ...KEEPING_BOTH }]
    : [];
}

function resendWhole(table: Table, row: Row, server: RestoredServer): Write[] {
  const theirs = server.all.prints.get(table + row.id);
  if (theirs === undefined) return [create(table, row)];
  // Cursors come first, because `updatedAt` is only as good as the clock of the phone that set it.
  if (theirs === fingerprint(table, row) || !server.deviceIsAhead) return [];
  const changedSince = table === 'bonsai' && server.sinceRestore.trees.get(row.id);
  if (changedSince) return mergeTree(row as Tree, changedSince);
  if (!isNewerHere(table, row, server)) return [];
  if (theirs === DELETED) return isOwned(table) ? [create(table, row)] : [];
  return [{ op: 'update', table, id: row.id, set: row }];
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
