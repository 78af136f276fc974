import {
  applyWrites,
  coverOf,
  Draft,
  EMPTY_SUMMARY,
  groupBy,
  isOwned,
  placeOf,
  REFERENCES,
  RowSet,
  sumTallies,
  type OwnedRow,
  type OwnedTable,
  type Place,
  type Reference,
  type Row,
  type Summary,
  type Table,
  type Tallies,
  type Write,
} from '@bonsai/domain';
import type { Cache } from '../cache/cache';
import { chunkFor, tally } from '../cache/chunks';
import { findRows } from '../cache/find-rows';

const ownership = (table: OwnedTable): Reference =>
  REFERENCES.find((each) => each.table === table && each.onDelete === 'cascade') as Reference;

/** What the unsent batches make of the cache. */
export class Overlay {
  readonly draft: Draft;
  /** For the trees whose history the unsent batches touch. */
  readonly summaries = new Map<string, Summary>();
  /** The stored rows of history that those batches name. */
  private readonly seen = new RowSet();

  constructor(private readonly cache: Cache) {
    const { seen } = this;
    const { rows } = cache.shelves;
    this.draft = new Draft({
      settings: cache.state.settings,
      get: (table, id) => rows.get(table, id) ?? seen.get(table, id),
      referrers: (reference, id) => [
        ...rows.referrers(reference, id),
        ...seen.referrers(reference, id),
      ],
      absence: () => 'unknown',
      uploadState: (photo) => photo.uploadState,
    });
  }

  /** Reads the stored rows that these writes change. It comes before `preview` and `add`. */
  async prepare(writes: readonly Write[]): Promise<void> {
    const changed: Place[] = [];
    const created: Place[] = [];
    for (const write of writes) {
      if (write.table === 'settings' || !isOwned(write.table)) continue;
      const row = (write.op === 'create' ? write.row : write.seen) as OwnedRow | undefined;
      if (!row || this.draft.touches(write.table, row.id)) continue;
      if (this.draft.get(write.table, row.id) || !this.draft.get('bonsai', row.bonsaiId)) continue;
      (write.op === 'create' ? created : changed).push(placeOf(write.table, row));
    }
    for (const [table, row] of await findRows(this.cache, changed, 'anywhere')) {
      this.seen.put(table, row);
    }
    // A sync that broke off may have stored a batch's new rows without counting them yet.
    for (const [table, row] of await findRows(
      this.cache,
      this.cache.state.partial ? created : [],
    )) {
      this.seen.put(table, row);
      this.draft.put(table, row);
    }
  }

  /** What these writes would change, with the overlay left as it is. */
  preview(writes: readonly Write[]): Draft {
    return applyWrites(new Draft(this.draft), writes);
  }

  add(writes: readonly Write[]): void {
    applyWrites(this.draft, writes);
  }

  /** The cache's rows of one table in memory, with the changes laid over them. */
  current<T extends Table>(table: T): Map<string, Row<T>> {
    const rows = new Map(this.cache.shelves.rows.of(table));
    for (const [id, row] of this.draft.written.of(table)) rows.set(id, row);
    for (const id of this.draft.removed.of(table).keys()) rows.delete(id);
    return rows;
  }

  /** Brings up to date the summaries of the trees that `changes` touches. */
  async summarise(changes: Draft): Promise<void> {
    const owners = (table: OwnedTable): string[] => {
      const rows = [...changes.written.of(table).values(), ...changes.removed.of(table).values()];
      return [...new Set(rows.map((row) => row.bonsaiId))].filter((id) =>
        this.draft.get('bonsai', id),
      );
    };
    const newCovers = [...changes.written.of('bonsai').values()]
      .filter((tree) => tree.coverPhotoId !== (this.summaryOf(tree.id).cover?.id ?? null))
      .map((tree) => tree.id);
    await this.recount(owners('records'));
    await this.findCovers([...new Set([...owners('photos'), ...newCovers])]);
  }

  private summaryOf(treeId: string): Summary {
    return this.summaries.get(treeId) ?? this.cache.shelves.summaries.get(treeId) ?? EMPTY_SUMMARY;
  }

  private async recount(treeIds: string[]): Promise<void> {
    const stored = await this.talliesWithoutShadowed(treeIds);
    for (const treeId of treeIds) {
      const kept = stored.get(treeId) ?? [this.cache.shelves.summaries.get(treeId)?.records ?? {}];
      const unsent = this.draft.written.referrers(ownership('records'), treeId) as Row<'records'>[];
      const records = sumTallies([...kept, tally('records', unsent)]);
      this.summaries.set(treeId, { ...this.summaryOf(treeId), records });
    }
  }

  /** Only trees with a stored record that was edited or deleted need any history read. */
  private async talliesWithoutShadowed(treeIds: string[]): Promise<Map<string, Tallies[]>> {
    const shadowed = groupBy(this.seen.of('records').values(), (record) => record.bonsaiId);
    const affected = treeIds.filter((id) => shadowed.has(id));
    if (affected.length === 0) return new Map();
    return this.cache.withLogs(async (logs) => {
      const lists = await logs.chunkLists(affected);
      const chunks = [...lists].flatMap(([treeId, list]) =>
        [
          ...new Set(shadowed.get(treeId)?.map(({ date }) => chunkFor(list, 'records', date))),
        ].flatMap((chunk) => (chunk ? [{ treeId, chunk }] : [])),
      );
      const rows = await logs.rowsOf(chunks);
      const recounted = new Map(
        chunks.map(({ chunk }, index) => {
          const kept = rows[index]?.filter(({ id }) => !this.draft.touches('records', id));
          return [chunk, tally('records', kept ?? [])];
        }),
      );
      return new Map(
        [...lists].map(([treeId, list]) => [
          treeId,
          list
            .filter(({ table }) => table === 'records')
            .map((chunk) => recounted.get(chunk) ?? chunk.tallies),
        ]),
      );
    });
  }

  private async findCovers(treeIds: string[]): Promise<void> {
    if (treeIds.length === 0) return;
    const { rows } = await this.cache.read({ table: 'photos', treeIds }, this.draft);
    const photosOf = groupBy(rows, (photo) => photo.bonsaiId);
    for (const treeId of treeIds) {
      const chosen = this.draft.get('bonsai', treeId)?.coverPhotoId ?? null;
      const cover = coverOf(chosen, photosOf.get(treeId) ?? []);
      this.summaries.set(treeId, { ...this.summaryOf(treeId), cover });
    }
  }
}
