import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/core/theme';
import { IconButton, type Action } from './Button';
import type { IconName } from './icons/Icon';

/** What pulling any list down does. */
export const RefreshContext = createContext<() => Promise<unknown>>(() => Promise.resolve());

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  fab?: (Action & { icon: IconName }) | undefined;
}

// New rows arrive at the top, and have to be seen there.
const STAY_AT_OFFSET = { disabled: true };

/** The one list shell. It owns the room at the bottom, so that the round button hides no row. */
export function List<Item>({ fab, ...list }: Props<Item>): ReactNode {
  const refresh = use(RefreshContext);
  const [refreshing, setRefreshing] = useState(false);
  // In a browser a covered screen has no size, so its list would draw every row to fill it.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <View style={styles.fill}>
      <Freeze freeze={hidden}>
        <FlashList
          refreshing={refreshing}
          onRefresh={onRefresh}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={STAY_AT_OFFSET}
          contentContainerStyle={styles.content}
          {...list}
        />
      </Freeze>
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
