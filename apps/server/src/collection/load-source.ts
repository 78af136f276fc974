import {
  RowSet,
  rowsNamedBy,
  sourceOver,
  targetId,
  writtenValues,
  type Deletion,
  type Photo,
  type Row,
  type Settings,
  type Source,
  type Table,
  type Write,
} from '@bonsai/domain';
import { keepFiles } from '../photos/file-rows';
import type { AccountTransaction } from './account-transaction';
import { existingIds, rowsById, tombstonesById } from './find-rows';
import { loadCascades } from './load-cascades';
import { loadRecordPhotos } from './load-record-photos';
import { loadTimelines } from './load-timelines';

/** What a batch needs of a row, from least to most. */
const [LINKED, READ] = [0, 1];
type Needs = Map<Table, Map<string, number>>;

export interface StoredSource extends Source {
  /** What is left of the deleted rows that the batch names. */
  tombstones: Map<Table, Map<string, Deletion>>;
}

function needsOf(writes: readonly Write[]): Needs {
  const needs: Needs = new Map();
  function add(table: Table, id: string, need: number): void {
    const ids = needs.get(table) ?? new Map<string, number>();
    needs.set(table, ids.set(id, Math.max(need, ids.get(id) ?? LINKED)));
  }
  for (const write of writes) {
    for (const { table, id } of rowsNamedBy(write)) add(table, id, LINKED);
    if (write.when) add(write.when.table, write.when.id, READ);
    if (write.table === 'settings') continue;
    add(write.table, targetId(write), READ);
  }
  return needs;
}

function storagePathsIn(writes: readonly Write[], rows: RowSet): string[] {
  const photos: Partial<Photo>[] = [...rows.of('photos').values()];
  for (const write of writes) {
    if (write.table !== 'photos' || write.op === 'delete') continue;
    photos.push(writtenValues(write));
  }
  return photos.flatMap((photo) => photo.storagePath ?? []);
}

/** As much of the account as applying these writes can look at. */
export async function loadSource(
  transaction: AccountTransaction,
  writes: readonly Write[],
): Promise<StoredSource> {
  const needs = needsOf(writes);
  const rows = new RowSet();
  const tombstones: StoredSource['tombstones'] = new Map();
  for (const [table, named] of needs) {
    const ids = [...named.keys()];
    const toRead: string[] = [];
    for (const id of await existingIds(transaction, table, ids)) {
      // Of a row that is only linked to, the executor asks no more than whether it is there.
      if (named.get(id) === LINKED) rows.put(table, { id } as Row);
      else toRead.push(id);
    }
    for (const row of await rowsById(transaction, table, toRead)) rows.put(table, row);
    const missing = ids.filter((id) => !rows.get(table, id));
    const found = await tombstonesById(transaction, table, missing);
    if (found.length > 0) tombstones.set(table, new Map(found.map((row) => [row.id, row])));
  }
  await loadCascades(transaction, writes, rows);
  await loadTimelines(transaction, writes, rows);
  await loadRecordPhotos(transaction, writes, rows);
  const uploaded = await keepFiles(transaction, storagePathsIn(writes, rows));
  const source = sourceOver(rows, {
    settings: JSON.parse(transaction.state.settings) as Settings,
    now: () => new Date().toISOString(),
    absence: (table, id) => (tombstones.get(table)?.has(id) ? 'deleted' : 'never'),
    uploadState: (photo) => (uploaded.has(photo.storagePath) ? 'uploaded' : 'pending'),
  });
  return { tombstones, ...source };
}
