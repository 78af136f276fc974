import { NotPossible, type Collection } from './collection';
import { fieldsOf, findProperty, type Property } from './properties';
import type { Garden, PropertyChange, Substrate, Tree } from './rows';
import { fieldsOfKey, treeValues, type OwnKey, type TreeValues } from './tree-values';

/** Where the names of gardens and mixes are looked up. */
export interface Names {
  gardens: { get(id: string): Garden | undefined };
  substrates: { get(id: string): Substrate | undefined };
}

/**
 * A value as a change entry stores it: centimetres and names, so that it still reads right after the
 * units change or a garden is deleted. No value is the empty text.
 */
export interface LoggedValue {
  text: string;
  /** The garden or mix that the text names. */
  id?: string | undefined;
}

const BY = '×';

export const isLink = (key: string): key is 'garden' | 'substrate' =>
  key === 'garden' || key === 'substrate';

export function recipeOf(
  { components }: Substrate,
  number: (n: number) => string = String,
): string {
  return components.map(({ type, parts }) => `${type} ${number(parts)}`).join(', ');
}

const withRecipe = (mix: Substrate): string => `${mix.name} (${recipeOf(mix)})`;

export function loggedValue(key: string, values: TreeValues, names: Names): LoggedValue {
  const parts = fieldsOfKey(key).map((field) => values[field as OwnKey] ?? '');
  const text = parts.every((part) => part === '') ? '' : parts.join(BY);
  if (!isLink(key)) return { text };
  const mix = key === 'substrate' ? names.substrates.get(text) : undefined;
  const name = key === 'garden' ? names.gardens.get(text)?.name : mix && withRecipe(mix);
  return name === undefined ? { text: '' } : { text: name, id: text };
}

/** A tree's present value, as `loggedValue` words it. */
export function loggedText({ key }: Property, tree: Tree, names: Names): string {
  return loggedValue(key, treeValues(tree), names).text;
}

/** A property's change to this value, with no old value yet. */
export function changeTo(field: string, value: LoggedValue): PropertyChange {
  return withNewValue({ field, from: '', to: '' }, value);
}

export function withNewValue<Change extends PropertyChange>(
  change: Change,
  { text, id }: LoggedValue,
): Change {
  const { toId: _, ...rest } = change;
  return { ...rest, to: text, ...(id && { toId: id }) } as Change;
}

export const newValueOf = ({ to, toId }: PropertyChange): LoggedValue => ({ text: to, id: toId });

export const oldValueOf = ({ from, fromId }: PropertyChange): LoggedValue => ({
  text: from,
  id: fromId,
});

export function isSameValue(a: LoggedValue, b: LoggedValue): boolean {
  return a.id && b.id ? a.id === b.id : a.text === b.text;
}

export function loggedLengths(text: string): (number | null)[] {
  return text.split(BY).map((side) => (side === '' ? null : Number(side)));
}

/** The reverse of `loggedValue`. A garden or mix that is not there reads as none. */
export function valuesFrom(key: string, { text, id }: LoggedValue, names: Names): TreeValues {
  const property = findProperty(key);
  if (!property) return { [key]: text || null };
  const valueAt = (index: number): string | number | null => {
    if (text === '') return null;
    if (isLink(key)) return names[`${key}s`].get(id ?? '')?.id ?? null;
    const isNumber = property.kind === 'length' || property.kind === 'year';
    return isNumber ? (loggedLengths(text)[index] ?? null) : text;
  };
  return Object.fromEntries(fieldsOf(property).map((field, index) => [field, valueAt(index)]));
}

/** The first release's entries hold a name and no id. A mix's recipe may have changed since. */
function namedBy(key: 'garden' | 'substrate', text: string, all: Collection): { id: string }[] {
  if (key === 'garden') return [...all.gardens.values()].filter(({ name }) => name === text);
  const mixes = [...all.substrates.values()];
  const unchanged = mixes.filter((mix) => withRecipe(mix) === text);
  if (unchanged.length > 0) return unchanged;
  return mixes.filter(
    ({ name }) => text.startsWith(`${name} (`) && !text.slice(name.length).includes(') ('),
  );
}

/** As `valuesFrom`, for a value that the keeper asks for: it says why one cannot be had. */
export function valuesToRestore(key: string, value: LoggedValue, all: Collection): TreeValues {
  const { text, id } = value;
  if (!isLink(key) || text === '') return valuesFrom(key, value, all);
  const [match, another] = id ? [all[`${key}s`].get(id)] : namedBy(key, text, all);
  if (!match) throw new NotPossible(`The ${key} “${text}” is no longer there.`);
  if (another)
    throw new NotPossible(`More than one ${key} is called “${text}”. Choose it in Edit.`);
  return valuesFrom(key, { text, id: match.id }, all);
}
