import { diffLines } from '../execute/merge-story';

const lengthOf = (lines: string[]): number => lines.reduce((sum, line) => sum + line.length + 1, 0);

/** Where a caret belongs after a text has changed around it: on the same line, in the same column. */
export function caretAfterChange(before: string, after: string, caret: number): number {
  let [from, to] = [0, 0];
  for (const { value, added, removed } of diffLines(before.split('\n'), after.split('\n'))) {
    const length = lengthOf(value);
    if (!added && caret < from + length) break;
    if (!added) from += length;
    if (!removed) to += length;
  }
  return Math.min(to + caret - from, after.length);
}
