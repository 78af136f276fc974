import { lengthUnitIn } from '../forms/typed-length';
import { totalNamed } from './cell-words';
import { APP_DATA_HEADER } from './columns';
import { headerKey, headerKeysOf } from './header-words';
import { rolesFor } from './roles';

/** A workbook's numbers stay numbers, so that no decimal mark has to be guessed for them. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet program counts, from 1. */
  number: number;
  cells: readonly Cell[];
}

/** One sheet of a file, without its empty rows. */
export interface Sheet {
  name: string;
  rows: readonly SheetRow[];
}

export interface RowProblem {
  row: number;
  cause: string;
}

export interface SheetTable {
  /** "Column C" for one that has none. */
  headers: string[];
  hasHeader: boolean;
  /** Whether the app itself wrote the sheet. */
  isOwn: boolean;
  rows: SheetRow[];
  /** Titles, totals and rows that do not fit the columns. */
  leftOut: RowProblem[];
}

/** How far down the header is sought. */
export const TOP_ROWS = 30;

export const textOf = (cell: Cell | undefined): string => String(cell ?? '').trim();

const filled = ({ cells }: SheetRow): string[] => cells.map(textOf).filter(Boolean);
const isFigure = (text: string): boolean => /^\P{L}*\p{Nd}\P{L}*$/u.test(text);

const KNOWN_HEADERS = new Set([
  ...(['trees', 'log'] as const).flatMap((kind) =>
    rolesFor(kind, { properties: new Map() }).flatMap(({ headers }) => headers),
  ),
  ...headerKeysOf('treeNumber'),
]);

/** "Bench" or "Nursery" can head a column, but not one that has the same word among its values. */
function knownHeadersIn(row: SheetRow, rows: readonly SheetRow[]): string[] {
  const unlike = rows.filter(({ cells }) => cells[0] !== row.cells[0]);
  const isValue = (text: string, at: number): boolean =>
    unlike.some(({ cells }) => textOf(cells[at]) === text);
  return row.cells
    .map(textOf)
    .filter(
      (text, at) => text.length < 100 && KNOWN_HEADERS.has(headerKey(text)) && !isValue(text, at),
    );
}

/** A header that the app does not know still shows by having no figures where the rows below do. */
function headerAmong(wide: readonly SheetRow[]): SheetRow | undefined {
  let [best, bestScore] = [wide[0], 0];
  for (const row of wide) {
    const texts = filled(row);
    const known = knownHeadersIn(row, wide);
    // A record can say "Note" and a tree can be called "Bonsai", but neither is most of its row.
    const isHeader = known.length > 1 || row === wide[0] || known.length === texts.length;
    const score = isHeader ? known.length - texts.filter(isFigure).length / known.length : 0;
    if (score > bestScore) [best, bestScore] = [row, score];
  }
  if (bestScore > 0) return best;
  const headsFigure = (cell: Cell, at: number): boolean =>
    textOf(cell) !== '' && isFigure(textOf(wide[1]?.cells[at]));
  return best && !filled(best).some(isFigure) && best.cells.some(headsFigure) ? best : undefined;
}

const isUnit = (text: string): boolean =>
  !!lengthUnitIn(text) || /^[([]?(?:[\p{Sc}%]|k?g)[)\]]?$/u.test(text);

function isUnitsRow(row: SheetRow | undefined, next: SheetRow | undefined): boolean {
  if (!row || !filled(row).every((text) => text.length <= 8 && !/\p{Nd}/u.test(text))) return false;
  return row.cells.some(
    (cell, at) => isUnit(textOf(cell)) && !/^\p{L}/u.test(textOf(next?.cells[at])),
  );
}

function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}

function whyNoData(row: SheetRow, header: SheetRow | undefined, isAtEnd: boolean): string | false {
  if (header && row.cells.slice(header.cells.length).some(textOf)) {
    return 'It has more cells than there are columns. A text with a comma needs quotes around it';
  }
  if (header?.cells.every((cell, at) => cell === row.cells[at])) return 'It repeats the header';
  if (!isAtEnd) return false;
  const [first = '', ...others] = filled(row);
  if (totalNamed(first) && others.every(isFigure)) return 'It is a total';
  return others.length === 0 && !/[\p{L}\p{N}\p{So}]/u.test(first) && 'It holds no words';
}

/** Finds the header and the rows of data. `hasHeader` is the keeper's word on whether there is one. */
export function findTable({ rows }: Sheet, hasHeader?: boolean): SheetTable {
  const top = rows.slice(0, TOP_ROWS);
  const widest = Math.max(0, ...top.map((row) => filled(row).length));
  const wide = top.filter((row) => filled(row).length * 2 > Math.min(widest, 5));
  const found = headerAmong(wide);
  const header = hasHeader === false ? undefined : (found ?? (hasHeader ? wide[0] : undefined));
  const first = header ?? found ?? wide[0];
  const start = first ? rows.indexOf(first) : 0;
  const units =
    header && isUnitsRow(rows[start + 1], rows[start + 2]) ? rows[start + 1] : undefined;

  const isOwn = header?.cells.includes(APP_DATA_HEADER) ?? false;
  const leftOut = rows.slice(0, start).map(({ number }) => ({
    row: number,
    cause: 'It stands above the table',
  }));
  const body = rows.slice(start + Number(!!header) + Number(!!units)).filter((row, at, all) => {
    const cause = whyNoData(row, header, !isOwn && at >= all.length - 3);
    if (cause) leftOut.push({ row: row.number, cause });
    return !cause;
  });

  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headers = Array.from({ length: header?.cells.length ?? width }, (_, at) => {
    const name = textOf(header?.cells[at]).replace(/\s+/g, ' ') || `Column ${columnLetters(at)}`;
    const unit = textOf(units?.cells[at]).replace(/[()[\]]/g, '');
    return unit ? `${name} (${unit})` : name;
  });
  return { headers, hasHeader: !!header, isOwn, rows: body, leftOut };
}

/** The first filled cells of a column, which its guess and its example are taken from. */
export function sampleOf({ rows }: SheetTable, column: number, most: number): Cell[] {
  const sample: Cell[] = [];
  for (const { cells } of rows) {
    if (textOf(cells[column]) !== '') sample.push(cells[column] ?? '');
    if (sample.length === most) break;
  }
  return sample;
}
