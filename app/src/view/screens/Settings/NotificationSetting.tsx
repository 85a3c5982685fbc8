import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import BellIcon from 'lucide-static/icons/bell.svg';
import MutedIcon from 'lucide-static/icons/bell-off.svg';
import { Linking, Platform } from 'react-native';
import { setMe, useMe } from '@/shared/queries/me';
import { api } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { notifications } from '@/shared/services/device/notifications';
import { Banner, ErrorBanner, IconRow, RowGroup, Toggle } from '@/view/elements';

const TOPICS = {
  consumer: 'News of your orders',
  merchant: 'New orders, and emails about fees',
};

// A browser has no settings page that a site may open.
const OPEN_SETTINGS =
  Platform.OS === 'web'
    ? undefined
    : { label: 'Open settings', onPress: () => Linking.openSettings() };

/** The switch belongs to the account. Each device must also give its own permission. */
export function NotificationSetting() {
  const me = useMe();
  const online = useOnline();
  const permitted = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.hasPermission,
    // Another screen may have asked since this one was last in view.
    enabled: useIsFocused(),
    networkMode: 'always',
    meta: { saved: false },
  });
  const asking = useMutation({
    mutationFn: notifications.requestPermission,
    onSuccess: () => permitted.refetch(),
  });
  const switching = useMutation({
    mutationFn: (notificationsEnabled: boolean) =>
      api(routes.updateMe, { body: { notificationsEnabled } }),
    scope: { id: 'notifications' },
    onSuccess: setMe,
  });
  const enabled = switching.isPending ? switching.variables : me.notificationsEnabled;
  const silenced = enabled && permitted.data === false;
  const denied = asking.data === 'denied';

  function change(on: boolean) {
    switching.mutate(on);
    if (on) asking.mutate();
  }

  return (
    <>
      <RowGroup>
        <IconRow
          icon={BellIcon}
          title="Notifications"
          detail={online ? TOPICS[me.role] : 'Changing this needs a signal'}
          trailing={
            <Toggle label="Notifications" value={enabled} disabled={!online} onChange={change} />
          }
        />
        {silenced && !denied && (
          <IconRow
            icon={MutedIcon}
            tone="warning"
            title="Allow on this device"
            detail="Needed before notifications can show"
            onPress={asking.mutate}
          />
        )}
      </RowGroup>
      {silenced && denied && (
        <Banner
          tone="warning"
          icon={MutedIcon}
          title="This device blocks notifications"
          message="Allow them for this app in its settings."
          action={OPEN_SETTINGS}
        />
      )}
      <ErrorBanner error={switching.error} />
    </>
  );
}
