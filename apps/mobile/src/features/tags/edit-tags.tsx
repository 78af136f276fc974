import {
  allTags,
  deleteTag,
  namesakeOf,
  renameTag,
  tagNameSchema,
  treesTagged,
  type Tag,
} from '@bonsai/domain';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ask, closeSheet, openMenu, openSheet } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { count } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { NameForm } from '../fields/NameForm';
import { commit } from '../saving/commit';

function treesWith(tag: Tag): string {
  const { trees, tags } = currentCollection();
  return count(treesTagged([...trees.values()], tag, tags).length, 'tree');
}

async function confirmJoin(tag: Tag, namesake: Tag, name: string): Promise<void> {
  const title = `Join ${tag.name} to ${namesake.name}?`;
  const message = 'That name is taken, so the two tags would become one.';
  if (!(await ask({ title, message, confirm: 'Join the tags' }))) return;
  await commit(`Joined to ${namesake.name}`, ({ tags }) => renameTag(tag, name, tags));
}

async function rename(tag: Tag, name: string): Promise<void> {
  const namesake = namesakeOf(tag, name, currentCollection().tags);
  // The question outlasts the sheet, so its failure goes to the bar.
  if (namesake) attempt(() => confirmJoin(tag, namesake, name));
  else await commit(`Renamed to ${name}`, ({ tags }) => renameTag(tag, name, tags));
  closeSheet();
}

function askNewName(tag: Tag): void {
  const content = (
    <NameForm
      schema={tagNameSchema}
      name={tag.name}
      example="Pines"
      button="Rename"
      save={(name) => rename(tag, name)}
    />
  );
  openSheet({ title: 'Rename tag', content });
}

async function confirmRemoval(tag: Tag): Promise<void> {
  const message = `It comes off ${treesWith(tag)}, and nothing else changes. This cannot be undone.`;
  if (!(await ask({ title: `Remove ${tag.name}?`, message, confirm: 'Remove tag' }))) return;
  await commit(`Removed ${tag.name}`, ({ tags }) => deleteTag(tag, tags));
}

function openTagMenu(tag: Tag): void {
  openMenu(tag.name, [
    { label: 'Rename', onPress: () => askNewName(tag) },
    { label: 'Remove from every tree', destructive: true, onPress: () => confirmRemoval(tag) },
  ]);
}

export function askWhichTagToEdit(): void {
  const content = allTags(currentCollection().tags).map((tag) => (
    <ChoiceRow
      key={tag.id}
      icon="tag"
      label={tag.name}
      detail={treesWith(tag)}
      onPress={() => closeSheet() && openTagMenu(tag)}
    />
  ));
  openSheet({ title: 'Edit tags', content });
}
