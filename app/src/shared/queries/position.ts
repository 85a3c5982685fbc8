import { useQuery } from '@tanstack/react-query';
import { deviceLocated } from '@/shared/redux/searchArea';
import { store } from '@/shared/redux/store';
import { currentPosition } from '@/shared/services/device/currentPosition';
import { withinSignIn } from '@/shared/services/signInScope';
import { useSend } from './useSend';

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

/** Asks where the device is on `refetch` and, to `follow` it, at each return to the app too. */
export function usePosition({ follow }: { follow: boolean }) {
  const { data, refetch, isFetching } = useQuery({
    queryKey: ['position'],
    queryFn: locate,
    enabled: follow,
    networkMode: 'always',
    // On Android, closing the permission prompt is itself a return to the app, and would ask again.
    refetchOnWindowFocus: ({ state }) => state.data?.status !== 'denied',
    meta: { saved: false },
  });
  const fault = data && data.status !== 'found' ? FAULTS[data.status] : null;
  return { fault, refetch, isFetching };
}

/** Waits for an exact position on each `mutate`, for a merchant's pin. */
export const useExactPosition = (onFound: (point: { lat: number; lng: number }) => void) =>
  useSend({
    mutationFn: () => currentPosition('exact'),
    onSuccess(position) {
      if (position.status === 'found') onFound({ lat: position.lat, lng: position.lng });
    },
  });
