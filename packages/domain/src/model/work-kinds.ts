import type { Collection } from './collection';
import { derivedId } from './derived-id';
import { kindFieldsOf, kindKeyOf, type KindFields, type KindKey } from './kind-keys';
import { bySortIndex } from './row-order';
import type { KindRow, TreeRecord } from './rows';
import { detailKeysOf, labelsOf, WORK_TYPES, type DetailField, type WorkType } from './work-types';

export type Kinds = Collection['kinds'];

/** A kind of work, built in or the keeper's own, as the keeper has named it. */
export interface WorkKind {
  key: KindKey;
  /** The spec's type that it counts as. */
  type: WorkType;
  /** Null for a built-in kind. */
  kindId: string | null;
  /** As a tile names it. */
  name: string;
  /** As the history tells of it. A name of the keeper's has no past tense, and stays as it is. */
  done: string;
  icon: string;
  /** It has no tile, but its records and to-dos stay. */
  hidden: boolean;
  details: readonly DetailField[];
  notesExample: string;
}

/** The keeper's changes to a built-in tile are kept in a row whose id every device derives alike. */
const BUILT_IN_IDS = new Map<string, string>(
  WORK_TYPES.map((type) => [type, derivedId('kind', type)]),
);

/** A kind's row. A built-in kind that was never changed has none stored, and gets this one. */
export function rowOfKind({ type, kindId }: KindFields, kinds: Kinds): KindRow {
  const own = kinds.get(kindId ?? '');
  if (own?.type === type) return own;
  const id = BUILT_IN_IDS.get(type) ?? '';
  return (
    kinds.get(id) ?? {
      id,
      type: type as WorkType,
      name: '',
      icon: '',
      sortIndex: WORK_TYPES.indexOf(type as WorkType),
      hiddenAt: null,
      createdAt: '1970-01-01T00:00:00.000Z',
    }
  );
}

const isOwn = ({ id, type }: KindRow): boolean => id !== '' && id !== BUILT_IN_IDS.get(type);

/** What the row of a built-in kind held before any change. An own kind has none. */
export function builtInRowOf(row: KindRow): KindRow | undefined {
  return isOwn(row) ? undefined : rowOfKind({ type: row.type }, new Map());
}

function kindFrom(row: KindRow): WorkKind {
  const { type, name, icon, hiddenAt } = row;
  const { action, done, details = [], notesExample } = labelsOf(type);
  const kindId = isOwn(row) ? row.id : null;
  return {
    key: kindKeyOf({ type, kindId }),
    type,
    kindId,
    name: name || action,
    done: name || done,
    icon: icon || type,
    hidden: hiddenAt !== null,
    details,
    notesExample: kindId ? 'How it went' : notesExample,
  };
}

/** The kind of a record or a to-do. One whose own kind is not there goes by its type. */
export function kindOfWork(work: KindFields, kinds: Kinds): WorkKind {
  return kindFrom(rowOfKind(work, kinds));
}

export function kindByKey(key: KindKey, kinds: Kinds): WorkKind {
  return kindOfWork(kindFieldsOf(key), kinds);
}

export function orderedKindRows(kinds: Kinds): KindRow[] {
  const builtIn = WORK_TYPES.map((type) => rowOfKind({ type }, kinds));
  return [...builtIn, ...[...kinds.values()].filter(isOwn)].sort(bySortIndex);
}

/** The one list of kinds of work, in the keeper's order and with the hidden ones. */
export function allKinds(kinds: Kinds): WorkKind[] {
  return orderedKindRows(kinds).map(kindFrom);
}

/** The kinds that have a tile. */
export function shownKinds(kinds: Kinds): WorkKind[] {
  return allKinds(kinds).filter(({ hidden }) => !hidden);
}

/** A record's details in the order of its form, and then those that only a newer release knows. */
export function detailTexts({ type, details }: Pick<TreeRecord, 'type' | 'details'>): string[] {
  return [...new Set([...detailKeysOf(type), ...Object.keys(details)])].flatMap(
    (key) => details[key] || [],
  );
}
