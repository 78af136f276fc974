import { totalNamed } from './cell-words';
import { APP_DATA_HEADER } from './columns';
import { headerLines, isKnownHeader, unnamedColumn } from './header-lines';
import { filled, isFigure, textOf, type Cell, type Sheet, type SheetRow } from './sheet';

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

/** "Bench" or "Nursery" can head a column, but not one that has the same word among its values. */
function knownHeadersIn(row: SheetRow, rows: readonly SheetRow[]): string[] {
  const unlike = rows.filter(({ cells }) => cells[0] !== row.cells[0]);
  const isValue = (text: string, at: number): boolean =>
    unlike.some(({ cells }) => textOf(cells[at]) === text);
  return row.cells.map(textOf).filter((text, at) => isKnownHeader(text) && !isValue(text, at));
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

function whyNoData(
  row: SheetRow,
  header: SheetRow | undefined,
  width: number,
  isAtEnd: boolean,
): string | false {
  if (row.cells.slice(width).some(textOf)) {
    return 'It has more cells than there are columns. A text with a comma needs quotes around it';
  }
  if (header?.cells.every((cell, at) => cell === row.cells[at])) return 'It repeats the header';
  if (!isAtEnd) return false;
  const [first = '', ...others] = filled(row);
  if (totalNamed(first) && others.every(isFigure)) return 'It is a total';
  return others.length === 0 && !/[\p{L}\p{N}\p{So}]/u.test(first) && 'It holds no words';
}

/** A garden or a date that is merged down over several rows holds for each of them. */
function withMergedCells(rows: readonly SheetRow[]): SheetRow[] {
  let above: readonly Cell[] = [];
  return rows.map((row) => {
    const { mergedUp, cells } = row;
    above = mergedUp
      ? cells.map((cell, at) => (mergedUp.includes(at) ? (above[at] ?? '') : cell))
      : cells;
    return mergedUp ? { ...row, cells: above } : row;
  });
}

/** Finds the header and the rows of data. `hasHeader` is the keeper's word on whether there is one. */
export function findTable({ rows }: Sheet, hasHeader?: boolean): SheetTable {
  const top = rows.slice(0, TOP_ROWS);
  const widest = Math.max(0, ...top.map((row) => filled(row).length));
  const wide = top.filter((row) => filled(row).length * 2 > Math.min(widest, 5));
  const found = headerAmong(wide);
  const header = hasHeader === false ? undefined : (found ?? (hasHeader ? wide[0] : undefined));
  const first = Math.max(0, rows.indexOf((header ?? found ?? wide[0]) as SheetRow));
  const lines = header && headerLines(rows, first);
  const width =
    lines?.names.length ?? rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headers = lines?.names ?? Array.from({ length: width }, (_, at) => unnamedColumn(at));

  const isOwn = header?.cells.includes(APP_DATA_HEADER) ?? false;
  const leftOut = rows.slice(0, lines?.start ?? first).map(({ number }) => ({
    row: number,
    cause: 'It stands above the table',
  }));
  const body = rows.slice(lines?.end ?? first).filter((row, at, all) => {
    const cause = whyNoData(row, header, width, !isOwn && at >= all.length - 3);
    if (cause) leftOut.push({ row: row.number, cause });
    return !cause;
  });
  return { headers, hasHeader: !!header, isOwn, rows: withMergedCells(body), leftOut };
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
