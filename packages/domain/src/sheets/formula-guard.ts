// A spreadsheet skips spaces before a formula, and some take the wide forms of its first character.
const MAY_RUN = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Puts an apostrophe before a text that a spreadsheet would run as a formula. */
export function guardText(text: string): string {
  return MAY_RUN.test(text) ? `'${text}` : text;
}

/** The reverse of `guardText`. A cultivar such as 'Deshojo' keeps its apostrophe. */
export function unguardText(cell: string): string {
  return cell.startsWith("'") && MAY_RUN.test(cell) ? cell.slice(1) : cell;
}
