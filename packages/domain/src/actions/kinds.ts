import { NotPossible, type Collection, type Moment } from '../model/collection';
import type { KindFields } from '../model/kind-keys';
import { LIMITS } from '../model/limits';
import type { KindRow } from '../model/rows';
import { allKinds, orderedKindRows, rowOfKind, type Kinds } from '../model/work-kinds';
import { labelsOf } from '../model/work-types';
import { create, createOnce, type Create, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { nextSortIndex, shiftInOrder } from './sort-index';

type WithKinds = Pick<Collection, 'kinds'>;

export type KindPlan = Pick<KindRow, 'name' | 'icon' | 'type'>;

/** Work that many keepers do and the spec's types do not tell apart. */
export const SUGGESTED_KINDS: readonly KindPlan[] = [
  { name: 'Defoliate', icon: 'fallenLeaf', type: 'prune' },
  { name: 'Decandle', icon: 'candle', type: 'pinch' },
  { name: 'Deadwood', icon: 'deadwood', type: 'prune' },
  { name: 'Graft', icon: 'graft', type: 'note' },
  { name: 'Air-layer', icon: 'airLayer', type: 'note' },
  { name: 'Flowering', icon: 'flower', type: 'note' },
  { name: 'Show', icon: 'rosette', type: 'note' },
];

/** A kind is never deleted, and keeps the type that it counts as, since its records hold that type. */
export function addKind(plan: KindPlan, { kinds }: WithKinds, moment: Moment): [Create<'kinds'>] {
  if (allKinds(kinds).filter(({ kindId }) => kindId).length >= LIMITS.ownKinds) {
    throw new NotPossible(`You can have at most ${LIMITS.ownKinds} kinds of work of your own.`);
  }
  const sortIndex = nextSortIndex(orderedKindRows(kinds));
  const row = { id: moment.newId(), ...plan, sortIndex, hiddenAt: null, createdAt: moment.now };
  return [create('kinds', row)];
}

/**
 * A built-in kind gets its row as it was before any change, and then the change. So two devices that
 * each change it for the first time both stand.
 */
function withRowsStored(updates: Write[], kinds: Kinds): Write[] {
  const ids = new Set(updates.flatMap((write) => ('id' in write ? [write.id] : [])));
  const missing = orderedKindRows(kinds).filter(({ id }) => ids.has(id) && !kinds.has(id));
  return [...missing.map((row) => createOnce('kinds', row)), ...updates];
}

function changeKind(kind: KindFields, values: Partial<KindRow>, kinds: Kinds): Write[] {
  return withRowsStored(updateChanged('kinds', rowOfKind(kind, kinds), values), kinds);
}

/** A built-in kind that gets its first name back has its past tense again. */
export function editKind(
  kind: KindFields,
  { name, icon }: Omit<KindPlan, 'type'>,
  { kinds }: WithKinds,
): Write[] {
  const isFirstName = !kind.kindId && name === labelsOf(kind.type).action;
  const values = { name: isFirstName ? '' : name, icon: icon === kind.type ? '' : icon };
  return changeKind(kind, values, kinds);
}

export function showKind(
  kind: KindFields,
  shown: boolean,
  { kinds }: WithKinds,
  moment: Moment,
): Write[] {
  return changeKind(kind, { hiddenAt: shown ? null : moment.now }, kinds);
}

export function shiftKind(kind: KindFields, step: number, { kinds }: WithKinds): Write[] {
  const { id } = rowOfKind(kind, kinds);
  return withRowsStored(shiftInOrder('kinds', orderedKindRows(kinds), id, step), kinds);
}
