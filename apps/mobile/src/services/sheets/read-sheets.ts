import { NotPossible } from '@bonsai/domain';
import {
  IMPORT_LIMITS,
  TOP_ROWS,
  type Cell,
  type Sheet,
  type SheetRow,
} from '@bonsai/domain/importing';
import { unzipSync } from 'fflate';
import { streamCsvRows } from 'hucre/csv';
import { readXlsx } from 'hucre/xlsx';
import type { PickedFile } from './picked-file';

const TOO_LARGE = 'This file holds more than 100 MB. Split it, and import each part.';
const TOO_LONG = 'This sheet has more than 500,000 rows. Split it, and import each part.';
const TOO_WIDE = `This sheet has more than ${IMPORT_LIMITS.columns} columns.`;
const UNREADABLE =
  'This file cannot be read. In your spreadsheet program, save it as .xlsx or as CSV UTF-8.';

/** Leaves room for a title and a header. */
const MOST_ROWS = IMPORT_LIMITS.rows + TOP_ROWS;

function toCell(value: unknown): Cell {
  if (typeof value === 'string') return value;
  // The library gives a workbook's days in UTC. A spreadsheet shows 15 digits of a number.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return typeof value === 'boolean' ? String(value) : '';
}

function toSheet(name: string, values: Iterable<unknown[]>): Sheet {
  const rows: SheetRow[] = [];
  let number = 0;
  for (const ofRow of values) {
    number++;
    const cells = ofRow.map(toCell);
    const isFilled = (cell: Cell): boolean => /\S/.test(String(cell));
    if (!cells.some(isFilled)) continue;
    if (cells.slice(IMPORT_LIMITS.columns).some(isFilled)) throw new NotPossible(TOO_WIDE);
    if (rows.push({ number, cells: cells.slice(0, IMPORT_LIMITS.columns) }) > MOST_ROWS) {
      throw new NotPossible(TOO_LONG);
    }
  }
  return { name, rows };
}

/** Goes by the sizes that the archive declares, which the library holds it to as it unpacks. */
function refuseHugeContents(bytes: Uint8Array): void {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      const declaresNoSize = originalSize === 0 && size > 16;
      total += declaresNoSize ? Infinity : originalSize;
      return false;
    },
  });
  if (total > IMPORT_LIMITS.bytes) throw new NotPossible(TOO_LARGE);
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  refuseHugeContents(bytes);
  const { sheets } = await readXlsx(bytes);
  const shown = sheets.filter(({ hidden, veryHidden }) => !hidden && !veryHidden);
  return shown.map(({ name, rows }) => toSheet(name, rows));
}

/** A quoted cell, or the spaces that people type between a separator and one. */
const QUOTED_OR_PADDING = /("[^"]*")|([,;]) +(?=")/g;

function readText(name: string, bytes: Uint8Array): Sheet[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const unpadded = /[,;] +"/.test(text) ? text.replace(QUOTED_OR_PADDING, '$1$2') : text;
  return [toSheet(name, streamCsvRows(unpadded))];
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
