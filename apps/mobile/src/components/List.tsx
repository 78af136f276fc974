import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/core/theme';
import { IconButton, type Action } from './Button';
import type { IconName } from './icons/Icon';
import type { ListProps } from './list/list-props';
import { Rows } from './list/Rows';

export type { ListHandle } from './list/list-props';

interface Props<Item> extends ListProps<Item> {
  fab?: (Action & { icon: IconName }) | undefined;
}

/** The one list shell. It owns the room at the bottom, so that the round button hides no row. */
export function List<Item>({ fab, ...list }: Props<Item>): ReactNode {
  return (
    <View style={styles.fill}>
      <Rows contentContainerStyle={styles.content} {...list} />
      {fab && (
        <View style={styles.fab}>
          <IconButton look="solid" {...fab} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: SIZE.button + 2 * SPACE.l },
  fab: { position: 'absolute', right: SPACE.l, bottom: SPACE.l },
});
