import { RowSet, withDefaults, type Row, type Summary, type Table } from '@bonsai/domain';
import type { JsonStore } from '../storage/json-store';
import { readIntact } from './damage';

type Kind = Table | 'summaries';

/** Records and finished to-dos and photos are history, which start-up never reads. */
function isCurrent(table: Table, row: Row): boolean {
  if ('status' in row) return row.status === 'open';
  if ('uploadState' in row) return row.uploadState === 'pending';
  return table !== 'records';
}

/**
 * What stays in memory: gardens, substrates, trees, their summaries, open to-dos and photos that
 * await their file. Each kind is stored on up to 16 shelves, by the first digit of the id.
 */
export class Shelves {
  readonly rows = new RowSet();
  readonly summaries = new Map<string, Summary>();
  private readonly changed = new Set<string>();

  private constructor(
    private readonly store: JsonStore,
    readonly names: Set<string>,
  ) {}

  static empty(store: JsonStore): Shelves {
    return new Shelves(store, new Set());
  }

  static async load(store: JsonStore, names: string[]): Promise<Shelves> {
    const shelves = new Shelves(store, new Set(names));
    const stored = await readIntact<[string, unknown][]>(store, names);
    names.forEach((name, index) => {
      const kind = name.slice(0, -2) as Kind;
      for (const [id, value] of stored[index] ?? []) {
        if (kind === 'summaries') shelves.summaries.set(id, value as Summary);
        else shelves.rows.put(kind, withDefaults(kind, value as Row));
      }
    });
    return shelves;
  }

  put(table: Table, row: Row): void {
    if (!isCurrent(table, row)) return this.delete(table, row.id);
    this.rows.put(table, row);
    this.mark(table, row.id);
  }

  delete(table: Table, id: string): void {
    if (!this.rows.get(table, id)) return;
    this.rows.delete(table, id);
    this.mark(table, id);
  }

  setSummary(treeId: string, summary: Summary | undefined): void {
    if (summary) this.summaries.set(treeId, summary);
    else this.summaries.delete(treeId);
    this.mark('summaries', treeId);
  }

  async flush(): Promise<void> {
    const entries = [...this.changed].map((name): [string, unknown] => {
      const kind = name.slice(0, -2) as Kind;
      const all: ReadonlyMap<string, unknown> =
        kind === 'summaries' ? this.summaries : this.rows.of(kind);
      return [name, [...all].filter(([id]) => shelfOf(kind, id) === name)];
    });
    await this.store.set(entries);
    for (const name of this.changed) this.names.add(name);
    this.changed.clear();
  }

  private mark(kind: Kind, id: string): void {
    this.changed.add(shelfOf(kind, id));
  }
}

function shelfOf(kind: Kind, id: string): string {
  return `${kind}/${id.charAt(0).toLowerCase()}`;
}
