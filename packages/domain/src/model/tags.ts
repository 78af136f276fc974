import { nameKey } from '../forms/typed-text';
import type { Collection } from './collection';
import { oldestFirst } from './row-order';
import type { Tag } from './rows';

type Tags = Collection['tags'];

/** Two devices can each make a tag of one name, so all the rows of a name are one tag. */
export function tagRowsNamed(name: string, tags: Tags): Tag[] {
  const key = nameKey(name);
  return [...tags.values()].filter((tag) => nameKey(tag.name) === key).sort(oldestFirst);
}

/** Each tag that these ids name, once, as the oldest of its rows. */
export function distinctTags(ids: Iterable<string>, tags: Tags): Tag[] {
  const oldest = [...new Set(ids)].flatMap((id) => {
    const row = tags.get(id);
    return (row && tagRowsNamed(row.name, tags)[0]) ?? [];
  });
  return [...new Set(oldest)];
}

/** Those of the trees that carry any row of this tag. */
export function treesTagged<Tagged extends { tagIds: readonly string[] }>(
  trees: readonly Tagged[],
  tag: Tag,
  tags: Tags,
): Tagged[] {
  const ids = tagRowsNamed(tag.name, tags).map(({ id }) => id);
  return trees.filter(({ tagIds }) => tagIds.some((id) => ids.includes(id)));
}
