import type { Merchant } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useChangeTrading } from '@/shared/queries/trading';
import { useOnline } from '@/shared/services/connectivity';
import { layout } from '@/view/assets/styles';
import { Chip, ErrorBanner, SheetSection, Text } from '@/view/elements';

const TITLE = 'Usual preparation time';
const PREP_MINUTES = [5, 10, 15, 20, 30, 45];

export function PrepSection({ merchant }: { merchant: Merchant }) {
  const change = useChangeTrading(merchant);
  const disabled = !useOnline() || !!change.sending;
  const chosen = merchant.prepMinutes;
  const choices = [...new Set([...PREP_MINUTES, chosen, null])];
  return (
    <SheetSection title={TITLE}>
      <View role="radiogroup" aria-label={TITLE} style={layout.wrap}>
        {choices.map(prepMinutes => (
          <Chip
            key={String(prepMinutes)}
            role="radio"
            label={prepMinutes ? `${prepMinutes} min` : 'Not set'}
            selected={prepMinutes === chosen}
            disabled={disabled}
            onPress={() => change.send({ prepMinutes })}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        Customers see it before they pay, and Accept gives it as the estimate.
      </Text>
      <ErrorBanner error={change.error} />
    </SheetSection>
  );
}
