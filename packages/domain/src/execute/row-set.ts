import type { Row, Table } from '../model/rows';
import { idsIn, type Reference } from './references';

type Index = Map<string, Set<string>>;

const NO_ROWS: ReadonlyMap<string, Row> = new Map();

function addTo(index: Index, reference: Reference, row: Row): void {
  for (const target of idsIn(row, reference)) {
    index.set(target, (index.get(target) ?? new Set<string>()).add(row.id));
  }
}

/** Rows in memory, by table and id. */
export class RowSet {
  // Most batches touch one or two tables, so each map is made when it is first needed.
  private readonly tables: Partial<Record<Table, Map<string, Row>>> = {};
  // Built when first asked for and only ever added to, so each hit is checked against its row.
  private readonly indexes = new Map<Reference, Index>();

  of<T extends Table>(table: T): ReadonlyMap<string, Row<T>> {
    return (this.tables[table] ?? NO_ROWS) as ReadonlyMap<string, Row<T>>;
  }

  get<T extends Table>(table: T, id: string): Row<T> | undefined {
    return this.of(table).get(id);
  }

  put<T extends Table>(table: T, row: Row<T>): void {
    (this.tables[table] ??= new Map()).set(row.id, row);
    for (const [reference, index] of this.indexes) {
      if (reference.table === table) addTo(index, reference, row);
    }
  }

  delete(table: Table, id: string): void {
    this.tables[table]?.delete(id);
  }

  referrers(reference: Reference, targetId: string): Row[] {
    const rows = this.of(reference.table);
    let index = this.indexes.get(reference);
    if (!index) {
      index = new Map();
      for (const row of rows.values()) addTo(index, reference, row);
      this.indexes.set(reference, index);
    }
    return [...(index.get(targetId) ?? [])]
      .flatMap((id) => rows.get(id) ?? [])
      .filter((row) => idsIn(row, reference).includes(targetId));
  }
}
