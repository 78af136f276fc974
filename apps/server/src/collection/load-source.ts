import {
  perTable,
  REFERENCES,
  RowSet,
  rowsNamedBy,
  sourceOver,
  TABLES,
  targetId,
  type Deletion,
  type Photo,
  type Row,
  type Settings,
  type Source,
  type Table,
  type Write,
} from '@bonsai/domain';
import { sql, type Expression } from 'kysely';
import { keepFiles } from '../photos/file-rows';
import type { Change } from './change';
import { rowsAsJson } from './columns';

type Ids = Record<Table, Set<string>>;

export interface StoredSource extends Source {
  /** What is left of the deleted rows that the batch names. */
  tombstones: Record<Table, Map<string, Deletion>>;
}

export async function loadRows<T extends Table>(
  { queries, dialect, account }: Change,
  table: T,
  condition: Expression<boolean>,
): Promise<Row<T>[]> {
  const { rows } = await sql<{ json: Buffer }>`
    select ${rowsAsJson(dialect)[table]} json from ${sql.table(table)}
    where account = ${account} and ${condition}`.execute(queries);
  return JSON.parse(String(rows[0]?.json)) as Row<T>[];
}

function idsOf(writes: readonly Write[]): Record<'named' | 'read' | 'deleted', Ids> {
  const none = (): Ids => perTable(() => new Set<string>());
  const [named, read, deleted] = [none(), none(), none()];
  for (const write of writes) {
    for (const { table, id } of rowsNamedBy(write)) named[table].add(id);
    if (write.when) read[write.when.table].add(write.when.id);
    if (write.table === 'settings') continue;
    read[write.table].add(targetId(write));
    if (write.op === 'delete') deleted[write.table].add(write.id);
  }
  return { named, read, deleted };
}

/** Of a row that is only linked to, the executor asks no more than whether it is there. */
async function loadLinked(change: Change, table: Table, ids: string[]): Promise<Row[]> {
  const { rows } = await sql<Row>`select id from ${sql.table(table)}
    where account = ${change.account} and ${change.dialect.among('id', ids)}`.execute(
    change.queries,
  );
  return rows;
}

async function loadTombstones(change: Change, table: Table, ids: string[]): Promise<Deletion[]> {
  const { rows } = await sql<Deletion>`select "table", id, "bonsaiId", date from deleted
    where account = ${change.account} and "table" = ${table}
    and ${change.dialect.among('id', ids)}`.execute(change.queries);
  return rows;
}

/** Loads the rows that a delete changes. Those that it takes along are removed without being read. */
async function loadReferrers(change: Change, deleted: Ids, into: RowSet): Promise<void> {
  const { dialect, account } = change;
  for (const { table, field, target, onDelete } of REFERENCES) {
    if (onDelete === 'cascade' || deleted[target].size === 0) continue;
    const ids = [...deleted[target]];
    const condition =
      onDelete === 'clear'
        ? dialect.among(field, ids)
        : sql<boolean>`id in (select id from listings
            where account = ${account} and ${dialect.among('target', ids)})`;
    for (const row of await loadRows(change, table, condition)) into.put(table, row);
  }
}

function storagePathsIn(writes: readonly Write[], rows: RowSet): string[] {
  const photos: Partial<Photo>[] = [...rows.of('photos').values()];
  for (const write of writes) {
    if (write.table !== 'photos' || write.op === 'delete') continue;
    photos.push(write.op === 'create' ? write.row : write.set);
  }
  return photos.flatMap((photo) => photo.storagePath ?? []);
}

/** As much of the account as applying these writes can look at. */
export async function loadSource(change: Change, writes: readonly Write[]): Promise<StoredSource> {
  const { named, read, deleted } = idsOf(writes);
  const rows = new RowSet();
  const tombstones = perTable(() => new Map<string, Deletion>());
  for (const table of TABLES) {
    const ids = [...named[table]];
    const linked = ids.filter((id) => !read[table].has(id));
    if (linked.length > 0) {
      for (const row of await loadLinked(change, table, linked)) rows.put(table, row);
    }
    if (read[table].size > 0) {
      const condition = change.dialect.among('id', [...read[table]]);
      for (const row of await loadRows(change, table, condition)) rows.put(table, row);
    }
    const missing = ids.filter((id) => !rows.get(table, id));
    if (missing.length === 0) continue;
    for (const row of await loadTombstones(change, table, missing))
      tombstones[table].set(row.id, row);
  }
  await loadReferrers(change, deleted, rows);
  const uploaded = await keepFiles(change, storagePathsIn(writes, rows));
  const source = sourceOver(rows, {
    settings: JSON.parse(change.state.settings) as Settings,
    absence: (table, id) => (tombstones[table].has(id) ? 'deleted' : 'never'),
    uploadState: (photo) => (uploaded.has(photo.storagePath) ? 'uploaded' : 'pending'),
  });
  return { ...source, tombstones };
}
