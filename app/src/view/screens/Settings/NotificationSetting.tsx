import BellIcon from 'lucide-static/icons/bell.svg';
import MutedIcon from 'lucide-static/icons/bell-off.svg';
import RingIcon from 'lucide-static/icons/bell-ring.svg';
import { useState } from 'react';
import { useAlertFacts, useAskPermission } from '@/shared/queries/alertSetup';
import { useMe, useSetNotifications } from '@/shared/queries/me';
import { useOnline } from '@/shared/services/connectivity';
import { alertSetup } from '@/shared/services/device/alertSetup';
import { Banner, ErrorBanner, IconRow, RowGroup, Toggle } from '@/view/elements';
import { AlertTestSheet, describeSwitch, obstacleOf, TEST_MY_ALERT } from '@/view/features/Alerts';

const WAY_TO_ALLOW =
  alertSetup.platform === 'browser'
    ? { message: 'Allow them in this site’s settings.' }
    : {
        message: 'Allow them for this app in its settings.',
        action: { label: 'Open settings', onPress: () => alertSetup.open('notifications') },
      };

/** The switch belongs to the account. Each device must also give its own permission. */
export function NotificationSetting() {
  const { role } = useMe();
  const online = useOnline();
  const facts = useAlertFacts();
  const asking = useAskPermission();
  const switching = useSetNotifications();
  const [isTesting, setIsTesting] = useState(false);
  const enabled = switching.isPending ? switching.variables : facts.isSwitchedOn;
  const obstacle = obstacleOf(facts);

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
          detail={online ? describeSwitch(facts, role) : 'Changing this needs a signal'}
          trailing={
            <Toggle label="Notifications" value={enabled} disabled={!online} onChange={change} />
          }
        />
        {enabled && facts.permission === 'unasked' && (
          <IconRow
            icon={MutedIcon}
            tone="warning"
            title="Allow on this device"
            detail="Needed before notifications can show"
            onPress={() => asking.mutate()}
          />
        )}
        {role === 'merchant' && (
          <IconRow
            icon={RingIcon}
            tone={obstacle && 'warning'}
            title={TEST_MY_ALERT}
            detail={obstacle?.title ?? 'Hear the ring, and see what would stop it'}
            onPress={() => setIsTesting(true)}
          />
        )}
      </RowGroup>
      {enabled && facts.permission === 'refused' && (
        <Banner
          tone="warning"
          icon={MutedIcon}
          title="This device blocks notifications"
          {...WAY_TO_ALLOW}
        />
      )}
      <ErrorBanner error={switching.error} />
      <AlertTestSheet open={isTesting} onClose={() => setIsTesting(false)} />
    </>
  );
}
