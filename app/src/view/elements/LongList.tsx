import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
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
  const list = useRef<FlatList<Item>>(null);
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + space.lg;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  return (
    <FlatList
      ref={list}
      // A keyboard can then scroll a list that holds no control.
      tabIndex={0}
      data={items}
      renderItem={({ item, index }) => (
        <Row
          item={item}
          previous={items[index - 1]}
          next={items[index + 1]}
          renderItem={renderItem}
          gap={gap}
        />
      )}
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
      windowSize={5}
      // Small batches, so that a slow phone never keeps a finger waiting on one.
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.grow}
    />
  );
}

interface RowProps<Item> extends Pick<LongListProps<Item>, 'renderItem' | 'gap'> {
  item: Item;
  previous: Item | undefined;
  next: Item | undefined;
}

function Row<Item>({ item, previous, next, renderItem, gap }: RowProps<Item>) {
  // The list renders every mounted row each time that its window moves.
  return useMemo(
    () => (
      <View style={[layout.column, { paddingBottom: gap }]}>
        {renderItem(item, previous, next)}
      </View>
    ),
    [item, previous, next, renderItem, gap],
  );
}

const styles = StyleSheet.create({ top: { gap: space.lg, paddingBottom: space.lg } });
