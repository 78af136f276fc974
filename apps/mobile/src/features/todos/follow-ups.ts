import { addDays, FOLLOW_UP_DAYS, planFollowUp, type Some, type TreeRecord } from '@bonsai/domain';
import type { Action } from '@/components/Button';
import { attempt } from '@/components/overlay/toast';
import { nearDay } from '@/core/format';
import { moment } from '@/services/device/moment';
import { commit, onTrees } from '../saving/commit';
import { spanText } from './due-text';

/** What the bar offers to plan after this work, such as "Check in 6 weeks" and "4 weeks". */
export function followUpOffers(records: Some<TreeRecord>, offers: () => Action[]): Action[] {
  const [{ type, date }] = records;
  const [verb, planned] = type === 'wire' ? ['Check', 'Wire check'] : ['Again', 'Next treatment'];
  const { today } = moment();
  // Work that is written up long afterwards has nothing left to plan.
  const spans = (FOLLOW_UP_DAYS[type] ?? []).filter((days) => addDays(date, days) >= today);
  return spans.map((days, index) => ({
    label: index === 0 ? `${verb} in ${spanText(days)}` : spanText(days),
    onPress: () =>
      attempt(() =>
        commit(
          onTrees(`${planned} due ${nearDay(addDays(date, days), today)}`),
          (view, now) => planFollowUp(records, days, view, now),
          { offers },
        ),
      ),
  }));
}
