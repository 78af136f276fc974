import { addDays, isDay, type Day, type TreeRecord } from '@bonsai/domain';
import { currentDay } from '@/core/clock';
import { readHistory } from '@/stores/history';

/** The change entries that a backdated edit must not overrule. An edit dated today has none. */
export async function entriesAfter(treeIds: readonly string[], date: Day): Promise<TreeRecord[]> {
  if (!isDay(date) || date >= currentDay()) return [];
  const from = addDays(date, 1);
  return (await readHistory({ table: 'records', treeIds, kind: 'propertyChange', from })).rows;
}
