import { useQuery } from '@tanstack/react-query';
import { routes, type User } from '@vendor-wallet/contract';
import { userChanged } from '@/shared/redux/session';
import { store, useAppSelector } from '@/shared/redux/store';
import { api, isRefusal } from '@/shared/services/api';
import { queryClient } from './client';

const queryKey = ['me'];

async function fetchMe({ signal }: { signal: AbortSignal }) {
  const user = await api(routes.getMe, { signal }).catch((error: unknown) => {
    // That is the server's answer to someone who has not chosen a role.
    if (isRefusal(error, 'forbidden')) return null;
    throw error;
  });
  store.dispatch(userChanged(user));
  return user;
}

/** Only its form ends set-up. A read that found the profile half saved would drop that form. */
function staleTime() {
  const { user } = store.getState().session;
  return user?.role === 'merchant' && !user.merchantId ? 'static' : 0;
}

/** Keeps the session's user in step with the server. */
export const useMeQuery = (enabled: boolean) =>
  useQuery({ queryKey, queryFn: fetchMe, enabled, staleTime, meta: { saved: false } });

/** The signed-in user, for a member's screens. */
export function useMe(): User {
  const user = useAppSelector(state => state.session.user);
  if (!user) throw new Error('useMe was called outside a member’s screens.');
  return user;
}

/** Takes in a change that the server has confirmed. The navigator follows role and `merchantId`. */
export function setMe(user: User) {
  // A read that began before the change must not undo it.
  queryClient.cancelQueries({ queryKey });
  store.dispatch(userChanged(user));
}
