import { diffArrays, type ArrayChange } from 'diff';

// A diff takes up to lines × edits steps. Past either bound it gives up, and both texts are kept.
const MAX_EDITED_LINES = 1000;
const MAX_STEPS = 4_000_000;

export function diffLines(from: string[], to: string[]): ArrayChange<string>[] {
  const maxEditLength = Math.min(MAX_EDITED_LINES, MAX_STEPS / (from.length + to.length));
  return (
    diffArrays(from, to, { maxEditLength }) ?? [
      { value: from, count: from.length, added: false, removed: true },
      { value: to, count: to.length, added: true, removed: false },
    ]
  );
}

interface Edits {
  dropped: Set<number>;
  /** New lines, by the number of the base line that they precede or replace. */
  added: Map<number, string[]>;
}

function editsOf(base: string[], text: string): Edits {
  const edits: Edits = { dropped: new Set(), added: new Map() };
  let line = 0;
  let editStart = 0;
  for (const { value, added, removed } of diffLines(base, text.split('\n'))) {
    if (added) {
      edits.added.set(editStart, (edits.added.get(editStart) ?? []).concat(value));
      continue;
    }
    if (removed) value.forEach((_, offset) => edits.dropped.add(line + offset));
    line += value.length;
    if (!removed) editStart = line;
  }
  return edits;
}

/**
 * Merges two edits of one text, line by line. A line stays if neither changed it, and every new or
 * rewritten line of both is kept, so there are no conflicts to settle.
 */
export function mergeStory(base: string, theirs: string, mine: string): string {
  if (theirs === base || theirs === mine) return mine;
  if (mine === base) return theirs;
  const lines = base.split('\n');
  const [their, my] = [editsOf(lines, theirs), editsOf(lines, mine)];
  function addedAt(line: number): string[] {
    const [theirLines, myLines] = [their.added.get(line), my.added.get(line)];
    if (!theirLines || !myLines) return theirLines ?? myLines ?? [];
    return diffLines(theirLines, myLines).flatMap(({ value }) => value);
  }
  return lines
    .flatMap((text, line) =>
      their.dropped.has(line) || my.dropped.has(line) ? addedAt(line) : [...addedAt(line), text],
    )
    .concat(addedAt(lines.length))
    .join('\n');
}
