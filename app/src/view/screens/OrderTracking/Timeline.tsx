import type { Order } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { serverNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Card, Text } from '@/view/elements';
import { stepsOf } from './steps';
import { useStyles } from './styles';

export function Timeline({ order }: { order: Order }) {
  const styles = useStyles();
  const money = useMoney();
  const timeZone = useMerchantZone();
  const steps = stepsOf(order);
  return (
    <Card role="list" aria-label="Progress" style={styles.timeline}>
      {steps.map(({ label, at, amountMinor, isStatus }, place) => {
        const next = steps[place + 1];
        return (
          <View key={place} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.ring, !!at && styles.ringReached]}>
                {!!at && <View style={styles.dot} />}
              </View>
              {next && <View style={[styles.stem, !!next.at && styles.stemReached]} />}
            </View>
            <View style={[styles.stepWords, next && styles.beforeNext]}>
              <Text
                variant={isStatus ? 'strong' : 'item'}
                color={at ? 'text' : 'muted'}
                style={layout.grow}
              >
                {amountMinor ? `${label} · ${money.format(amountMinor)}` : label}
              </Text>
              <Text variant="detail" color="muted">
                {at ? formatDayAndTime(at, serverNow(), timeZone) : 'Not yet'}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
