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

/** The keys that the records of these trees are counted under. */
export function tallyKeysOf(treeIds: Iterable<string>, summaries: Summaries): string[] {
  const keys = new Set<string>();
  for (const id of treeIds) for (const key in summaries.get(id)?.records) keys.add(key);
  return [...keys];
}

/** The saves of one tally that were last on any of these trees, newest first. */
function lastSaves(
  key: string,
  treeIds: readonly string[],
  summaries: Summaries,
): WorkedTogether[] {
  const saves = new Map<string, { day: Day; savedAtMs: number; treeIds: string[] }>();
  for (const treeId of treeIds) {
    const tally = summaries.get(treeId)?.records[key];
    if (!tally) continue;
    const [day, savedAtMs] = [tally[1], tally[2] ?? 0];
    const save = saves.get(`${day}/${savedAtMs}`);
    if (save) save.treeIds.push(treeId);
    else saves.set(`${day}/${savedAtMs}`, { day, savedAtMs, treeIds: [treeId] });
  }
  return [...saves.values()].sort((a, b) => compareText(b.day, a.day) || b.savedAtMs - a.savedAtMs);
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
  const told = tallyKeysOf(treeIds, summaries).flatMap((key) =>
    key === 'propertyChange' ? [] : lastSaves(key, treeIds, summaries).slice(0, 1),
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
  return tallyKeysOf(treeIds, summaries)
    .filter(isTallyOfDetails)
    .map((tallyKey) => ({
      tallyKey,
      kind: kindKeyIn(tallyKey),
      treeIds: lastSaves(tallyKey, treeIds, summaries)
        .slice(0, saves)
        .flatMap((save) => save.treeIds.slice(0, 1)),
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
