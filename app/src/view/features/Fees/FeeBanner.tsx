import { useState } from 'react';
import { useServerNow } from '../../../shared/services/serverClock';
import { Banner } from '../../elements';
import { PayFeesSheet } from './PayFeesSheet';
import { useFinances } from './useFinances';
import { describeFees } from './wording';

interface Props {
  /** Gives up its room while the fees are covered. */
  onlyIfPressing?: boolean;
}

/** Where the merchant stands with the daily fee, and the way to put it right. */
export function FeeBanner({ onlyIfPressing }: Props) {
  const { data: finances, error, isFetching, refetch } = useFinances();
  const nowMs = useServerNow(60_000);
  const [paying, setPaying] = useState(false);

  function banner() {
    // An older answer could say "covered" of a stall that is hidden by now.
    if (error) {
      const action = { label: 'Reload', onPress: refetch, busy: isFetching };
      return <Banner tone="warning" title="Your balance and fees didn’t load" action={action} />;
    }
    if (!finances) return null;
    const { actionLabel: label, ...news } = describeFees(finances, nowMs);
    if (onlyIfPressing && news.tone === 'success') return null;
    const variant = news.tone === 'success' ? 'text' : 'filled';
    return <Banner {...news} action={{ label, variant, onPress: () => setPaying(true) }} />;
  }

  return (
    <>
      {banner()}
      {finances && (
        <PayFeesSheet finances={finances} open={paying} onClose={() => setPaying(false)} />
      )}
    </>
  );
}
