import { useState } from 'react';
import { usePayFees } from '@/shared/queries/fees';
import { serverNow } from '@/shared/services/serverClock';
import { useWhen } from '@/shared/utils/useWhen';
import { ErrorBanner, FilterPills, showToast } from '@/view/elements';
import { CardPaymentSheet, useCardPayment, type SheetControl } from '@/view/features/TopUp';
import { AutoDebitRow } from './AutoDebitRow';
import { ByCard } from './ByCard';
import { ByDebit } from './ByDebit';
import { useAccountLink } from './useAccountLink';
import { useFinances, type Finances } from './useFinances';
import { debitNewsOf } from './wording';

const METHODS = [
  { value: 'debit', label: 'Payout account' },
  { value: 'card', label: 'Card' },
] as const;

/** The three ways to pay: a card, a debit of the payout account, and automatic debit. */
export function PayFeesSheet(sheet: SheetControl) {
  const finances = useFinances().data;
  return finances && <WaysToPay {...sheet} finances={finances} />;
}

function WaysToPay({ finances, ...sheet }: SheetControl & { finances: Finances }) {
  const { owedMinor, account, debitsBlocked } = finances;
  const [method, setMethod] = useState<'debit' | 'card'>('debit');
  const [chosenMinor, choose] = useState<number>();
  const link = useAccountLink();
  const debit = usePayFees(outcome => {
    showToast(debitNewsOf(outcome, finances, serverNow()));
    payment.close();
  });
  const payment = useCardPayment({
    ...sheet,
    onClose() {
      debit.clearError();
      sheet.onClose();
    },
  });
  const canDebit = owedMinor > 0 && !!account && !debitsBlocked && !finances.paused;

  // Otherwise a card payment for later fees would take the place of the button under the thumb.
  useWhen(owedMinor === 0, () => {
    if (!payment.open || payment.topUp || payment.phase !== 'idle') return;
    if (debit.phase === 'idle') showToast('No fees are owed now');
    payment.close();
  });

  // Turning automatic debit on takes nothing yet, so the one-off debit is brought forward.
  useWhen(finances.autoDebit, () => setMethod('debit'));

  useWhen(payment.open && !!payment.triedMinor, () => {
    setMethod('card');
    choose(payment.triedMinor);
  });

  return (
    <CardPaymentSheet
      payment={payment}
      title={owedMinor > 0 ? 'Pay your fees' : 'Pay fees ahead'}
      closeOnSuccess
    >
      {canDebit && (
        <FilterPills label="Pay from" options={METHODS} value={method} onChange={setMethod} />
      )}
      {canDebit && method === 'debit' ? (
        <ByDebit finances={finances} account={account} request={debit} />
      ) : (
        <ByCard finances={finances} payment={payment} chosenMinor={chosenMinor} onChoose={choose} />
      )}
      <AutoDebitRow finances={finances} link={link} outlined />
      <ErrorBanner error={link.error} />
    </CardPaymentSheet>
  );
}
