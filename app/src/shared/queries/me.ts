import { useQuery } from '@tanstack/react-query';
import { routes, type User } from '@vendor-wallet/contract';
import { userChanged } from '@/shared/redux/session';
import { store, useAppSelector } from '@/shared/redux/store';
import { api, isRefusal, type BodyOf } from '@/shared/services/api';
import { forgetSignIn } from '@/shared/services/signIn';
import { queryClient, refreshTopics } from './client';
import { useFormSave } from './useFormSave';
import { useSend } from './useSend';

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

/** No refetch during set-up: one that found the profile half saved would close the set-up form. */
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

/** Stores a change that the server has confirmed. The navigator follows role and `merchantId`. */
export function setMe(user: User) {
  // A read that began before the change must not undo it.
  queryClient.cancelQueries({ queryKey });
  store.dispatch(userChanged(user));
}

export const RoleChoice = routes.chooseRole.body;

async function chooseRole(body: BodyOf<typeof routes.chooseRole>) {
  try {
    return await api(routes.chooseRole, { body });
  } catch (error) {
    // An earlier try went through, though its answer was lost.
    if (isRefusal(error, 'invalid_state')) return api(routes.getMe);
    throw error;
  }
}

export const useChooseRole = () => useSend({ mutationFn: chooseRole, onSuccess: setMe });

type Details = Record<'displayName' | 'phone', string>;

export const useSaveDetails = (opened: Details, onSaved: () => void) =>
  useFormSave<Details>({
    opened,
    saveFields: body => api(routes.updateMe, { body }).then(setMe),
    onSaved,
  });

export const useSetNotifications = () =>
  useSend({
    mutationFn: (notificationsEnabled: boolean) =>
      api(routes.updateMe, { body: { notificationsEnabled } }),
    // Quick taps reach the server in their order.
    scope: { id: 'notifications' },
    onSuccess: setMe,
  });

export const useDeleteAccount = (onDeleted: () => void) =>
  useSend({
    mutationFn: (withdrawRefundsMinor: number | undefined) =>
      api(routes.deleteMe, { query: { withdrawRefundsMinor } }).then(() => forgetSignIn()),
    onSuccess: onDeleted,
    // Money may have arrived since the wallet was read.
    onError: () => void refreshTopics('wallet'),
  });

export const useAskForClosure = () => useSend({ mutationFn: () => api(routes.askForClosure) });
