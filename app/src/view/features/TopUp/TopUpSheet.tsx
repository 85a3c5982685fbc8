import { formatAmount, suggestedTopUpMinor } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useMoney } from '@/shared/queries/config';
import { AmountChooser } from './AmountChooser';
import { CardPaymentSheet, type SheetControl } from './CardPaymentSheet';
import { useAmountForm } from './useAmountForm';
import { useWhen } from './useWhen';

interface Props extends SheetControl {
  /** What a cart lacks. The sheet suggests enough to cover it, and closes once that is added. */
  shortfallMinor?: number;
}

/** The form is kept out here, so that closing the sheet by accident loses no typed amount. */
export function TopUpSheet({ shortfallMinor = 0, ...sheet }: Props) {
  const { currency } = useMoney();
  const form = useAmountForm();
  // As it was at opening: the cart's own figure drops to zero when the money arrives.
  const [neededMinor, setNeededMinor] = useState(0);

  useWhen(sheet.open, () => {
    setNeededMinor(shortfallMinor);
    if (shortfallMinor !== neededMinor || !form.getValues('amount')) {
      form.reset({ amount: formatAmount(suggestedTopUpMinor(shortfallMinor, currency), currency) });
    }
  });

  return (
    <CardPaymentSheet {...sheet} title="Top up" closeOnSuccess={neededMinor > 0}>
      {payment => <AmountChooser form={form} payment={payment} neededMinor={neededMinor} />}
    </CardPaymentSheet>
  );
}
