import type { PropertyField } from '../model/properties';
import type { Tree } from '../model/rows';

// These letters carry their mark inside, so Unicode does not split it off.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Tells whether a text holds every word of the query, whatever the case and accents. */
function matcher(query: string): (text: string) => boolean {
  const words = fold(query).split(/\s+/);
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

export function searchTrees(trees: Tree[], query: string): Tree[] {
  if (query.trim() === '') return trees;
  const matches = matcher(query);
  return trees.filter((tree) => matches([tree.name, tree.species, tree.commonName].join(' ')));
}

/** What the keeper has typed into this field on any tree. */
export function typedBefore(trees: Iterable<Tree>, field: PropertyField): string[] {
  return [...trees].map((tree) => String(tree[field] ?? '')).filter((text) => text !== '');
}

export function suggestionsFor(typed: string, candidates: readonly string[]): string[] {
  const matches = matcher(typed);
  return [...new Set(candidates)].filter((text) => text !== typed.trim() && matches(text));
}
