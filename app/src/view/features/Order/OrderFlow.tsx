import { useEffect, type PropsWithChildren } from 'react';
import { useMe } from '@/shared/queries/me';
import { freshDataOf } from '@/shared/queries/orderFacts';
import { useUnfinishedOrders } from '@/shared/queries/orders';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useTradingClock } from '@/shared/queries/trading';
import { useIsInFront, useOnline } from '@/shared/services/connectivity';
import { notifications } from '@/shared/services/device/notifications';
import { pocketRing } from '@/shared/services/device/pocketRing';
import { useOrderAlarm } from '@/shared/services/device/useOrderAlarm';
import { useScreenAwake } from '@/shared/services/device/useScreenAwake';
import { CheckoutProvider } from '@/view/features/Cart';
import { LateHandOver } from '@/view/features/HandOver';
import { useOrderWatch } from './watch/useOrderWatch';

/** The parts of ordering that run whichever of a member's screens is open. */
export function OrderFlow({ children }: PropsWithChildren) {
  const { role, merchantId } = useMe();
  useOrderWatch();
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

const useFreshOrders = () => Object.values(freshDataOf(useUnfinishedOrders().query) ?? {});

/** Asks for permission to notify only once `isWaiting`, so that the person can see why. */
function usePermissionRequest(isWaiting: boolean) {
  const { notificationsEnabled } = useMe();
  useEffect(() => {
    if (isWaiting && notificationsEnabled) notifications.requestPermission();
  }, [isWaiting, notificationsEnabled]);
}

function ConsumerAlerts() {
  usePermissionRequest(useFreshOrders().length > 0);
  return null;
}

function MerchantAlerts() {
  useTradingClock();
  const isWaitedFor = useFreshOrders().some(({ status }) => status === 'placed');
  const isOpen = useOwnMerchant().data?.isOpen ?? false;
  const online = useOnline();
  const isLeftToRing = !useIsInFront() && pocketRing.isSupported;
  usePermissionRequest(isOpen);
  useScreenAwake(isOpen);
  // Offline, no answer could be sent that would stop the ringing.
  useOrderAlarm(isWaitedFor && online && !isLeftToRing);
  return null;
}
