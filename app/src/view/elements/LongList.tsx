import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { layout, space } from '@/view/assets/styles';
import { useBottomInset } from './StickyFooter';
import { usePullToRefresh } from './usePullToRefresh';

/** So that a slow phone never keeps a finger waiting on one. */
const SMALL_BATCHES = {
  initialNumToRender: 5,
  windowSize: 4,
  maxToRenderPerBatch: 2,
  scrollEventThrottle: 16,
  updateCellsBatchingPeriod: 16,
};

const NEW_ROWS_PUSH_DOWN = { disabled: true };

export interface LongListProps<Item> {
  items: Item[];
  /**
   * Its neighbours let a row start or end a group, such as a day. While this stays the same
   * function, a row is drawn again only when one of the three changes.
   */
  renderItem: (item: Item, previous: Item | undefined, next: Item | undefined) => ReactNode;
  /** A `Notice`, for a list that has loaded and holds nothing. */
  empty: ReactNode;
  /** Edge to edge, above `header`. Both scroll with the rows. */
  hero?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** What is listed, such as the text searched for. A new one starts from the top. */
  subject?: string;
  gap?: number;
  /**
   * Reuses a row that has scrolled away for the next, which is far cheaper than a new one. Rows must
   * then hold no state, and once scrolled, a browser's Tab key meets them out of order.
   */
  recycles?: boolean;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** Draws only the rows near the screen. It goes in a `Screen` with `scroll={false}`. */
export function LongList<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  hero,
  header,
  footer,
  subject,
  gap = space.spoon,
  recycles,
  onRefresh,
  onEndReached,
}: LongListProps<Item>) {
  const list = useRef<FlatList<Row<Item>> & FlashListRef<Row<Item>>>(null);
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + space.ladle;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  const rows = useMemo(
    () =>
      items.map((item, index) => ({
        id: item.id,
        item,
        previous: items[index - 1],
        next: items[index + 1],
        renderItem,
        gap,
      })),
    [items, renderItem, gap],
  );

  const shared = {
    ref: list,
    // A keyboard can then scroll a list that holds no control.
    tabIndex: 0,
    data: rows,
    renderItem: renderRow<Item>,
    ListHeaderComponent: (
      <View style={styles.top}>
        <View>{hero}</View>
        {!!header && <View style={[layout.column, layout.stack]}>{header}</View>}
      </View>
    ),
    ListEmptyComponent: <View style={[layout.column, layout.grow]}>{empty}</View>,
    ListFooterComponent: <View style={[layout.column, { paddingBottom }]}>{footer}</View>,
    onEndReached,
    onEndReachedThreshold: 2,
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    // A browser would also drop the keyboard when a new subject scrolls the list to its top.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
    contentContainerStyle: layout.grow,
  } as const;

  return recycles ? (
    <FlashList {...shared} maintainVisibleContentPosition={NEW_ROWS_PUSH_DOWN} />
  ) : (
    <FlatList {...shared} {...SMALL_BATCHES} />
  );
}

interface Row<Item> extends Pick<LongListProps<Item>, 'renderItem' | 'gap'> {
  item: Item;
  previous: Item | undefined;
  next: Item | undefined;
}

function RowContent<Item>({ item, previous, next, renderItem, gap }: Row<Item>) {
  return (
    <View style={[styles.cell, { paddingBottom: gap }]}>{renderItem(item, previous, next)}</View>
  );
}

/** Left alone, the list renders every mounted row each time that its window or its data changes. */
const Cell = memo(RowContent) as typeof RowContent;

const renderRow = <Item,>({ item: row }: { item: Row<Item> }) => <Cell {...row} />;

const styles = StyleSheet.create({
  top: { gap: space.ladle, paddingBottom: space.ladle },
  cell: {
    ...layout.column,
    // A browser then paints only the row that is new. The margin leaves room for a shadow.
    ...Platform.select({ web: { contain: 'content', overflowClipMargin: space.spoon } }),
  },
});
