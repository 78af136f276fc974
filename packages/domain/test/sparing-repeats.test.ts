import * as v from 'valibot';
import { expect, test, vi } from 'vitest';
import { LIMITS } from '../src';
import { sparingRepeats } from '../src/wire/sparing-repeats';

function checksOfThree(value: unknown, passes = true): number {
  const check = vi.fn(() => passes);
  const field = sparingRepeats(v.custom(check));
  v.safeParse(v.array(field), [value, value, value]);
  return check.mock.calls.length;
}

test('a small value that passed is not checked again', () => {
  const values = [null, 0, false, '', 'x'.repeat(LIMITS.shortText)];
  expect(values.map((value) => checksOfThree(value))).toEqual([1, 1, 1, 1, 1]);
});

test('a wrong value, a list and a long text are not remembered', () => {
  expect(checksOfThree('wrong', false)).toBe(3);
  expect(checksOfThree([])).toBe(3);
  expect(checksOfThree('x'.repeat(LIMITS.shortText + 1))).toBe(3);
});
