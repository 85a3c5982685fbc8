/** Where the signed-in merchant stands and has stood, and the pickups that follow a move. */
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { isCentreOfAny, pitchOf, routes, type Pitch } from '@vendor-wallet/contract';
import { api, isRefusal } from '@/shared/services/api';
import { MINUTE_MS } from '@/shared/utils/time';
import { OWN_MERCHANT, queryClient } from './client';
import { cacheOrder, refreshOrders, useOrderChange } from './orders';
import { ownMerchantQuery, useOwnMerchantId } from './ownMerchant';
import { useSend } from './useSend';

export const useOwnPitch = () =>
  useQuery({ ...ownMerchantQuery(useOwnMerchantId()), refetchOnMount: false, select: pitchOf })
    .data;

/** The places that the merchant has left, latest first. */
export const useRecentPitches = () =>
  useQuery({
    queryKey: [OWN_MERCHANT, 'pitches'],
    queryFn: ({ signal }) => api(routes.listPitches, { signal }),
    staleTime: MINUTE_MS,
  }).data?.items ?? [];

/** The gazetteer gives five decimals and a device more, which spares most pins the request. */
const mayBeFromGazetteer = ({ lat, lng }: Pitch) =>
  [lat, lng].every(degrees => Number(degrees.toFixed(5)) === degrees);

/** Whether a pin marks only the middle of its address's town. False while that is unknown. */
export const useIsTownCentre = (pitch: Pitch) =>
  useQuery({
    queryKey: ['isTownCentre', pitchOf(pitch)],
    queryFn: mayBeFromGazetteer(pitch)
      ? async ({ signal }) => {
          const query = { q: pitch.addressText };
          return isCentreOfAny(pitch, (await api(routes.findPlaces, { query, signal })).items);
        }
      : skipToken,
    staleTime: Infinity,
  }).data ?? false;

const expectedMove = queryOptions<Pitch | null>({ queryKey: ['expectedMove'], queryFn: skipToken });

/**
 * Notes where this phone is about to move the merchant, or null once it has asked about the orders
 * left behind. Noted before sending, the question outlives a lost reply and a restart.
 */
export function expectMoveTo(pitch: Pitch | null) {
  queryClient.setQueryData(expectedMove.queryKey, pitch);
}

export const useExpectedMove = () => useQuery(expectedMove).data;

const movePickup = ({ id, to }: { id: string; to: Pitch }) =>
  api(routes.movePickup, { params: { id }, body: { expectedPitch: to } });

export const useMovePickup = () => useOrderChange(movePickup);

/** An order that has ended meanwhile does not stop the others. */
export function useMovePickups(onMoved: (count: number) => void) {
  return useSend({
    async mutationFn({ ids, to }: { ids: string[]; to: Pitch }) {
      let moved = 0;
      for (const id of ids) {
        try {
          cacheOrder(await movePickup({ id, to }));
          moved++;
        } catch (error) {
          if (!isRefusal(error, 'invalid_state')) throw error;
        }
      }
      return moved;
    },
    onSuccess: moved => moved > 0 && onMoved(moved),
    onSettled: () => void refreshOrders(),
  });
}
