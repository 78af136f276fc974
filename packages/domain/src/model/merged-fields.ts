import { fieldValue } from './rows';

export type MergeShape = 'lines' | 'list' | 'map';

/**
 * The fields, of any table, that two devices can change at once with both changes standing. Text is
 * merged by its lines, a list of texts by its members and a map by its keys. None of them is ever null.
 */
export const MERGED_FIELDS: Readonly<Partial<Record<string, MergeShape>>> = {
  story: 'lines',
  photoIds: 'list',
  tagIds: 'list',
  visibleProperties: 'list',
  choices: 'list',
  ownValues: 'map',
  propertyDays: 'map',
  propertyTimes: 'map',
  walkIndexes: 'map',
  details: 'map',
};

/** What the writer saw in each merged field that an update sets. */
export function baseFor<Values extends object>(
  seen: Values,
  set: Partial<Values>,
): { base?: Partial<Values> } {
  const names = Object.keys(set).filter((name) => MERGED_FIELDS[name]);
  if (names.length === 0) return {};
  const base = Object.fromEntries(names.map((name) => [name, fieldValue(seen, name)]));
  return { base: base as Partial<Values> };
}
