/** A set of trees by their numbers in the month index, such as `0-49,52`. */
export type TreeSet = string;

export function packTrees(numbers: Iterable<number>): TreeSet {
  const runs: [first: number, last: number][] = [];
  for (const number of [...new Set(numbers)].sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return runs.map(([first, last]) => (first === last ? first : `${first}-${last}`)).join();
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
