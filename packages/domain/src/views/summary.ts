import type { Day } from '../model/day';
import type { Photo } from '../model/rows';
import type { RecordType } from '../model/work-types';

/** How many rows of one kind there are, and the day of the newest. */
type Tally = [count: number, last: Day];
export type Tallies<Kind extends string = string> = Partial<Record<Kind, Tally>>;

/** What the lists need of a tree's history, so that they never read it. */
export interface Summary {
  records: Tallies<RecordType>;
  cover: Photo | null;
}

export type Summaries = ReadonlyMap<string, Summary>;

export const EMPTY_SUMMARY: Summary = { records: {}, cover: null };

export function sumTallies(all: Iterable<Tallies>): Tallies {
  const sum: Tallies = {};
  for (const tallies of all) {
    for (const [kind, [count, last]] of Object.entries(tallies) as [string, Tally][]) {
      const [counted, newest] = sum[kind] ?? [0, last];
      sum[kind] = [counted + count, last > newest ? last : newest];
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

/** The chosen cover, or else the oldest photo. `photos` are newest first. */
export function coverOf(coverPhotoId: string | null, photos: readonly Photo[]): Photo | null {
  return photos.find((photo) => photo.id === coverPhotoId) ?? photos.at(-1) ?? null;
}
