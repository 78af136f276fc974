import type { Day } from '../model/day';
import { groupBy } from '../model/group-by';
import { isTallyOfDetails, kindKeyIn, kindKeyOf, type KindKey } from '../model/kind-keys';
import { compareText } from '../model/row-order';
import type { TreeRecord } from '../model/rows';
import { detailTexts } from '../model/work-kinds';
import { lastDone, type Summaries } from './summary';

/** Trees that were worked on in one save. */
export interface WorkedTogether {
  treeIds: readonly string[];
  savedAtMs: number;
}

/** For each tally, the saves that were last on any of these trees, newest first. */
function lastSaves(
  treeIds: readonly string[],
  summaries: Summaries,
): [tallyKey: string, saves: WorkedTogether[]][] {
  const lasts = treeIds.flatMap((treeId) =>
    Object.entries(summaries.get(treeId)?.records ?? {}).map(([key, tally]) => {
      const [, day = '', savedAtMs = 0] = tally ?? [];
      return { key, treeId, day, savedAtMs };
    }),
  );
  return [...groupBy(lasts, ({ key }) => key)].map(([key, ofKind]) => [
    key,
    [...groupBy(ofKind, ({ day, savedAtMs }) => `${day}/${savedAtMs}`).values()]
      .sort(([a], [b]) => compareText(b.day, a.day) || b.savedAtMs - a.savedAtMs)
      .map((save) => ({ treeIds: save.map(({ treeId }) => treeId), savedAtMs: save[0].savedAtMs })),
  ]);
}

/**
 * The last time that several of these trees, but not all, were worked on together. The summaries tell
 * it for the last work of each kind, on any device. `picked` are this device's last choices, which
 * outlast a later watering of every tree.
 */
export function lastPartOf(
  treeIds: readonly string[],
  summaries: Summaries,
  picked: readonly WorkedTogether[],
): readonly string[] | undefined {
  const among = new Set(treeIds);
  const told = lastSaves(treeIds, summaries).flatMap(([key, saves]) =>
    key === 'propertyChange' ? [] : saves.slice(0, 1),
  );
  return [...told, ...picked]
    .sort((a, b) => b.savedAtMs - a.savedAtMs)
    .map((save) => save.treeIds.filter((id) => among.has(id)))
    .find((part) => part.length > 1 && part.length < among.size);
}

/** Where the newest records with details are: for each kind, one tree from each of its last saves. */
export function sourcesOfDetails(
  treeIds: readonly string[],
  summaries: Summaries,
  saves: number,
): { tallyKey: string; kind: KindKey; treeIds: string[] }[] {
  return lastSaves(treeIds, summaries)
    .filter(([key]) => isTallyOfDetails(key))
    .map(([tallyKey, last]) => ({
      tallyKey,
      kind: kindKeyIn(tallyKey),
      treeIds: last.slice(0, saves).flatMap((save) => save.treeIds.slice(0, 1)),
    }));
}

/** The first record of each different entry, such as "Fertilise · Biogold, 6 pellets". */
export function distinctEntries(records: readonly TreeRecord[]): TreeRecord[] {
  const entryOf = (record: TreeRecord): string =>
    JSON.stringify([kindKeyOf(record), detailTexts(record)]);
  return [...groupBy(records, entryOf).values()].map(([first]) => first);
}

/** How many of these trees last had this work on this day. */
export function countDoneOn(
  day: Day,
  kind: KindKey,
  treeIds: readonly string[],
  summaries: Summaries,
): number {
  return treeIds.filter((id) => lastDone(summaries.get(id), kind) === day).length;
}
