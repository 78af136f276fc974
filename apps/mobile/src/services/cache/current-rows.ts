import {
  RowSet,
  withDefaults,
  type Photo,
  type Row,
  type Summary,
  type Table,
  type Todo,
} from '@bonsai/domain';
import type { JsonStore } from '../storage/json-store';
import { readIntact } from './damage';

type Kind = Table | 'summaries';

/** Finished to-dos and uploaded photos are history like all records, which start-up never reads. */
function isCurrent(table: Table, row: Row): boolean {
  if (table === 'todos') return (row as Todo).status === 'open';
  if (table === 'photos') return (row as Photo).uploadState === 'pending';
  return true;
}

const keyOf = (kind: Kind, id: string): string => `${kind}/${id.charAt(0).toLowerCase()}`;
const kindIn = (key: string): Kind => key.slice(0, -2) as Kind;

/**
 * What stays in memory: every row that is not history, and the trees' summaries. Each kind is stored
 * under up to 16 keys, by the first digit of the id, so that a change rewrites little.
 */
export class CurrentRows {
  readonly rows = new RowSet();
  readonly summaries = new Map<string, Summary>();
  private readonly changedKeys = new Set<string>();

  private constructor(
    private readonly store: JsonStore,
    readonly storedKeys: Set<string>,
  ) {}

  static empty(store: JsonStore): CurrentRows {
    return new CurrentRows(store, new Set());
  }

  static async load(store: JsonStore, keys: string[]): Promise<CurrentRows> {
    const current = new CurrentRows(store, new Set(keys));
    const stored = await readIntact<[string, unknown][]>(store, keys);
    keys.forEach((key, index) => {
      const kind = kindIn(key);
      for (const [id, value] of stored[index] ?? []) {
        if (kind === 'summaries') current.summaries.set(id, withWholeCover(value as Summary));
        else current.rows.put(kind, withDefaults(kind, value as Row));
      }
    });
    return current;
  }

  putAll(table: Table, rows: readonly Row[]): void {
    if (table === 'records') return;
    for (const row of rows) {
      if (isCurrent(table, row)) {
        this.rows.put(table, row);
        this.changedKeys.add(keyOf(table, row.id));
      } else this.delete(table, row.id);
    }
  }

  delete(table: Table, id: string): void {
    if (!this.rows.get(table, id)) return;
    this.rows.delete(table, id);
    this.changedKeys.add(keyOf(table, id));
  }

  setSummary(treeId: string, summary: Summary | undefined): void {
    if (summary) this.summaries.set(treeId, summary);
    else this.summaries.delete(treeId);
    this.changedKeys.add(keyOf('summaries', treeId));
  }

  async flush(): Promise<void> {
    const entries = [...this.changedKeys].map((key): [string, unknown] => {
      const kind = kindIn(key);
      const all: ReadonlyMap<string, unknown> =
        kind === 'summaries' ? this.summaries : this.rows.of(kind);
      return [key, [...all].filter(([id]) => keyOf(kind, id) === key)];
    });
    await this.store.set(entries);
    for (const key of this.changedKeys) this.storedKeys.add(key);
    this.changedKeys.clear();
  }
}

function withWholeCover(summary: Summary): Summary {
  return { ...summary, cover: summary.cover && withDefaults('photos', summary.cover) };
}
