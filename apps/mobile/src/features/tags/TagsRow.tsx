import { NO_VALUE, tagsOn, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { GroupRow } from '@/components/Group';
import { dotted } from '@/core/format';
import { useCollection } from '@/stores/collection';
import { askForTags } from './tag-sheet';

/** A tree's tags on its own page. A tap changes them. */
export function TagsRow({ tree }: { tree: Tree }): ReactNode {
  const tags = tagsOn(
    [tree],
    useCollection((view) => view.tags),
  );
  return (
    <GroupRow
      label="Tags"
      value={dotted(...tags.map(({ name }) => name)) || NO_VALUE}
      onPress={() => askForTags({ treeIds: [tree.id] })}
    />
  );
}
