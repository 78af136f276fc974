import { tagsOn, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tag } from '@/components/Chip';
import { Icon } from '@/components/icons/Icon';
import { Meta } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import { askForTags } from './tag-sheet';

/** A tree's tags on its own page. A tap changes them. */
export function TreeTags({ tree }: { tree: Tree }): ReactNode {
  const tags = useCollection((view) => view.tags);
  const names = tagsOn([tree], tags).map(({ name }) => name);
  return (
    <Touchable
      aria-label={names.length > 0 ? `Tags: ${names.join(', ')}` : undefined}
      onPress={() => askForTags({ treeIds: [tree.id] })}
      style={styles.row}
    >
      <Icon name="tag" size={20} colour="bark" />
      {names.length === 0 && <Meta>Add tags</Meta>}
      {names.map((name) => (
        <Tag key={name} label={name} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.s,
    marginHorizontal: SPACE.l,
    marginTop: SPACE.s,
  },
});
