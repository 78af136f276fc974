import { headerKey } from './header-words';
import type { LogRow } from './read-log';
import { rolesFor } from './roles';
import type { SheetReader } from './sheet-reader';

// A row is known again by its cells, and not by what they were read as. That may change between two
// imports of one file, with the units, the mixes, the own properties and the keeper's answers.

export interface AsWritten {
  /** What a row says of its work, whichever of its columns are left out or go into the notes. */
  work: (row: LogRow) => string;
  /** What a row says of the property with this key. */
  value: (row: LogRow, key: string) => string;
}

/** A height or a pot that is filled in later leaves the row's work the same. */
const VALUE_HEADERS = rolesFor('log', { properties: new Map() }).flatMap(({ property, headers }) =>
  property ? headers : [],
);

export function asWritten({ table, choices, columns }: SheetReader): AsWritten {
  const days = columns.find(({ role }) => role === 'date')?.reader;
  const dayIn = ({ cells }: LogRow): string | undefined => days?.possibleDays(cells[days.index]);
  const tellsWork = table.headers.map(
    (header, at) =>
      !['date', 'tree', 'treeNumber'].includes(choices.roles[at] ?? '') &&
      !VALUE_HEADERS.includes(headerKey(header)),
  );
  return {
    work: (row) =>
      [dayIn(row), ...row.cells.filter((cell, at) => cell !== '' && tellsWork[at]).sort()].join(
        '\n',
      ),
    value: (row, key) => {
      const ofValue = columns.filter(({ property }) => property?.key === key);
      return [key, dayIn(row), ...ofValue.map(({ reader }) => row.cells[reader.index])].join('\n');
    },
  };
}
