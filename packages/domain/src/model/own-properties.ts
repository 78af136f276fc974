import type { Collection } from './collection';
import { orNull, textField } from './fields';
import { findProperty, PROPERTIES, type Property } from './properties';
import { bySortIndex } from './row-order';
import type { OwnProperty } from './rows';

type OwnProperties = Collection['properties'];

export function orderedOwnProperties(own: OwnProperties): OwnProperty[] {
  return [...own.values()].sort(bySortIndex);
}

/** A kind that only a newer release knows is treated as text. */
function asProperty({ id, name, kind, unit, choices }: OwnProperty): Property {
  const described = { key: id, label: name, fields: { [id]: orNull(textField(name)) } };
  if (kind === 'number') return { ...described, kind, unit };
  if (kind === 'choice') return { ...described, kind, choices };
  return { ...described, kind: 'text', example: '', suggestions: [] };
}

/** The one list of a collection's properties: the built-in ones, then the keeper's own. */
export function propertiesOf({ properties }: Pick<Collection, 'properties'>): Property[] {
  return [...PROPERTIES, ...orderedOwnProperties(properties).map(asProperty)];
}

/** Those of `propertiesOf` that are not hidden. */
export function shownProperties(
  collection: Pick<Collection, 'properties' | 'settings'>,
): Property[] {
  return propertiesOf(collection).filter(({ key, alwaysShown }) => {
    const own = collection.properties.get(key);
    if (own) return own.hiddenAt === null;
    return alwaysShown ?? collection.settings.visibleProperties.includes(key);
  });
}

export function propertyByKey(key: string, own?: OwnProperties): Property | undefined {
  const row = own?.get(key);
  return row ? asProperty(row) : findProperty(key);
}
