import type { Collection, Moment } from '../model/collection';
import { daysAfter } from '../model/day';
import type { Some } from '../model/group-by';
import type { TreeRecord } from '../model/rows';
import { labelsOf } from '../model/work-types';
import type { Write } from '../wire/writes';
import { planWork, type Plan } from './todos';

/** The days after which each type of work can be followed up, the usual choice first. */
export const FOLLOW_UP_DAYS: Partial<Record<TreeRecord['type'], readonly number[]>> = {
  wire: [42, 28, 56],
  pest: [10],
};

/** Plans the check of wire that was just put on, or other work again. It counts from the work's day. */
export function planFollowUp(
  records: Some<TreeRecord>,
  days: number,
  collection: Collection,
  moment: Moment,
): Write[] {
  const [{ type, kindId, date }] = records;
  const work =
    type === 'wire'
      ? { type: 'unwire', title: 'Check the wire', checkDays: days }
      : { type, kindId, title: labelsOf(type).action };
  const plan = { ...work, dueOn: daysAfter(date, days), repeatDays: null } as Plan;
  const treeIds = records.map(({ bonsaiId }) => bonsaiId);
  return planWork(treeIds, plan, collection, moment);
}
