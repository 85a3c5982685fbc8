import CardIcon from 'lucide-static/icons/credit-card.svg';
import { useSandboxGateway, useSetTestCheckout } from '@/shared/queries/sandboxGateway';
import { useOnline } from '@/shared/services/connectivity';
import { ErrorBanner, IconRow, RowGroup, SectionTitle, Text, Toggle } from '@/view/elements';

const TITLE = 'Test checkout page';

/** Lets anyone see what paying on a card provider's page is like, without a provider. */
export function TestCheckoutSetting() {
  const online = useOnline();
  const { data: gateway, error, refetch } = useSandboxGateway();
  const switching = useSetTestCheckout();
  const isOn = switching.isPending ? switching.variables : !!gateway?.checkout;

  return (
    <>
      <SectionTitle title="Test payments" />
      <RowGroup>
        <IconRow
          icon={CardIcon}
          tone="info"
          title={TITLE}
          detail="Choose how each card payment ends"
          trailing={
            <Toggle
              label={TITLE}
              value={isOn}
              disabled={!online || !gateway}
              onChange={on => switching.mutate(on)}
            />
          }
        />
      </RowGroup>
      <ErrorBanner error={switching.error} />
      {!switching.error && (
        <ErrorBanner error={error} action={{ label: 'Reload', onPress: refetch }} />
      )}
      <Text variant="caption" color="muted">
        {online
          ? 'This switch is shared by everyone on this test server.'
          : 'This switch needs a signal.'}
      </Text>
    </>
  );
}
