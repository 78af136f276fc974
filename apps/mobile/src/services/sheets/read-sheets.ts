import { NotPossible } from '@bonsai/domain';
import { IMPORT_LIMITS, type Sheet } from '@bonsai/domain/importing';
import { streamCsvRows } from 'hucre/csv';
import type { PickedFile } from './picked-file';
import { readWorkbook } from './read-workbook';
import { TOO_LARGE } from './sheet-limits';
import { toSheet } from './to-sheet';

const UNREADABLE =
  'This file cannot be read. In your spreadsheet program, save it as .xlsx or as CSV UTF-8.';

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
  const sheet = toSheet(name, rows, (value) => String(value ?? ''));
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
