import { daysCovered } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useMoney } from '@/shared/queries/config';
import { Facts } from '@/view/elements';
import { AmountTiles, PayByCardButton, type CardPayment } from '@/view/features/TopUp';
import { cardOffers } from './cardOffers';
import type { Finances } from './useFinances';
import { daysInWords } from './wording';

export function ByCard({ finances, payment }: { finances: Finances; payment: CardPayment }) {
  const { balanceMinor, owedMinor, dailyFeeMinor } = finances;
  const { format } = useMoney();
  const [chosenMinor, choose] = useState<number>();
  const offers = cardOffers(finances);
  const { amountMinor = 0 } =
    offers.find(offer => offer.amountMinor === chosenMinor) ?? offers[0] ?? {};
  const days = daysCovered(balanceMinor + amountMinor - owedMinor, dailyFeeMinor);
  return (
    <>
      <AmountTiles options={offers} chosenMinor={amountMinor} onChoose={choose} />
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
