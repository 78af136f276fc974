import { isDay, yearOf, type Day } from '../model/day';
import { findProperty, type Property } from '../model/properties';
import { loggedLengths } from '../model/property-log';
import type { PropertyChange, Tree, Units } from '../model/rows';
import { fromCentimetres } from '../model/units';
import { joinLeftToRight } from './left-to-right';

/** How this keeper reads lengths, numbers and days. */
export interface Formats {
  units: Units;
  number: (value: number) => string;
  day: (day: Day) => string;
}

export const NO_VALUE = '–';

function bareValue(property: Property | undefined, text: string, formats: Formats): string {
  if (text === '') return NO_VALUE;
  if (property?.kind === 'day' && isDay(text)) return formats.day(text);
  const lengths = property?.kind === 'length' ? loggedLengths(text) : [NaN];
  if (lengths.some(Number.isNaN)) return text;
  const sides = lengths.map((cm) =>
    cm === null ? NO_VALUE : formats.number(fromCentimetres(cm, formats.units)),
  );
  return joinLeftToRight(sides, ' × ');
}

/** Turns the text of `loggedText` into what the keeper reads. */
export function showValue(property: Property | undefined, text: string, formats: Formats): string {
  const unit = property?.kind === 'length' && text !== '' ? ` ${formats.units}` : '';
  return bareValue(property, text, formats) + unit;
}

/** "height 30 → 32 cm" */
export function showChange({ field, from, to }: PropertyChange, formats: Formats): string {
  const property = findProperty(field);
  const old = (to === '' ? showValue : bareValue)(property, from, formats);
  const change = joinLeftToRight([old, showValue(property, to, formats)], ' → ');
  return `${property?.label.toLowerCase() ?? field} ${change}`;
}

export function ageOf({ estGermYear }: Tree, today: Day): number | null {
  return estGermYear === null ? null : Math.max(0, yearOf(today) - estGermYear);
}
