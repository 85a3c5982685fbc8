import type { Merchant } from '@vendor-wallet/contract';
import { Card, Text } from '@/view/elements';
import { MerchantPlaceRow } from '@/view/features/Pitch';
import { UsualWait } from '@/view/features/Trading';

interface Props {
  merchant: Merchant;
  /** The address that the cart was filled for, if the merchant has moved since. */
  movedFrom: string | undefined;
}

export function PickupCard({ merchant, movedFrom }: Props) {
  return (
    <Card role="group" aria-label="Pickup">
      <Text variant="overline" color={movedFrom ? 'warning' : 'muted'}>
        {movedFrom ? 'New pickup place' : 'Pickup'}
      </Text>
      <MerchantPlaceRow merchant={merchant} />
      {!!movedFrom && movedFrom !== merchant.addressText && (
        <Text variant="label" color="warning">
          Was at {movedFrom}
        </Text>
      )}
      <UsualWait merchant={merchant} />
    </Card>
  );
}
