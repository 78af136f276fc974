import {
  defaultRangeExtractor,
  measureElement,
  observeElementOffset,
  observeElementRect,
  useVirtualizer,
  type VirtualizerOptions,
} from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Dimensions, Keyboard, View } from 'react-native';
import type { ListProps } from './list-props';
import { TopRowAnchor } from './top-row-anchor';

/** The share of the window that a list is taken to fill, until it has been laid out. */
const USUAL_SHARE = 0.7;
const LINES_AHEAD = 6;
// Not a ScrollView, which replaces the `scrollTo` that the library calls. The library also keeps
// the rows in place by itself.
const SCROLLING = {
  flex: 1,
  minHeight: 0,
  overflow: 'hidden auto',
  overflowAnchor: 'none',
} as const;

/** A covered screen has no size, and its list must stay as it is for the way back. */
const WHILE_ON_SHOW: Partial<VirtualizerOptions<HTMLDivElement, HTMLElement>> = {
  observeElementRect: (list, report) =>
    observeElementRect(list, (size) => size.width > 0 && report(size)),
  observeElementOffset: (list, report) =>
    observeElementOffset(list, (offset, isScrolling) =>
      list.scrollElement?.clientWidth
        ? report(offset, isScrolling)
        : report(list.scrollOffset ?? 0, false),
    ),
  measureElement: (line, entry, list) =>
    (entry?.contentRect.width ?? line.offsetWidth) === 0
      ? (list.measurementsCache[list.indexFromElement(line)]?.size ?? 0)
      : measureElement(line, entry, list),
  // The header is line 0. It may hold a form's fields, so it is never taken away.
  rangeExtractor: (range) => [...new Set([0, ...defaultRangeExtractor(range)])],
};

const Row = memo(function Row<Item>({
  item,
  renderItem,
}: Pick<ListProps<Item>, 'renderItem'> & { item: Item }): ReactNode {
  return renderItem({ item });
}) as <Item>(props: Pick<ListProps<Item>, 'renderItem'> & { item: Item }) => ReactNode;

/**
 * Draws the rows that are in view, and leaves their layout to the browser. FlashList measures each
 * row by script, which in a browser costs more than drawing it.
 */
export function Rows<Item>({
  ref,
  data = [],
  keyExtractor,
  renderItem,
  numColumns = 1,
  usualRowHeight = 120,
  onEndReached,
  ListHeaderComponent,
  ListFooterComponent,
  ListEmptyComponent,
  contentContainerStyle,
  keyboardDismissMode,
}: ListProps<Item>): ReactNode {
  'use no memo';
  const scroller = useRef<HTMLDivElement>(null);
  // More than the one that a screen reader steps to would only delay the tap that opens the list.
  const [drawsAhead, setDrawsAhead] = useState(false);
  const drawAhead = (): void => setDrawsAhead(true);
  const count = 1 + Math.ceil(data.length / numColumns);
  const getItemKey = useCallback(
    (line: number) => {
      const first = data[(line - 1) * numColumns];
      return first === undefined ? line : keyExtractor(first);
    },
    [data, numColumns, keyExtractor],
  );
  const [anchor] = useState(() => new TopRowAnchor());
  // eslint-disable-next-line react-hooks/incompatible-library -- Hence the directive above.
  const list = useVirtualizer({
    ...WHILE_ON_SHOW,
    count,
    getItemKey,
    // The library made this for chats, which would also cling to their end.
    anchorTo: anchor.holds(getItemKey, count, scroller.current) ? 'end' : 'start',
    scrollEndThreshold: -Infinity,
    getScrollElement: () => scroller.current,
    estimateSize: (line) => (line > 0 || ListHeaderComponent ? usualRowHeight : 0),
    initialRect: { width: 0, height: USUAL_SHARE * Dimensions.get('window').height },
    overscan: drawsAhead ? LINES_AHEAD : 1,
    onChange: ({ isScrolling }) => isScrolling && drawAhead(),
  });
  const lines = list.getVirtualItems();
  useEffect(() => anchor.note(list.scrollOffset ? list.range?.startIndex : 0, getItemKey));
  const last = lines.at(-1);
  const isAtEnd = data.length > 0 && last?.index === count - 1;
  useEffect(() => {
    if (isAtEnd) onEndReached?.();
  }, [isAtEnd, onEndReached]);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => list.scrollOffset && list.scrollToOffset(0),
    scrollToEnd: () => list.scrollToEnd(),
    scrollToIndex: ({ index }) => list.scrollToIndex(index + 1, { align: 'center' }),
  }));

  return (
    <div
      ref={scroller}
      style={SCROLLING}
      onKeyDown={drawAhead}
      onInput={drawAhead}
      onTouchMove={keyboardDismissMode === 'on-drag' ? Keyboard.dismiss : undefined}
    >
      <View style={contentContainerStyle}>
        {lines.map(({ key, index, start }, place) => (
          <div
            key={key}
            ref={list.measureElement}
            data-index={index}
            style={{
              marginTop: start - (lines[place - 1]?.end ?? 0),
              display: 'grid',
              gridTemplateColumns: `repeat(${index > 0 ? numColumns : 1}, minmax(0, 1fr))`,
            }}
          >
            {index === 0
              ? ListHeaderComponent
              : data
                  .slice((index - 1) * numColumns, index * numColumns)
                  .map((item) => <Row key={keyExtractor(item)} {...{ item, renderItem }} />)}
          </div>
        ))}
        <div style={{ height: list.getTotalSize() - (last?.end ?? 0) }} />
        {data.length === 0 && ListEmptyComponent}
        {ListFooterComponent}
      </View>
    </div>
  );
}
