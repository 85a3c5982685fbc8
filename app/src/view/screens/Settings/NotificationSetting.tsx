import BellIcon from 'lucide-static/icons/bell.svg';
import MutedIcon from 'lucide-static/icons/bell-off.svg';
import { Linking, Platform } from 'react-native';
import { useMe, useSetNotifications } from '@/shared/queries/me';
import { useNotificationPermission } from '@/shared/queries/notificationPermission';
import { useOnline } from '@/shared/services/connectivity';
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
  const permission = useNotificationPermission();
  const switching = useSetNotifications();
  const enabled = switching.isPending ? switching.variables : me.notificationsEnabled;
  const silenced = enabled && permission.isMissing;

  function change(on: boolean) {
    switching.mutate(on);
    if (on) permission.ask();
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
        {silenced && !permission.wasDenied && (
          <IconRow
            icon={MutedIcon}
            tone="warning"
            title="Allow on this device"
            detail="Needed before notifications can show"
            onPress={permission.ask}
          />
        )}
      </RowGroup>
      {silenced && permission.wasDenied && (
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
