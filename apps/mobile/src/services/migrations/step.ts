import type { Write } from '@bonsai/domain';

export type StoredRow = Record<string, unknown>;

export interface StoredBatch {
  id: string;
  label: string;
  savedAt: string;
  /** As the earlier format stored them, so their rows lack the fields that came later. */
  writes: Write[];
}

/**
 * One topic of a migration. Each function is pure, and meets each stored value exactly once. A new
 * optional field or a new table needs no step.
 */
export interface MigrationStep {
  /** Rewrites an unsent batch. It keeps the batch's id, which the server may know already. */
  outboxEntry?(batch: StoredBatch): StoredBatch;
  /**
   * Rewrites cached rows, by table. It keeps what a row is filed by: its id, tree, day and kind.
   * A row may lack the fields that hold their default.
   */
  cachedRows?: Record<string, (row: StoredRow) => StoredRow>;
}
