import {
  formatAmount,
  TOP_UP_PRESET_UNITS,
  topUpRange,
  typedAmount,
  unitsToMinor,
} from '@vendor-wallet/contract';
import BagIcon from 'lucide-static/icons/shopping-bag.svg';
import { useWatch } from 'react-hook-form';
import { useConfig, useMoney } from '@/shared/queries/config';
import { useWallet } from '@/shared/queries/wallet';
import { Banner, Facts, FormField, Text } from '@/view/elements';
import { AmountTiles } from './AmountTiles';
import { PayByCardButton } from './PayByCardButton';
import type { AmountForm } from './useAmountForm';
import type { CardPayment } from './useCardPayment';

interface Props {
  form: AmountForm;
  payment: CardPayment;
  neededMinor: number;
}

export function AmountChooser({ form, payment, neededMinor }: Props) {
  const { currency, format } = useMoney();
  const { testDeclineMinor } = useConfig();
  const isAskedBack = useWallet().data?.refundRequest?.status === 'requested';
  const range = topUpRange(currency);
  const typed = useWatch({ control: form.control, name: 'amount' });
  const amountMinor = typedAmount(range, currency).safeParse(typed).data;
  const isSending = payment.phase === 'sending';
  const submit = form.handleSubmit(({ amount }) => payment.start(amount));

  return (
    <>
      {neededMinor > 0 && (
        <Banner
          tone="info"
          icon={BagIcon}
          message={`Your cart needs ${format(neededMinor)} more.`}
        />
      )}
      {isAskedBack && (
        <Banner
          tone="warning"
          message="You’ve asked for your balance back, so what you add may be sent back too."
        />
      )}
      <AmountTiles
        options={TOP_UP_PRESET_UNITS.map(units => ({ amountMinor: unitsToMinor(units, currency) }))}
        chosenMinor={amountMinor}
        disabled={isSending}
        onChoose={presetMinor =>
          form.setValue('amount', formatAmount(presetMinor, currency), { shouldValidate: true })
        }
      />
      <FormField
        control={form.control}
        name="amount"
        label="Amount"
        hint={`Any amount from ${format(range.minMinor)} to ${format(range.maxMinor)}.`}
        prefix={currency.symbol}
        inputMode="decimal"
        enterKeyHint="done"
        readOnly={isSending}
        selectTextOnFocus
        prominent
      />
      <Forecast amountMinor={amountMinor} neededMinor={neededMinor} />
      <PayByCardButton
        payment={payment}
        label={amountMinor ? `Add ${format(amountMinor)}` : 'Add money'}
        onPress={submit}
      />
      {!!testDeclineMinor && (
        <Text variant="caption" color="muted" align="center">
          Test money. To see a decline, add {format(testDeclineMinor)}.
        </Text>
      )}
    </>
  );
}

function Forecast({ amountMinor, neededMinor }: { amountMinor?: number; neededMinor: number }) {
  const { format } = useMoney();
  const wallet = useWallet().data;
  if (!wallet) return null;
  const { balanceMinor } = wallet;
  const facts = [
    { label: 'Balance now', value: format(balanceMinor) },
    { label: 'After top-up', value: amountMinor ? format(balanceMinor + amountMinor) : '—' },
  ];
  if (amountMinor && amountMinor < neededMinor) {
    facts.push({ label: 'Cart still short by', value: format(neededMinor - amountMinor) });
  }
  return <Facts facts={facts} />;
}
