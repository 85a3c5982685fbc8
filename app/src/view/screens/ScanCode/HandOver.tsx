import { StackActions, useNavigation } from '@react-navigation/native';
import { priceLeftMinorOf, type Order } from '@vendor-wallet/contract';
import TickIcon from 'lucide-static/icons/check.svg';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { serverNow } from '@/shared/services/serverClock';
import { layout } from '@/view/assets/styles';
import { Banner, Button, Card, IconDisc, Screen, StickyFooter, Text } from '@/view/elements';
import { collectedAtOf } from '@/view/features/HandOver';
import { OrderLines } from '@/view/features/Order';
import { useStyles } from './styles';

interface Props {
  order: Order;
  /** The order whose own button opened the scanner, if any did. */
  openedForId: string | undefined;
  /** The screen came by itself, perhaps under a tap that was meant for another. */
  isLate: boolean;
  hasNext: boolean;
}

/** The code was right: shows what goes in the bag. */
export function HandOver({ order, openedForId = order.id, isLate, hasNext }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const money = useMoney();
  const footer = (
    <StickyFooter>
      <View style={layout.wrap}>
        {hasNext && (
          <Button
            label="Scan next"
            variant="outlined"
            movesMoney={isLate}
            size="large"
            onPress={() => navigation.dispatch(StackActions.replace('ScanCode'))}
            style={layout.grow}
          />
        )}
        <Button
          label="Done"
          size="large"
          movesMoney={isLate}
          onPress={navigation.goBack}
          style={layout.grow}
        />
      </View>
    </StickyFooter>
  );
  return (
    <Screen title="Collected" footer={footer}>
      <View role="alert" aria-live="assertive" style={styles.verdict}>
        <IconDisc icon={TickIcon} tone="success" size={80} />
        <Text variant="figure" align="center" maxFontSizeMultiplier={1.3}>
          Hand over {order.number}
        </Text>
        <Text color="muted" align="center">
          to {order.consumerName}
        </Text>
      </View>
      {isLate && (
        <Banner
          tone="info"
          title="Its code got through after all"
          message={`Collected on this phone: ${collectedAtOf(order, serverNow())}.`}
        />
      )}
      {!isLate && openedForId !== order.id && (
        <Banner tone="warning" message="This isn’t the order that you opened. Check the bag." />
      )}
      {/* A keyboard needs something to focus in order to scroll a long order. */}
      <View role="group" aria-label="In the bag" tabIndex={0}>
        <Card>
          <OrderLines order={order} />
        </Card>
      </View>
      <Banner tone="success" message={`You earned ${money.format(priceLeftMinorOf(order))}.`} />
    </Screen>
  );
}
