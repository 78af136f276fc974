import { LAST_DAY, type Day } from '../model/day';
import { groupBy, type Some } from '../model/group-by';
import { kindKeyOf, type KindKey } from '../model/kind-keys';
import { monthOf, type Month } from '../model/month';
import { PROPERTIES } from '../model/properties';
import { compareText } from '../model/row-order';
import type { TreeRecord } from '../model/rows';
import type { Dated, Passage } from './garden-history';
import { isPlace } from './garden-past';
import { batchKey } from './history';
import { isPlain, type CountedWatering, type HistoryEntry } from './history-entries';
import { entryIdsOf } from './potting-text';

/** One piece of work, on however many trees. */
export interface WorkRow extends Dated {
  kind: 'work';
  /** One for each different thing that its records say. */
  records: Some<TreeRecord>;
  treeIds: readonly string[];
  inRun?: boolean;
}

/** Plain work of one kind, done several times with nothing else between. `day` is the last time. */
export interface RunRow extends Dated {
  kind: 'run';
  work: KindKey;
  count: number;
  first: Day;
  unfolded: boolean;
}

export interface MonthRow {
  kind: 'month';
  key: string;
  month: Month;
}

export type DatedRow = WorkRow | RunRow | Passage;
export type HistoryRow = DatedRow | MonthRow;

export const SHORTEST_RUN = 3;

/** The keeper's own properties follow the built-in ones. */
function propertyRank({ change }: TreeRecord): number {
  const rank = PROPERTIES.findIndex(({ key }) => key === change?.field);
  return rank < 0 ? PROPERTIES.length : rank;
}

const isChange = (row: DatedRow): number => Number(row.kind === 'work' && !!row.records[0].change);

const newestRowFirst = (a: DatedRow, b: DatedRow): number =>
  compareText(b.day, a.day) ||
  compareText(b.savedAt, a.savedAt) ||
  isChange(a) - isChange(b) ||
  compareText(b.key, a.key);

/** A row for each piece of work, newest first. A repot's row stands for its change entries too. */
export function workRows(entries: readonly HistoryEntry[]): WorkRow[] {
  const ofRepots = entryIdsOf(entries.map(({ record }) => record));
  const shown = entries.filter(({ record }) => !ofRepots.has(record.id));
  return [...groupBy(shown, ({ record }) => batchKey(record))]
    .map(([key, batch]): WorkRow => {
      const records = batch.map(({ record }) => record) as Some<TreeRecord>;
      const [{ date: day, createdAt: savedAt }] = records;
      records.sort((a, b) => propertyRank(a) - propertyRank(b));
      const treeIds =
        batch.length === 1 ? batch[0].treeIds : [...new Set(batch.flatMap((e) => e.treeIds))];
      return { kind: 'work', key, day, savedAt, records, treeIds };
    })
    .sort(newestRowFirst);
}

function countedRow({ count, first, last: day }: CountedWatering): RunRow {
  const key = `run/${day}`;
  return { kind: 'run', key, day, savedAt: '', work: 'water', count, first, unfolded: false };
}

/** The kind of work under which a row can fold, if it can. */
function foldsAs(row: DatedRow): KindKey | undefined {
  if (row.kind === 'run') return row.work;
  return row.kind === 'work' && row.records.every(isPlain) ? kindKeyOf(row.records[0]) : undefined;
}

/** The newest day stays unfolded, so that its work is one tap from being corrected or repeated. */
function neighbours(rows: readonly DatedRow[]): Some<DatedRow>[] {
  const groups: Some<DatedRow>[] = [];
  let open: KindKey | undefined;
  for (const row of rows) {
    const work = row.kind === 'work' && row.day === rows[0]?.day ? undefined : foldsAs(row);
    if (work !== undefined && work === open) groups.at(-1)?.push(row);
    else groups.push([row]);
    open = work;
  }
  return groups;
}

/** A run stays unfolded while its rows are deleted one by one. */
export const isWithinRun = (part: Pick<RunRow, 'work' | 'first' | 'day'>, run: RunRow): boolean =>
  part.work === run.work && part.first >= run.first && part.day <= run.day;

function folded(group: Some<DatedRow>, opened: readonly RunRow[]): DatedRow[] {
  const [newest] = group;
  const oldest = group.at(-1) ?? newest;
  const work = foldsAs(newest);
  const count = group.reduce((sum, row) => sum + (row.kind === 'run' ? row.count : 1), 0);
  const listed = group.filter((row) => row.kind === 'work');
  if (work === undefined || count < SHORTEST_RUN) return group;
  const { day, savedAt } = newest;
  const first = oldest.kind === 'run' ? oldest.first : oldest.day;
  const key = `run/${newest.key}`;
  const unfolded = opened.some((run) => isWithinRun({ work, first, day }, run));
  const run: RunRow = { kind: 'run', key, day, savedAt, work, count, first, unfolded };
  return unfolded ? [run, ...listed.map((row) => ({ ...row, inRun: true }))] : [run];
}

export function withMonthHeadings<Row extends Dated>(rows: readonly Row[]): (Row | MonthRow)[] {
  return rows.flatMap((row, index) => {
    const month = monthOf(row.day);
    if (month === monthOf(rows[index - 1]?.day ?? '')) return [row];
    return [{ kind: 'month' as const, key: month, month }, row];
  });
}

export interface HistoryParts {
  entries: readonly HistoryEntry[];
  counted?: readonly CountedWatering[];
  /** While older work is still to be read, the first day that is known in full. */
  readFrom?: Day | undefined;
}

export interface HistoryLayout {
  gardenId?: string | undefined;
  passages?: readonly Passage[];
  /** The newest day to show. */
  until?: Day;
  /** The runs that list their rows. Without it, nothing folds. */
  unfolded?: readonly RunRow[] | undefined;
}

/** The rows of a tree's, a garden's or the whole collection's history, newest first. */
export function historyRows(
  { entries, counted = [], readFrom }: HistoryParts,
  { gardenId, passages = [], until = LAST_DAY, unfolded }: HistoryLayout = {},
): DatedRow[] {
  // In a garden a move has its own row, whether or not it was logged as well.
  const work =
    gardenId !== undefined && isPlace(gardenId)
      ? entries.filter(({ record }) => record.change?.field !== 'garden')
      : entries;
  const rows = [
    ...workRows(work),
    ...counted.map(countedRow),
    ...passages.filter(({ day }) => day >= (readFrom ?? '')),
  ]
    .filter(({ day }) => day <= until)
    .sort(newestRowFirst);
  if (!unfolded) return rows;
  const groups = neighbours(rows);
  // The last run may go on in what is not read yet, and would show too low a count.
  const last = groups.at(-1);
  if (readFrom && last && last[0].day !== rows[0]?.day && foldsAs(last[0])) groups.pop();
  return groups.flatMap((group) => folded(group, unfolded));
}
