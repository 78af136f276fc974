import type { Collection } from '../model/collection';
import { isDay, yearOf, type Day } from '../model/day';
import { propertyByKey } from '../model/own-properties';
import type { Property } from '../model/properties';
import { loggedLengths } from '../model/property-log';
import type { PropertyChange, Tree, Units } from '../model/rows';
import { fromCentimetres } from '../model/units';
import { joinLeftToRight } from './left-to-right';

/** How this keeper reads lengths, numbers and days, and what their own properties are called. */
export interface Formats {
  units: Units;
  number: (value: number) => string;
  day: (day: Day) => string;
  properties?: Collection['properties'];
}

const NO_VALUE = '–';

function bareValue(property: Property | undefined, text: string, formats: Formats): string {
  if (text === '') return NO_VALUE;
  if (property?.kind === 'day' && isDay(text)) return formats.day(text);
  if (property?.kind === 'number' && !Number.isNaN(Number(text)))
    return formats.number(Number(text));
  const lengths = property?.kind === 'length' ? loggedLengths(text) : [NaN];
  if (lengths.some(Number.isNaN)) return text;
  const sides = lengths.map((cm) =>
    cm === null ? NO_VALUE : formats.number(fromCentimetres(cm, formats.units)),
  );
  return joinLeftToRight(sides, ' × ');
}

/** Empty for a property that has none. */
export function unitOf(property: Property | undefined, units: Units): string {
  if (property?.kind === 'number') return property.unit;
  return property?.kind === 'length' ? units : '';
}

/** Turns the text of `loggedText` into what the keeper reads. */
export function showValue(property: Property | undefined, text: string, formats: Formats): string {
  const unit = text === '' ? '' : unitOf(property, formats.units);
  return bareValue(property, text, formats) + (unit && ` ${unit}`);
}

export interface ChangeParts {
  label: string;
  /** Null for a first value, and for one that stayed as it was. */
  old: string | null;
  value: string;
}

/** The parts of one line of the log, for a screen that sets the new value apart. */
export function changeParts({ field, from, to }: PropertyChange, formats: Formats): ChangeParts {
  const property = propertyByKey(field, formats.properties);
  const isOwn = formats.properties?.has(field);
  const old = (to === '' ? showValue : bareValue)(property, from, formats);
  return {
    // The keeper's own name may be an abbreviation or a proper noun, so its case stays.
    label: (isOwn ? property?.label : property?.label.toLowerCase()) ?? field,
    old: from === '' || from === to ? null : old,
    value: showValue(property, to, formats),
  };
}

/** "height 30 → 32 cm", or for a first value "height 30 cm". */
export function showChange(change: PropertyChange, formats: Formats): string {
  const { label, old, value } = changeParts(change, formats);
  return `${label} ${old === null ? value : joinLeftToRight([old, value], ' → ')}`;
}

export function ageOf({ estGermYear }: Tree, today: Day): number | null {
  return estGermYear === null ? null : Math.max(0, yearOf(today) - estGermYear);
}
