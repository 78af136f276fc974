import {
  batchKey,
  countsAs,
  firstDayOf,
  groupBy,
  kindKeyOf,
  LAST_DAY,
  lastDayOf,
  monthOf,
  SHORTEST_RUN,
  type CountedWatering,
  type Day,
  type HistoryEntry,
  type HistoryParts,
  type KindKey,
  type Month,
  type RecordScope,
  type TreeRecord,
} from '@bonsai/domain';
import { partIn, yearIn, type MonthIndex, type PartKey, type YearOutline } from './month-index';
import { partOf, PARTS_OF, type IndexedTable, type Outline, type Part } from './month-lines';
import { treeLookup, type TreeSet } from './tree-numbers';
import type { UnsentEntries } from './unsent-entries';

export interface MonthsQuery {
  treeIds: readonly string[];
  /** Records unless it says otherwise. Of to-dos, only the done ones with a title are there. */
  table?: IndexedTable;
  parts?: readonly Part[] | undefined;
  kind?: KindKey | undefined;
  /** Whole months are read, from this one backwards. */
  lastMonth?: Month | undefined;
  /** Only a part of each tree's history, such as its stays in one garden. */
  scope?: RecordScope | undefined;
  /** Gives those of an entry's trees that are wanted. */
  select?: (record: TreeRecord, treeIds: readonly string[]) => readonly string[];
  /** A month with only routine watering is counted in place of being read, if this allows it. */
  mayCount?: ((month: Month) => boolean) | undefined;
  /** Stop at the end of the month that brings this many pieces of work. */
  limit: number;
}

export interface MonthsPage extends HistoryParts {
  /** The pieces of work that counted towards the limit. */
  size: number;
  /** The years that the collection has records of, newest first. */
  years: readonly string[];
}

function countWatering(
  { counts = {} }: Outline,
  isWanted: (set: TreeSet) => boolean,
): CountedWatering {
  const total = { count: 0, first: LAST_DAY, last: '' };
  for (const [set, [count, first, last]] of Object.entries(counts)) {
    if (!isWanted(set)) continue;
    total.count += count;
    if (first < total.first) total.first = first;
    if (last > total.last) total.last = last;
  }
  return total;
}

/** The one read behind every history, the calendar and the search. */
export async function readMonths(
  index: MonthIndex,
  query: MonthsQuery,
  unsent: UnsentEntries,
): Promise<MonthsPage> {
  const { table = 'records', kind, scope, select, mayCount, limit } = query;
  const parts: readonly Part[] = query.parts ?? PARTS_OF[table];
  const lastMonth = query.lastMonth ?? monthOf(LAST_DAY);
  const root = await index.root();
  const wanted = new Set(query.treeIds);
  const treesIn = treeLookup(root.treeIds, wanted);
  const isOfKind = (key: KindKey): boolean => kind === undefined || countsAs(key, kind);
  const hasTreeIn = (month: Month, set: TreeSet): boolean =>
    treesIn(set).some(
      (id) => !scope || scope.lastDayWithin(id, firstDayOf(month), lastDayOf(month)),
    );

  const entries: HistoryEntry[] = [];
  const counted: CountedWatering[] = [];
  const pieces = new Set<string>();
  function take(part: Part, record: TreeRecord, all: readonly string[]): void {
    if (all.length === 0 || !isOfKind(kindKeyOf(record))) return;
    const { date, createdAt } = record;
    const here = scope ? all.filter((bonsaiId) => scope.holds({ bonsaiId, date, createdAt })) : all;
    const treeIds = select ? select(record, here) : here;
    if (treeIds[0] === undefined) return;
    const entry = { record: { ...record, bonsaiId: treeIds[0] }, treeIds };
    entries.push(entry);
    // Watering that folds into runs fills no screen.
    if (part !== 'routine' || !mayCount) pieces.add(batchKey(entry.record));
  }

  const unsentIn = groupBy(
    unsent.records.filter((row) => wanted.has(row.bonsaiId) && parts.includes(partOf(table, row))),
    ({ date }) => monthOf(date),
  );
  const outdatedMonths = new Set([...unsent.outdated.keys()].map(monthOf));

  const wantedParts = (month: Month, outline: YearOutline): PartKey[] =>
    parts
      .map((part): PartKey => `${month}/${part}`)
      .filter((key) => outline[key]?.kinds.some(isOfKind) && hasTreeIn(month, outline[key].trees));

  async function readMonth(month: Month, outline: YearOutline): Promise<void> {
    const keys = wantedParts(month, outline);
    const routine = keys.join() === `${month}/routine` ? outline[`${month}/routine`] : undefined;
    const isAsStored = !unsentIn.has(month) && !outdatedMonths.has(month);
    // The newest month is always read, since its newest day is shown unfolded.
    if (routine && isAsStored && entries.length > 0 && mayCount?.(month)) {
      const watering = countWatering(routine, (set) => hasTreeIn(month, set));
      if (watering.count >= SHORTEST_RUN) return void counted.push(watering);
    }
    for (const [key, lines] of await index.lines(keys)) {
      for (const { record, trees } of lines) {
        const [all, outdated] = [treesIn(trees), unsent.outdated.get(record.date)];
        take(partIn(key), record, outdated ? all.filter((id) => !outdated.has(id)) : all);
      }
    }
    for (const row of unsentIn.get(month) ?? []) take(partOf(table, row), row, [row.bonsaiId]);
  }

  const newestFirst = (texts: string[]): string[] => [...new Set(texts)].sort().reverse();
  const years = newestFirst([...root.years, ...[...unsentIn.keys()].map(yearIn)]);
  const page = (readFrom?: Day): MonthsPage => ({
    entries,
    counted,
    readFrom,
    size: pieces.size,
    years,
  });
  let readFrom: Day | undefined;
  for (const year of years.filter((each) => each <= yearIn(lastMonth))) {
    const outline = await index.outline([year]);
    const months = newestFirst([...Object.keys(outline).map(monthOf), ...unsentIn.keys()]).filter(
      (month) => yearIn(month) === year && month <= lastMonth,
    );
    // A search passes over most months, so it fetches a year of them in one trip to the storage.
    if (select && pieces.size < limit) {
      await index.lines(months.flatMap((month) => wantedParts(month, outline)));
    }
    for (const month of months) {
      if (pieces.size >= limit) return page(readFrom);
      await readMonth(month, outline);
      readFrom = firstDayOf(month);
    }
  }
  return page();
}
