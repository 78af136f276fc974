import { isKnownHeader } from './header-lines';
import { headerKey } from './header-words';
import type { LogRow } from './read-log';
import { builtInHeaders } from './roles';
import { isFigure, type Cell } from './sheet';
import type { SheetReader } from './sheet-reader';

// A row is known again by its day and its cells, and not by what those were read as. That may change
// between two imports of one file, with the units, the mixes and the own properties.

export interface AsWritten {
  /** What a row says of its work, whichever of its columns are left out or go into the notes. */
  work: (row: LogRow) => string;
  /** What a row says of the property with this key. */
  value: (row: LogRow, key: string) => string;
}

/** A height or a pot that is filled in later leaves the row's work the same. */
const VALUE_HEADERS = builtInHeaders('log', ({ property }) => property);

export function asWritten({ table, choices, columns }: SheetReader): AsWritten {
  const isOfWork = table.headers.map(
    (header, at) =>
      !['date', 'tree', 'treeNumber'].includes(choices.roles[at] ?? '') &&
      !VALUE_HEADERS.includes(headerKey(header)),
  );
  // A figure under any other header may be the value of an own property, now or later.
  const isKnown = table.headers.map(isKnownHeader);
  const tellsWork = (cell: Cell, at: number): unknown =>
    cell !== '' && isOfWork[at] && (isKnown[at] || !isFigure(String(cell)));
  return {
    work: (row) => [row.date, ...row.cells.filter(tellsWork).sort()].join('\n'),
    value: (row, key) => {
      const ofValue = columns.filter(({ property }) => property?.key === key);
      return [key, row.date, ...ofValue.map(({ reader }) => row.cells[reader.index])].join('\n');
    },
  };
}
