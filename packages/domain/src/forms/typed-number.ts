import { inRange, rangeMessage, type Range } from '../model/limits';
import { plainText } from './typed-text';

/** What a typed text means, or why it means nothing. */
export type Reading<Value> = { value: Value } | { problem: string };

/** The mark that the writer puts before decimals, if it is known. It only settles figures such as "1,125". */
export type DecimalMark = '.' | ',' | null;

let localMark: DecimalMark = null;

export function localDecimalMark(): DecimalMark {
  return (localMark ??= (1.5).toLocaleString().includes(',') ? ',' : '.');
}

const DECIMAL = /^(\d*)[.,٫](\d*)$/;
const DECIMAL_OR_THOUSANDS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
// India groups by twos before the last three digits.
const GROUPED = /^([1-9]\d{0,2}([.,' ٬])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,٫](\d+))?$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+) ?[/⁄] ?(2|3|4|5|6|8|10|16|32|64)$/;

function valueOf(figure: string): number {
  if (/^\d+$/.test(figure)) return Number(figure);
  if (DECIMAL.test(figure)) return Number(figure.replace(DECIMAL, '$1.$2'));
  const [, thousands, , decimals = 0] = GROUPED.exec(figure) ?? [];
  if (thousands) return Number(`${thousands.replace(/\D/g, '')}.${decimals}`);
  const [, whole = 0, above, below] = FRACTION.exec(figure) ?? [];
  const part = Number(above) / Number(below);
  return part < 1 ? Number((Number(whole) + part).toFixed(6)) : NaN;
}

export function notANumber(label: string): Reading<never> {
  return { problem: `${label} must be a number, such as 12 or 12.5` };
}

/** Reads a number that has been through `plainText`, and has no unit. */
export function readFigure(text: string, label: string, mark: DecimalMark): Reading<number> {
  const figure = text.replace(/^-/, '');
  const value = valueOf(figure);
  if (Number.isNaN(value)) return notANumber(label);
  const [, whole, separator, rest] = DECIMAL_OR_THOUSANDS.exec(figure) ?? [];
  if (separator && (separator !== mark || rest === '000')) {
    const asDecimal = String(value).replace('.', mark ?? separator);
    return { problem: `${label} could be ${asDecimal} or ${whole}${rest}. Type the one you mean` };
  }
  return { value: figure === text ? value : -value };
}

/** Decimals that cannot be a group of thousands. */
const SURE_DECIMALS = /\d([.,])(?:\d\d?|\d{4,})(?![\d.,])|(?:\b0|\d{4})([.,])\d{3}(?![\d.,])/;

/** The mark that a column of cells shows, or null if it shows neither or both. */
export function decimalMarkOf(cells: Iterable<string>): DecimalMark {
  const marks = new Set<string | undefined>();
  for (const cell of cells) {
    const [, short, ofThree] = SURE_DECIMALS.exec(plainText(cell)) ?? [];
    marks.add(short ?? ofThree);
  }
  if (marks.has('.') === marks.has(',')) return null;
  return marks.has('.') ? '.' : ',';
}

/** Where the writer has shown their mark, "2,400" and "2.000" are not in doubt. This spells them out. */
export function settledBy(mark: DecimalMark, text: string): string {
  if (!mark) return text;
  return text.replace(/\d[\d.,]*/g, (figure) => {
    const [, whole = '', separator, rest] = DECIMAL_OR_THOUSANDS.exec(figure) ?? [];
    if (separator && separator !== mark) return whole + rest;
    return rest === '000' ? whole : figure;
  });
}

export function readNumber(
  typed: string,
  label: string,
  range: Range,
  unit = '',
  mark: DecimalMark = localDecimalMark(),
): Reading<number> {
  const [text, suffix] = [plainText(typed), plainText(unit)];
  const figure = suffix && text.endsWith(suffix) ? text.slice(0, -suffix.length).trimEnd() : text;
  const reading = readFigure(figure, label, mark);
  if ('problem' in reading || inRange(reading.value, range)) return reading;
  return { problem: rangeMessage(label, range, unit) };
}
