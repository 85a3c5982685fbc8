import { useMutation } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api, type BodyOf } from '@/shared/services/api';

export const Feedback = routes.sendFeedback.body;

export const useSendFeedback = (onSent: () => void) =>
  useMutation({
    mutationFn: (body: BodyOf<typeof routes.sendFeedback>) => api(routes.sendFeedback, { body }),
    onSuccess: onSent,
  });
