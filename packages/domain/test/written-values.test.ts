import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  addDays,
  dayOrdersOf,
  daysBetween,
  decimalMarkOf,
  instantOf,
  isDay,
  lengthUnitIn,
  RANGES,
  readLength,
  readNumber,
  readSides,
  readWrittenDay,
  readYear,
  withoutDoubt,
  type DecimalMark,
} from '../src';

const TODAY = '2026-06-20';

describe('numbers', () => {
  const read = (typed: string, mark: DecimalMark) =>
    readNumber(typed, 'Price', { min: -10, max: 1e7 }, '', mark);

  test.each([
    ['1,200', '.', '1.2 or 1200'],
    ['1.200', ',', '1,2 or 1200'],
    ['1.000', '.', '1 or 1000'],
  ] as const)('%s is ambiguous where decimals follow "%s"', (typed, mark, both) => {
    expect(read(typed, mark)).toEqual({ problem: `Price could be ${both}. Type the one you mean` });
  });

  test.each([
    ['1.125', '.', 1.125],
    ['1,125', ',', 1.125],
    ['0,125', '.', 0.125],
    ['١٫١٢٥', '.', 1.125],
    ['۱/۵', '.', 1.5],
    ['١٬٢٠٠', '.', 1200],
    ['1,200.5', ',', 1200.5],
    ['1.200,5', '.', 1200.5],
    ['1\u202f200', ',', 1200],
    ['1’200', '.', 1200],
    ['1,20,000', '.', 120_000],
    ['\u200e−2', '.', -2],
  ] as const)('%s, where decimals follow "%s", is %d', (typed, mark, value) => {
    expect(read(typed, mark)).toEqual({ value });
  });

  test('a column shows its decimal mark, or none', () => {
    expect(decimalMarkOf(['1,125', '32,5 cm', ''])).toBe(',');
    expect(decimalMarkOf(['1,200', '1,200.50'])).toBe('.');
    expect([decimalMarkOf(['0.875', '1.125']), decimalMarkOf(['1250,125'])]).toEqual(['.', ',']);
    expect(decimalMarkOf(['10.875', '1,000,000'])).toBeNull();
    expect([decimalMarkOf(['1,200', '45']), decimalMarkOf(['1,5', '1.5'])]).toEqual([null, null]);
  });

  test('doubt is taken off a cell', () => {
    const cells = ['?', ' – ', 'N/A', '45?', '~12½', 'ca. 2015', '2015 (?)'];
    expect(cells.map(withoutDoubt)).toEqual(['', '', '', '45', '12 1⁄2', '2015', '2015']);
  });
});

describe('lengths', () => {
  const height = (typed: string, unit: 'cm' | 'in') =>
    readLength(typed, 'Height', RANGES.size, unit, '.');

  test.each(['12 1/2', '12½', '12 ½', '12-1/2', '12¹⁄₂'])('%s takes the given unit', (typed) => {
    expect([height(typed, 'cm'), height(typed, 'in')]).toEqual([{ value: 12.5 }, { value: 31.75 }]);
  });

  test.each([
    ['12"', 30.48],
    ['12”', 30.48],
    ['12″', 30.48],
    ["12''", 30.48],
    ['12 in.', 30.48],
    ['12½ Inches', 31.75],
    ['¾"', 1.905],
    ['30cm', 30],
    ['３０㎝', 30],
    ['30 см', 30],
    ['30センチ', 30],
    ['30 centímetros', 30],
    ['٣٠ سم', 30],
    ['120 mm', 12],
    ['33 millimetres', 3.3],
    ['1,1 m', 110],
    ['1m20', 120],
    ['2’6”', 76.2],
    ['2 ft 6 in', 76.2],
  ])('%s is %d cm in either setting', (typed, value) => {
    expect([height(typed, 'cm'), height(typed, 'in')]).toEqual([{ value }, { value }]);
  });

  test.each(['1m5', '30-40', '30cm-40', '2 ft 6 cm', 'cm', '1,200', '-5'])(
    '%s is refused',
    (typed) => {
      expect(height(typed, 'cm')).toHaveProperty('problem');
    },
  );

  test('a heading or the last side gives the unit', () => {
    const headings = ['Height (mm)', 'Höhe in cm', 'Height, in', 'Height in 2020', '樹高（㎝）'];
    expect(headings.map(lengthUnitIn)).toEqual(['mm', 'cm', 'in', undefined, 'cm']);
    expect(['Height (Jan ’24)', "Height in '24"].filter(lengthUnitIn)).toEqual([]);
    const pot = (typed: string) => readSides(typed, 'Pot', RANGES.pot, 'mm');
    expect(pot('8x6 × 2"')).toEqual({ value: [20.32, 15.24, 5.08] });
    expect(pot('200 x 150')).toEqual({ value: [20, 15] });
  });
});

describe('days', () => {
  const read = (typed: string) => readWrittenDay(typed, 'Date', TODAY);
  afterEach(() => vi.restoreAllMocks());

  test.each([
    '2020-03-14',
    '2020/3/14 23:30',
    '2020-03-14T23:30:00.000-08:00',
    '14.03.2020',
    '3/14/20 9:05 PM',
    '14-Mar-20',
    'Saturday, March 14th, 2020 at 9:05 a.m.',
    '14. März 2020',
    'sam. 14 mars 2020',
    '14 de marzo de 2020',
    '14 марта 2020 г.',
    '2020. március 14.',
    '14 มี.ค. 2020',
    '2020年3月14日(土)',
    '2020년 3월 14일',
    '١٤\u200f/٣\u200f/٢٠٢٠',
    '20200314',
    '43904',
  ])('%s is 14 March 2020', (typed) => {
    expect(read(typed)).toEqual({ value: { day: '2020-03-14', precision: 'day' } });
  });

  test.each(['en-GB', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'pl', 'cs', 'fi', 'tr', 'el', 'ru'])(
    'every month is read as %s writes it',
    (locale) => {
      for (let day = '2020-01-15'; day < '2021'; day = addDays(day, 30)) {
        const written = new Date(day).toLocaleDateString(locale, {
          dateStyle: 'long',
          timeZone: 'UTC',
        });
        expect(read(written), written).toEqual({ value: { day, precision: 'day' } });
      }
    },
  );

  test.each([
    ['2015', '2015-01-01', 'year'],
    ['Sept 2015', '2015-09-01', 'month'],
    ['09/2015', '2015-09-01', 'month'],
    ['2015-09', '2015-09-01', 'month'],
    ['25/12/98', '1998-12-25', 'day'],
  ])('%s is %s to the %s', (typed, day, precision) => {
    expect(read(typed)).toEqual({ value: { day, precision } });
  });

  test.each([
    '',
    '30/02/2020',
    '2020-13-01',
    '2020-00-10',
    'March 14',
    '3/14',
    '45',
    'before 2015',
    '2015-2016',
    '3-4 March 2020',
  ])('"%s" is refused', (typed) => {
    expect(read(typed)).toEqual({ problem: expect.stringContaining('must be a calendar day') });
  });

  test('the whole column settles day and month', () => {
    const orders = (...cells: string[]) => dayOrdersOf(cells, TODAY);
    const all = ['day-first', 'month-first', 'year-first'];
    expect(orders('3/4/2020', '?', '25/4/2020')).toEqual(['day-first']);
    expect(orders('3/4/2020', '4/25/2020')).toEqual(['month-first']);
    expect(orders('3/4/2020', '5/6/2020')).toEqual(['day-first', 'month-first']);
    expect(orders('3/4/2020', '25/4/2020', '4/25/2020')).toEqual(all);
    expect(orders('24/03/15', '24/04/20', '4/25/2024')).toEqual(all);
    expect(orders('24.03.15.', '24.03.32. 10:00')).toEqual(['day-first', 'year-first']);
    expect(orders('24/03/15', '24/04/31')).toEqual(['day-first', 'year-first']);
    expect(readWrittenDay('24/04/31', 'Date', TODAY, ['year-first'])).toHaveProperty('problem');
    expect(orders('2020-03-04', '2015')).toEqual(all);
    expect(orders('22/03/14', '21/04/20')).toEqual(['day-first', 'year-first']);
    expect(orders('22/03/14', '30/04/20')).toEqual(['day-first']);
    expect(orders('22/03/14', '32/05/21')).toEqual(['day-first', 'year-first']);
    expect(orders('30/03/14', '32/05/21')).toEqual(['day-first']);
    expect(read('3/4/2020')).toEqual({ problem: 'Date could be 2020-04-03 or 2020-03-04' });
    expect(readWrittenDay('3/4/2020', 'Date', TODAY, ['month-first'])).toMatchObject({
      value: { day: '2020-03-04' },
    });
  });

  test('a year of the Thai calendar is told its Western year', () => {
    const problem = 'Date must be in the Western calendar, where 2560 is 2017';
    expect([readYear('๒๕๖๐', 'Date', TODAY), read('14/3/2560')]).toEqual([
      { problem },
      { problem },
    ]);
    expect(readYear('２０１７年', 'Year', TODAY)).toEqual({ value: 2017 });
  });

  test('a Persian or Hijri year is refused in a date, and as a year on a device that has them', () => {
    const problem = 'Date must be in the Western calendar, not the Persian or Hijri one';
    expect(['۱۳۹۹/۰۱/۱۵', '15/3/1442'].map(read)).toEqual([{ problem }, { problem }]);
    const yearIn = (locale: string) => {
      const options = { locale } as Intl.ResolvedDateTimeFormatOptions;
      const spy = vi.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
      spy.mockReturnValueOnce(options);
      return readYear('1399', 'Date', TODAY);
    };
    expect(['fa-IR', 'ar-SA', 'ja-JP'].map(yearIn)).toEqual([
      { problem },
      { problem },
      { value: 1399 },
    ]);
  });

  test('a year that is no number, or lacks a digit, is told so', () => {
    expect(['old', '201', '1998 г.'].map((typed) => readYear(typed, 'Year', TODAY))).toEqual([
      { problem: expect.stringMatching(/^Year must be a number/) },
      { problem: 'Year is in the year 201. Is a digit wrong or missing?' },
      { value: 1998 },
    ]);
  });

  test('days do not depend on what the engine parses', () => {
    // Hermes gives a time for the months 00 and 13.
    vi.spyOn(Date, 'parse').mockReturnValue(Date.UTC(2018, 11, 7));
    const days = [
      '2019-00-07',
      '2019-13-07',
      '2019-02-29',
      '2019-01-00',
      '2020-02-29',
      '0001-01-01',
    ];
    expect(days.filter(isDay)).toEqual(['2020-02-29', '0001-01-01']);
    expect(daysBetween('0099-12-31', '0100-01-01')).toBe(1);
    expect(instantOf('2019-13-07T00:00:00Z')).toBeNaN();
    expect(instantOf('1970-01-01T09:30:01.5+09:30')).toBe(1500);
  });

  test('an instant is read back from its ISO text', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 5e12 }), (ms) => {
        expect(instantOf(new Date(ms).toISOString())).toBe(ms);
      }),
      { seed: 1 },
    );
  });
});
