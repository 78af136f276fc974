import { allTags, newTagsSchema, tagTrees, treesTagged, type Tree } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceRow } from '@/components/ChoiceRow';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/Layout';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { SheetForm } from '@/components/overlay/SheetForm';
import { count } from '@/core/format';
import { useCollection } from '@/stores/collection';
import type { Chosen } from '../navigation/destinations';
import { commit, onTrees } from '../saving/commit';
import { whoOf } from '../tree-names/name-trees';

function TagForm({ treeIds, onSaved }: Chosen): ReactNode {
  const allTrees = useCollection((view) => view.trees);
  const tagRows = useCollection((view) => view.tags);
  const tags = allTags(tagRows);
  const trees = treeIds.flatMap((id): Tree | [] => allTrees.get(id) ?? []);
  // A tag that was not tapped stays on the trees that have it, even if those are only some.
  const [tapped, setTapped] = useState<Record<string, boolean>>({});
  const form = useForm({ resolver: valibotResolver(newTagsSchema), defaultValues: { names: '' } });

  const save = async ({ names }: { names: string[] }): Promise<void> => {
    const add = [...tags.filter(({ id }) => tapped[id]).map((tag) => tag.name), ...names];
    const removeIds = Object.keys(tapped).filter((id) => !tapped[id]);
    await commit(onTrees('Tags changed'), (view, moment) =>
      tagTrees(treeIds, { add, removeIds }, view, moment),
    );
    closeSheet();
    onSaved?.();
  };
  return (
    <>
      {tags.map((tag) => {
        const { id, name } = tag;
        const carriers = treesTagged(trees, tag, tagRows).length;
        const ticked = tapped[id] ?? carriers === trees.length;
        const isOnSome = !(id in tapped) && !ticked && carriers > 0;
        return (
          <ChoiceRow
            key={id}
            label={name}
            detail={isOnSome ? `On ${carriers} of the ${count(trees.length, 'tree')}` : undefined}
            ticked={ticked}
            onPress={() => setTapped({ ...tapped, [id]: !ticked })}
          />
        );
      })}
      <Column padded>
        <SheetForm form={form} button="Save tags" save={save}>
          {(submit) => (
            <TextField
              name="names"
              label="New tags"
              placeholder="Pines, frost-tender"
              autoFocus={tags.length === 0}
              onSubmitEditing={submit}
            />
          )}
        </SheetForm>
      </Column>
    </>
  );
}

export function askForTags(chosen: Chosen): void {
  openSheet({ title: `Tags of ${whoOf(chosen.treeIds)}`, content: <TagForm {...chosen} /> });
}
