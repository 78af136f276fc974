import { nameKey } from '../forms/typed-text';
import type { Collection } from './collection';
import { groupBy } from './group-by';
import { oldestFirst } from './row-order';
import type { Tag } from './rows';

type Tags = Collection['tags'];

/** Two devices can each make a tag of one name, so all the rows of a name are one tag. */
export function tagRowsNamed(name: string, tags: Tags): Tag[] {
  const key = nameKey(name);
  return [...tags.values()].filter((tag) => nameKey(tag.name) === key).sort(oldestFirst);
}

/** `distinctTags` for many lists of ids, which reads the names of the tags only once. */
export function distinctTagsFinder(tags: Tags): (ids: Iterable<string>) => Tag[] {
  const byName = groupBy([...tags.values()].sort(oldestFirst), ({ name }) => nameKey(name));
  const oldestById = new Map(
    [...byName.values()].flatMap((rows) => rows.map(({ id }) => [id, rows[0]] as const)),
  );
  return (ids) => [...new Set([...ids].flatMap((id) => oldestById.get(id) ?? []))];
}

/** Each tag that these ids name, once, as the oldest of its rows. */
export function distinctTags(ids: Iterable<string>, tags: Tags): Tag[] {
  return distinctTagsFinder(tags)(ids);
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
