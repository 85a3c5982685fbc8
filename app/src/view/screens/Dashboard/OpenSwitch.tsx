import type { MerchantWithMenu } from '@vendor-wallet/contract';
import OptionsIcon from 'lucide-static/icons/sliders-horizontal.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlertFacts } from '@/shared/queries/alertSetup';
import { useOrderCount } from '@/shared/queries/orders';
import { useChangeTrading } from '@/shared/queries/trading';
import { useOnline } from '@/shared/services/connectivity';
import { serverNow, useServerNow } from '@/shared/services/serverClock';
import { usualClosingTime } from '@/shared/utils/schedule';
import { counted } from '@/shared/utils/words';
import { layout, space } from '@/view/assets/styles';
import {
  askToConfirm,
  Button,
  Card,
  ErrorBanner,
  IconButton,
  TapGuard,
  Text,
  Toggle,
} from '@/view/elements';
import { AlertTestSheet, describeRing, obstacleOf, ObstacleRow } from '@/view/features/Alerts';
import { useFeeDoubt } from '@/view/features/Fees';
import { OwnPitch, useOpeningPitch } from '@/view/features/Pitch';
import { TradingSheet } from '@/view/features/Trading';
import { describeTrading } from './trading';

const askToClose = (unfinished: number) =>
  askToConfirm({
    title: `Close with ${counted(unfinished, 'unfinished order')}?`,
    message:
      'New orders stop. Customers who have already paid still expect an answer or their food.',
    confirmLabel: 'Close anyway',
    cancelLabel: 'Stay open',
  });

const ADJUST = 'Adjust pause, times and place';

export function OpenSwitch({ merchant, isBusy }: { merchant: MerchantWithMenu; isBusy?: boolean }) {
  const online = useOnline();
  const unfinished = useOrderCount();
  const alerts = useAlertFacts();
  const obstacle = merchant.isOpen ? obstacleOf(alerts) : undefined;
  const { tone, title, detail, isRoutine } = describeTrading(merchant, {
    nowMs: useServerNow(60_000),
    online,
    feeDoubt: useFeeDoubt(),
    ring: obstacle ? undefined : describeRing(alerts),
  });
  const change = useChangeTrading(merchant);
  const pitch = useOpeningPitch(merchant);
  const [sheet, setSheet] = useState<'options' | 'alert' | null>(null);
  const showOptions = () => setSheet('options');
  const testAlert = () => setSheet('alert');
  const closeSheet = () => setSheet(null);
  const isBrief = isBusy && isRoutine;

  async function open() {
    const place = await pitch.ask();
    if (!place) return;
    change.send({ ...place, isOpen: true, openUntil: usualClosingTime(merchant, serverNow()) });
  }

  async function close() {
    if (unfinished === 0 || (await askToClose(unfinished))) change.send({ isOpen: false });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View role="status" style={layout.fill}>
          <Text variant={isBrief ? 'action' : 'heading'} color={tone}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={isBrief && obstacle ? 'warning' : 'muted'}
            numberOfLines={isBrief ? 1 : undefined}
          >
            {isBrief ? (obstacle?.title ?? merchant.addressText) : detail}
          </Text>
        </View>
        {isBrief && <IconButton icon={OptionsIcon} label={ADJUST} onPress={showOptions} />}
        <TapGuard offer={merchant.isOpen ? 'close' : 'open'}>
          <Toggle
            label="Open for orders"
            value={merchant.isOpen}
            disabled={!online || !!change.sending || pitch.isAsking}
            onChange={isOpen => (isOpen ? open() : close())}
          />
        </TapGuard>
      </View>
      {!isBrief && obstacle && <ObstacleRow obstacle={obstacle} onPress={testAlert} />}
      {!isBrief && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <OwnPitch merchant={merchant} />
          </View>
          <Button
            label="Adjust"
            aria-label={ADJUST}
            icon={OptionsIcon}
            variant="quiet"
            size="small"
            onPress={showOptions}
          />
        </View>
      )}
      <ErrorBanner error={change.error} />
      <TradingSheet
        merchant={merchant}
        open={sheet === 'options'}
        onClose={closeSheet}
        obstacle={obstacle}
        onTestAlert={testAlert}
      />
      <AlertTestSheet open={sheet === 'alert'} onClose={closeSheet} />
      {pitch.sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.dash, paddingVertical: space.spoon },
  headline: { ...layout.row, gap: space.dash },
});
