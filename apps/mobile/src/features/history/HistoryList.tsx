import { kindByKey, type Day, type HistoryRow, type Month, type RunRow } from '@bonsai/domain';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Icon } from '@/components/icons/Icon';
import { List } from '@/components/List';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMonth } from '@/core/calendar-format';
import { capitalise, count, nearDay, shortDay } from '@/core/format';
import { SPACE, themedStyles } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { useKinds } from '@/stores/collection';
import { iconOf } from '../kinds/kind-icons';
import { PassageRow } from './PassageRow';
import { ThinRow } from './ThinRow';
import type { History } from './use-history-list';
import { WorkHistoryRow, type Reach } from './WorkHistoryRow';

interface MonthProps {
  month: Month;
  onJump: (from: Month) => void;
}

function MonthHeading({ month, onJump }: MonthProps): ReactNode {
  const name = formatMonth(month);
  return (
    <Touchable
      aria-label={`${name}: go to another month`}
      onPress={() => onJump(month)}
      style={useStyles().month}
    >
      <Text kind="name">{name}</Text>
      <Icon name="down" size={16} colour="secondary" />
    </Touchable>
  );
}

interface RunProps {
  run: RunRow;
  today: Day;
  onToggle: (run: RunRow) => void;
}

function Run({ run, today, onToggle }: RunProps): ReactNode {
  const work = kindByKey(run.work, useKinds());
  const { first, day } = run;
  // The month's heading has the year of the last day.
  const span = `${shortDay(first, day)} – ${shortDay(day, day)}`;
  return (
    <ThinRow
      icon={iconOf(work)}
      title={`${work.done} ${count(run.count, 'time')}`}
      when={first === day ? capitalise(nearDay(day, today)) : span}
      hint={run.unfolded ? 'up' : 'down'}
      onPress={() => onToggle(run)}
    />
  );
}

/** A row that is not history, such as a to-do of the Journal's day, comes ready to draw. */
type ListRow = HistoryRow | { kind: 'drawn'; key: string; element: ReactElement };

type ListProps = ComponentProps<typeof List<ListRow>>;

interface Props extends Pick<
  ListProps,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'fab' | 'ref'
> {
  rows: readonly ListRow[];
  history: History;
  reach: Reach;
  /** A month's heading was tapped. */
  onJump: (from: Month) => void;
}

/** The one list of a tree's, a garden's and the Journal's history. */
export function HistoryList({ rows, history, reach, onJump, ...list }: Props): ReactNode {
  const today = useToday();
  const { toggleRun, loadMore } = history;
  function renderItem({ item }: { item: ListRow }): ReactElement {
    if (item.kind === 'drawn') return item.element;
    if (item.kind === 'month') return <MonthHeading month={item.month} onJump={onJump} />;
    if (item.kind === 'run') return <Run run={item} today={today} onToggle={toggleRun} />;
    if (item.kind === 'work') return <WorkHistoryRow row={item} reach={reach} today={today} />;
    return <PassageRow passage={item} today={today} />;
  }
  return (
    <List
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={(row) => (row.kind === 'work' ? row.records[0].type : row.kind)}
      renderItem={renderItem}
      onEndReached={loadMore}
      usualRowHeight={56}
      {...list}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  month: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.s,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.xs,
    paddingHorizontal: SPACE.l,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
}));
