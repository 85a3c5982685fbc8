import { useNavigation } from '@react-navigation/native';
import type { CoveredRefund } from '@vendor-wallet/contract';
import CoveredIcon from 'lucide-static/icons/shield-check.svg';
import { useMoney } from '@/shared/queries/config';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { useServerNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { IconRow, RowGroup, SectionTitle, Text } from '@/view/elements';

/** Refunds that the platform bore. The history cannot show them, as they never touched the wallet. */
export function CoveredRefunds({ refunds }: { refunds: CoveredRefund[] }) {
  const navigation = useNavigation();
  const { format } = useMoney();
  const timeZone = useMerchantZone();
  const nowMs = useServerNow(60_000);
  if (refunds.length === 0) return null;
  return (
    <>
      <SectionTitle title="Refunds that we covered" />
      <Text variant="detail" color="muted">
        Your balance was short, so we paid this to the customer. You don’t owe it.
      </Text>
      <RowGroup>
        {refunds
          .map(({ orderId, orderNumber, amountMinor, createdAt }, index) => (
            <IconRow
              key={index}
              icon={CoveredIcon}
              tone="info"
              title={`${format(amountMinor)} for order ${orderNumber}`}
              detail={formatDayAndTime(createdAt, nowMs, timeZone)}
              onPress={() => navigation.navigate('OrderTracking', { orderId })}
            />
          ))
          .reverse()}
      </RowGroup>
    </>
  );
}
