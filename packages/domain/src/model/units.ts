import type { Range } from './limits';
import type { Units } from './rows';

const CM_PER_INCH = 2.54;

const round = (value: number, decimals: number): number => Number(value.toFixed(decimals));

export function toCentimetres(value: number, units: Units): number {
  return units === 'cm' ? value : Number((value * CM_PER_INCH).toPrecision(13));
}

/** A length that was typed in inches comes back as typed. Any other is rounded for reading. */
export function fromCentimetres(cm: number, units: Units): number {
  if (units === 'cm') return cm;
  const asTyped = round(cm / CM_PER_INCH, 6);
  return toCentimetres(asTyped, units) === cm ? asTyped : round(asTyped, 2);
}

/** Rounded inwards, so that each end which a message names is allowed. */
export function rangeIn(range: Range, units: Units): Range {
  if (units === 'cm') return range;
  const hundredths = (cm: number): number => (cm / CM_PER_INCH) * 100;
  return {
    ...range,
    min: Math.ceil(hundredths(range.min)) / 100,
    max: Math.floor(hundredths(range.max)) / 100,
  };
}
