import { queryOptions, useQuery } from '@tanstack/react-query';
import { deviceLocated } from '@/shared/redux/searchArea';
import { store } from '@/shared/redux/store';
import {
  currentPosition,
  type Fix,
  type PositionResult,
} from '@/shared/services/device/currentPosition';
import { withinSignIn } from '@/shared/services/signInScope';
import { MINUTE_MS } from '@/shared/utils/time';
import { useSend } from './useSend';

const QUICK_WAIT_MS = 2000;

const FAULTS = {
  denied: 'Location is switched off for this app.',
  timed_out: 'Finding your location took too long.',
  unavailable: 'Your location isn’t available right now.',
};

async function locate() {
  const position = await withinSignIn(currentPosition());
  if (position.status === 'found') store.dispatch(deviceLocated(position));
  return position;
}

const positionQuery = queryOptions({
  queryKey: ['position'],
  queryFn: locate,
  networkMode: 'always',
  // On Android, closing the permission prompt is itself a return to the app, and would ask again.
  refetchOnWindowFocus: ({ state }) => state.data?.status !== 'denied',
  meta: { saved: false },
});

export const fixOf = (position?: PositionResult): Fix | null =>
  position?.status === 'found' ? position : null;

/** Asks where the device is on `refetch` and, to `follow` it, at each return to the app too. */
export function usePosition({ follow }: { follow: boolean }) {
  const { data, refetch, isFetching } = useQuery({ ...positionQuery, enabled: follow });
  const fault = data && data.status !== 'found' ? FAULTS[data.status] : null;
  return { fault, refetch, isFetching };
}

/** Where a device is that has already given a position since the app started. It never prompts. */
export const useKnownFix = () =>
  fixOf(
    useQuery({
      ...positionQuery,
      enabled: ({ state }) => state.data?.status === 'found',
      staleTime: MINUTE_MS,
    }).data,
  );

/** Waits for an exact position on each `mutate`, for a merchant's pin. */
export const useExactPosition = () =>
  useSend({ mutationFn: () => withinSignIn(currentPosition('exact')) });

/** `find` gives a fresh position, or nothing after a short wait. A later one shows as `position`. */
export function useQuickPosition() {
  const locating = useSend({ mutationFn: () => withinSignIn(currentPosition('fresh')) });

  const find = () =>
    withinSignIn(
      new Promise<PositionResult | undefined>(resolve => {
        const timer = setTimeout(() => resolve(undefined), QUICK_WAIT_MS);
        locating
          .mutateAsync()
          .then(resolve)
          .finally(() => clearTimeout(timer));
      }),
    );

  return { find, position: locating.data };
}
