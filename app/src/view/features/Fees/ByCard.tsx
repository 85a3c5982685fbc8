import { daysCovered } from '@vendor-wallet/contract';
import { useMoney } from '@/shared/queries/config';
import { Banner, Facts } from '@/view/elements';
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
  const { balanceMinor, owedMinor, dailyFeeMinor, onItsWayMinor } = finances;
  const { format } = useMoney();
  const offers = cardOffers(finances);
  const { amountMinor = 0 } =
    offers.find(offer => offer.amountMinor === chosenMinor) ?? offers[0] ?? {};
  const days = daysCovered(balanceMinor + amountMinor - owedMinor, dailyFeeMinor);
  return (
    <>
      {onItsWayMinor > 0 && (
        <Banner tone="info" message={`${format(onItsWayMinor)} is already on its way by card.`} />
      )}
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
