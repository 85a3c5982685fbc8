import { routes } from '@vendor-wallet/contract';
import type { BodyOf } from '@/shared/services/api';
import { sendOnce } from '@/shared/services/api/sendOnce';
import { useSend } from './useSend';

export const Feedback = routes.sendFeedback.body;

export const useSendFeedback = (onSent: () => void) =>
  useSend({
    mutationFn: (body: BodyOf<typeof routes.sendFeedback>) => sendOnce(routes.sendFeedback, body),
    onSuccess: onSent,
  });
