import type { Write } from '../src';
import {
  findTable,
  guessChoices,
  planImport,
  planUndoOfImport,
  type Cell,
  type ImportChoices,
  type Sheet,
} from '../src/sheets/importing';
import { World } from './world';

/** Rows as a file gives them. In a text, a bar stands between cells. */
type Rows = string | Cell[][] | Sheet;

export function sheetOf(rows: Rows): Sheet {
  if (typeof rows === 'object' && 'rows' in rows) return rows;
  const cells =
    typeof rows === 'string' ? rows.split('\n').map((line) => line.trim().split('|')) : rows;
  const numbered = cells.map((each, at) => ({ number: at + 1, cells: each }));
  return { name: '', rows: numbered.filter((row) => row.cells.join('') !== '') };
}

const tableOf = (rows: Rows) => findTable(sheetOf(rows));

/** An account that imports sheets. */
export class ImportingWorld extends World {
  readonly imports: string[] = [];

  /** An import is stamped with a time of today, as a device would stamp it. */
  override get moment() {
    const moment = super.moment;
    return { ...moment, now: this.today + moment.now.slice(10).replace('T00', 'T12') };
  }

  guess(rows: Rows) {
    return guessChoices(tableOf(rows), this.collection, this.today);
  }

  plan(rows: Rows, choices: Partial<ImportChoices> = {}) {
    return planImport(
      tableOf(rows),
      { ...this.guess(rows), ...choices },
      this.collection,
      this.moment,
      {
        readRecords: async (ids) => this.history().filter(({ bonsaiId }) => ids.includes(bonsaiId)),
      },
    );
  }

  async import(rows: Rows, choices: Partial<ImportChoices> = {}, mostSteps = Infinity) {
    const plan = await this.plan(rows, choices);
    this.imports.push(plan.importedAt);
    this.applyEach(plan.steps.slice(0, mostSteps));
    return plan;
  }

  async undoImport(...importedAt: string[]) {
    const undo = await planUndoOfImport(importedAt, this.collection, {
      read: async (table, id) => this.rows(table).filter(({ bonsaiId }) => bonsaiId === id),
      // Only a server notes edits, so tests/device/import-undo covers these.
      editedFields: () => [],
      everyImportAt: this.imports,
    });
    this.applyEach([...undo.steps, ...undo.laterSteps]);
    return undo;
  }

  named(name: string) {
    return this.rows('bonsai').find((tree) => tree.name === name)!;
  }

  names(table: 'bonsai' | 'gardens' | 'tags' | 'properties' | 'kinds' | 'substrates') {
    return this.rows(table).map(({ name }) => name);
  }

  /** Each step alone, since a piece may end after any of them. */
  private applyEach(steps: Write[][]) {
    for (const step of steps) this.apply(step);
  }
}
