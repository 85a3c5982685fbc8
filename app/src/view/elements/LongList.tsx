import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View, type CellRendererProps } from 'react-native';
import { shallowEqual } from 'react-redux';
import { layout, space } from '../assets/styles';
import { useBottomInset } from './StickyFooter';
import { usePullToRefresh } from './usePullToRefresh';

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
  gap = space.md,
  onRefresh,
  onEndReached,
}: LongListProps<Item>) {
  const list = useRef<FlatList<Row<Item>>>(null);
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + space.lg;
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

  return (
    <FlatList
      ref={list}
      // A keyboard can then scroll a list that holds no control.
      tabIndex={0}
      data={rows}
      renderItem={({ item: row }) => <RowContent row={row} />}
      CellRendererComponent={Cell}
      ListHeaderComponent={
        <View style={styles.top}>
          <View>{hero}</View>
          {!!header && <View style={[layout.column, layout.stack]}>{header}</View>}
        </View>
      }
      ListEmptyComponent={<View style={[layout.column, layout.grow]}>{empty}</View>}
      ListFooterComponent={<View style={[layout.column, { paddingBottom }]}>{footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      initialNumToRender={5}
      windowSize={4}
      // Small batches, so that a slow phone never keeps a finger waiting on one.
      maxToRenderPerBatch={2}
      scrollEventThrottle={16}
      updateCellsBatchingPeriod={16}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // A browser would also drop the keyboard when a new subject scrolls the list to its top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={layout.grow}
    />
  );
}

interface Row<Item> extends Pick<LongListProps<Item>, 'renderItem' | 'gap'> {
  item: Item;
  previous: Item | undefined;
  next: Item | undefined;
}

function RowContent<Item>({ row }: { row: Row<Item> }) {
  return row.renderItem(row.item, row.previous, row.next);
}

/** Left alone, the list renders every mounted cell each time that its window moves. */
const Cell = memo(
  ({ item: row, children, onLayout, onFocusCapture }: CellRendererProps<{ gap?: number }>) => (
    <View {...{ onLayout, onFocusCapture }} style={[styles.cell, { paddingBottom: row.gap }]}>
      {children}
    </View>
  ),
  (before, after) => shallowEqual(before.item, after.item),
);

const styles = StyleSheet.create({
  top: { gap: space.lg, paddingBottom: space.lg },
  cell: {
    ...layout.column,
    // A browser then paints only the row that is new. The margin leaves room for a shadow.
    ...Platform.select({ web: { contain: 'content', overflowClipMargin: space.md } }),
  },
});
