import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout, space } from '../assets/styles';
import { ErrorBanner } from './Banner';
import { Placeholders } from './Placeholders';
import { AwaitingData } from './QueryView';
import { useBottomInset } from './StickyFooter';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Its neighbours let a row start or end a group, such as a day. */
  renderItem: (item: Item, previous: Item | undefined, next: Item | undefined) => ReactNode;
  /** A `Notice`, for a list that has loaded and holds nothing. */
  empty: ReactNode;
  placeholder?: ReactNode;
  /** Edge to edge, above `header`. Both scroll with the rows. */
  hero?: ReactNode;
  header?: ReactNode;
  /** What else a pull should refetch. */
  onRefresh?: () => Promise<unknown>;
  gap?: number;
}

/** The rows of an infinite query. It goes in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  placeholder,
  hero,
  header,
  onRefresh,
  gap = space.md,
}: Props<Item>) {
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
  const refreshControl = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const paddingBottom = useBottomInset() + space.lg;

  function loadMore() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={[layout.column, { paddingBottom: gap }]}>
          {renderItem(item, items[index - 1], items[index + 1])}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.top}>
          <View>{hero}</View>
          {!!header && <View style={[layout.column, layout.stack]}>{header}</View>}
        </View>
      }
      ListEmptyComponent={
        <View style={[layout.column, layout.grow]}>
          {query.data ? empty : <AwaitingData query={query} placeholder={placeholder} />}
        </View>
      }
      ListFooterComponent={
        <View style={[layout.column, { paddingBottom }]}>
          {query.isFetchingNextPage && <Placeholders count={1} />}
          {query.isFetchNextPageError && (
            <ErrorBanner error={query.error} action={{ label: 'Try again', onPress: loadMore }} />
          )}
        </View>
      }
      // The list reports its end once per length, so it must not do so while a fetch is under way.
      onEndReached={query.isFetching || query.isFetchNextPageError ? undefined : loadMore}
      onEndReachedThreshold={1}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.grow}
    />
  );
}

const styles = StyleSheet.create({ top: { gap: space.lg, paddingBottom: space.lg } });
