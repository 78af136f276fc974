import { randomUUID } from 'node:crypto';
import {
  applyWrites,
  collectionOf,
  DEFAULT_SETTINGS,
  Draft,
  RowSet,
  sourceOver,
  toWire,
  type Collection,
  type Day,
  type Moment,
  type Write,
} from '@bonsai/domain';

/** Acts on a collection in memory, on any day, and gathers the writes for one batch. */
export class Keeper {
  readonly writes: Write[] = [];
  private readonly draft = new Draft(
    sourceOver(new RowSet(), {
      settings: DEFAULT_SETTINGS,
      now: () => new Date().toISOString(),
      absence: () => 'never',
      uploadState: () => 'pending',
    }),
  );
  private acts = 0;

  get rows(): RowSet {
    return this.draft.written;
  }

  act<Writes extends Write[]>(
    today: Day,
    change: (collection: Collection, moment: Moment) => Writes,
  ): Writes {
    const collection = collectionOf((table) => this.rows.of(table), this.draft.settings);
    const now = new Date(Date.parse(today) + ++this.acts).toISOString();
    const writes = change(collection, { today, now, newId: () => randomUUID() });
    applyWrites(this.draft, writes);
    this.writes.push(...toWire(writes));
    return writes;
  }
}
