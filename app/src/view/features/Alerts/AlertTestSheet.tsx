import RingIcon from 'lucide-static/icons/bell-ring.svg';
import StopIcon from 'lucide-static/icons/circle-stop.svg';
import { View } from 'react-native';
import { useAlertFacts, useAskPermission, type AlertFacts } from '@/shared/queries/alertSetup';
import { useSetNotifications } from '@/shared/queries/me';
import { useOrderCount } from '@/shared/queries/orders';
import { useOnline } from '@/shared/services/connectivity';
import { alertSetup } from '@/shared/services/device/alertSetup';
import { layout } from '@/view/assets/styles';
import { Banner, Button, ErrorBanner, Sheet, Text, type Action } from '@/view/elements';
import { CheckRow } from './CheckRow';
import { checksOf, type Remedy } from './checks';
import { describeRing, reachOf } from './reach';
import { useTestRing } from './useTestRing';

export const TEST_MY_ALERT = 'Test my alert';

export const AlertTestSheet = ({ open, onClose }: { open: boolean; onClose: () => void }) => (
  <Sheet open={open} onClose={onClose} title={TEST_MY_ALERT} subject="Turning notifications on">
    <AlertTest isOpen={open} />
  </Sheet>
);

function AlertTest({ isOpen }: { isOpen: boolean }) {
  const facts = useAlertFacts();
  return (
    <>
      <Player facts={facts} isOpen={isOpen} />
      <Checks facts={facts} />
    </>
  );
}

function Player({ facts, isOpen }: { facts: AlertFacts; isOpen: boolean }) {
  const online = useOnline();
  // Android sounds one notification at a time, and a test would hide a real ring anywhere.
  const isOrderRinging = useOrderCount('placed') > 0 && online;
  const { playing, hasFailed, play, stop } = useTestRing(isOpen && !isOrderRinging);
  const ring = reachOf(facts, 'merchant') === 'pocket' ? 'pocket' : 'alarm';

  if (isOrderRinging) {
    return <Banner tone="info" title="A real order is waiting" message="Answer it, then test." />;
  }
  return (
    <View style={layout.stack}>
      <Text variant="detail" color="muted">
        {ring === 'pocket'
          ? 'This is the ring with the screen off. Lock the phone while it plays.'
          : describeRing(facts)}
      </Text>
      <Button
        label={playing ? 'Stop the ring' : 'Play the ring'}
        icon={playing ? StopIcon : RingIcon}
        variant={playing ? 'outlined' : 'filled'}
        size="large"
        onPress={() => (playing ? stop() : play(ring))}
      />
      {hasFailed && (
        <Banner tone="danger" message="This phone wouldn’t play the ring. Try again." />
      )}
    </View>
  );
}

function Checks({ facts }: { facts: AlertFacts }) {
  const online = useOnline();
  const switching = useSetNotifications();
  const asking = useAskPermission();

  function actionFor(remedy: Remedy): Action {
    switch (remedy) {
      case 'switchOn':
        return {
          label: online ? 'Turn on' : 'No signal',
          disabled: !online,
          busy: switching.isPending,
          onPress: () => switching.mutate(true),
        };
      case 'ask':
        return { label: 'Allow', onPress: () => asking.mutate() };
      default:
        return { label: 'Settings', onPress: () => alertSetup.open(remedy) };
    }
  }

  return (
    <>
      <View role="list" aria-label="Checks" style={layout.stack}>
        {checksOf(facts).map(check => (
          <CheckRow
            key={check.title}
            check={check}
            action={check.remedy && actionFor(check.remedy)}
          />
        ))}
      </View>
      <ErrorBanner error={switching.error} />
    </>
  );
}
