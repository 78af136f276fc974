import {
  addGarden,
  addTree,
  applyWrites,
  collectionOf,
  DEFAULT_SETTINGS,
  Draft,
  newestFirst,
  parseBatch,
  RowSet,
  sourceOver,
  toWire,
  undoOf,
  workRows,
  type Collection,
  type Moment,
  type Row,
  type Table,
  type TreeRecord,
  type TreeValues,
  type Write,
} from '../src';

let serial = 0;
const newId = () => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;

/** Records as a history reads them. */
export const entriesOf = (records: TreeRecord[]) =>
  records.map((record) => ({ record, treeIds: [record.bonsaiId] }));

/** The records of each row that a history shows. */
export const batchesOf = (records: TreeRecord[]) =>
  workRows(entriesOf(records)).map((row) => row.records);

/** One account in memory. Every write goes through the wire's schema and the real executor. */
export class World {
  today = '2026-06-20';
  private readonly draft = new Draft(
    sourceOver(new RowSet(), {
      settings: DEFAULT_SETTINGS,
      now: () => `${this.today}T12:00:00.000Z`,
      absence: () => 'never',
      uploadState: () => 'pending',
    }),
  );

  get collection(): Collection {
    const { written, settings } = this.draft;
    return collectionOf((table) => written.of(table), settings);
  }

  get moment(): Moment {
    return { today: this.today, now: new Date(++serial).toISOString(), newId };
  }

  rows<T extends Table>(table: T): Row<T>[] {
    return [...this.draft.written.of(table).values()];
  }

  history() {
    return this.rows('records').sort(newestFirst('records'));
  }

  /** Gives the Undo. */
  apply(writes: Write[]): Write[] {
    const sent = parseBatch(
      JSON.parse(JSON.stringify({ id: newId(), writes: toWire(writes) })),
    ).writes;
    const undo = undoOf(applyWrites(new Draft(this.draft), sent), this.moment);
    applyWrites(this.draft, sent);
    return undo;
  }

  act(change: (collection: Collection, moment: Moment) => Write[]): Write[] {
    return this.apply(change(this.collection, this.moment));
  }

  addGarden(name: string): string {
    const writes = addGarden(name, this.collection.gardens, this.moment);
    this.apply(writes);
    return writes[0].row.id;
  }

  addTree(name: string, values: TreeValues = {}): string {
    const writes = addTree({ name, ...values }, this.moment);
    this.apply(writes);
    return writes[0].row.id;
  }

  tree(id: string) {
    return this.collection.trees.get(id)!;
  }

  picture(takenOn: string | null = null) {
    return { storagePath: `/files/${newId()}`, width: 4, height: 3, takenOn };
  }
}
