import {
  dayInId,
  groupBy,
  treeIdsOf,
  type OwnedRow,
  type OwnedTable,
  type Place,
} from '@bonsai/domain';
import type { Cache } from './cache';

/**
 * The stored rows at these places. With `anywhere`, one that is not there is sought in the rest of
 * its tree's history, since another device may have changed its day.
 */
export async function findRows(
  cache: Cache,
  places: readonly Place[],
  reach?: 'anywhere',
): Promise<[OwnedTable, OwnedRow][]> {
  const found: [OwnedTable, OwnedRow][] = [];
  const dayToSearch = ({ id, date }: Place): string => dayInId(id) ?? date;
  for (const ofDay of groupBy(places, (place) => place.table + dayToSearch(place)).values()) {
    const [{ table }, date] = [ofDay[0], dayToSearch(ofDay[0])];
    const missing = new Map(ofDay.map((place) => [place.id, place]));
    const search = async (days = {}): Promise<void> => {
      const treeIds = treeIdsOf([...missing.values()]);
      const { rows } = await cache.read({ table, treeIds, ...days });
      for (const row of rows) if (missing.delete(row.id)) found.push([table, row]);
    };
    await search({ from: date, until: date, withRedated: true });
    if (reach && missing.size > 0) await search();
  }
  return found;
}
