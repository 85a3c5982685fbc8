import { routes } from '@vendor-wallet/contract';
import { api, type BodyOf } from '@/shared/services/api';
import { withinSignIn } from '@/shared/services/signInScope';
import { queryClient } from './client';
import { useSend } from './useSend';

/** Stays pending until every query has been fetched again at the new time. */
export const useMoveClock = (onMoved: (now: string) => void) =>
  useSend({
    mutationFn: (body: BodyOf<typeof routes.moveClock>) => api(routes.moveClock, { body }),
    async onSuccess({ now }) {
      await withinSignIn(queryClient.invalidateQueries());
      onMoved(now);
    },
  });
