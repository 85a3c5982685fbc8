import { ANSWER_WITHIN_MINUTES, type MerchantWithMenu } from '@vendor-wallet/contract';
import { useOnline } from '@/shared/services/connectivity';
import { Banner } from '@/view/elements';

/** It stops nobody from paying. Offline, the saved page cannot tell whether it still holds. */
export function OutOfTouchWarning({ merchant }: { merchant: MerchantWithMenu | undefined }) {
  const online = useOnline();
  if (!online || !merchant?.outOfTouch) return null;
  return (
    <Banner
      tone="warning"
      title="They may not see your order"
      message={`Their phone seems to be offline. If nobody answers in ${ANSWER_WITHIN_MINUTES} minutes, your money comes back.`}
    />
  );
}
