import { useMutation } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { revokeTokens } from '@/shared/services/api/sessionToken';
import { serverNow } from '@/shared/services/serverClock';
import { beginSignIn, forgetSignIn, heldTokens } from '@/shared/services/signIn';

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

/** Signs this device out at once, whatever its signal. The server is told if it can be reached. */
async function signOut() {
  const tokens = heldTokens();
  try {
    await forgetSignIn();
  } finally {
    if (tokens) revokeTokens(tokens).catch(() => {});
  }
}

export const useSignOut = () => useMutation({ mutationFn: signOut });
