/** A workbook's numbers stay numbers, so that no decimal mark has to be guessed for them. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet program counts, from 1. */
  number: number;
  cells: readonly Cell[];
  /** The columns in which a workbook merges this row's cell with the one above. */
  mergedUp?: number[];
  /** Those in which it merges the cell with the one before. */
  mergedLeft?: number[];
  /** The comments and links that a workbook holds behind its cells. */
  remarks?: { column: number; text: string }[];
}

/** One sheet of a file, without its empty rows. */
export interface Sheet {
  name: string;
  rows: readonly SheetRow[];
}

export const textOf = (cell: Cell | undefined): string => String(cell ?? '').trim();

export const filled = ({ cells }: SheetRow): string[] => cells.map(textOf).filter(Boolean);

export const isFigure = (text: string): boolean => /^\P{L}*\p{Nd}\P{L}*$/u.test(text);
