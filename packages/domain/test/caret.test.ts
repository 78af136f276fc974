import { expect, test } from 'vitest';
import { caretAfterChange } from '../src';

test.each([
  ['lines above and below', 'a\nb|c\nd', 'new\na\nb|c\nd\nend'],
  ['a line after the last', 'a\nbc|', 'a\nbc|\nmore'],
  ['a longer line above', 'a\n|b', 'a longer one\n|b'],
  ['a line taken from above', 'a\nb\nc|d', 'b\nc|d'],
  ['its own line rewritten', 'a\nbo|ne\nc', 'z\na\nbo|nsai\nc'],
  ['everything taken away', 'a\nbc|', '|'],
])('the caret stays in place with %s', (_, before, after) => {
  const [from, to] = [before.replace('|', ''), after.replace('|', '')];
  expect(caretAfterChange(from, to, before.indexOf('|'))).toBe(after.indexOf('|'));
});
