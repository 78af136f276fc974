import { lengthUnitIn } from '@bonsai/domain';
import { IMPORT_LIMITS, type Cell, type Sheet } from '@bonsai/domain/importing';
import { parseCellRef, readXlsx, type CellValue, type Sheet as Worksheet } from 'hucre/xlsx';
import { refuseHugeWorkbook } from './sheet-limits';
import { toSheet } from './to-sheet';

/** The library gives a workbook's days in UTC, and a time of day alone on a day before 1900. */
function dayOrTime(value: Date): string {
  const text = value.toISOString();
  return text < '1900' ? text.slice(11, 16) : text.slice(0, 10);
}

/** A spreadsheet shows 15 digits of a number. */
const shownDigits = (value: number): number => Number(value.toPrecision(15));

/** What a number's format puts after its digits, in quotes or letter by letter. `_x` is a gap. */
const FORMAT_SUFFIX = /(?:"[^"]*"|[\\_].| )+$/;

/** As text, "1.125" could be thousands, and "1.1250" cannot. */
const unmistakable = (value: number): string =>
  `${value}`.replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0');

/** A number whose format gives it a unit, a per cent sign or leading zeros is what the keeper sees. */
function withFormat(value: number, formats = ''): Cell {
  const [format = ''] = formats.split(';');
  if (/^[0#.,]+%(?:_.)*$/.test(format)) return `${unmistakable(shownDigits(value * 100))}%`;
  if (/^00+$/.test(format) && /^\d+$/.test(`${value}`))
    return `${value}`.padStart(format.length, '0');
  const suffix = FORMAT_SUFFIX.exec(format)?.[0].replace(/"([^"]*)"|\\(.)|_./g, '$1$2');
  return suffix && lengthUnitIn(suffix) ? `${unmistakable(value)} ${suffix.trim()}` : value;
}

function toCell(value: CellValue, format: () => string | undefined): Cell {
  if (value instanceof Date) return dayOrTime(value);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  return typeof value === 'number' ? withFormat(shownDigits(value), format()) : String(value ?? '');
}

interface Remark {
  row: number;
  column: number;
  text: string;
}

function remarksIn({ cells, threadedComments = [] }: Worksheet): Remark[] {
  const starts = new Map(threadedComments.map(({ id, ref }) => [id, ref]));
  const remarks = threadedComments.flatMap(({ id, parentId = id, text }) => {
    const ref = starts.get(parentId);
    if (!ref) return [];
    const { row, col: column } = parseCellRef(ref);
    return { row, column, text };
  });
  const threaded = new Set(remarks.map(({ row, column }) => `${row},${column}`));
  for (const [key, { value, comment, hyperlink }] of cells ?? []) {
    if (!comment && !hyperlink) continue;
    const [row = 0, column = 0] = key.split(',').map(Number);
    // Excel repeats a thread as a plain comment, behind a notice for its older versions.
    if (comment?.text && !threaded.has(key)) remarks.push({ row, column, text: comment.text });
    const address = hyperlink?.location ? '' : hyperlink?.target;
    if (address && address !== value) remarks.push({ row, column, text: address });
  }
  return remarks;
}

function sheetOf(worksheet: Worksheet): Sheet {
  const { name, rows: values, cells, merges = [] } = worksheet;
  const sheet = toSheet(name, values, (value, row, column) =>
    toCell(value, () => cells?.get(`${row},${column}`)?.style?.numFmt),
  );
  const byIndex = new Map(sheet.rows.map((row) => [row.number - 1, row]));
  for (const { startRow, startCol, endRow, endCol } of merges) {
    if ((values[startRow]?.[startCol] ?? '') === '') continue;
    const first = byIndex.get(startRow);
    for (let at = startCol + 1; first && at <= Math.min(endCol, IMPORT_LIMITS.columns); at++) {
      (first.mergedLeft ??= []).push(at);
    }
    for (let index = startRow + 1; index <= Math.min(endRow, values.length); index++) {
      const row = byIndex.get(index);
      if (row) (row.mergedUp ??= []).push(startCol);
    }
  }
  for (const { row: index, ...remark } of remarksIn(worksheet)) {
    const row = byIndex.get(index);
    if (row) (row.remarks ??= []).push(remark);
  }
  return sheet;
}

/** The visible sheets of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  refuseHugeWorkbook(bytes);
  const { sheets } = await readXlsx(bytes, {
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
    readStyles: true,
  });
  return sheets.map(sheetOf);
}
