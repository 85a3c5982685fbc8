import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useMe } from '@/shared/queries/me';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useTradingClock } from '@/shared/queries/trading';
import { useOnline } from '@/shared/services/connectivity';
import { notifications } from '@/shared/services/device/notifications';
import { serverNow } from '@/shared/services/serverClock';
import { formatTime } from '@/shared/utils/time';
import { showToast } from '@/view/elements';
import { useNearClosingTime } from './closing';

/** Keeps a merchant's switch on time, and tells on any screen that it is about to close, or has. */
export function useClosingAlerts() {
  useTradingClock();
  const { notificationsEnabled } = useMe();
  const screens = useContext(NavigationContainerRefContext);
  const online = useOnline();
  const { data, isFetchedAfterMount } = useOwnMerchant();
  // What was saved before a restart is too old to raise an alert.
  const merchant = isFetchedAfterMount ? data : undefined;
  const closingAt = useNearClosingTime(merchant);
  const openUntil = merchant?.openUntil;
  const closedAt = merchant?.closedAt;
  const wasOpenUntil = useRef(openUntil);

  const announce = useEffectEvent((words: string, time: string, body: string) => {
    const title = `${words} ${formatTime(time, merchant?.timeZone)}`;
    // The Dashboard says it already, and a toast would cover its stages.
    if (screens?.getCurrentRoute()?.name !== 'Dashboard') showToast(`${title}. ${body}`);
    if (notificationsEnabled) notifications.show({ id: 'closing-time', title, body });
  });

  useEffect(() => {
    if (closingAt && Date.parse(closingAt) > serverNow()) {
      announce('Closing at', closingAt, 'Stay open longer from the Dashboard.');
    }
  }, [closingAt]);

  useEffect(() => {
    // With no signal, another phone may have moved the time.
    if (!online) return;
    if (closedAt && wasOpenUntil.current) announce('Closed at', closedAt, 'No new orders come in.');
    wasOpenUntil.current = openUntil;
  }, [online, openUntil, closedAt]);
}
