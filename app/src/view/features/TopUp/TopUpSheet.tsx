import { formatAmount, suggestedTopUpMinor } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useWhen } from '@/shared/utils/useWhen';
import { AmountChooser } from './AmountChooser';
import { CardPaymentSheet } from './CardPaymentSheet';
import { useAmountForm } from './useAmountForm';
import { useCardPayment, type SheetControl } from './useCardPayment';

interface Props extends SheetControl {
  /** What a cart lacks. The sheet suggests enough to cover it, and closes once that is added. */
  shortfallMinor?: number;
}

/** The form is kept out here, so that closing the sheet by accident loses no typed amount. */
export function TopUpSheet({ shortfallMinor, ...sheet }: Props) {
  const { currency } = useMoney();
  const payment = useCardPayment(sheet);
  const form = useAmountForm();
  const neededMinor = shortfallMinor ?? 0;
  const [suggestedFor, setSuggestedFor] = useState(0);

  useWhen(payment.open, () => {
    setSuggestedFor(neededMinor);
    const typed = form.getValues('amount');
    if (typed && neededMinor === suggestedFor && !payment.triedMinor) return;
    const amountMinor = payment.triedMinor ?? suggestedTopUpMinor(neededMinor, currency);
    form.reset({ amount: formatAmount(amountMinor, currency) });
  });

  return (
    <CardPaymentSheet
      payment={payment}
      title="Top up"
      closeOnSuccess={shortfallMinor !== undefined}
    >
      <AmountChooser form={form} payment={payment} neededMinor={neededMinor} />
    </CardPaymentSheet>
  );
}
