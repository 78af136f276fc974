import type { PropertyField } from '../model/properties';
import type { Tree } from '../model/rows';
import { treeValue } from '../model/tree-values';
import { textSearch } from './fold-text';

/** What a search looks at besides a tree's own name. */
export function searchedTexts({ species, commonName, ownValues }: Tree): string[] {
  return [species, commonName, ...Object.values(ownValues)].flatMap((text) => text ?? []);
}

export function searchTrees(trees: Tree[], query: string): Tree[] {
  if (query.trim() === '') return trees;
  const { matches } = textSearch(query);
  return trees.filter((tree) => matches([tree.name, ...searchedTexts(tree)].join(' ')));
}

/** The words typed into this field on any tree. A bare number or price would suit no other tree. */
export function typedBefore(trees: Iterable<Tree>, field: PropertyField): string[] {
  return [...trees]
    .map((tree) => String(treeValue(tree, field) ?? ''))
    .filter((text) => /\p{L}/u.test(text));
}

export function suggestionsFor(typed: string, candidates: readonly string[]): string[] {
  const { matches } = textSearch(typed);
  return [...new Set(candidates)].filter((text) => text !== typed.trim() && matches(text));
}
