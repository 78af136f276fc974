import type { Day } from '../model/day';
import type { Photo } from '../model/rows';
import { WORK_TYPES, type RecordType, type WorkType } from '../model/work-types';

/** How many rows of one kind there are, the day of the newest, and when in that day it was saved. */
export type Tally = [count: number, last: Day, savedAtMs?: number];
export type Tallies<Kind extends string = string> = Partial<Record<Kind, Tally>>;

/** What the lists need of a tree's history, so that they never read it. */
export interface Summary {
  records: Tallies<RecordType>;
  cover: Photo | null;
}

export type Summaries = ReadonlyMap<string, Summary>;

export const EMPTY_SUMMARY: Summary = { records: {}, cover: null };

function isLater([, day, savedAt = 0]: Tally, [, otherDay, otherSavedAt = 0]: Tally): boolean {
  return day === otherDay ? savedAt > otherSavedAt : day > otherDay;
}

export function sumTallies(all: Iterable<Tallies>): Tallies {
  const sum: Tallies = {};
  for (const tallies of all) {
    for (const [kind, tally] of Object.entries(tallies) as [string, Tally][]) {
      const before = sum[kind];
      const [, ...newest] = before && !isLater(tally, before) ? before : tally;
      sum[kind] = [(before?.[0] ?? 0) + tally[0], ...newest];
    }
  }
  return sum;
}

export function countOf(tallies: Tallies): number {
  return Object.values(tallies).reduce((sum, tally) => sum + (tally?.[0] ?? 0), 0);
}

export function lastDone(summary: Summary | undefined, type: RecordType): Day | undefined {
  return summary?.records[type]?.[1];
}

/** The day of the last wiring, if the tree was not unwired after it. */
export function wiredSince(summary: Summary | undefined): Day | undefined {
  const { wire, unwire } = summary?.records ?? {};
  return wire && !(unwire && isLater(unwire, wire)) ? wire[1] : undefined;
}

/** The newest piece of work on a tree. */
export function lastWork(summary: Summary | undefined): { type: WorkType; day: Day } | undefined {
  let newest: [WorkType, Tally] | undefined;
  for (const type of WORK_TYPES) {
    const tally = summary?.records[type];
    if (tally && (!newest || isLater(tally, newest[1]))) newest = [type, tally];
  }
  return newest && { type: newest[0], day: newest[1][1] };
}

/** The chosen cover, or else the oldest photo. `photos` are newest first. */
export function coverOf(coverPhotoId: string | null, photos: readonly Photo[]): Photo | null {
  return photos.find((photo) => photo.id === coverPhotoId) ?? photos.at(-1) ?? null;
}
