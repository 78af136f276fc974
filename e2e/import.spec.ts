import { setTimeout } from 'node:timers/promises';
import { addDays, changeTrees } from '@bonsai/domain';
import { writeXlsx } from 'hucre/xlsx';
import { expect, test } from './support/fixtures';

const times = <Item>(count: number, make: (n: number) => Item) =>
  Array.from({ length: count }, (_, n) => make(n + 1));

const TREES = [
  'My bonsai;;;;;',
  'Nr;Name;Standort;Gekauft;Höhe (cm);Preis',
  ...times(80, (n) => `${n};Juniper ${n};${n % 2 ? 'Bench' : 'GREENHOUSE'};03.04.2019;32,5;${n}`),
  '81;Odd one;Bench;;tall;',
  ';;Bench;;;',
].join('\r\n');

const LOG = [
  ['Date', 'Tree', 'Job', 'Height', 'Weather'],
  ...times(800, (n) => {
    const day = new Date(`${addDays('2020-03-01', Math.ceil(n / 80))}T00:00Z`);
    return [day, (n % 80) + 1, 'Watered', null, null];
  }),
  [new Date('2021-05-06T00:00Z'), 1, 'Moss removed', 21.5, 'Rain'],
];

test('80 trees and their log come in with few taps, only once, and can be undone', async ({
  phone,
  account,
  stored,
}) => {
  const log = await writeXlsx({ sheets: [{ name: 'Log', rows: LOG }] });
  const scripts: string[] = [];
  phone.page.on('request', (request) => scripts.push(request.url()));
  await phone.signIn(account);
  expect(scripts.join()).not.toContain('ImportScreen');

  await phone.tap('Import a spreadsheet');
  await phone.chooseSheet('trees.csv', TREES);
  expect(scripts.join()).toContain('ImportScreen');
  await phone.see('Which day is “03.04.2019”?');
  await phone.pick(/The day comes first/);
  await phone.see('2 new gardens', 'Row 83', 'the cell says “tall”');
  await phone.see('Kept as text in the story: 1 cell', 'Row 84', 'It names no tree');
  await phone.open('Preis');
  await phone.choose('Leave out');
  await phone.see('1 new own property');
  await phone.tap('Import 81 trees');
  await phone.see('Your trees are in');
  await phone.chooseSheet('log.xlsx', log);
  await phone.see('1 new own kind of work');
  await phone.tap('Import 802 records');
  await phone.see('Imported 802 records', 'Your log is in');
  expect(phone.taps).toBe(8);

  await stored(({ records }) => records.length).toBe(802);
  const { bonsai, gardens, records } = await account.stored();
  expect(gardens.map(({ name }) => name).sort()).toEqual(['Bench', 'GREENHOUSE']);
  const first = bonsai.find(({ name }) => name === 'Juniper 1')!;
  expect(first).toMatchObject({ acquiredOn: '2019-04-03', heightCm: 32.5 });
  expect(records.filter(({ date }) => date === '2021-05-06')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ bonsaiId: first.id, notes: 'Weather: Rain' }),
      expect.objectContaining({ change: expect.objectContaining({ to: '21.5' }) }),
    ]),
  );

  await phone.page.reload();
  await phone.chooseSheet('log.xlsx', log);
  await phone.see('Nothing to add', '802 are here already');
  await phone.tap('Cancel');
  await phone.chooseSheet('old.csv', Buffer.from('Name\nÉrable', 'latin1'));
  await phone.see('save it as .xlsx or as CSV UTF-8');
  for (const [file, what] of [
    ['log.xlsx', '802 records'],
    ['trees.csv', '81 trees'],
  ]) {
    await phone.tap(`Undo the import of ${file}`);
    await phone.see(`This deletes ${what}.`);
    await phone.tap('Undo the import');
    await phone.miss(file!);
  }
  await stored((page) => [page.bonsai, page.gardens, page.kinds, page.records].flat()).toEqual([]);
});

test('an import screen that could not be fetched opens at the next try', async ({
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.page.route(/ImportScreen/, (route) => route.abort(), { times: 1 });
  await phone.tap('Import a spreadsheet');
  await phone.see('Importing could not be loaded');
  await phone.tap('Try again');
  await phone.chooseSheet('trees.csv', TREES);
  await phone.see('Which day is “03.04.2019”?');
});

test('a file that another device has imported meanwhile is not imported again', async ({
  phone,
  account,
  secondPhone,
  stored,
}) => {
  await phone.signIn(account);
  const tablet = await secondPhone();
  for (const device of [phone, tablet]) {
    await device.tap('Import a spreadsheet');
    await device.chooseSheet('trees.csv', 'Name,Garden\nAsh,Bench\nElm,Bench');
    await device.see('Import 2 trees');
  }
  await phone.tap('Import 2 trees');
  await stored(({ bonsai }) => bonsai.length).toBe(2);
  // A slow server is still asked first.
  await tablet.page.route('**/sync?*', (route) => setTimeout(6000).then(() => route.continue()), {
    times: 1,
  });
  await tablet.tap('Import 2 trees');
  await tablet.see('Your collection has changed meanwhile', '2 are here already');
  await tablet.allSent();
  expect(await account.stored()).toMatchObject({ bonsai: { length: 2 }, gardens: { length: 1 } });
});

test('a row that a rename elsewhere leaves out is shown before anything is saved', async ({
  phone,
  account,
  stored,
}) => {
  await account.plant({ Bench: ['Ash', 'Elm'] });
  await phone.signIn(account);
  await phone.page.goto('/import');
  await phone.chooseSheet('log.csv', 'Date,Tree,Work\n22/03/14,Ash,Pruned\n22/03/15,Elm,Pruned');
  await phone.pick(/The year comes first/);
  await phone.see('Import 2 records');
  const edit = { treeId: account.idOf('Ash'), values: { name: 'Old ash' } };
  await account.act((view, moment) => changeTrees([edit], view, moment));
  await phone.tap('Import 2 records');
  await phone.see('Your collection has changed meanwhile', 'No tree is called “Ash”');
  await phone.tap('Import 1 record');
  await stored(({ records }) => records.filter(({ type }) => type === 'prune')).toMatchObject([
    { date: '2022-03-15', bonsaiId: account.idOf('Elm') },
  ]);
});

test('a workbook that was cut off opens again at its sheet, with the choices that were made', async ({
  phone,
  account,
  stored,
}) => {
  const waterings = times(21_000, (n) => [
    addDays('1990-01-01', n >> 1),
    n % 2 ? 'Ash' : 'Elm',
    'Watered',
    'Sun',
  ]);
  const sheets = [
    {
      name: 'Trees',
      rows: [
        ['Name', 'Garden'],
        ['Ash', 'Bench'],
        ['Elm', 'Bench'],
      ],
    },
    { name: 'Log', rows: [['Date', 'Tree', 'Work', 'Weather'], ...waterings] },
  ];
  const book = await writeXlsx({ sheets });
  await phone.signIn(account);
  await phone.tap('Import a spreadsheet');
  await phone.chooseSheet('book.xlsx', book);
  await phone.tap('Import 2 trees');
  await phone.see('Import 21,000 records', 'Weather: Sun');
  await phone.open('Weather');
  await phone.choose('Leave out');
  await phone.setOffline(true);
  await phone.tap('Import 21,000 records');
  await phone.see('A part is imported');
  await phone.tap('Cancel');
  await phone.see('Cut off');

  await phone.setOffline(false);
  await phone.chooseSheet('book.xlsx', book);
  await expect(phone.row('Weather')).toContainText('Leave out');
  await phone.miss('Weather: Sun');
  await phone.tap('Import 1,000 records');
  await phone.see('Your log is in');
  await phone.miss('Cut off');
  // The records, the two trees and their garden.
  await stored(({ total }) => total).toBe(21_003);
});

test('an import goes on behind other screens while the server is silent', async ({
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.tap('Import a spreadsheet');
  await phone.page.route('**/sync?*', () => undefined);
  await phone.chooseSheet('trees.csv', 'Name,Garden\nAsh,Bench\nElm,Bench');
  await phone.tap('Import 2 trees');
  await phone.tap('Back');
  // A request is given up after 15 seconds of silence.
  await expect(phone.text('Imported 2 trees')).toBeVisible({ timeout: 40_000 });
  await phone.see('Bench');
});
