import { NotPossible } from '@bonsai/domain';
import { IMPORT_LIMITS, type Cell, type Sheet, type SheetRow } from '@bonsai/domain/importing';
import { streamCsvRows } from 'hucre/csv';
import { readXlsx } from 'hucre/xlsx';
import type { PickedFile } from './picked-file';
import { MOST_ROWS, refuseHugeWorkbook, TOO_LARGE, TOO_LONG } from './sheet-limits';

const TOO_WIDE = `This sheet has more than ${IMPORT_LIMITS.columns} columns.`;
const UNREADABLE =
  'This file cannot be read. In your spreadsheet program, save it as .xlsx or as CSV UTF-8.';

/** The library gives a workbook's days in UTC, and a time of day alone on a day before 1900. */
function dayOrTime(value: Date): string {
  const text = value.toISOString();
  return text < '1900' ? text.slice(11, 16) : text.slice(0, 10);
}

function toCell(value: unknown): Cell {
  if (typeof value === 'string') return value;
  if (value instanceof Date) return dayOrTime(value);
  // A spreadsheet shows 15 digits of a number.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return typeof value === 'boolean' ? String(value) : '';
}

const isFilled = (cell: Cell): boolean => /\S/.test(String(cell));

function toSheet(name: string, values: Iterable<unknown[]>): Sheet {
  const rows: SheetRow[] = [];
  let number = 0;
  for (const ofRow of values) {
    number++;
    const cells = ofRow.map(toCell);
    if (!cells.some(isFilled)) continue;
    if (cells.splice(IMPORT_LIMITS.columns).some(isFilled)) throw new NotPossible(TOO_WIDE);
    if (rows.push({ number, cells }) > MOST_ROWS) {
      throw new NotPossible(TOO_LONG);
    }
  }
  return { name, rows };
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  refuseHugeWorkbook(bytes);
  const { sheets } = await readXlsx(bytes, {
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
  });
  return sheets.map(({ name, rows }) => toSheet(name, rows));
}

/** A quoted cell, or the spaces that people type between a separator and one. */
const QUOTED_OR_PADDING = /("[^"]*")|([,;]) +(?=")/g;

/** Excel's way for a file to name its separator. It is no row. */
const SEPARATOR_LINE = /^sep=(.)\r?\n/;

/** The library lets an open quote take in the rest of the file. This blank row then ends up in a cell. */
const LAST_ROW = '\n\v';

function readText(name: string, bytes: Uint8Array): Sheet[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const unpadded = /[,;] +"/.test(text) ? text.replace(QUOTED_OR_PADDING, '$1$2') : text;
  const [line = '', delimiter] = SEPARATOR_LINE.exec(unpadded) ?? [];
  const rows = streamCsvRows(
    unpadded.slice(line.length) + LAST_ROW,
    delimiter ? { delimiter } : {},
  );
  const sheet = toSheet(name, rows);
  const last = sheet.rows.at(-1);
  if (last && String(last.cells.at(-1)).endsWith(LAST_ROW)) {
    throw new NotPossible(
      `Row ${last.number} opens a quote (") that is never closed. Close it or take it out.`,
    );
  }
  return [sheet];
}

/** The sheets of a CSV, TSV or .xlsx file that hold anything. */
export async function readSheets(file: Omit<PickedFile, 'discard'>): Promise<Sheet[]> {
  if (file.size > IMPORT_LIMITS.bytes) throw new NotPossible(TOO_LARGE);
  const bytes = await file.bytes();
  const isArchive = [0x50, 0x4b, 3, 4].every((byte, at) => bytes[at] === byte);
  let sheets: Sheet[];
  try {
    sheets = isArchive ? await readWorkbook(bytes) : readText(file.name, bytes);
  } catch (error) {
    if (error instanceof NotPossible) throw error;
    const isZip = /\.zip$/i.test(file.name);
    throw new NotPossible(isZip ? 'Unpack the ZIP, and choose a sheet from it.' : UNREADABLE);
  }
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new NotPossible('This file is empty.');
  return filled;
}
