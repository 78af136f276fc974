import { inRange, rangeMessage, type Range } from '../model/limits';
import type { Units } from '../model/rows';
import { rangeIn, toCentimetres } from '../model/units';

/** What a typed text means, or why it means nothing. */
export type Reading<Value> = { value: Value } | { problem: string };

const DIGIT = /\p{Nd}/u;

// Unicode lays out each script's digits in runs from zero to nine.
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

function readDecimal(typed: string, label: string, unit: string): Reading<number> {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/[,٫]/g, '.')
    .toLowerCase()
    .trim();
  const figure = unit && text.endsWith(unit) ? text.slice(0, -unit.length).trimEnd() : text;
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(figure)) {
    return { problem: `${label} must be a number, such as 12 or 12.5` };
  }
  if (/^[1-9]\d{0,2}\.000$/.test(figure)) {
    const whole = Number(figure);
    return { problem: `${label} could be ${whole} or ${whole}000. Type it without the separator` };
  }
  return { value: Number(figure) };
}

export function readNumber(typed: string, label: string, range: Range, unit = ''): Reading<number> {
  const reading = readDecimal(typed, label, unit);
  if ('problem' in reading || inRange(reading.value, range)) return reading;
  return { problem: rangeMessage(label, range, unit) };
}

/** Gives centimetres, and names the range in the units that the user typed in. */
export function readLength(
  typed: string,
  label: string,
  range: Range,
  units: Units,
): Reading<number> {
  const reading = readDecimal(typed, label, units);
  if ('problem' in reading) return reading;
  const value = toCentimetres(reading.value, units);
  if (inRange(value, range)) return { value };
  return { problem: rangeMessage(label, rangeIn(range, units), units) };
}
