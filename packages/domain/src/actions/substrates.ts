import type { Moment } from '../model/collection';
import { LIMITS } from '../model/limits';
import type { Substrate } from '../model/rows';
import { create, remove, type Create, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { copyName } from './new-rows';

export type Mix = Pick<Substrate, 'name' | 'components'>;

export function addSubstrate({ name, components }: Mix, moment: Moment): [Create<'substrates'>] {
  return [create('substrates', { id: moment.newId(), name, components, createdAt: moment.now })];
}

export function editSubstrate(opened: Substrate, mix: Mix): Write[] {
  return updateChanged('substrates', opened, mix);
}

export function cloneSubstrate({ name, components }: Substrate, moment: Moment): Write[] {
  return addSubstrate({ name: copyName(name, LIMITS.shortText), components }, moment);
}

export function deleteSubstrate(substrate: Substrate): Write[] {
  return [remove('substrates', substrate)];
}
