import { useIsFocused } from '@react-navigation/native';
import { skipToken, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { routes, type NearbyMerchant, type Page } from '@vendor-wallet/contract';
import type { SearchArea } from '@/shared/redux/searchArea';
import { api } from '@/shared/services/api';
import { byPage, queryClient } from './client';

type Results = InfiniteData<Page<NearbyMerchant>, string | undefined>;

const TOPIC = 'nearby';

/** Every few letters make a new search, and those are not worth keeping. */
const FLEETING = { gcTime: 5 * 60_000, meta: { saved: false } };

/** Someone who opens the app in a new place with no signal still gets the list they last had. */
function lastResults(previous: Results | undefined) {
  if (previous) return previous;
  const [newest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: [TOPIC] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return newest && queryClient.getQueryData<Results>(newest.queryKey);
}

/** Each search has its own key, so a slow answer can never land in the list of a later one. */
export const useNearbyMerchants = ({ center, radiusKm: radius }: SearchArea, q: string) =>
  useInfiniteQuery({
    ...byPage,
    ...(q ? FLEETING : {}),
    queryKey: [TOPIC, center, radius, q],
    queryFn: center
      ? ({ pageParam: page, signal }) =>
          api(routes.searchMerchants, { query: { ...center, radius, q, page }, signal })
      : skipToken,
    placeholderData: lastResults,
    // Merchants open and close all day, so coming back to the list fetches it again.
    subscribed: useIsFocused(),
  });
