import { routes } from '@vendor-wallet/contract';
import type { BodyOf } from '@/shared/services/api';
import { sendOnce } from '@/shared/services/api/sendOnce';
import { useFormSave } from './useFormSave';

export const Feedback = routes.sendFeedback.body;

export const useSendFeedback = (onSent: () => void) =>
  useFormSave<BodyOf<typeof routes.sendFeedback>>({
    opened: {},
    saveFields: (_, feedback) => sendOnce(routes.sendFeedback, feedback),
    onSaved: onSent,
  });
