import { expect, test } from 'vitest';
import {
  changedParts,
  EDITED_FIELDS,
  inPieces,
  jsonBytes,
  latestTimes,
  mergeSentBack,
  withEdit,
  type EditedTable,
  type TimedRow,
} from '../src';

const edited = (table: EditedTable, from: TimedRow, set: object, time: number, run = 'a') => {
  const row = { ...from.row, ...set };
  return { row, times: withEdit(from.times, changedParts(table, from.row, row, run), time) };
};

const join = (table: EditedTable, stored: TimedRow, sent: TimedRow): TimedRow => ({
  row: mergeSentBack(table, stored, sent),
  times: latestTimes(stored.times, sent.times),
});

const VALUES = {
  value: (at: number) => at,
  lines: (at: number) => `Version ${at}`,
  list: (at: number) => [`member ${at}`],
  map: (at: number) => ({ [`key ${at}`]: at, both: at }),
};

test.each(Object.keys(EDITED_FIELDS) as EditedTable[])(
  'of three versions of every field of %s, the last stands in any order',
  (table) => {
    const rowAt = (at: number) =>
      Object.fromEntries(EDITED_FIELDS[table].map(({ name, shape }) => [name, VALUES[shape](at)]));
    const first = { row: rowAt(1), times: {} };
    const second = edited(table, first, rowAt(2), 2000);
    const third = edited(table, second, rowAt(3), 3000, 'b');
    const versions = [first, second, third];
    for (const order of ['012', '021', '102', '120', '201', '210']) {
      const joined = [...order]
        .map((at) => versions[Number(at)]!)
        .reduce((a, b) => join(table, a, b));
      expect(joined, order).toEqual(third);
    }
  },
);

test('what was changed on the two sides of a restore all stands', () => {
  const backup = { row: { story: '', tagIds: [], ownValues: { bark: 'smooth' } }, times: {} };
  const lost = { story: 'Before.', tagIds: ['a'], ownValues: { bark: 'rough' } };
  const since = { story: 'After.', tagIds: ['b'], ownValues: { bark: 'smooth', nebari: 4 } };
  const { row } = join(
    'bonsai',
    edited('bonsai', backup, since, 3000, 'b'),
    edited('bonsai', backup, lost, 2000),
  );
  expect(row).toMatchObject({
    story: 'After.\nBefore.',
    tagIds: ['b', 'a'],
    ownValues: { bark: 'rough', nebari: 4 },
  });
});

test('an edit is later than what it replaces, even when the clock has gone back', () => {
  const june = edited('gardens', { row: { name: 'Bench' }, times: {} }, { name: 'June' }, 9000);
  const july = edited('gardens', june, { name: 'July' }, 1000);
  expect(join('gardens', july, june).row).toMatchObject({ name: 'July' });
});

test('pieces are measured in bytes, keep their order, and never cut an item', () => {
  const items = ['盆'.repeat(10), '盆'.repeat(10), 'a', 'b'.repeat(100), 'c'];
  const pieces = inPieces(items, 50);
  expect(pieces).toEqual([[items[0]], [items[1], 'a'], [items[3]], ['c']]);
  expect(jsonBytes(pieces[1])).toBeLessThanOrEqual(50);
});
