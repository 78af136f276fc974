import { lastDayOf, withMonthHeadings, type Month, type Tree } from '@bonsai/domain';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { Action } from '@/components/Button';
import { ChipRow, ToggleChip } from '@/components/Chip';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { formatMonth } from '@/core/calendar-format';
import { HistoryList } from './HistoryList';
import { pickMonth } from './pick-month';
import { useHistoryList } from './use-history-list';
import { useWorkFilter, WorkFilterChips } from './WorkFilterChips';

interface Props extends Pick<ComponentProps<typeof HistoryList>, 'reach' | 'fab'> {
  trees: readonly Tree[];
  gardenId?: string;
  /** What it says while there are no records. */
  empty: { heading: string; line: string; action: Action | undefined };
}

/** A history with its chips, which can be made to begin at an earlier month. */
export function HistoryTab({ trees, gardenId, empty, ...list }: Props): ReactNode {
  const [month, setMonth] = useState<Month>();
  const treeIds = trees.map(({ id }) => id);
  const chips = useWorkFilter(treeIds);
  const { filter } = chips;
  const history = useHistoryList({ trees, gardenId, filter, until: month && lastDayOf(month) });
  const isNarrowed = month !== undefined || filter.kind !== undefined || filter.hidesWatering;
  const controls = (
    <>
      <WorkFilterChips {...chips} />
      {month && (
        <ChipRow gutter>
          <ToggleChip
            icon="calendar"
            label={`${formatMonth(month)} and before`}
            on
            onPress={() => setMonth(undefined)}
          />
        </ChipRow>
      )}
    </>
  );
  return (
    <>
      {controls}
      <HistoryList
        // A list that begins elsewhere is shown from its top.
        key={[month, filter.kind, filter.hidesWatering].join()}
        {...list}
        rows={withMonthHeadings(history.rows ?? [])}
        history={history}
        onJump={(shown) => pickMonth(treeIds, { shown, years: [], onPick: setMonth })}
        ListEmptyComponent={
          <HistoryEmpty
            log={history}
            {...empty}
            {...(isNarrowed && { heading: NO_SUCH_RECORDS })}
          />
        }
      />
    </>
  );
}

export const NO_SUCH_RECORDS = 'No such records here';
