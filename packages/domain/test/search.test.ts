import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText, joinLeftToRight, nameKey, textSearch } from '../src';

test.each([
  ["dad's", 'Dad’s'],
  ['dads', 'Dad´s'],
  ['‘Deshojo’', "'Deshojo'"],
  ['„Kiyohime“', '«Kiyohime»'],
  ['goyomatsu', 'Goyo-matsu'],
  ['goyo matsu', 'Goyō–matsu'],
  ['Juniperus x media', 'Juniperus × media'],
  ['Juniperus x media', 'Juniperus ×media'],
  ['jbp', 'J.B.P.'],
  ['1,5', '1.5'],
  ['もみじ', 'モミジ'],
  ['もみじ', 'ﾓﾐｼﾞ'],
  ['ごようまつ', 'ゴヨウ・マツ'],
  ['ＰＩＮＥ １２', 'pine ١٢'],
  ['ارز', 'أَرْز'],
  ['شجره', 'شجـرة'],
  ['كاج', 'کاج'],
  ['ארז', 'אֶרֶז'],
  ['עצ', 'עץ'],
  ['ελια', 'ΕΛΙΆ'],
  ['елка', 'Ёлка'],
  ['igde', 'İĞDE'],
  ['tung', 'Tùng'],
  ['소나무', '소나무'.normalize('NFD')],
  ['rootrot', 'root\u00adrot'],
])('%s and %s find each other', (one, other) => {
  expect([textSearch(one).matches(other), textSearch(other).matches(one)]).toEqual([true, true]);
});

test.each([
  ['1.5', 'Pot 15'],
  ['elm', 'gravel mix'],
  ['がき', 'かき'],
  ['नीम', 'नाम'],
  ['?', 'Pine'],
])('%s does not find %s', (query, text) => {
  expect(textSearch(query).matches(text)).toBe(false);
  expect(textSearch(query).matchesFolded(foldText(text))).toBe(false);
});

const marked = (query: string, text: string) =>
  textSearch(query)
    .ranges(text)
    .map(({ start, end }) => text.slice(start, end));

test('a match is marked in the text as it was written', () => {
  expect(marked('rot root', '🌳 Weißdorn: Root-rot, no rot')).toEqual(['Root', 'rot', 'rot']);
  expect(marked('dads cafe', '“Dad’s” cafe\u0301')).toEqual(['Dad’s', 'cafe\u0301']);
  expect(marked('もみじ', 'İ ﾔﾏﾓﾐｼﾞ')).toEqual(['ﾓﾐｼﾞ']);
  expect(marked('', 'Pine')).toEqual([]);
});

test('a word is marked exactly, whatever stands around it', () => {
  const around = fc.string({ unit: 'binary' }).filter((text) => !foldText(text).includes('q'));
  fc.assert(
    fc.property(around, around, (before, after) => {
      expect(marked('quince', `${before} Quïn-ce ${after}`)).toEqual(['Quïn-ce']);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('names are the same whatever their case, spacing and quotes, but not their figures or accents', () => {
  const same = (one: string, other: string) => nameKey(one) === nameKey(other);
  expect(same(' Dad’s  bench', "DAD'S BENCH")).toBe(true);
  expect(same('Weißdorn', 'WEISSDORN')).toBe(true);
  expect(same('İğde', 'iğde')).toBe(true);
  expect(same('Pine 1.1', 'Pine 11')).toBe(false);
  expect(same('Tùng', 'Tung')).toBe(false);
});

test('only right-to-left parts are isolated', () => {
  expect(joinLeftToRight(['30', '45 cm'], ' → ')).toBe('30 → 45 cm');
  expect(joinLeftToRight(['٣٠', '٤٥'], ' → ')).toBe('\u2066\u2068٣٠\u2069 → \u2068٤٥\u2069\u2069');
});
