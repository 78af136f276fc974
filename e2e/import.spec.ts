import { addDays } from '@bonsai/domain';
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
