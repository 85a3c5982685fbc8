import { routes } from '@vendor-wallet/contract';
import { useEffect, useRef } from 'react';
import { api } from '@/shared/services/api';
import { sendOnce } from '@/shared/services/api/sendOnce';
import { revokeTokens } from '@/shared/services/api/sessionToken';
import { readDeviceKey } from '@/shared/services/deviceKey';
import { serverNow } from '@/shared/services/serverClock';
import { beginSignIn, forgetSignIn, heldTokens } from '@/shared/services/signIn';
import { useSend } from './useSend';

export interface SentCode {
  email: string;
  sentAtMs: number;
}

export const CodeRequest = routes.requestCode.body.pick({ email: true });

async function requestCode(email: string): Promise<SentCode> {
  await sendOnce(routes.requestCode, { email, deviceKey: await readDeviceKey() });
  return { email, sentAtMs: serverNow() };
}

export const useRequestCode = () => useSend({ mutationFn: requestCode });

/** Gives up when its screen closes, so that a late reply cannot sign in someone who has left. */
export function useSignIn(email: string) {
  const request = useRef<AbortController>(undefined);
  useEffect(() => {
    request.current = new AbortController();
    return () => request.current?.abort();
  }, []);

  return useSend({
    async mutationFn(code: string) {
      const body = { email, code, deviceKey: await readDeviceKey() };
      await beginSignIn(await api(routes.verifyCode, { body, signal: request.current?.signal }));
    },
  });
}

/** Signs this device out at once, whatever its signal. The server is told if it can be reached. */
async function signOut() {
  const tokens = heldTokens();
  try {
    await forgetSignIn();
  } finally {
    if (tokens) revokeTokens(tokens).catch(() => {});
  }
}

export const useSignOut = () => useSend({ mutationFn: signOut });
