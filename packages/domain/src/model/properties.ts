import type * as v from 'valibot';
import type { Field } from './fields';
import { RANGES } from './limits';
import {
  dayProperty,
  lengthProperty,
  linkProperty,
  measureProperty,
  nameProperty,
  textProperty,
  yearProperty,
  type PropertyKind,
} from './property-kinds';
import { STYLE_SUGGESTIONS } from './suggestions';

/** This list drives a tree's columns, its edit form, Details, the Settings toggles and the log. */
const LIST = [
  nameProperty('Juniper 1'),
  { ...linkProperty('garden', 'Garden'), alwaysShown: true },
  textProperty('species', 'Species', { example: 'Juniperus chinensis', suggestions: [] }),
  textProperty('commonName', 'Common name', { example: 'Chinese juniper', suggestions: [] }),
  textProperty('style', 'Style', { example: 'Slanting (shakan)', suggestions: STYLE_SUGGESTIONS }),
  textProperty('source', 'Source', { example: 'Club auction', suggestions: [] }),
  dayProperty('acquiredOn', 'Acquired date'),
  yearProperty('estGermYear', 'Germination year'),
  measureProperty('heightCm', 'Height'),
  measureProperty('trunkWidthCm', 'Trunk width'),
  lengthProperty('potSize', 'Pot size', RANGES.pot, {
    potLengthCm: 'Pot length',
    potWidthCm: 'Pot width',
    potDepthCm: 'Pot depth',
  }),
  textProperty('potDescription', 'Pot description', { example: 'Unglazed oval' }),
  linkProperty('substrate', 'Substrate'),
] as const;

type Intersection<Union> = (Union extends unknown ? (each: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;

type PropertyFields = Intersection<(typeof LIST)[number]['fields']>;

export type PropertyField = keyof PropertyFields;
export type PropertyValues = { [Name in PropertyField]: v.InferOutput<PropertyFields[Name]> };
export type Property = PropertyKind & { fields: Partial<Record<PropertyField, Field<unknown>>> };

export const PROPERTIES: readonly Property[] = LIST;
export const PROPERTY_FIELDS = Object.assign(
  {},
  ...LIST.map((property) => property.fields),
) as PropertyFields;

export const HIDEABLE_PROPERTIES = PROPERTIES.filter((property) => !property.alwaysShown);
export const REPOT_PROPERTIES = PROPERTIES.filter(({ key }) =>
  ['potSize', 'potDescription', 'substrate'].includes(key),
);

export function fieldsOf(property: Property): [PropertyField, ...PropertyField[]] {
  return Object.keys(property.fields) as [PropertyField, ...PropertyField[]];
}

/** Finds a built-in property. `propertyByKey` also finds the keeper's own. */
export function findProperty(key: string): Property | undefined {
  return PROPERTIES.find((property) => property.key === key);
}

/** One number that is followed over the years. It gets a chart, and can be part of a round. */
export function isMeasure(property: Property): boolean {
  return (
    property.kind === 'number' || (property.kind === 'length' && fieldsOf(property).length === 1)
  );
}
