import { groupBy, monthOf, type Day, type Todo, type TreeRecord } from '@bonsai/domain';
import type { MonthIndex, PartKey } from './month-index';
import {
  INDEXED_TABLES,
  indexedRecords,
  LineBuilder,
  partOf,
  PARTS_OF,
  sharedId,
  surelyShareLine,
  type IndexedTable,
  type Line,
} from './month-lines';
import { unpackTrees } from './tree-numbers';
import type { ChangedDays, TreeLogs } from './tree-logs';

/** Bounds the memory that indexing a long history takes. */
const CHUNKS_AT_A_TIME = 200;

/** Hears the share of a long piece of work that is done. */
export type OnProgress = (share: number) => void;

interface OpenLine {
  record: TreeRecord;
  numbers: number[];
}

/** New lines, by the part of the month that they go to. */
class NewLines {
  readonly builders = new Map<PartKey, LineBuilder>();
  readonly numbers: Map<string, number>;
  /** The line that each batch was last added to, which spares most records the making of a key. */
  private readonly lastLines = {
    records: new Map<string, OpenLine>(),
    todos: new Map<string, OpenLine>(),
  };

  constructor(treeIds: readonly string[]) {
    this.numbers = new Map(treeIds.map((id, number) => [id, number]));
  }

  numberOf(treeId: string): number {
    const number = this.numbers.get(treeId) ?? this.numbers.size;
    this.numbers.set(treeId, number);
    return number;
  }

  builderOf(key: PartKey): LineBuilder {
    let builder = this.builders.get(key);
    if (!builder) this.builders.set(key, (builder = new LineBuilder()));
    return builder;
  }

  add(table: IndexedTable, treeId: string, rows: readonly unknown[]): void {
    const number = this.numberOf(treeId);
    const lastLines = this.lastLines[table];
    for (const record of indexedRecords(table, rows as (TreeRecord | Todo)[])) {
      let line = lastLines.get(sharedId(record));
      if (!line || !surelyShareLine(line.record, record)) {
        const builder = this.builderOf(`${monthOf(record.date)}/${partOf(table, record)}`);
        line = { record, numbers: builder.numbersOf(record) };
        lastLines.set(sharedId(record), line);
      }
      line.numbers.push(number);
    }
  }
}

/** Replaces what the index says of each of these trees' days. Repeating it changes nothing. */
export async function updateIndex(index: MonthIndex, changes: ChangedDays[]): Promise<void> {
  const added = new NewLines((await index.root()).treeIds);
  const replaced = { records: new Map<Day, number[]>(), todos: new Map<Day, number[]>() };
  for (const { table, treeId, days, rows } of changes) {
    if (table === 'photos') continue;
    added.add(table, treeId, rows);
    const [byDay, number] = [replaced[table], added.numberOf(treeId)];
    for (const day of days) {
      if (!byDay.get(day)?.push(number)) byDay.set(day, [number]);
    }
  }
  const touched = INDEXED_TABLES.flatMap((table) =>
    [...new Set([...replaced[table].keys()].map(monthOf))].flatMap((month) =>
      PARTS_OF[table].map((part) => ({ key: `${month}/${part}` as const, byDay: replaced[table] })),
    ),
  );
  const before = await index.lines(touched.map(({ key }) => key));
  const after = touched.map(({ key, byDay }): [PartKey, Line[]] => {
    const builder = added.builderOf(key);
    const lines = before.get(key) ?? [];
    const touchedLines = lines.filter(({ record }) => byDay.has(record.date));
    for (const [day, ofDay] of groupBy(touchedLines, ({ record }) => record.date)) {
      const numbers = new Set(byDay.get(day));
      for (const line of ofDay) builder.keep(line, (number) => numbers.has(number));
    }
    const untouched = lines.filter(({ record }) => !byDay.has(record.date));
    return [key, [...untouched, ...builder.finish()]];
  });
  await index.write([...added.numbers.keys()], before, new Map(after));
}

/** Takes deleted trees out of every month that has them. */
export async function dropFromIndex(index: MonthIndex, treeIds: readonly string[]): Promise<void> {
  if (treeIds.length === 0) return;
  const root = await index.root();
  const numbers = new Set(treeIds.map((id) => root.treeIds.indexOf(id)));
  const isDropped = (number: number): boolean => numbers.has(number);
  const keys = Object.entries(await index.outline(root.years))
    .filter(([, outline]) => outline && unpackTrees(outline.trees).some(isDropped))
    .map(([key]) => key as PartKey);
  const before = await index.lines(keys);
  const after = [...before].map(([key, lines]): [PartKey, Line[]] => {
    const builder = new LineBuilder();
    for (const line of lines) builder.keep(line, isDropped);
    return [key, builder.finish()];
  });
  await index.write(root.treeIds, before, new Map(after));
}

/** Makes the index afresh from these trees' chunks. */
export async function buildIndex(
  index: MonthIndex,
  logs: TreeLogs,
  treeIds: readonly string[],
  onProgress?: OnProgress,
): Promise<void> {
  const added = new NewLines(treeIds);
  const chunks = [...(await logs.lists.read(treeIds))].flatMap(([treeId, list]) =>
    list.flatMap((chunk) =>
      chunk.table === 'photos' ? [] : { treeId, chunk, table: chunk.table },
    ),
  );
  for (let done = 0; done < chunks.length; done += CHUNKS_AT_A_TIME) {
    if (done > 0) onProgress?.(done / chunks.length);
    const some = chunks.slice(done, done + CHUNKS_AT_A_TIME);
    const rows = await logs.rowsOf(some);
    some.forEach(({ treeId, table }, at) => added.add(table, treeId, rows[at] ?? []));
  }
  await index.clear();
  const lines = [...added.builders].map(([key, builder]) => [key, builder.finish()] as const);
  await index.write(treeIds, new Map(), new Map(lines));
}
