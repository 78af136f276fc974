import type { Day } from '../model/day';
import { countsAs, kindKeyIn, type KindKey } from '../model/kind-keys';
import type { Photo } from '../model/rows';

/** How many rows of one kind there are, the day of the newest, and when in that day it was saved. */
export type Tally = [count: number, last: Day, savedAtMs?: number];
export type Tallies = Partial<Record<string, Tally>>;

/** What the lists need of a tree's history, so that they never read it. */
export interface Summary {
  /** By `tallyKeyOf`. Read it through `tallyOf`. */
  records: Tallies;
  cover: Photo | null;
}

export type Summaries = ReadonlyMap<string, Summary>;

export const EMPTY_SUMMARY: Summary = { records: {}, cover: null };

function isLater(one: Tally, other: Tally): boolean {
  return one[1] === other[1] ? (one[2] ?? 0) > (other[2] ?? 0) : one[1] > other[1];
}

/** It adds an earlier tally to `sum` in place, so a long history is summed quickest from its end. */
function added(sum: Tally | undefined, tally: Tally): Tally {
  if (!sum) return [...tally];
  if (isLater(tally, sum)) {
    const later: Tally = [...tally];
    later[0] += sum[0];
    return later;
  }
  sum[0] += tally[0];
  return sum;
}

export function sumTallies(all: Iterable<Tallies>): Tallies {
  const sum: Tallies = {};
  for (const tallies of all) {
    for (const kind in tallies) sum[kind] = added(sum[kind], tallies[kind] as Tally);
  }
  return sum;
}

export function countOf(tallies: Tallies): number {
  return Object.values(tallies).reduce((sum, tally) => sum + (tally?.[0] ?? 0), 0);
}

/** The rows of one kind, with those of the kinds that count as it. */
export function tallyOf(tallies: Tallies | undefined, kind: KindKey): Tally | undefined {
  let sum: Tally | undefined;
  for (const key in tallies) if (countsAs(key, kind)) sum = added(sum, tallies[key] as Tally);
  return sum;
}

export function lastDone(summary: Summary | undefined, kind: KindKey): Day | undefined {
  return tallyOf(summary?.records, kind)?.[1];
}

/** The day of the last wiring, if the tree was not unwired after it. */
export function wiredSince(summary: Summary | undefined): Day | undefined {
  const [wire, unwire] = [tallyOf(summary?.records, 'wire'), tallyOf(summary?.records, 'unwire')];
  return wire && !(unwire && isLater(unwire, wire)) ? wire[1] : undefined;
}

/** The newest piece of work on a tree. */
export function lastWork(summary: Summary | undefined): { kind: KindKey; day: Day } | undefined {
  let newest: [string, Tally] | undefined;
  for (const [key, tally] of Object.entries(summary?.records ?? {})) {
    if (key === 'propertyChange') continue;
    if (tally && (!newest || isLater(tally, newest[1]))) newest = [key, tally];
  }
  return newest && { kind: kindKeyIn(newest[0]), day: newest[1][1] };
}

/** The chosen cover, or else the oldest photo. `photos` are newest first. */
export function coverOf(coverPhotoId: string | null, photos: readonly Photo[]): Photo | null {
  return photos.find((photo) => photo.id === coverPhotoId) ?? photos.at(-1) ?? null;
}
