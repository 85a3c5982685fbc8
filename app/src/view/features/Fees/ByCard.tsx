import { daysCovered } from '@vendor-wallet/contract';
import { useMoney } from '@/shared/queries/config';
import { Facts } from '@/view/elements';
import { AmountTiles, PayByCardButton, type CardPayment } from '@/view/features/TopUp';
import { cardOffers } from './cardOffers';
import type { Finances } from './useFinances';
import { daysInWords } from './wording';

interface Props {
  finances: Finances;
  payment: CardPayment;
  chosenMinor: number | undefined;
  onChoose: (amountMinor: number) => void;
}

export function ByCard({ finances, payment, chosenMinor, onChoose }: Props) {
  const { balanceMinor, owedMinor, dailyFeeMinor } = finances;
  const { format } = useMoney();
  const offers = cardOffers(finances);
  const { amountMinor = 0 } =
    offers.find(offer => offer.amountMinor === chosenMinor) ?? offers[0] ?? {};
  const days = daysCovered(balanceMinor + amountMinor - owedMinor, dailyFeeMinor);
  return (
    <>
      <AmountTiles
        options={offers}
        chosenMinor={amountMinor}
        disabled={payment.phase === 'sending'}
        onChoose={onChoose}
      />
      <Facts
        facts={[
          owedMinor > 0
            ? { label: 'Owed, and paid first', value: format(owedMinor) }
            : { label: 'Balance now', value: format(balanceMinor) },
          { label: 'Covered after paying', value: daysInWords(days) },
        ]}
      />
      <PayByCardButton
        payment={payment}
        label={`Pay ${format(amountMinor)} by card`}
        onPress={() => payment.start(amountMinor)}
      />
    </>
  );
}
