import {
  batchesOf,
  batchKey,
  batchTitle,
  showChange,
  treeIdsOf,
  type Day,
  type Some,
  type TreeRecord,
} from '@bonsai/domain';
import { useMemo, type ReactNode } from 'react';
import type { Action } from '@/components/Button';
import { List } from '@/components/List';
import { Meta } from '@/components/Text';
import { capitalise, count, dotted, nearDay } from '@/core/format';
import { useToday } from '@/core/use-today';
import { openBatch, openRecordForm } from '../navigation/destinations';
import { EntryRow } from '@/components/EntryRow';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { useFormats } from '@/stores/formats';
import { useHistoryRows } from '@/stores/history-rows';
import { useWho } from '../tree-names/name-trees';
import { useTypeFilter } from './use-type-filter';

function BatchRow({ records, today }: { records: Some<TreeRecord>; today: Day }): ReactNode {
  const formats = useFormats();
  const who = useWho(treeIdsOf(records));
  const [record] = records;
  const { change, notes, photoIds } = record;
  const detail = dotted(
    records.length === 1 && change && showChange(change, formats),
    notes,
    photoIds.length > 0 && count(photoIds.length, 'photo'),
  );
  return (
    <EntryRow
      icon={record.type}
      title={dotted(batchTitle(records), who)}
      hint="forward"
      onPress={() => openBatch(record)}
    >
      <Meta numberOfLines={4}>{dotted(capitalise(nearDay(record.date, today)), detail)}</Meta>
    </EntryRow>
  );
}

/** About a screenful of days, when every tree gets a record on each. */
const RECORDS_PER_TREE = 12;

export function GardenHistoryTab({
  treeIds,
  addTree,
}: {
  treeIds: readonly string[];
  addTree: Action;
}): ReactNode {
  const today = useToday();
  const [kind, chips] = useTypeFilter(treeIds);
  const log = useHistoryRows('records', treeIds, {
    kind,
    pageSize: Math.max(60, treeIds.length * RECORDS_PER_TREE),
  });
  const batches = useMemo(() => batchesOf(log.rows ?? []), [log.rows]);
  const add = {
    label: `Record on ${count(treeIds.length, 'tree')}`,
    onPress: () => openRecordForm({ treeIds }),
  };
  return (
    <>
      {chips}
      <List
        data={batches}
        keyExtractor={([record]) => batchKey(record)}
        renderItem={({ item }) => <BatchRow records={item} today={today} />}
        onEndReached={log.loadMore}
        ListEmptyComponent={
          <HistoryEmpty
            log={log}
            heading="No records yet"
            line="Work on this garden’s trees is kept here."
            action={treeIds.length > 0 ? add : addTree}
          />
        }
      />
    </>
  );
}
