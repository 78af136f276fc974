import type { Collection, Day } from '@bonsai/domain';
import {
  findTable,
  guessChoices,
  withPastChoices,
  type ImportChoices,
  type PastChoices,
  type Sheet,
  type SheetTable,
} from '@bonsai/domain/importing';
import { dequal } from 'dequal';

/** A table, and how it is to be read. */
export interface TableReading {
  table: SheetTable;
  choices: ImportChoices;
}

/** An import that this device made. Its rows are told by the times that their ids begin with. */
export interface PastImport {
  /** The file, or the sheet within it. */
  source: string;
  /** More than one if it was cut off and then finished. */
  importedAt: string[];
  state: 'cutOff' | 'done' | 'undone';
  readAs?: Pick<SheetTable, 'headers' | 'hasHeader'> & { choices: PastChoices };
}

export const cutOffImportOf = (
  source: string,
  past: readonly PastImport[],
): PastImport | undefined => past.find((each) => each.source === source && each.state === 'cutOff');

/** How this sheet was read at its last import, if it still has the same columns. */
export function lastReadingOf(
  sheet: Sheet,
  source: string,
  past: readonly PastImport[],
  collection: Collection,
  today: Day,
): TableReading | undefined {
  const { readAs } =
    past.filter((each) => each.source === source && each.state !== 'undone').at(-1) ?? {};
  if (!readAs) return undefined;
  const { headers, hasHeader, choices } = readAs;
  const table = findTable(sheet, hasHeader);
  if (table.isOwn || !dequal(table.headers, headers)) return undefined;
  const guessed = guessChoices(table, collection, today, choices.kind);
  return { table, choices: withPastChoices(guessed, choices, collection) };
}
