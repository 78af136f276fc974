import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  fromCentimetres,
  mixPercentages,
  mixSchema,
  newTodoTexts,
  RANGES,
  readLength,
  serverAddressField,
  todoSchema,
  treeNameSchema,
} from '../src';

const height = (typed: string, units: 'cm' | 'in' = 'cm') =>
  readLength(typed, 'Height', RANGES.size, units);

describe('a typed length', () => {
  test.each([['32,5'], [' 32.5 '], ['３２．５'], ['٣٢٫٥'], ['३२.५'], ['32,5 CM'], ['032.50']])(
    '%s is 32.5',
    (typed) => {
      expect(height(typed)).toEqual({ value: 32.5 });
    },
  );

  test.each([
    ['1,2,3'],
    ['12abc'],
    ['1e2'],
    ['0x10'],
    ['Infinity'],
    ['1 2'],
    ['12 kg'],
    ['12²'],
    ['121/2'],
    ['12/20'],
    ['1/0'],
    ['30cm 40cm'],
    ['.'],
  ])('%s is refused', (typed) => {
    expect(height(typed)).toEqual({ problem: 'Height must be a number, such as 12 or 12.5' });
  });

  test('a separator that could mean thousands is called ambiguous', () => {
    expect(height('1,000')).toEqual({ problem: expect.stringContaining('could be 1 or 1000') });
  });

  test('the range is named in the units typed, and each end that it names is allowed', () => {
    const pot = (typed: string) => readLength(typed, 'Pot length', RANGES.pot, 'in');
    expect(pot('0.19')).toEqual({ problem: 'Pot length must be between 0.2 and 118.11 in' });
    expect([pot('0.2'), pot('118.11')]).toEqual([{ value: 0.508 }, { value: 299.9994 }]);
    expect(height('0')).toEqual({ problem: 'Height must be above 0 and at most 1000 cm' });
  });

  test('what is typed in inches comes back as typed', () => {
    const inches = fc.integer({ min: 1, max: 3_937_000 }).map((count) => count / 10_000);
    fc.assert(
      fc.property(inches, (typed) => {
        const { value } = height(String(typed), 'in') as { value: number };
        expect(fromCentimetres(value, 'in')).toBe(typed);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test('a name is trimmed, and its length counts code points', () => {
  expect(v.parse(treeNameSchema, { name: ` ${'🌳'.repeat(80)} ` }).name).toHaveLength(160);
  expect(() => v.parse(treeNameSchema, { name: '🌳'.repeat(81) })).toThrow('at most 80 characters');
  expect(() => v.parse(treeNameSchema, { name: '   ' })).toThrow('Name is required');
});

test('a mix takes 1 to 12 components, with parts above 0 and at most 100', () => {
  const mix = (...parts: string[]) =>
    v.parse(mixSchema, {
      name: 'Mix',
      components: parts.map((each) => ({ type: 'lava', parts: each })),
    });
  expect(mix('1,5', '0.5', '100').components.map(({ parts }) => parts)).toEqual([1.5, 0.5, 100]);
  expect(() => mix('0')).toThrow('above 0');
  expect(() => mix()).toThrow('1 to 12');
  expect(() => mix(...Array(13).fill('1'))).toThrow('1 to 12');
});

test('percentages have one decimal, and skip rows that are not filled in', () => {
  expect(mixPercentages(['1', '1', '', '1'])).toEqual([33.3, 33.3, null, 33.3]);
  expect(mixPercentages(['1', '15'])).toEqual([6.3, 93.8]);
});

test('a to-do’s title defaults to its type', () => {
  const schema = todoSchema('2027-01-06');
  const texts = { ...newTodoTexts('2028-02-29'), type: 'wire', title: ' ' };
  expect(v.parse(schema, texts)).toEqual({
    ...{ type: 'wire', kindId: null, title: 'Wire', dueOn: '2028-02-29' },
    ...{ repeatDays: null, repeatMonths: [], repeatYearlyOn: null },
  });
  expect(() => v.parse(schema, { ...texts, dueOn: '2027-02-29' })).toThrow('Due date');
});

test.each([
  [' Bonsai.Example.com/ ', 'https://bonsai.example.com'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['shed.local', 'http://shed.local'],
  ['10.example.com', 'https://10.example.com'],
  ['[2001:db8::1]:8080', 'https://[2001:db8::1]:8080'],
  ['HTTP://example.com/trees/', 'http://example.com/trees'],
])('the server address %s is %s', (typed, address) => {
  expect(v.parse(serverAddressField, typed)).toBe(address);
});
