import { useMutation } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { serverNow } from '@/shared/services/serverClock';

export interface SentCode {
  email: string;
  sentAtMs: number;
}

export const useCodeRequest = (onSent: (sent: SentCode) => void) =>
  useMutation({
    mutationFn: (email: string) => api(routes.requestCode, { body: { email } }),
    onSuccess: (_, email) => onSent({ email, sentAtMs: serverNow() }),
  });
