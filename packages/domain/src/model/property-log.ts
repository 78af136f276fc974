import { NotPossible, type Collection } from './collection';
import { fieldsOf, type Property, type PropertyValues } from './properties';
import type { Substrate } from './rows';

type Names = Pick<Collection, 'gardens' | 'substrates'>;

const BY = '×';

export function recipeOf(
  { components }: Substrate,
  number: (n: number) => string = String,
): string {
  return components.map(({ type, parts }) => `${type} ${number(parts)}`).join(', ');
}

const withRecipe = (mix: Substrate): string => `${mix.name} (${recipeOf(mix)})`;

/**
 * A value as a change entry stores it: centimetres and names, so that it still reads right after the
 * units change or a garden is deleted. No value is the empty text.
 */
export function loggedText(property: Property, tree: PropertyValues, names: Names): string {
  const values = fieldsOf(property).map((field) => tree[field] ?? '');
  if (values.every((value) => value === '')) return '';
  const text = values.join(BY);
  if (property.kind === 'garden') return names.gardens.get(text)?.name ?? '';
  if (property.kind !== 'substrate') return text;
  const mix = names.substrates.get(text);
  return mix ? withRecipe(mix) : '';
}

export function loggedLengths(text: string): (number | null)[] {
  return text.split(BY).map((side) => (side === '' ? null : Number(side)));
}

function onlyMatch(matches: { id: string }[], what: string, text: string): string {
  const [match, another] = matches;
  if (!match) throw new NotPossible(`The ${what} “${text}” is no longer there.`);
  if (another)
    throw new NotPossible(`More than one ${what} is called “${text}”. Choose it in Edit.`);
  return match.id;
}

function linkedId(kind: 'garden' | 'substrate', text: string, names: Names): string {
  if (kind === 'garden') {
    const named = [...names.gardens.values()].filter((garden) => garden.name === text);
    return onlyMatch(named, kind, text);
  }
  const named = [...names.substrates.values()].filter((mix) => text.startsWith(`${mix.name} (`));
  const unchanged = named.filter((mix) => withRecipe(mix) === text);
  return onlyMatch(unchanged.length > 0 ? unchanged : named, kind, text);
}

/** The reverse of `loggedText`. */
export function loggedValues(
  property: Property,
  text: string,
  names: Names,
): Partial<PropertyValues> {
  const { kind } = property;
  const valueAt = (index: number): string | number | null => {
    if (text === '') return null;
    if (kind === 'garden' || kind === 'substrate') return linkedId(kind, text, names);
    return kind === 'length' || kind === 'year' ? (loggedLengths(text)[index] ?? null) : text;
  };
  return Object.fromEntries(fieldsOf(property).map((field, index) => [field, valueAt(index)]));
}
