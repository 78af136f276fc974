import { jsonBytes } from '@bonsai/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { expect, test, vi } from 'vitest';
import { Unreachable } from '@/services/api/api';
import { readSheets } from '@/services/sheets/read-sheets';
import { makeSample } from '../../scripts/demo/collection';
import { openExport } from '../support/exports';
import { importerOf, importInto, logOf, planOf, read, ticking } from './importing';
import { syncAll, withServer } from './keeper';
import type { Snapshot } from './snapshot';

// The server that runs in this process has shut off the SVG reader that paints the sample's photos.
vi.mock('../../scripts/demo/portrait', () => ({
  PORTRAIT: { width: 4, height: 3 },
  paintTree: async () => Buffer.alloc(0),
}));

const newKeeper = withServer();

const cellsIn = async (content: string | Uint8Array) =>
  (await read(content))[0]!.rows.map(({ number, cells }) => [number, ...cells]);

test.for([
  '\ufeffa;b\r\n\r\n"x\r\ny";1,5',
  'sep=;\r\na;b\n\n"x\r\ny";1,5',
  'a\tb\r\r"x\r\ny"\t1,5\r',
  'a, "b"\n,\n"x\r\ny", "1,5"\n',
])('the cells of %j keep the numbers of their rows', async (text) => {
  expect(await cellsIn(text)).toEqual([
    [1, 'a', 'b'],
    [3, 'x\r\ny', '1,5'],
  ]);
});

test('a workbook gives its days, numbers and truth values as it shows them', async () => {
  const rows = [
    [],
    [new Date('2020-03-14T23:30Z'), 0.1 + 0.2, '007', new Date('1899-12-31T09:15Z'), true, false],
  ];
  expect(await cellsIn(await writeXlsx({ sheets: [{ name: 'Log', rows }] }))).toEqual([
    [2, '2020-03-14', 0.3, '007', '09:15', 'TRUE', 'FALSE'],
  ]);
});

test('a number keeps the unit, per cent sign or zeros that its format shows', async () => {
  const formats = [
    '0" mm"_);(0)',
    '0.0\\ "cm"',
    '0\\"',
    '0%_)',
    '000',
    '#,##0.00\\ "€"',
    "#\\'##0",
    '0\\"',
    '0%',
  ];
  const cells = new Map(formats.map((numFmt, at) => [`0,${at}`, { style: { numFmt } }]));
  const rows = [[25, 32.125, 0.125, 0.07, 7, 1250.5, 1200, 12, 0.07]];
  expect(await cellsIn(await writeXlsx({ sheets: [{ name: 'Trees', rows, cells }] }))).toEqual([
    [1, '25 mm', '32.1250 cm', '0.125 "', '7%', '007', 1250.5, 1200, '12 "', '7%'],
  ]);
});

test('a merged cell holds for each of its rows, and comments and links go into the story', async () => {
  const { phone } = await newKeeper(0, ticking);
  const rows = [
    ['Garden', 'Name', 'Height', 'Notes', 'Style'],
    [null, null, 'mm', null],
    ['Bench', 'Elm', 300, 'Album'],
    [null, 'Pine', 450, 'https://example.org/pine'],
    [null, null, null, 'A second line'],
    [null, 'Yew', 200, null],
  ];
  const down = (column: number, startRow: number, endRow: number) => ({
    ...{ startRow, endRow },
    ...{ startCol: column, endCol: column },
  });
  const merges = [down(0, 0, 1), down(1, 0, 1), down(0, 2, 4), down(1, 3, 4)];
  const cells = new Map([
    ['5,4', { comment: { text: 'Not decided' } }],
    ['2,2', { comment: { text: 'From the rim' } }],
    ['2,3', { hyperlink: { target: 'https://example.org/elm' } }],
    ['3,3', { hyperlink: { target: 'https://example.org/pine' } }],
  ]);
  const { plan } = await planOf(
    phone,
    await writeXlsx({ sheets: [{ name: 'Trees', rows, cells, merges }] }),
  );
  const gardenId = plan.made.gardens[0]!.id;
  expect(plan.made.bonsai).toMatchObject([
    {
      gardenId,
      heightCm: 30,
      story: 'Height (mm): From the rim\n\nAlbum\n\nhttps://example.org/elm',
    },
    { gardenId, heightCm: 45, story: 'https://example.org/pine' },
    { gardenId: null, name: 'Yew', story: 'Not decided' },
  ]);
  expect(plan.problems).toEqual([{ row: 5, cause: expect.stringContaining('merged') }]);
});

test('the unit of a group ends with its merged cells', async () => {
  const { phone } = await newKeeper(0, ticking);
  const rows = [
    [null, 'Tree size (mm)'],
    ['Name', 'Height', 'Trunk', 'Pot length'],
    ['Elm', 300, 20, 25],
  ];
  const merges = [{ startRow: 0, endRow: 0, startCol: 1, endCol: 2 }];
  const { plan } = await planOf(phone, await writeXlsx({ sheets: [{ name: 'A', rows, merges }] }));
  expect(plan.made.bonsai).toMatchObject([{ heightCm: 30, trunkWidthCm: 2, potLengthCm: 25 }]);
});

test('a thread of comments is read once, without the notice for older programs', async () => {
  const cells = new Map([['0,0', { comment: { text: '[Threaded comment] Sold? Not yet' } }]]);
  const parts = unzipSync(await writeXlsx({ sheets: [{ name: 'Trees', rows: [['Elm']], cells }] }));
  const links = 'xl/worksheets/_rels/sheet1.xml.rels';
  const link = `<Relationship Id="thread" Target="../thread.xml"
    Type="http://schemas.microsoft.com/office/2017/10/relationships/threadedComment"/>`;
  const workbook = zipSync({
    ...parts,
    [links]: strToU8(strFromU8(parts[links]!).replace('</Relationships>', `${link}$&`)),
    'xl/thread.xml': strToU8(`<ThreadedComments>
      <threadedComment ref="A1" id="1" personId="1"><text>Sold?</text></threadedComment>
      <threadedComment id="2" parentId="1" personId="1"><text>Not yet</text></threadedComment>
    </ThreadedComments>`),
  });
  expect((await read(workbook))[0]!.rows[0]!.remarks).toEqual([
    { column: 0, text: 'Sold?' },
    { column: 0, text: 'Not yet' },
  ]);
});

test('a file that is too large, or cannot be read, is refused with the cause', async () => {
  const unread = () => Promise.reject(new Error('It was read'));
  await expect(readSheets({ name: '', size: 1e8 + 1, bytes: unread })).rejects.toThrow('100 MB');
  await expect(read('a\n'.repeat(500_100))).rejects.toThrow('500,000 rows');
  await expect(read(' \n,,\n')).rejects.toThrow('empty');
  await expect(read(Buffer.from('Érable', 'latin1'))).rejects.toThrow('CSV UTF-8');
  await expect(read('a,b\nPine,"Big\nElm,Small\n')).rejects.toThrow('Row 2 opens a quote');

  const parts = unzipSync(await writeXlsx({ sheets: [{ name: 'Log', rows: [['a']] }] }));
  const packed = zipSync({ ...parts, 'xl/worksheets/sheet1.xml': new Uint8Array(1e8).fill(32) });
  expect(packed.length).toBeLessThan(200_000);
  await expect(read(packed)).rejects.toThrow('100 MB');

  // With no other parts the reader would call it unreadable, so this refusal comes before the reader.
  const withRows = (row: string) =>
    zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from(row.repeat(500_100)) }, { level: 1 });
  await expect(read(withRows('<row><c><v>1</v></c></row> '))).rejects.toThrow('500,000 rows');
  await expect(read(withRows('<row><c s="1"/><c s="1"/></row>'))).rejects.toThrow('cannot be read');
});

test('the sample account comes back from the two sheets of its export', async () => {
  const [source, target] = [await newKeeper(0, ticking), await newKeeper(0, ticking)];
  await source.phone.save((await makeSample('2026-06-19')).keeper.writes);
  await source.phone.syncer.sync();
  const before = await source.onServer();
  const { accessToken } = (await source.tokens.read())!;
  const headers = { authorization: `Bearer ${accessToken}` };
  const reply = await fetch(`${source.stack.url()}/export`, { headers });
  const { files } = openExport(new Uint8Array(await reply.arrayBuffer()));
  for (const name of ['trees.csv', 'records.csv']) await importInto(target.phone, files[name]!);

  // An import keeps the end of each id. Photos and to-dos are in neither sheet.
  const comparable = ({ bonsai, records }: Snapshot) =>
    [
      ...bonsai.map((tree) => ({ ...tree, coverPhotoId: null })),
      ...records.map((each) => ({ ...each, photoIds: [], fromTodoId: null, completionId: null })),
    ]
      .map((row) => JSON.stringify(row).replace(/[\da-f]{8}-[\da-f]{4}-[\da-f]/g, ''))
      .map((text) => JSON.parse(text) as { id: string })
      .sort((a, b) => a.id.localeCompare(b.id));
  expect(before.records.length).toBeGreaterThan(100);
  expect(comparable(await target.agreed(target.phone))).toEqual(comparable(before));
});

test('a long import waits for the server, is finished later, and goes in pieces that pass a proxy', async () => {
  const { phone, onServer } = await newKeeper(0, ticking);
  const log = logOf(24_000);
  const sent = vi.spyOn(phone.api, 'sendBatch').mockRejectedValue(new Unreachable());
  expect(await importInto(phone, log)).toMatchObject({ state: 'cutOff' });
  expect(phone.view.unsent.flatMap(({ writes }) => writes).length).toBeLessThan(21_000);

  sent.mockReset();
  const restarted = await phone.restart();
  const past = await importInto(restarted, log);
  await syncAll(restarted);
  expect(await importerOf(restarted).past()).toEqual([past]);
  expect(past).toMatchObject({ state: 'done', importedAt: { length: 2 } });
  expect(await onServer()).toMatchObject({ bonsai: { length: 4 }, records: { length: 24_000 } });
  expect(Math.max(...sent.mock.calls.map(([batch]) => jsonBytes(batch)))).toBeLessThan(300_000);
});
