import type { Day } from './day';
import { dayField, idField, nameField, numberField, orNull, textField, type Field } from './fields';
import { LIMITS, RANGES, type Range } from './limits';

interface Described {
  /** Names the property in `visibleProperties` and in a change entry's `field`. */
  key: string;
  label: string;
  /** Settings offers no toggle for it. */
  alwaysShown?: boolean;
}

export interface TextKind extends Described {
  kind: 'name' | 'text';
  example: string;
  /** Offered as the user types, after what their other trees hold. */
  suggestions?: readonly string[];
}

export interface LengthKind extends Described {
  kind: 'length';
  range: Range;
  /** The label of each field. A property with several, like pot size, is logged as one. */
  sides: Readonly<Record<string, string>>;
}

export interface PlainKind extends Described {
  kind: 'day' | 'year' | 'garden' | 'substrate';
}

/** The keeper's own number, which is never converted. */
interface NumberKind extends Described {
  kind: 'number';
  unit: string;
}

export interface ChoiceKind extends Described {
  kind: 'choice';
  choices: readonly string[];
}

export type PropertyKind = TextKind | LengthKind | PlainKind | NumberKind | ChoiceKind;

/** The columns that a property adds to a tree. */
interface Stored<Name extends string, Value> {
  fields: Record<Name, Field<Value>>;
}

function stored<Name extends string, Value>(name: Name, field: Field<Value>): Stored<Name, Value> {
  return { fields: { [name]: field } as Record<Name, Field<Value>> };
}

export function nameProperty(example: string): TextKind & Stored<'name', string> {
  const fields = stored('name', nameField('Name', LIMITS.treeName));
  return { key: 'name', label: 'Name', kind: 'name', example, alwaysShown: true, ...fields };
}

export function textProperty<Key extends string>(
  key: Key,
  label: string,
  hints: Pick<TextKind, 'example' | 'suggestions'>,
): TextKind & Stored<Key, string | null> {
  return { key, label, kind: 'text', ...hints, ...stored(key, orNull(textField(label))) };
}

export function dayProperty<Key extends string>(
  key: Key,
  label: string,
): PlainKind & Stored<Key, Day | null> {
  return { key, label, kind: 'day', ...stored(key, orNull(dayField(label))) };
}

export function yearProperty<Key extends string>(
  key: Key,
  label: string,
): PlainKind & Stored<Key, number | null> {
  return { key, label, kind: 'year', ...stored(key, orNull(numberField(label, RANGES.year))) };
}

export function lengthProperty<Name extends string>(
  key: string,
  label: string,
  range: Range,
  sides: Record<Name, string>,
): LengthKind & Stored<Name, number | null> {
  const fields = Object.fromEntries(
    Object.entries<string>(sides).map(([name, side]) => [
      name,
      orNull(numberField(side, range, 'cm')),
    ]),
  ) as Record<Name, Field<number | null>>;
  return { key, label, kind: 'length', range, sides, fields };
}

/** One length that is followed over the years: it gets a chart and a place in a measuring round. */
export function measureProperty<Key extends string>(
  key: Key,
  label: string,
): LengthKind & Stored<Key, number | null> {
  return lengthProperty(key, label, RANGES.size, { [key]: label } as Record<Key, string>);
}

export function linkProperty<Kind extends 'garden' | 'substrate'>(
  kind: Kind,
  label: string,
): PlainKind & Stored<`${Kind}Id`, string | null> {
  return { key: kind, label, kind, ...stored(`${kind}Id` as const, orNull(idField)) };
}
