import type { PropsWithChildren } from 'react';
import { useMe } from '@/shared/queries/me';
import { useUnfinishedOrders } from '@/shared/queries/orders';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useOnline } from '@/shared/services/connectivity';
import { useOrderAlarm } from '@/shared/services/device/useOrderAlarm';
import { useScreenAwake } from '@/shared/services/device/useScreenAwake';
import { useLiveUpdates } from '@/shared/services/liveUpdates';
import { CheckoutProvider } from '@/view/features/Cart';
import { LateHandOver } from '@/view/features/HandOver';
import { useClosingAlerts } from '@/view/features/Trading';
import { freshDataOf, useOrderNews } from './useOrderNews';

/** The parts of ordering that run whichever of a member's screens is open. */
export function OrderFlow({ children }: PropsWithChildren) {
  const { role, merchantId } = useMe();
  useLiveUpdates();
  return role === 'consumer' ? (
    <CheckoutProvider>
      <ConsumerAlerts />
      {children}
    </CheckoutProvider>
  ) : (
    <>
      {merchantId !== null && (
        <>
          <MerchantAlerts />
          <LateHandOver />
        </>
      )}
      {children}
    </>
  );
}

const useFreshOrders = () => freshDataOf(useUnfinishedOrders().query);

function ConsumerAlerts() {
  const orders = useFreshOrders();
  useOrderNews(orders, Object.keys(orders ?? {}).length > 0);
  return null;
}

function MerchantAlerts() {
  useClosingAlerts();
  const orders = useFreshOrders();
  const isOpen = useOwnMerchant().data?.isOpen ?? false;
  const online = useOnline();
  useOrderNews(orders, isOpen);
  useScreenAwake(isOpen);
  // Offline, no answer could be sent that would stop the ringing.
  useOrderAlarm(online && Object.values(orders ?? {}).some(({ status }) => status === 'placed'));
  return null;
}
