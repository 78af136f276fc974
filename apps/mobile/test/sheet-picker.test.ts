import { expect, test } from '@jest/globals';
import { writeXlsx } from 'hucre/xlsx';
import { pickFile } from '@/services/sheets/pick-file';
import { readSheets } from '@/services/sheets/read-sheets';
import { phone } from './support/phone';

// Hermes has none, so the reader of workbooks has to unpack them by itself.
Reflect.deleteProperty(globalThis, 'DecompressionStream');

const ROWS = [
  ['Name', 'Height'],
  ['もみじ', '30'],
];

const FILES = {
  'trees.csv': async () => Buffer.from('\ufeffName;Height\r\nもみじ;30\r\n'),
  'trees.xlsx': () => writeXlsx({ sheets: [{ name: 'Trees', rows: ROWS }] }),
};

test.each(Object.entries(FILES))(
  '%s is read, and no copy stays on the phone',
  async (name, make) => {
    const bytes = await make();
    phone.document = { name, bytes };
    const file = (await pickFile())!;
    expect(file).toMatchObject({ name, size: bytes.length });
    const [sheet] = await readSheets(file);
    expect(sheet!.rows.map(({ cells }) => cells)).toEqual(ROWS);
    file.discard();
    expect(phone.files.size).toBe(0);
  },
);

test('a picker that is closed gives no file', async () => {
  expect(await pickFile()).toBeUndefined();
});
