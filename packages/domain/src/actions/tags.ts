import type { Collection, Moment } from '../model/collection';
import { existingTrees } from '../model/covered-trees';
import type { Tag } from '../model/rows';
import { distinctTags, tagRowsNamed } from '../model/tags';
import { create, remove, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { updateTree } from './update-tree';

type Tags = Collection['tags'];

export interface Tagging {
  /** Names, so that a tag that does not exist yet is made in the same save. */
  add?: readonly string[];
  removeIds?: readonly string[];
}

const idsNamed = (name: string, tags: Tags): string[] =>
  tagRowsNamed(name, tags).map(({ id }) => id);

/** Each tree keeps the tags that `tagging` does not name. */
export function tagTrees(
  treeIds: readonly string[],
  { add = [], removeIds = [] }: Tagging,
  collection: Collection,
  moment: Moment,
): Write[] {
  const tags = new Map(collection.tags);
  const created = add.flatMap((name) => {
    if (idsNamed(name, tags).length > 0) return [];
    const tag = { id: moment.newId(), name, createdAt: moment.now };
    tags.set(tag.id, tag);
    return create('tags', tag);
  });
  const added = add.map((name) => idsNamed(name, tags));
  const removed = distinctTags(removeIds, tags).flatMap(({ name }) => idsNamed(name, tags));
  const tagged = existingTrees(treeIds, collection).flatMap((tree) => {
    const tagIds = tree.tagIds.filter((id) => !removed.includes(id));
    for (const ids of added) {
      if (!ids.some((id) => tagIds.includes(id))) tagIds.push(...ids.slice(0, 1));
    }
    return updateTree(tree, { tagIds }, moment);
  });
  return [...created, ...tagged];
}

/** The tag that renaming would join this one to. */
export function namesakeOf(tag: Tag, name: string, tags: Tags): Tag | undefined {
  const rows = tagRowsNamed(name, tags);
  return rows.some(({ id }) => id === tag.id) ? undefined : rows[0];
}

/** Taking another tag's name joins the two. */
export function renameTag(tag: Tag, name: string, tags: Tags): Write[] {
  const values = { name: namesakeOf(tag, name, tags)?.name ?? name };
  return tagRowsNamed(tag.name, tags).flatMap((row) => updateChanged('tags', row, values));
}

/** The executor takes it off its trees. */
export function deleteTag(tag: Tag, tags: Tags): Write[] {
  return tagRowsNamed(tag.name, tags).map((row) => remove('tags', row));
}
