import { plainText } from '../forms/typed-text';

// Unicode does not split these into a plain letter and a mark, yet people type one for the other.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '×': 'x',
  '⁄': '.',
  '\u05da': '\u05db', // Five Hebrew letters have another form at the end of a word.
  '\u05dd': '\u05de',
  '\u05df': '\u05e0',
  '\u05e3': '\u05e4',
  '\u05e5': '\u05e6',
  '\u0671': '\u0627', // Alef wasla is typed as alef.
  '\u0629': '\u0647', // Teh marbuta is typed as heh.
  '\u0649': '\u064a', // Alef maksura is typed as yeh.
  '\u06cc': '\u064a', // Persian keyboards have their own yeh and kaf.
  '\u06a9': '\u0643',
};

// Accents, Hebrew points, Arabic vowels and stretching, and the Devanagari nukta. The vowel signs of
// Indian scripts and of Thai, and the voicing of kana, make other words, so they stay.
const OPTIONAL_MARK = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640|\u093c/;
const KATAKANA = /[\u30a1-\u30f6\u30fd]/;
const KATAKANA_OFFSET = 0x60;

function foldPart(part: string): string {
  const plain = PLAIN_LETTERS[part];
  if (plain) return plain;
  if (/\p{P}/u.test(part)) return '.';
  if (KATAKANA.test(part)) return String.fromCharCode(part.charCodeAt(0) - KATAKANA_OFFSET);
  return OPTIONAL_MARK.test(part) ? '' : part;
}

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const parts = [...plainText(character).normalize('NFD')];
    folded = /\s/.test(character) ? ' ' : parts.map(foldPart).join('');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Folds each character by itself, with every punctuation mark as a full stop. */
function foldCharacters(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9 .]/gu, foldCharacter);
}

// Between digits, punctuation stays, so that "1.5" finds "1,5" and not "15".
const PUNCTUATION_IN_WORDS = /\.(?!\d)|(?<!\d)\./g;

/** The text as a search sees it: without case, accents, punctuation, width or the kind of kana. */
export function foldText(text: string): string {
  return foldCharacters(text).replace(PUNCTUATION_IN_WORDS, '');
}

/** A stretch of the original text, as `slice` takes it. */
export interface TextRange {
  start: number;
  end: number;
}

/** For each code unit of the folded text, the character that it came from, with its marks. */
function originsOf(text: string): TextRange[] {
  const origins: TextRange[] = [];
  let folded = '';
  for (const { 0: character, index: start } of text.matchAll(/[^][\p{M}\uff9e\uff9f]*/gu)) {
    folded += foldCharacters(character);
    while (origins.length < folded.length) origins.push({ start, end: start + character.length });
  }
  const dropped = new Set([...folded.matchAll(PUNCTUATION_IN_WORDS)].map(({ index }) => index));
  return origins.filter((_, index) => !dropped.has(index));
}

function rangesOf(spellings: readonly string[], text: string): TextRange[] {
  const folded = foldText(text);
  const found: TextRange[] = [];
  let origins: TextRange[] | undefined;
  for (const spelling of spellings) {
    for (let at = folded.indexOf(spelling); at >= 0; at = folded.indexOf(spelling, at + 1)) {
      origins ??= originsOf(text);
      const [first, last] = [origins[at], origins[at + spelling.length - 1]];
      if (first && last) found.push({ start: first.start, end: last.end });
    }
  }
  const merged: TextRange[] = [];
  for (const range of found.sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push(range);
  }
  return merged;
}

export interface TextSearch {
  /** Whether the text holds every word of the query. */
  matches: (text: string) => boolean;
  /** The same for a text that has been through `foldText`, so that many notes are folded only once. */
  matchesFolded: (folded: string) => boolean;
  /** Whether a folded text holds any word of the query. */
  touchesFolded: (folded: string) => boolean;
  /** Where the query's words are in the text, in order and apart. Call it only for what is shown. */
  ranges: (text: string) => TextRange[];
}

export function textSearch(query: string): TextSearch {
  const typed = query.trim();
  // "Goyo-matsu" is looked for both as one word and as two. So is a hybrid's "×media".
  const words = foldCharacters(typed.replace(/×(?=\p{L})/gu, '×-'))
    .split(' ')
    .map((word) => ['', ' '].map((gap) => word.replace(PUNCTUATION_IN_WORDS, gap).trim()))
    .filter(([joined]) => joined !== '')
    .map((spellings) => [...new Set(spellings)]);
  const isOnlyPunctuation = words.length === 0 && typed !== '';
  const matchesFolded = (folded: string): boolean =>
    !isOnlyPunctuation && words.every((word) => word.some((each) => folded.includes(each)));
  return {
    matches: (text) => (isOnlyPunctuation ? text.includes(typed) : matchesFolded(foldText(text))),
    matchesFolded,
    touchesFolded: (folded) => words.some((word) => word.some((each) => folded.includes(each))),
    ranges: (text) => rangesOf(words.flat(), text),
  };
}
