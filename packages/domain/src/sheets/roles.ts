import type { Collection } from '../model/collection';
import { propertiesOf } from '../model/own-properties';
import { fieldsOf, isMeasure, REPOT_PROPERTIES, type Property } from '../model/properties';
import { DETAIL_FIELDS, fieldLabel } from './columns';
import { headerKey, headerKeysOf } from './header-words';

/** A list of trees, or a log of work. */
export type SheetKind = 'trees' | 'log';

/** What a column can be taken for. */
export interface Role {
  key: string;
  label: string;
  /** The property that its cells give a value of. */
  property?: Property;
  /** The keys of the headers that mean it. */
  headers: string[];
}

type Own = Pick<Collection, 'properties'>;

function role(key: string, label: string, wordsOf: string = key): Role {
  return { key, label, headers: [headerKey(label), ...headerKeysOf(wordsOf)] };
}

/** A pot's sides can come in one column or in three. */
function propertyRoles(property: Property): Role[] {
  const fields = fieldsOf(property);
  return [
    ...(fields.length > 1 ? [role(property.key, property.label)] : []),
    ...fields.map((field) => role(field, fieldLabel(property, field))),
  ].map((each) => ({ ...each, property }));
}

const SKIP: Role = { key: 'skip', label: 'Leave out', headers: [] };

/** Where a column goes that nothing else fits, so that it is not dropped. */
export const FALLBACK_ROLE = { trees: 'new', log: 'notes' } as const;

/** The roles that several columns can have at once. */
export const SHARED_ROLES = ['new', 'notes', 'story', 'tags', 'skip'];

/** The properties that a log can give a value of on its day. */
export const datedProperties = (collection: Own): Property[] =>
  propertiesOf(collection).filter((each) => isMeasure(each) || REPOT_PROPERTIES.includes(each));

export function rolesFor(kind: SheetKind, collection: Own): Role[] {
  if (kind === 'log') {
    return [
      role('date', 'Date'),
      role('tree', 'Tree', 'name'),
      role('treeNumber', 'Tree’s number'),
      role('kind', 'Work'),
      role('notes', 'Notes'),
      ...datedProperties(collection).flatMap(propertyRoles),
      ...DETAIL_FIELDS.map(({ key, label }) => role(`detail:${key}`, label)),
      SKIP,
    ];
  }
  return [
    ...propertiesOf(collection).flatMap(propertyRoles),
    role('tags', 'Tags'),
    role('story', 'Story', 'notes'),
    role('status', 'Status'),
    role('leftOn', 'Left on'),
    role('leavingNote', 'Leaving note'),
    { key: 'new', label: 'Own property', headers: [] },
    SKIP,
  ];
}

/** The keys of the headers that mean these roles in any account, whatever its own properties. */
export function builtInHeaders(kind: SheetKind, isWanted: (role: Role) => unknown): string[] {
  const roles = rolesFor(kind, { properties: new Map() });
  return roles.filter(isWanted).flatMap(({ headers }) => headers);
}
