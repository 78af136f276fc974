import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

export interface ListHandle {
  scrollToTop(): void;
  scrollToEnd(): void;
  scrollToIndex(place: { index: number; viewPosition: number; animated?: boolean }): unknown;
}

/** The part of FlashList's interface that a browser's list has too. */
export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'numColumns' | 'onEndReached' | 'contentContainerStyle' | 'keyboardDismissMode'
> {
  ref?: Ref<ListHandle>;
  data: readonly Item[] | undefined;
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item }) => ReactElement | null;
  /** A browser draws as many rows at first as would fill the screen at this height. */
  usualRowHeight?: number;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
}
