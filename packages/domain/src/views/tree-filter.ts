import type { Collection } from '../model/collection';
import type { Day } from '../model/day';
import type { KindKey } from '../model/kind-keys';
import type { Tag, Tree } from '../model/rows';
import { distinctTags, treesTagged } from '../model/tags';
import { searchTrees } from './tree-search';
import { lastDone, wiredSince, type Summaries } from './summary';
import { byName, earliestFirst } from './tree-order';

/** The one way to narrow a list of trees. Every part that is set has to hold. */
export interface TreeFilter {
  text: string;
  tagIds: readonly string[];
  /** Puts first the trees that have gone longest without this work. `before` leaves out those done since. */
  lastDone: { kind: KindKey; before?: Day } | null;
  /** Trees that were wired and not unwired since, longest first. */
  wireOn: boolean;
}

export const NO_FILTER: TreeFilter = { text: '', tagIds: [], lastDone: null, wireOn: false };

/** What the filter looks at. None of it is history. */
export type FilterFacts = Pick<Collection, 'tags'> & { summaries: Summaries };

export function filterTrees(
  trees: Tree[],
  filter: TreeFilter,
  { tags, summaries }: FilterFacts,
): Tree[] {
  let shown = searchTrees(trees, filter.text);
  // A tag that was deleted while it was chosen has no chip left to turn it off.
  for (const tag of distinctTags(filter.tagIds, tags)) shown = treesTagged(shown, tag, tags);
  if (filter.wireOn) {
    const wired = ({ id }: Tree): Day | undefined => wiredSince(summaries.get(id));
    shown = earliestFirst(shown.filter(wired), wired);
  }
  if (filter.lastDone) {
    const { kind, before } = filter.lastDone;
    const done = ({ id }: Tree): Day | undefined => lastDone(summaries.get(id), kind);
    const waiting = before ? shown.filter((tree) => (done(tree) ?? '') < before) : shown;
    shown = earliestFirst(waiting, done);
  }
  return shown;
}

/** The tags that any of these trees carries, by name. */
export function tagsOn(
  trees: Iterable<{ tagIds: readonly string[] }>,
  tags: Collection['tags'],
): Tag[] {
  const ids = [...trees].flatMap((tree) => tree.tagIds);
  return distinctTags(ids, tags).sort(byName);
}

export function allTags(tags: Collection['tags']): Tag[] {
  return distinctTags(tags.keys(), tags).sort(byName);
}
