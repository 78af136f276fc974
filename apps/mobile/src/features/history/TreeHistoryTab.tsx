import { treeHistory, type Tree } from '@bonsai/domain';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { List } from '@/components/List';
import { useToday } from '@/core/use-today';
import { openRecordForm } from '../navigation/destinations';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { toggled } from '@/core/toggled';
import { useHistoryRows } from '@/stores/history-rows';
import { useOldValues } from '@/stores/old-values';
import { TreeHistoryRow } from './TreeHistoryRow';
import { useTypeFilter } from './use-type-filter';

/** A page of records can fold into a few rows, which the list would never scroll to the end of. */
const ROWS_TO_FILL_SCREEN = 12;

export function TreeHistoryTab({ tree, header }: { tree: Tree; header: ReactElement }): ReactNode {
  const today = useToday();
  const treeIds = [tree.id];
  const [kind, chips] = useTypeFilter(treeIds);
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const log = useHistoryRows('records', treeIds, { kind, pageSize: 200 });
  const photoRows = useHistoryRows('photos', treeIds).rows;
  const photos = useMemo(() => new Map(photoRows?.map((photo) => [photo.id, photo])), [photoRows]);
  const withOldValue = useOldValues(log.rows ?? []);
  // With one type chosen, every record would fold into a single row.
  const rows = treeHistory((log.rows ?? []).map(withOldValue), kind ? 'flat' : unfolded);
  useEffect(() => {
    if (rows.length < ROWS_TO_FILL_SCREEN) log.loadMore();
  });

  const add = (): void => openRecordForm({ treeIds });
  return (
    <List
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => (
        <TreeHistoryRow
          row={item}
          today={today}
          photos={photos}
          unfolded={unfolded.has(item.key)}
          onFold={(key) => setUnfolded(toggled(unfolded, key))}
        />
      )}
      onEndReached={log.loadMore}
      ListHeaderComponent={
        <>
          {header}
          {chips}
        </>
      }
      ListEmptyComponent={
        <HistoryEmpty
          log={log}
          heading="No records yet"
          line="Work that you record on this tree is kept here."
          action={{ label: 'Add the first record', onPress: add }}
        />
      }
      fab={{ icon: 'plus', label: 'Add record', onPress: add }}
    />
  );
}
