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

/** A sheet whose rows are read as its text is asked for. */
export interface SheetText {
  name: string;
  text: AsyncIterable<string>;
}

// Every cell is quoted, since a program that also splits at ";" or a tab could find a formula after one.
const CSV = { quoted: true, record_delimiter: 'windows' } as const;

function textOf<Item>(
  { file, columns }: Sheet<Item>,
  pages: AsyncIterable<Item[]> | Item[][],
): SheetText {
  async function* lines(): AsyncGenerator<string> {
    // Without the byte-order mark, Excel does not take the text for UTF-8.
    yield stringify([headerCells(columns)], { ...CSV, bom: true });
    for await (const page of pages) {
      yield stringify(
        page.map((item) => rowCells(columns, item)),
        CSV,
      );
    }
  }
  return { name: file, text: lines() };
}

/**
 * Gives `use` an account's sheets from one snapshot, which is held until it returns. The photos need
 * none: a file never changes, and outlives its last row by days.
 */
export function readAccount(
  { database, files }: Services,
  uid: string,
  signal: AbortSignal,
  use: (sheets: SheetText[], photos: PhotoFile[]) => Promise<void>,
): Promise<void> {
  return database.readLong(async (queries) => {
    const scope = { queries, dialect: database.dialect };
    const account = await accountState(scope, uid, 'read');
    const everyRow = { account: account.id, after: 0, upTo: account.cursor * STAMPS_PER_MS };
    const snapshot = { ...scope, everyRow };
    const settings = settingsWithDefaults(JSON.parse(account.settings) as Partial<Settings>);
    const names = await readNames(snapshot, settings);
    const photos = await listPhotoFiles(snapshot, files, names.trees, signal);
    const sheets = sheetsOf({ ...names, photoPath: (id) => photos.get(id)?.name });
    const asSaved = <T extends Table>(table: T): SheetText =>
      textOf<Row<T>>(sheets[table], pagesOf(snapshot, table));
    await use(
      [
        textOf(sheets.bonsai, pagesOfTrees(snapshot, [...names.trees.keys()])),
        textOf(sheets.records, pagesOfRecords(snapshot)),
        ...TABLES.filter((table) => table !== 'bonsai' && table !== 'records').map(asSaved),
        textOf(SETTINGS_SHEET, [[settings]]),
      ],
      [...photos.values()],
    );
  });
}
