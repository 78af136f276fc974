import { decimalMarkOf, type DecimalMark } from '../forms/typed-number';
import { NotPossible, type Collection, type Moment } from '../model/collection';
import { storable } from '../model/fields';
import type { Property } from '../model/properties';
import { remembered } from '../model/remembered';
import type { Write } from '../wire/writes';
import { readAppData, type AppData } from './app-data';
import { APP_DATA_HEADER } from './columns';
import { sampleOf, type RowProblem, type SheetTable } from './find-table';
import type { ImportChoices } from './choices';
import { headerKey } from './header-words';
import { NamedRows } from './named-rows';
import { ColumnReader } from './read-cells';
import { rolesFor } from './roles';
import { textOf, type Cell, type SheetRow } from './sheet';

export interface ReadColumn {
  role: string;
  property: Property | undefined;
  reader: ColumnReader;
  /** What goes before its text in notes or a story, unless its header only says "Notes". */
  lead: string;
}

/** What the rows of a list or a log come to. */
export interface PlannedRows {
  steps: Write[][];
  /** The numbers of the rows that are not here yet. */
  newRows: ReadonlySet<number>;
  alreadyHere: number;
  /** The trees of a list that are taken for ones that are here. */
  namesHere: string[];
}

/** Called between runs of rows with the share that is done. It may throw to stop the work. */
export type Pause = (done: number) => Promise<void>;

const ROWS_BETWEEN_PAUSES = 2000;
const LONGEST_QUOTE = 40;

/** Without one of these, a row cannot be told or placed. */
const ESSENTIAL_ROLES = ['name', 'date', 'id'];

/** A table with the choices made for it. It gathers the rows that cannot be read. */
export class SheetReader {
  readonly columns: ReadColumn[];
  readonly named: NamedRows;
  readonly problems: RowProblem[];
  /** The cells that could not be read, and went into a story or notes. */
  readonly keptAsText: RowProblem[] = [];
  /** The keeper is not shown a column that has no values, so they have not left out its comments. */
  private readonly isSkippedUnasked = remembered(
    (at: number) =>
      (this.choices.roles[at] ?? 'skip') === 'skip' && sampleOf(this.table, at, 1).length === 0,
  );

  constructor(
    readonly table: SheetTable,
    readonly choices: ImportChoices,
    readonly collection: Collection,
    readonly moment: Moment,
    private readonly pause: Pause = () => Promise.resolve(),
  ) {
    const roles = rolesFor(choices.kind, collection);
    const { dayOrder } = choices;
    const sheetMark = (): DecimalMark => this.markOfLengths();
    const settings = { today: moment.today, units: collection.settings.units, dayOrder, sheetMark };
    this.columns = choices.roles.flatMap((role, at) => {
      if (role === 'skip') return [];
      const reader = new ColumnReader(table, at, settings);
      const { property, headers = [] } = roles.find(({ key }) => key === role) ?? {};
      const isNotes =
        ['notes', 'story'].includes(role) && headers.includes(headerKey(reader.header));
      return {
        role,
        property,
        reader,
        lead: isNotes || !table.hasHeader ? '' : `${reader.header}: `,
      };
    });
    this.named = new NamedRows(collection, moment);
    this.problems = [...table.leftOut];
  }

  /**
   * Reads each filled cell of a row. One that `read` refuses is added to `texts` as it stands, and so
   * is a comment or a link behind any.
   */
  eachCell(
    { number, cells, remarks = [] }: SheetRow,
    texts: string[],
    read: (column: ReadColumn, cell: Cell) => void,
  ): void {
    for (const column of this.columns) {
      const cell = cells[column.reader.index] ?? '';
      try {
        if (cell !== '') read(column, cell);
      } catch (error) {
        if (!(error instanceof NotPossible) || column.role === 'appData') throw error;
        const text = textOf(cell);
        const quote = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
        const cause = `${error.message} (the cell says “${quote}”)`;
        if (ESSENTIAL_ROLES.includes(column.role)) throw new NotPossible(cause);
        texts.push(column.lead + column.reader.text(cell));
        this.keptAsText.push({ row: number, cause });
      }
      for (const { column: at, text } of remarks) {
        if (at === column.reader.index) texts.push(column.lead + column.reader.text(text));
      }
    }
    for (const { column: at, text } of remarks) {
      if (this.isSkippedUnasked(at)) texts.push(storable(text));
    }
  }

  /** What `read` makes of each item. One that it refuses becomes a problem of its row. */
  async each<Item extends { number: number }, Result>(
    items: readonly Item[],
    [from, to]: [number, number],
    read: (item: Item) => Result | Result[],
  ): Promise<Result[]> {
    const results: (Result | Result[])[] = [];
    for (const [at, item] of items.entries()) {
      if ((at + 1) % ROWS_BETWEEN_PAUSES === 0)
        await this.pause(from + ((to - from) * at) / items.length);
      try {
        results.push(read(item));
      } catch (error) {
        if (!(error instanceof NotPossible)) throw error;
        this.problems.push({ row: item.number, cause: error.message });
      }
    }
    return results.flat() as Result[];
  }

  /** The table's rows, but for those that share an id: nothing tells which of them is the copy. */
  rowsWithOwnIds(): readonly SheetRow[] {
    const { rows } = this.table;
    const ids = this.columns.find(({ role }) => role === 'id')?.reader;
    if (!ids) return rows;
    const idIn = ({ cells }: SheetRow): string => textOf(cells[ids.index]);
    const [seen, shared] = [new Set<string>(), new Set<string>()];
    for (const id of rows.map(idIn).filter(Boolean)) (seen.has(id) ? shared : seen).add(id);
    const cause = `Another row has the same ${ids.header}. Empty that cell in the row that is a copy`;
    return rows.filter((row) => {
      const isShared = shared.has(idIn(row));
      if (isShared) this.problems.push({ row: row.number, cause });
      return !isShared;
    });
  }

  /** Only lengths are sure to be numbers: "1.2" elsewhere may be a tree's place on a bench. */
  private markOfLengths(): DecimalMark {
    const lengths = this.columns.filter(({ property }) => property?.kind === 'length');
    return decimalMarkOf(lengths.flatMap(({ reader }) => reader.distinctTexts()));
  }
}

export function appDataIn(cell: Cell): AppData {
  const data = readAppData(textOf(cell));
  if (!data) throw new NotPossible(`Its “${APP_DATA_HEADER}” is damaged. Empty that cell`);
  return data;
}
