import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useColors } from '@/view/assets/styles';
import { ErrorBanner } from './Banner';
import { LongList, type LongListProps } from './LongList';
import { AwaitingData } from './QueryView';

interface Props<Item> extends Omit<LongListProps<Item>, 'items' | 'footer' | 'onEndReached'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  placeholder?: ReactNode;
}

/** A row can come on two pages, if the list shifted between the two requests. */
function rowsOf<Item extends { id: string }>(pages: { items: Item[] }[] = []) {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}

/** A `LongList` of an infinite query. A pull refetches it, and calls `onRefresh` for all else. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  placeholder,
  onRefresh,
  ...list
}: Props<Item>) {
  const { accent } = useColors();
  const items = useMemo(() => rowsOf(query.data?.pages), [query.data]);

  function loadMore() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <LongList
      {...list}
      items={items}
      empty={query.data ? empty : <AwaitingData query={query} placeholder={placeholder} />}
      footer={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading" color={accent} style={styles.spinner} />
          )}
          {query.isFetchNextPageError && (
            <ErrorBanner error={query.error} action={{ label: 'Try again', onPress: loadMore }} />
          )}
        </>
      }
      onRefresh={() => Promise.all([query.isEnabled && query.refetch(), onRefresh?.()])}
      // The list reports its end once per length, so it must not do so while a fetch is under way.
      onEndReached={query.isFetching || query.isFetchNextPageError ? undefined : loadMore}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.ladle } });
