import { NotPossible } from '@bonsai/domain';
import { IMPORT_LIMITS, type Cell, type Sheet, type SheetRow } from '@bonsai/domain/importing';
import { MOST_ROWS, TOO_LONG } from './sheet-limits';

const TOO_WIDE = `This sheet has more than ${IMPORT_LIMITS.columns} columns.`;

const isFilled = (cell: Cell): boolean => /\S/.test(String(cell));

/** Numbers the rows, drops the empty ones, and holds the sheet to the limits. */
export function toSheet<Value>(
  name: string,
  values: Iterable<Value[]>,
  toCell: (value: Value, row: number, column: number) => Cell,
): Sheet {
  const rows: SheetRow[] = [];
  let number = 0;
  for (const ofRow of values) {
    const cells = ofRow.map((value, column) => toCell(value, number, column));
    number++;
    if (!cells.some(isFilled)) continue;
    if (cells.splice(IMPORT_LIMITS.columns).some(isFilled)) throw new NotPossible(TOO_WIDE);
    if (rows.push({ number, cells }) > MOST_ROWS) throw new NotPossible(TOO_LONG);
  }
  return { name, rows };
}
