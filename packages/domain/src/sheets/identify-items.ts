import { instantOf } from '../model/day';
import { derivedId } from '../model/derived-id';
import { remembered } from '../model/remembered';
import type { TreeRecord } from '../model/rows';
import { joinOrigins, originFrom, originOf, repeatCounter } from './imported-ids';
import { workKey, type LogItem } from './log-items';

/** Like work on one day on several trees is one batch, as if it had been recorded in the app. */
interface Batch {
  firstRow: number;
  firstTreeId: string;
  /** Null while it has one tree. */
  id: string | null;
}

export interface Identified extends LogItem {
  origin: string;
  /** A row of our own sheet names its batch itself. */
  batch: Batch | undefined;
}

export const contentOf = (record: TreeRecord): string => `${record.bonsaiId}\n${workKey(record)}`;

/** Gives each item its origin and its batch. A hash is slow, so each tree and each work has one. */
export function identifier(): (item: LogItem) => Identified {
  const repeatOfRow = repeatCounter();
  const repeatsOfWork = remembered<string, (treeId: string) => string>(repeatCounter);
  const hashOf = remembered((text: string) => originFrom(text));
  const batches = new Map<string, Batch>();

  function batchOf(key: string, { number, record }: LogItem): Batch {
    const batch = batches.get(key) ?? { firstRow: number, firstTreeId: record.bonsaiId, id: null };
    if (record.bonsaiId !== batch.firstTreeId) batch.id ??= derivedId('imported batch', key);
    batches.set(key, batch);
    return batch;
  }

  return (item) => {
    const { record, isOwn, written = '' } = item;
    if (isOwn) {
      return Object.assign(item, { origin: originOf(record.id), batch: undefined });
    }
    const work = workKey(record);
    const first = joinOrigins(hashOf(written), hashOf(record.bonsaiId));
    const count = repeatOfRow(first);
    // The values of one day go together whatever they are, as those of a measuring round do.
    const batch = batchOf(
      `${repeatsOfWork(work)(record.bonsaiId)}\n${record.change ? record.date : work}`,
      item,
    );
    return Object.assign(item, { origin: count === '0' ? first : originFrom(first, count), batch });
  };
}

/**
 * Gives the time of saving for each item of work, taken by day and then by row. A tree's work of one
 * day keeps the order of its rows. Where that allows it, a batch has one time, and so one line in
 * a device's month index.
 */
export function savingTimes(now: string, lastRow: number): (item: Identified) => string {
  const start = instantOf(now) - lastRow;
  const timeOf = remembered((place: number) => new Date(start + place).toISOString());
  const lastOf = new Map<string, { date: string; row: number; floor: number; place: number }>();
  return ({ number: row, record: { bonsaiId, date }, batch }) => {
    let last = lastOf.get(bonsaiId);
    if (last?.date !== date) lastOf.set(bonsaiId, (last = { date, row, floor: 0, place: 0 }));
    if (last.row !== row) Object.assign(last, { row, floor: last.place });
    const place = batch && batch.firstRow > last.floor ? batch.firstRow : row;
    last.place = Math.max(last.place, place);
    return timeOf(place);
  };
}
