import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { use, useState, type ReactNode, type Ref } from 'react';
import type { ListProps } from './list-props';
import { RefreshContext } from './refresh-context';

// New rows arrive at the top, and have to be seen there.
const STAY_AT_OFFSET = { disabled: true };

/** Draws the rows that are in view, in native views that it uses again and again. */
export function Rows<Item>({ ref, ...list }: ListProps<Item>): ReactNode {
  const refresh = use(RefreshContext);
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      refreshing={refreshing}
      onRefresh={onRefresh}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      {...list}
    />
  );
}
