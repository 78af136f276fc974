import type { Collection } from '../model/collection';
import { propertyByKey, shownProperties } from '../model/own-properties';
import type { Property } from '../model/properties';
import { loggedValue, type Names } from '../model/property-log';
import type { Tree, TreeRecord } from '../model/rows';
import { DEPARTURE_LABELS } from '../model/tree-places';
import { fieldsOfKey, treeValue } from '../model/tree-values';
import { detailTexts } from '../model/work-kinds';
import { foldText, type TextRange, type TextSearch } from './fold-text';
import { byName } from './tree-order';

/** A row is never changed in place, so its text is folded once for all searches. */
const foldedTexts = new WeakMap<object, string>();

function foldedOnce(row: object, textOf: () => string): string {
  let folded = foldedTexts.get(row);
  if (folded === undefined) foldedTexts.set(row, (folded = foldText(textOf())));
  return folded;
}

/** Looks in a record's note, details, pot and mix, and in a change entry's property and values. */
export function recordMatches(
  record: TreeRecord,
  { matchesFolded }: TextSearch,
  properties: Collection['properties'],
): boolean {
  const { notes, potting, change } = record;
  const text = foldedOnce(record, () =>
    [notes, ...detailTexts(record), ...potting.map(({ to }) => to), change?.from, change?.to].join(
      ' ',
    ),
  );
  const label = change && propertyByKey(change.field, properties)?.label;
  return matchesFolded(label ? `${foldText(label)} ${text}` : text);
}

export interface TreeMatch {
  tree: Tree;
  /** Its properties that hold a word of the search. */
  values: { label: string; text: string }[];
}

interface SearchedValue {
  label: string;
  text: string;
  folded: string;
}

/** Gives a tree's value of a property. Many trees share a value, which is worded and folded once. */
function valueReader({ key, label }: Property, names: Names): (tree: Tree) => SearchedValue {
  const [field = key] = fieldsOfKey(key);
  const known = new Map<unknown, SearchedValue>();
  return (tree) => {
    const stored = treeValue(tree, field);
    let value = known.get(stored);
    if (!value) {
      const { text } = loggedValue(key, { [field]: stored }, names);
      known.set(stored, (value = { label, text, folded: foldText(text) }));
    }
    return value;
  };
}

/** A tree with its texts folded. */
export interface SearchableTree {
  tree: Tree;
  values: SearchedValue[];
  /** Its name, its shown properties and the note of its leaving. */
  facts: string;
  story: string;
}

/** The part of a search that does not depend on its words. The trees come by name. */
export function searchableTrees(
  trees: readonly Tree[],
  collection: Pick<Collection, 'properties' | 'settings' | 'gardens' | 'substrates'>,
): SearchableTree[] {
  // A length is stored in centimetres, which may not be what the keeper sees.
  const readers = shownProperties(collection)
    .filter(({ key, kind }) => key !== 'name' && kind !== 'length')
    .map((property) => valueReader(property, collection));
  return [...trees].sort(byName).map((tree) => {
    const values = readers.map((read) => read(tree));
    if (tree.departure) {
      const { reason, note } = tree.departure;
      values.push({ label: DEPARTURE_LABELS[reason], text: note, folded: foldText(note) });
    }
    const facts = [foldText(tree.name), ...values.map(({ folded }) => folded)].join(' ');
    return { tree, values, facts, story: foldedOnce(tree, () => tree.story) };
  });
}

export function matchingTrees(trees: readonly SearchableTree[], search: TextSearch): TreeMatch[] {
  return trees
    .filter(({ facts }) => search.matchesFolded(facts))
    .map(({ tree, values }) => ({
      tree,
      values: values
        .filter(({ folded }) => search.touchesFolded(folded))
        .map(({ label, text }) => ({ label, text })),
    }));
}

export function matchingStories(trees: readonly SearchableTree[], search: TextSearch): Tree[] {
  return trees.filter(({ story }) => search.matchesFolded(story)).map(({ tree }) => tree);
}

const BEFORE_MATCH = 40;
const EXCERPT_LENGTH = 160;

/** The part of a long text around its first match, on one line. */
export function excerptOf(text: string, search: TextSearch): { text: string; ranges: TextRange[] } {
  const at = search.ranges(text)[0]?.start ?? 0;
  const before = [...text.slice(0, at)];
  const after = [...text.slice(at)];
  const lead =
    before.length > BEFORE_MATCH
      ? `…${before
          .slice(-BEFORE_MATCH)
          .join('')
          .replace(/^\S*\s/, '')}`
      : before.join('');
  const rest = after.slice(0, EXCERPT_LENGTH).join('') + (after.length > EXCERPT_LENGTH ? '…' : '');
  const excerpt = (lead + rest).replace(/\s+/g, ' ');
  return { text: excerpt, ranges: search.ranges(excerpt) };
}
