import { NotPossible, type Collection, type Moment } from '../model/collection';
import { LIMITS } from '../model/limits';
import { orderedOwnProperties } from '../model/own-properties';
import type { OwnProperty } from '../model/rows';
import { create, type Create, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { nextSortIndex, shiftInOrder } from './sort-index';

type Own = Pick<Collection, 'properties'>;

export type OwnPropertyPlan = Pick<OwnProperty, 'name' | 'kind' | 'unit' | 'choices'>;

export function addOwnProperty(
  plan: OwnPropertyPlan,
  { properties }: Own,
  moment: Moment,
): [Create<'properties'>] {
  if (properties.size >= LIMITS.ownProperties) {
    throw new NotPossible(`You can have at most ${LIMITS.ownProperties} properties of your own.`);
  }
  const sortIndex = nextSortIndex(orderedOwnProperties(properties));
  const row = { id: moment.newId(), ...plan, sortIndex, hiddenAt: null, createdAt: moment.now };
  return [create('properties', row)];
}

/** Its kind stays, since the values that trees hold were read by it. */
export function editOwnProperty(
  opened: OwnProperty,
  { name, unit, choices }: Omit<OwnPropertyPlan, 'kind'>,
): Write[] {
  return updateChanged('properties', opened, { name, unit, choices });
}

/** An own property is never deleted: hiding it keeps its values and its entries. */
export function showOwnProperty(property: OwnProperty, shown: boolean, moment: Moment): Write[] {
  return updateChanged('properties', property, { hiddenAt: shown ? null : moment.now });
}

export function shiftOwnProperty(id: string, step: -1 | 1, { properties }: Own): Write[] {
  return shiftInOrder('properties', orderedOwnProperties(properties), id, step);
}
