import type { MerchantWithMenu } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useOrderCount } from '@/shared/queries/orders';
import { useSetOpen } from '@/shared/queries/ownMerchant';
import { useOnline } from '@/shared/services/connectivity';
import { counted } from '@/shared/utils/words';
import { layout } from '@/view/assets/styles';
import { askToConfirm, Card, ErrorBanner, Text, Toggle } from '@/view/elements';
import { useFeeDoubt } from '@/view/features/Fees';
import { describeTrading } from './trading';

const askToClose = (unfinished: number) =>
  askToConfirm({
    title: `Close with ${counted(unfinished, 'unfinished order')}?`,
    message:
      'New orders stop. Customers who have already paid still expect an answer or their food.',
    confirmLabel: 'Close anyway',
    cancelLabel: 'Stay open',
  });

export function OpenSwitch({ merchant }: { merchant: MerchantWithMenu }) {
  const online = useOnline();
  const unfinished = useOrderCount();
  const { tone, title, detail } = describeTrading(merchant, online, useFeeDoubt());
  const change = useSetOpen();

  async function setOpen(isOpen: boolean) {
    if (isOpen || unfinished === 0 || (await askToClose(unfinished))) change.mutate(isOpen);
  }

  return (
    <Card>
      <View style={layout.row}>
        <View role="status" style={layout.fill}>
          <Text variant="heading" color={tone}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
        <Toggle
          label="Open for orders"
          value={merchant.isOpen}
          disabled={!online || change.isPending}
          onChange={setOpen}
        />
      </View>
      {change.variables !== merchant.isOpen && <ErrorBanner error={change.error} />}
    </Card>
  );
}
