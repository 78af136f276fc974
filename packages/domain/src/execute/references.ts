import { fieldValue, type Table } from '../model/rows';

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
  { table: 'bonsai', field: 'tagIds', target: 'tags', onDelete: 'unlist', checked: false },
  { table: 'bonsai', field: 'coverPhotoId', target: 'photos', onDelete: 'clear', checked: false },
  { table: 'records', field: 'bonsaiId', target: 'bonsai', onDelete: 'cascade', checked: true },
  { table: 'records', field: 'photoIds', target: 'photos', onDelete: 'unlist', checked: false },
  { table: 'todos', field: 'bonsaiId', target: 'bonsai', onDelete: 'cascade', checked: true },
  { table: 'photos', field: 'bonsaiId', target: 'bonsai', onDelete: 'cascade', checked: true },
];

/** The ids that a row, or the part of one that a write sets, holds in this field. */
export function idsIn(values: object, { field }: Reference): string[] {
  const value = fieldValue(values, field) as string | string[] | null | undefined;
  return typeof value === 'string' ? [value] : (value ?? []);
}
