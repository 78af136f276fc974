import { foldText } from '../views/fold-text';

// Where two languages share an abbreviation, the earlier one has it: "mar" is not Finnish November.
const LANGUAGES = 'en de fr es it pt nl sv da nb pl cs ro hu fi tr el ru uk id th ar he hi';
const SHORTEST_ABBREVIATION = 3;

/** A word may hold full stops, as Thai abbreviations do. */
export const WORD = /[\p{L}\p{M}]+(?:\.[\p{L}\p{M}]+)*/gu;

/** What stands between the parts of a day, as in "1st of May", "1 de mayo" and "2020年5月1日". */
const JOINING_WORDS =
  'st nd rd th of the de del er le den г року r 年 月 日 号 년 월 일 火 水 木 金 土';

const NOT_A_MONTH = 0;

function namesIn(language: string, options: Intl.DateTimeFormatOptions, dates: Date[]): string[] {
  const format = new Intl.DateTimeFormat(`${language}-u-ca-gregory`, {
    ...options,
    timeZone: 'UTC',
  });
  // Spanish and Portuguese put "de" before the month.
  return dates.map((date) => foldText(format.format(date).match(WORD)?.pop() ?? ''));
}

function listWords(): Map<string, number> {
  const months = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2001, month, 15)));
  const week = Array.from({ length: 7 }, (_, day) => new Date(Date.UTC(2001, 0, day + 1)));
  const monthNames: [string, number][] = [['mrz', 3]];
  const weekdayNames: [string, number][] = [];
  for (const language of LANGUAGES.split(' ')) {
    // Beside a day, the name of a month takes another ending in Slavic languages and in Greek.
    const styles = [
      { month: 'long' },
      { month: 'long', day: 'numeric' },
      { month: 'short' },
    ] as const;
    for (const style of styles) {
      namesIn(language, style, months).forEach((name, index) => monthNames.push([name, index + 1]));
    }
    for (const weekday of ['long', 'short'] as const) {
      for (const name of namesIn(language, { weekday }, week))
        weekdayNames.push([name, NOT_A_MONTH]);
    }
  }
  const words = new Map(JOINING_WORDS.split(' ').map((word) => [foldText(word), NOT_A_MONTH]));
  for (const [name, month] of [...monthNames, ...weekdayNames]) {
    for (let end = Math.min(name.length, SHORTEST_ABBREVIATION); end <= name.length; end++) {
      if (!words.has(name.slice(0, end))) words.set(name.slice(0, end), month);
    }
  }
  return words;
}

let known: Map<string, number> | undefined;

/** 1 to 12 for a month, 0 for a weekday or a joining word, and nothing for any other word. */
export function monthNamed(word: string): number | undefined {
  return (known ??= listWords()).get(foldText(word));
}
