import * as v from 'valibot';
import type { Day } from '../model/day';
import type { Field } from '../model/fields';
import { RANGES } from '../model/limits';
import { fieldsOf, type Property, type PropertyField } from '../model/properties';
import type { Units } from '../model/rows';
import type { OwnKey, TreeValues } from '../model/tree-values';
import { fromCentimetres } from '../model/units';
import type { Formats } from '../views/property-text';
import { readYear } from './typed-day';
import { readBy, readPastDay, typedField, type FormSchema } from './typed-field';
import { readLength } from './typed-length';
import { readNumber, type Reading } from './typed-number';

export type PropertyTexts = Partial<Record<PropertyField | OwnKey, string>>;

function textOf(property: Property, value: string | number, formats: Formats): string {
  if (property.kind === 'length' && typeof value === 'number') {
    return formats.number(fromCentimetres(value, formats.units));
  }
  const isNumber = property.kind === 'number' && value !== '' && !Number.isNaN(Number(value));
  return isNumber ? formats.number(Number(value)) : `${value}`;
}

/** The texts that a form opens with. For a tree, pass its `treeValues`. */
export function propertyTexts(
  properties: readonly Property[],
  values: TreeValues,
  formats: Formats,
): PropertyTexts {
  const texts: PropertyTexts = {};
  for (const property of properties) {
    for (const field of fieldsOf(property))
      texts[field] = textOf(property, values[field] ?? '', formats);
  }
  return texts;
}

interface Reader {
  units: Units;
  today: Day;
}

/** What a text means for one field of a property. */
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
    case 'number': {
      const reading = readNumber(typed, property.label, RANGES.ownNumber, property.unit);
      return 'value' in reading ? { value: String(reading.value) } : reading;
    }
    case 'year':
      return readYear(typed, property.label, today);
    case 'day':
      return readPastDay(typed, property.label, today);
    default:
      return readBy(property.fields[field] as Field<unknown>, typed);
  }
}

/**
 * Gives the properties that now mean something else than when the form opened, and those whose keys
 * are `typedIn` even if they do not. Each comes whole, so a pot is never mixed with another device's.
 */
export function propertyFormSchema(
  properties: readonly Property[],
  opened: PropertyTexts,
  reader: Reader,
  typedIn: ReadonlySet<string> = new Set(),
): FormSchema<PropertyTexts, TreeValues> {
  const entries = properties.flatMap((property) =>
    fieldsOf(property).map((field) => {
      const read = (typed: string): Reading<unknown> =>
        readProperty(property, field, typed, reader);
      const before = opened[field] ?? '';
      const edited = typedField((typed): Reading<{ value: unknown; isChanged: boolean }> => {
        const [was, is] = [read(before), read(typed)];
        // An untouched text is never refused, though another client may have stored what we would not.
        if (typed === before && typed !== '') {
          return { value: { value: 'value' in is ? is.value : undefined, isChanged: false } };
        }
        if ('problem' in is) return is;
        const isChanged = !('value' in was) || was.value !== is.value;
        return { value: { value: isChanged ? is.value : (is.value ?? undefined), isChanged } };
      });
      return [field, v.optional(edited)] as const;
    }),
  );
  return v.pipe(
    v.object(Object.fromEntries(entries)),
    v.transform((read) => {
      const entered = properties.filter(
        (property) =>
          typedIn.has(property.key) || fieldsOf(property).some((field) => read[field]?.isChanged),
      );
      const values = entered.flatMap(fieldsOf).map((field) => [field, read[field]?.value] as const);
      return Object.fromEntries(values.filter(([, value]) => value !== undefined)) as TreeValues;
    }),
  );
}
