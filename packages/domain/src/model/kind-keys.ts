import type { TreeRecord } from './rows';
import type { RecordType } from './work-types';

/** Names a kind of work in forms, filters and addresses: a type, or `type/id` for the keeper's own. */
export type KindKey = string;

/** The fields by which a record or a to-do names its kind. */
export interface KindFields<Type extends RecordType = RecordType> {
  type: Type;
  kindId?: string | null | undefined;
}

export const kindKeyOf = ({ type, kindId }: KindFields): KindKey =>
  kindId ? `${type}/${kindId}` : type;

const WITH_DETAILS = '+';

export function hasDetails({ details }: Pick<TreeRecord, 'details'>): boolean {
  // A sync asks this of every record, so no list of the keys is made.
  for (const _ in details) return true;
  return false;
}

/** Records are counted by kind. Those with details are counted apart, so they are found without a search. */
export const tallyKeyOf = (record: TreeRecord): string =>
  kindKeyOf(record) + (hasDetails(record) ? WITH_DETAILS : '');

export const isTallyOfDetails = (tallyKey: string): boolean => tallyKey.endsWith(WITH_DETAILS);

export const kindKeyIn = (tallyKey: string): KindKey => tallyKey.replace(WITH_DETAILS, '');

export function kindFieldsOf(key: KindKey): { type: RecordType; kindId: string | null } {
  const [type, kindId = null] = key.split('/');
  return { type: type as RecordType, kindId };
}

/** Whether what is counted under a key is of the wanted kind. A type takes in the kinds that count as it. */
export function countsAs(tallyKey: string, wanted: KindKey): boolean {
  return (
    tallyKey.startsWith(wanted) && ['', '/', WITH_DETAILS].includes(tallyKey.charAt(wanted.length))
  );
}
