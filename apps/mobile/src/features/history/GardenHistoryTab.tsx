import { gardenHistory, isPlace, passagesOf, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import type { Action } from '@/components/Button';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { List } from '@/components/List';
import { useToday } from '@/core/use-today';
import { useHistoryRows } from '@/stores/history-rows';
import { BatchHistoryRow, PassageRow } from './GardenHistoryRows';
import { useTypeFilter } from './use-type-filter';

/** About a screenful of days, when every tree gets a record on each. */
const RECORDS_PER_TREE = 12;

interface Props {
  gardenId: string;
  /** The trees that ever stood here, as far as the filter lets them through. */
  trees: readonly Tree[];
  /** Whether the filter leaves any out. */
  narrowed: boolean;
  /** What the empty list offers. */
  action: Action | undefined;
}

export function GardenHistoryTab({ gardenId, trees, narrowed, action }: Props): ReactNode {
  const today = useToday();
  const treeIds = trees.map(({ id }) => id);
  const [kind, chips] = useTypeFilter(treeIds);
  const log = useHistoryRows('records', treeIds, {
    kind,
    gardenId,
    pageSize: Math.max(60, treeIds.length * RECORDS_PER_TREE),
  });
  const passages = kind && kind !== 'propertyChange' ? [] : passagesOf(gardenId, trees);
  const rows = log.rows ? gardenHistory(gardenId, log.rows, log.hasMore, passages) : [];
  const isWhole = !narrowed && !isPlace(gardenId);
  return (
    <>
      {chips}
      <List
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={(row) => (row.kind === 'batch' ? 'batch' : 'passage')}
        renderItem={({ item }) =>
          item.kind === 'batch' ? (
            <BatchHistoryRow records={item.records} today={today} isWhole={isWhole} />
          ) : (
            <PassageRow passage={item} today={today} />
          )
        }
        onEndReached={log.loadMore}
        ListEmptyComponent={
          <HistoryEmpty
            log={log}
            heading={narrowed || kind ? 'No such records here' : 'No records yet'}
            line="The work that was done in this garden is kept here."
            action={action}
          />
        }
      />
    </>
  );
}
