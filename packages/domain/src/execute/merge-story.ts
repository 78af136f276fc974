import { diffArrays, type ArrayChange } from 'diff';

// Past this many differing lines a diff gives up, which bounds the time that one merge can take.
const MAX_EDITED_LINES = 1000;

function diffLines(from: string[], to: string[]): ArrayChange<string>[] {
  return (
    diffArrays(from, to, { maxEditLength: MAX_EDITED_LINES }) ?? [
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
  const addedAt = (line: number): string[] =>
    diffLines(their.added.get(line) ?? [], my.added.get(line) ?? []).flatMap(({ value }) => value);
  return lines
    .flatMap((text, line) =>
      their.dropped.has(line) || my.dropped.has(line) ? addedAt(line) : [...addedAt(line), text],
    )
    .concat(addedAt(lines.length))
    .join('\n');
}
