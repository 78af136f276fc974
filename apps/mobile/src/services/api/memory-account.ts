import {
  applyWrites,
  DEFAULT_SETTINGS,
  Draft,
  instantOf,
  isOwned,
  parseBatch,
  perTable,
  placeOf,
  Refusal,
  RowSet,
  sourceOver,
  TABLES,
  type Deletion,
  type OwnedRow,
  type Place,
  type RowLists,
  type Settings,
  type SyncPage,
  type SyncQuery,
  type Table,
} from '@bonsai/domain';
import { currentTime } from '../../core/clock';
import type { UploadPart } from './api';

// Above zero, so that a sync since 1970 holds the settings too.
const FIRST_STAMP = 1;

/** One account's tables in the in-memory API. A sync is always a single page. */
export class MemoryAccount {
  private readonly rows = new RowSet();
  private readonly deleted = new RowSet();
  private readonly stamps = new Map<string, number>();
  private readonly moves: { place: Place; stamp: number }[] = [];
  private readonly batchIds = new Set<string>();
  private readonly files = new Map<string, UploadPart>();
  private settings: Settings = DEFAULT_SETTINGS;
  private stamp = FIRST_STAMP;

  constructor(private readonly epoch: string) {}

  write(body: unknown): void {
    const { id, writes, epoch = this.epoch } = parseBatch(body);
    if (epoch !== this.epoch) throw new Refusal(409, 'epoch', 'The server was restored');
    if (this.batchIds.has(id)) return;
    this.commit(applyWrites(this.draft(), writes));
    this.batchIds.add(id);
  }

  addFile(photoId: string, file: UploadPart): void {
    const storagePath = this.rows.get('photos', photoId)?.storagePath;
    if (!storagePath) throw new Refusal(404, null, 'There is no such photo');
    if (this.files.has(storagePath)) return;
    this.files.set(storagePath, file);
    const draft = this.draft();
    for (const photo of this.rows.of('photos').values()) {
      if (photo.storagePath === storagePath)
        draft.put('photos', { ...photo, uploadState: 'uploaded' });
    }
    this.commit(draft);
  }

  file(storagePath: string): UploadPart {
    const inUse = [...this.rows.of('photos').values()].some(
      (row) => row.storagePath === storagePath,
    );
    const file = this.files.get(storagePath);
    if (!file || !inUse) throw new Refusal(404, null, 'There is no such file');
    return file;
  }

  changes({ since, page }: SyncQuery): SyncPage {
    const after = since ? instantOf(since) : 0;
    if (Number.isNaN(after)) throw new Refusal(400, 'since', 'This must be the cursor of a sync');
    if (page) throw new Refusal(400, 'page', 'There is no such page');
    const isNew = (key: string): boolean => (this.stamps.get(key) ?? FIRST_STAMP) > after;
    const changedIn = (rows: RowSet, table: Table) =>
      [...rows.of(table).values()].filter((row) => isNew(table + row.id));
    const deleted = TABLES.flatMap((table) =>
      changedIn(this.deleted, table).flatMap((row): Deletion[] => {
        if (!isOwned(table)) return [{ table, id: row.id }];
        const place = placeOf(table, row as OwnedRow);
        return this.rows.get('bonsai', place.bonsaiId) ? [place] : [];
      }),
    );
    const moved = this.moves.filter(({ place, stamp }) => stamp > after && !this.isAt(place));
    return {
      ...(perTable((table) => changedIn(this.rows, table)) as RowLists),
      settings: isNew('settings') ? this.settings : null,
      deleted: since ? deleted : [],
      moved: since ? moved.map(({ place }) => place) : [],
      cursor: new Date(this.stamp).toISOString(),
      next: null,
      total: null,
      epoch: this.epoch,
      restoredCursor: null,
    };
  }

  private isAt({ table, id, bonsaiId, date }: Place): boolean {
    const row = this.rows.get(table, id);
    return row?.bonsaiId === bonsaiId && placeOf(table, row).date === date;
  }

  private draft(): Draft {
    return new Draft(
      sourceOver(this.rows, {
        settings: this.settings,
        now: currentTime,
        absence: (table, id) => (this.deleted.get(table, id) ? 'deleted' : 'never'),
        uploadState: (photo) => (this.files.has(photo.storagePath) ? 'uploaded' : 'pending'),
      }),
    );
  }

  private commit(draft: Draft): void {
    const stamp = ++this.stamp;
    for (const place of draft.leftPlaces()) this.moves.push({ place, stamp });
    for (const table of TABLES) {
      for (const [changed, into, outOf] of [
        [draft.written, this.rows, this.deleted],
        [draft.removed, this.deleted, this.rows],
      ] as const) {
        for (const row of changed.of(table).values()) {
          // A row that comes back may do so on another day than the one it was deleted from.
          const tombstone = this.deleted.get(table, row.id) as OwnedRow | undefined;
          if (tombstone && isOwned(table))
            this.moves.push({ place: placeOf(table, tombstone), stamp });
          into.put(table, row);
          outOf.delete(table, row.id);
          this.stamps.set(table + row.id, stamp);
        }
      }
    }
    if (draft.settings !== this.settings) this.stamps.set('settings', stamp);
    this.settings = draft.settings;
  }
}
