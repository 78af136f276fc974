import { nameKey } from '../forms/typed-text';
import type { Collection } from '../model/collection';
import { groupBy } from '../model/group-by';
import type { Tree } from '../model/rows';
import { namesTreeNumber } from './header-words';

/** One spelling for "7", "#7", "No. 007" and "7.0". */
const numberKey = (text: string): string =>
  nameKey(text)
    .replace(/^(?:#|n[or]\.?) ?(?=\d)/, '')
    .replace(/^0*(\d+?)(?:[.,]0+)?$/, '$1');

/**
 * Gives the trees that a log's cells may mean, by name or by the keeper's number for them. The outer
 * list has more than one item where a cell names several trees.
 */
export function treeFinder({
  trees,
  properties,
}: Collection): (name: string, number: string) => Tree[][] {
  const numbering = [...properties.values()].filter(({ name }) => namesTreeNumber(name));
  const numbered = [...trees.values()].flatMap((tree) =>
    numbering.flatMap(({ id }) => {
      const number = tree.ownValues[id];
      return number ? { tree, key: numberKey(number) } : [];
    }),
  );
  const byNumber = groupBy(numbered, ({ key }) => key);
  const byName = groupBy(trees.values(), ({ name }) => nameKey(name));
  const withNumber = (text: string): Tree[] => [
    ...new Set(byNumber.get(numberKey(text))?.map(({ tree }) => tree)),
  ];
  const called = (text: string): Tree[] => byName.get(nameKey(text)) ?? withNumber(text);

  const find = (name: string, number: string): Tree[][] => {
    const [named, ofNumber] = [called(name || number), withNumber(number)];
    const both = named.filter((tree) => ofNumber.includes(tree));
    // A "No." beside a name may only count the rows, so it never overrules the name.
    if (named.length > 0) return [both.length > 0 ? both : named];
    const several = (name || number).split(/[,;、&+]| and /).map(called);
    return several.every((each) => each.length > 0) ? several : [];
  };
  const found = new Map<string, Tree[][]>();
  return (name, number) => {
    const key = `${name}\n${number}`;
    if (!found.has(key)) found.set(key, find(name, number));
    return found.get(key) ?? [];
  };
}
