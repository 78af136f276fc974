import { nameKey } from '../forms/typed-text';
import type { Collection, Moment } from '../model/collection';
import { existingTrees } from '../model/covered-trees';
import type { Tag } from '../model/rows';
import { create, remove, type Write } from '../wire/writes';
import { updateChanged } from './changed-values';
import { updateTree } from './update-tree';

export interface Tagging {
  /** Names, so that a tag that does not exist yet is made in the same save. */
  add?: readonly string[];
  removeIds?: readonly string[];
}

function findTag(name: string, tags: Iterable<Tag>): Tag | undefined {
  return [...tags].find((tag) => nameKey(tag.name) === nameKey(name));
}

/** Each tree keeps the tags that `tagging` does not name. */
export function tagTrees(
  treeIds: readonly string[],
  { add = [], removeIds = [] }: Tagging,
  collection: Collection,
  moment: Moment,
): Write[] {
  const created: Tag[] = [];
  const addedIds = add.map((name) => {
    const known = findTag(name, [...collection.tags.values(), ...created]);
    if (known) return known.id;
    const tag = { id: moment.newId(), name, createdAt: moment.now };
    created.push(tag);
    return tag.id;
  });
  const tagged = existingTrees(treeIds, collection).flatMap((tree) => {
    const kept = tree.tagIds.filter((id) => !removeIds.includes(id));
    return updateTree(tree, { tagIds: [...new Set([...kept, ...addedIds])] }, moment);
  });
  return [...created.map((tag) => create('tags', tag)), ...tagged];
}

/** The tag that renaming would join this one to. Two devices can each have made a tag of one name. */
export function namesakeOf(tag: Tag, name: string, tags: Collection['tags']): Tag | undefined {
  const others = [...tags.values()].filter(({ id }) => id !== tag.id);
  return findTag(name, others);
}

/** Taking another tag's name joins the two. */
export function renameTag(tag: Tag, name: string, collection: Collection, moment: Moment): Write[] {
  const namesake = namesakeOf(tag, name, collection.tags);
  if (!namesake) return updateChanged('tags', tag, { name });
  const joined = [...collection.trees.values()]
    .filter(({ tagIds }) => tagIds.includes(tag.id) && !tagIds.includes(namesake.id))
    .flatMap((tree) => updateTree(tree, { tagIds: [...tree.tagIds, namesake.id] }, moment));
  return [...joined, ...deleteTag(tag)];
}

/** The executor takes it off its trees. */
export function deleteTag(tag: Tag): Write[] {
  return [remove('tags', tag)];
}
