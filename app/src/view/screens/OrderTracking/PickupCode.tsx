import { writePickupQr, type PickupPass } from '@vendor-wallet/contract';
import { useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { layout } from '@/view/assets/styles';
import { Card, Text } from '@/view/elements';
import { useStyles } from './styles';

/** A whole number of points for each of the code's 37 modules, so that their edges stay sharp. */
const QR_DP = { usual: 222, small: 148 };
/** On a shorter screen, the usual size does not fit between the countdown and Cancel. */
const ROOM_WITH_CANCEL_DP = 640;

export function PickupCode({ hasCancel, ...pass }: PickupPass & { hasCancel: boolean }) {
  const styles = useStyles();
  const isTight = useWindowDimensions().height < ROOM_WITH_CANCEL_DP && hasCancel;
  const digits = [...pass.code];
  return (
    <Card style={styles.pass}>
      <Text variant="overline" color="muted">
        Pickup code
      </Text>
      <View accessible role="img" aria-label="Pickup QR" style={styles.qr}>
        <QrCode value={writePickupQr(pass)} size={isTight ? QR_DP.small : QR_DP.usual} />
      </View>
      <View
        accessible
        role="group"
        aria-label={`Pickup code ${digits.join(' ')}`}
        style={styles.digits}
      >
        {digits.map((digit, place) => (
          <View key={place} style={[layout.center, styles.digit]}>
            <Text variant="display" maxFontSizeMultiplier={1.3}>
              {digit}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted" align="center">
        Show it only when you get your food.
      </Text>
    </Card>
  );
}
