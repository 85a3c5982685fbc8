import { useServerNow } from '@/shared/services/serverClock';
import { Banner } from '@/view/elements';
import { useFinances } from './useFinances';
import { describeFees } from './wording';

interface Props {
  /** Draws nothing while nothing is owed. */
  onlyIfOwing?: boolean;
  /** Opens the screen's `PayFeesSheet`, which outlasts a banner that paying takes away. */
  onPay: () => void;
}

/** Where the merchant stands with the daily fee, and the way to put it right. */
export function FeeBanner({ onlyIfOwing, onPay }: Props) {
  const { data: finances, error, isFetching, refetch } = useFinances();
  const nowMs = useServerNow(60_000);

  // An older answer could say "covered" of a merchant that is hidden by now.
  if (error) {
    const action = { label: 'Reload', onPress: refetch, busy: isFetching };
    return <Banner tone="warning" title="Your balance and fees didn’t load" action={action} />;
  }
  if (!finances || (onlyIfOwing && finances.owedMinor === 0)) return null;
  const { actionLabel: label, ...news } = describeFees(finances, nowMs);
  const variant = news.tone === 'warning' || news.tone === 'danger' ? 'filled' : 'text';
  return <Banner {...news} action={{ label, variant, onPress: onPay }} />;
}
