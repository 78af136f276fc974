import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  changeTrees,
  excerptOf,
  historyRows,
  lastDayOf,
  matchingTrees,
  searchableTrees,
  recordMatches,
  recordWork,
  textSearch,
  weeksOf,
  withMonthHeadings,
  type HistoryRow,
  type RunRow,
  type Work,
} from '../src';
import { entriesOf, World } from './world';

function withTrees(count: number) {
  const world = new World();
  const ids = Array.from({ length: count }, (_, at) => world.addTree(`Tree ${at}`));
  const record = (work: Partial<Work>) =>
    world.act((all, moment) =>
      recordWork(ids, { type: 'water', date: world.today, ...work }, all, moment),
    );
  const water = (...days: number[]) =>
    days.forEach((day) => record({ date: addDays('2026-06-01', day) }));
  return { world, ids, record, water };
}

function describeRow(row: HistoryRow): string {
  if (row.kind === 'month') return row.month;
  if (row.kind === 'run') return `run ${row.count}`;
  return row.kind === 'work' ? `${row.records[0].type} on ${row.treeIds.length}` : row.kind;
}

test.each([1, 3])('runs fold on %i trees, while notes, photos and changes stay in view', (n) => {
  const { world, ids, record, water } = withTrees(n);
  water(0, 1, 2, 4, 5, 7, 8, 9);
  record({ date: '2026-06-04', notes: 'Very dry' });
  record({ date: '2026-06-07', pictures: [world.picture()] });
  world.act((all, moment) =>
    changeTrees([{ treeId: ids[0]!, values: { heightCm: 3, name: 'Ash' } }], all, moment),
  );
  const entries = entriesOf(world.history());
  const rows = historyRows({ entries }, { unfolded: [] });
  const single = Array(4).fill(`water on ${n}`);
  expect(rows.map(describeRow)).toEqual(['propertyChange on 1', 'run 3', ...single, 'run 3']);
  expect(rows[0]).toMatchObject({ records: [{ change: { field: 'name' } }, {}] });
  const opened = historyRows({ entries }, { unfolded: [rows[1] as RunRow] });
  expect(opened.filter((row) => row.kind === 'work' && row.inRun)).toHaveLength(3);
});

test('a run takes in counted months, spares the newest day, and waits until its end is read', () => {
  const { world, water } = withTrees(1);
  water(0, 1, 2, 2);
  const counted = [{ count: 31, first: '2026-05-01', last: '2026-05-31' }];
  const parts = { entries: entriesOf(world.history()), counted };
  const shown = (readFrom?: string) =>
    withMonthHeadings(historyRows({ ...parts, readFrom }, { unfolded: [] })).map(describeRow);
  expect(shown()).toEqual(['2026-06', 'water on 1', 'water on 1', 'run 33']);
  expect(shown('2026-05-01')).toEqual(['2026-06', 'water on 1', 'water on 1']);
});

test('a month begins on the locale’s weekday, and a short month takes its last day', () => {
  expect(weeksOf('2026-03', 0).map(([first]) => first?.slice(5))).toEqual([
    '03-01',
    '03-08',
    '03-15',
    '03-22',
    '03-29',
  ]);
  const fromMonday = weeksOf('2026-03', 1);
  expect([fromMonday.length, fromMonday[0]?.[6]]).toEqual([6, '2026-03-01']);
  expect([
    addMonths('2028-02-29', -12),
    addMonths('2026-01-31', 1),
    addMonths('2026-01-15', -1),
  ]).toEqual(['2027-02-28', '2026-02-28', '2025-12-15']);
  expect(['2028-02', '2026-11', '9999-12'].map(lastDayOf)).toEqual([
    '2028-02-29',
    '2026-11-30',
    '9999-12-31',
  ]);
});

test('a search looks in notes, details, change entries and properties', () => {
  const { world, ids, record } = withTrees(1);
  record({ type: 'fertilise', details: { product: 'Biogold' } });
  record({ type: 'note', notes: 'L’érable a soif' });
  world.act((all, moment) =>
    changeTrees([{ treeId: ids[0]!, values: { source: 'Kyoto market' } }], all, moment),
  );
  const { collection } = world;
  const types = (query: string) =>
    world
      .history()
      .filter((each) => recordMatches(each, textSearch(query), collection.properties))
      .map(({ type }) => type);
  expect(['GOLD', "soif l'erab", 'source kyoto', 'oak'].map(types)).toEqual([
    ['fertilise'],
    ['note'],
    ['propertyChange'],
    [],
  ]);
  expect(
    matchingTrees(searchableTrees([world.tree(ids[0]!)], collection), textSearch('tree kyo')),
  ).toMatchObject([{ values: [{ label: 'Source', text: 'Kyoto market' }] }]);
});

test('a long text is cut to the words around its match', () => {
  const story = `${'Bought young. '.repeat(50)}\nThen root rot. ${'It lived. '.repeat(50)}`;
  const { text, ranges } = excerptOf(story, textSearch('root rot'));
  expect(text).toMatch(/^…(Bought|young).{10,40}root rot.{100,160}…$/);
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(['root', 'rot']);
});
