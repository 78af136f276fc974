import { shownChanges, treeIdsOf, type TreeRecord } from '@bonsai/domain';
import { useCollection, useNames } from './collection';
import { useHistoryRows } from './history-rows';

/**
 * Gives a function that puts its true old value into a change entry among these records. Until the
 * trees' entries are read, an entry shows the old value that it was stored with.
 */
export function useOldValues(records: readonly TreeRecord[]): (record: TreeRecord) => TreeRecord {
  const trees = useCollection((view) => view.trees);
  const names = useNames();
  const treeIds = treeIdsOf(records.filter(({ change }) => change)).sort();
  const { rows = [] } = useHistoryRows('records', treeIds, { kind: 'propertyChange' });
  const changes = shownChanges(rows, { trees, ...names });
  return (record) => {
    const change = changes.get(record.id);
    return change && change.to === record.change?.to ? { ...record, change } : record;
  };
}
