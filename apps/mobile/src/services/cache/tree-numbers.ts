import { remembered } from '@bonsai/domain';

/** A set of trees by their numbers in the month index, such as `0-49,52`. */
export type TreeSet = string;

export function packTrees(numbers: readonly number[]): TreeSet {
  const sorted = new Uint32Array(numbers).sort();
  const runs: string[] = [];
  for (let at = 0; at < sorted.length;) {
    const first = sorted[at] as number;
    let last = first;
    while ((sorted[at] ?? Infinity) <= last + 1) last = sorted[at++] as number;
    runs.push(first === last ? `${first}` : `${first}-${last}`);
  }
  return runs.join();
}

function forEachRun(set: TreeSet, take: (first: number, last: number) => void): void {
  for (const run of set.split(',')) {
    const dash = run.indexOf('-');
    take(Number(dash < 0 ? run : run.slice(0, dash)), Number(run.slice(dash + 1)));
  }
}

export function unpackTrees(set: TreeSet): number[] {
  const numbers: number[] = [];
  forEachRun(set, (first, last) => {
    for (let number = first; number <= last; number++) numbers.push(number);
  });
  return numbers;
}

/** Gives the ids of a set's `wanted` trees, at a cost by its runs. `all` is every tree by number. */
export function treeLookup(
  all: readonly string[],
  wanted: ReadonlySet<string>,
): (set: TreeSet) => string[] {
  const ids: string[] = [];
  const wantedBefore = all.map((id) => (wanted.has(id) ? ids.push(id) - 1 : ids.length));
  const placeOf = (number: number): number => wantedBefore[number] ?? ids.length;
  return remembered((set: TreeSet) => {
    const runs: string[][] = [];
    forEachRun(set, (first, last) => runs.push(ids.slice(placeOf(first), placeOf(last + 1))));
    return ([] as string[]).concat(...runs);
  });
}

export function joinTrees(sets: readonly TreeSet[]): TreeSet {
  const distinct = [...new Set(sets)];
  return distinct.length === 1 ? distinct.join() : packTrees(distinct.flatMap(unpackTrees));
}
