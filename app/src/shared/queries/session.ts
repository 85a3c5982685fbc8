import { useMutation } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { serverNow } from '@/shared/services/serverClock';
import { beginSignIn, forgetSignIn } from '@/shared/services/signIn';

export interface SentCode {
  email: string;
  sentAtMs: number;
}

export const CodeRequest = routes.requestCode.body;

export const useRequestCode = (onSent: (sent: SentCode) => void) =>
  useMutation({
    mutationFn: (email: string) => api(routes.requestCode, { body: { email } }),
    onSuccess: (_, email) => onSent({ email, sentAtMs: serverNow() }),
  });

export const useSignIn = (email: string) =>
  useMutation({
    mutationFn: (code: string) =>
      api(routes.verifyCode, { body: { email, code } }).then(beginSignIn),
  });

/** Ends the sign-in on the server if it can be reached, and on this device in any case. */
export const useSignOut = () =>
  useMutation({ mutationFn: () => api(routes.signOut).then(forgetSignIn, forgetSignIn) });
