import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  headerCells,
  rowCells,
  settingsWithDefaults,
  TABLES,
  type Row,
  type Settings,
  type Table,
} from '@bonsai/domain';
import { stringify } from 'csv-stringify/sync';
import { accountState } from '../collection/account-state';
import { STAMPS_PER_MS } from '../collection/account-transaction';
import type { Services } from '../services';
import { listPhotoFiles, type PhotoFile } from './photo-files';
import { readNames } from './read-names';
import { pagesOf, pagesOfRecords, pagesOfTrees } from './read-rows';
import { SETTINGS_SHEET, sheetsOf, type Sheet } from './sheets';

/** A photo in the file store or, without a `key`, a sheet in the export's folder. */
export type ExportFile = Omit<PhotoFile, 'key'> & { key?: string };

type Pages<Item> = AsyncIterable<Item[]> | Item[][];

// Every cell is quoted, since a program that also splits at ";" or a tab could find a formula after one.
const CSV = { quoted: true, record_delimiter: 'windows' } as const;

async function* csvOf<Item>({ columns }: Sheet<Item>, pages: Pages<Item>): AsyncGenerator<string> {
  // Without the byte-order mark, Excel does not take the text for UTF-8.
  yield stringify([headerCells(columns)], { ...CSV, bom: true });
  for await (const page of pages) {
    yield stringify(
      page.map((item) => rowCells(columns, item)),
      CSV,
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
    async function write<Item>(sheet: Sheet<Item>, pages: Pages<Item>): Promise<void> {
      const path = join(folder, sheet.file);
      await writeFile(path, csvOf(sheet, pages), { signal });
      sheets.push({ name: sheet.file, size: (await stat(path)).size });
    }
    const writeTable = <T extends Table>(table: T): Promise<void> =>
      write<Row<T>>(tableSheets[table], pagesOf(snapshot, table));

    await write(tableSheets.bonsai, pagesOfTrees(snapshot, [...names.trees.keys()]));
    await write(tableSheets.records, pagesOfRecords(snapshot));
    for (const table of TABLES)
      if (table !== 'bonsai' && table !== 'records') await writeTable(table);
    await write(SETTINGS_SHEET, [[settings]]);
    return [...sheets, ...photos.values()];
  });
}
