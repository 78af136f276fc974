import * as v from 'valibot';
import type { Day } from '../model/day';
import type { Field } from '../model/fields';
import {
  fieldsOf,
  PROPERTY_FIELDS,
  type Property,
  type PropertyField,
  type PropertyValues,
} from '../model/properties';
import type { Units } from '../model/rows';
import { fromCentimetres } from '../model/units';
import type { Formats } from '../views/property-text';
import { readYear } from './typed-day';
import { readBy, readPastDay, typedField, type FormSchema } from './typed-field';
import { readLength } from './typed-length';
import type { Reading } from './typed-number';

export type PropertyTexts = Partial<Record<PropertyField, string>>;

/** The texts that a form opens with. */
export function propertyTexts(
  properties: readonly Property[],
  values: Partial<PropertyValues>,
  formats: Formats,
): PropertyTexts {
  const texts: PropertyTexts = {};
  for (const property of properties) {
    for (const field of fieldsOf(property)) {
      const value = values[field] ?? '';
      const isLength = property.kind === 'length' && typeof value === 'number';
      texts[field] = isLength ? formats.number(fromCentimetres(value, formats.units)) : `${value}`;
    }
  }
  return texts;
}

interface Reader {
  units: Units;
  today: Day;
}

function readProperty(
  property: Property,
  field: PropertyField,
  typed: string,
  { units, today }: Reader,
): Reading<unknown> {
  if (typed.trim() === '' && property.kind !== 'name') return { value: null };
  switch (property.kind) {
    case 'length':
      return readLength(typed, property.sides[field] ?? property.label, property.range, units);
    case 'year':
      return readYear(typed, property.label, today);
    case 'day':
      return readPastDay(typed, property.label, today);
    default:
      return readBy(PROPERTY_FIELDS[field] as Field<unknown>, typed);
  }
}

/**
 * Gives only the fields that now mean something else than when the form opened. So a length shown
 * rounded in inches is never saved back, and nor is a value that another device has since changed.
 */
export function propertyFormSchema(
  properties: readonly Property[],
  opened: PropertyTexts,
  reader: Reader,
): FormSchema<PropertyTexts, Partial<PropertyValues>> {
  const entries = properties.flatMap((property) =>
    fieldsOf(property).map((field) => {
      const read = (typed: string): Reading<unknown> =>
        readProperty(property, field, typed, reader);
      const before = opened[field] ?? '';
      const edited = typedField((typed): Reading<unknown> => {
        if (typed === before && typed !== '') return { value: undefined };
        const [was, is] = [read(before), read(typed)];
        return 'value' in was && 'value' in is && was.value === is.value
          ? { value: undefined }
          : is;
      });
      return [field, v.optional(edited)] as const;
    }),
  );
  return v.pipe(
    v.object(Object.fromEntries(entries)),
    v.transform((values) =>
      Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)),
    ),
  );
}
