import { routes } from '@vendor-wallet/contract';
import { api, type BodyOf } from '@/shared/services/api';
import { useSend } from './useSend';

export const MerchantReport = routes.reportMerchant.body;
export type MerchantReport = BodyOf<typeof routes.reportMerchant>;

/** The server takes the same report once, so it is safe to send again after a lost reply. */
export const useReportMerchant = (id: string, onSent: () => void) =>
  useSend({
    mutationFn: (body: MerchantReport) => api(routes.reportMerchant, { params: { id }, body }),
    onSuccess: onSent,
  });
