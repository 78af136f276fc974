import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  groupBy,
  headerCells,
  rowCells,
  settingsWithDefaults,
  TABLES,
  type Row,
  type Settings,
  type Table,
  type TreeRecord,
} from '@bonsai/domain';
import { stringify } from 'csv-stringify/sync';
import { accountState } from '../collection/account-state';
import { STAMPS_PER_MS } from '../collection/account-transaction';
import type { Services } from '../services';
import { linesByDay, type DatedLines } from './lines-by-day';
import { listPhotoFiles, type PhotoFile } from './photo-files';
import { readNames } from './read-names';
import { pagesOf, pagesOfTrees } from './read-rows';
import { SETTINGS_SHEET, sheetsOf, type Sheet } from './sheets';

/** A photo in the file store or, without a `key`, a sheet in the export's folder. */
export type ExportFile = Omit<PhotoFile, 'key'> & { key?: string };

type Pages<Item> = AsyncIterable<Item[]> | Item[][];

// Every cell is quoted, since a program that also splits at ";" or a tab could find a formula after one.
const CSV = { quoted: true, record_delimiter: 'windows' } as const;

// Without the byte-order mark, Excel does not take the text for UTF-8.
const headerLine = <Item>({ columns }: Sheet<Item>): string =>
  stringify([headerCells(columns)], { ...CSV, bom: true });

const linesFor = <Item>({ columns }: Sheet<Item>, items: Item[]): string =>
  stringify(
    items.map((item) => rowCells(columns, item)),
    CSV,
  );

async function* linesOf<Item>(sheet: Sheet<Item>, pages: Pages<Item>): AsyncGenerator<string> {
  for await (const page of pages) yield linesFor(sheet, page);
}

async function* datedLinesOf(
  sheet: Sheet<TreeRecord>,
  pages: Pages<TreeRecord>,
): AsyncGenerator<DatedLines[]> {
  for await (const page of pages) {
    yield Array.from(
      groupBy(page, ({ date }) => date),
      ([day, records]) => ({ day, text: linesFor(sheet, records) }),
    );
  }
}

/**
 * Writes an account's sheets from one snapshot, which is thus held for seconds however slow the
 * download is. The photos need none: a file never changes, and outlives its last row by days.
 */
export function writeSheets(
  { database, files }: Services,
  uid: string,
  folder: string,
  signal: AbortSignal,
): Promise<ExportFile[]> {
  return database.readLong(async (queries) => {
    const scope = { queries, dialect: database.dialect };
    const account = await accountState(scope, uid, 'read');
    const everyRow = { account: account.id, after: 0, upTo: account.cursor * STAMPS_PER_MS };
    const snapshot = { ...scope, everyRow };
    const settings = settingsWithDefaults(JSON.parse(account.settings) as Partial<Settings>);
    const names = await readNames(snapshot, settings);
    const photos = await listPhotoFiles(snapshot, files, names.trees, signal);
    const tableSheets = sheetsOf({ ...names, photoPath: (id) => photos.get(id)?.name });

    const sheets: ExportFile[] = [];
    async function write<Item>(
      sheet: Sheet<Item>,
      lines: AsyncIterable<string | Buffer>,
    ): Promise<void> {
      const path = join(folder, sheet.file);
      await writeFile(path, headerLine(sheet));
      await writeFile(path, lines, { flag: 'a', signal });
      sheets.push({ name: sheet.file, size: (await stat(path)).size });
    }
    const writeTable = <T extends Table>(table: T): Promise<void> =>
      write<Row<T>>(tableSheets[table], linesOf(tableSheets[table], pagesOf(snapshot, table)));

    const { bonsai, records } = tableSheets;
    await write(bonsai, linesOf(bonsai, pagesOfTrees(snapshot, [...names.trees.keys()])));
    const asSaved = datedLinesOf(records, pagesOf(snapshot, 'records'));
    await write(records, linesByDay(asSaved, join(folder, 'unsorted'), signal));
    for (const table of TABLES)
      if (table !== 'bonsai' && table !== 'records') await writeTable(table);
    await write(SETTINGS_SHEET, linesOf(SETTINGS_SHEET, [[settings]]));
    return [...sheets, ...photos.values()];
  });
}
