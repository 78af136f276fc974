import { inRange, LIMITS, rangeMessage, type Range } from '../model/limits';
import { rangeIn, toCentimetres } from '../model/units';
import {
  localDecimalMark,
  notANumber,
  readFigure,
  type DecimalMark,
  type Reading,
} from './typed-number';
import { plainText } from './typed-text';

/** Each unit as a multiple of one of the two that the app shows. */
const UNITS = {
  mm: {
    times: 0.1,
    of: 'cm',
    names: 'mm millimeter millimetre millimètre milímetro millimetri мм ミリ 毫米 مم มม',
  },
  cm: {
    times: 1,
    of: 'cm',
    names:
      'cm centimeter centimetre centimètre centímetro centimetri zentimeter см センチ センチメートル 厘米 公分 센티 سم ซม ס"מ',
  },
  m: { times: 100, of: 'cm', names: 'm meter metre м メートル 米' },
  in: {
    times: 1,
    of: 'in',
    names: `in inch inches " '' zoll pouce pulgada polegada pollici インチ 英寸 인치`,
  },
  ft: { times: 12, of: 'in', names: "ft foot feet '" },
} as const;

export type LengthUnit = keyof typeof UNITS;

const UNIT_BY_NAME = new Map(
  Object.entries(UNITS).flatMap(([unit, { names }]) =>
    names.split(' ').map((name) => [name, unit as LengthUnit] as const),
  ),
);

/** What may follow a larger unit, as in 2'6" and 1m20. */
const SMALLER: Partial<Record<LengthUnit, LengthUnit>> = { ft: 'in', m: 'cm' };

// An apostrophe before three digits groups thousands, as in Switzerland.
const UNIT_NAME = /((?:[\p{L}\p{M}"]|'(?!\d{3}))+)\.?/u;

function unitNamed(name: string): LengthUnit | undefined {
  return UNIT_BY_NAME.get(name) ?? UNIT_BY_NAME.get(name.replace(/(..)s$/, '$1'));
}

/** The unit that a heading such as "Height (mm)" or "Height in inches" names. */
export function lengthUnitIn(heading: string): LengthUnit | undefined {
  // Before another word, "in" is a preposition, and the apostrophe of "Jan '24" is no foot.
  const words = plainText(heading).replace(/\bin (?=[\p{L}\d'])|'(?=\d)/gu, '');
  return words.split(UNIT_NAME).map(unitNamed).filter(Boolean).pop();
}

/** The figures of a length with their units, or none if the text is not one length. */
function termsOf(text: string, fallback: LengthUnit): [figure: string, unit: LengthUnit][] {
  const [first = '', name, second = '', secondName, ...rest] = text.split(UNIT_NAME);
  const unit = name === undefined ? fallback : unitNamed(name);
  if (!unit || rest.join('') !== '') return [];
  if (second === '') return [[first, unit]];
  const smaller = SMALLER[unit];
  if (!smaller || (secondName && unitNamed(secondName) !== smaller)) return [];
  // "1m5" is 105 cm to some and 150 cm to others.
  if (unit === 'm' && !secondName && !/^ ?\d\d$/.test(second)) return [];
  return [
    [first, unit],
    [second.replace(/^[ -]+/, ''), smaller],
  ];
}

/**
 * Gives centimetres. The unit is the one in the text, or else the fallback, and a problem names the
 * range in the same system.
 */
export function readLength(
  typed: string,
  label: string,
  range: Range,
  fallback: LengthUnit,
  mark: DecimalMark = localDecimalMark(),
): Reading<number> {
  const terms = typed.length > LIMITS.shortText ? [] : termsOf(plainText(typed), fallback);
  if (!terms[0]) return notANumber(label);
  let total = 0;
  for (const [figure, unit] of terms) {
    const reading = readFigure(figure.trim(), label, mark);
    if ('problem' in reading) return reading;
    total += reading.value * UNITS[unit].times;
  }
  const units = UNITS[terms[0][1]].of;
  const value = toCentimetres(Number(total.toPrecision(13)), units);
  if (inRange(value, range)) return { value };
  return { problem: rangeMessage(label, rangeIn(range, units), units) };
}

/** Reads "20 x 15 x 5 cm". A side without a unit takes the last side's, or else the fallback. */
export function readSides(
  typed: string,
  label: string,
  range: Range,
  fallback: LengthUnit,
  mark: DecimalMark = localDecimalMark(),
): Reading<number[]> {
  const sides = plainText(typed).split(/[x×*х]/);
  const unit = lengthUnitIn(sides.at(-1) ?? '') ?? fallback;
  const lengths: number[] = [];
  for (const side of sides) {
    const reading = readLength(side, label, range, unit, mark);
    if ('problem' in reading) return reading;
    lengths.push(reading.value);
  }
  return { value: lengths };
}
