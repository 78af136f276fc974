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
import { sql } from 'kysely';
import { isAmong } from '../database/database';
import { keepFiles } from '../photos/file-rows';
import type { Change } from './change';
import { existingIds, rowsById, rowsWhere, tombstonesById } from './find-rows';

type Ids = Record<Table, Set<string>>;

export interface StoredSource extends Source {
  /** What is left of the deleted rows that the batch names. */
  tombstones: Record<Table, Map<string, Deletion>>;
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

/** Loads the rows that a delete changes. Those that it takes along are removed without being read. */
async function loadReferrers(change: Change, deleted: Ids, into: RowSet): Promise<void> {
  for (const { table, field, target, onDelete } of REFERENCES) {
    if (onDelete === 'cascade' || deleted[target].size === 0) continue;
    const ids = [...deleted[target]];
    const condition =
      onDelete === 'clear'
        ? isAmong(change, field, ids)
        : sql<boolean>`id in (select id from listings
            where account = ${change.account} and ${isAmong(change, 'target', ids)})`;
    for (const row of await rowsWhere(change, table, condition)) into.put(table, row);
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
    if (named[table].size === 0) continue;
    const ids = [...named[table]];
    const linked = ids.filter((id) => !read[table].has(id));
    // Of a row that is only linked to, the executor asks no more than whether it is there.
    for (const row of await existingIds(change, table, linked)) rows.put(table, row as Row);
    for (const row of await rowsById(change, table, [...read[table]])) rows.put(table, row);
    const missing = ids.filter((id) => !rows.get(table, id));
    for (const row of await tombstonesById(change, table, missing))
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
