import { STATEMENT_REPEAT_MINUTES } from '@vendor-wallet/contract';
import MailIcon from 'lucide-static/icons/mail.svg';
import { useMailStatement } from '@/shared/queries/earnings';
import { useMe } from '@/shared/queries/me';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, ErrorBanner, StickyFooter, Text } from '@/view/elements';

export function MailFooter({ month }: { month: string }) {
  const { email } = useMe();
  const online = useOnline();
  const { mutate, data: sent, error, isPending } = useMailStatement(month);
  const sentNews = sent?.isRepeat
    ? `Already on its way to ${email}. We send a month at most once in ${STATEMENT_REPEAT_MINUTES} minutes.`
    : `On its way to ${email}.`;
  return (
    <StickyFooter>
      <ErrorBanner error={error} />
      {sent && online ? (
        <Banner tone="success" message={sentNews} />
      ) : (
        <Text variant="caption" color="muted" align="center">
          {online ? `Every entry goes to ${email}` : 'You can do this when the signal is back.'}
        </Text>
      )}
      <Button
        label="Email as CSV"
        icon={MailIcon}
        size="large"
        disabled={!online}
        busy={isPending}
        onPress={mutate}
      />
    </StickyFooter>
  );
}
