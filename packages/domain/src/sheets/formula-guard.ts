// A spreadsheet skips spaces before a formula, and some take the wide forms of its first character.
const MAY_RUN = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

/** What a spreadsheet takes for a number, a date or a time, such as 007, 3/4, 2E5 or Jun 1. */
const MAY_CONVERT = new RegExp(
  `^ *(?:[$€£(.]?\\d+(?:[ .,:/-]\\d+){0,5}(?:e[+-]?\\d+|[%)]| ?[ap]m)?|${MONTH}[ /-]?\\d+(?:,? \\d+)?|\\d+[ /-]?${MONTH}(?:[ /-]\\d+)?) *$`,
  'i',
);

/** A day or a plain number means the same after a spreadsheet has read it. */
const SURVIVES = /^(?:\d{4}-\d\d-\d\d|(?:0|[1-9]\d{0,10})(?:\.\d*[1-9])?)$/;

function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return MAY_RUN.test(bare) || (MAY_CONVERT.test(bare) && !SURVIVES.test(bare));
}

/** Puts an apostrophe before a text that a spreadsheet would run as a formula, or would rewrite. */
export function guardText(text: string): string {
  return text && needsGuard(text) ? `'${text}` : text;
}

/** The reverse of `guardText`. A cultivar such as 'Deshojo' keeps its apostrophe. */
export function unguardText(cell: string): string {
  return cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;
}
