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

export function unpackTrees(set: TreeSet): number[] {
  const numbers: number[] = [];
  for (const run of set.split(',')) {
    const [first = 0, last = first] = run.split('-').map(Number);
    for (let number = first; number <= last; number++) numbers.push(number);
  }
  return numbers;
}

export function joinTrees(sets: readonly TreeSet[]): TreeSet {
  const distinct = [...new Set(sets)];
  return distinct.length === 1 ? distinct.join() : packTrees(distinct.flatMap(unpackTrees));
}
