import { OWNED_TABLES, placeOf, type OwnedRow, type Place } from '../model/owned';
import type { Photo, Row, Settings, Table } from '../model/rows';
import type { Known } from '../model/tree-values';
import type { Reference } from './references';
import { RowSet } from './row-set';

/** Why a row is not there. A device keeps no list of deleted rows, so it answers `unknown`. */
export type Absence = 'deleted' | 'never' | 'unknown';

export interface AppliedDelete {
  table: Table;
  id: string;
  made?: Known;
}

/** What a batch is applied to. It need hold only the rows that the batch touches. */
export interface Source {
  readonly settings: Settings;
  /** The present time, which tells a wrong clock's day and dates a write that names none. */
  now(): string;
  get<T extends Table>(table: T, id: string): Row<T> | undefined;
  referrers(reference: Reference, targetId: string): Row[];
  absence(table: Table, id: string): Absence;
  uploadState(photo: Photo): Photo['uploadState'];
}

export function sourceOver(rows: RowSet, rest: Omit<Source, 'get' | 'referrers'>): Source {
  return { get: rows.get.bind(rows), referrers: rows.referrers.bind(rows), ...rest };
}

/** Changes laid over a source, which stays as it is. Dropping a draft is the rollback. */
export class Draft implements Source {
  readonly written = new RowSet();
  readonly removed = new RowSet();
  /** Every delete that took effect, also of a row that a later write brought back. */
  readonly appliedDeletes: AppliedDelete[] = [];
  settings: Settings;
  /** How many writes were passed over because their condition did not hold. */
  skippedWrites = 0;

  constructor(readonly source: Source) {
    this.settings = source.settings;
  }

  now(): string {
    return this.source.now();
  }

  touches(table: Table, id: string): boolean {
    return this.written.of(table).has(id) || this.removed.of(table).has(id);
  }

  get<T extends Table>(table: T, id: string): Row<T> | undefined {
    return this.touches(table, id) ? this.written.get(table, id) : this.source.get(table, id);
  }

  referrers(reference: Reference, targetId: string): Row[] {
    return this.source
      .referrers(reference, targetId)
      .filter((row) => !this.touches(reference.table, row.id))
      .concat(this.written.referrers(reference, targetId));
  }

  absence(table: Table, id: string): Absence {
    return this.removed.of(table).has(id) ? 'deleted' : this.source.absence(table, id);
  }

  uploadState(photo: Photo): Photo['uploadState'] {
    return this.source.uploadState(photo);
  }

  put<T extends Table>(table: T, row: Row<T>): void {
    this.removed.delete(table, row.id);
    this.written.put(table, row);
  }

  delete<T extends Table>(table: T, row: Row<T>): void {
    this.written.delete(table, row.id);
    this.removed.put(table, row);
  }

  /** The places that the source's rows have left for another tree or day. */
  leftPlaces(): Place[] {
    const places: Place[] = [];
    for (const table of OWNED_TABLES) {
      for (const row of [...this.written.of(table).values(), ...this.removed.of(table).values()]) {
        const before: OwnedRow | undefined = this.source.get(table, row.id);
        if (!before) continue;
        const [was, is] = [placeOf(table, before), placeOf(table, row)];
        if (was.bonsaiId !== is.bonsaiId || was.date !== is.date) places.push(was);
      }
    }
    return places;
  }
}
