import type { OwnedTable } from '../model/owned';
import { fieldValue, perTable, type Table } from '../model/rows';

export interface Reference {
  table: Table;
  field: string;
  target: Table;
  /** What deleting the target does: takes the row along, clears the field, or shortens its list. */
  onDelete: 'cascade' | 'clear' | 'unlist';
  /** The target must be a row that the account has, or has had. */
  checked: boolean;
}

export const REFERENCES: readonly Reference[] = [
  { table: 'bonsai', field: 'gardenId', target: 'gardens', onDelete: 'clear', checked: true },
  { table: 'bonsai', field: 'substrateId', target: 'substrates', onDelete: 'clear', checked: true },
  { table: 'bonsai', field: 'tagIds', target: 'tags', onDelete: 'unlist', checked: true },
  { table: 'bonsai', field: 'coverPhotoId', target: 'photos', onDelete: 'clear', checked: false },
  { table: 'records', field: 'bonsaiId', target: 'bonsai', onDelete: 'cascade', checked: true },
  { table: 'records', field: 'photoIds', target: 'photos', onDelete: 'unlist', checked: false },
  { table: 'todos', field: 'bonsaiId', target: 'bonsai', onDelete: 'cascade', checked: true },
  { table: 'photos', field: 'bonsaiId', target: 'bonsai', onDelete: 'cascade', checked: true },
];

/** The references that each table's rows must have right. */
export const CHECKED_REFERENCES = perTable((table) =>
  REFERENCES.filter((reference) => reference.checked && reference.table === table),
);

/** The references whose rows outlive their target, and only lose the link. */
export const CLEARED_REFERENCES = REFERENCES.filter(({ onDelete }) => onDelete !== 'cascade');

/** The reference by which a row of this table belongs to its tree. */
export function ownerReference(table: OwnedTable): Reference {
  return REFERENCES.find((each) => each.table === table && each.field === 'bonsaiId') as Reference;
}

/** The field's value once it no longer names the rows that are gone. */
export function withoutTargets(
  values: object,
  reference: Reference,
  goneIds: readonly string[],
): string[] | null {
  if (reference.onDelete !== 'unlist') return null;
  return idsIn(values, reference).filter((id) => !goneIds.includes(id));
}

/** Clears each link to a row that is gone. Gives nothing if the values would have gone with that row. */
export function withoutGoneTargets<Values extends object>(
  values: Values,
  references: readonly Reference[],
  isGone: (id: string, reference: Reference) => boolean,
): Values | undefined {
  let kept = values;
  for (const reference of references) {
    const gone = idsIn(values, reference).filter((id) => isGone(id, reference));
    if (gone.length === 0) continue;
    if (reference.onDelete === 'cascade') return undefined;
    kept = { ...kept, [reference.field]: withoutTargets(values, reference, gone) };
  }
  return kept;
}

/** The ids that a row, or the part of one that a write sets, holds in this field. */
export function idsIn(values: object, { field }: Reference): string[] {
  const value = fieldValue(values, field) as string | string[] | null | undefined;
  return typeof value === 'string' ? [value] : (value ?? []);
}
