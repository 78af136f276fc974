import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeStory } from '../src';

test.each([
  ['edits far apart', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
  ['one passage changed by both', 'a\nb', 'a\ntheirs', 'a\nmine', 'a\ntheirs\nmine'],
  [
    'a further autosave beside their passage',
    'a\nmi',
    'a\ntheirs\nmi',
    'a\nmine',
    'a\ntheirs\nmine',
  ],
  ['a passage deleted by one and rewritten by the other', 'a\nb', 'a', 'a\nbetter', 'a\nbetter'],
  ['an edit that is already in', 'a', 'a\ntheirs\nmine', 'a\nmine', 'a\ntheirs\nmine'],
  ['blank lines and spaces', 'a\n\n  b', 'x\na\n\n  b', 'a\n\n  b \n', 'x\na\n\n  b \n'],
])('%s', (_, base, theirs, mine, merged) => {
  expect(mergeStory(base, theirs, mine)).toBe(merged);
});

test('a merge holds each new line of both once, and no line that either removed', () => {
  const edit = fc.array(fc.constantFrom('keep', 'drop', 'rewrite', 'add'), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(edit, edit, (their, my) => {
      const base = their.map((_, line) => `line ${line}`);
      const edited = (edits: string[], who: string) =>
        base
          .flatMap(
            (text, line) =>
              ({ keep: [text], drop: [], rewrite: [who + line], add: [text, who + line] })[
                edits[line]!
              ]!,
          )
          .concat('end');
      const [theirs, mine] = [edited(their, 'theirs'), edited(my, 'mine')];
      const expected = [...new Set([...theirs, ...mine])].filter(
        (text) => !base.includes(text) || (theirs.includes(text) && mine.includes(text)),
      );
      const merged = mergeStory([...base, 'end'].join('\n'), theirs.join('\n'), mine.join('\n'));
      expect(merged.split('\n').sort()).toEqual(expected.sort());
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('two long stories with nothing in common are both kept', () => {
  const lines = (who: string) => Array.from({ length: 9000 }, (_, line) => who + line).join('\n');
  expect(mergeStory(lines('base'), lines('theirs'), lines('mine'))).toBe(
    `${lines('theirs')}\n${lines('mine')}`,
  );
});
